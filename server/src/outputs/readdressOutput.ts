import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { forms } from '../forms/tables';
import { templateVersions } from '../templates/tables';
import { insertOutput } from './insertOutput';
import { invoices, outputFormats, outputs } from './tables';
import { isVersionOfForm } from './workOrderForms';

/**
 * Returns the id of the output that `address` (in lower case) may receive in place of `outputId`.
 * A restricted copy holds other forms only because they name its own recipient, so another address
 * gets a new output with the distributed form alone.
 */
export async function readdressOutput(
  transaction: Transaction,
  outputId: string,
  address: string,
): Promise<string> {
  const [{ output, ...source }] = await transaction
    .select({
      output: outputs,
      form: forms,
      version: templateVersions,
      format: outputFormats,
      invoiceNumber: invoices.number,
    })
    .from(outputs)
    .innerJoin(forms, eq(forms.id, outputs.formId))
    .innerJoin(templateVersions, isVersionOfForm)
    .innerJoin(outputFormats, eq(outputFormats.id, outputs.formatId))
    .leftJoin(invoices, eq(invoices.formId, forms.id))
    .where(eq(outputs.id, outputId));
  const isForOtherRecipient =
    output.recipientAddress !== null && output.recipientAddress !== address;
  return isForOtherRecipient
    ? insertOutput(transaction, { ...source, earlierForms: null, recipientAddress: address })
    : outputId;
}
