import type { FieldOption, TemplateDefinition } from '@triplicate/form-engine';
import { updateInput } from './fieldEdits';
import { createName } from './names';
import { findOptionUsages } from './references';
import { findInput, type Input, type InputPath } from './selection';

function getOptionValues(input: Input | undefined): string[] {
  return input?.options?.map(option => option.value) ?? [];
}

/** Replaces `oldValue` in the default selection; null removes it. */
function replaceDefaultValue(
  { defaultValue }: Input,
  oldValue: string,
  newValue: string | null,
): Input['defaultValue'] {
  if (Array.isArray(defaultValue)) {
    return defaultValue.flatMap(value => (value === oldValue ? (newValue ?? []) : value));
  }
  return defaultValue === oldValue ? newValue : defaultValue;
}

/** A new option never takes the value of one that earlier forms may hold. */
export function addOptions(
  definition: TemplateDefinition,
  path: InputPath,
  labels: readonly string[],
  savedDefinition: TemplateDefinition,
): TemplateDefinition {
  const input = findInput(definition, path);
  const takenValues = new Set([input, findInput(savedDefinition, path)].flatMap(getOptionValues));
  const newOptions = labels.map((label): FieldOption => {
    const value = createName(label, takenValues);
    takenValues.add(value);
    return { value, label };
  });
  return updateInput(definition, path, { options: [...(input?.options ?? []), ...newOptions] });
}

/** The value follows the label until a rule uses it or `savedDefinition` has it. */
export function relabelOption(
  definition: TemplateDefinition,
  path: InputPath,
  option: FieldOption,
  label: string,
  savedDefinition: TemplateDefinition,
): TemplateDefinition {
  const input = findInput(definition, path);
  if (!input) {
    return definition;
  }
  const savedValues = getOptionValues(findInput(savedDefinition, path));
  const isValueFixed =
    savedValues.includes(option.value) ||
    findOptionUsages(definition, path, option.value).length > 0;
  const otherValues = getOptionValues(input).filter(value => value !== option.value);
  const value = isValueFixed
    ? option.value
    : createName(label, new Set([...savedValues, ...otherValues]));
  return updateInput(definition, path, {
    options: input.options?.map(other =>
      other.value === option.value ? { ...other, value, label } : other,
    ),
    defaultValue: replaceDefaultValue(input, option.value, value),
  });
}

export function deleteOption(
  definition: TemplateDefinition,
  path: InputPath,
  value: string,
): TemplateDefinition {
  const input = findInput(definition, path);
  return input
    ? updateInput(definition, path, {
        options: input.options?.filter(option => option.value !== value),
        defaultValue: replaceDefaultValue(input, value, null),
      })
    : definition;
}
