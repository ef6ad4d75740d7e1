import { randomUUID } from 'node:crypto';
import type { Field, FormValues, TemplateDefinition } from '@triplicate/form-engine';
import { getSuccessBody, type TestClient } from './testClient';

export interface PublishedTemplate {
  id: string;
  version: number;
}

/** A definition with one section. Fields are text fields, one per row, unless they say otherwise. */
export function buildDefinition(
  fields: (Partial<Field> & { id: string })[],
  overrides: Partial<TemplateDefinition> = {},
): TemplateDefinition {
  const sectionFields = fields.map<Field>((field, index) => ({
    type: 'text',
    label: field.id,
    layout: { x: 0, y: index, w: 12, h: 1 },
    ...field,
  }));
  return {
    sections: [{ id: 'main_section', title: 'Details', fields: sectionFields }],
    signLockedFieldIds: [],
    ...overrides,
  };
}

async function publishRevision(admin: TestClient, id: string, revision: number) {
  const template = await getSuccessBody(admin.post(`/templates/${id}/publish`, { revision }));
  return { id, version: template.latestVersion as number };
}

export async function publishTemplate(
  admin: TestClient,
  definition: TemplateDefinition,
  name = 'Service report',
): Promise<PublishedTemplate> {
  const { id, revision } = await getSuccessBody(admin.post('/templates', { name, definition }));
  return publishRevision(admin, id, revision);
}

export async function publishNextVersion(
  admin: TestClient,
  { id }: PublishedTemplate,
  definition: TemplateDefinition,
): Promise<PublishedTemplate> {
  const { name, revision } = await getSuccessBody(admin.get(`/templates/${id}`));
  const saved = await getSuccessBody(admin.put(`/templates/${id}`, { name, revision, definition }));
  return publishRevision(admin, id, saved.revision);
}

/** The body of a save, hand-over or submit of a new form. */
export function buildFormRequest(template: PublishedTemplate, values: FormValues, overrides = {}) {
  return {
    operationId: randomUUID(),
    syncRev: 0,
    templateId: template.id,
    templateVersion: template.version,
    values,
    auditEntries: [],
    ...overrides,
  };
}

function createFormSender(action: 'save' | 'submit') {
  /** Returns `{ id, syncRev, status }`. Pass `id` and `syncRev` to send an existing form. */
  return (
    user: TestClient,
    template: PublishedTemplate,
    values: FormValues,
    { id = randomUUID(), ...overrides }: { id?: string; [property: string]: unknown } = {},
  ) =>
    getSuccessBody(
      user.post(`/forms/${id}/${action}`, buildFormRequest(template, values, overrides)),
    );
}

export const saveForm = createFormSender('save');
export const submitForm = createFormSender('submit');
