import { describe, expect, test } from 'vitest';
import {
  compileTemplate,
  InvalidTemplateError,
  renameColumn,
  renameField,
  validateTemplate,
} from '../src';
import {
  createColumn,
  createDefinition,
  createField,
  createFormula,
  createOptions,
  createSection,
  damageField,
  partsTable,
  repairSections,
} from './builders';

describe('validateTemplate', () => {
  test('accepts a valid template', () => {
    expect(validateTemplate(createDefinition(repairSections))).toEqual([]);
  });

  test('names a cycle of formulas', () => {
    const fields = [createFormula('a', 'b'), createFormula('b', 'c'), createFormula('c', 'a')];

    expect(validateTemplate(createDefinition(fields))).toMatchObject([
      { code: 'circularReference', fieldId: 'a', property: 'formula', cycle: ['a', 'b', 'c'] },
    ]);
  });

  test('finds a section that depends on its own field', () => {
    const sections = [createSection('details', [damageField], 'damage = yes')];

    expect(validateTemplate(createDefinition(sections))).toMatchObject([
      { code: 'circularReference', sectionId: 'details', property: 'showIf' },
    ]);
  });

  test('finds an option that depends on its own field', () => {
    const options = [{ value: 'a', label: 'A', showIf: 'kind = ""' }];

    expect(
      validateTemplate(createDefinition([createField('kind', 'option', { options })])),
    ).toMatchObject([{ code: 'circularReference', optionValue: 'a' }]);
  });

  test.each([
    ['duplicateId', [createField('a', 'text'), createField('a', 'text')]],
    ['invalidId', [createField('__proto__', 'text')]],
    ['noFields', []],
    ['missingLabel', [createField('a', 'text', { label: ' ' })]],
    ['missingFormula', [createField('a', 'calculated')]],
    ['missingOptions', [createField('a', 'option')]],
    ['duplicateOption', [createField('a', 'option', { options: createOptions('x', 'x') })]],
    ['missingColumns', [createField('a', 'table')]],
    ['invalidDecimals', [createFormula('a', '1', { decimals: -1 })]],
    ['invalidRange', [createField('a', 'number', { min: 2, max: 1 })]],
    ['invalidDefaultValue', [createField('a', 'number', { defaultValue: '5', max: 1 })]],
    ['invalidLayout', [createField('a', 'text', { layout: { x: 8, y: 0, w: 6, h: 1 } })]],
    ['tooManyFields', Array.from({ length: 5001 }, (_, i) => createField(`f${i}`, 'text'))],
  ])('reports %s', (code, fields) => {
    expect(validateTemplate(createDefinition(fields))).toMatchObject([{ code }]);
  });

  test.each([
    { signLockedFieldIds: ['missing'] },
    { titleFieldId: 'signature' },
    { prefillMap: { signature: 'signature' } },
  ])('reports the unusable reference in %j', properties => {
    expect(validateTemplate(createDefinition(repairSections, properties))).toMatchObject([
      { code: 'invalidReference' },
    ]);
  });
});

test('compileTemplate throws for a broken formula', () => {
  expect(() => compileTemplate(createDefinition([createFormula('a', '1 +')]))).toThrow(
    InvalidTemplateError,
  );
});

describe('renameField', () => {
  const getFormula = (definition, index) => definition.sections[0].fields[index].formula;

  test('rewrites references but not strings or longer names', () => {
    const definition = createDefinition([
      createField('a', 'text'),
      createField('ab', 'text'),
      createFormula('result', 'IF(a = "a", a, ab)'),
    ]);

    expect(getFormula(renameField(definition, 'a', 'z'), 2)).toBe('IF(z = "a", z, ab)');
  });

  test('rewrites the table of a column reference', () => {
    const definition = createDefinition([partsTable, createFormula('sum', 'SUM(parts.amount)')]);

    expect(getFormula(renameField(definition, 'parts', 'items'), 1)).toBe('SUM(items.amount)');
  });

  test('leaves a column that has the same id', () => {
    const columns = [
      createColumn('qty', 'number'),
      createColumn('double', 'calculated', { formula: 'qty * 2' }),
    ];
    const definition = createDefinition([
      createField('parts', 'table', { columns }),
      createField('qty', 'number'),
    ]);

    expect(renameField(definition, 'qty', 'count').sections[0].fields[0].columns).toEqual(columns);
  });

  test('quotes an option value that the new id would capture', () => {
    const renamed = renameField(createDefinition(repairSections), 'notes', 'yes');

    expect(renamed.sections[1].showIf).toBe('damage = "yes"');
  });

  test('updates the template settings', () => {
    const createSettings = (id: string) => ({
      signLockedFieldIds: [id],
      titleFieldId: id,
      workOrderFieldId: id,
      prefillMap: { [id]: id },
    });
    const definition = createDefinition(repairSections, createSettings('notes'));

    expect(renameField(definition, 'notes', 'remarks')).toMatchObject(createSettings('remarks'));
  });
});

test('renameColumn rewrites row formulas and sums', () => {
  const definition = createDefinition([partsTable, createFormula('sum', 'SUM(parts.qty)')]);

  expect(renameColumn(definition, 'parts', 'qty', 'count').sections[0].fields).toMatchObject([
    { columns: [{ id: 'count' }, { id: 'price' }, { formula: 'count * price' }] },
    { formula: 'SUM(parts.count)' },
  ]);
});
