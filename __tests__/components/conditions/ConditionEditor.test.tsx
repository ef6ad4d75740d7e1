import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  compileTemplate,
  listExpressionInputs,
  validateCondition,
  type Field,
} from '@triplicate/form-engine';
import { useState } from 'react';
import { ConditionEditor } from '../../../src/components/conditions';
import { formatClauses, parseClauses } from '../../../src/components/conditions/clauses';
import { createNumberField } from '../../support/templateDrafts';

const fields: Field[] = [
  createNumberField('total', 0, 0),
  { ...createNumberField('urgent', 0, 1), type: 'checkbox' },
  { ...createNumberField('name', 0, 2), type: 'text' },
  {
    ...createNumberField('damage', 0, 3),
    type: 'option',
    options: [{ value: 'yes', label: 'Yes' }],
  },
];
const template = compileTemplate({
  signLockedFieldIds: [],
  sections: [{ id: 'main', title: '', fields }],
});
const inputs = listExpressionInputs({ template, kind: 'condition' });

function renderEditor(initialValue: string | null) {
  const result = { value: initialValue };
  function StatefulEditor() {
    const [value, setValue] = useState(initialValue);
    result.value = value;
    return <ConditionEditor template={template} value={value} onChange={setValue} />;
  }
  render(<StatefulEditor />);
  return result;
}

function addRule(label: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Add a rule' }));
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${label}`) }));
}

test.each([
  ['damage = yes', 'damage = "yes"'],
  ['total >= -1.5 OR urgent', 'total >= -1.5 OR urgent = "yes"'],
  ['name = "5"" pipe" AND total <> ""', 'name = "5"" pipe" AND total <> ""'],
])('shows %s as rules that mean the same', (condition, expected) => {
  expect(formatClauses(parseClauses(condition, inputs)!, inputs)).toBe(expected);
});

test.each(['total * 2 > 1', 'urgent OR total > 1 AND total < 9', 'total > total', 'missing > 1'])(
  'leaves %s to the formula mode',
  condition => {
    expect(parseClauses(condition, inputs)).toBeNull();
  },
);

test('builds a condition from two rules', () => {
  const result = renderEditor('damage = yes');

  addRule('total');
  fireEvent.changeText(screen.getByLabelText('Value'), '12,5');
  fireEvent.press(screen.getByRole('radio', { name: 'Any rule' }));

  expect(result.value).toBe('damage = "yes" OR total > 12.5');
});

test('never turns an ambiguous number into a valid rule', () => {
  const result = renderEditor('total > 1');

  fireEvent.changeText(screen.getByLabelText('Value'), '1,250');

  expect(validateCondition(template, result.value)).not.toBeNull();
});

test('names the unknown field of a formula', () => {
  renderEditor('total > limit');

  expect(screen.getByText('There is no field or option called “limit”.')).toBeTruthy();
});

test('recomputes the live result for a changed sample', () => {
  renderEditor('total * 2 > 10');

  fireEvent.press(screen.getByRole('button', { name: 'Change' }));
  fireEvent.changeText(screen.getByLabelText('Sample total'), '1');

  expect(screen.getByText('total 1 gives “No”')).toBeTruthy();
});
