import type { FieldType } from '@triplicate/form-engine';
import { FIELD_TYPE_APPEARANCES } from '../../config/fieldTypes';
import type { BuilderStore } from '../../services/builder/builderStore';
import { addField, createField } from '../../utils/templateEdits/fieldEdits';
import type { FieldSlot } from '../../utils/templateEdits/layoutEdits';
import { createSection, insertSection } from '../../utils/templateEdits/sectionEdits';
import { findSelectedSection } from '../../utils/templateEdits/selection';
import type { IconName } from '../base';

export const SECTION_APPEARANCE: { label: string; icon: IconName } = {
  label: 'Section',
  icon: 'view-agenda',
};

export const FIELD_TYPES = Object.keys(FIELD_TYPE_APPEARANCES) as FieldType[];

/** Adds and selects a field; without `slot`, after the selection. */
export function addNewField(store: BuilderStore, type: FieldType, slot?: FieldSlot): void {
  const { draft, selection, editDefinition } = store.getState();
  const field = createField(draft.definition, type);
  editDefinition(definition => addField(definition, field, selection, slot), {
    selection: { kind: 'field', fieldId: field.id },
  });
}

/** Adds and selects a section; without `index`, below the selected one. */
export function addNewSection(store: BuilderStore, index?: number): void {
  const { draft, selection, editDefinition } = store.getState();
  const { sections } = draft.definition;
  const section = createSection(draft.definition);
  const selectedSection = findSelectedSection(draft.definition, selection);
  const defaultIndex = selectedSection ? sections.indexOf(selectedSection) + 1 : sections.length;
  editDefinition(definition => insertSection(definition, section, index ?? defaultIndex), {
    selection: { kind: 'section', sectionId: section.id },
  });
}
