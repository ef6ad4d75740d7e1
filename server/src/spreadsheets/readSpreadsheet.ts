import { sanitizeText } from '@triplicate/form-engine';

import { UnprocessableError } from '../http/errors';
import { type Cell, getCellText, getColumnLetter, getMatchKey, type Sheet } from './cells';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import type { SpreadsheetLayout } from './schemas';
import { createRowLimitError } from './spreadsheetErrors';
import { SPREADSHEET_LIMITS } from './spreadsheetLimits';

export interface SpreadsheetSource {
  bytes: Uint8Array;
  /** The first sheet that holds a table by default. */
  sheetName?: string;
  /** Detected by default. */
  headerRowNumber?: number;
}

export interface DataRow {
  /** As a spreadsheet application shows it, starting at 1. */
  rowNumber: number;
  /** One cell per header. */
  cells: Cell[];
}

export interface SpreadsheetTable {
  layout: SpreadsheetLayout;
  /** Unique and not empty. */
  headers: string[];
  rows: DataRow[];
}

const HEADER_CANDIDATE_COUNT = 20;
const MAX_HEADER_LENGTH = 120;
/** A title or a row of group names fills a smaller share of the columns than this. */
const MIN_HEADER_FILL_RATIO = 0.75;
/** Surrounds a table that was copied from a chat or a Markdown page. */
const MARKDOWN_FENCE = /^(`{3,}|~{3,}) ?\w*$/;
const TOTALS_LABEL = /^((grand )?totals?|sum|summe|gesamt|totaal|totale):?$/i;

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  switch (signature) {
    case '504b0304':
      return readXlsx(bytes);
    case 'd0cf11e0':
      throw new UnprocessableError(
        'spreadsheetLegacyOrEncrypted',
        'The file is an XLS workbook or an encrypted XLSX workbook',
      );
    case '25504446':
      throw new UnprocessableError('spreadsheetUnsupported', 'The file is a PDF');
    default:
      return [{ name: '', rows: readCsv(bytes) }];
  }
}

function normalizeCell(cell: Cell): Cell {
  if (typeof cell === 'number' || cell === '') {
    return cell;
  }
  return sanitizeText(
    cell
      .normalize('NFC')
      .replace(/\r\n?/g, '\n')
      .replace(/[\u00a0\u202f]/g, ' '),
  ).trim();
}

function getFilledCells(row: DataRow): Cell[] {
  return row.cells.filter(cell => cell !== '');
}

function hasContent(row: DataRow): boolean {
  const cells = getFilledCells(row);
  return cells.length > 1 || (cells.length === 1 && !MARKDOWN_FENCE.test(getCellText(cells[0])));
}

function getNonEmptyRows(sheet: Sheet): DataRow[] {
  return sheet.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(normalizeCell) }))
    .filter(hasContent);
}

/** Tells a sheet of data from a cover sheet with a few lines of text. */
function hasTable(rows: DataRow[]): boolean {
  return (
    rows.slice(0, HEADER_CANDIDATE_COUNT).filter(row => getFilledCells(row).length > 1).length > 1
  );
}

function detectHeaderRow(candidates: DataRow[]): DataRow {
  const filledCounts = candidates.map(row => getFilledCells(row).length).sort((a, b) => a - b);
  // The upper quartile, so that one malformed row does not set the width of the table.
  const tableWidth = filledCounts[Math.floor((filledCounts.length - 1) * 0.75 + 0.5)];
  return (
    candidates.find(row => getFilledCells(row).length >= tableWidth * MIN_HEADER_FILL_RATIO) ??
    candidates[0]
  );
}

function isTotalsRow(row: DataRow): boolean {
  const [label, ...totals] = getFilledCells(row).map(getCellText);
  return TOTALS_LABEL.test(label) && totals.length > 0 && !totals.some(text => /\p{L}/u.test(text));
}

/** An unquoted delimiter inside a value shifts every later cell of its row into the wrong column. */
function checkRowLengths(headerRow: DataRow, rows: DataRow[]): void {
  const fieldCount = headerRow.cells.length;
  const longRow = rows.find(row => row.cells.slice(fieldCount).some(cell => cell !== ''));
  if (longRow) {
    const { rowNumber } = longRow;
    throw new UnprocessableError(
      'spreadsheetRowTooLong',
      `Row ${rowNumber} has more than the ${fieldCount} fields of header row ${headerRow.rowNumber}`,
      { rowNumber },
    );
  }
}

function getUniqueHeaders(headerRow: DataRow, columnIndexes: number[]): string[] {
  const usedKeys = new Set<string>();
  return columnIndexes.map(index => {
    const text = getCellText(headerRow.cells[index])
      .replace(/\s+/g, ' ')
      .slice(0, MAX_HEADER_LENGTH);
    const name = text || `Column ${getColumnLetter(index)}`;
    const header = usedKeys.has(getMatchKey(name)) ? `${name} (${getColumnLetter(index)})` : name;
    usedKeys.add(getMatchKey(header));
    return header;
  });
}

/** Reads one table from a CSV or XLSX file. CPU-bound: call it in a worker process. */
export async function readSpreadsheet(source: SpreadsheetSource): Promise<SpreadsheetTable> {
  const sheets = (await readSheets(source.bytes))
    .map(sheet => ({ name: sheet.name, rows: getNonEmptyRows(sheet) }))
    .filter(sheet => sheet.rows.length > 0);
  const sheet =
    source.sheetName === undefined
      ? (sheets.find(({ rows }) => hasTable(rows)) ?? sheets.at(0))
      : sheets.find(({ name }) => name === source.sheetName);
  if (!sheet) {
    throw new UnprocessableError(
      'spreadsheetEmpty',
      `No sheet with sheetName ${source.sheetName ?? '(any)'} holds a value`,
    );
  }

  const candidates = sheet.rows.slice(0, HEADER_CANDIDATE_COUNT);
  const headerRow =
    source.headerRowNumber === undefined
      ? detectHeaderRow(candidates)
      : candidates.find(row => row.rowNumber === source.headerRowNumber);
  if (!headerRow) {
    throw new UnprocessableError(
      'spreadsheetHeaderNotFound',
      `headerRowNumber ${source.headerRowNumber} is not one of the leading non-empty rows`,
    );
  }

  const rows = sheet.rows.filter(row => row.rowNumber > headerRow.rowNumber);
  const totalsRow = rows.length > 1 && isTotalsRow(rows[rows.length - 1]) ? rows.pop() : undefined;
  if (rows.length > SPREADSHEET_LIMITS.maxRowCount) {
    throw createRowLimitError();
  }
  checkRowLengths(headerRow, rows);

  const columnIndexes = [...headerRow.cells.keys()].filter(
    index => headerRow.cells[index] !== '' || rows.some(row => (row.cells[index] ?? '') !== ''),
  );
  return {
    layout: {
      sheetNames: sheets.map(({ name }) => name),
      sheetName: sheet.name,
      headerRowNumber: headerRow.rowNumber,
      headerCandidates: candidates.map(row => ({
        rowNumber: row.rowNumber,
        text: getFilledCells(row).map(getCellText).join(', ').slice(0, MAX_HEADER_LENGTH),
      })),
      totalsRowNumber: totalsRow?.rowNumber ?? null,
      rowCount: rows.length,
    },
    headers: getUniqueHeaders(headerRow, columnIndexes),
    rows: rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: columnIndexes.map(index => cells[index] ?? ''),
    })),
  };
}

/** Throws if `bytes` is not a readable spreadsheet. */
export async function checkSpreadsheet(bytes: Uint8Array): Promise<void> {
  await readSpreadsheet({ bytes });
}
