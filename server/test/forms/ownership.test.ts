import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { saveForm, submitForm } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';
import { buildRoute } from '../workflows/workflowFixtures';
import { createJobFixture, signValues } from './formFixtures';

const server = await createTestServer();
const { organisation, template, coworker, getForm, sendForm } = await createJobFixture(server);
const { admin, manager, office, field } = organisation;
const values = { customer: 'Ada', qty: '2', price: '5.00' };

await getSuccessBody(
  admin.put(`/templates/${template.id}/workflow`, {
    routes: [buildRoute({ approverId: manager.id })],
  }),
);

async function rejectForm(formId: string) {
  const { items } = await getSuccessBody(manager.get('/approvals'));
  const approval = items.find(item => item.formId === formId);
  const decision = { decision: 'rejected', comment: 'Missing photo' };
  await getSuccessBody(manager.post(`/approvals/${approval.id}/decision`, decision));
}

async function assignPreparedForm() {
  const { id } = await saveForm(office, template, values);
  await getSuccessBody(office.post('/dispatch/assign', { formIds: [id], assigneeId: field.id }));
  return id;
}

test('a rejection keeps the signature', async () => {
  const id = randomUUID();
  const signedValues = await signValues(field, id, values);
  await submitForm(field, template, signedValues, { id });

  await rejectForm(id);

  expect(await getForm(field, id)).toMatchObject({ status: 'assigned', values: signedValues });
});

test('a rejection goes to the owner, not to the co-worker who submitted', async () => {
  const id = randomUUID();
  await sendForm(field, 'handover', id, values, { recipientId: coworker.id });
  await submitForm(coworker, template, values, { id, syncRev: 1 });

  await rejectForm(id);

  expect((await getForm(field, id)).assigneeId).toBe(field.id);
});

test('a rejection goes to the person who did the job, not to the office that prepared it', async () => {
  const id = await assignPreparedForm();
  await submitForm(field, template, values, { id, syncRev: 2 });

  await rejectForm(id);

  expect((await getForm(field, id)).assigneeId).toBe(field.id);
});

test('the person who was assigned a job can clear its signature', async () => {
  const id = await assignPreparedForm();
  await saveForm(field, template, await signValues(field, id, values), { id, syncRev: 2 });

  await saveForm(field, template, values, { id, syncRev: 3 });

  expect((await getForm(field, id)).signedAt).toBeNull();
});

test('a returned form cannot be deleted', async () => {
  const { id } = await submitForm(field, template, values);
  await rejectForm(id);
  const { syncRev } = await getForm(field, id);

  const response = await field.post(`/forms/${id}/delete`, { operationId: randomUUID(), syncRev });

  expect(response.body.code).toBe('formNotDeletable');
});

test("an administrator cannot edit another person's assigned form", async () => {
  const id = await assignPreparedForm();

  await sendForm(admin, 'save', id, { customer: 'Changed' }, { syncRev: 2 });

  expect((await getForm(admin, id)).values.customer).toBe('Ada');
});

test("a field user cannot read a co-worker's submitted form", async () => {
  const { id } = await submitForm(coworker, template, values);

  expect((await field.get(`/forms/${id}`)).status).toBe(404);
});
