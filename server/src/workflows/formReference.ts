import { z } from '@hono/zod-openapi';
import { forms } from '../forms/tables';
import { templates } from '../templates/tables';

/** Names the form that an approval or a delivery job belongs to. */
export const formReferenceShape = {
  formId: z.uuid(),
  formTitle: z.string().nullable(),
  templateName: z.string(),
  workOrder: z.string().nullable(),
};

/** Selects `formReferenceShape` from a query that joins `forms` and `templates`. */
export const formReferenceColumns = {
  formId: forms.id,
  formTitle: forms.title,
  templateName: templates.name,
  workOrder: forms.workOrder,
};
