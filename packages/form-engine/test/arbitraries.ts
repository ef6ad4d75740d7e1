import fc from 'fast-check';
import type { Field, FieldValue, TemplateDefinition } from '../src';
import { createColumn, createDefinition, createField, createSection } from './builders';

const numberValues = fc.constantFrom<FieldValue>('0', '1', '2.5', '-3', { invalidText: '1,.2' });
const optionValues = fc.constantFrom('x', 'y', 'z');

function createConditions(index: number) {
  const earlierIndex = fc.nat(Math.max(index - 1, 0));
  const conditions = earlierIndex.chain(i =>
    fc.constantFrom(`n${i} > 0`, `o${i} = x`, `o${i} <> y`, `c${i} >= 2`, `t${i} <> ""`),
  );
  return index === 0 ? fc.constant(null) : fc.option(conditions, { freq: 3 });
}

/** A section whose rules read only earlier sections and its own earlier fields, so has no cycle. */
function createSections(index: number) {
  const conditions = createConditions(index);
  return fc
    .tuple(conditions, conditions, conditions, fc.nat(index), fc.constantFrom('+', '*', '/'))
    .map(([showIf, optionIf, requiredIf, i, operator]) => {
      const createOptions = (condition: string | null) => [
        { value: 'x', label: 'X', showIf: condition },
        { value: 'y', label: 'Y', showIf: `n${i} > 0` },
        { value: 'z', label: 'Z' },
      ];
      const columns = [
        createColumn('qty', 'number', { required: true }),
        createColumn('kind', 'option', { options: createOptions('qty > 0') }),
        createColumn('amount', 'calculated', { formula: `IF(kind = y, 7, qty ${operator} n${i})` }),
      ];
      const fields = [
        createField(`n${index}`, 'number', { requiredIf }),
        createField(`o${index}`, 'option', { options: createOptions(optionIf) }),
        createField(`t${index}`, 'table', { columns, requiredIf: `c${index} > 1` }),
        createField(`c${index}`, 'calculated', {
          formula: `SUM(t${i}.amount, n${index}) ${operator} n${i}`,
        }),
      ];
      return createSection(`s${index}`, fields, showIf);
    });
}

function createValues(field: Field): fc.Arbitrary<FieldValue | null> {
  const cells = fc.record({ qty: numberValues, kind: optionValues }, { requiredKeys: [] });
  const rows = fc.uniqueArray(fc.record({ id: fc.constantFrom('r1', 'r2', 'r3'), cells }), {
    selector: row => row.id,
  });
  const values = { table: rows, option: optionValues }[field.type as string] ?? numberValues;
  return fc.option(values as fc.Arbitrary<FieldValue>);
}

export const definitions = fc
  .tuple(...[0, 1, 2, 3].map(createSections))
  .chain(sections => fc.shuffledSubarray(sections, { minLength: sections.length }))
  .map(sections =>
    createDefinition([...sections, createSection('end', [createField('signature', 'signature')])], {
      signLockedFieldIds: ['c2'],
    }),
  );

export function createEdits(definition: TemplateDefinition) {
  const inputs = definition.sections
    .flatMap(section => section.fields)
    .filter(field => field.type !== 'calculated' && field.type !== 'signature');
  const edits = inputs.map(field => fc.tuple(fc.constant(field.id), createValues(field)));
  return fc.array(fc.oneof(...edits), { maxLength: 30, size: 'max' });
}
