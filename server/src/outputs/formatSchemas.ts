import { z } from '@hono/zod-openapi';

export const OUTPUT_KINDS = ['pdf', 'image', 'xml', 'custom', 'invoice'] as const;
export const CUSTOM_FILE_TYPES = ['text', 'csv', 'json', 'html', 'xml'] as const;

export type CustomFileType = (typeof CUSTOM_FILE_TYPES)[number];

const MAX_TEMPLATE_TEXT_LENGTH = 100_000;
const MAX_EXTRA_DATA_ENTRY_COUNT = 100;
const MAX_LINE_SOURCE_COUNT = 50;

const fieldIdSchema = z.string().min(1).max(200);
const decimalSchema = z.string().regex(/^-?\d{1,15}(\.\d{1,6})?$/);

const pageSettingsSchema = z
  .object({
    pageSize: z.enum(['A4', 'LETTER']).default('A4'),
    hideEmptyFields: z.boolean().default(false),
    includeLargePhotos: z.boolean().default(false),
    includeAuditTrail: z.boolean().default(false),
    footerText: z.string().max(120).default(''),
  })
  .openapi('OutputSettings');

const tableLineSourceSchema = z
  .object({
    kind: z.literal('table'),
    tableFieldId: fieldIdSchema,
    descriptionColumnId: fieldIdSchema,
    quantityColumnId: fieldIdSchema.nullable().describe('Null for a quantity of 1.'),
    unitPriceColumnId: fieldIdSchema,
  })
  .openapi('InvoiceTableLineSource');

const fieldLineSourceSchema = z
  .object({
    kind: z.literal('field'),
    description: z.string().trim().min(1).max(200),
    quantityFieldId: fieldIdSchema.nullable().describe('Null for a quantity of 1.'),
    unitPriceFieldId: fieldIdSchema.nullable().describe('Null to use fixedUnitPrice.'),
    fixedUnitPrice: decimalSchema.nullable(),
  })
  .refine(source => (source.unitPriceFieldId === null) !== (source.fixedUnitPrice === null), {
    message: 'exactly one of unitPriceFieldId and fixedUnitPrice must be set',
  })
  .openapi('InvoiceFieldLineSource');

const invoiceMappingSchema = z
  .object({
    lineSources: z
      .array(z.discriminatedUnion('kind', [tableLineSourceSchema, fieldLineSourceSchema]))
      .min(1)
      .max(MAX_LINE_SOURCE_COUNT),
    customerNameFieldId: fieldIdSchema,
    customerAddressFieldId: fieldIdSchema.nullable().default(null),
    totalFieldId: fieldIdSchema
      .nullable()
      .default(null)
      .describe('The total that the customer signed; a difference becomes an adjustment line.'),
    totalIncludesTax: z.boolean().default(false),
    adjustmentLabel: z.string().trim().min(1).max(100).default('Adjustment to agreed total'),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .nullable()
      .default(null)
      .describe("Null for the organisation's currency."),
    numberPrefix: z.string().max(20).default('INV-'),
    taxLabel: z.string().trim().min(1).max(30).default('Tax'),
    taxRate: z
      .string()
      .regex(/^(100|\d{1,2}(\.\d{1,4})?)$/)
      .default('0')
      .describe('A percentage.'),
    paymentTermDays: z.int().min(0).max(365).nullable().default(null),
    paymentNote: z.string().max(2000).default(''),
  })
  .openapi('InvoiceMapping');

const extraDataSchema = z
  .array(z.object({ name: z.string().trim().min(1).max(100), value: z.string().max(2000) }))
  .max(MAX_EXTRA_DATA_ENTRY_COUNT)
  .refine(entries => new Set(entries.map(entry => entry.name)).size === entries.length, {
    message: 'extraData names must be unique',
  });

const formatDefinitionShape = {
  name: z.string().trim().min(1).max(100),
  kind: z.enum(OUTPUT_KINDS),
  templateId: z.uuid().nullable().default(null).describe('Required for an invoice, else null.'),
  mergeByWorkOrder: z.boolean().default(false),
  extraData: extraDataSchema.default([]),
  settings: pageSettingsSchema.prefault({}),
  fileType: z.enum(CUSTOM_FILE_TYPES).nullable().default(null).describe('For kind custom.'),
  templateText: z.string().max(MAX_TEMPLATE_TEXT_LENGTH).nullable().default(null),
  invoiceMapping: invoiceMappingSchema.nullable().default(null),
};

export const formatDefinitionSchema = z
  .object(formatDefinitionShape)
  .refine(
    ({ kind, fileType, templateText }) =>
      [fileType, templateText].every(value => (value !== null) === (kind === 'custom')),
    { message: 'fileType and templateText are required for kind custom, and null otherwise' },
  )
  .refine(
    ({ kind, templateId, invoiceMapping }) =>
      [templateId, invoiceMapping].every(value => (value !== null) === (kind === 'invoice')),
    { message: 'templateId and invoiceMapping are required for kind invoice, and null otherwise' },
  )
  .openapi('OutputFormatInput');

export const outputFormatSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    kind: z.enum(OUTPUT_KINDS),
    templateId: z.uuid().nullable(),
    templateName: z.string().nullable(),
    mergeByWorkOrder: z.boolean(),
    extraData: extraDataSchema,
    settings: pageSettingsSchema,
    fileType: z.enum(CUSTOM_FILE_TYPES).nullable(),
    templateText: z.string().nullable(),
    invoiceMapping: invoiceMappingSchema.nullable(),
    usages: z.array(z.object({ templateName: z.string(), routeName: z.string() })),
    pendingApprovalCount: z.int().describe('Forms that get this output once they are approved'),
    updatedAt: z.iso.datetime(),
  })
  .openapi('OutputFormat');

export type OutputFormat = z.infer<typeof outputFormatSchema>;
export type FormatDefinition = z.infer<typeof formatDefinitionSchema>;
export type OutputSettings = z.infer<typeof pageSettingsSchema>;
export type InvoiceMapping = z.infer<typeof invoiceMappingSchema>;
export type InvoiceLineSource = InvoiceMapping['lineSources'][number];
export type ExtraData = z.infer<typeof extraDataSchema>;
