import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/users/tables';
import { createJobFixture } from '../forms/formFixtures';
import { saveForm, submitForm } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();

async function createPendingApproval() {
  const { organisation, template } = await createJobFixture(server);
  const route = {
    name: 'All',
    condition: null,
    approverId: organisation.manager.id,
    outputFormatIds: [],
    targetIds: [],
  };
  await getSuccessBody(
    organisation.admin.put(`/templates/${template.id}/workflow`, { routes: [route] }),
  );
  await submitForm(organisation.field, template, { customer: 'Ada' });
  return organisation;
}

test('refuses an email address that any organisation uses, in any case', async () => {
  const { admin } = await server.createOrganisation();
  const email = (await server.createOrganisation()).field.email.toUpperCase();

  const response = await admin.post('/users', { email, displayName: 'Sam', role: 'field' });

  expect(response.body.code).toBe('emailTaken');
});

test("lists a user's last sync", async () => {
  const { admin, field } = await server.createOrganisation();
  await field.get('/sync/forms');

  const { body } = await admin.get('/users');

  expect(body.users.filter(user => user.lastSyncAt).map(user => user.id)).toEqual([field.id]);
});

test('applies a new role to an existing session', async () => {
  const { admin, field } = await server.createOrganisation();

  await admin.put(`/users/${field.id}`, { displayName: 'Sam', role: 'office' });

  expect((await field.get('/templates')).status).toBe(200);
});

test('does not revive a session when a deactivated user is reactivated', async () => {
  const { admin, field } = await server.createOrganisation();
  await getSuccessBody(admin.post(`/users/${field.id}/deactivate`, {}));

  await getSuccessBody(admin.post(`/users/${field.id}/reactivate`));

  expect((await field.get('/auth/session')).status).toBe(401);
});

test('leaves a user active when their open forms have no recipient', async () => {
  const { organisation, template } = await createJobFixture(server);
  const { admin, field } = organisation;
  await saveForm(field, template, {});

  const response = await admin.post(`/users/${field.id}/deactivate`, {});

  expect(response.body).toMatchObject({ code: 'successorRequired', details: { formCount: 1 } });
  expect((await field.get('/auth/session')).status).toBe(200);
});

test("gives a deactivated user's draft to the recipient", async () => {
  const { organisation, template, coworker, getForm } = await createJobFixture(server);
  const { id } = await saveForm(organisation.field, template, { customer: 'Ada' });

  await organisation.admin.post(`/users/${organisation.field.id}/deactivate`, {
    formRecipientId: coworker.id,
  });

  expect(await getForm(coworker, id)).toMatchObject({
    status: 'assigned',
    ownerId: coworker.id,
    assigneeId: coworker.id,
  });
});

test('records the deactivated user as the previous assignee', async () => {
  const { organisation, coworker, getForm, sendForm } = await createJobFixture(server);
  const { admin, field } = organisation;
  const id = randomUUID();
  await sendForm(field, 'save', id, {});

  await admin.post(`/users/${field.id}/deactivate`, { formRecipientId: coworker.id });

  expect((await getForm(coworker, id)).events).toMatchObject([
    { kind: 'reassigned', details: { previousAssigneeName: field.displayName } },
  ]);
});

test('keeps the assignee of a form whose owner is deactivated', async () => {
  const { organisation, coworker, getForm, sendForm } = await createJobFixture(server);
  const { admin, field, office } = organisation;
  const id = randomUUID();
  await sendForm(field, 'handover', id, {}, { recipientId: coworker.id });

  await admin.post(`/users/${field.id}/deactivate`, { formRecipientId: office.id });

  expect(await getForm(coworker, id)).toMatchObject({
    ownerId: office.id,
    assigneeId: coworker.id,
  });
});

test('refuses the deactivated user as their own recipient', async () => {
  const { admin, field } = await server.createOrganisation();

  const response = await admin.post(`/users/${field.id}/deactivate`, { formRecipientId: field.id });

  expect(response.body.code).toBe('recipientUnavailable');
});

test("refuses to change an approver's role without a successor", async () => {
  const { admin, manager } = await createPendingApproval();

  const response = await admin.put(`/users/${manager.id}`, {
    displayName: 'Priya',
    role: 'office',
  });

  expect(response.body.code).toBe('successorRequired');
});

test("moves an approver's routes and approvals to the successor", async () => {
  const { admin, manager, addUser } = await createPendingApproval();
  const successor = await addUser('manager');

  await admin.post(`/users/${manager.id}/deactivate`, { approverId: successor.id });

  expect((await admin.get(`/users/${successor.id}/workload`)).body).toEqual({
    formCount: 0,
    routeCount: 1,
    approvalCount: 1,
  });
});

test('does not count an invited administrator as a replacement for the last one', async () => {
  const { admin } = await server.createOrganisation();
  await admin.post('/users', {
    email: `${randomUUID()}@example.test`,
    displayName: 'Al',
    role: 'admin',
  });

  const response = await admin.put(`/users/${admin.id}`, { displayName: 'Alex', role: 'field' });

  expect(response.body.code).toBe('lastAdministrator');
});

test('keeps one of two administrators who deactivate each other at once', async () => {
  const { id, admin, addUser } = await server.createOrganisation();
  const otherAdmin = await addUser('admin');
  await server.db.update(users).set({ passwordHash: 'set' }).where(eq(users.orgId, id));

  const responses = await Promise.all([
    admin.post(`/users/${otherAdmin.id}/deactivate`, {}),
    otherAdmin.post(`/users/${admin.id}/deactivate`, {}),
  ]);

  expect(responses.filter(response => response.status === 200)).toHaveLength(1);
});
