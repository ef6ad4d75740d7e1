import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createAssignedForms,
  reassignForms,
  recallForms,
  setDueDate,
} from '../../src/forms/assignments';
import { saveForm, submitForm } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { createJobFixture } from './formFixtures';

const server = await createTestServer();
const { db } = server;
const { organisation, template, coworker, getForm, sendForm } = await createJobFixture(server);
const { field, office } = organisation;
const ada = { customer: 'Ada' };

function assignJob(id: string) {
  const job = { id, assigneeId: field.id, dueDate: '2027-03-01', values: ada };
  return createAssignedForms(db, office, { templateId: template.id, templateVersion: 1 }, [job]);
}

async function createAssignment() {
  const [id] = await assignJob(randomUUID());
  return id;
}

test('makes the assignee the owner and audits the pre-filled values', async () => {
  expect(await getForm(field, await createAssignment())).toMatchObject({
    status: 'assigned',
    ownerId: field.id,
    dueDate: '2027-03-01',
    auditEntries: [{ fieldId: 'customer', newValue: 'Ada', userId: office.id }],
  });
});

test('creates nothing for a repeated job id', async () => {
  expect(await assignJob(await createAssignment())).toEqual([]);
});

test('answers the former assignee of a reassigned form with a conflict', async () => {
  const id = await createAssignment();
  await reassignForms(db, office, [id], { assigneeId: coworker.id });

  const response = await sendForm(field, 'save', id, ada, { syncRev: 1 });

  expect(response.body.details.form.assigneeId).toBe(coworker.id);
});

test('records the previous and the new assignee of a reassignment', async () => {
  const id = await createAssignment();

  await reassignForms(db, office, [id], { assigneeId: coworker.id });

  expect((await getForm(office, id)).events.at(-1)).toMatchObject({
    kind: 'reassigned',
    userName: office.displayName,
    targetUserName: coworker.displayName,
    details: { previousAssigneeName: field.displayName },
  });
});

test('hides a reassigned form from a former assignee who never worked on it', async () => {
  const id = await createAssignment();
  await reassignForms(db, office, [id], { assigneeId: coworker.id });

  expect((await field.get(`/forms/${id}`)).status).toBe(404);
});

test('recalls a draft that was assigned and not touched', async () => {
  const { id } = await saveForm(office, template, ada);
  await reassignForms(db, office, [id], { assigneeId: field.id });

  await recallForms(db, office, [id]);

  expect(await getForm(office, id)).toMatchObject({ status: 'draft', ownerId: office.id });
});

test('refuses to recall a form that the assignee has worked on', async () => {
  const id = await createAssignment();
  await saveForm(field, template, { ...ada, qty: '1' }, { id, syncRev: 1 });

  expect(await recallForms(db, office, [id])).toEqual([{ formId: id, refusal: 'alreadyStarted' }]);
});

test('reports a result for each form of a batch', async () => {
  const submitted = await submitForm(field, template, ada);
  const privateDraft = await saveForm(field, template, ada);

  const results = await setDueDate(
    db,
    office,
    [await createAssignment(), submitted.id, privateDraft.id],
    null,
  );

  expect(results.map(result => result.refusal)).toEqual([null, 'alreadySubmitted', 'notFound']);
});
