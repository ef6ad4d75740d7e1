import { z } from '@hono/zod-openapi';
import { getFields, hasValue, type Field } from '@triplicate/form-engine';
import type { Database } from '../database/connection';
import { listWorkflowTemplates } from '../workflows/workflowTemplate';

export const recipientFieldSchema = z
  .object({
    fieldId: z.string(),
    label: z.string(),
    isEmailField: z.boolean(),
    templateId: z.uuid(),
    templateName: z.string(),
  })
  .openapi('RecipientField');

export function canHoldRecipient(field: Field): boolean {
  return field.type === 'text' && hasValue(field);
}

export async function listRecipientFields(
  db: Database,
  orgId: string,
): Promise<z.infer<typeof recipientFieldSchema>[]> {
  return (await listWorkflowTemplates(db, orgId)).flatMap(template =>
    getFields(template.definition)
      .filter(canHoldRecipient)
      .map(field => ({
        fieldId: field.id,
        label: field.label,
        isEmailField: field.textFormat === 'email',
        templateId: template.id,
        templateName: template.name,
      })),
  );
}
