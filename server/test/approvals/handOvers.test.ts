import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { runInTransaction } from '../../src/database/connection';
import { users } from '../../src/users/tables';
import { deactivateUser } from '../../src/users/management';
import { buildFormRequest } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';

const server = await createTestServer();
const { pool } = server.dependencies;

async function createApprovalFixture() {
  const org = await createWorkflowFixture(server);
  await org.saveRoutes({ approverId: org.manager.id });
  return org;
}

function waitUntilBlockedOnLock() {
  return vi.waitUntil(
    async () => {
      const { rowCount } = await server.db.execute(
        sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount;
    },
    { timeout: 30_000 },
  );
}

test('refuses to reassign an approval to its submitter', async () => {
  const org = await createApprovalFixture();
  const submitter = await org.addUser('manager');
  await org.submit({}, submitter);
  const [{ id }] = await org.getApprovals();

  const { body } = await org.admin.post(`/approvals/${id}/reassign`, { approverId: submitter.id });

  expect(body.code).toBe('approverIsSubmitter');
});

test('records the new owner of a form that a deactivated user had handed over', async () => {
  const org = await createApprovalFixture();
  const formId = randomUUID();
  const handOver = buildFormRequest(org.template, {}, { recipientId: org.manager.id });
  await getSuccessBody(org.field.post(`/forms/${formId}/handover`, handOver));

  await getSuccessBody(
    org.admin.post(`/users/${org.field.id}/deactivate`, { formRecipientId: org.office.id }),
  );

  const form = await getSuccessBody(org.admin.get(`/forms/${formId}`));
  expect(form).toMatchObject({ ownerId: org.office.id, assigneeId: org.manager.id });
  expect(form.events.at(-1)).toMatchObject({
    kind: 'reassigned',
    targetUserName: org.office.displayName,
    details: { previousOwnerName: org.field.displayName },
  });
});

test('records who gets a rejected form whose owner is deactivated', async () => {
  const org = await createApprovalFixture();
  const { id: formId } = await org.submit();
  const [{ id }] = await org.getApprovals();
  await getSuccessBody(org.admin.post(`/users/${org.field.id}/deactivate`, {}));

  await org.manager.post(`/approvals/${id}/decision`, { decision: 'rejected', comment: 'No' });

  const { events } = await getSuccessBody(org.admin.get(`/forms/${formId}`));
  expect(events.at(-1)).toMatchObject({
    kind: 'reassigned',
    targetUserName: org.manager.displayName,
  });
});

test('lets a deactivation finish while its manager rejects their own form', async () => {
  const org = await createApprovalFixture();
  await org.submit({}, org.manager);
  const [{ id }] = await org.getApprovals();
  const successor = await org.addUser('manager');

  const { rejection } = await server.db.transaction(async transaction => {
    await transaction.update(users).set({ active: false }).where(eq(users.id, org.manager.id));
    const request = org.manager.post(`/approvals/${id}/decision`, {
      decision: 'rejected',
      comment: 'No',
    });
    await waitUntilBlockedOnLock();
    // Fails if the blocked rejection holds the approval.
    await transaction.execute(sql`select from approvals where id = ${id} for update nowait`);
    await deactivateUser(transaction, org.admin, org.manager.id, { approverId: successor.id });
    return { rejection: request };
  });

  expect((await rejection).status).toBe(404);
  expect(await org.getApprovals(successor)).toMatchObject([{ id }]);
});

test('repeats the transaction that PostgreSQL aborts to resolve a deadlock', async () => {
  let lockCount = 0;
  const lockInOrder = (firstKey: number, secondKey: number) =>
    runInTransaction(pool, async transaction => {
      await transaction.execute(sql`select pg_advisory_xact_lock(${firstKey})`);
      lockCount += 1;
      await vi.waitUntil(() => lockCount >= 2, { timeout: 30_000 });
      await transaction.execute(sql`select pg_advisory_xact_lock(${secondKey})`);
      return firstKey;
    });

  expect(await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)])).toEqual([1, 2]);
});
