import { remapSectionIds, type Section, type TemplateDefinition } from '@triplicate/form-engine';
import { createLabel, createName, getTakenNames } from './names';
import { removeReferences } from './references';

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const newItems = [...items];
  newItems.splice(Math.max(toIndex, 0), 0, ...newItems.splice(fromIndex, 1));
  return newItems;
}

export function createSection(definition: TemplateDefinition, title = 'New section'): Section {
  const { sections } = definition;
  return {
    id: createName('section', new Set(sections.map(section => section.id))),
    title: createLabel(
      title,
      sections.map(section => section.title),
    ),
    fields: [],
  };
}

export function createBlankDefinition(): TemplateDefinition {
  const definition = { sections: [], signLockedFieldIds: [] };
  return insertSection(definition, createSection(definition, 'Details'), 0);
}

export function insertSection(
  definition: TemplateDefinition,
  section: Section,
  index: number,
): TemplateDefinition {
  const { sections } = definition;
  return {
    ...definition,
    sections: [...sections.slice(0, index), section, ...sections.slice(index)],
  };
}

export function updateSection(
  definition: TemplateDefinition,
  sectionId: string,
  update: (section: Section) => Section,
): TemplateDefinition {
  return {
    ...definition,
    sections: definition.sections.map(section =>
      section.id === sectionId ? update(section) : section,
    ),
  };
}

/** `gapIndex` counts the gaps between the sections before the move; 0 is above the first. */
export function moveSection(
  definition: TemplateDefinition,
  sectionId: string,
  gapIndex: number,
): TemplateDefinition {
  const index = definition.sections.findIndex(section => section.id === sectionId);
  const newIndex = gapIndex > index ? gapIndex - 1 : gapIndex;
  return { ...definition, sections: moveItem(definition.sections, index, newIndex) };
}

export function deleteSection(
  definition: TemplateDefinition,
  section: Section,
): TemplateDefinition {
  const sections = definition.sections.filter(other => other.id !== section.id);
  return removeReferences(
    { ...definition, sections },
    new Set(section.fields.map(field => field.id)),
  );
}

/** Inserts a copy below `section`. Its rules read the copied fields, and its locks are kept. */
export function duplicateSection(
  definition: TemplateDefinition,
  section: Section,
): { definition: TemplateDefinition; sectionId: string } {
  const takenNames = getTakenNames(definition);
  const newIds = new Map<string, string>();
  for (const field of section.fields) {
    const newId = createName(field.id, takenNames);
    takenNames.add(newId);
    newIds.set(field.id, newId);
  }
  const { id, title } = createSection(definition, section.title);
  const copy = { ...remapSectionIds(section, newIds), id, title };
  const { signLockedFieldIds, sections } = definition;
  const lockedCopyIds = signLockedFieldIds.flatMap(fieldId => newIds.get(fieldId) ?? []);
  return {
    sectionId: id,
    definition: insertSection(
      { ...definition, signLockedFieldIds: [...signLockedFieldIds, ...lockedCopyIds] },
      copy,
      sections.findIndex(other => other.id === section.id) + 1,
    ),
  };
}
