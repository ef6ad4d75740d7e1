import { z } from '@hono/zod-openapi';
import { boundedArray, idSchema, instantSchema } from '../http/schemas';
import { versionNumberSchema } from '../templates/schemas';
import { FORM_STATUSES } from '../workflows/formStateMachine';
import { AUDIT_ENTRY_KINDS, DUPLICATE_STATUSES, FORM_EVENT_KINDS } from './tables';
import { fieldValueSchema, formValuesSchema } from './valueSchemas';

export const MAX_FORM_BODY_BYTES = 8 * 1024 * 1024;
const MAX_AUDIT_ENTRIES_PER_REQUEST = 20_000;

export const noteSchema = z.string().trim().max(2000);

const formStatusSchema = z.enum(FORM_STATUSES).openapi('FormStatus');

const auditValueSchema = z.union([z.null(), fieldValueSchema]);

const originSchema = z
  .object({
    at: instantSchema,
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    accuracyM: z.number().nullable(),
  })
  .openapi('Origin', { description: "The device's clock and position" });

export const auditEntryInputSchema = z
  .object({
    id: idSchema,
    sequence: z.int32().min(0).describe('Orders the entries of one request'),
    kind: z.enum(['edit', 'merge']).describe('For `merge`, `oldValue` is the displaced value'),
    fieldId: z.string().max(1000),
    ...originSchema.shape,
    oldValue: auditValueSchema,
    newValue: auditValueSchema,
  })
  .openapi('AuditEntryInput');

export const formOperationSchema = z
  .object({
    operationId: idSchema.describe('A repeat is answered with the first result and not applied'),
    syncRev: z.int32().min(0).describe('The revision that the request is based on; 0 if new'),
  })
  .openapi('FormOperation');

export const formWriteSchema = z
  .object({
    ...formOperationSchema.shape,
    templateId: idSchema,
    templateVersion: versionNumberSchema,
    createdAt: instantSchema.optional(),
    sourceFormId: idSchema.nullish(),
    isConflictCopy: z.boolean().optional(),
    values: formValuesSchema,
    auditEntries: boundedArray(auditEntryInputSchema, MAX_AUDIT_ENTRIES_PER_REQUEST),
    origin: originSchema
      .optional()
      .describe('Of a hand-over or submit; becomes the `details` of its event'),
  })
  .openapi('FormWrite');

export const formHandOverSchema = z
  .object({ ...formWriteSchema.shape, recipientId: idSchema, note: noteSchema.nullish() })
  .openapi('FormHandOver');

export const formWriteResultSchema = z
  .object({
    id: idSchema,
    syncRev: z.int().describe('The revision that this operation produced'),
    status: formStatusSchema.describe('The current status'),
  })
  .openapi('FormWriteResult');

const auditEntrySchema = z
  .object({
    ...auditEntryInputSchema.shape,
    kind: z.enum(AUDIT_ENTRY_KINDS).describe('`server` is a change that arrived without an entry'),
    userId: idSchema,
    userName: z.string(),
    receivedAt: instantSchema,
  })
  .openapi('AuditEntry');

const formEventSchema = z
  .object({
    id: z.int(),
    kind: z.enum(FORM_EVENT_KINDS),
    at: instantSchema,
    userName: z.string().nullable(),
    targetUserName: z.string().nullable().describe('The new assignee or approver'),
    comment: z.string().nullable(),
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  })
  .openapi('FormEvent');

const formHeaderShape = {
  id: idSchema,
  templateId: idSchema,
  templateVersion: z.int(),
  status: formStatusSchema,
  title: z.string().nullable(),
  workOrder: z.string().nullable(),
  ownerId: idSchema,
  ownerName: z.string(),
  duplicateStatus: z.enum(DUPLICATE_STATUSES).nullable(),
};

export const formDetailSchema = z
  .object({
    ...formHeaderShape,
    assigneeId: idSchema,
    syncRev: z.int(),
    deleted: z.boolean(),
    values: formValuesSchema,
    signedAt: instantSchema.nullable(),
    sourceFormId: idSchema.nullable(),
    isConflictCopy: z.boolean(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    submittedAt: instantSchema.nullable().describe('Stays set after a rejection'),
    dueDate: z.iso.date().nullable(),
    sender: z.object({ name: z.string(), note: z.string().nullable() }).nullable(),
    rejection: z.object({ comment: z.string(), byName: z.string(), at: instantSchema }).nullable(),
    auditEntries: z.array(auditEntrySchema).describe('Oldest first'),
    events: z.array(formEventSchema).describe('Oldest first'),
  })
  .openapi('FormDetail');

export const archiveQuerySchema = z.object({
  templateId: idSchema.optional(),
  submittedFrom: instantSchema.optional(),
  submittedBefore: instantSchema.optional(),
  search: z
    .string()
    .trim()
    .max(200)
    .optional()
    .describe(
      'Part of the title or work order, ignoring case and accents; one or two ASCII letters or digits must start a word',
    ),
  scope: z.enum(['all', 'mine']).default('all').describe('`mine`: forms that the user handled'),
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

const archivedFormSchema = z
  .object({
    ...formHeaderShape,
    templateName: z.string(),
    submittedAt: instantSchema,
    submittedByName: z.string(),
  })
  .openapi('ArchivedForm');

export const archivePageSchema = z
  .object({ forms: z.array(archivedFormSchema), nextCursor: z.string().nullable() })
  .openapi('ArchivePage');

export type AuditEntryInput = z.infer<typeof auditEntryInputSchema>;
export type FormOperation = z.infer<typeof formOperationSchema>;
export type FormWrite = z.infer<typeof formWriteSchema>;
export type FormWriteResult = z.infer<typeof formWriteResultSchema>;
export type FormDetail = z.infer<typeof formDetailSchema>;
export type ArchiveQuery = z.infer<typeof archiveQuerySchema>;
export type ArchivePage = z.infer<typeof archivePageSchema>;
