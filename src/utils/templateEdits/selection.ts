import type { Field, Section, TableColumn, TemplateDefinition } from '@triplicate/form-engine';

/** Identifies a field, or a column of a table field. */
export interface InputPath {
  fieldId: string;
  columnId?: string;
}

export type Selection =
  { kind: 'template' } | { kind: 'section'; sectionId: string } | ({ kind: 'field' } & InputPath);

export type Input = Field | TableColumn;

export function findSectionOfField(
  definition: TemplateDefinition,
  fieldId: string,
): Section | undefined {
  return definition.sections.find(section => section.fields.some(field => field.id === fieldId));
}

export function findField(definition: TemplateDefinition, fieldId: string): Field | undefined {
  return findSectionOfField(definition, fieldId)?.fields.find(field => field.id === fieldId);
}

export function findInput(definition: TemplateDefinition, path: InputPath): Input | undefined {
  const field = findField(definition, path.fieldId);
  return path.columnId === undefined
    ? field
    : field?.columns?.find(column => column.id === path.columnId);
}

export function findSelectedSection(
  definition: TemplateDefinition,
  selection: Selection | null,
): Section | undefined {
  if (selection?.kind === 'field') {
    return findSectionOfField(definition, selection.fieldId);
  }
  return selection?.kind === 'section'
    ? definition.sections.find(section => section.id === selection.sectionId)
    : undefined;
}

export function getInputName(input: Pick<Input, 'label'> | undefined): string {
  return input?.label.trim() || 'Untitled field';
}

export function getSectionName(section: Pick<Section, 'title'> | undefined): string {
  return section?.title.trim() || 'Untitled section';
}
