import { getFields, validateTemplate } from '@triplicate/form-engine';
import fc from 'fast-check';
import { addField, createField } from '../../../src/utils/templateEdits/fieldEdits';
import {
  findAdjacentSlot,
  placeField,
  resizeField,
  stepFieldWidth,
  type Direction,
} from '../../../src/utils/templateEdits/layoutEdits';
import { moveSection } from '../../../src/utils/templateEdits/sectionEdits';
import { findField } from '../../../src/utils/templateEdits/selection';
import { describeLayout, timesheet } from '../../support/templateDrafts';

function moveField(fieldId, slot, definition = timesheet) {
  return placeField(definition, findField(definition, fieldId)!, slot);
}

test('adds a field beside the last one if it fits', () => {
  const definition = addField(timesheet, createField(timesheet, 'date'), null);

  expect(describeLayout(definition)[1]).toBe('miles:6 date:6');
});

test('adds a field below the full row of the selected field', () => {
  const selection = { kind: 'field', fieldId: 'hours' } as const;

  const definition = addField(timesheet, createField(timesheet, 'date'), selection);

  expect(describeLayout(definition)[0]).toBe('hours:6 rate:6 / date:6 / total:6');
});

test('gives a table a row of its own', () => {
  const slot = { sectionId: 'travel', rowIndex: 0, columnIndex: 1 };

  const definition = addField(timesheet, createField(timesheet, 'table'), null, slot);

  expect(describeLayout(definition)[1]).toBe('table:12 / miles:6');
});

test('shares a full row evenly with a dropped field', () => {
  const definition = moveField('total', { sectionId: 'work', rowIndex: 0, columnIndex: 1 });

  expect(describeLayout(definition)[0]).toBe('hours:4 total:4 rate:4');
});

test('keeps widths when reordering within a row', () => {
  const resized = resizeField(timesheet, 'hours', 'right', 2);

  const definition = moveField(
    'hours',
    { sectionId: 'work', rowIndex: 0, columnIndex: 2 },
    resized,
  );

  expect(describeLayout(definition)[0]).toBe('rate:4 hours:8 / total:6');
});

test.each([
  ['hours', 'right', 9, 'hours:10 rate:2 / total:6'],
  ['rate', 'left', 1, 'hours:5 rate:7 / total:6'],
  ['total', 'right', 9, 'hours:6 rate:6 / total:12'],
  ['total', 'right', -9, 'hours:6 rate:6 / total:2'],
] as const)('resizes %s at its %s edge by %i within the row', (id, edge, growth, expected) => {
  expect(describeLayout(resizeField(timesheet, id, edge, growth))[0]).toBe(expected);
});

test('widens the last field of a full row to the left', () => {
  expect(describeLayout(stepFieldWidth(timesheet, 'rate', 1))[0]).toBe('hours:5 rate:7 / total:6');
});

test('steps from the last row into the next section', () => {
  const definition = moveField('total', findAdjacentSlot(timesheet, 'total', 'down'));

  expect(describeLayout(definition)).toEqual(['hours:6 rate:6', 'total:6 / miles:6']);
});

test('moves a section to a later gap', () => {
  expect(moveSection(timesheet, 'work', 2).sections.map(({ id }) => id)).toEqual([
    'travel',
    'work',
  ]);
});

test('any moves and resizes keep every field on the grid without overlap', () => {
  const steps = fc.tuple(
    fc.constantFrom('hours', 'rate', 'total', 'miles'),
    fc.constantFrom<Direction>('up', 'down', 'left', 'right'),
    fc.integer({ min: -8, max: 8 }),
  );
  const property = fc.property(fc.array(steps, { maxLength: 30 }), edits => {
    const definition = edits.reduce((current, [id, direction, growth]) => {
      const slot = findAdjacentSlot(current, id, direction);
      return resizeField(slot ? moveField(id, slot, current) : current, id, 'right', growth);
    }, timesheet);

    const cells = definition.sections.flatMap(({ id, fields }) =>
      fields.flatMap(({ layout: { x, y, w } }) =>
        Array.from({ length: w }, (_, i) => `${id}/${x + i}/${y}`),
      ),
    );
    expect(getFields(definition)).toHaveLength(4);
    expect(new Set(cells).size).toBe(cells.length);
    expect(validateTemplate(definition).map(issue => issue.code)).not.toContain('invalidLayout');
  });

  fc.assert(property, { seed: 20270110 });
});
