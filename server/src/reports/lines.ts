import { tzOffset } from '@date-fns/tz';
import type {
  FieldValue,
  GpsValue,
  InvalidNumberInput,
  SignatureValue,
  TableRow,
} from '@triplicate/form-engine';
import type { FormProperty, Input, SourcedColumn } from './columns';
import type { ReportForm } from './formQueries';
import type { Report } from './resolveReport';
import type { ReportStatus } from './schemas';

/** One cell per column: text, a decimal string, `YYYY-MM-DD`, `YYYY-MM-DD HH:mm`, or empty. */
export type Line = string[];

export const STATUS_LABELS: Record<ReportStatus, string> = {
  completed: 'Completed',
  awaitingApproval: 'Awaiting approval',
  returned: 'Returned',
  possibleDuplicate: 'Possible duplicate',
};

function formatLocalTime(instant: Date, timeZone: string): string {
  const localTime = new Date(instant.getTime() + tzOffset(timeZone, instant) * 60_000);
  return localTime.toISOString().slice(0, 16).replace('T', ' ');
}

function getPropertyCell(form: ReportForm, property: FormProperty, timeZone: string): string {
  switch (property) {
    case 'submittedAt':
      return formatLocalTime(form.submittedAt, timeZone);
    case 'submittedBy':
      return form.submittedBy;
    case 'status':
      return STATUS_LABELS[form.status];
    case 'version':
      return String(form.version);
  }
}

function getOptionLabel(input: Input, value: string): string {
  return input.options?.find(option => option.value === value)?.label ?? value;
}

function getInputCell(input: Input, value: FieldValue, timeZone: string): string {
  switch (input.type) {
    case 'option':
      return typeof value === 'string'
        ? getOptionLabel(input, value)
        : (value as string[]).map(item => getOptionLabel(input, item)).join(', ');
    case 'photo':
      return String((value as unknown[]).length);
    case 'signature':
      return (value as SignatureValue).signerName ?? 'Signed';
    case 'gps':
      return `${(value as GpsValue).lat}, ${(value as GpsValue).lon}`;
    case 'timestamp':
      return formatLocalTime(new Date(value as string), timeZone);
    default:
      if (typeof value === 'boolean') {
        return value ? 'Yes' : 'No';
      }
      return typeof value === 'string' ? value : `“${(value as InvalidNumberInput).invalidText}”`;
  }
}

function getCell(
  form: ReportForm,
  row: TableRow | undefined,
  column: SourcedColumn,
  timeZone: string,
): string {
  if (column.property) {
    return getPropertyCell(form, column.property, timeZone);
  }
  const input = column.inputsByVersion.get(form.version);
  const values = column.tableFieldId === null ? form.values : row?.cells;
  return input && values && Object.hasOwn(values, input.id)
    ? getInputCell(input, values[input.id], timeZone)
    : '';
}

/**
 * Returns one line per form, or per row of the report's table. The form's own numbers appear on
 * its first line only, so that summing a column counts them once.
 */
export function buildLines(
  { columns, tableFieldId, organisation }: Report,
  form: ReportForm,
): Line[] {
  const tableValue = tableFieldId === null ? undefined : form.values[tableFieldId];
  const rows =
    Array.isArray(tableValue) && tableValue.length > 0 ? (tableValue as TableRow[]) : [undefined];
  return rows.map((row, rowIndex) =>
    columns.map(column =>
      rowIndex > 0 && column.type === 'number' && column.tableFieldId === null
        ? ''
        : getCell(form, row, column, organisation.timeZone),
    ),
  );
}
