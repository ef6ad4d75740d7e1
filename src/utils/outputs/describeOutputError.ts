import { describeError, getErrorCode, type ErrorTexts } from '../describeError';

export const WITHHELD_INVOICE_TEXTS = {
  invoiceWithheld:
    'This form was started on an older version of its template, and may hold charges that the invoice format no longer reads. An administrator can correct the format and issue the invoice, or a follow-up form can bill the job.',
  invoiceTotalMismatch:
    'The total on the form differs from what the invoice would charge. An administrator needs to choose “Total on the form” in the invoice format.',
};

export function isWithheldInvoiceCode(code: string | null): boolean {
  return code !== null && code in WITHHELD_INVOICE_TEXTS;
}

const OUTPUT_ERROR_TEXTS: ErrorTexts = {
  ...WITHHELD_INVOICE_TEXTS,
  invalidJsonOutput: 'The result is not valid JSON. Check the quotes, commas and brackets.',
  outputTooLarge: 'This layout produces a file that is too large.',
  invalidInvoiceMapping: 'The template no longer has one of the chosen fields. Choose it again.',
  formatTemplateMismatch: 'This invoice is set up for another template.',
  outputFormatInUse: 'A workflow route, or a form waiting for approval, still uses this format.',
  processingTimeout: 'This took too long to prepare. Please try again.',
  processingMemoryLimit: 'This is too large to prepare.',
};

/** Rewords Liquid's messages for an unknown name, and returns any other `reason` unchanged. */
function describeLayoutReason(reason: string): string {
  return reason
    .replace(/^undefined filter: (.+)/, 'there is no filter called “$1”.')
    .replace(/^tag "(.+)" not found/, 'there is no tag called “$1”.');
}

/** Adds the texts of output errors, including the line of a mistake in a custom layout. */
export function getOutputErrorTexts(error: unknown): ErrorTexts {
  const { line, reason } = (error as { details?: Record<string, unknown> } | null)?.details ?? {};
  const invalidOutputTemplate = `There is a mistake on line ${line} of the layout: ${describeLayoutReason(String(reason))}`;
  return { ...OUTPUT_ERROR_TEXTS, invalidOutputTemplate };
}

/** Whether the cause is a custom layout or a withheld invoice, so that trying again cannot help. */
export function isPermanentOutputError(error: unknown): boolean {
  const codes = ['invalidOutputTemplate', 'invalidJsonOutput', 'outputTooLarge'];
  const code = getErrorCode(error);
  return isWithheldInvoiceCode(code) || codes.includes(code ?? '');
}

export function describeOutputError(error: unknown): string {
  return describeError(error, getOutputErrorTexts(error));
}
