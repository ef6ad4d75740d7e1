import { z } from '@hono/zod-openapi';
import { idSchema } from '../http/schemas';
import { DATE_FORMATS } from './parseDateCell';
import { NUMBER_FORMATS } from './parseNumberCell';
import { SPREADSHEET_LIMITS } from './spreadsheetLimits';

export const MAX_LISTED_PROBLEM_COUNT = 200;

export const columnIndexSchema = z
  .int()
  .min(0)
  .max(SPREADSHEET_LIMITS.maxColumnCount - 1);

export const columnFormatSchema = z
  .enum([...NUMBER_FORMATS, ...DATE_FORMATS])
  .openapi('ColumnFormat');

export const spreadsheetUploadSchema = z
  .object({ id: idSchema, fileName: z.string() })
  .openapi('SpreadsheetUpload');

export const spreadsheetSelectionSchema = z
  .object({
    uploadId: idSchema,
    sheetName: z.string().max(200).optional().describe('The first sheet with a table by default'),
    headerRowNumber: z.int().min(1).optional().describe('Detected by default'),
  })
  .openapi('SpreadsheetSelection');

export const spreadsheetLayoutSchema = z
  .object({
    sheetNames: z.array(z.string()),
    sheetName: z.string(),
    headerRowNumber: z.int(),
    headerCandidates: z
      .array(z.object({ rowNumber: z.int(), text: z.string() }))
      .describe('The leading rows, any of which can be selected as the header'),
    totalsRowNumber: z.int().nullable().describe('A final totals row, which is not imported'),
    rowCount: z.int(),
  })
  .openapi('SpreadsheetLayout');

export const formatQuestionSchema = z
  .object({
    rowNumber: z.int(),
    text: z.string(),
    choices: z.array(z.object({ format: columnFormatSchema, value: z.string() })),
  })
  .describe('A cell that has a different value in each of several formats')
  .openapi('FormatQuestion');

/** The properties that every import reports for a column. */
export const columnPreviewShape = {
  header: z.string(),
  examples: z.array(z.string()),
  question: formatQuestionSchema.optional(),
  isUndecided: z.boolean().describe('Whether `question` still needs an answer'),
};

export const rowProblemSchema = z
  .object({
    rowNumber: z.int(),
    header: z.string(),
    text: z.string(),
    code: z.enum([
      'notNumber',
      'notDate',
      'notYesOrNo',
      'notAnOption',
      'notInList',
      'ambiguousInList',
      'notEmail',
      'belowMinimum',
      'aboveMaximum',
      'tooPrecise',
      'tooLong',
      'optionHidden',
      'missingAssignee',
      'unknownAssignee',
      'ambiguousAssignee',
      'inactiveAssignee',
    ]),
    limit: z.string().optional(),
  })
  .openapi('RowProblem');

export type SpreadsheetSelection = z.infer<typeof spreadsheetSelectionSchema>;
export type SpreadsheetLayout = z.infer<typeof spreadsheetLayoutSchema>;
export type ColumnFormat = z.infer<typeof columnFormatSchema>;
export type FormatQuestion = z.infer<typeof formatQuestionSchema>;
export type RowProblem = z.infer<typeof rowProblemSchema>;
