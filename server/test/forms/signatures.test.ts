import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from '../support/testServer';
import { createJobFixture, signValues } from './formFixtures';

const server = await createTestServer();
const { organisation, coworker, getForm, sendForm } = await createJobFixture(server);
const owner = organisation.field;
const job = { customer: 'Ada', qty: '2', price: '10.00' };
const dearerJob = { ...job, price: '99.00' };

async function createSignedForm(assignee = owner) {
  const id = randomUUID();
  const values = await signValues(owner, id, job);
  await sendForm(owner, assignee === owner ? 'save' : 'handover', id, values, {
    recipientId: assignee.id,
  });
  return { id, values };
}

test('records when the form was signed', async () => {
  const { id } = await createSignedForm();

  expect((await getForm(owner, id)).signedAt).toBe('2027-03-01T10:00:00.000Z');
});

test('refuses a change to an input of a locked total', async () => {
  const { id, values } = await createSignedForm();

  const response = await sendForm(owner, 'save', id, { ...values, price: '99.00' }, { syncRev: 1 });

  expect(response.body.code).toBe('signatureMismatch');
});

test('refuses the same drawing with a recomputed hash', async () => {
  const { id, values } = await createSignedForm();
  const forgedValues = await signValues(owner, id, dearerJob, values.signature.id);

  const response = await sendForm(owner, 'save', id, forgedValues, { syncRev: 1 });

  expect(response.body.code).toBe('signatureMismatch');
});

test('lets a co-worker change an unlocked field and submit', async () => {
  const { id, values } = await createSignedForm(coworker);

  const response = await sendForm(
    coworker,
    'submit',
    id,
    { ...values, work_order: 'WO-1' },
    { syncRev: 1 },
  );

  expect(response.status).toBe(200);
});

test('refuses a co-worker who clears the signature', async () => {
  const { id } = await createSignedForm(coworker);

  const response = await sendForm(coworker, 'save', id, job, { syncRev: 1 });

  expect(response.body.code).toBe('signatureClearForbidden');
});

test('lets the owner clear, correct and sign again in one request, keeping the old signature in the history', async () => {
  const { id, values } = await createSignedForm();

  await sendForm(owner, 'submit', id, await signValues(owner, id, dearerJob), { syncRev: 1 });

  const form = await getForm(owner, id);
  expect(form.values.total).toBe('198.00');
  expect(form.auditEntries.map(entry => entry.oldValue)).toContainEqual(values.signature);
});
