import { randomUUID } from 'node:crypto';
import type { Field, FormValues } from '@triplicate/form-engine';
import type { Organisation, TestUser } from '../../dev/demo/organisation';
import { publishTemplate, type PublishedTemplate } from '../../dev/demo/templates';
import type { FormDetail } from '../../src/services/api/apiTypes';
import { stackFields } from './acceptanceTemplates';

type FieldInput = Omit<Field, 'layout'>;

export const JOB_FIELDS: FieldInput[] = [
  { id: 'customer', label: 'Customer', type: 'text' },
  { id: 'work_order', label: 'Work order', type: 'text' },
  { id: 'price', label: 'Price', type: 'number', decimals: 2 },
];

export function publishJobTemplate(
  { users }: Organisation,
  fields = JOB_FIELDS,
): Promise<PublishedTemplate> {
  return publishTemplate(users.admin.api, {
    name: 'Repair',
    definition: {
      titleFieldId: 'customer',
      workOrderFieldId: 'work_order',
      signLockedFieldIds: [],
      sections: [
        {
          id: 'details',
          title: 'Details',
          fields: stackFields(fields),
        },
      ],
    },
  });
}

/** Returns the id of the form. */
export async function submitValues(
  user: TestUser,
  template: PublishedTemplate,
  values: FormValues,
  conflictSourceId?: string,
): Promise<string> {
  const id = randomUUID();
  await user.api.post('/forms/{id}/submit', {
    path: { id },
    body: {
      operationId: randomUUID(),
      syncRev: 0,
      templateId: template.id,
      templateVersion: template.version,
      sourceFormId: conflictSourceId,
      isConflictCopy: conflictSourceId !== undefined,
      values,
      auditEntries: [],
    },
  });
  return id;
}

export async function getJobs({ users: { office } }: Organisation): Promise<FormDetail[]> {
  const { forms } = await office.api.get('/dispatch/forms');
  return Promise.all(forms.map(({ id }) => office.api.get('/forms/{id}', { path: { id } })));
}
