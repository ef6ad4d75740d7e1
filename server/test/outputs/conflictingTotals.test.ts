import type { FormValues, TemplateDefinition } from '@triplicate/form-engine';
import { describe, expect, test } from 'vitest';
import { formatDefinitionSchema } from '../../src/outputs/formatSchemas';
import { findConflictingTotal } from '../../src/outputs/invoices/findConflictingTotal';
import { serviceReport } from '../../src/starterTemplates/serviceReport';
import { buildDefinition } from '../support/fixtures';
import { buildInvoiceFormat } from '../workflows/workflowFixtures';
import { buildFormula, buildLine, buildNumber, type TestField } from './totalFixtures';

const REGIONAL = { locale: 'en-GB', timeZone: 'UTC', currency: 'GBP' };
const PARTS_LINE = {
  kind: 'table',
  tableFieldId: 'parts',
  descriptionColumnId: 'description',
  quantityColumnId: 'qty',
  unitPriceColumnId: 'unit_price',
};
const LABOUR_LINE = buildLine({ unitPriceFieldId: 'labour' });
const HOURS_LINE = buildLine({ quantityFieldId: 'hours', fixedUnitPrice: '60' });
const SUBTOTAL = buildFormula('Subtotal', 'SUM(parts.amount)');
const TOTAL = buildFormula('Total', 'SUM(parts.amount)');
const DISCOUNTED_TOTAL = buildFormula('Total', 'subtotal - discount');

const buildRow = (id: string, qty: string, price: string) => ({
  id,
  cells: { description: 'Seal', qty, unit_price: price, unit_cost: '30' },
});
const VALUES = {
  parts: [buildRow('a', '2', '50')],
  labour: '40',
  hours: '2',
  discount: '10',
  deposit: '30',
};

interface Options {
  mapping?: object;
  values?: FormValues;
  amountFormula?: string;
}

function findLabelIn(definition: TemplateDefinition, { mapping, values }: Options) {
  const format = buildInvoiceFormat(crypto.randomUUID(), 'labour');
  const { invoiceMapping } = formatDefinitionSchema.parse({
    ...format,
    name: 'Invoice',
    invoiceMapping: { ...format.invoiceMapping, lineSources: [PARTS_LINE], ...mapping },
  });
  const form = { definition, values: { ...VALUES, ...values } };
  return findConflictingTotal(form, invoiceMapping!, REGIONAL)?.input.label;
}

/** The label of the conflicting total of a form that bills 100.00 of parts by default. */
function findLabel(fields: TestField[], options: Options = {}) {
  const parts: TestField = {
    id: 'parts',
    type: 'table',
    columns: [
      { id: 'description', label: 'Description', type: 'text' },
      ...['Qty', 'Unit price', 'Unit cost'].map(buildNumber),
      buildFormula('Amount', options.amountFormula ?? 'qty * unit_price', { showTotal: true }),
      buildFormula('Outlay', 'qty * unit_cost'),
    ],
  };
  const numbers = ['Labour', 'Hours', 'Discount', 'Deposit'].map(buildNumber);
  return findLabelIn(buildDefinition([parts, ...numbers, ...fields]), options);
}

const billLines = (...lineSources: object[]) => ({ mapping: { lineSources } });
const buildRateLine = (quantityFieldId: string) =>
  buildLine({ quantityFieldId, unitPriceFieldId: 'labour' });
const WITH_TAX = { mapping: { taxRate: '20' } };

describe('finds a conflicting total', () => {
  test.each<[string, TestField[], Options?]>([
    ['with a discount', [SUBTOTAL, DISCOUNTED_TOTAL]],
    ['with a discount while the format adds tax', [SUBTOTAL, DISCOUNTED_TOTAL], WITH_TAX],
    ['that is discounted to zero', [SUBTOTAL, DISCOUNTED_TOTAL], { values: { discount: '100' } }],
    ['beside a subtotal', [SUBTOTAL, buildFormula('Total', 'SUM(parts.amount) * 0.9')]],
    ['with a charge that is not billed', [buildFormula('Total', 'SUM(parts.amount) + labour')]],
    ['with tax that the format lacks', [TOTAL, buildFormula('Total incl VAT', 'total * 1.2')]],
    ['with a label in another language', [SUBTOTAL, buildFormula('Gesamt', 'subtotal * 0.9')]],
    ['that includes tax by its label', [TOTAL, buildFormula('VAT inclusive total', 'total * 1.2')]],
    [
      'with a discount for paying early',
      [
        SUBTOTAL,
        buildNumber('Advance discount'),
        buildFormula('Total', 'subtotal - advance_discount'),
      ],
      { values: { advance_discount: '5' } },
    ],
    ['with a qualified label', [TOTAL, buildFormula('Total after discount', 'total * 0.4')]],
    [
      'that subtracts a discount and a deposit',
      [SUBTOTAL, buildFormula('Balance due', 'subtotal - discount - deposit')],
    ],
    ['that is still to be paid', [SUBTOTAL, buildFormula('Amount to be paid', 'subtotal * 0.4')]],
    [
      'whose label mentions the deposit',
      [SUBTOTAL, buildFormula('Total after deposit', 'subtotal - discount - deposit')],
    ],
    [
      'with a billed quantity that is labelled as paid',
      [buildNumber('Paid hours'), buildFormula('Total', 'paid_hours * labour * 0.9')],
      {
        ...billLines(buildRateLine('paid_hours')),
        values: { paid_hours: '2' },
      },
    ],
    [
      'that reads another quantity than the billed one',
      [buildNumber('Visits'), buildFormula('Total', 'visits * labour')],
      { ...billLines(buildRateLine('hours')), values: { visits: '3' } },
    ],
    [
      'that a margin reads',
      [SUBTOTAL, buildFormula('Margin', 'total - SUM(parts.outlay)'), DISCOUNTED_TOTAL],
    ],
    ['of hours at a fixed price', [buildFormula('Total', 'hours * 54')], billLines(HOURS_LINE)],
    [
      'that reads the inputs of a billed formula',
      [buildFormula('Work', 'labour * 2'), buildFormula('Total', 'labour * 2 - discount')],
      billLines(buildLine({ unitPriceFieldId: 'work' })),
    ],
  ])('%s', (_name, fields, options) => {
    expect(findLabel(fields, options)).toBe(fields.at(-1)?.label);
  });

  test('under a column that discounts each row', () => {
    expect(findLabel([], { amountFormula: 'qty * unit_price * 0.9' })).toBe('Amount');
  });
});

describe('finds no conflict', () => {
  test.each<[string, TestField[], Options?]>([
    ['without a total', []],
    ['with an unused discount', [SUBTOTAL, DISCOUNTED_TOTAL], { values: { discount: '0' } }],
    ['with a net total while the format adds tax', [TOTAL], WITH_TAX],
    ['with a gross total', [SUBTOTAL, buildFormula('Total', 'subtotal * 1.2')], WITH_TAX],
    ['with a tax amount', [TOTAL, buildFormula('Total VAT', 'total * 0.2')], WITH_TAX],
    ['with a balance after a deposit', [TOTAL, buildFormula('Amount due', 'total - deposit')]],
    [
      'with a calculated deposit',
      [
        TOTAL,
        buildFormula('Deposit due', 'total * 0.3'),
        buildFormula('Balance due', 'total - deposit_due'),
      ],
    ],
    [
      'if the format bills only the deposit',
      [TOTAL, buildFormula('Balance due', 'total - deposit')],
      billLines(buildLine({ unitPriceFieldId: 'deposit' })),
    ],
    [
      'with a balance after a table of payments',
      [
        TOTAL,
        { id: 'payments', type: 'table', columns: [buildNumber('Amount')] },
        buildFormula('Amount due', 'total - SUM(payments.amount)'),
      ],
      { values: { payments: [{ id: 'a', cells: { amount: '30' } }] } },
    ],
    ['with a margin', [TOTAL, buildFormula('Total margin', 'total - labour')]],
    ['with a cost from other prices', [TOTAL, buildFormula('Total cost', 'SUM(parts.outlay)')]],
    ['with a cost from the total', [TOTAL, buildFormula('Our cost', 'total * 0.7')]],
    ['with a small derived number', [TOTAL, buildFormula('Loyalty points', 'total / 10')]],
    ['with a percentage', [buildFormula('Score (%)', 'hours * 45')], billLines(HOURS_LINE)],
    ['with a total quantity', [buildFormula('Total', 'hours + 1')], billLines(HOURS_LINE)],
    [
      'with a total for each charge',
      [buildFormula('Parts total', 'SUM(parts.amount)'), buildFormula('Labour total', 'labour')],
      billLines(PARTS_LINE, LABOUR_LINE),
    ],
    [
      'with a total for each of two charges at one rate',
      [
        buildNumber('Travel'),
        buildFormula('Labour total', 'hours * labour'),
        buildFormula('Travel total', 'travel * labour'),
      ],
      { ...billLines(buildRateLine('hours'), buildRateLine('travel')), values: { travel: '1' } },
    ],
    [
      'with a balance whose label mentions the deposit',
      [TOTAL, buildFormula('Balance after deposit', 'total - deposit')],
    ],
    [
      'with a deposit whose label starts with a qualifier',
      [TOTAL, buildNumber('Less deposit'), buildFormula('Amount due', 'total - less_deposit')],
      { values: { less_deposit: '30' } },
    ],
    [
      'with a deposit that is still to be paid',
      [TOTAL, buildFormula('Deposit to be paid', 'total * 0.3')],
    ],
    [
      'if the format adds a fixed charge',
      [TOTAL],
      billLines(PARTS_LINE, buildLine({ fixedUnitPrice: '25' })),
    ],
    [
      'if the format bills the discount as a line',
      [SUBTOTAL, DISCOUNTED_TOTAL],
      billLines(PARTS_LINE, buildLine({ quantityFieldId: 'discount', fixedUnitPrice: '-1' })),
    ],
    [
      'if the format bills the discounted total as a line',
      [SUBTOTAL, buildFormula('Total', 'subtotal * 0.9')],
      billLines(buildLine({ unitPriceFieldId: 'total' })),
    ],
    [
      'with rounded rows',
      [TOTAL],
      { values: { parts: ['a', 'b', 'c'].map(id => buildRow(id, '0.5', '2.01')) } },
    ],
    [
      'with a total without decimals',
      [{ ...TOTAL, decimals: 0 }],
      { values: { parts: [buildRow('a', '1', '99.6')] } },
    ],
  ])('%s', (_name, fields, options) => {
    expect(findLabel(fields, options)).toBeUndefined();
  });

  test('with a hidden total', () => {
    const definition = buildDefinition([buildNumber('Labour')]);
    const [section] = buildDefinition([buildFormula('Total', 'labour * 0.9')]).sections;
    definition.sections.push({ ...section, id: 'bulk', showIf: 'labour > 1000' });

    expect(findLabelIn(definition, billLines(LABOUR_LINE))).toBeUndefined();
  });

  test('in the starter service report', () => {
    expect(findLabelIn(serviceReport, WITH_TAX)).toBeUndefined();
  });
});
