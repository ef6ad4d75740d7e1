import { hasValue, type TimestampTrigger } from '@triplicate/form-engine';
import { FIELD_TYPE_APPEARANCES } from '../../config/fieldTypes';
import { formatCount } from '../../utils/format';
import type { Input } from '../../utils/templateEdits/selection';

export const TIMESTAMP_TRIGGER_LABELS: Record<TimestampTrigger, string> = {
  tap: 'On a tap',
  create: 'When the form is started',
  sign: 'When it is signed',
  submit: 'When it is submitted',
};

function describeDetail(input: Input): string | false | undefined {
  if (input.isCurrency) {
    return 'money';
  }
  switch (input.type) {
    case 'text':
      if ('textFormat' in input && input.textFormat !== 'plain' && input.textFormat) {
        return input.textFormat;
      }
      return 'multiline' in input && input.multiline && 'several lines';
    case 'number':
      return input.decimals !== undefined && formatCount(input.decimals, 'decimal');
    case 'option':
      return input.lookup ? 'lookup' : formatCount(input.options?.length ?? 0, 'option');
    case 'timestamp':
      return TIMESTAMP_TRIGGER_LABELS[input.timestampTrigger ?? 'tap'].toLowerCase();
    default:
      return false;
  }
}

/** Returns, for example, "Number, 2 decimals". */
export function describeInputType(input: Input): string {
  if (!hasValue(input)) {
    return 'Note';
  }
  const detail = describeDetail(input);
  return FIELD_TYPE_APPEARANCES[input.type].label + (detail ? `, ${detail}` : '');
}
