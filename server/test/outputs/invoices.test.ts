import { and, asc, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { formEvents } from '../../src/forms/tables';
import { createFormOutputs } from '../../src/outputs';
import { invoices } from '../../src/outputs/tables';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';
import { createOutputFixture } from './outputFixtures';
import { readPageTexts, readPdfText } from './renderFixtures';

const server = await createTestServer();

const listInvoices = (orgId: string) =>
  server.db
    .select()
    .from(invoices)
    .where(eq(invoices.orgId, orgId))
    .orderBy(asc(invoices.sequence));

const listNumbers = async (orgId: string) =>
  (await listInvoices(orgId)).map(invoice => invoice.number);

async function createInvoicingFixture(formatOverrides = {}) {
  const fixture = await createOutputFixture(server);
  await fixture.routeToFormats([{ ...fixture.invoiceFormat, ...formatOverrides }]);
  return fixture;
}

test('gives fifty concurrent approvals fifty consecutive numbers', async () => {
  const fixture = await createOutputFixture(server);
  await fixture.routeToFormats([fixture.invoiceFormat], { approverId: fixture.manager.id });
  await Promise.all(Array.from({ length: 50 }, () => fixture.submit({ hours: '1' })));
  const approvals: { id: string }[] = await fixture.getApprovals();

  await Promise.all(
    approvals.map(({ id }) =>
      getSuccessBody(fixture.manager.post(`/approvals/${id}/decision`, { decision: 'approved' })),
    ),
  );

  expect(await listNumbers(fixture.id)).toEqual(
    Array.from({ length: 50 }, (_, index) => `INV-${String(index + 1).padStart(4, '0')}`),
  );
});

test('numbers each organisation from 1', async () => {
  const [first, second] = [await createInvoicingFixture(), await createInvoicingFixture()];
  await first.submit({ hours: '1' });

  await second.submit({ hours: '1' });

  expect(await listNumbers(second.id)).toEqual(['INV-0001']);
});

test('leaves no gap after a distribution that rolls back', async () => {
  const fixture = await createOutputFixture(server);
  const { id: formId } = await fixture.submit({ hours: '1' });
  const formatIds = await fixture.routeToFormats([fixture.invoiceFormat]);
  const failedDistribution = server.db.transaction(async transaction => {
    await createFormOutputs(transaction, { formId, formatIds, fieldRecipients: [] });
    transaction.rollback();
  });
  await expect(failedDistribution).rejects.toThrow('Rollback');

  await fixture.submit({ hours: '1' });

  expect(await listNumbers(fixture.id)).toEqual(['INV-0001']);
});

test('allocates no number for a preview', async () => {
  const fixture = await createOutputFixture(server);
  const [formatId] = await fixture.routeToFormats([fixture.invoiceFormat], {
    approverId: fixture.manager.id,
  });
  const { id } = await fixture.submit({ hours: '1' });

  await getSuccessBody(fixture.manager.get(`/forms/${id}/preview?formatId=${formatId}`));

  expect(await listNumbers(fixture.id)).toEqual([]);
});

test('prints a rounding line, so that the printed lines add up to the total', async () => {
  const fixture = await createInvoicingFixture();
  const parts = ['a', 'b'].map(id => ({ id, cells: { name: 'Seal', qty: '0.5', price: '2.01' } }));

  const text = await readPdfText(await fixture.submitAndDownload({ parts }));

  expect(text).toContain(
    'Seal 0.5 $2.01 $1.01 Seal 0.5 $2.01 $1.01 Rounding -$0.01 Amount due $2.01',
  );
});

test('prints the adjustment to the total that the customer signed', async () => {
  const fixture = await createInvoicingFixture();

  const text = await readPdfText(await fixture.submitAndDownload({ hours: '2', agreed: '108' }));

  expect(text).toContain(
    'Labour 2 $60.00 $120.00 Adjustment to agreed total -$12.00 Amount due $108.00',
  );
});

test('bills no line whose quantity is empty', async () => {
  const fixture = await createInvoicingFixture();

  await fixture.submit({ hours: '1', parts: [{ id: 'a', cells: { name: 'Seal', price: '5' } }] });

  expect((await listInvoices(fixture.id))[0].content.lines).toMatchObject([
    { description: 'Labour' },
  ]);
});

test.each([{}, { hours: '0', agreed: '0' }])('takes no number for the answers %j', async values => {
  const fixture = await createInvoicingFixture();

  await fixture.submit(values);

  expect(await listNumbers(fixture.id)).toEqual([]);
});

test('sends only the other formats of a form without charges', async () => {
  const fixture = await createOutputFixture(server);
  const target = await fixture.createTarget({ kind: 'email', addresses: ['ann@example.test'] });
  await fixture.routeToFormats([fixture.invoiceFormat, { name: 'Report' }], {
    targetIds: [target.id],
  });

  const { id } = await fixture.submit({});

  expect(await fixture.getDeliveries(id)).toMatchObject([{ formatName: 'Report' }]);
});

test('records in the history that a form had nothing to invoice', async () => {
  const fixture = await createInvoicingFixture();

  const { id } = await fixture.submit({});

  const [event] = await server.db
    .select()
    .from(formEvents)
    .where(and(eq(formEvents.formId, id), eq(formEvents.kind, 'distributed')));
  expect(event.details).toMatchObject({ isInvoiceSkipped: true });
});

test('invoices charges that are discounted to zero', async () => {
  const fixture = await createInvoicingFixture();

  await fixture.submit({ hours: '1', agreed: '0' });

  expect(await listNumbers(fixture.id)).toEqual(['INV-0001']);
});

test('prints no adjustment when the printed lines add up to the signed total', async () => {
  const fixture = await createInvoicingFixture();
  const parts = ['a', 'b'].map(id => ({ id, cells: { name: 'Seal', qty: '0.5', price: '2.01' } }));

  const text = await readPdfText(await fixture.submitAndDownload({ parts, agreed: '2.02' }));

  expect(text).toContain('Seal 0.5 $2.01 $1.01 Amount due $2.02');
});

test('merges the existing invoices of a work order without billing again', async () => {
  const fixture = await createInvoicingFixture({ mergeByWorkOrder: true });
  await fixture.submit({ job: 'WO-1', hours: '1' });

  const pageTexts = await readPageTexts(
    await fixture.submitAndDownload({ job: 'WO-1', hours: '2' }),
  );

  expect(await listNumbers(fixture.id)).toEqual(['INV-0001', 'INV-0002']);
  expect(pageTexts).toEqual([
    expect.stringContaining('Total invoiced $180.00'),
    expect.stringMatching(/INV-0001.*Amount due \$60\.00/),
    expect.stringMatching(/INV-0002.*Amount due \$120\.00/),
  ]);
});
