import { CsvError, parse } from 'csv-parse/sync';

import { UnprocessableError } from '../http/errors';
import { createColumnLimitError, createRowLimitError } from './spreadsheetErrors';
import { SPREADSHEET_LIMITS } from './spreadsheetLimits';

const DELIMITERS = [';', '\t', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 16_384;
/** Excel's optional first line, which names the delimiter. */
const DELIMITER_DECLARATION = /^"?sep=(.)"?(?:\r\n|\r|\n)/i;
const MAX_RECORD_LENGTH = 256 * 1024;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_RECORD_LENGTH,
};

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnprocessableError(
      'spreadsheetNotUtf8',
      'The file is neither an XLSX workbook nor UTF-8 text',
    );
  }
}

/** Counts the records of `sample` that `delimiter` splits into the same number of fields. */
function countConsistentRecords(sample: string, delimiter: string): number {
  const recordCounts = new Map<number, number>();
  for (const { length } of parse(sample, {
    ...PARSER_OPTIONS,
    delimiter,
    skip_records_with_error: true,
  })) {
    if (length > 1) {
      recordCounts.set(length, (recordCounts.get(length) ?? 0) + 1);
    }
  }
  return Math.max(0, ...recordCounts.values());
}

// csv-parse's `delimiter_auto` throws on characters outside ASCII.
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const recordCounts = DELIMITERS.map(delimiter => countConsistentRecords(sample, delimiter));
  const highestCount = Math.max(...recordCounts);
  return highestCount === 0 ? ',' : DELIMITERS[recordCounts.indexOf(highestCount)];
}

/** Returns one array of cells per record, empty lines included. */
export function readCsv(bytes: Uint8Array): string[][] {
  const text = decodeText(bytes);
  const [declaration = '', declaredDelimiter] = DELIMITER_DECLARATION.exec(text) ?? [];
  const content = text.slice(declaration.length).replace(/(?<![\s,;])[\s,;]+$/, '');
  let recordCount = 0;

  function checkRecord(record: string[]): string[] {
    recordCount += 1;
    if (recordCount > SPREADSHEET_LIMITS.maxRowNumber) {
      throw createRowLimitError();
    }
    if (record.length > SPREADSHEET_LIMITS.maxColumnCount) {
      throw createColumnLimitError();
    }
    return record;
  }

  try {
    const delimiter = declaredDelimiter ?? detectDelimiter(content);
    return parse(content, { ...PARSER_OPTIONS, delimiter, on_record: checkRecord });
  } catch (error) {
    if (error instanceof CsvError) {
      const rowNumber = recordCount + 1;
      throw new UnprocessableError(
        'spreadsheetUnclosedQuote',
        `Record ${rowNumber} is malformed: ${error.code}`,
        { rowNumber },
      );
    }
    throw error;
  }
}
