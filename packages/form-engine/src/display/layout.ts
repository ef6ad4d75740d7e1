import type { Field, GridLayout, Section } from '../types';

export const GRID_COLUMN_COUNT = 12;

/** Fields that share grid columns within a row; they are stacked from top to bottom. */
export interface LayoutColumn {
  x: number;
  w: number;
  fields: Field[];
}

/** A horizontal band that no field crosses. */
export interface LayoutRow {
  y: number;
  h: number;
  /** In reading order. */
  fields: Field[];
  columns: LayoutColumn[];
}

interface Band {
  start: number;
  size: number;
  fields: Field[];
}

/** Sorts from top to bottom, then from left to right. */
export function sortInReadingOrder(fields: readonly Field[]): Field[] {
  return [...fields].sort(({ layout: a }, { layout: b }) => a.y - b.y || a.x - b.x);
}

/** Groups the fields whose extents overlap on one axis. */
function groupIntoBands(
  fields: readonly Field[],
  startKey: keyof GridLayout,
  sizeKey: keyof GridLayout,
): Band[] {
  const bands: Band[] = [];
  for (const field of [...fields].sort((a, b) => a.layout[startKey] - b.layout[startKey])) {
    const start = field.layout[startKey];
    const size = field.layout[sizeKey];
    const band = bands[bands.length - 1];
    if (band && start < band.start + band.size) {
      band.size = Math.max(band.size, start + size - band.start);
      band.fields.push(field);
    } else {
      bands.push({ start, size, fields: [field] });
    }
  }
  return bands;
}

/** Splits a section into rows and columns that can grow with their content and never overlap. */
export function getLayoutRows(section: Pick<Section, 'fields'>): LayoutRow[] {
  return groupIntoBands(section.fields, 'y', 'h').map(row => ({
    y: row.start,
    h: row.size,
    fields: sortInReadingOrder(row.fields),
    columns: groupIntoBands(row.fields, 'x', 'w').map(column => ({
      x: column.start,
      w: column.size,
      fields: sortInReadingOrder(column.fields),
    })),
  }));
}
