import { findFieldDrop, findSectionDrop } from '../../../src/components/builder/drag/dropTargets';
import { createNumberField } from '../../support/templateDrafts';

const fields = [createNumberField('hours', 0, 0), createNumberField('rate', 6, 0)];
const sections = [
  {
    sectionId: 'work',
    index: 0,
    frame: { x: 0, y: 0, width: 600, height: 100 },
    rows: [{ frame: { x: 0, y: 40, width: 600, height: 60 }, fields }],
  },
  { sectionId: 'empty', index: 1, frame: { x: 0, y: 120, width: 600, height: 100 }, rows: [] },
];

test.each([
  ['between two fields', 300, 70, { sectionId: 'work', rowIndex: 0, columnIndex: 1 }],
  ['at the top edge of a row', 300, 45, { sectionId: 'work', rowIndex: 0, columnIndex: null }],
  ['at the bottom edge of a row', 300, 95, { sectionId: 'work', rowIndex: 1, columnIndex: null }],
  ['below the sheet', 300, 900, { sectionId: 'empty', rowIndex: 0, columnIndex: null }],
])('finds the slot %s', (_name, x, y, expected) => {
  expect(findFieldDrop(sections, { x, y }, { id: 'new', type: 'text' })?.target).toEqual(expected);
});

test('never drops a table into a row', () => {
  const drop = findFieldDrop(sections, { x: 300, y: 65 }, { id: 'new', type: 'table' });

  expect(drop?.target.columnIndex).toBeNull();
});

test('drops a section below the one whose lower half it is over', () => {
  expect(findSectionDrop(sections, { x: 300, y: 80 })?.target).toBe(1);
});
