import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '../../database/connection';
import { getOrganisation } from '../../organisations/queries';
import type { InvoiceMapping } from '../formatSchemas';
import type { OutputForm } from '../rendering/types';
import { invoiceCounters, invoices } from '../tables';
import { buildInvoiceContent } from './buildInvoice';
import { hasCharges } from './calculateAmounts';

const MIN_SEQUENCE_DIGIT_COUNT = 4;

/**
 * Returns the form's invoice number, and allocates the organisation's next one if it has none.
 * Returns null, and allocates nothing, if `mapping` finds no charges in the form.
 * The caller must hold the form's row lock. The counter stays locked until the transaction ends.
 */
export async function allocateInvoice(
  transaction: Transaction,
  form: Pick<OutputForm, 'id' | 'definition' | 'values'> & { orgId: string },
  mapping: InvoiceMapping,
): Promise<string | null> {
  const { id: formId, orgId } = form;
  const [existingInvoice] = await transaction
    .select({ number: invoices.number })
    .from(invoices)
    .where(eq(invoices.formId, formId));
  if (existingInvoice) {
    return existingInvoice.number;
  }

  const organisation = await getOrganisation(transaction, orgId);
  const content = buildInvoiceContent(form, mapping, organisation, new Date());
  if (!hasCharges(content)) {
    return null;
  }
  const [{ sequence }] = await transaction
    .insert(invoiceCounters)
    .values({ orgId, lastSequence: 1 })
    .onConflictDoUpdate({
      target: invoiceCounters.orgId,
      set: { lastSequence: sql`${invoiceCounters.lastSequence} + 1` },
    })
    .returning({ sequence: invoiceCounters.lastSequence });
  const number = mapping.numberPrefix + String(sequence).padStart(MIN_SEQUENCE_DIGIT_COUNT, '0');
  await transaction.insert(invoices).values({ orgId, formId, sequence, number, content });
  return number;
}
