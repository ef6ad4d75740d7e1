import { z } from '@hono/zod-openapi';
import { accountSchema } from '../auth/schemas';
import { formDetailSchema } from '../forms/schemas';
import { boundedArray, idSchema } from '../http/schemas';
import { templateSummarySchema } from '../templates/schemas';
import { userSchema } from '../users/schemas';

const MAX_BATCH_SIZE = 50;

export const templateManifestSchema = z
  .object({
    ...accountSchema.shape,
    templates: z.array(templateSummarySchema).describe('The current version of each published one'),
    coworkers: z.array(z.object(userSchema.shape).openapi('Coworker')),
  })
  .openapi('TemplateManifest');

const formRevisionSchema = z.object({ id: idSchema, syncRev: z.int() }).openapi('FormRevision');

export const formManifestSchema = z
  .object({
    open: z.array(formRevisionSchema).describe('Every open form that is assigned to the user'),
    submitted: z.array(formRevisionSchema).describe('The last 200 forms that the user handled'),
  })
  .openapi('FormManifest');

export const formBatchRequestSchema = z
  .object({ ids: boundedArray(idSchema, MAX_BATCH_SIZE) })
  .openapi('FormBatchRequest');

export const formBatchSchema = z.object({ forms: z.array(formDetailSchema) }).openapi('FormBatch');

export type FormManifest = z.infer<typeof formManifestSchema>;
