import { strToU8, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { UnprocessableError } from '../http/errors';
import { type Cell, getColumnLetter, type Sheet } from './cells';
import { extractXlsxParts } from './extractXlsxParts';
import {
  getAttribute,
  getNumberFormatters,
  normalizeDateFormats,
  type NumberFormatter,
} from './numberFormats';
import {
  createColumnLimitError,
  createDamagedWorkbookError,
  createRowLimitError,
} from './spreadsheetErrors';
import { SPREADSHEET_LIMITS } from './spreadsheetLimits';

const LAST_COLUMN_LETTER = getColumnLetter(SPREADSHEET_LIMITS.maxColumnCount - 1);
/** Formatting alone can extend a sheet to Excel's last row. */
const LAST_EXCEL_ROW_NUMBER = 1_048_576;
const STYLES_PATH = 'xl/styles.xml';
/** Groups: the start tag without its `>`, an optional formula and the `<v>` tag, the number. */
const NUMERIC_CELL =
  /(<(?:\w+:)?c\s[^<>]*)>((?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?)?<(?:\w+:)?v>)([-+.\deE]+)(?=<)/g;

/** read-excel-file allocates the full rectangle up to the last value, so its size is checked first. */
function checkSheetSize(sheetXml: string): void {
  for (const [, rowNumber] of sheetXml.matchAll(/<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g)) {
    if (Number(rowNumber) > LAST_EXCEL_ROW_NUMBER) {
      throw createRowLimitError();
    }
  }
  const nonEmptyCells = sheetXml.matchAll(
    /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g,
  );
  for (const [, columnLetter, rowNumber] of nonEmptyCells) {
    if (Number(rowNumber) > SPREADSHEET_LIMITS.maxRowNumber) {
      throw createRowLimitError();
    }
    if (columnLetter.length > 2 || columnLetter.padStart(2) > LAST_COLUMN_LETTER) {
      throw createColumnLimitError();
    }
  }
}

/**
 * Retypes as text the cells whose displayed content read-excel-file discards: it reads `#N/A` as an
 * empty cell, `00123` (123 formatted as `00000`) as 123, and `20%` as 0.2.
 */
function preserveDisplayedText(sheetXml: string, formatters: Map<string, NumberFormatter>): string {
  const xml = sheetXml.replace(/(<(?:\w+:)?c\s[^<>]*?)\bt="e"/g, '$1t="str"');
  if (formatters.size === 0) {
    return xml;
  }
  return xml.replace(
    NUMERIC_CELL,
    (element: string, startTag: string, innerTags: string, storedNumber: string) => {
      const formatNumber = formatters.get(getAttribute(startTag, 's') ?? '');
      const isNumber =
        (getAttribute(startTag, 't') ?? 'n') === 'n' && Number.isFinite(Number(storedNumber));
      return formatNumber && isNumber
        ? `${startTag.replace(' t="n"', '')} t="str">${innerTags}${formatNumber(storedNumber)}`
        : element;
    },
  );
}

/** Dates are read as UTC. A time without a date lies in December 1899. */
function formatDateCell(date: Date): string {
  const [day, time] = new Date(Math.round(date.getTime() / 1000) * 1000)
    .toISOString()
    .slice(0, 16)
    .split('T');
  if (day < '1900') {
    return time;
  }
  return time === '00:00' ? day : `${day} ${time}`;
}

function convertCell(value: unknown): Cell {
  if (value instanceof Date) {
    return formatDateCell(value);
  }
  if (typeof value === 'boolean') {
    return value ? 'TRUE' : 'FALSE';
  }
  return typeof value === 'number' && Number.isFinite(value) ? value : String(value ?? '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = extractXlsxParts(bytes);
  if (!parts.has('xl/workbook.xml')) {
    throw new UnprocessableError(
      'spreadsheetUnsupported',
      'The ZIP archive has no xl/workbook.xml',
    );
  }
  const formatters = getNumberFormatters(parts.get(STYLES_PATH) ?? '');
  const checkedParts: Record<string, Uint8Array> = {};
  for (const [path, xml] of parts) {
    checkSheetSize(xml);
    checkedParts[path] = strToU8(
      path === STYLES_PATH ? normalizeDateFormats(xml) : preserveDisplayedText(xml, formatters),
    );
  }

  try {
    const sheets = await readWorkbook(Buffer.from(zipSync(checkedParts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(convertCell)),
    }));
  } catch (error) {
    throw createDamagedWorkbookError(error);
  }
}
