import { z } from '@hono/zod-openapi';
import { formReferenceShape } from '../workflows/formReference';
import { DELIVERY_ERROR_CODES } from './DeliveryError';
import { DELIVERY_STATUSES } from './tables';
import { TARGET_KINDS } from './targetSchemas';

export const deliveryFailureSchema = z
  .object({ code: z.enum(DELIVERY_ERROR_CODES), message: z.string() })
  .openapi('DeliveryFailure');

export const deliveryJobSchema = z
  .object({
    id: z.uuid(),
    ...formReferenceShape,
    targetId: z.uuid().nullable().describe('Null if the output failed to render and has no target'),
    targetName: z.string().nullable(),
    targetKind: z.enum(TARGET_KINDS).nullable(),
    formatId: z.uuid(),
    formatName: z.string(),
    recipientAddress: z.string().nullable(),
    status: z.enum(DELIVERY_STATUSES),
    attempts: z.int(),
    maxAttempts: z.int(),
    lastErrorCode: z.enum(DELIVERY_ERROR_CODES).nullable(),
    lastError: z.string().nullable().describe('Technical detail, for administrators only'),
    nextAttemptAt: z.iso.datetime().nullable(),
    finishedAt: z.iso.datetime().nullable(),
    createdAt: z.iso.datetime(),
  })
  .openapi('DeliveryJob');

export const deliveryLogQuerySchema = z.object({
  status: z.enum(DELIVERY_STATUSES).optional(),
  after: z.uuid().optional().describe('`nextCursor` of the previous page'),
});

export type DeliveryFailure = z.infer<typeof deliveryFailureSchema>;
export type DeliveryJob = z.infer<typeof deliveryJobSchema>;
export type DeliveryLogQuery = z.infer<typeof deliveryLogQuerySchema>;
