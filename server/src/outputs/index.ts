export { getOutputFiles, type OutputFile } from './outputFiles';
export { createFormOutputs, type CreatedOutput } from './createFormOutputs';
export type { FieldRecipient } from './workOrderForms';
export { getFormatFieldUsages, type FormatFieldUsage } from './formatFieldUsages';
