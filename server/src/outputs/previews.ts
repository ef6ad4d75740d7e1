import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { getVisibleForm, type Actor } from '../forms/access';
import type { FormRow } from '../forms/tables';
import { UnprocessableError } from '../http/errors';
import { serviceReport } from '../starterTemplates/serviceReport';
import { buildBaseName } from './fileNames';
import { getFormat } from './formatQueries';
import { formatDefinitionSchema, type FormatDefinition } from './formatSchemas';
import { checkFormat, getLatestVersion } from './formatValidation';
import { prepareInvoice } from './invoices/prepareInvoice';
import { WithheldInvoiceError } from './invoices/WithheldInvoiceError';
import { loadOutputForms, loadRenderRequest } from './loadRenderData';
import type { RenderedFile, RenderRequest } from './rendering/types';
import { createSampleAttachments, createSampleForm, SAMPLE_WORK_ORDER } from './sampleForm';
import type { FormatPreviewRequest, OutputPreview } from './schemas';
import { findWorkOrderForms, getMergedForms } from './workOrderForms';

/** Shorter than the app's request timeout, so that the user is told the cause. */
export const PREVIEW_TASK_OPTIONS = { timeoutMs: 25_000 };

const STANDARD_PDF_FORMAT = formatDefinitionSchema.parse({ name: 'PDF', kind: 'pdf' });
const DEFAULT_SAMPLE_TEMPLATE = { name: 'Service report', version: 1, definition: serviceReport };

/** Gives the last form of `request` the invoice that its format would make, without a number. */
async function addDraftInvoice(
  db: Database,
  orgId: string,
  request: RenderRequest,
  formatId: string | null,
): Promise<RenderRequest> {
  const mapping = request.format.invoiceMapping;
  if (!mapping) {
    return request;
  }
  const form = request.forms[request.forms.length - 1];
  const content = await prepareInvoice(db, { ...form, orgId }, { id: formatId, mapping });
  if (content instanceof WithheldInvoiceError) {
    throw content;
  }
  const invoicedForm = { ...form, invoice: { ...content, number: null } };
  return { ...request, forms: request.forms.map(other => (other === form ? invoicedForm : other)) };
}

async function loadFormRequest(
  db: Database,
  form: FormRow,
  format: FormatDefinition,
): Promise<RenderRequest> {
  if (format.templateId !== null && format.templateId !== form.templateId) {
    const message = `The format is for template ${format.templateId}, not for that of form ${form.id}`;
    throw new UnprocessableError('formatTemplateMismatch', message);
  }
  const isMerged = format.mergeByWorkOrder && form.workOrderKey !== null;
  const earlierForms = isMerged ? getMergedForms(await findWorkOrderForms(db, form), format) : [];
  const formIds = [...earlierForms, form].map(({ id }) => id);
  const forms = await loadOutputForms(db, formIds, format.settings.includeAuditTrail);
  const merge = isMerged ? { workOrder: form.workOrder ?? '', revision: forms.length } : null;
  const baseName = buildBaseName([
    forms[forms.length - 1].templateName,
    form.title,
    form.workOrder,
  ]);
  return loadRenderRequest(db, form.orgId, { format, forms, merge, baseName });
}

async function loadSampleRequest(
  db: Database,
  orgId: string,
  format: FormatDefinition,
  templateId: string | null,
): Promise<RenderRequest> {
  const template =
    templateId === null ? DEFAULT_SAMPLE_TEMPLATE : await getLatestVersion(db, orgId, templateId);
  const form = createSampleForm(template, format.settings.includeAuditTrail);
  const forms = format.mergeByWorkOrder ? [form, form] : [form];
  const merge = format.mergeByWorkOrder ? { workOrder: SAMPLE_WORK_ORDER, revision: 2 } : null;
  const output = { format, forms, merge, baseName: 'Sample' };
  return loadRenderRequest(db, orgId, output, await createSampleAttachments());
}

async function runPreview(
  { db, workerPool }: Dependencies,
  user: Actor,
  request: RenderRequest,
  { formatId, firstPageIndex }: Pick<FormatPreviewRequest, 'formatId' | 'firstPageIndex'>,
): Promise<OutputPreview> {
  const input = {
    request: await addDraftInvoice(db, user.orgId, request, formatId),
    firstPageIndex,
  };
  return workerPool.run('renderPreview', input, PREVIEW_TASK_OPTIONS);
}

export async function previewFormat(
  dependencies: Dependencies,
  user: Actor,
  { format, templateId, formId, ...options }: FormatPreviewRequest,
): Promise<OutputPreview> {
  const { db } = dependencies;
  await checkFormat(db, user.orgId, format);
  const request =
    formId === null
      ? await loadSampleRequest(db, user.orgId, format, format.templateId ?? templateId)
      : await loadFormRequest(db, await getVisibleForm(db, user, formId), format);
  return runPreview(dependencies, user, request, options);
}

/** Previews one form alone, also with a format that merges. The standard PDF is the default. */
export async function previewForm(
  dependencies: Dependencies,
  user: Actor,
  formId: string,
  { formatId, firstPageIndex }: { formatId?: string; firstPageIndex: number },
): Promise<OutputPreview> {
  const { db } = dependencies;
  const form = await getVisibleForm(db, user, formId);
  const format = formatId ? await getFormat(db, user.orgId, formatId) : STANDARD_PDF_FORMAT;
  const request = await loadFormRequest(db, form, { ...format, mergeByWorkOrder: false });
  return runPreview(dependencies, user, request, { formatId: formatId ?? null, firstPageIndex });
}

/** Renders the standard PDF of a form, for one that no route gave an output. */
export async function renderStandardPdf(
  { db, workerPool }: Dependencies,
  user: Actor,
  formId: string,
): Promise<RenderedFile> {
  const form = await getVisibleForm(db, user, formId);
  const request = await loadFormRequest(db, form, STANDARD_PDF_FORMAT);
  const [file] = await workerPool.run('renderOutput', request, PREVIEW_TASK_OPTIONS);
  return file;
}
