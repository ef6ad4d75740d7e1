import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { forms, type FormRow } from '../forms/tables';
import { templateVersions } from '../templates/tables';
import type { InvoiceMapping } from './formatSchemas';
import { insertOutput, insertWithheldOutput, type OutputSource } from './insertOutput';
import { allocateInvoice } from './invoices/allocateInvoice';
import { hasCharges } from './invoices/calculateAmounts';
import { prepareInvoice } from './invoices/prepareInvoice';
import { WithheldInvoiceError } from './invoices/WithheldInvoiceError';
import { outputFormats } from './tables';
import {
  findWorkOrderForms,
  getMergedForms,
  isRecipientNamedIn,
  isVersionOfForm,
  type FieldRecipient,
  type WorkOrderForm,
} from './workOrderForms';

interface FormOutputsRequest {
  formId: string;
  formatIds: string[];
  fieldRecipients: FieldRecipient[];
}

interface CreatedOutput {
  id: string;
  formatId: string;
  /** Null for the output that the archive and fixed targets receive. */
  recipientAddress: string | null;
}

export interface InvoiceOutcome {
  invoiceNumber: string | null;
  /** Whether an invoice format found no charges, so that the form has no invoice. */
  isInvoiceSkipped?: boolean;
  /** Set if the form has no invoice because its amount is in doubt. */
  withheldInvoice?: { formatId: string; outputId: string; cause: WithheldInvoiceError };
}

interface FormOutputs extends InvoiceOutcome {
  outputs: CreatedOutput[];
}

async function createInvoice(
  transaction: Transaction,
  { form, version, format }: Pick<OutputSource, 'form' | 'version' | 'format'>,
  mapping: InvoiceMapping,
): Promise<InvoiceOutcome> {
  const invoicedForm = { ...form, definition: version.definition };
  const content = await prepareInvoice(transaction, invoicedForm, { id: format.id, mapping });
  if (content instanceof WithheldInvoiceError) {
    const outputId = await insertWithheldOutput(transaction, { form, format }, content.code);
    return {
      invoiceNumber: null,
      withheldInvoice: { formatId: format.id, outputId, cause: content },
    };
  }
  return hasCharges(content)
    ? { invoiceNumber: await allocateInvoice(transaction, form, content, mapping.numberPrefix) }
    : { invoiceNumber: null, isInvoiceSkipped: true };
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

  for (const recipient of fieldRecipients) {
    const { address } = recipient;
    const ownForms = earlierForms?.filter(form => isRecipientNamedIn(form, recipient));
    const copySource = { ...source, earlierForms: ownForms ?? null, recipientAddress: address };
    const id = needsRestrictedCopy ? await insertOutput(transaction, copySource) : sharedId;
    createdOutputs.push({ id, formatId: format.id, recipientAddress: address });
  }
  return createdOutputs;
}

/** Serialises the distributions of one work order, so that each sees the earlier ones. */
async function lockWorkOrder(transaction: Transaction, form: FormRow): Promise<void> {
  const key = `work order ${form.orgId} ${form.workOrderKey}`;
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/**
 * Records a distribution's outputs, allocates its invoice and enqueues the rendering. Call it once,
 * in the transaction that sets the form to `distributed`, and again only for a withheld invoice.
 * Deleted formats are skipped.
 */
export async function createFormOutputs(
  transaction: Transaction,
  { formId, formatIds, fieldRecipients }: FormOutputsRequest,
): Promise<FormOutputs> {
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

  // A route has at most one invoice format.
  const invoiceFormat = formats.find(format => format.invoiceMapping);
  const { invoiceNumber, ...invoiceOutcome } = invoiceFormat?.invoiceMapping
    ? await createInvoice(
        transaction,
        { form, version, format: invoiceFormat },
        invoiceFormat.invoiceMapping,
      )
    : { invoiceNumber: null };

  const outputs: CreatedOutput[] = [];
  for (const format of formats.filter(({ kind }) => kind !== 'invoice' || invoiceNumber !== null)) {
    const earlierForms =
      format.mergeByWorkOrder && workOrderForms ? getMergedForms(workOrderForms, format) : null;
    const source = { form, version, format, invoiceNumber, earlierForms, recipientAddress: null };
    outputs.push(...(await insertFormatOutputs(transaction, source, fieldRecipients)));
  }
  return { outputs, invoiceNumber, ...invoiceOutcome };
}
