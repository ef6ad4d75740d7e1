import { describeError, getErrorCode, type ErrorTexts } from '../describeError';

const OUTPUT_ERROR_TEXTS: ErrorTexts = {
  invalidJsonOutput: 'The result is not valid JSON. Check the quotes, commas and brackets.',
  outputTooLarge: 'This layout produces a file that is too large.',
  invalidInvoiceMapping: 'The template no longer has one of the chosen fields. Choose it again.',
  formatTemplateMismatch: 'This invoice is set up for another template.',
  outputFormatInUse: 'A workflow route, or a form waiting for approval, still uses this format.',
  processingTimeout: 'This took too long to prepare. Please try again.',
  processingMemoryLimit: 'This is too large to prepare.',
};

/** Adds the texts of output errors, including the line of a mistake in a custom layout. */
export function getOutputErrorTexts(error: unknown): ErrorTexts {
  const { line, reason } = (error as { details?: Record<string, unknown> } | null)?.details ?? {};
  const invalidOutputTemplate = `There is a mistake on line ${line} of the layout: ${reason}`;
  return { ...OUTPUT_ERROR_TEXTS, invalidOutputTemplate };
}

/** Whether the cause is a custom layout, so that trying again cannot help. */
export function isLayoutError(error: unknown): boolean {
  const codes = ['invalidOutputTemplate', 'invalidJsonOutput', 'outputTooLarge'];
  return codes.includes(getErrorCode(error) ?? '');
}

export function describeOutputError(error: unknown): string {
  return describeError(error, getOutputErrorTexts(error));
}
