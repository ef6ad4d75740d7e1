import { expect, test } from 'vitest';
import {
  describeCondition,
  evaluateCondition,
  evaluateForm,
  formatFieldValue,
  getReferencedFieldIds,
  getReferencedOptions,
} from '../src';
import {
  createField,
  createFormula,
  createSection,
  createTemplate,
  damageField,
  partsTable,
} from './builders';

const template = createTemplate([
  createSection('main', [
    createField('qty', 'number', { label: 'Quantity' }),
    createField('due', 'date', { label: 'Due' }),
    createField('urgent', 'checkbox', { label: 'Urgent' }),
    createFormula('total', 'qty * 2', { label: 'Total' }),
    { ...damageField, label: 'Damage' },
    partsTable,
  ]),
  createSection('details', [createFormula('surcharge', 'qty * 3')], 'damage = yes'),
]);

test.each([
  ['', {}, true],
  ['total > 10', { qty: '6' }, true],
  ['qty > 10', {}, false],
  ['total > 10', {}, 'undecided'],
  ['SUM(total, 1) > 10', {}, 'undecided'],
  ['SUM(parts.amount) > 10', { parts: [{ id: 'row1', cells: { qty: '1' } }] }, 'undecided'],
  ['total = ""', {}, true],
  ['surcharge > 10', {}, false],
  ['removed > 10', {}, 'undecided'],
  ['damage = yes AND removed > 10', { damage: 'no' }, false],
  ['removed > 10 OR damage = yes', { damage: 'yes' }, true],
])('evaluates the route condition "%s" with %j as %s', (condition, values, expected) => {
  expect(evaluateCondition(evaluateForm(template, values), condition)).toBe(expected);
});

test.each([
  [null, 'Always'],
  [
    'total > 1000 AND damage = yes',
    `Total is more than ${(1000).toLocaleString()} and Damage is YES`,
  ],
  ['urgent = no OR qty <> ""', 'Urgent is not ticked or Quantity is filled in'],
  ['(qty + 1) * 2 >= 4', '(Quantity + 1) × 2 is at least 4'],
])('describes %s', (condition, expected) => {
  expect(describeCondition(template, condition)).toBe(expected);
});

test('describes a date as its field displays it', () => {
  const dateText = formatFieldValue({ id: 'due', label: 'Due', type: 'date' }, '2027-03-01');

  expect(describeCondition(template, 'due < "2027-03-01"')).toBe(`Due is before ${dateText}`);
});

test('lists referenced fields without option values', () => {
  expect(getReferencedFieldIds(template, 'damage = yes AND SUM(parts.qty) > qty')).toEqual([
    'damage',
    'parts',
    'qty',
  ]);
});

test('lists bare and quoted option values', () => {
  expect(getReferencedOptions(template, 'damage = yes OR "no" = damage')).toEqual([
    { fieldId: 'damage', value: 'yes' },
    { fieldId: 'damage', value: 'no' },
  ]);
});
