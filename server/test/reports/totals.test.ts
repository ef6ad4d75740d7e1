import type { Field } from '@triplicate/form-engine';
import { describe, expect, test } from 'vitest';
import { findAdditivePaths } from '../../src/reports/additiveInputs';
import { buildDefinition, saveForm } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';
import { createReportFixture } from './reportFixtures';

const server = await createTestServer();

const buildNumber = (id: string) => ({ id, label: id, type: 'number' as const, decimals: 2 });
const buildMoney = (id: string) => ({ ...buildNumber(id), isCurrency: true });
const buildAmount = (id: string, formula: string) => ({
  ...buildMoney(id),
  type: 'calculated' as const,
  formula,
});
const buildTable = (...columns: NonNullable<Field['columns']>) => ({
  id: 'parts',
  type: 'table' as const,
  columns,
});

const PARTS = buildTable(
  buildNumber('qty'),
  buildMoney('price'),
  buildAmount('amount', 'qty * price'),
);

describe('the columns that add up', () => {
  test.each([
    ['an expense', [buildMoney('fare')], ['fare']],
    [
      'meter readings',
      [
        buildNumber('start'),
        buildNumber('end'),
        { ...buildAmount('used', 'end - start'), isCurrency: false },
      ],
      [],
    ],
    ['a priced table', [PARTS], ['parts.amount', 'parts.qty']],
    ['a table without formulas', [buildTable(buildNumber('qty'), buildMoney('price'))], []],
    ['a table with a total', [buildTable({ ...buildNumber('kg'), showTotal: true })], ['parts.kg']],
    [
      'hours at a rate',
      [
        buildNumber('hours'),
        buildMoney('rate'),
        buildMoney('fee'),
        buildAmount('total', 'hours * rate + fee'),
      ],
      ['fee', 'hours', 'total'],
    ],
    [
      'a discounted unit price',
      [
        buildNumber('qty'),
        buildMoney('price'),
        buildMoney('off'),
        buildAmount('total', '(price - off) * qty'),
      ],
      ['total'],
    ],
    [
      'a tax rate',
      [
        buildMoney('net'),
        buildNumber('rate'),
        buildAmount('tax', 'net * rate'),
        buildAmount('gross', 'net + tax'),
      ],
      ['gross', 'net', 'tax'],
    ],
    ['an average', [buildNumber('guests'), buildAmount('each', '100 / guests')], []],
  ])('for %s', (_name, fields, expectedPaths) => {
    expect([...findAdditivePaths(buildDefinition(fields), [])].sort()).toEqual(expectedPaths);
  });

  test('include the quantity of an invoice line and not its unit price', async () => {
    const org = await createReportFixture(
      server,
      buildDefinition([{ id: 'customer' }, buildNumber('hours'), buildMoney('rate')]),
    );
    const line = {
      kind: 'field',
      description: 'Labour',
      quantityFieldId: 'hours',
      unitPriceFieldId: 'rate',
      fixedUnitPrice: null,
    };
    const invoiceMapping = { customerNameFieldId: 'customer', lineSources: [line] };
    await getSuccessBody(
      org.admin.post('/output-formats', {
        name: 'Invoice',
        kind: 'invoice',
        templateId: org.template.id,
        invoiceMapping,
      }),
    );
    await org.submitWith({ hours: '2', rate: '60' });

    expect((await org.previewReport(['number.hours', 'number.rate'])).totals).toEqual(['2', null]);
  });

  test('exclude unit prices from a report with one line per row', async () => {
    const org = await createReportFixture(server, buildDefinition([PARTS]));
    await org.submitWith({
      parts: ['a', 'b'].map(id => ({ id, cells: { qty: '2', price: '5' } })),
    });

    const { totals } = await org.previewReport(
      ['number.parts.qty', 'number.parts.price', 'number.parts.amount'],
      { tableFieldId: 'parts' },
    );

    expect(totals).toEqual(['4', null, '£20.00']);
  });
});

describe('a returned form', () => {
  const STATUSES = { statuses: ['completed', 'returned'] };

  /** One completed form with a repair of 100, and one that was returned and changed to `values`. */
  async function createReturnedForm(values) {
    const definition = buildDefinition([{ id: 'damage', type: 'checkbox' }]);
    const { fields } = buildDefinition([buildMoney('repair'), PARTS]).sections[0];
    definition.sections.push({ id: 'repairs', title: 'Repairs', showIf: 'damage = yes', fields });
    const org = await createReportFixture(server, definition);
    await org.submitWith({ damage: true, repair: '100' });
    const id = await org.submitWith({ damage: true, repair: '400' }, { status: 'assigned' });
    await saveForm(org.field, org.template, values, { id, syncRev: 1 });
    return org;
  }

  test('adds its visible values to the totals', async () => {
    const org = await createReturnedForm({ damage: true, repair: '400' });

    expect((await org.previewReport(['number.repair'], STATUSES)).totals).toEqual(['£500.00']);
  });

  test('adds no hidden value to the totals', async () => {
    const org = await createReturnedForm({ repair: '400' });

    expect((await org.previewReport(['number.repair'], STATUSES)).totals).toEqual(['£100.00']);
  });

  test('adds no invalid number to the totals', async () => {
    const org = await createReturnedForm({ damage: true, repair: { invalidText: '1,.2' } });

    expect((await org.previewReport(['number.repair'], STATUSES)).totals).toEqual(['£100.00']);
  });

  test('exports no hidden value', async () => {
    const org = await createReturnedForm({ repair: '400' });

    expect(await org.exportRecords(['form.status', 'number.repair'], STATUSES)).toContainEqual([
      'Returned',
      '',
    ]);
  });

  test('has no lines for the rows of a hidden table', async () => {
    const org = await createReturnedForm({
      parts: ['a', 'b'].map(id => ({ id, cells: { qty: '2' } })),
    });

    const preview = await org.previewReport(['number.parts.qty'], {
      ...STATUSES,
      tableFieldId: 'parts',
    });

    expect(preview).toMatchObject({ formCount: 2, lineCount: 2, totals: [null] });
  });
});
