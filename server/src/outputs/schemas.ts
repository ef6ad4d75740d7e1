import { z } from '@hono/zod-openapi';

import { formatDefinitionSchema, OUTPUT_KINDS, CUSTOM_FILE_TYPES } from './formatSchemas';

const MAX_PAGE_INDEX = 100_000;

export const firstPageIndexSchema = z.coerce.number().int().min(0).max(MAX_PAGE_INDEX).default(0);

export const outputPreviewSchema = z
  .object({
    pageCount: z.int().describe('Of the whole output; 0 for a text file'),
    pages: z
      .array(z.object({ width: z.int(), height: z.int(), uri: z.string().describe('A data URI') }))
      .describe('Up to three pages from firstPageIndex'),
    text: z.string().nullable().describe('The start of a text file'),
    isTextTruncated: z.boolean(),
  })
  .openapi('OutputPreview');

export const formatPreviewRequestSchema = z
  .object({
    format: formatDefinitionSchema,
    formatId: z.uuid().nullable().default(null).describe('The saved format that is being edited'),
    templateId: z.uuid().nullable().default(null).describe('Sample answers for this template'),
    formId: z.uuid().nullable().default(null).describe('A real form; takes precedence'),
    firstPageIndex: z.int().min(0).max(MAX_PAGE_INDEX).default(0),
  })
  .openapi('OutputFormatPreviewRequest');

export const storedOutputSchema = z
  .object({
    id: z.uuid(),
    formatName: z.string(),
    kind: z.enum(OUTPUT_KINDS),
    fileType: z.enum(CUSTOM_FILE_TYPES).nullable(),
    status: z.enum(['pending', 'ready', 'failed']),
    recipientAddress: z.string().nullable().describe('Set for a restricted copy'),
    revision: z.int().nullable(),
    formCount: z.int(),
    invoiceNumber: z.string().nullable(),
    fileCount: z.int(),
    byteCount: z.int(),
    createdAt: z.iso.datetime(),
  })
  .openapi('StoredOutput');

export type OutputPreview = z.infer<typeof outputPreviewSchema>;
export type FormatPreviewRequest = z.infer<typeof formatPreviewRequestSchema>;
export type StoredOutput = z.infer<typeof storedOutputSchema>;
