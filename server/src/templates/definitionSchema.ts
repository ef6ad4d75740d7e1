import { z } from '@hono/zod-openapi';
import type { TemplateDefinition } from '@triplicate/form-engine';
import { boundedArray, idSchema } from '../http/schemas';

// These bounds only cap the size of a draft. The engine's `validateTemplate` decides what can be
// published, so that a draft with a mistake can still be saved.
const MAX_ITEM_COUNT = 5000;
const MAX_COLUMN_COUNT = 200;
const identifierSchema = z.string().max(1000);
const textSchema = z.string().max(20_000);

const pageRectSchema = z
  .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
  .openapi('PageRect');

const optionSchema = z
  .object({
    value: textSchema,
    label: textSchema,
    showIf: textSchema.nullish(),
    pageRect: pageRectSchema.optional(),
  })
  .openapi('FieldOption');

const lookupSchema = z.object({
  listId: idSchema,
  valueColumn: identifierSchema,
  fills: boundedArray(
    z.object({ column: identifierSchema, targetId: identifierSchema }),
    MAX_COLUMN_COUNT,
  ),
});

const COLUMN_TYPES = ['text', 'number', 'date', 'option', 'checkbox', 'calculated'] as const;

const inputShape = {
  id: identifierSchema,
  label: textSchema,
  required: z.boolean().optional(),
  options: boundedArray(optionSchema, MAX_ITEM_COUNT).optional(),
  formula: textSchema.nullish(),
  decimals: z.number().optional(),
  min: z.number().nullish(),
  max: z.number().nullish(),
  isCurrency: z.boolean().optional(),
  lookup: lookupSchema.nullish(),
  defaultValue: z
    .union([textSchema, z.boolean(), boundedArray(textSchema, MAX_ITEM_COUNT)])
    .nullish(),
};

const columnSchema = z
  .object({
    ...inputShape,
    type: z.enum(COLUMN_TYPES),
    width: z.number().optional(),
    showTotal: z.boolean().optional(),
  })
  .openapi('TableColumn');

const fieldSchema = z
  .object({
    ...inputShape,
    type: z.enum([...COLUMN_TYPES, 'photo', 'signature', 'gps', 'timestamp', 'table']),
    layout: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
    requiredIf: textSchema.nullish(),
    helpText: textSchema.nullish(),
    staticText: textSchema.nullish(),
    multiline: z.boolean().optional(),
    textFormat: z.enum(['plain', 'email', 'phone']).optional(),
    multiple: z.boolean().optional(),
    timestampTrigger: z.enum(['create', 'tap', 'sign', 'submit']).optional(),
    locksForm: z.boolean().optional(),
    columns: boundedArray(columnSchema, MAX_COLUMN_COUNT).optional(),
    pageRect: pageRectSchema.optional(),
  })
  .openapi('Field');

const sectionSchema = z
  .object({
    id: identifierSchema,
    title: textSchema,
    showIf: textSchema.nullish(),
    fields: boundedArray(fieldSchema, MAX_ITEM_COUNT),
    page: z
      .object({
        documentId: idSchema,
        pageIndex: z.int().min(0),
        width: z.number().positive(),
        height: z.number().positive(),
      })
      .nullish(),
  })
  .openapi('Section');

export const definitionSchema = z
  .object({
    sections: boundedArray(sectionSchema, MAX_ITEM_COUNT),
    signLockedFieldIds: boundedArray(identifierSchema, MAX_ITEM_COUNT),
    titleFieldId: identifierSchema.nullish(),
    workOrderFieldId: identifierSchema.nullish(),
    prefillMap: z.record(identifierSchema, identifierSchema).optional(),
    prefillTemplateId: idSchema.nullish(),
  })
  .openapi('TemplateDefinition') satisfies z.ZodType<TemplateDefinition>;
