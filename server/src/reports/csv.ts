import { getDecimalSeparator, isDecimalString } from '@triplicate/form-engine';
import type { Database } from '../database/connection';
import { protectText } from '../spreadsheets/protectText';
import { readFormBatches } from './formQueries';
import { buildLines, type Line } from './lines';
import type { Report } from './resolveReport';

const BYTE_ORDER_MARK = '\uFEFF';
const RECORD_END = '\r\n';

/** Quotes as RFC 4180 does. With csv-stringify, a large report took about twice the CPU time. */
function formatText(text: string): string {
  const field = protectText(text);
  return /[",;\t\r\n]/.test(field) ? `"${field.replaceAll('"', '""')}"` : field;
}

/** Yields the report as UTF-8 with a byte order mark, one batch of forms per chunk. */
export async function* generateCsv(db: Database, report: Report): AsyncGenerator<Uint8Array> {
  const { columns } = report;
  // Excel expects semicolons and decimal commas in a locale that writes decimal commas.
  const isDecimalComma = getDecimalSeparator(report.organisation.locale) === ',';
  const delimiter = isDecimalComma ? ';' : ',';

  function formatField(cell: string, columnIndex: number): string {
    const { type } = columns[columnIndex];
    if (type === 'number' && isDecimalString(cell)) {
      return isDecimalComma ? cell.replace('.', ',') : cell;
    }
    return type === 'date' || type === 'dateTime' ? cell : formatText(cell);
  }

  function formatRecord(line: Line): string {
    return line.map(formatField).join(delimiter) + RECORD_END;
  }

  yield Buffer.from(
    BYTE_ORDER_MARK + columns.map(column => formatText(column.label)).join(delimiter) + RECORD_END,
  );
  for await (const batch of readFormBatches(db, report)) {
    yield Buffer.from(
      batch
        .flatMap(form => buildLines(report, form))
        .map(formatRecord)
        .join(''),
    );
  }
}
