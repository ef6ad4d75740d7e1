import type { Field, TableColumn, TemplateDefinition } from '../types';

export function getFields(definition: Pick<TemplateDefinition, 'sections'>): Field[] {
  return definition.sections.flatMap(section => section.fields);
}

/** False for static text, which is only displayed. */
export function hasValue(input: Field | TableColumn): boolean {
  return !(input.type === 'text' && 'staticText' in input && Boolean(input.staticText));
}

export function isLockingSignature(field: Field): boolean {
  return field.type === 'signature' && field.locksForm !== false;
}

export function isSubmitTimestamp(field: Field): boolean {
  return field.type === 'timestamp' && field.timestampTrigger === 'submit';
}

export function isBlank(text: string | null | undefined): boolean {
  return !text || text.trim() === '';
}
