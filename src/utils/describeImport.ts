import type { Schemas } from '../services/api/apiTypes';
import { describeError, getErrorCode, type ErrorTexts } from './describeError';
import { formatCount } from './format';

interface ErrorDetails {
  limit?: number;
  rowNumber?: number;
}

const TOO_LARGE_TEXT =
  'This file is too large. The limit is 20 MB: remove the sheets and columns that you do not need, or split it.';

/** Returns the user's text for each error of an upload or import, with the details of `error`. */
export function getImportErrorTexts(error: unknown): ErrorTexts {
  const hasDetails = getErrorCode(error) !== null;
  const { limit = 0, rowNumber } =
    (hasDetails && (error as { details?: ErrorDetails }).details) || {};
  return {
    bodyTooLarge: TOO_LARGE_TEXT,
    processingTimeout: TOO_LARGE_TEXT,
    processingMemoryLimit: TOO_LARGE_TEXT,
    spreadsheetTooLarge:
      'This workbook holds more than 100 MB of data. Copy the sheet that you need into a new workbook.',
    spreadsheetTooManyRows: `This sheet has more than ${formatCount(limit, 'row')}. Split it into smaller files.`,
    spreadsheetTooManyColumns: `This sheet has more than ${formatCount(limit, 'column')}. Remove those that you do not need.`,
    spreadsheetNotUtf8:
      'This file is not saved as UTF-8, so letters such as é and £ cannot be read reliably. In Excel, save it as “CSV UTF-8” or “Excel Workbook”, and choose it again.',
    spreadsheetLegacyOrEncrypted:
      'This workbook has a password or is in the old .xls format. Save it as an .xlsx workbook without a password.',
    spreadsheetUnsupported:
      'This is not an Excel workbook or a CSV file. Save it as .xlsx or .csv.',
    spreadsheetDamaged:
      'This workbook is damaged. Open it in your spreadsheet program and save it again.',
    spreadsheetEmpty:
      'There is nothing to import. The file needs a row of column names and at least one row below it.',
    spreadsheetUnclosedQuote: `Row ${rowNumber} has a quotation mark that is never closed. Correct it and choose the file again.`,
    spreadsheetRowTooLong: `Row ${rowNumber} has more values than there are column names, often because of an extra comma. Correct it and choose the file again.`,
    notFound: 'The file is no longer on the server. Choose it again.',
    formatUndecided: 'Answer the question about the format first.',
    importHasProblems: 'Correct the listed rows and choose the file again.',
    lookupColumnsMissing: 'The file lacks a column that a template uses.',
    lookupListNameTaken: 'Another list has this name.',
    previewOutdated:
      'Something changed since this preview, so nothing was sent. Check the new preview and confirm again.',
  };
}

export function describeImportError(error: unknown): string {
  return describeError(error, getImportErrorTexts(error));
}

export function describeRowProblem({ code, header, text, limit }: Schemas['RowProblem']): string {
  const value = `“${text}”`;
  const explanations: Record<Schemas['RowProblem']['code'], string> = {
    notNumber: `${value} is not a number.`,
    notDate: `${value} is not a date. Write it like 2027-03-31.`,
    notYesOrNo: `${value} is not yes or no.`,
    notAnOption: `${value} is not one of the choices.`,
    notInList: `${value} is not in the lookup list.`,
    ambiguousInList: `${value} matches several rows of the lookup list.`,
    notEmail: `${value} is not an email address.`,
    belowMinimum: `${value} is below the minimum of ${limit}.`,
    aboveMaximum: `${value} is above the maximum of ${limit}.`,
    tooPrecise:
      limit === '0'
        ? `${value} is not a whole number.`
        : `${value} has more than ${formatCount(Number(limit), 'decimal place')}.`,
    tooLong: `The text is longer than ${formatCount(Number(limit), 'character')}.`,
    optionHidden: `${value} cannot be chosen together with the other values in this row.`,
    missingAssignee: 'Nobody is named to do this job.',
    unknownAssignee: `Nobody in your organisation is called ${value}. Use their full name or email address.`,
    ambiguousAssignee: `Several people are called ${value}. Use their email address.`,
    inactiveAssignee: `${value} has been deactivated.`,
  };
  return header ? `${header}: ${explanations[code]}` : explanations[code];
}
