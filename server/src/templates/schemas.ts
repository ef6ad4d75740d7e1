import { z } from '@hono/zod-openapi';
import { errorSchema } from '../http/errors';
import { idSchema, instantSchema, nameSchema } from '../http/schemas';
import { definitionSchema } from './definitionSchema';
import { templateStatus } from './tables';

export const MAX_TEMPLATE_BODY_BYTES = 8 * 1024 * 1024;

export const versionNumberSchema = z.int32().min(1);

export const templateListItemSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    description: z.string(),
    status: z.enum(templateStatus.enumValues),
    revision: z.int(),
    latestVersion: z.int().nullable().describe('Null until the template is first published'),
    hasUnpublishedChanges: z.boolean(),
    fieldCount: z.int(),
    updatedAt: instantSchema,
    updatedByName: z.string(),
  })
  .openapi('TemplateListItem');

export const templateSchema = z
  .object({
    ...templateListItemSchema.shape,
    definition: definitionSchema,
    versions: z
      .array(
        z.object({ version: z.int(), publishedAt: instantSchema, publishedByName: z.string() }),
      )
      .describe('Newest first'),
  })
  .openapi('Template');

export const newTemplateSchema = z
  .object({
    name: nameSchema,
    description: z.string().trim().max(1000).optional(),
    definition: definitionSchema,
  })
  .openapi('NewTemplate');

export const revisionSchema = z
  .object({ revision: versionNumberSchema.describe('The revision that the client last saw') })
  .openapi('TemplateRevision');

export const templateUpdateSchema = z
  .object({ ...newTemplateSchema.shape, ...revisionSchema.shape })
  .openapi('TemplateUpdate');

export const templateVersionSchema = z
  .object({ id: idSchema, version: z.int(), name: z.string(), definition: definitionSchema })
  .openapi('TemplateVersion');

export const templateSummarySchema = z
  .object({ id: idSchema, version: z.int(), name: z.string(), description: z.string() })
  .openapi('TemplateSummary');

export const fieldUsageSchema = z
  .object({
    kind: z.enum(['route', 'outputFormat', 'followUp']),
    name: z.string().describe('The name of the route, output format or source template'),
    fieldId: z.string(),
    fieldLabel: z.string(),
    columnId: z.string().nullable(),
    optionValue: z.string().nullable(),
  })
  .openapi('FieldUsage');

export const publishRefusalSchema = errorSchema
  .extend({
    code: z.enum(['templateInvalid', 'fieldsInUse']),
    details: z.object({
      issues: z.array(z.unknown()).optional().describe("The engine's `validateTemplate` result"),
      usages: z.array(fieldUsageSchema).optional(),
    }),
  })
  .openapi('PublishRefusal');

export const templateUsageSchema = z
  .object({ kind: fieldUsageSchema.shape.kind, name: z.string() })
  .openapi('TemplateUsage');

export type TemplateListItem = z.infer<typeof templateListItemSchema>;
export type Template = z.infer<typeof templateSchema>;
export type NewTemplate = z.infer<typeof newTemplateSchema>;
export type TemplateUpdate = z.infer<typeof templateUpdateSchema>;
export type TemplateSummary = z.infer<typeof templateSummarySchema>;
export type FieldUsage = z.infer<typeof fieldUsageSchema>;
export type TemplateUsage = z.infer<typeof templateUsageSchema>;
