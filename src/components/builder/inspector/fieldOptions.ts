import { FIELD_TYPE_APPEARANCES } from '../../../config/fieldTypes';
import { normalizeSearchText } from '../../../utils/search';
import { getInputName, type Input } from '../../../utils/templateEdits/selection';
import type { Option } from '../../base';

/** Lists `inputs` for a picker; one labelled `preferredLabel` comes first. */
export function toFieldOptions(inputs: readonly Input[], preferredLabel = ''): Option[] {
  const isPreferred = (input: Input): number =>
    Number(normalizeSearchText(input.label) === normalizeSearchText(preferredLabel));
  return [...inputs]
    .sort((first, second) => isPreferred(second) - isPreferred(first))
    .map(input => ({
      value: input.id,
      label: getInputName(input),
      icon: FIELD_TYPE_APPEARANCES[input.type].icon,
    }));
}
