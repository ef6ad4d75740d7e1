import { expect, test } from 'vitest';
import { buildDefinition, publishNextVersion } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { buildInvoiceFormat, buildRoute, createWorkflowFixture } from './workflowFixtures';

const server = await createTestServer();
const org = await createWorkflowFixture(server);

async function getSaveError(route: object) {
  return (await org.admin.put(org.workflowPath, { routes: [buildRoute(route)] })).body;
}

test('keeps route ids when routes are reordered', async () => {
  const { routes } = await org.saveRoutes({ name: 'First' }, { name: 'Second' });

  const saved = await org.saveRoutes(routes[1], routes[0]);

  expect(saved.routes).toEqual([routes[1], routes[0]]);
});

test("refuses to overwrite another administrator's edit", async () => {
  const { revision } = await org.saveRoutes({ name: 'Original' });
  await org.saveRoutes({ name: 'Edited elsewhere' });

  const { status, body } = await org.admin.put(org.workflowPath, { revision, routes: [] });

  expect([status, body.code]).toEqual([409, 'workflowChanged']);
});

test('refuses a condition with an unknown field, giving its position', async () => {
  expect(await getSaveError({ condition: 'a > missing' })).toMatchObject({
    code: 'routeConditionInvalid',
    details: { routeIndex: 0, issue: { position: 4 } },
  });
});

test('refuses an approver who is not a manager', async () => {
  expect((await getSaveError({ approverId: org.field.id })).code).toBe('approverInvalid');
});

test('refuses a target without a format', async () => {
  const target = await org.createTarget({ kind: 'email', addresses: ['a@example.test'] });

  expect((await getSaveError({ targetIds: [target.id] })).code).toBe('routeFormatRequired');
});

test('refuses two invoice formats, since a form has one invoice', async () => {
  const partsFormat = await org.createFormat(buildInvoiceFormat(org.template.id, 'a'));
  const labourFormat = await org.createFormat(buildInvoiceFormat(org.template.id, 'b'));

  const error = await getSaveError({ outputFormatIds: [partsFormat.id, labourFormat.id] });

  expect(error).toMatchObject({ code: 'routeInvoiceRepeated', details: { routeIndex: 0 } });
});

test('refuses a target whose recipient field the template lacks', async () => {
  const target = await org.createTarget({ kind: 'email', addresses: [], recipientFieldId: 'x' });

  expect((await getSaveError({ targetIds: [target.id] })).code).toBe('recipientFieldMissing');
});

test("treats another organisation's approver, format and target as missing", async () => {
  const other = await createWorkflowFixture(server);
  const format = await other.createFormat();
  const target = await other.createTarget({ kind: 'email', addresses: ['a@example.test'] });

  const errors = [
    await getSaveError({ approverId: other.manager.id }),
    await getSaveError({ outputFormatIds: [format.id] }),
    await getSaveError({ targetIds: [target.id] }),
  ];

  expect(errors.map(error => error.code)).toEqual(['notFound', 'notFound', 'notFound']);
});

test("refuses to publish a version without a target's recipient field", async () => {
  await org.routeToTarget({ kind: 'email', addresses: [], recipientFieldId: 'email' });

  const publishing = publishNextVersion(org.admin, org.template, buildDefinition([{ id: 'a' }]));

  await expect(publishing).rejects.toThrow('status 422');
});
