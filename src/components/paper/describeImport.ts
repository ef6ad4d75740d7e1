import { LIMITS } from '@triplicate/form-engine';
import type { ErrorTexts } from '../../utils/describeError';
import { formatCount } from '../../utils/format';
import type { ImportedDocument } from '../../utils/paperEdits';

const TOO_COMPLEX_TEXT =
  'This file is too detailed to open. Scan it at a lower resolution, or split it.';

export const IMPORT_ERROR_TEXTS: ErrorTexts = {
  bodyTooLarge: `This file is larger than ${LIMITS.importedPdfBytes / 2 ** 20} MB. Save a smaller copy.`,
  tooManyPages: `This PDF has more than ${LIMITS.importedPdfPages} pages. Keep only the pages of the form.`,
  tooManyFields: `This PDF has more than ${formatCount(LIMITS.templateFields, 'field')}. Split it into several forms.`,
  documentEncrypted:
    'This PDF is encrypted. Save a copy without its password or protection, and import that.',
  documentDamaged: 'This file is damaged and cannot be read. Download, save or scan it again.',
  documentDynamic:
    'This PDF builds its pages with a script. Print it to a new PDF, and import that.',
  documentUnsupported: 'This file is not a PDF, JPEG or PNG. Save it as one of these.',
  documentTooComplex: TOO_COMPLEX_TEXT,
  processingTimeout: TOO_COMPLEX_TEXT,
  processingMemoryLimit: TOO_COMPLEX_TEXT,
};

export function describeImportedContent({ pages }: ImportedDocument): string {
  const fieldCount = pages.flatMap(page => page.fields).length;
  const pageText = formatCount(pages.length, 'page');
  return fieldCount > 0
    ? `Found ${pageText} with ${formatCount(fieldCount, 'field')}, each in its position.`
    : `Found ${pageText} without fillable fields. Draw the fields on the page next.`;
}

export function describeOmissions({ omissions }: ImportedDocument): string[] {
  const { buttonCount, hiddenFieldCount, scriptedFieldCount, answerCount } = omissions;
  return [
    buttonCount > 0 && `${formatCount(buttonCount, 'button')}, such as Print or Reset.`,
    hiddenFieldCount > 0 && `${formatCount(hiddenFieldCount, 'hidden field')}.`,
    scriptedFieldCount > 0 &&
      `The scripts of ${formatCount(scriptedFieldCount, 'field')}. To calculate a value, change its type to Calculated and add a formula.`,
    answerCount > 0 && `${formatCount(answerCount, 'answer')} already filled in.`,
  ].filter(line => line !== false);
}
