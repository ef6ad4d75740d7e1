import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateAmounts, sumAmounts } from '../../src/outputs/invoices/calculateAmounts';

const RULES = { taxRate: '0', totalIncludesTax: false, adjustmentLabel: 'Discount' };

const createItem = (quantity: string, unitPrice: string) => ({
  description: 'Part',
  quantity,
  unitPrice,
});

test('rounds the total once, not each line', () => {
  const items = [createItem('0.5', '2.01'), createItem('0.5', '2.01')];

  expect(calculateAmounts(items, null, RULES).total).toBe('2.01');
});

test('rounds half up', () => {
  expect(calculateAmounts([createItem('1', '1.005')], null, RULES).total).toBe('1.01');
});

test('gives zero no sign', () => {
  expect(calculateAmounts([createItem('1', '-0.001')], null, RULES).total).toBe('0.00');
});

test('adds tax to the total', () => {
  const amounts = calculateAmounts([createItem('3', '33.33')], null, { ...RULES, taxRate: '17.5' });

  expect(amounts).toMatchObject({ total: '99.99', taxAmount: '17.50', amountDue: '117.49' });
});

test("bills the form's own total through an adjustment line", () => {
  const { lines, total } = calculateAmounts([createItem('12', '5.00')], '54.00', RULES);

  expect(lines[1]).toMatchObject({ description: 'Discount', amount: '-6.00', isAdjustment: true });
  expect(total).toBe('54.00');
});

test("adds no adjustment when the form's total agrees", () => {
  expect(calculateAmounts([createItem('12', '5.00')], '60.00', RULES).lines).toHaveLength(1);
});

test("does not tax a form's total that includes tax again", () => {
  const rules = { ...RULES, taxRate: '20', totalIncludesTax: true };

  const amounts = calculateAmounts([createItem('1', '83.33')], '99.99', rules);

  expect(amounts).toMatchObject({ total: '83.33', taxAmount: '16.66', amountDue: '99.99' });
});

const decimal = (divisor: number) =>
  fc.integer({ min: -1e6, max: 1e7 }).map(value => new Big(value).div(divisor).toFixed());
const anyAmounts = fc
  .tuple(
    fc.array(fc.tuple(decimal(100), decimal(1000)), { maxLength: 6 }),
    fc.option(decimal(100)),
    fc.boolean(),
  )
  .map(([pairs, formTotal, totalIncludesTax]) =>
    calculateAmounts(
      pairs.map(([quantity, unitPrice]) => createItem(quantity, unitPrice)),
      formTotal,
      { ...RULES, taxRate: '7.7', totalIncludesTax },
    ),
  );

test('printed amounts always add up to the total', () => {
  const property = fc.property(anyAmounts, ({ lines, roundingAmount, total }) =>
    sumAmounts([...lines.map(line => line.amount), roundingAmount]).eq(total),
  );

  expect(fc.check(property, { seed: 1, numRuns: 500 }).counterexample).toBeNull();
});

test('the total is always the rounded sum of quantity × unit price', () => {
  const property = fc.property(anyAmounts, ({ lines, total }) =>
    sumAmounts(lines.map(line => new Big(line.quantity).times(line.unitPrice)))
      .round(2, Big.roundHalfUp)
      .eq(total),
  );

  expect(fc.check(property, { seed: 1, numRuns: 500 }).counterexample).toBeNull();
});
