import { randomUUID } from 'node:crypto';

import { and, eq, inArray, isNull, max, or, sql } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { forms, type FormRow } from '../forms/tables';
import { enqueueJob } from '../jobs/enqueueJob';
import { templateVersions, type TemplateVersionRow } from '../templates/tables';
import { buildBaseName, getOutputReference } from './fileNames';
import { allocateInvoice } from './invoices/allocateInvoice';
import { outputFormats, outputs, type OutputFormatRow } from './tables';
import {
  findWorkOrderForms,
  getMergedForms,
  isAddressNamedIn,
  isVersionOfForm,
  type FieldRecipient,
  type WorkOrderForm,
} from './workOrderForms';

export const RENDER_OUTPUT_TASK = 'render_output';
const MAX_RENDER_ATTEMPT_COUNT = 10;

export interface FormOutputsRequest {
  formId: string;
  formatIds: string[];
  fieldRecipients: FieldRecipient[];
}

export interface CreatedOutput {
  id: string;
  formatId: string;
  /** Null for the output that the archive and fixed targets receive. */
  recipientAddress: string | null;
}

interface OutputSource {
  form: FormRow;
  version: TemplateVersionRow;
  format: OutputFormatRow;
  invoiceNumber: string | null;
  /** The other forms to include; null if the output is not merged. */
  earlierForms: WorkOrderForm[] | null;
  recipientAddress: string | null;
}

async function getNextRevision(transaction: Transaction, source: OutputSource): Promise<number> {
  const [{ revision }] = await transaction
    .select({ revision: max(outputs.revision) })
    .from(outputs)
    .where(
      and(
        eq(outputs.formatId, source.format.id),
        sql`${outputs.workOrderKey} = ${source.form.workOrderKey}`,
        sql`${outputs.recipientAddress} is not distinct from ${source.recipientAddress}`,
      ),
    );
  return (revision ?? 0) + 1;
}

function getBaseName(source: OutputSource, outputId: string, revision: number | null): string {
  const { form, version, format, invoiceNumber } = source;
  const reference = getOutputReference(outputId);
  if (revision !== null) {
    return buildBaseName([form.workOrder, format.name, `Revision ${revision}`, reference]);
  }
  return invoiceNumber === null
    ? buildBaseName([version.name, form.title, form.workOrder, reference])
    : buildBaseName([`Invoice ${invoiceNumber}`, form.title, reference]);
}

async function insertOutput(transaction: Transaction, source: OutputSource): Promise<string> {
  const { form, format, earlierForms, recipientAddress } = source;
  const id = randomUUID();
  const revision = earlierForms && (await getNextRevision(transaction, source));
  await transaction.insert(outputs).values({
    id,
    formId: form.id,
    formatId: format.id,
    recipientAddress,
    formIds: [...(earlierForms ?? []).map(earlierForm => earlierForm.id), form.id],
    workOrderKey: earlierForms && form.workOrderKey,
    revision,
    includesAuditTrail: format.settings.includeAuditTrail && recipientAddress === null,
    baseName: getBaseName(source, id, revision),
  });
  const options = { maxAttempts: MAX_RENDER_ATTEMPT_COUNT };
  await enqueueJob(transaction, RENDER_OUTPUT_TASK, { outputId: id }, options);
  return id;
}

async function insertFormatOutputs(
  transaction: Transaction,
  source: OutputSource,
  fieldRecipients: FieldRecipient[],
): Promise<CreatedOutput[]> {
  const { format, earlierForms } = source;
  const sharedId = await insertOutput(transaction, source);
  const createdOutputs: CreatedOutput[] = [
    { id: sharedId, formatId: format.id, recipientAddress: null },
  ];
  const needsRestrictedCopy = earlierForms !== null || format.settings.includeAuditTrail;

  for (const address of new Set(fieldRecipients.map(({ address }) => address.toLowerCase()))) {
    const fieldIds = fieldRecipients
      .filter(recipient => recipient.address.toLowerCase() === address)
      .flatMap(recipient => recipient.fieldIds);
    const ownForms = earlierForms?.filter(form => isAddressNamedIn(form, address, fieldIds));
    const copySource = { ...source, earlierForms: ownForms ?? null, recipientAddress: address };
    const id = needsRestrictedCopy ? await insertOutput(transaction, copySource) : sharedId;
    createdOutputs.push({ id, formatId: format.id, recipientAddress: address });
  }
  return createdOutputs;
}

/** Makes concurrent distributions of one work order take turns, so that each sees those before. */
async function lockWorkOrder(transaction: Transaction, form: FormRow): Promise<void> {
  const key = `work order ${form.orgId} ${form.workOrderKey}`;
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/**
 * Records a distribution's outputs, allocates its invoice and enqueues the rendering. Call it once,
 * in the transaction that sets the form to `distributed`. Deleted formats are skipped.
 */
export async function createFormOutputs(
  transaction: Transaction,
  { formId, formatIds, fieldRecipients }: FormOutputsRequest,
): Promise<CreatedOutput[]> {
  if (formatIds.length === 0) {
    return [];
  }
  const [{ form, version }] = await transaction
    .select({ form: forms, version: templateVersions })
    .from(forms)
    .innerJoin(templateVersions, isVersionOfForm)
    .where(eq(forms.id, formId));
  const formats = await transaction
    .select()
    .from(outputFormats)
    .where(
      and(
        inArray(outputFormats.id, formatIds),
        eq(outputFormats.orgId, form.orgId),
        isNull(outputFormats.deletedAt),
        or(isNull(outputFormats.templateId), eq(outputFormats.templateId, form.templateId)),
      ),
    );
  formats.sort((first, second) => formatIds.indexOf(first.id) - formatIds.indexOf(second.id));

  // The work order is always locked before the invoice counter, which rules out a deadlock.
  let workOrderForms: WorkOrderForm[] | null = null;
  if (form.workOrderKey !== null && formats.some(format => format.mergeByWorkOrder)) {
    await lockWorkOrder(transaction, form);
    workOrderForms = await findWorkOrderForms(transaction, form);
  }

  const createdOutputs: CreatedOutput[] = [];
  for (const format of formats) {
    const invoiceNumber =
      format.invoiceMapping &&
      (await allocateInvoice(
        transaction,
        { ...form, definition: version.definition },
        format.invoiceMapping,
      ));
    const earlierForms =
      format.mergeByWorkOrder && workOrderForms ? getMergedForms(workOrderForms, format) : null;
    const source = { form, version, format, invoiceNumber, earlierForms, recipientAddress: null };
    createdOutputs.push(...(await insertFormatOutputs(transaction, source, fieldRecipients)));
  }
  return createdOutputs;
}
