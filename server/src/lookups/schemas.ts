import { z } from '@hono/zod-openapi';
import {
  columnFormatSchema,
  columnIndexSchema,
  columnPreviewShape,
  rowProblemSchema,
  spreadsheetLayoutSchema,
  spreadsheetSelectionSchema,
} from '../spreadsheets/schemas';
import { SPREADSHEET_LIMITS } from '../spreadsheets/spreadsheetLimits';

const columnTypeSchema = z.enum(['text', 'number', 'date']).openapi('LookupColumnType');

const lookupColumnSchema = z
  .object({ name: z.string(), type: columnTypeSchema })
  .openapi('LookupColumn');

const rowsSchema = z
  .array(z.array(z.string()))
  .describe('One cell per column: text, a decimal string, YYYY-MM-DD, or empty');

export const lookupListSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    fileName: z.string(),
    columns: z.array(lookupColumnSchema),
    rowCount: z.int(),
    contentHash: z.string().describe('Changes only when the columns or rows change'),
    updatedAt: z.iso.datetime(),
  })
  .openapi('LookupList');

export const lookupListContentSchema = z
  .object({ contentHash: z.string(), columns: z.array(lookupColumnSchema), rows: rowsSchema })
  .openapi('LookupListContent');

export const lookupListUsageSchema = z
  .object({ templateName: z.string(), columnNames: z.array(z.string()) })
  .openapi('LookupListUsage');

const columnSettingSchema = z
  .object({
    columnIndex: columnIndexSchema,
    isIncluded: z.boolean().optional(),
    type: columnTypeSchema.optional().describe('Detected by default'),
    format: columnFormatSchema.optional(),
  })
  .openapi('LookupColumnSetting');

export const lookupImportSchema = z
  .object({
    spreadsheet: spreadsheetSelectionSchema,
    columns: z.array(columnSettingSchema).max(SPREADSHEET_LIMITS.maxColumnCount).default([]),
  })
  .openapi('LookupImport');

export const lookupImportPreviewSchema = z
  .object({
    layout: spreadsheetLayoutSchema,
    columns: z.array(
      z.object({ ...columnPreviewShape, type: columnTypeSchema, isIncluded: z.boolean() }),
    ),
    sampleRows: rowsSchema,
    problemCount: z.int(),
    problems: z.array(rowProblemSchema),
    missingColumns: z
      .array(lookupListUsageSchema)
      .describe('Columns that templates use and the file lacks'),
  })
  .openapi('LookupImportPreview');

export type LookupColumn = z.infer<typeof lookupColumnSchema>;
export type LookupColumnSetting = z.infer<typeof columnSettingSchema>;
export type LookupListUsage = z.infer<typeof lookupListUsageSchema>;
export type LookupImport = z.infer<typeof lookupImportSchema>;
export type LookupImportPreview = z.infer<typeof lookupImportPreviewSchema>;
