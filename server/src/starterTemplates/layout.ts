import type { Field, FieldOption } from '@triplicate/form-engine';

/** A field with its size in grid units and no position. `h` is the height of its row by default. */
export type SizedField = Omit<Field, 'layout'> & { w: number; h?: number };

/** Positions `rows` from top to bottom, and the fields of each row from left to right. */
export function layOutRows(...rows: SizedField[][]): Field[] {
  const fields: Field[] = [];
  let y = 0;
  for (const row of rows) {
    const rowHeight = Math.max(...row.map(field => field.h ?? 1));
    let x = 0;
    for (const { w, h = rowHeight, ...field } of row) {
      fields.push({ ...field, layout: { x, y, w, h } });
      x += w;
    }
    y += rowHeight;
  }
  return fields;
}

export function createOptions(labelsByValue: Record<string, string>): FieldOption[] {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export const YES_NO_OPTIONS = createOptions({ yes: 'Yes', no: 'No' });
