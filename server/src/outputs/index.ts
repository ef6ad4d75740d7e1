export { createFormOutputs, type InvoiceOutcome } from './createFormOutputs';
export { getFormatFieldUsages } from './formatFieldUsages';
export { getOutputFiles } from './outputFiles';
export { readdressOutput } from './readdressOutput';
