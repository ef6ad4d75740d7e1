import {
  getFields,
  GRID_COLUMN_COUNT,
  isLockable,
  renameColumn,
  renameField,
  type ColumnType,
  type Field,
  type FieldType,
  type TableColumn,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import { FIELD_TYPE_APPEARANCES } from '../../config/fieldTypes';
import { addPageField } from '../paperEdits';
import { findNextSlot, placeField, removeFromSheet, type FieldSlot } from './layoutEdits';
import { createLabel, createName, getTakenNames } from './names';
import { removeLookupTargets, removeReferences } from './references';
import { createSection, insertSection, updateSection } from './sectionEdits';
import {
  findField,
  findInput,
  findSectionOfField,
  findSelectedSection,
  type Input,
  type InputPath,
  type Selection,
} from './selection';

export type InputChanges = Partial<Omit<Field, 'type'> & Omit<TableColumn, 'type'>>;

function getTypeDefaults(type: FieldType): InputChanges {
  switch (type) {
    case 'option':
      return {
        options: [
          { value: 'yes', label: 'Yes' },
          { value: 'no', label: 'No' },
        ],
      };
    case 'calculated':
      return { formula: '', decimals: 2 };
    case 'table':
      return {
        columns: [
          { id: 'item', label: 'Item', type: 'text', width: 3 },
          { id: 'count', label: 'Count', type: 'number' },
        ],
      };
    default:
      return {};
  }
}

function createIdentity(
  definition: TemplateDefinition,
  label: string,
  siblings: readonly Input[],
): Pick<Input, 'id' | 'label'> {
  const uniqueLabel = createLabel(
    label,
    siblings.map(input => input.label),
  );
  return { id: createName(uniqueLabel, getTakenNames(definition)), label: uniqueLabel };
}

export function createField(definition: TemplateDefinition, type: FieldType): Field {
  const w = type === 'table' ? GRID_COLUMN_COUNT : GRID_COLUMN_COUNT / 2;
  return {
    ...getTypeDefaults(type),
    ...createIdentity(definition, FIELD_TYPE_APPEARANCES[type].label, getFields(definition)),
    type,
    layout: { x: 0, y: 0, w, h: type === 'photo' || type === 'signature' ? 2 : 1 },
  };
}

/** Adds `field` at `slot`; without one, after the selection or at the end of the sheet. */
export function addField(
  definition: TemplateDefinition,
  field: Field,
  selection: Selection | null,
  slot?: FieldSlot,
): TemplateDefinition {
  const { sections } = definition;
  const section = slot
    ? sections.find(({ id }) => id === slot.sectionId)
    : (findSelectedSection(definition, selection) ?? sections[sections.length - 1]);
  if (!section || (section.page && field.type === 'table')) {
    const withSection = insertSection(definition, createSection(definition), sections.length);
    return addField(withSection, field, null);
  }
  if (section.page) {
    return addPageField(definition, section.id, field);
  }
  const anchorFieldId = selection?.kind === 'field' ? selection.fieldId : undefined;
  return placeField(definition, field, slot ?? findNextSlot(section, field, anchorFieldId));
}

function updateField(
  definition: TemplateDefinition,
  fieldId: string,
  update: (field: Field) => Field,
): TemplateDefinition {
  const sectionId = findSectionOfField(definition, fieldId)?.id ?? '';
  return updateSection(definition, sectionId, section => ({
    ...section,
    fields: section.fields.map(field => (field.id === fieldId ? update(field) : field)),
  }));
}

export function updateInput(
  definition: TemplateDefinition,
  { fieldId, columnId }: InputPath,
  changes: InputChanges,
): TemplateDefinition {
  return updateField(definition, fieldId, field =>
    columnId === undefined
      ? { ...field, ...changes }
      : {
          ...field,
          columns: field.columns?.map(column =>
            column.id === columnId ? { ...column, ...changes } : column,
          ),
        },
  );
}

/**
 * Changes a label. The id follows it, so that formulas read naturally, unless `savedDefinition`
 * has the input: routes, reports and outputs may already refer to that id.
 */
export function relabelInput(
  definition: TemplateDefinition,
  path: InputPath,
  label: string,
  savedDefinition: TemplateDefinition,
): { definition: TemplateDefinition; path: InputPath } {
  const relabelled = updateInput(definition, path, { label });
  if (findInput(savedDefinition, path)) {
    return { definition: relabelled, path };
  }
  const { fieldId, columnId } = path;
  const takenNames = new Set([...getTakenNames(definition), ...getTakenNames(savedDefinition)]);
  takenNames.delete(columnId ?? fieldId);
  const id = createName(label, takenNames);
  return columnId === undefined
    ? { definition: renameField(relabelled, fieldId, id), path: { fieldId: id } }
    : {
        definition: renameColumn(relabelled, fieldId, columnId, id),
        path: { fieldId, columnId: id },
      };
}

/** Keeps what every type has, and resets the rest. */
export function changeFieldType(
  definition: TemplateDefinition,
  fieldId: string,
  type: FieldType,
): TemplateDefinition {
  return updateField(definition, fieldId, field => {
    const { id, label, layout, helpText, pageRect } = field;
    const requirement =
      type === 'calculated' ? {} : { required: field.required, requiredIf: field.requiredIf };
    return {
      ...getTypeDefaults(type),
      ...requirement,
      id,
      label,
      layout,
      helpText,
      pageRect,
      type,
    };
  });
}

export function setFieldLocked(
  definition: TemplateDefinition,
  fieldId: string,
  isLocked: boolean,
): TemplateDefinition {
  const otherIds = definition.signLockedFieldIds.filter(id => id !== fieldId);
  return { ...definition, signLockedFieldIds: isLocked ? [...otherIds, fieldId] : otherIds };
}

export function lockAllFields(definition: TemplateDefinition): TemplateDefinition {
  const signLockedFieldIds = getFields(definition)
    .filter(isLockable)
    .map(field => field.id);
  return { ...definition, signLockedFieldIds };
}

export function duplicateField(
  definition: TemplateDefinition,
  field: Field,
): { definition: TemplateDefinition; fieldId: string } {
  const copy = { ...field, ...createIdentity(definition, field.label, getFields(definition)) };
  const withCopy = addField(definition, copy, { kind: 'field', fieldId: field.id });
  const isLocked = definition.signLockedFieldIds.includes(field.id);
  return { definition: setFieldLocked(withCopy, copy.id, isLocked), fieldId: copy.id };
}

export function addColumn(
  definition: TemplateDefinition,
  tableId: string,
  type: ColumnType,
): { definition: TemplateDefinition; columnId: string } {
  const columns = findField(definition, tableId)?.columns ?? [];
  const identity = createIdentity(definition, FIELD_TYPE_APPEARANCES[type].label, columns);
  const column: TableColumn = { ...getTypeDefaults(type), ...identity, type };
  return {
    definition: updateInput(definition, { fieldId: tableId }, { columns: [...columns, column] }),
    columnId: column.id,
  };
}

export function deleteInput(
  definition: TemplateDefinition,
  { fieldId, columnId }: InputPath,
): TemplateDefinition {
  if (columnId === undefined) {
    return removeReferences(removeFromSheet(definition, fieldId), new Set([fieldId]));
  }
  return updateField(definition, fieldId, table => ({
    ...table,
    columns: table.columns
      ?.filter(column => column.id !== columnId)
      .map(column => removeLookupTargets(column, new Set([columnId]))),
  }));
}
