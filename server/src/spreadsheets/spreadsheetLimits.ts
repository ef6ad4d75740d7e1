import { LIMITS } from '@triplicate/form-engine';

export const SPREADSHEET_LIMITS = {
  maxByteCount: LIMITS.spreadsheetBytes,
  /** Total size of the XML in an XLSX archive after decompression. */
  maxDecompressedByteCount: 100 * 1024 * 1024,
  /** Data rows, excluding the header and empty rows. */
  maxRowCount: LIMITS.spreadsheetRows,
  /** Highest row number that may hold a value; leaves room for titles and empty rows. */
  maxRowNumber: 110_000,
  maxColumnCount: 200,
} as const;
