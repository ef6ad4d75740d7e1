// The functions that `WorkerPool.run` can call. Each takes one argument, and both the argument
// and the result must survive structured cloning.
export { renderOutput } from '../outputs/rendering/renderOutput';
export { previewFiles, renderPreview } from '../outputs/rendering/renderPreview';
export { planLookupImport } from '../lookups/planLookupImport';
export { renderReportPdf } from '../reports/renderReportPdf';
export { checkSpreadsheet } from '../spreadsheets/readSpreadsheet';
export { readJobs } from '../dispatch/readJobs';
export { importDocument } from '../documents/importDocument';
export { extractPages } from '../documents/copyPages';
