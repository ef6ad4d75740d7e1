import { expect, test } from 'vitest';
import { createCellFormatter } from '../../src/reports/formatCell';

const formatCell = createCellFormatter({ locale: 'en-GB', currency: 'GBP' });

test.each([
  ['49.50', '49.50'],
  ['1200', '1,200'],
  ['-1.005', '-1.005'],
])('formats the number %s with its own decimals', (cell, expectedText) => {
  expect(formatCell(cell, { type: 'number', isCurrency: false })).toBe(expectedText);
});
