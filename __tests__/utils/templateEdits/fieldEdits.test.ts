import { validateTemplate } from '@triplicate/form-engine';
import {
  addColumn,
  addField,
  changeFieldType,
  createField,
  deleteInput,
  duplicateField,
  relabelInput,
  updateInput,
} from '../../../src/utils/templateEdits/fieldEdits';
import { createName } from '../../../src/utils/templateEdits/names';
import { deleteOption, relabelOption } from '../../../src/utils/templateEdits/optionEdits';
import { findUsages } from '../../../src/utils/templateEdits/references';
import {
  createBlankDefinition,
  duplicateSection,
} from '../../../src/utils/templateEdits/sectionEdits';
import { findField } from '../../../src/utils/templateEdits/selection';
import { timesheet } from '../../support/templateDrafts';

const blank = createBlankDefinition();

test.each([
  ['Unit price (£)', 'unit_price'],
  ['Größe', 'große'],
  ['2nd visit', 'field_2nd_visit'],
  ['And', 'field_and'],
  ['__proto__', 'proto'],
  ['?', 'field'],
  ['Taken', 'taken_2'],
])('derives from the label "%s" the name %s', (label, expected) => {
  expect(createName(label, new Set(['taken']))).toBe(expected);
});

test('renames a new field with its label and keeps formulas working', () => {
  const { definition } = relabelInput(timesheet, { fieldId: 'rate' }, 'Day rate', blank);

  expect(findField(definition, 'total')?.formula).toBe('hours * day_rate');
});

test('keeps the id of a saved field when its label changes', () => {
  const { definition } = relabelInput(timesheet, { fieldId: 'rate' }, 'Day rate', timesheet);

  expect(findField(definition, 'rate')?.label).toBe('Day rate');
});

test('renames a new column with its label', () => {
  const withTable = addField(blank, createField(blank, 'table'), null);
  const { definition, columnId } = addColumn(withTable, 'table', 'number');

  const { path } = relabelInput(definition, { fieldId: 'table', columnId }, 'Price', blank);

  expect(path).toEqual({ fieldId: 'table', columnId: 'price' });
});

test('lists what uses a field', () => {
  expect(findUsages(timesheet, [{ fieldId: 'rate' }])).toEqual([
    'The formula of “total”',
    'The name of the form in lists',
    'The follow-up form',
  ]);
});

test('leaves only the broken formula as a problem after a deletion', () => {
  expect(validateTemplate(deleteInput(timesheet, { fieldId: 'rate' }))).toMatchObject([
    { code: 'unknownName', fieldId: 'total' },
  ]);
});

test('locks the copy of a locked field', () => {
  const { definition } = duplicateField(timesheet, findField(timesheet, 'rate')!);

  expect(definition.signLockedFieldIds).toEqual(['rate', 'rate_2']);
});

test('points the formulas of a copied section at the copied fields', () => {
  const { definition } = duplicateSection(timesheet, timesheet.sections[0]);

  expect(findField(definition, 'total_2')?.formula).toBe('hours_2 * rate_2');
});

test('drops the formula when a calculated field becomes text', () => {
  expect(findField(changeFieldType(timesheet, 'total', 'text'), 'total')?.formula).toBeUndefined();
});

describe('options', () => {
  const path = { fieldId: 'option_list' };
  const option = { value: 'yes', label: 'Yes' };
  const definition = updateInput(
    addField(timesheet, createField(timesheet, 'option'), null),
    path,
    {
      defaultValue: 'yes',
    },
  );

  test('moves the value and the default along with a new label', () => {
    expect(
      findField(relabelOption(definition, path, option, 'Good', blank), 'option_list'),
    ).toMatchObject({
      options: [{ value: 'good', label: 'Good' }, { value: 'no' }],
      defaultValue: 'good',
    });
  });

  test('keeps a value that a rule compares with', () => {
    const withRule = updateInput(
      definition,
      { fieldId: 'miles' },
      { requiredIf: 'option_list = "yes"' },
    );

    const field = findField(relabelOption(withRule, path, option, 'Good', blank), 'option_list');

    expect(field?.options?.[0]).toEqual({ value: 'yes', label: 'Good' });
  });

  test('clears the default when its option is deleted', () => {
    expect(
      findField(deleteOption(definition, path, 'yes'), 'option_list')?.defaultValue,
    ).toBeNull();
  });
});
