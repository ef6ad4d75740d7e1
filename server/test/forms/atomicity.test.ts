import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { saveForm } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';

const server = await createTestServer();

test('stores no new form if its approval cannot be stored', async () => {
  const org = await createWorkflowFixture(server);
  await org.saveRoutes({ approverId: org.manager.id });
  await server.dependencies.pool.query(
    'create trigger refuse_insert before insert on approvals execute function refuse_change()',
  );
  const id = randomUUID();

  await expect(org.submit({}, org.field, { id })).rejects.toThrow('internalError');

  expect((await org.field.get(`/forms/${id}`)).status).toBe(404);
});

test('routes only one of several new conflict copies that are submitted at once', async () => {
  const org = await createWorkflowFixture(server);
  const original = await saveForm(org.field, org.template, {});
  const copy = { sourceFormId: original.id, isConflictCopy: true };

  const results = await Promise.all(
    Array.from({ length: 8 }, () => org.submit({}, org.field, copy)),
  );

  expect(results.filter(result => result.status === 'distributed')).toHaveLength(1);
});
