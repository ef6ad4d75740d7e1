import { UnprocessableError } from '../http/errors';
import { SPREADSHEET_LIMITS } from './spreadsheetLimits';

export function createRowLimitError(): UnprocessableError {
  const limit = SPREADSHEET_LIMITS.maxRowCount;
  return new UnprocessableError('spreadsheetTooManyRows', `The sheet has more than ${limit} rows`, {
    limit,
  });
}

export function createColumnLimitError(): UnprocessableError {
  const limit = SPREADSHEET_LIMITS.maxColumnCount;
  return new UnprocessableError(
    'spreadsheetTooManyColumns',
    `The sheet has more than ${limit} columns`,
    { limit },
  );
}

export function createDamagedWorkbookError(cause: unknown): UnprocessableError {
  return new UnprocessableError(
    'spreadsheetDamaged',
    `The XLSX archive cannot be read: ${String(cause)}`,
  );
}

export function checkFormatsDecided(columns: { header: string; isUndecided: boolean }[]): void {
  const header = columns.find(column => column.isUndecided)?.header;
  if (header !== undefined) {
    throw new UnprocessableError(
      'formatUndecided',
      `Column "${header}" is ambiguous and has no format`,
      { header },
    );
  }
}
