import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { forms } from '../../src/forms/tables';
import { users } from '../../src/users/tables';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';

const server = await createTestServer();

async function createPendingApproval() {
  const org = await createWorkflowFixture(server);
  await org.routeToTarget(
    { kind: 'email', addresses: ['accounts@example.test'] },
    { route: { name: 'Damage', condition: 'damage = yes', approverId: org.manager.id } },
  );
  const { id: formId } = await org.submit({ customer: 'Canal Mills', damage: 'yes' });
  const [approval] = await org.getApprovals();
  return {
    org,
    formId,
    approval,
    decide: (decision: string, comment?: string, user = org.manager) =>
      user.post(`/approvals/${approval.id}/decision`, { decision, comment }),
    getForm: async () => (await server.db.select().from(forms).where(eq(forms.id, formId)))[0],
  };
}

test('describes the form, the reason and the recipients', async () => {
  const { org, approval } = await createPendingApproval();

  expect((await org.manager.get(`/approvals/${approval.id}`)).body).toMatchObject({
    formTitle: 'Canal Mills',
    submitterName: org.field.displayName,
    condition: 'damage = yes',
    targetNames: ['Accounts'],
  });
});

test('delivers nothing before the decision', async () => {
  const { org, formId } = await createPendingApproval();

  expect(await org.getDeliveries(formId)).toEqual([]);
});

test('stores a comment that ends in half of an emoji', async () => {
  const { decide } = await createPendingApproval();

  expect((await decide('rejected', 'Missing photo \ud83d')).status).toBe(200);
});

test('distributes an approved form', async () => {
  const { decide } = await createPendingApproval();

  expect((await decide('approved')).body).toEqual({ status: 'distributed' });
});

test('returns a rejected form to its owner with the comment', async () => {
  const { org, decide, getForm } = await createPendingApproval();

  await decide('rejected', 'Missing photo');

  expect(await getForm()).toMatchObject({
    status: 'assigned',
    assigneeId: org.field.id,
    rejectionComment: 'Missing photo',
  });
});

test('returns a rejected form to the approver when its owner is deactivated', async () => {
  const { org, decide, getForm } = await createPendingApproval();
  await server.db.update(users).set({ active: false }).where(eq(users.id, org.field.id));

  await decide('rejected', 'Missing photo');

  expect((await getForm()).assigneeId).toBe(org.manager.id);
});

test('refuses a rejection with a blank comment', async () => {
  const { decide } = await createPendingApproval();

  expect((await decide('rejected', '  ')).body.code).toBe('commentRequired');
});

test('routes a resubmitted form afresh', async () => {
  const { org, formId, decide, getForm } = await createPendingApproval();
  await decide('rejected', 'There was no damage');
  const { syncRev } = await getForm();

  const form = await org.submit({ damage: 'no' }, org.field, { id: formId, syncRev });

  expect(form.status).toBe('distributed');
});

test('accepts one of several concurrent decisions', async () => {
  const { decide } = await createPendingApproval();

  const responses = await Promise.all([
    decide('approved'),
    decide('rejected', 'No'),
    decide('approved'),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409]);
});

test('queues one set of jobs after a double tap', async () => {
  const { org, formId, decide } = await createPendingApproval();

  await Promise.all([decide('approved'), decide('approved')]);

  expect(await org.getDeliveries(formId)).toHaveLength(1);
});

test("hides an approval from the organisation's other managers", async () => {
  const { org, decide } = await createPendingApproval();

  expect((await decide('approved', '', await org.addUser('manager'))).status).toBe(404);
});

test('delivers to a recipient that was corrected while the form waited', async () => {
  const { org, formId, decide } = await createPendingApproval();
  const [route] = (await org.admin.get(org.workflowPath)).body.routes;
  const target = await org.createTarget({ kind: 'email', addresses: ['billing@example.test'] });
  await org.saveRoutes({ ...route, targetIds: [target.id] });

  await decide('approved');

  expect(await org.getDeliveries(formId)).toMatchObject([
    { recipientAddress: 'billing@example.test' },
  ]);
});

test('delivers as planned when the route was deleted while the form waited', async () => {
  const { org, formId, decide } = await createPendingApproval();
  await org.saveRoutes();

  await decide('approved');

  expect(await org.getDeliveries(formId)).toHaveLength(1);
});

test("does not transfer a leaving manager's approval to the manager who submitted it", async () => {
  const org = await createWorkflowFixture(server);
  const [submitter, otherManager] = [await org.addUser('manager'), await org.addUser('manager')];
  await org.saveRoutes({ approverId: org.manager.id });
  await org.submit({}, submitter);

  await getSuccessBody(
    org.admin.post(`/users/${org.manager.id}/deactivate`, { approverId: submitter.id }),
  );

  expect(await org.getApprovals(org.admin)).toMatchObject([{ approverId: otherManager.id }]);
});
