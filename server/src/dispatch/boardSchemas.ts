import { z } from '@hono/zod-openapi';
import { idSchema } from '../http/schemas';

export const dueDateSchema = z.iso.date().refine(day => day >= '1900', 'Expected a year from 1900');

const dispatchStateSchema = z
  .enum(['notStarted', 'inProgress', 'returned', 'possibleDuplicate'])
  .openapi('DispatchState');

export const boardFilterSchema = z.object({
  assigneeId: idSchema.optional(),
  templateId: idSchema.optional(),
  search: z.string().trim().max(200).optional().describe('Part of the title or work order'),
  due: z.enum(['overdue', 'today', 'next7Days', 'none']).optional(),
});

export const boardQuerySchema = boardFilterSchema.extend({
  state: dispatchStateSchema.optional().describe('All but possibleDuplicate by default'),
  cursor: z
    .string()
    .regex(/^[^_]+_[^_]+_[^_]+$/)
    .transform(text => text.split('_'))
    .pipe(z.tuple([z.union([dueDateSchema, z.literal('infinity')]), z.iso.datetime(), idSchema]))
    .optional()
    .describe('`nextCursor` of the previous page'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

const dispatchFormSchema = z
  .object({
    id: idSchema,
    title: z.string().nullable(),
    workOrder: z.string().nullable(),
    templateName: z.string(),
    state: dispatchStateSchema,
    assigneeId: idSchema,
    assigneeName: z.string(),
    assigneeLastSyncAt: z.iso.datetime().nullable(),
    dueDate: z.iso.date().nullable(),
    isOverdue: z.boolean(),
    isReceived: z.boolean().describe('Whether the assignee has synced since the form was assigned'),
    canRecall: z.boolean(),
    earlierFormId: idSchema.nullable().describe('The form that a possible duplicate repeats'),
  })
  .openapi('DispatchForm');

export const boardPageSchema = z
  .object({ forms: z.array(dispatchFormSchema), nextCursor: z.string().nullable() })
  .openapi('DispatchPage');

export const boardOverviewSchema = z
  .object({
    today: z.iso.date().describe("In the organisation's time zone"),
    people: z.array(
      z
        .object({
          id: idSchema,
          displayName: z.string(),
          lastSyncAt: z.iso.datetime().nullable(),
          openCount: z.int(),
          overdueCount: z.int(),
        })
        .openapi('DispatchPerson'),
    ),
    stateCounts: z
      .object({
        notStarted: z.int(),
        inProgress: z.int(),
        returned: z.int(),
        possibleDuplicate: z.int(),
      })
      .describe('Of the forms that match the filter'),
  })
  .openapi('DispatchOverview');

export type DispatchState = z.infer<typeof dispatchStateSchema>;
export type BoardFilter = z.infer<typeof boardFilterSchema>;
export type BoardQuery = z.infer<typeof boardQuerySchema>;
export type BoardPage = z.infer<typeof boardPageSchema>;
export type BoardOverview = z.infer<typeof boardOverviewSchema>;
