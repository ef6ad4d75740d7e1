import {
  getFields,
  getUsedIds,
  isValidName,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import { normalizeSearchText } from '../search';

const MAX_NAME_LENGTH = 40;

/** Derives a name that formulas can use from `label`, such as `unit_price` or `unit_price_2`. */
export function createName(label: string, takenNames: ReadonlySet<string>): string {
  const letters = Array.from(normalizeSearchText(label), character =>
    character !== '_' && isValidName(`x${character}`) ? character : ' ',
  );
  const words = letters.join('').slice(0, MAX_NAME_LENGTH).trim().split(/ +/).join('_');
  const stem = isValidName(words) ? words : `field_${words}`.replace(/_$/, '');
  let name = stem;
  for (let suffix = 2; takenNames.has(name); suffix += 1) {
    name = `${stem}_${suffix}`;
  }
  return name;
}

/** The ids in use, and the option values that a new id would hide in a formula. */
export function getTakenNames(definition: TemplateDefinition): Set<string> {
  const optionValues = getFields(definition)
    .flatMap(field => [field, ...(field.columns ?? [])])
    .flatMap(input => input.options?.map(option => option.value) ?? []);
  return new Set([...getUsedIds(definition), ...optionValues, 'yes', 'no']);
}

/** Returns `label`, or "`label` 2" and so on if it is taken. */
export function createLabel(label: string, takenLabels: readonly string[]): string {
  let uniqueLabel = label;
  for (let suffix = 2; takenLabels.includes(uniqueLabel); suffix += 1) {
    uniqueLabel = `${label} ${suffix}`;
  }
  return uniqueLabel;
}
