import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { formEvents } from '../../src/forms/tables';
import { buildDefinition, publishNextVersion } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { buildRoute, createWorkflowFixture, REPORT_DEFINITION } from './workflowFixtures';

const server = await createTestServer();

async function getEventDetails(formId: string, kind: string) {
  const events = await server.db.select().from(formEvents).where(eq(formEvents.formId, formId));
  return events.find(event => event.kind === kind)?.details;
}

test('takes the first route that matches and records why', async () => {
  const org = await createWorkflowFixture(server);
  await org.saveRoutes(
    { name: 'Large jobs', condition: 'a > 1000' },
    { name: 'Damage', condition: 'damage = yes' },
    { name: 'Everything else' },
  );

  const form = await org.submit({ a: '5', damage: 'yes' });

  expect(await getEventDetails(form.id, 'routed')).toEqual({
    routeName: 'Damage',
    condition: 'Damage found is Yes',
    expression: 'damage = yes',
    reason: 'matched',
  });
});

test('distributes to the archive only when no route matches', async () => {
  const org = await createWorkflowFixture(server);
  await org.saveRoutes({ condition: 'damage = yes', approverId: org.manager.id });

  const form = await org.submit({ damage: 'no' });

  expect(await getEventDetails(form.id, 'distributed')).toEqual({
    hasRoute: false,
    deliveryCount: 0,
  });
});

test('does not match SUM(a, b) > 0.3 for 0.1 and 0.2', async () => {
  const org = await createWorkflowFixture(server);
  await org.saveRoutes({ condition: 'SUM(a, b) > 0.3', approverId: org.manager.id });

  expect((await org.submit({ a: '0.1', b: '0.2' })).status).toBe('distributed');
});

test('asks for approval when the condition reads an empty calculated field', async () => {
  const org = await createWorkflowFixture(server);
  await org.saveRoutes({ condition: 'ratio > 5', approverId: org.manager.id });

  expect((await org.submit({ a: '1', b: '0' })).status).toBe('awaitingApproval');
});

test('skips an undecided route that has no approver', async () => {
  const org = await createWorkflowFixture(server);
  await org.saveRoutes({ name: 'High ratio', condition: 'ratio > 5' }, { name: 'Other' });

  const form = await org.submit({ a: '1', b: '0' });

  expect(await getEventDetails(form.id, 'routed')).toMatchObject({ routeName: 'Other' });
});

test("asks for approval when the condition reads a field that the form's version lacks", async () => {
  const org = await createWorkflowFixture(server);
  const { fields } = REPORT_DEFINITION.sections[0];
  await publishNextVersion(org.admin, org.template, buildDefinition([...fields, { id: 'risk' }]));
  await org.saveRoutes({ condition: 'risk = "high"', approverId: org.manager.id });

  const form = await org.submit();

  expect(await getEventDetails(form.id, 'routed')).toMatchObject({ reason: 'undecided' });
});

test('tests unsaved routes with sample values', async () => {
  const org = await createWorkflowFixture(server);

  const { body } = await org.admin.post(`${org.workflowPath}/test`, {
    routes: [buildRoute({ condition: 'a > 1000' }), buildRoute({ condition: 'damage = yes' })],
    values: { damage: 'yes' },
  });

  expect(body).toEqual({ routeIndex: 1, reason: 'matched' });
});

test('tests unsaved routes with a submitted form', async () => {
  const org = await createWorkflowFixture(server);
  const form = await org.submit({ a: '2000' });

  const { body } = await org.admin.post(`${org.workflowPath}/test`, {
    routes: [buildRoute({ condition: 'a > 1000' })],
    formId: form.id,
  });

  expect(body).toEqual({ routeIndex: 0, reason: 'matched' });
});
