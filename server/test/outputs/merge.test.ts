import { expect, test } from 'vitest';
import { createTestServer } from '../support/testServer';
import { createOutputFixture, CUSTOMER_LIST_FORMAT } from './outputFixtures';
import { readPdfText } from './renderFixtures';

const server = await createTestServer();

const MERGED_LIST_FORMAT = { ...CUSTOMER_LIST_FORMAT, mergeByWorkOrder: true };

async function createMergeFixture(format: object = MERGED_LIST_FORMAT) {
  const fixture = await createOutputFixture(server);
  await fixture.routeToFormats([format]);
  return fixture;
}

test('gives concurrent forms of one work order a last revision that holds them all', async () => {
  const fixture = await createMergeFixture();
  const customers = Array.from({ length: 12 }, (_, index) => `C${index}`);

  const forms = await Promise.all(
    customers.map(customer => fixture.submit({ customer, job: 'WO-1' })),
  );

  const outputs: { id: string; revision: number }[] = await fixture.listOutputs(forms[0].id);
  const lastRevision = outputs.find(output => output.revision === customers.length);
  const mergedCustomers = String(await fixture.downloadOutput(lastRevision!.id)).split(',');
  expect(mergedCustomers.sort()).toEqual(customers.sort());
});

test('compares work orders without case or surrounding spaces', async () => {
  const fixture = await createMergeFixture();
  await fixture.submit({ customer: 'A', job: ' wo-1 ' });
  await fixture.submit({ customer: 'Other', job: 'WO-2' });

  expect(String(await fixture.submitAndDownload({ customer: 'B', job: 'WO-1' }))).toBe('A,B');
});

test('never merges blank work orders', async () => {
  const fixture = await createMergeFixture();
  await fixture.submit({ customer: 'A', job: ' ' });

  expect(String(await fixture.submitAndDownload({ customer: 'B', job: ' ' }))).toBe('B');
});

test("never merges another organisation's forms", async () => {
  await (await createMergeFixture()).submit({ customer: 'A', job: 'WO-1' });
  const fixture = await createMergeFixture();

  expect(String(await fixture.submitAndDownload({ customer: 'B', job: 'WO-1' }))).toBe('B');
});

test('leaves out a form that still awaits approval', async () => {
  const fixture = await createOutputFixture(server);
  const { id } = await fixture.createFormat(MERGED_LIST_FORMAT);
  await fixture.saveRoutes(
    { condition: 'hours > 8', approverId: fixture.manager.id },
    { outputFormatIds: [id] },
  );
  await fixture.submit({ customer: 'A', job: 'WO-1', hours: '9' });

  expect(String(await fixture.submitAndDownload({ customer: 'B', job: 'WO-1' }))).toBe('B');
});

test('keeps the forms of a revision that is rendered after a later one exists', async () => {
  const fixture = await createMergeFixture();
  const first = await fixture.submit({ customer: 'A', job: 'WO-1' });
  await fixture.submit({ customer: 'B', job: 'WO-1' });

  const [firstRevision] = await fixture.listOutputs(first.id);

  expect(String(await fixture.downloadOutput(firstRevision.id))).toBe('A');
});

test.each([
  ['pdf', readPdfText],
  ['xml', String],
])('merges kind %s', async (kind, readText) => {
  const fixture = await createMergeFixture({ kind, mergeByWorkOrder: true });
  await fixture.submit({ note: 'first visit', job: 'WO-1' });

  const file = await fixture.submitAndDownload({ note: 'second visit', job: 'WO-1' });

  expect(await readText(file)).toMatch(/first visit.*second visit/s);
});

test('hides a merged output from a user who may not read all of its forms', async () => {
  const fixture = await createMergeFixture();
  await fixture.submit({ job: 'WO-1' }, await fixture.addUser('field'));
  const { id } = await fixture.submit({ job: 'WO-1' });
  const [output] = await fixture.listOutputs(id);

  expect(await fixture.listOutputs(id, fixture.field)).toEqual([]);
  expect((await fixture.field.get(`/outputs/${output.id}/file`)).status).toBe(404);
});

async function sendToFormAddress(format: object, formValues: Record<string, string>[]) {
  const fixture = await createOutputFixture(server);
  await fixture.routeToTarget(
    { kind: 'email', addresses: ['office@example.test'], recipientFieldId: 'email' },
    { format },
  );
  let formId = '';
  for (const values of formValues) {
    formId = (await fixture.submit({ job: 'WO-1', ...values })).id;
  }
  const outputs: { id: string; recipientAddress: string | null }[] =
    await fixture.listOutputs(formId);
  const entries = outputs.map(async ({ id, recipientAddress }) => [
    recipientAddress ?? 'office',
    String(await fixture.downloadOutput(id)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

test('gives an address from a form only the forms that name that address', async () => {
  const filesByRecipient = await sendToFormAddress(MERGED_LIST_FORMAT, [
    { customer: 'A', email: 'Ann@Example.test' },
    { customer: 'B', email: 'joann@example.test', note: 'ann@example.test' },
    { customer: 'C', email: 'ann@example.test' },
  ]);

  expect(filesByRecipient).toEqual({ office: 'A,B,C', 'ann@example.test': 'A,C' });
});

test('never gives an address from a form the audit trail', async () => {
  const filesByRecipient = await sendToFormAddress(
    { kind: 'xml', settings: { includeAuditTrail: true } },
    [{ email: 'ann@example.test' }],
  );

  expect(filesByRecipient.office).toContain('<auditTrail>');
  expect(filesByRecipient['ann@example.test']).not.toContain('<auditTrail>');
});
