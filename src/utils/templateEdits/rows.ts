import {
  getLayoutRows,
  GRID_COLUMN_COUNT,
  type Field,
  type Section,
} from '@triplicate/form-engine';

const MIN_FIELD_WIDTH = 2;
export const MAX_ROW_HEIGHT = 6;

export function getRows(section: Section): Field[][] {
  return getLayoutRows(section).map(row => row.fields);
}

export function getFreeWidth(row: readonly Field[]): number {
  return row.reduce((width, field) => width - field.layout.w, GRID_COLUMN_COUNT);
}

function setWidth(field: Field, w: number): Field {
  return { ...field, layout: { ...field.layout, w } };
}

/** Moves the fields that do not fit into further rows. */
function wrapRow(row: readonly Field[]): Field[][] {
  const rows: Field[][] = [];
  for (const field of row) {
    const lastRow = rows[rows.length - 1];
    if (lastRow && getFreeWidth(lastRow) >= field.layout.w) {
      lastRow.push(field);
    } else {
      rows.push([field]);
    }
  }
  return rows;
}

/** Lays out `rows` without gaps or overlaps. A field that does not move keeps its identity. */
export function setRows(section: Section, rows: readonly Field[][]): Section {
  const fields: Field[] = [];
  let y = 0;
  for (const row of rows.flatMap(wrapRow)) {
    const h = Math.max(1, ...row.map(field => Math.round(field.layout.h)));
    let x = 0;
    for (const field of row) {
      const { layout } = field;
      const w = Math.min(Math.max(Math.floor(layout.w), 1), GRID_COLUMN_COUNT);
      const isUnchanged = layout.x === x && layout.y === y && layout.w === w && layout.h === h;
      fields.push(isUnchanged ? field : { ...field, layout: { x, y, w, h } });
      x += w;
    }
    y += h;
  }
  return { ...section, fields };
}

/** A table needs a row of its own. */
export function canJoinRow(row: readonly Field[], field: Pick<Field, 'id' | 'type'>): boolean {
  const otherFields = row.filter(other => other.id !== field.id);
  return (
    otherFields.length < GRID_COLUMN_COUNT / MIN_FIELD_WIDTH &&
    [field, ...otherFields].every(({ type }) => type !== 'table')
  );
}

/** Uses the row's free width if there is enough; otherwise its fields share the width evenly. */
export function insertIntoRow(row: readonly Field[], field: Field, index: number): Field[] {
  const width = Math.min(field.layout.w, getFreeWidth(row));
  const newRow = [...row.slice(0, index), setWidth(field, width), ...row.slice(index)];
  if (width >= MIN_FIELD_WIDTH) {
    return newRow;
  }
  const evenWidth = Math.floor(GRID_COLUMN_COUNT / newRow.length);
  const remainder = GRID_COLUMN_COUNT % newRow.length;
  return newRow.map((item, i) => setWidth(item, evenWidth + (i < remainder ? 1 : 0)));
}

/** In a full row, a neighbour takes over the width of the removed field. */
export function removeFromRow(row: Field[], fieldId: string): Field[] {
  const index = row.findIndex(field => field.id === fieldId);
  const removedField = row[index];
  if (!removedField) {
    return row;
  }
  const gainedWidth = getFreeWidth(row) === 0 ? removedField.layout.w : 0;
  return row
    .filter(field => field !== removedField)
    .map((field, i) =>
      i === Math.max(index - 1, 0) ? setWidth(field, field.layout.w + gainedWidth) : field,
    );
}

/**
 * Widens the field at `index` by `growth` columns, or narrows it. The neighbour on the side of
 * `edge` gives or takes the width; the last field's right edge uses the free width.
 */
export function resizeInRow(
  row: Field[],
  index: number,
  edge: 'left' | 'right',
  growth: number,
): Field[] {
  const field = row[index];
  const neighbour = row[edge === 'left' ? index - 1 : index + 1];
  if (!field || (!neighbour && edge === 'left')) {
    return row;
  }
  const getSpareWidth = ({ layout }: Field): number => Math.max(layout.w - MIN_FIELD_WIDTH, 0);
  const freeWidth = edge === 'right' ? Math.max(getFreeWidth(row), 0) : 0;
  const maxGrowth = freeWidth + (neighbour ? getSpareWidth(neighbour) : 0);
  const change = Math.min(Math.max(growth, -getSpareWidth(field)), maxGrowth);
  const neighbourChange = change > 0 ? Math.min(freeWidth - change, 0) : -change;
  return row.map(item => {
    if (item === field) {
      return setWidth(item, item.layout.w + change);
    }
    return item === neighbour ? setWidth(item, item.layout.w + neighbourChange) : item;
  });
}
