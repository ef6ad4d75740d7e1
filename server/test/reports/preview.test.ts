import { beforeEach, describe, expect, test } from 'vitest';
import { createTestServer } from '../support/testServer';
import { createReportFixture, TOTAL_OF_AMOUNT, type ReportFixture } from './reportFixtures';

const server = await createTestServer();

let org: ReportFixture;
beforeEach(async () => {
  org = await createReportFixture(server);
});

describe('preview', () => {
  test('adds decimals exactly', async () => {
    await org.submitWith({ amount: '9007199254740992.1' });
    await org.submitWith({ amount: '0.2' });

    expect((await org.previewReport(['number.amount'], TOTAL_OF_AMOUNT)).totals).toEqual([
      '9,007,199,254,740,992.3',
    ]);
  });

  test('treats the result of a text formula as text', async () => {
    await org.publishFields([{ id: 'grade', type: 'calculated', formula: '"007"' }]);
    await org.submitWith({});

    expect(await org.previewReport(['text.grade'])).toMatchObject({
      lines: [['007']],
      totals: [null],
    });
  });

  test('shows option labels and dates as people read them', async () => {
    await org.submitWith({ result: 'ok', visit: '2027-03-01' });

    expect((await org.previewReport(['text.result', 'date.visit'])).lines).toEqual([
      ['All good', '1 Mar 2027'],
    ]);
  });

  test('charts days without forms as zero', async () => {
    await org.submitWith({}, { submittedAt: new Date('2026-03-02T00:00:00Z') });

    const { chart } = await org.previewReport(['text.customer'], {
      period: 'custom',
      from: '2026-03-01',
      to: '2026-03-03',
    });

    expect(chart.buckets.map(bucket => bucket.formCount)).toEqual([0, 1, 0]);
  });
});

describe('one line per table row', () => {
  const COLUMN_KEYS = ['text.customer', 'number.amount', 'text.parts.name', 'number.parts.double'];

  beforeEach(async () => {
    const parts = [
      { id: 'a', cells: { name: 'Valve', qty: '1' } },
      { id: 'b', cells: { name: 'Pipe', qty: '3' } },
    ];
    await org.submitWith({ customer: 'Mill', amount: '100', parts });
    await org.submitWith({ customer: 'Hotel', amount: '50' });
  });

  test("repeats a form's text and writes its numbers once", async () => {
    expect((await org.exportRecords(COLUMN_KEYS, { tableFieldId: 'parts' })).slice(1)).toEqual([
      ['Mill', '100', 'Valve', '2'],
      ['Mill', '', 'Pipe', '6'],
      ['Hotel', '50', '', ''],
    ]);
  });

  test("counts a form's numbers once in the totals", async () => {
    expect(
      await org.previewReport(COLUMN_KEYS, { tableFieldId: 'parts', totalColumnKeys: COLUMN_KEYS }),
    ).toMatchObject({
      formCount: 2,
      lineCount: 3,
      totals: [null, '150', null, '8'],
    });
  });
});
