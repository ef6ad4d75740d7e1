import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createJobFixture } from '../forms/formFixtures';
import { buildDefinition, publishTemplate } from '../support/fixtures';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();
const { organisation, sendForm } = await createJobFixture(server);
const { admin, field } = organisation;

const repeat = <Item>(length: number, createItem: (index: number) => Item) =>
  Array.from({ length }, (_, index) => createItem(index));
const buildRows = (rowCount: number) =>
  repeat(rowCount, index => ({ id: `row${index}`, cells: { part: 'Valve' } }));
const submit = (values: object) =>
  sendForm(field, 'submit', randomUUID(), { customer: 'Ada', ...values });
const calculate = (formula: string) =>
  buildDefinition([{ id: 'result', type: 'calculated', formula }]);

async function getPublishIssues(definition: object) {
  const { body: draft } = await admin.post('/templates', { name: 'Limits', definition });
  return (await admin.post(`/templates/${draft.id}/publish`, { revision: 1 })).body.details.issues;
}

test('accepts a table of 500 rows', async () => {
  expect((await submit({ parts: buildRows(500) })).status).toBe(200);
});

test.each([
  ['501 table rows', { parts: buildRows(501) }],
  ['a number of 31 digits', { qty: '1'.repeat(31) }],
  [
    '11 photos',
    {
      photos: repeat(11, () => ({
        id: randomUUID(),
        width: 1,
        height: 1,
        byteCount: 1,
        annotations: [],
      })),
    },
  ],
])('refuses a submit with %s and names the field', async (_description, values) => {
  expect((await submit(values)).body.details.invalidFieldIds).toEqual(Object.keys(values));
});

test('keeps a draft that a merge has taken over the row limit', async () => {
  expect((await sendForm(field, 'save', randomUUID(), { parts: buildRows(600) })).status).toBe(200);
});

test('refuses a template of 5,001 fields and names the limit', async () => {
  const definition = buildDefinition(repeat(5001, index => ({ id: `field${index}` })));

  expect((await admin.post('/templates', { name: 'Large', definition })).body.message).toContain(
    '5000',
  );
});

test.each([
  ['10000', `1${'+1'.repeat(5000)}`],
  ['50', `${'('.repeat(51)}1${')'.repeat(51)}`],
])(
  'refuses to publish an expression beyond the limit of %s and names it',
  async (limit, formula) => {
    expect(await getPublishIssues(calculate(formula))).toMatchObject([
      { message: expect.stringContaining(limit) },
    ]);
  },
);

test('publishes a long flat expression', async () => {
  expect((await publishTemplate(admin, calculate(`1${'+1'.repeat(4999)}`))).version).toBe(1);
});

test('stops at the first of millions of invalid items', async () => {
  const values = Object.fromEntries(repeat(700, index => [`field${index}`, repeat(5000, () => 0)]));

  const response = await sendForm(field, 'save', randomUUID(), values);

  expect(response.body.details.issues).toMatchObject([{ path: 'values.field0' }]);
});
