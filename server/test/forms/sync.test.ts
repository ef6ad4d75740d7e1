import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildFormRequest, saveForm, submitForm } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { buildEntry, createJobFixture } from './formFixtures';

const server = await createTestServer();
const { organisation, template, coworker, getForm, sendForm } = await createJobFixture(server);
const { field, office } = organisation;
const ada = { customer: 'Ada' };

async function handOver(note?: string) {
  const id = randomUUID();
  await sendForm(field, 'handover', id, {}, { recipientId: coworker.id, note });
  return id;
}

const deleteForm = (user, id: string, syncRev: number) =>
  user.post(`/forms/${id}/delete`, { operationId: randomUUID(), syncRev });

describe('a repeated operation', () => {
  const buildRequest = () =>
    buildFormRequest(template, ada, { auditEntries: [buildEntry('customer', null, 'Ada')] });

  test('is applied once when it arrives several times at once', async () => {
    const id = randomUUID();
    const request = buildRequest();

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => field.post(`/forms/${id}/submit`, request)),
    );

    const form = await getForm(field, id);
    expect(responses.map(response => response.body.syncRev)).toEqual([1, 1, 1, 1]);
    expect(form.auditEntries).toHaveLength(1);
    expect(form.events.filter(event => event.kind === 'submitted')).toHaveLength(1);
  });

  test('is applied once to a saved draft when it arrives several times at once', async () => {
    const { id } = await saveForm(field, template, {});
    const request = { ...buildRequest(), syncRev: 1 };

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => field.post(`/forms/${id}/submit`, request)),
    );

    expect(responses.map(response => response.body.syncRev)).toEqual([2, 2, 2, 2]);
    expect((await getForm(field, id)).auditEntries).toHaveLength(1);
  });

  test('is not applied again even if it names the current revision', async () => {
    const id = randomUUID();
    const request = buildRequest();
    await field.post(`/forms/${id}/save`, request);

    const response = await field.post(`/forms/${id}/save`, { ...request, syncRev: 1 });

    expect([response.status, response.body.syncRev]).toEqual([200, 1]);
  });

  test('gets its own revision after the form has moved on', async () => {
    const id = randomUUID();
    const request = { ...buildRequest(), recipientId: coworker.id };
    await field.post(`/forms/${id}/handover`, request);
    await saveForm(coworker, template, { customer: 'Bo' }, { id, syncRev: 1 });

    const response = await field.post(`/forms/${id}/handover`, request);

    expect([response.status, response.body.syncRev]).toEqual([200, 1]);
  });

  test('succeeds for a new form whose recipient has since been deactivated', async () => {
    const id = randomUUID();
    const recipient = await organisation.addUser('field');
    const request = { ...buildRequest(), recipientId: recipient.id };
    await field.post(`/forms/${id}/handover`, request);
    await server.dependencies.pool.query('update users set active = false where id = $1', [
      recipient.id,
    ]);

    const response = await field.post(`/forms/${id}/handover`, request);

    expect([response.status, response.body.syncRev]).toEqual([200, 1]);
  });

  test('is evaluated again if it was refused', async () => {
    const id = randomUUID();
    const request = buildFormRequest(template, {});
    await field.post(`/forms/${id}/submit`, request);

    const response = await field.post(`/forms/${id}/submit`, { ...request, values: ada });

    expect(response.status).toBe(200);
  });
});

describe('a conflict', () => {
  test("returns the server's version for a stale revision", async () => {
    const { id } = await saveForm(field, template, ada);
    await saveForm(field, template, { customer: 'Bo' }, { id, syncRev: 1 });

    const response = await sendForm(field, 'save', id, ada, { syncRev: 1 });

    expect(response.status).toBe(409);
    expect(response.body.details.form).toMatchObject({ syncRev: 2, values: { customer: 'Bo' } });
  });

  test('lets exactly one of two concurrent writes win', async () => {
    const { id } = await saveForm(field, template, {});

    const responses = await Promise.all(
      ['Ada', 'Bo'].map(customer => sendForm(field, 'save', id, { customer }, { syncRev: 1 })),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  test('protects a submitted form even at its current revision', async () => {
    const { id, syncRev } = await submitForm(field, template, ada);

    const response = await sendForm(field, 'save', id, {}, { syncRev });

    expect(response.body.details.form.status).toBe('distributed');
  });

  test('reveals nothing to a user who never had the form', async () => {
    const { id } = await saveForm(field, template, ada);

    expect((await sendForm(coworker, 'save', id, {}, { syncRev: 1 })).status).toBe(404);
  });
});

describe('a hand-over', () => {
  test("puts an incomplete form in the co-worker's open set and keeps its owner", async () => {
    const id = await handOver('Please add the readings');

    expect((await coworker.get('/sync/forms')).body.open).toContainEqual({ id, syncRev: 1 });
    expect(await getForm(coworker, id)).toMatchObject({
      status: 'assigned',
      ownerId: field.id,
      sender: { name: field.displayName, note: 'Please add the readings' },
    });
  });

  test('drops half an emoji from its note', async () => {
    const { sender } = await getForm(coworker, await handOver('Thanks \ud83d'));

    expect(sender.note).toBe('Thanks ');
  });

  test('is recorded in the history', async () => {
    const { events } = await getForm(field, await handOver());

    expect(events).toMatchObject([
      { kind: 'handedOver', userName: field.displayName, targetUserName: coworker.displayName },
    ]);
  });

  test("ends the sender's right to edit", async () => {
    const response = await sendForm(field, 'save', await handOver(), ada, { syncRev: 1 });

    expect(response.status).toBe(409);
  });

  test('is refused for a user of another organisation', async () => {
    const recipientId = (await server.createOrganisation()).field.id;

    const response = await sendForm(field, 'handover', randomUUID(), {}, { recipientId });

    expect(response.body.code).toBe('recipientUnavailable');
  });
});

describe('a deletion', () => {
  test('leaves a tombstone for a device with unsynced edits', async () => {
    const { id } = await saveForm(field, template, {});
    await deleteForm(field, id, 1);

    const response = await sendForm(field, 'save', id, ada, { syncRev: 1 });

    expect(response.body.details.form.deleted).toBe(true);
  });

  test('succeeds when repeated', async () => {
    const { id } = await saveForm(field, template, {});
    await deleteForm(field, id, 1);

    expect((await deleteForm(field, id, 1)).status).toBe(200);
  });

  test('conflicts with an edit from another device', async () => {
    const { id } = await saveForm(field, template, {});
    await saveForm(field, template, ada, { id, syncRev: 1 });

    expect((await deleteForm(field, id, 1)).status).toBe(409);
  });

  test('is refused for a form that was handed over', async () => {
    expect((await deleteForm(coworker, await handOver(), 1)).body.code).toBe('formNotDeletable');
  });

  test("has no effect on another user's draft", async () => {
    const { id } = await saveForm(field, template, {});

    await deleteForm(office, id, 1);

    expect((await getForm(field, id)).deleted).toBe(false);
  });
});

describe('a conflict copy', () => {
  const copyOf = (sourceFormId: string) => ({ sourceFormId, isConflictCopy: true });

  test('is held when its original was submitted', async () => {
    const original = await submitForm(field, template, ada);

    const { id } = await submitForm(field, template, ada, copyOf(original.id));

    expect(await getForm(field, id)).toMatchObject({
      status: 'submitted',
      duplicateStatus: 'held',
    });
  });

  test('holds an original that is submitted after it', async () => {
    const { id } = await saveForm(field, template, ada);
    await submitForm(field, template, ada, copyOf(id));

    expect((await submitForm(field, template, ada, { id, syncRev: 1 })).status).toBe('submitted');
  });

  test('of a copy belongs to the same original', async () => {
    const original = await submitForm(field, template, ada);
    const firstCopy = await saveForm(field, template, ada, copyOf(original.id));

    expect((await submitForm(field, template, ada, copyOf(firstCopy.id))).status).toBe('submitted');
  });

  test('is routed once when several copies are submitted together', async () => {
    const { id } = await saveForm(field, template, ada);

    const results = await Promise.all(
      [1, 2, 3].map(() => submitForm(field, template, ada, copyOf(id))),
    );

    expect(results.map(result => result.status).sort()).toEqual([
      'distributed',
      'submitted',
      'submitted',
    ]);
  });

  test('differs from a follow-up, which is routed', async () => {
    const { id: sourceFormId } = await submitForm(field, template, ada);

    expect((await submitForm(field, template, ada, { sourceFormId })).status).toBe('distributed');
  });
});

describe('a pull', () => {
  test('moves a submitted form to the recent list of everyone who handled it', async () => {
    const id = await handOver();
    await submitForm(coworker, template, ada, { id, syncRev: 1 });

    for (const user of [field, coworker]) {
      const { open, submitted } = (await user.get('/sync/forms')).body;
      expect(submitted).toContainEqual({ id, syncRev: 2 });
      expect(open.map(form => form.id)).not.toContain(id);
    }
  });

  test("omits other people's drafts from a batch", async () => {
    const draft = await saveForm(field, template, ada);
    const submitted = await submitForm(field, template, ada);

    const response = await office.post('/sync/forms/batch', { ids: [draft.id, submitted.id] });

    expect(response.body.forms.map(form => form.id)).toEqual([submitted.id]);
  });

  test('lists published templates and the other active users', async () => {
    const { templates, coworkers } = (await field.get('/sync/templates')).body;

    expect(templates).toEqual([{ ...template, name: 'Service report', description: '' }]);
    expect(coworkers).toHaveLength(4);
  });
});
