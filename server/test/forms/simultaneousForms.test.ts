import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { saveForm } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { buildEntry, createJobFixture } from './formFixtures';

const server = await createTestServer();
const fixtures = [await createJobFixture(server), await createJobFixture(server)];
const senders = fixtures.flatMap(({ organisation, ...fixture }) =>
  [organisation.field, organisation.office].map(user => ({ ...fixture, user })),
);
// Opens the connections and compiles the templates, so that the requests below stay in step.
await Promise.all(senders.map(({ user, template }) => saveForm(user, template, {})));

async function submitOwnId({ user, sendForm }, id = randomUUID()) {
  const auditEntries = [buildEntry('customer', null, user.id)];
  const response = await sendForm(user, 'submit', id, { customer: user.id }, { auditEntries });
  return { id, status: response.status };
}

test('new forms that arrive together keep their own user, answers and history', async () => {
  const results = await Promise.all(senders.map(sender => submitOwnId(sender)));

  for (const [index, { user, getForm }] of senders.entries()) {
    const form = await getForm(user, results[index].id);
    expect(form).toMatchObject({
      ownerId: user.id,
      values: { customer: user.id },
      auditEntries: [{ sequence: 1, userId: user.id, newValue: user.id }],
      events: [{ kind: 'submitted', userName: user.displayName }, { kind: 'distributed' }],
    });
  }
});

test('a refused form does not fail the forms that arrive with it', async () => {
  const { id: takenId } = await submitOwnId(senders[0]);

  const results = await Promise.all(
    senders.map((sender, index) => submitOwnId(sender, index === 2 ? takenId : undefined)),
  );

  expect(results.map(result => result.status === 200)).toEqual([true, true, false, true]);
});
