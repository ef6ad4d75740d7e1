import { UnprocessableError } from '../../http/errors';
import type { CalculatedAmount } from './calculatedAmounts';
import type { InvoiceAmounts } from './types';

export const WITHHELD_INVOICE_CODES = ['invoiceWithheld', 'invoiceTotalMismatch'] as const;

type WithheldInvoiceCode = (typeof WITHHELD_INVOICE_CODES)[number];

export function isWithheldInvoiceCode(code: string | null): code is WithheldInvoiceCode {
  return WITHHELD_INVOICE_CODES.some(withheldCode => withheldCode === code);
}

/** The cause for which the amount of an invoice is in doubt. */
export class WithheldInvoiceError extends UnprocessableError {
  declare readonly code: WithheldInvoiceCode;
}

export function createOlderFormError(formId: string): WithheldInvoiceError {
  const message = `The template version of form ${formId} differs from the invoice format, and the form may hold charges that the format does not read`;
  return new WithheldInvoiceError('invoiceWithheld', message);
}

export function createTotalMismatchError(
  { input, value }: CalculatedAmount,
  { total, amountDue }: InvoiceAmounts,
): WithheldInvoiceError {
  const message = `"${input.label}" is ${value} on the form, but the invoice lines add up to ${total} (${amountDue} with tax)`;
  return new WithheldInvoiceError('invoiceTotalMismatch', message);
}
