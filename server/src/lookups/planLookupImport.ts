import { createHash } from 'node:crypto';

import { LIMITS } from '@triplicate/form-engine';

import { getCellText, getMatchKey } from '../spreadsheets/cells';
import { getColumnExamples, parseColumn } from '../spreadsheets/parseColumn';
import {
  type DataRow,
  readSpreadsheet,
  type SpreadsheetSource,
} from '../spreadsheets/readSpreadsheet';
import { MAX_LISTED_PROBLEM_COUNT, type RowProblem } from '../spreadsheets/schemas';
import type { LookupColumn, LookupColumnSetting, LookupImportPreview } from './schemas';

export interface LookupImportInput {
  source: SpreadsheetSource;
  settings: LookupColumnSetting[];
  /** The columns of the list that is being replaced. A matching header takes their name and type. */
  existingColumns: LookupColumn[];
}

export interface LookupImportPlan {
  preview: Omit<LookupImportPreview, 'missingColumns'>;
  columns: LookupColumn[];
  /** Serialised here so that the API process never parses a large list. */
  rowsJson: string;
  contentHash: string;
}

const SAMPLE_ROW_COUNT = 8;
/** A leading zero or plus sign marks a part number, postcode or phone number. */
const IDENTIFIER_PATTERN = /^(0[\d ]|\+)/;

function detectColumnType(rows: DataRow[], columnIndex: number): LookupColumn['type'] {
  const filledRows = rows.filter(row => row.cells[columnIndex] !== '');
  const texts = filledRows.map(row => getCellText(row.cells[columnIndex]));
  function countValidCells(type: 'number' | 'date'): number {
    return parseColumn(filledRows, columnIndex, type).values.filter(value => value !== null).length;
  }

  if (filledRows.length === 0) {
    return 'text';
  }
  if (countValidCells('date') > filledRows.length / 2) {
    return 'date';
  }
  if (texts.some(text => IDENTIFIER_PATTERN.test(text))) {
    return 'text';
  }
  const numberCount = countValidCells('number');
  const hasFractions = texts.some(text => /\d[.,]\d/.test(text));
  return numberCount === filledRows.length || (hasFractions && numberCount > filledRows.length / 2)
    ? 'number'
    : 'text';
}

/** Converts a spreadsheet into the columns and rows of a lookup list. Runs in a worker process. */
export async function planLookupImport({
  source,
  settings,
  existingColumns,
}: LookupImportInput): Promise<LookupImportPlan> {
  const { layout, headers, rows } = await readSpreadsheet(source);

  const allColumns = headers.map((header, columnIndex) => {
    const setting = settings.find(candidate => candidate.columnIndex === columnIndex);
    const existingColumn = existingColumns.find(
      column => getMatchKey(column.name) === getMatchKey(header),
    );
    const type = setting?.type ?? existingColumn?.type ?? detectColumnType(rows, columnIndex);
    return {
      columnIndex,
      name: existingColumn?.name ?? header,
      type,
      isIncluded: setting?.isIncluded ?? true,
      ...parseColumn(rows, columnIndex, type, setting?.format),
    };
  });
  const includedColumns = allColumns.filter(column => column.isIncluded);

  const problems: RowProblem[] = [];
  const listRows = rows.map(({ rowNumber, cells }, rowIndex) =>
    includedColumns.map(({ columnIndex, name, type, values }) => {
      const value = values[rowIndex];
      const text = getCellText(cells[columnIndex]);
      if (value === null) {
        problems.push({
          rowNumber,
          header: name,
          text,
          code: type === 'date' ? 'notDate' : 'notNumber',
        });
      } else if (text.length > LIMITS.textLength) {
        problems.push({
          rowNumber,
          header: name,
          text: '',
          code: 'tooLong',
          limit: String(LIMITS.textLength),
        });
      }
      return value ?? text;
    }),
  );

  const columns = includedColumns.map(({ name, type }) => ({ name, type }));
  const rowsJson = JSON.stringify(listRows);
  return {
    preview: {
      layout,
      columns: allColumns.map(({ columnIndex, name, type, isIncluded, question, isUndecided }) => ({
        header: name,
        type,
        isIncluded,
        examples: getColumnExamples(rows, columnIndex),
        question: isIncluded ? question : undefined,
        isUndecided: isIncluded && isUndecided,
      })),
      sampleRows: listRows.slice(0, SAMPLE_ROW_COUNT),
      problemCount: problems.length,
      problems: problems.slice(0, MAX_LISTED_PROBLEM_COUNT),
    },
    columns,
    rowsJson,
    contentHash: createHash('sha256')
      .update(JSON.stringify(columns))
      .update(rowsJson)
      .digest('hex'),
  };
}
