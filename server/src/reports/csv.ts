import { getDecimalSeparator, isDecimalString } from '@triplicate/form-engine';
import { stringify } from 'csv-stringify/sync';
import type { Database } from '../database/connection';
import { protectText } from '../spreadsheets/protectText';
import { readFormBatches } from './formQueries';
import { buildLines, type Line } from './lines';
import type { Report } from './resolveReport';

/** Yields the report as UTF-8 with a byte order mark, one batch of forms per chunk. */
export async function* generateCsv(db: Database, report: Report): AsyncGenerator<Uint8Array> {
  const { columns } = report;
  // Excel expects semicolons and decimal commas in a locale that writes decimal commas.
  const isDecimalComma = getDecimalSeparator(report.organisation.locale) === ',';
  const options = {
    delimiter: isDecimalComma ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\t\n\r]/,
  };

  function formatLine(line: Line): string[] {
    return line.map((cell, index) => {
      const { type } = columns[index];
      if (type === 'number' && isDecimalString(cell)) {
        return isDecimalComma ? cell.replace('.', ',') : cell;
      }
      return type === 'date' || type === 'dateTime' ? cell : protectText(cell);
    });
  }

  yield Buffer.from(
    stringify([columns.map(column => protectText(column.label))], { ...options, bom: true }),
  );
  for await (const batch of readFormBatches(db, report)) {
    yield Buffer.from(
      stringify(batch.flatMap(form => buildLines(report, form)).map(formatLine), options),
    );
  }
}
