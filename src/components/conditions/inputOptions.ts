import type { ExpressionInput } from '@triplicate/form-engine';
import { FIELD_TYPE_APPEARANCES } from '../../config/fieldTypes';
import { getInputName } from '../../utils/templateEdits/selection';
import type { Option } from '../base';

export function getInputLabel({ input, summedTable }: ExpressionInput): string {
  const label = getInputName(input).replace(/[?:]$/, '');
  return summedTable ? `${label} in ${summedTable.label}` : label;
}

export function toInputOptions(inputs: readonly ExpressionInput[]): Option[] {
  return inputs.map(item => ({
    value: item.name,
    label: getInputLabel(item),
    description: item.summedTable ? 'Adds up the column' : item.section.title,
    icon: FIELD_TYPE_APPEARANCES[item.input.type].icon,
  }));
}
