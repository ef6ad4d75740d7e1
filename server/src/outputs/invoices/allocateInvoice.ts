import { sql } from 'drizzle-orm';

import type { Transaction } from '../../database/connection';
import { invoiceCounters, invoices } from '../tables';
import type { InvoiceContent } from './types';

const MIN_SEQUENCE_DIGIT_COUNT = 4;

/**
 * Stores the form's only invoice and returns its number. The organisation's counter stays locked
 * until the transaction ends.
 */
export async function allocateInvoice(
  transaction: Transaction,
  { id: formId, orgId }: { id: string; orgId: string },
  content: InvoiceContent,
  numberPrefix: string,
): Promise<string> {
  const [{ sequence }] = await transaction
    .insert(invoiceCounters)
    .values({ orgId, lastSequence: 1 })
    .onConflictDoUpdate({
      target: invoiceCounters.orgId,
      set: { lastSequence: sql`${invoiceCounters.lastSequence} + 1` },
    })
    .returning({ sequence: invoiceCounters.lastSequence });
  const number = numberPrefix + String(sequence).padStart(MIN_SEQUENCE_DIGIT_COUNT, '0');
  await transaction.insert(invoices).values({ orgId, formId, sequence, number, content });
  return number;
}
