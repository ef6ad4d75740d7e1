import { z } from '@hono/zod-openapi';
import { idSchema, nameSchema } from '../http/schemas';

const MAX_COLUMN_COUNT = 1000;

const reportDaySchema = z.iso
  .date()
  .refine(day => day >= '2000' && day < '2100', 'Expected a year from 2000 to 2099');

export const reportStatusSchema = z
  .enum(['completed', 'awaitingApproval', 'returned', 'possibleDuplicate'])
  .openapi('ReportStatus');

const reportPeriodSchema = z
  .enum(['last7Days', 'last30Days', 'thisMonth', 'lastMonth', 'thisYear', 'allTime', 'custom'])
  .openapi('ReportPeriod');

export const reportDefinitionSchema = z
  .object({
    templateId: idSchema,
    period: reportPeriodSchema.describe(
      "Selects forms by their submit day in the organisation's time zone",
    ),
    from: reportDaySchema.nullable().default(null).describe('First day of a custom period'),
    to: reportDaySchema.nullable().default(null).describe('Last day of a custom period'),
    statuses: z.array(reportStatusSchema).min(1).max(4),
    columnKeys: z.array(z.string().max(300)).min(1).max(MAX_COLUMN_COUNT),
    totalColumnKeys: z
      .array(z.string().max(300))
      .max(MAX_COLUMN_COUNT)
      .nullable()
      .default(null)
      .describe('The number columns that get a total; null for those with `isAdditive`'),
    tableFieldId: z
      .string()
      .max(200)
      .nullable()
      .default(null)
      .describe('Makes one line per row of this table'),
  })
  .openapi('ReportDefinition');

export const reportColumnSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    type: z.enum(['text', 'number', 'date', 'dateTime']),
    isCurrency: z.boolean(),
    tableFieldId: z.string().nullable().describe('Set for a column of a table'),
    isAdditive: z
      .boolean()
      .describe('Whether the template shows that a sum of the column has a meaning'),
    isRemoved: z.boolean().describe('Whether only earlier template versions have the field'),
    isSuggested: z.boolean().describe('Whether a new report starts with this column'),
  })
  .openapi('ReportColumn');

export const reportTemplateSchema = z
  .object({ id: idSchema, name: z.string(), isRetired: z.boolean() })
  .openapi('ReportTemplate');

export const reportCatalogSchema = z
  .object({
    columns: z.array(reportColumnSchema),
    tables: z.array(z.object({ fieldId: z.string(), label: z.string() })),
  })
  .openapi('ReportCatalog');

export const reportChartSchema = z
  .object({
    unit: z.enum(['day', 'week', 'month', 'year']),
    buckets: z.array(z.object({ firstDay: z.iso.date(), formCount: z.int() })),
  })
  .openapi('ReportChart');

export const reportPreviewSchema = z
  .object({
    from: z.iso.date().nullable(),
    to: z.iso.date().nullable(),
    formCount: z.int(),
    lineCount: z.int(),
    columns: z.array(reportColumnSchema),
    lines: z.array(z.array(z.string())).describe("The first lines, in the organisation's locale"),
    totals: z
      .array(z.string().nullable())
      .describe('Per column, over all lines, formatted like them'),
    chart: reportChartSchema,
  })
  .openapi('ReportPreview');

export const savedReportInputSchema = z
  .object({ name: nameSchema, definition: reportDefinitionSchema })
  .openapi('SavedReportInput');

export const savedReportSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    templateName: z.string(),
    definition: reportDefinitionSchema,
    updatedAt: z.iso.datetime(),
  })
  .openapi('SavedReport');

export type ReportStatus = z.infer<typeof reportStatusSchema>;
export type ReportDefinition = z.infer<typeof reportDefinitionSchema>;
export type ReportColumn = z.infer<typeof reportColumnSchema>;
export type ReportCatalog = z.infer<typeof reportCatalogSchema>;
export type ReportChart = z.infer<typeof reportChartSchema>;
export type ReportPreview = z.infer<typeof reportPreviewSchema>;
