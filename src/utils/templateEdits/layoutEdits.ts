import type { Field, Section, TemplateDefinition } from '@triplicate/form-engine';
import {
  canJoinRow,
  getFreeWidth,
  getRows,
  insertIntoRow,
  MAX_ROW_HEIGHT,
  removeFromRow,
  resizeInRow,
  setRows,
} from './rows';
import { updateSection } from './sectionEdits';
import { findSectionOfField } from './selection';

/** A position on the sheet: within a row, or with a null `columnIndex` a new row above it. */
export interface FieldSlot {
  sectionId: string;
  rowIndex: number;
  columnIndex: number | null;
}

export type Direction = 'up' | 'down' | 'left' | 'right';

interface FieldPosition {
  field: Field;
  section: Section;
  rows: Field[][];
  row: Field[];
  rowIndex: number;
  columnIndex: number;
}

function locateField(definition: TemplateDefinition, fieldId: string): FieldPosition | null {
  const section = findSectionOfField(definition, fieldId);
  const rows = section ? getRows(section) : [];
  const rowIndex = rows.findIndex(row => row.some(field => field.id === fieldId));
  const row = rows[rowIndex] ?? [];
  const columnIndex = row.findIndex(field => field.id === fieldId);
  const field = row[columnIndex];
  return section && field ? { field, section, rows, row, rowIndex, columnIndex } : null;
}

function updateRow(
  definition: TemplateDefinition,
  fieldId: string,
  update: (position: FieldPosition) => Field[],
): TemplateDefinition {
  const position = locateField(definition, fieldId);
  if (!position) {
    return definition;
  }
  const rows = position.rows.map(row => (row === position.row ? update(position) : row));
  return updateSection(definition, position.section.id, section => setRows(section, rows));
}

export function removeFromSheet(
  definition: TemplateDefinition,
  fieldId: string,
): TemplateDefinition {
  return updateRow(definition, fieldId, ({ row }) => removeFromRow(row, fieldId));
}

function joinRow(row: Field[], field: Field, columnIndex: number): Field[] {
  const oldIndex = row.findIndex(other => other.id === field.id);
  const otherFields = row.filter(other => other.id !== field.id);
  const index = oldIndex !== -1 && oldIndex < columnIndex ? columnIndex - 1 : columnIndex;
  return insertIntoRow(otherFields, field, index);
}

/** Adds `field` at `slot`, or moves it there. `slot` refers to the sheet before the move. */
export function placeField(
  definition: TemplateDefinition,
  field: Field,
  { sectionId, rowIndex, columnIndex }: FieldSlot,
): TemplateDefinition {
  const isInSameSection = findSectionOfField(definition, field.id)?.id === sectionId;
  const source = isInSameSection ? definition : removeFromSheet(definition, field.id);
  return updateSection(source, sectionId, section => {
    const oldRows = getRows(section);
    const rows = oldRows.map(row => removeFromRow(row, field.id));
    const targetRow = oldRows[rowIndex];
    if (targetRow && columnIndex !== null && canJoinRow(targetRow, field)) {
      rows[rowIndex] = joinRow(targetRow, field, columnIndex);
    } else {
      rows.splice(rowIndex, 0, [field]);
    }
    return setRows(section, rows);
  });
}

/** The slot after the row of `anchorFieldId`, or at the end; in that row if `field` fits. */
export function findNextSlot(section: Section, field: Field, anchorFieldId?: string): FieldSlot {
  const rows = getRows(section);
  const anchorIndex = rows.findIndex(row => row.some(other => other.id === anchorFieldId));
  const rowIndex = anchorIndex === -1 ? rows.length - 1 : anchorIndex;
  const row = rows[rowIndex];
  return row && getFreeWidth(row) >= field.layout.w && canJoinRow(row, field)
    ? { sectionId: section.id, rowIndex, columnIndex: row.length }
    : { sectionId: section.id, rowIndex: rowIndex + 1, columnIndex: null };
}

function findVerticalSlot(
  definition: TemplateDefinition,
  { field, section, rows, row, rowIndex }: FieldPosition,
  step: -1 | 1,
): FieldSlot | null {
  const sectionId = section.id;
  const gapOffset = step === 1 ? 1 : 0;
  if (row.length > 1) {
    return { sectionId, rowIndex: rowIndex + gapOffset, columnIndex: null };
  }
  const nextRow = rows[rowIndex + step];
  if (nextRow) {
    return canJoinRow(nextRow, field)
      ? { sectionId, rowIndex: rowIndex + step, columnIndex: step === 1 ? 0 : nextRow.length }
      : { sectionId, rowIndex: rowIndex + step + gapOffset, columnIndex: null };
  }
  const nextSection = definition.sections[definition.sections.indexOf(section) + step];
  if (!nextSection || nextSection.page) {
    return null;
  }
  const nextRowIndex = step === 1 ? 0 : getRows(nextSection).length;
  return { sectionId: nextSection.id, rowIndex: nextRowIndex, columnIndex: null };
}

/**
 * The slot one step away, or null at the edge. A vertical step alternates between a row of its own
 * and joining the next row, so that the buttons reach every position that dragging does.
 */
export function findAdjacentSlot(
  definition: TemplateDefinition,
  fieldId: string,
  direction: Direction,
): FieldSlot | null {
  const position = locateField(definition, fieldId);
  if (!position) {
    return null;
  }
  if (direction === 'up' || direction === 'down') {
    return findVerticalSlot(definition, position, direction === 'up' ? -1 : 1);
  }
  const { section, row, rowIndex } = position;
  const columnIndex = position.columnIndex + (direction === 'left' ? -1 : 2);
  return columnIndex < 0 || columnIndex > row.length
    ? null
    : { sectionId: section.id, rowIndex, columnIndex };
}

export function resizeField(
  definition: TemplateDefinition,
  fieldId: string,
  edge: 'left' | 'right',
  growth: number,
): TemplateDefinition {
  return updateRow(definition, fieldId, ({ row, columnIndex }) =>
    resizeInRow(row, columnIndex, edge, growth),
  );
}

/** Changes the width by one column, on the left if there is no room on the right. */
export function stepFieldWidth(
  definition: TemplateDefinition,
  fieldId: string,
  growth: -1 | 1,
): TemplateDefinition {
  return updateRow(definition, fieldId, ({ field, row, columnIndex }) => {
    const resizedRow = resizeInRow(row, columnIndex, 'right', growth);
    return resizedRow[columnIndex]?.layout.w === field.layout.w
      ? resizeInRow(row, columnIndex, 'left', growth)
      : resizedRow;
  });
}

export function setRowHeight(
  definition: TemplateDefinition,
  fieldId: string,
  height: number,
): TemplateDefinition {
  const h = Math.min(Math.max(height, 1), MAX_ROW_HEIGHT);
  return updateRow(definition, fieldId, ({ row }) =>
    row.map(field => ({ ...field, layout: { ...field.layout, h } })),
  );
}
