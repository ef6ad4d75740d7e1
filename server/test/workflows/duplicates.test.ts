import { expect, test } from 'vitest';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from './workflowFixtures';

const server = await createTestServer();

async function createHeldDuplicate() {
  const org = await createWorkflowFixture(server);
  await org.routeToTarget({ kind: 'email', addresses: ['accounts@example.test'] });
  const original = await org.submit();
  const copy = await org.submit({}, org.field, {
    sourceFormId: original.id,
    isConflictCopy: true,
  });
  return {
    decide: (decision: string) =>
      org.office.post(`/forms/${copy.id}/duplicate-decision`, { decision }),
    getDeliveries: () => org.getDeliveries(copy.id),
  };
}

test('delivers nothing for a held duplicate', async () => {
  const duplicate = await createHeldDuplicate();

  expect(await duplicate.getDeliveries()).toEqual([]);
});

test('routes a duplicate once when it is released twice at the same time', async () => {
  const duplicate = await createHeldDuplicate();

  const responses = await Promise.all([duplicate.decide('release'), duplicate.decide('release')]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  expect(await duplicate.getDeliveries()).toHaveLength(1);
});

test('does not release a dismissed duplicate', async () => {
  const duplicate = await createHeldDuplicate();
  await duplicate.decide('dismiss');

  expect((await duplicate.decide('release')).body.code).toBe('duplicateNotHeld');
});
