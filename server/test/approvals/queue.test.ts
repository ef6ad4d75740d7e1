import { expect, test } from 'vitest';
import { transferWorkflowDuties, countWorkflowDuties } from '../../src/workflows/duties';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';

const server = await createTestServer();

async function createApprovalWorkflow() {
  const org = await createWorkflowFixture(server);
  await org.saveRoutes({ approverId: org.manager.id });
  return org;
}

test('pages through the queue without a gap or a repeat', async () => {
  const org = await createApprovalWorkflow();
  const submittedForms = await Promise.all(Array.from({ length: 52 }, () => org.submit()));

  const { body: firstPage } = await org.manager.get('/approvals');
  const { body: lastPage } = await org.manager.get(`/approvals?after=${firstPage.nextCursor}`);

  const listedFormIds = [...firstPage.items, ...lastPage.items].map(item => item.formId);
  expect(listedFormIds.sort()).toEqual(submittedForms.map(form => form.id).sort());
});

test("gives the approver's own form to another manager", async () => {
  const org = await createApprovalWorkflow();
  const secondManager = await org.addUser('manager');

  const form = await org.submit({}, org.manager);

  expect(await org.getApprovals(secondManager)).toMatchObject([{ formId: form.id }]);
});

test('lets the only manager approve their own form', async () => {
  const org = await createApprovalWorkflow();

  const form = await org.submit({}, org.manager);

  expect(await org.getApprovals()).toMatchObject([{ formId: form.id }]);
});

test('lets an administrator reassign a pending approval', async () => {
  const org = await createApprovalWorkflow();
  const secondManager = await org.addUser('manager');
  await org.submit();
  const [approval] = await org.getApprovals(org.admin);

  await org.admin.post(`/approvals/${approval.id}/reassign`, { approverId: secondManager.id });

  expect(await org.getApprovals(secondManager)).toMatchObject([{ id: approval.id }]);
});

test("transfers a manager's routes and pending approvals", async () => {
  const org = await createApprovalWorkflow();
  const successor = await org.addUser('manager');
  await org.submit();

  await transferWorkflowDuties(server.db, {
    fromUserId: org.manager.id,
    toUserId: successor.id,
    actorId: org.admin.id,
  });

  expect(await countWorkflowDuties(server.db, successor.id)).toEqual({
    routeCount: 1,
    approvalCount: 1,
  });
});
