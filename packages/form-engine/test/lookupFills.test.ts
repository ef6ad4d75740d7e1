import { expect, test } from 'vitest';
import { getLookupFills } from '../src/lookupFills';

const BINDING = {
  listId: 'list',
  valueColumn: 'Name',
  fills: [{ column: 'Detail', targetId: 'target' }],
};

function getFilledValue(columnType, cell, target) {
  const columns = [
    { name: 'Name', type: 'text' },
    { name: 'Detail', type: columnType },
  ];
  return getLookupFills(
    BINDING,
    columns,
    ['Valve', cell],
    [{ id: 'target', label: 'Target', ...target }],
  )[0].value;
}

test('copies a number column into a number field', () => {
  expect(getFilledValue('number', '38.50', { type: 'number' })).toBe('38.50');
});

test('marks ambiguous text as invalid in a number field', () => {
  expect(getFilledValue('text', '1.250', { type: 'number' })).toEqual({ invalidText: '1.250' });
});

test('keeps leading zeros in a text field', () => {
  expect(getFilledValue('text', '007', { type: 'text' })).toBe('007');
});

test('clears the target when the cell is empty', () => {
  expect(getFilledValue('text', '', { type: 'text' })).toBeNull();
});

test('selects an option by its label', () => {
  expect(
    getFilledValue('text', 'BOX', { type: 'option', options: [{ value: 'b', label: 'Box' }] }),
  ).toBe('b');
});

test('ticks a checkbox for yes', () => {
  expect(getFilledValue('text', 'Yes', { type: 'checkbox' })).toBe(true);
});

test('skips a column that the list lacks', () => {
  expect(
    getLookupFills(
      BINDING,
      [{ name: 'Name', type: 'text' }],
      ['Valve'],
      [{ id: 'target', type: 'text' }],
    ),
  ).toEqual([]);
});
