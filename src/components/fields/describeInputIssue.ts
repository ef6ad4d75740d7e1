import { type FieldWarning, LIMITS, type ValueIssue } from '@triplicate/form-engine';
import { decimalSeparator } from '../../utils/decimalSeparator';
import { formatCount } from '../../utils/format';
import type { InputDefinition } from '../form/inputs';

export const WARNING_TEXTS: Record<FieldWarning, string> = {
  divisionByZero: 'Cannot divide by zero',
  overflow: 'The result is too large',
};

function formatLimit(limit: number | null | undefined): string {
  return String(limit).replace('.', decimalSeparator);
}

export function describeInputIssue(definition: InputDefinition, issue: ValueIssue): string {
  switch (issue) {
    case 'invalidNumber':
      return 'This is not a number';
    case 'ambiguousNumber':
      return `Leave out the thousands separator, or use “${decimalSeparator}” for decimals`;
    case 'tooManyDigits':
      return `Use at most ${LIMITS.inputDigits} digits`;
    case 'tooPrecise':
      return definition.decimals
        ? `Use at most ${formatCount(definition.decimals, 'decimal place')}`
        : 'Use a whole number';
    case 'belowMin':
      return `Must be ${formatLimit(definition.min)} or more`;
    case 'aboveMax':
      return `Must be ${formatLimit(definition.max)} or less`;
    case 'invalidEmail':
      return 'Enter an address like name@company.com';
    case 'unknownOption':
      return 'Choose one of the options';
    case 'tooLong':
      return `Use at most ${formatCount(LIMITS.textLength, 'character')}`;
    case 'tooManyPhotos':
      return `Keep at most ${LIMITS.photosPerField} photos`;
    case 'tooManyRows':
      return `Keep at most ${LIMITS.tableRows} rows`;
    case 'invalidCell':
      return 'Correct the marked entries';
    case 'invalidValue':
      return 'Enter this answer again';
  }
}
