import { expect, test } from 'vitest';
import {
  applyFieldChange,
  createTableRow,
  evaluateForm,
  getColumnTotal,
  getFieldState,
  getFieldValue,
  getInvalidFieldIds,
  getMissingFieldIds,
  setTableCell,
} from '../src';
import { createColumn, createField, createFormula, createTemplate, partsTable } from './builders';

const template = createTemplate([partsTable, createFormula('total', 'SUM(parts.amount)')]);
const rows = [
  { id: 'row1', cells: { qty: '2', price: '1.50' } },
  { id: 'row2', cells: { qty: '3', price: '10' } },
];
const state = evaluateForm(template, { parts: rows });

test('evaluates a column formula for each row', () => {
  expect(getFieldValue(state, 'parts')).toMatchObject([
    { cells: { amount: '3.00' } },
    { cells: { amount: '30.00' } },
  ]);
});

test('updates SUM of a column after a cell edit', () => {
  const next = applyFieldChange(template, state, 'parts', setTableCell(rows, 'row1', 'qty', '4'));

  expect(getFieldValue(next, 'total')).toBe('36.00');
});

test('keeps the identity of a row that did not change', () => {
  const next = applyFieldChange(template, state, 'parts', setTableCell(rows, 'row1', 'qty', '4'));

  expect(getFieldState(next, 'parts').rows[1]).toBe(getFieldState(state, 'parts').rows[1]);
});

test('totals a column without rounding', () => {
  expect(getColumnTotal(state, 'parts', 'price')).toBe('11.5');
});

test('counts a table with an empty required cell as missing', () => {
  const parts = setTableCell(rows, 'row2', 'qty', null);

  expect(getMissingFieldIds(evaluateForm(template, { parts }))).toEqual(['parts']);
});

test('counts a table with a malformed cell as invalid', () => {
  const parts = setTableCell(rows, 'row2', 'qty', { invalidText: '1,.2' });

  expect(getInvalidFieldIds(evaluateForm(template, { parts }))).toEqual(['parts']);
});

test('lets a column read a total of another column', () => {
  const share = createColumn('share', 'calculated', { formula: 'qty / total' });
  const shareTemplate = createTemplate([
    createField('parts', 'table', { columns: [createColumn('qty', 'number'), share] }),
    createFormula('total', 'SUM(parts.qty)'),
  ]);

  expect(getFieldValue(evaluateForm(shareTemplate, { parts: rows }), 'parts')).toMatchObject([
    { cells: { share: '0.40' } },
    { cells: { share: '0.60' } },
  ]);
});

test('creates a row with the default values of its columns', () => {
  const columns = [createColumn('day', 'date', { defaultValue: 'today' })];

  expect(createTableRow(createField('log', 'table', { columns }), 'row1', '2027-03-01')).toEqual({
    id: 'row1',
    cells: { day: '2027-03-01' },
  });
});
