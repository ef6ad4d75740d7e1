import { randomUUID } from 'node:crypto';
import {
  applySignature,
  compileTemplate,
  evaluateForm,
  getFormValues,
  type FormValues,
} from '@triplicate/form-engine';
import sharp from 'sharp';
import { buildDefinition, buildFormRequest, publishTemplate } from '../support/fixtures';
import { getSuccessBody, type TestClient } from '../support/testClient';
import type { TestServer } from '../support/testServer';

const jobDefinition = buildDefinition(
  [
    { id: 'customer', required: true },
    { id: 'work_order' },
    { id: 'qty', type: 'number' },
    { id: 'price', type: 'number', decimals: 2 },
    { id: 'total', type: 'calculated', formula: 'qty * price', decimals: 2 },
    { id: 'damage', type: 'checkbox' },
    { id: 'parts', type: 'table', columns: [{ id: 'part', label: 'Part', type: 'text' }] },
    { id: 'photos', type: 'photo' },
    { id: 'signature', type: 'signature' },
  ],
  { signLockedFieldIds: ['total'], titleFieldId: 'customer', workOrderFieldId: 'work_order' },
);
jobDefinition.sections.push({
  ...buildDefinition([{ id: 'cause' }]).sections[0],
  id: 'damage_section',
  showIf: 'damage = yes',
});

export const DRAWING = Buffer.from(
  JSON.stringify({ width: 300, height: 100, strokes: [[1, 2, 3, 4]] }),
);

export function createJpeg(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

export function uploadAttachment(
  user: TestClient,
  formId: string,
  kind: 'photo' | 'signature',
  content: Buffer,
  id = randomUUID(),
) {
  const fieldId = kind === 'photo' ? 'photos' : 'signature';
  return user.post(`/attachments?${new URLSearchParams({ id, formId, fieldId, kind })}`, content);
}

export function buildPhoto(id: string) {
  return { id, width: 8, height: 8, byteCount: 1, annotations: [] };
}

/** Returns `values` with a signature, as the app computes it. Uploads a drawing unless given one. */
export async function signValues(
  user: TestClient,
  formId: string,
  values: FormValues,
  drawingId?: string,
) {
  const id =
    drawingId ??
    (await getSuccessBody(uploadAttachment(user, formId, 'signature', DRAWING))).remoteKey;
  const template = compileTemplate(jobDefinition);
  const signature = { id, signedAt: '2027-03-01T10:00:00.000Z', signerName: null };
  return getFormValues(
    applySignature(template, evaluateForm(template, values), 'signature', signature),
  );
}

export function buildEntry(fieldId: string, oldValue: unknown, newValue: unknown, overrides = {}) {
  return {
    id: randomUUID(),
    sequence: 0,
    kind: 'edit',
    fieldId,
    at: '2027-03-01T10:00:00.000Z',
    lat: null,
    lon: null,
    accuracyM: null,
    oldValue,
    newValue,
    ...overrides,
  };
}

/** An organisation with a second field user and a published job sheet. */
export async function createJobFixture(server: TestServer) {
  const organisation = await server.createOrganisation();
  const template = await publishTemplate(organisation.admin, jobDefinition);
  return {
    organisation,
    template,
    coworker: await organisation.addUser('field', 'Test co-worker'),
    getForm: (user: TestClient, id: string) => getSuccessBody(user.get(`/forms/${id}`)),
    sendForm: (user: TestClient, action: string, id: string, values: FormValues, overrides = {}) =>
      user.post(`/forms/${id}/${action}`, buildFormRequest(template, values, overrides)),
  };
}
