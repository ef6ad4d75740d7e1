import { stringify } from 'csv-stringify/sync';
import type { Database } from '../database/connection';
import { readFormBatches } from './formQueries';
import { buildLines, isDecimalCell, type Line } from './lines';
import type { Report } from './resolveReport';

/** Excel would run this text as a formula. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Excel would convert this text: `007` to 7, `1-2` to a date, `1E5` to 100000. */
const CONVERTIBLE_PATTERN = /^[\d.,(][\d.,:/\-()%e ]*$/i;
/** Excel displays such an integer unchanged. */
const SHORT_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;

/** A leading tab makes Excel keep a cell as text and, unlike an apostrophe, is not displayed. */
export function protectText(text: string): string {
  const isAtRisk =
    FORMULA_PATTERN.test(text) ||
    (CONVERTIBLE_PATTERN.test(text) && !SHORT_INTEGER_PATTERN.test(text));
  return isAtRisk ? `\t${text}` : text;
}

/** Excel expects semicolons and decimal commas in a locale that writes decimal commas. */
function hasDecimalComma(locale: string): boolean {
  return new Intl.NumberFormat(locale).format(1.5).includes(',');
}

/** Yields the report as UTF-8 with a byte order mark, one batch of forms per chunk. */
export async function* generateCsv(db: Database, report: Report): AsyncGenerator<Uint8Array> {
  const { columns } = report;
  const isDecimalComma = hasDecimalComma(report.organisation.locale);
  const options = {
    delimiter: isDecimalComma ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\t\n\r,;]/,
  };

  function formatLine(line: Line): string[] {
    return line.map((cell, index) => {
      const { type } = columns[index];
      if (type === 'number' && isDecimalCell(cell)) {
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
