import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { saveForm, submitForm } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { buildEntry, createJobFixture } from './formFixtures';

const server = await createTestServer();
const { organisation, template, coworker, getForm } = await createJobFixture(server);
const { field } = organisation;

async function getChanges(id: string) {
  const { auditEntries } = await getForm(field, id);
  return auditEntries.map(entry => [entry.kind, entry.fieldId, entry.oldValue, entry.newValue]);
}

test('keeps the location and time of an entry and takes its user from the token', async () => {
  const entry = buildEntry('qty', null, '54', { lat: 53.8, lon: -1.55, accuracyM: 12 });

  const { id } = await saveForm(
    field,
    template,
    { qty: '54' },
    { auditEntries: [{ ...entry, userId: coworker.id }] },
  );

  expect((await getForm(field, id)).auditEntries).toEqual([
    {
      ...entry,
      sequence: 1,
      userId: field.id,
      userName: field.displayName,
      receivedAt: expect.any(String),
    },
  ]);
});

test('orders entries by sequence when the device clock goes back', async () => {
  const auditEntries = [
    buildEntry('customer', 'A', 'B', { sequence: 2, at: '2001-01-01T00:00:00Z' }),
    buildEntry('customer', null, 'A', { sequence: 1 }),
  ];

  const { id } = await saveForm(field, template, { customer: 'B' }, { auditEntries });

  expect(await getChanges(id)).toEqual([
    ['edit', 'customer', null, 'A'],
    ['edit', 'customer', 'A', 'B'],
  ]);
});

test('stores an entry once when a later request repeats it', async () => {
  const auditEntries = [buildEntry('customer', null, 'A')];
  const { id } = await saveForm(field, template, { customer: 'A' }, { auditEntries });

  await saveForm(field, template, { customer: 'A' }, { id, syncRev: 1, auditEntries });

  expect(await getChanges(id)).toHaveLength(1);
});

test('stores an entry once when the request for a new form repeats it', async () => {
  const entry = buildEntry('customer', null, 'A');

  const { id } = await saveForm(
    field,
    template,
    { customer: 'A' },
    { auditEntries: [entry, entry] },
  );

  expect(await getChanges(id)).toHaveLength(1);
});

test('stores an entry once when the request for a stored form repeats it', async () => {
  const { id } = await saveForm(field, template, {});
  const entry = buildEntry('customer', null, 'A');
  const auditEntries = [entry, entry];

  await saveForm(field, template, { customer: 'A' }, { id, syncRev: 1, auditEntries });

  expect(await getChanges(id)).toHaveLength(1);
});

test('adds an entry for a change that arrives without one', async () => {
  const { id } = await saveForm(field, template, { customer: 'A' });

  expect(await getChanges(id)).toEqual([['server', 'customer', null, 'A']]);
});

test('adds an entry when the last one names another value', async () => {
  const { id } = await saveForm(
    field,
    template,
    { customer: 'B' },
    { auditEntries: [buildEntry('customer', null, 'A')] },
  );

  expect((await getChanges(id)).at(-1)).toEqual(['server', 'customer', 'A', 'B']);
});

test('does not let a reused entry id hide a change', async () => {
  const entry = buildEntry('customer', null, 'A');
  const { id } = await saveForm(field, template, { customer: 'A' }, { auditEntries: [entry] });

  await saveForm(
    field,
    template,
    { customer: 'B' },
    { id, syncRev: 1, auditEntries: [{ ...entry, newValue: 'B' }] },
  );

  expect((await getChanges(id)).at(-1)).toEqual(['server', 'customer', 'A', 'B']);
});

test('adds an entry only for the table rows that have none', async () => {
  const [valve, pump] = ['valve', 'pump'].map(part => ({ id: part, cells: { part } }));

  const { id } = await saveForm(
    field,
    template,
    { parts: [valve, pump] },
    { auditEntries: [buildEntry('parts', null, [valve])] },
  );

  expect((await getChanges(id)).at(-1)).toEqual(['server', 'parts', null, [pump]]);
});

test('audits the clearing of a hidden value on submit', async () => {
  const { id } = await submitForm(field, template, { customer: 'A', cause: 'Frost' });

  expect((await getChanges(id)).at(-1)).toEqual(['server', 'cause', 'Frost', null]);
});

test.each([
  "update audit_entries set field_id = 'x'",
  'delete from audit_entries',
  'truncate audit_entries',
  'update form_events set user_id = null',
  'delete from form_events',
  'truncate form_events',
  "update template_versions set name = 'x'",
])('the database refuses: %s', async statement => {
  await expect(server.db.execute(sql.raw(statement))).rejects.toMatchObject({
    cause: { message: expect.stringContaining('is not allowed') },
  });
});
