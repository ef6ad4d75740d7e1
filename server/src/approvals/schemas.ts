import { z } from '@hono/zod-openapi';
import { FORM_STATUSES } from '../workflows/formStateMachine';
import { formReferenceShape } from '../workflows/formReference';
import { APPROVAL_DECISIONS } from './tables';

const MAX_COMMENT_LENGTH = 2000;

export const approvalSummarySchema = z
  .object({
    id: z.uuid(),
    ...formReferenceShape,
    submitterId: z.uuid(),
    submitterName: z.string(),
    approverId: z.uuid(),
    approverName: z.string(),
    decision: z.enum(APPROVAL_DECISIONS),
    createdAt: z.iso.datetime(),
  })
  .openapi('ApprovalSummary');

export const approvalListSchema = z
  .object({
    items: z.array(approvalSummarySchema),
    totalCount: z.int(),
    nextCursor: z.uuid().nullable(),
  })
  .openapi('ApprovalList');

export const approvalSchema = approvalSummarySchema
  .extend({
    routeName: z.string(),
    condition: z.string().nullable(),
    isConditionUndecided: z.boolean(),
    targetNames: z.array(z.string()),
    previewFormats: z
      .array(z.object({ id: z.uuid(), name: z.string() }))
      .describe("The route's formats"),
  })
  .openapi('Approval');

const commentSchema = z.string().trim().max(MAX_COMMENT_LENGTH);

export const decisionRequestSchema = z
  .object({ decision: z.enum(['approved', 'rejected']), comment: commentSchema.nullish() })
  .openapi('ApprovalDecisionRequest');

export const formStatusResultSchema = z
  .object({ status: z.enum(FORM_STATUSES) })
  .openapi('FormStatusResult');

export type ApprovalSummary = z.infer<typeof approvalSummarySchema>;
export type ApprovalList = z.infer<typeof approvalListSchema>;
export type Approval = z.infer<typeof approvalSchema>;
export type DecisionRequest = z.infer<typeof decisionRequestSchema>;
