import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  buildDefinition,
  buildFormRequest,
  publishNextVersion,
  publishTemplate,
  submitForm,
} from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { createJobFixture } from './formFixtures';

const server = await createTestServer();
const { organisation, template, getForm, sendForm } = await createJobFixture(server);
const { admin, field } = organisation;

test('distributes a complete form that has no route', async () => {
  const response = await sendForm(field, 'submit', randomUUID(), { customer: 'Ada' });

  expect(response.body).toMatchObject({ syncRev: 1, status: 'distributed' });
});

test('refuses a form with an empty required field and stores nothing', async () => {
  const id = randomUUID();

  const response = await sendForm(field, 'submit', id, { qty: '1' });

  expect(response.status).toBe(422);
  expect(response.body).toMatchObject({
    code: 'formIncomplete',
    details: { missingFieldIds: ['customer'] },
  });
  expect((await field.get(`/forms/${id}`)).status).toBe(404);
});

test('refuses a number that was kept as typed', async () => {
  const values = { customer: 'Ada', qty: { invalidText: '1,.2' } };

  const response = await sendForm(field, 'submit', randomUUID(), values);

  expect(response.body.details.invalidFieldIds).toEqual(['qty']);
});

test('replaces a calculated value from the device with its own result', async () => {
  const { id } = await submitForm(field, template, {
    customer: 'Ada',
    qty: '12',
    price: '4.50',
    total: '1.00',
  });

  expect((await getForm(field, id)).values.total).toBe('54.00');
});

test('clears the values of a hidden section', async () => {
  const { id } = await submitForm(field, template, {
    customer: 'Ada',
    damage: false,
    cause: 'Frost',
  });

  expect((await getForm(field, id)).values).not.toHaveProperty('cause');
});

test.each([
  ['an unknown field', { unknown: 'x' }, 'invalidValue'],
  ['a value of the wrong type', { customer: true }, 'invalidValue'],
  ['a text over 20,000 characters', { customer: 'x'.repeat(20_001) }, 'limitExceeded'],
])('refuses %s even in a draft', async (_description, values, code) => {
  const response = await sendForm(field, 'save', randomUUID(), values);

  expect([response.status, response.body.code]).toEqual([422, code]);
});

test('removes control characters from text', async () => {
  const { id } = await submitForm(field, template, { customer: 'A\u0000B\u000bC <&> 😀' });

  expect((await getForm(field, id)).values.customer).toBe('ABC <&> 😀');
});

test('accepts a work order of the maximum text length', async () => {
  const workOrder = Array.from({ length: 500 }, () => randomUUID()).join('');

  const { id } = await submitForm(field, template, { customer: 'Ada', work_order: workOrder });

  expect((await getForm(field, id)).values.work_order).toBe(workOrder);
});

test('stores a field named constructor', async () => {
  const oddTemplate = await publishTemplate(admin, buildDefinition([{ id: 'constructor' }]));

  const { id } = await submitForm(field, oddTemplate, { constructor: 'Brunel' });

  expect((await getForm(field, id)).values).toEqual({ constructor: 'Brunel' });
});

test('accepts a form of a superseded version of a retired template', async () => {
  const firstVersion = await publishTemplate(admin, buildDefinition([{ id: 'serial' }]));
  await publishNextVersion(admin, firstVersion, buildDefinition([{ id: 'model' }]));
  await admin.post(`/templates/${firstVersion.id}/retire`);

  const { id } = await submitForm(field, firstVersion, { serial: 'A17' });

  expect(await getForm(field, id)).toMatchObject({ templateVersion: 1, values: { serial: 'A17' } });
});

test("refuses another organisation's template, even once it is cached", async () => {
  await submitForm(field, template, { customer: 'Ada' });
  const outsider = (await server.createOrganisation()).admin;

  const response = await outsider.post(
    `/forms/${randomUUID()}/submit`,
    buildFormRequest(template, { customer: 'Ada' }),
  );

  expect(response.status).toBe(404);
});

test('refuses to move a form to another template version', async () => {
  const id = randomUUID();
  await sendForm(field, 'save', id, {});

  const response = await sendForm(field, 'save', id, {}, { syncRev: 1, templateVersion: 2 });

  expect(response.body.code).toBe('templateMismatch');
});
