import { sanitizeText } from '@triplicate/form-engine';

const MAX_LABEL_LENGTH = 200;

/** Turns a tooltip such as `Qty._Row_1` or `4. Subject:` into a label. */
export function cleanTooltip(text: string): string {
  const label = sanitizeText(text)
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[.:]?[_ ]Row_(\d+)$/, ', row $1')
    .replace(/[_\s]+/g, ' ')
    .replace(/[ .:]+$/, '')
    .trim();
  // A single letter before a full stop is the form's own numbering, as in "b. Contents".
  return label.replace(/^\p{Ll}(?!\.)/u, letter => letter.toUpperCase());
}

/** Turns a field name such as `customerName[0]` or `PACKED_BY` into a label. */
export function convertNameToLabel(name: string): string {
  const words = name
    .replace(/\[\d+\]/g, '')
    .replace(
      /(\p{Ll})(\p{Lu})/gu,
      (_match, end: string, start: string) => `${end} ${start.toLowerCase()}`,
    )
    .replace(/(\p{Ll})(\d)/gu, '$1 $2');
  const isUpperCaseIdentifier = words.includes('_') && words === words.toUpperCase();
  return cleanTooltip(isUpperCaseIdentifier ? words.toLowerCase() : words);
}
