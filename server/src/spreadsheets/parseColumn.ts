import { type Cell, getCellText } from './cells';
import { DATE_FORMATS, parseDateCell } from './parseDateCell';
import { NUMBER_FORMATS, parseNumberCell } from './parseNumberCell';
import type { DataRow } from './readSpreadsheet';
import type { ColumnFormat, FormatQuestion } from './schemas';

export interface ParsedColumn {
  /** One per row: `''` if empty, null if invalid, undefined while the format is undecided. */
  values: (string | null | undefined)[];
  /** Set if the column's own cells do not settle its format, also after one has been selected. */
  question?: FormatQuestion;
  isUndecided: boolean;
}

function parseCells<Format extends ColumnFormat>(
  rows: DataRow[],
  columnIndex: number,
  formats: readonly Format[],
  parseCell: (cell: Cell, format: Format) => string | null,
  selectedFormat: ColumnFormat | null | undefined,
): ParsedColumn {
  const readingsByRow = rows.map(({ cells }) =>
    formats.flatMap(format => {
      const value = cells[columnIndex] === '' ? '' : parseCell(cells[columnIndex], format);
      return value === null ? [] : [{ format, value }];
    }),
  );
  const consistentFormats = formats.filter(format =>
    readingsByRow.every(
      readings => readings.length === 0 || readings.some(reading => reading.format === format),
    ),
  );
  // In a column that mixes formats, no cell is evidence for another.
  const possibleFormats = consistentFormats.length > 0 ? consistentFormats : formats;

  let question: FormatQuestion | undefined;
  const values = readingsByRow.map((readings, rowIndex) => {
    const choices = readings.filter(reading => possibleFormats.includes(reading.format));
    if (choices.every(choice => choice.value === choices[0].value)) {
      return choices.at(0)?.value ?? null;
    }
    if (choices.length > (question?.choices.length ?? 0)) {
      const { rowNumber, cells } = rows[rowIndex];
      question = { rowNumber, text: getCellText(cells[columnIndex]), choices };
    }
    const isFormatSelected = possibleFormats.some(format => format === selectedFormat);
    return isFormatSelected
      ? (choices.find(choice => choice.format === selectedFormat)?.value ?? null)
      : undefined;
  });
  return { values, question, isUndecided: values.includes(undefined) };
}

/**
 * Parses a column into decimal strings or `YYYY-MM-DD` dates. A cell such as `1,250` or
 * `03/04/2027` is read in the only format that fits the whole column, or else in `selectedFormat`.
 */
export function parseColumn(
  rows: DataRow[],
  columnIndex: number,
  type: 'text' | 'number' | 'date',
  selectedFormat?: ColumnFormat | null,
): ParsedColumn {
  switch (type) {
    case 'number':
      return parseCells(rows, columnIndex, NUMBER_FORMATS, parseNumberCell, selectedFormat);
    case 'date':
      return parseCells(rows, columnIndex, DATE_FORMATS, parseDateCell, selectedFormat);
    case 'text':
      return { values: rows.map(row => getCellText(row.cells[columnIndex])), isUndecided: false };
  }
}

const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 60;

/** Returns the first few distinct values of a column, as written. */
export function getColumnExamples(rows: DataRow[], columnIndex: number): string[] {
  const examples = new Set<string>();
  for (const { cells } of rows) {
    if (cells[columnIndex] !== '' && examples.size < EXAMPLE_COUNT) {
      examples.add(getCellText(cells[columnIndex]).slice(0, MAX_EXAMPLE_LENGTH));
    }
  }
  return [...examples];
}
