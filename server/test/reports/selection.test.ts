import { beforeEach, describe, expect, test } from 'vitest';
import { saveForm } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { createReportFixture, TOTAL_OF_AMOUNT, type ReportFixture } from './reportFixtures';

const server = await createTestServer();

let org: ReportFixture;
beforeEach(async () => {
  org = await createReportFixture(server);
});

describe('selection', () => {
  test("selects days in the organisation's time zone", async () => {
    await org.submitWith(
      { customer: 'February' },
      { submittedAt: new Date('2026-02-28T10:59:59Z') },
    );
    await org.submitWith({ customer: 'March' }, { submittedAt: new Date('2026-02-28T11:00:00Z') });
    await org.submitWith(
      { customer: 'Next day' },
      { submittedAt: new Date('2026-03-01T11:00:00Z') },
    );

    const records = await org.exportRecords(['form.submittedAt', 'text.customer'], {
      period: 'custom',
      from: '2026-03-01',
      to: '2026-03-01',
    });

    expect(records.slice(1)).toEqual([['2026-03-01 00:00', 'March']]);
  });

  test('includes only the selected statuses', async () => {
    await org.submitWith({ customer: 'Done' });
    await org.submitWith({ customer: 'Waiting' }, { status: 'awaitingApproval' });

    expect(
      (await org.previewReport(['text.customer'], { statuses: ['awaitingApproval'] })).lines,
    ).toEqual([['Waiting']]);
  });

  test('never includes a draft or a dismissed duplicate', async () => {
    await saveForm(org.field, org.template, { customer: 'Draft' });
    await org.submitWith(
      { customer: 'Duplicate' },
      { status: 'submitted', duplicateStatus: 'dismissed' },
    );

    const preview = await org.previewReport(['text.customer'], {
      statuses: ['completed', 'awaitingApproval', 'returned', 'possibleDuplicate'],
    });

    expect(preview.formCount).toBe(0);
  });

  test("refuses another organisation's template", async () => {
    const otherOrg = await server.createOrganisation();

    expect(
      (await otherOrg.admin.post('/reports/preview', org.buildReport(['text.customer']))).status,
    ).toBe(404);
  });

  test('refuses a table column without its table', async () => {
    expect((await org.previewReport(['number.parts.qty'])).code).toBe('unknownReportColumn');
  });
});

describe('template versions', () => {
  test('keeps a relabelled field in one column under its newest label', async () => {
    await org.submitWith({ customer: 'Old' });
    await org.publishFields([{ id: 'customer', label: 'Client' }]);
    await org.submitWith({ customer: 'New' });

    expect(await org.exportRecords(['text.customer'])).toEqual([['Client'], ['Old'], ['New']]);
  });

  test('does not add a field that has become text to its earlier total', async () => {
    await org.submitWith({ amount: '10' });
    await org.publishFields([{ id: 'amount' }]);
    await org.submitWith({ amount: '500' });

    expect(
      (await org.previewReport(['number.amount', 'text.amount'], TOTAL_OF_AMOUNT)).totals,
    ).toEqual(['10', null]);
  });
});
