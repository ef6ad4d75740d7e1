import { searchLookupRows } from '../../src/utils/searchLookupRows';

const ROWS = [
  ['Relief valve', 'V-120'],
  ['Valve seal', 'V-12A'],
  ['Valve', 'V-12'],
  ['Café Müller', 'Leeds'],
];

test('ignores case and accents', () => {
  expect(searchLookupRows(ROWS, 'MULLER', 10).rowIndexes).toEqual([3]);
});

test('matches words in different columns, in any order', () => {
  expect(searchLookupRows(ROWS, 'leeds cafe', 10).rowIndexes).toEqual([3]);
});

test('ranks an equal cell before a prefix, and a prefix before other matches', () => {
  expect(searchLookupRows(ROWS, 'valve', 10).rowIndexes).toEqual([2, 1, 0]);
});

test('counts the matches beyond maxCount', () => {
  expect(searchLookupRows(ROWS, '', 2)).toEqual({ rowIndexes: [0, 1], matchCount: 4 });
});
