import { z } from '@hono/zod-openapi';
import { LIMITS } from '@triplicate/form-engine';
import { idSchema } from '../http/schemas';

const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

const importedFieldSchema = z
  .object({
    key: z.string().describe('Equal for the boxes that show one value in several positions'),
    label: z.string(),
    type: z.enum(['text', 'checkbox', 'option', 'signature']),
    pageRect: rectSchema,
    required: z.boolean(),
    multiline: z.boolean().optional(),
    multiple: z.boolean().optional(),
    options: z
      .array(z.object({ value: z.string(), label: z.string(), pageRect: rectSchema.optional() }))
      .optional(),
  })
  .openapi('ImportedField');

const importedPageSchema = z.object({
  width: z.number(),
  height: z.number(),
  fields: z.array(importedFieldSchema),
});

const omissionsSchema = z.object({
  buttonCount: z.int(),
  hiddenFieldCount: z.int(),
  scriptedFieldCount: z.int().describe('Fields that were imported without their scripts'),
  answerCount: z.int().describe('Fields that were imported without the value that they held'),
});

export const importedDocumentSchema = z
  .object({ id: idSchema, pages: z.array(importedPageSchema), omissions: omissionsSchema })
  .openapi('ImportedDocument');

export const pageSelectionSchema = z.object({
  pageIndexes: z.array(z.int().min(0)).min(1).max(LIMITS.importedPdfPages),
});

export type ImportedField = z.infer<typeof importedFieldSchema>;
export type ImportedPage = z.infer<typeof importedPageSchema>;
export type Omissions = z.infer<typeof omissionsSchema>;
