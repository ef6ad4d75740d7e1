import { expect, test } from 'vitest';
import { buildDefinition, publishTemplate, saveForm, submitForm } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { createJobFixture } from './formFixtures';

const server = await createTestServer();
const { organisation, template, coworker } = await createJobFixture(server);
const { admin, field, office } = organisation;
const otherTemplate = await publishTemplate(
  admin,
  buildDefinition([{ id: 'van' }], { titleFieldId: 'van' }),
);

for (const [user, formTemplate, values, day] of [
  [field, template, { customer: 'Ada', work_order: 'WO-1041' }, 1],
  [field, template, { customer: 'Bo 100%', work_order: 'WO-1042' }, 2],
  [coworker, template, { customer: 'Cy' }, 2],
  [field, otherTemplate, { van: 'Transit' }, 3],
] as const) {
  const { id } = await submitForm(user, formTemplate, values);
  const parameters = [id, `2027-03-0${day}T12:00:00Z`];
  await server.dependencies.pool.query(
    'update forms set submitted_at = $2 where id = $1',
    parameters,
  );
  await server.dependencies.pool.query(
    'update form_participants set submitted_at = $2 where form_id = $1',
    parameters,
  );
}
await saveForm(field, template, { customer: 'Draft' });

async function listTitles(user, query = {}) {
  const { body } = await user.get(`/forms?${new URLSearchParams(query)}`);
  return body.forms.map(form => form.title);
}

test('shows a field user their own submitted forms, newest first', async () => {
  expect(await listTitles(field)).toEqual(['Transit', 'Bo 100%', 'Ada']);
});

test("shows the office everyone's submitted forms", async () => {
  expect(await listTitles(office)).toHaveLength(4);
});

test('filters by template', async () => {
  expect(await listTitles(office, { templateId: otherTemplate.id })).toEqual(['Transit']);
});

test("filters a field user's own forms by template", async () => {
  expect(await listTitles(field, { templateId: template.id })).toEqual(['Bo 100%', 'Ada']);
});

test('filters by submit time', async () => {
  const period = { submittedFrom: '2027-03-02T00:00:00Z', submittedBefore: '2027-03-03T00:00:00Z' };

  expect(await listTitles(field, period)).toEqual(['Bo 100%']);
});

test.each([
  ['o-1041', ['Ada']],
  ['ADA', ['Ada']],
  ['tr', ['Transit']],
  ['10', ['Bo 100%', 'Ada']],
  ['da', []],
  ['%', ['Bo 100%']],
  ['_', []],
  ['ada wo-1041', ['Ada']],
  ['draft', []],
])('searches titles and work orders for %s', async (search, titles) => {
  expect(await listTitles(office, { search })).toEqual(titles);
});

test('pages through forms that share a submit time without a gap or repeat', async () => {
  const titles = [];
  let cursor = '';
  do {
    const { body } = await office.get(`/forms?${new URLSearchParams({ limit: '1', cursor })}`);
    titles.push(...body.forms.map(form => form.title));
    cursor = body.nextCursor;
  } while (cursor);

  expect(titles).toEqual(await listTitles(office));
});

test('refuses a malformed cursor', async () => {
  expect((await office.get('/forms?cursor=x')).status).toBe(400);
});
