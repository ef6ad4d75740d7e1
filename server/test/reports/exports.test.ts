import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { organisations } from '../../src/organisations/tables';
import { readPdfText } from '../outputs/renderFixtures';
import { createTestServer } from '../support/testServer';
import { createReportFixture, TOTAL_OF_AMOUNT, type ReportFixture } from './reportFixtures';

const server = await createTestServer();

let org: ReportFixture;
beforeEach(async () => {
  org = await createReportFixture(server);
});

describe('CSV', () => {
  test.each([
    ['=1+1', '"\t=1+1"'],
    ['+44 113 496', '"\t+44 113 496"'],
    ['00123', '"\t00123"'],
    ['1-2', '"\t1-2"'],
    ['Müller, "Süd"\nHaus', '"Müller, ""Süd""\nHaus"'],
    ['£5', '"\t£5"'],
    ['MARCH1', '"\tMARCH1"'],
    ['1 March 2027', '"\t1 March 2027"'],
    ['10:30 AM', '"\t10:30 AM"'],
    ['2027-03-01T10:00:00', '"\t2027-03-01T10:00:00"'],
    ['May', 'May'],
    ['WO-2041', 'WO-2041'],
    ['14 Mill Lane', '14 Mill Lane'],
  ])('writes the text %j so that Excel keeps it', async (customer, expectedField) => {
    await org.submitWith({ customer, amount: '-5.25' });

    const { bytes } = await org.exportReport('csv', ['text.customer', 'number.amount']);

    expect(bytes.toString()).toBe(`\uFEFFcustomer,amount\r\n${expectedField},-5.25\r\n`);
  });

  test('uses semicolons and decimal commas in a locale with decimal commas', async () => {
    await server.db
      .update(organisations)
      .set({ locale: 'de-DE' })
      .where(eq(organisations.id, org.id));
    await org.submitWith({ customer: 'Süd', amount: '-5.25' });

    const { bytes } = await org.exportReport('csv', ['text.customer', 'number.amount']);

    expect(bytes.toString()).toContain('Süd;-5,25');
  });

  test('continues after a batch in which no form has a selected status', async () => {
    await org.copyForm(
      await org.submitWith({ customer: 'Waiting' }, { status: 'awaitingApproval' }),
      600,
    );
    await org.submitWith({ customer: 'Done' });

    expect(await org.exportRecords(['text.customer'])).toEqual([['customer'], ['Done']]);
  });

  test('writes each form once when more than a batch share a submit time', async () => {
    await org.copyForm(await org.submitWith({ customer: 'Original' }), 1200);

    const customers = (await org.exportRecords(['text.customer'])).slice(1).flat();

    expect([customers.length, new Set(customers).size]).toEqual([1201, 1201]);
  });
});

describe('PDF', () => {
  test('prints the lines and the total', async () => {
    await org.submitWith({ customer: 'Łódź Mill', amount: '10.5' });
    await org.submitWith({ customer: 'Hotel', amount: '20' });

    const { bytes } = await org.exportReport(
      'pdf',
      ['text.customer', 'number.amount'],
      TOTAL_OF_AMOUNT,
    );

    expect(await readPdfText(bytes)).toMatch(/Łódź Mill 10\.5\s+Hotel 20\s+Total 30\.5/);
  });

  test('refuses more lines than its limit', async () => {
    await org.copyForm(await org.submitWith({ customer: 'Original' }), 2000);

    expect((await org.exportReport('pdf', ['text.customer'])).body).toMatchObject({
      code: 'reportTooLong',
      details: { limit: 2000 },
    });
  });
});
