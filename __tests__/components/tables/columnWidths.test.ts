import { compileTemplate, evaluateForm, formatFieldValue } from '@triplicate/form-engine';
import { distributeWidth, getMinColumnWidths } from '../../../src/components/tables/columnWidths';
import { stackFields } from '../../../e2e/support/acceptanceTemplates';

function getWidths(tableWidth: number, weights: number[], minWidths: number[]): number[] {
  const fractions = distributeWidth(tableWidth, weights, minWidths);
  return fractions.map(fraction => Math.round(fraction * tableWidth));
}

test('keeps the weights while every number fits', () => {
  expect(getWidths(600, [4, 1, 1], [0, 60, 100])).toEqual([400, 100, 100]);
});

test('widens a column for its numbers at the cost of those with room to spare', () => {
  expect(getWidths(600, [4, 1, 1], [0, 100, 180])).toEqual([320, 100, 180]);
});

test('leaves a text column readable when the numbers cannot all fit', () => {
  expect(getWidths(600, [4, 1, 1], [0, 400, 400])).toEqual([72, 264, 264]);
});

test('reserves room for the longest cell, or for the total with its currency symbol', () => {
  const fields = stackFields([
    {
      id: 'parts',
      label: 'Parts',
      type: 'table',
      columns: [
        { id: 'name', label: 'Name', type: 'text' },
        { id: 'count', label: 'Count', type: 'number' },
        { id: 'price', label: 'Price', type: 'number', isCurrency: true, showTotal: true },
      ],
    },
  ]);
  const template = compileTemplate({
    sections: [{ id: 'stock', title: 'Stock', fields }],
    signLockedFieldIds: [],
  });
  const formState = evaluateForm(template, {
    parts: [
      { id: 'first', cells: { name: 'Condensate pump', count: '2', price: '123456787' } },
      { id: 'second', cells: { count: '1000', price: '0.5' } },
    ],
  });

  const minWidths = getMinColumnWidths(formState, 'parts', (input, value) =>
    formatFieldValue(input, value, { locale: 'en-GB', currency: 'GBP' }),
  );

  // "1,000" and "£123,456,787.50"
  expect(minWidths).toEqual([0, 74, 174]);
});
