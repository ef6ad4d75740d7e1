import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { invoices } from '../../src/outputs/tables';
import { createTestServer } from '../support/testServer';
import { buildInvoiceFormat, createWorkflowFixture } from '../workflows/workflowFixtures';

const server = await createTestServer();
const EMAIL_TARGET = { kind: 'email', addresses: ['accounts@example.test'] };

/** Sends one request three times, as a device does when it loses the first responses. */
async function submitRepeatedly(org) {
  const request = { id: randomUUID(), operationId: randomUUID() };
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
    await org.submit({ customer: 'Ada', a: '40.00' }, org.field, request);
  }
  return request.id;
}

test('requests one approval', async () => {
  const org = await createWorkflowFixture(server);
  await org.saveRoutes({ approverId: org.manager.id });

  await submitRepeatedly(org);

  expect(await org.getApprovals()).toHaveLength(1);
});

test('allocates one invoice number', async () => {
  const org = await createWorkflowFixture(server);
  await org.routeToTarget(EMAIL_TARGET, { format: buildInvoiceFormat(org.template.id, 'a') });

  await submitRepeatedly(org);
  await org.submit({ customer: 'Bob', a: '10.00' });

  expect(
    await server.db
      .select({ sequence: invoices.sequence })
      .from(invoices)
      .where(eq(invoices.orgId, org.id))
      .orderBy(invoices.sequence),
  ).toEqual([{ sequence: 1 }, { sequence: 2 }]);
});

test('queues one delivery job', async () => {
  const org = await createWorkflowFixture(server);
  await org.routeToTarget(EMAIL_TARGET);

  expect(await org.getDeliveries(await submitRepeatedly(org))).toHaveLength(1);
});
