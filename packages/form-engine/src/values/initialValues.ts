import { hasValue } from '../template/fields';
import type { CompiledTemplate } from '../template/graph';
import type { CellValue, Field, FieldValue, FormValues, TableColumn, TableRow } from '../types';
import { buildInputCells } from './tables';

export interface FormClock {
  /** ISO 8601 with an offset. */
  now: string;
  /** The user's calendar day as `YYYY-MM-DD`, which can differ from the day in UTC. */
  today: string;
}

export function getDefaultValue(input: Field | TableColumn, today: string): FieldValue | null {
  const value = input.defaultValue ?? '';
  const isEmpty = value === '' || value === false || (Array.isArray(value) && value.length === 0);
  if (isEmpty || input.type === 'calculated' || !hasValue(input)) {
    return null;
  }
  return input.type === 'date' && value === 'today' ? today : value;
}

/** The default values and creation timestamps of a new form. */
export function createInitialValues(template: CompiledTemplate, clock: FormClock): FormValues {
  const entries = template.fields.flatMap(field => {
    const isCreationTimestamp = field.type === 'timestamp' && field.timestampTrigger === 'create';
    const value = isCreationTimestamp ? clock.now : getDefaultValue(field, clock.today);
    return value === null ? [] : [[field.id, value] as const];
  });
  return Object.fromEntries(entries);
}

export function createTableRow(table: Field, rowId: string, today: string): TableRow {
  const cells = buildInputCells(table, columnId => {
    const column = table.columns?.find(({ id }) => id === columnId);
    return column && (getDefaultValue(column, today) as CellValue | null);
  });
  return { id: rowId, cells };
}
