import { sql } from 'drizzle-orm';

import type { Transaction } from '../../database/connection';
import { getOrganisation } from '../../organisations/queries';
import type { InvoiceMapping } from '../formatSchemas';
import type { OutputForm } from '../rendering/types';
import { invoiceCounters, invoices } from '../tables';
import { buildInvoiceContent } from './buildInvoice';
import { hasCharges } from './calculateAmounts';

const MIN_SEQUENCE_DIGIT_COUNT = 4;

/**
 * Creates the form's only invoice and returns its number, or returns null if `mapping` finds no
 * charges. The organisation's counter stays locked until the transaction ends.
 */
export async function allocateInvoice(
  transaction: Transaction,
  form: Pick<OutputForm, 'id' | 'definition' | 'values'> & { orgId: string },
  mapping: InvoiceMapping,
): Promise<string | null> {
  const { id: formId, orgId } = form;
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
