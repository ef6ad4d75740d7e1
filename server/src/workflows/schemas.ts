import { z } from '@hono/zod-openapi';
import { LIMITS } from '@triplicate/form-engine';
import { formValuesSchema } from '../forms/valueSchemas';
import { boundedArray, idSchema } from '../http/schemas';
import { definitionSchema } from '../templates/definitionSchema';
import { ROUTE_REASONS } from './selectRoute';

const MAX_ROUTE_COUNT = 100;
const MAX_IDS_PER_ROUTE = 20;

const idListSchema = boundedArray(idSchema, MAX_IDS_PER_ROUTE);

const routeSchema = z
  .object({
    id: idSchema.optional().describe('Omitted for a new route'),
    name: z.string().trim().min(1).max(100),
    condition: z
      .string()
      .trim()
      .max(LIMITS.expressionLength)
      .nullable()
      .describe('Null matches every form'),
    approverId: idSchema.nullable(),
    outputFormatIds: idListSchema,
    targetIds: idListSchema,
  })
  .openapi('WorkflowRoute');

const routeListSchema = boundedArray(routeSchema, MAX_ROUTE_COUNT);

export const workflowInputSchema = z
  .object({
    revision: z
      .int()
      .min(0)
      .optional()
      .describe('The revision that was edited; omit it to overwrite'),
    routes: routeListSchema,
  })
  .openapi('WorkflowInput');

export const workflowSchema = z
  .object({
    templateId: z.uuid(),
    templateName: z.string(),
    definition: definitionSchema,
    revision: z.int(),
    routes: z.array(routeSchema.extend({ id: z.uuid() }).openapi('SavedWorkflowRoute')),
  })
  .openapi('Workflow');

export const workflowSummarySchema = z
  .object({
    templateId: z.uuid(),
    templateName: z.string(),
    templateStatus: z.enum(['draft', 'published', 'retired']),
    routes: z.array(z.object({ name: z.string(), hasApprover: z.boolean() })),
  })
  .openapi('WorkflowSummary');

export const routeTestSchema = z
  .object({
    routes: routeListSchema,
    formId: idSchema.optional().describe('A stored form to test in place of `values`'),
    values: formValuesSchema.optional(),
  })
  .openapi('RouteTest');

export const routeTestResultSchema = z
  .object({
    routeIndex: z.int().nullable().describe('Null if the form would go to the archive only'),
    reason: z.enum([...ROUTE_REASONS, 'noRoute']),
  })
  .openapi('RouteTestResult');

export const duplicateDecisionSchema = z
  .object({ decision: z.enum(['release', 'dismiss']) })
  .openapi('DuplicateDecision');

export type RouteInput = z.infer<typeof routeSchema>;
export type WorkflowInput = z.infer<typeof workflowInputSchema>;
export type Workflow = z.infer<typeof workflowSchema>;
export type WorkflowSummary = z.infer<typeof workflowSummarySchema>;
export type RouteTest = z.infer<typeof routeTestSchema>;
export type RouteTestResult = z.infer<typeof routeTestResultSchema>;
export type DuplicateDecision = z.infer<typeof duplicateDecisionSchema>['decision'];
