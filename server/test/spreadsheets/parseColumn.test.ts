import { describe, expect, test } from 'vitest';

import { parseColumn } from '../../src/spreadsheets/parseColumn';

function parseCells(type, cells, format = undefined) {
  return parseColumn(
    cells.map((cell, index) => ({ rowNumber: index + 2, cells: [cell] })),
    0,
    type,
    format,
  );
}

describe('numbers', () => {
  test.each([
    ['12.5', '12.5'],
    ['12,5', '12.5'],
    ['38.50', '38.50'],
    ['0,125', '0.125'],
    ['1,234.5', '1234.5'],
    ['1.234,5', '1234.5'],
    ['1 234,5', '1234.5'],
    ["1'234.50", '1234.50'],
    ['1,23,456', '123456'],
    ['1.234.567', '1234567'],
    ['£38.50', '38.50'],
    ['38,50 €', '38.50'],
    ['-$5.25', '-5.25'],
    ['(5.25)', '-5.25'],
    ['−5', '-5'],
    ['-0', '0'],
    ['1.5E+3', '1500'],
    ['１２', '12'],
    [1.234, '1.234'],
  ])('reads %s as %s', (cell, expectedValue) => {
    expect(parseCells('number', [cell]).values).toEqual([expectedValue]);
  });

  test.each(['1,.2', '12 kg', '20%', 'NaN', '#N/A', '1,23,4', '£', '-', '5 5', '2²'])(
    'refuses %s',
    cell => {
      expect(parseCells('number', [cell]).values).toEqual([null]);
    },
  );

  test('asks about a number that has two readings', () => {
    expect(parseCells('number', ['7', '1,250'])).toEqual({
      values: ['7', undefined],
      isUndecided: true,
      question: {
        rowNumber: 3,
        text: '1,250',
        choices: [
          { format: 'decimalPoint', value: '1250' },
          { format: 'decimalComma', value: '1.250' },
        ],
      },
    });
  });

  test('reads an ambiguous number in the selected format', () => {
    expect(parseCells('number', ['1,250'], 'decimalPoint').values).toEqual(['1250']);
  });

  test('reads an ambiguous number in the only format that fits its column', () => {
    expect(parseCells('number', ['1.250', '3,50']).values).toEqual(['1250', '3.50']);
  });

  test('asks when the other cells of the column disagree', () => {
    expect(parseCells('number', ['1.250', '3,50', '3.50']).isUndecided).toBe(true);
  });
});

describe('dates', () => {
  test.each([
    '2027-03-14',
    '2027/3/14',
    '14/03/2027',
    '3/14/2027',
    '14.03.2027',
    '14 Mar 2027',
    '14-Mar-27',
    'March 14th, 2027',
    'Sunday, 14 March 2027',
    '2027-03-14 09:30',
    '3/14/2027 9:30:00 PM',
  ])('reads %s', cell => {
    expect(parseCells('date', [cell]).values).toEqual(['2027-03-14']);
  });

  test.each(['31/02/2027', '2027-13-01', '14/03', 'tomorrow', '46460', 46460])(
    'refuses %s',
    cell => {
      expect(parseCells('date', [cell]).values).toEqual([null]);
    },
  );

  test('asks whether the day or the month is first', () => {
    expect(parseCells('date', ['03/04/2027']).question.choices).toEqual([
      { format: 'dayFirst', value: '2027-04-03' },
      { format: 'monthFirst', value: '2027-03-04' },
    ]);
  });

  test('asks whether a two-digit year is first or last', () => {
    expect(parseCells('date', ['14/03/27']).question.choices.map(choice => choice.value)).toEqual([
      '2027-03-14',
      '2014-03-27',
    ]);
  });

  test('does not ask when every format gives the same date', () => {
    expect(parseCells('date', ['03/03/2027'])).toMatchObject({
      values: ['2027-03-03'],
      question: undefined,
    });
  });

  test('reads an ambiguous date in the only format that fits its column', () => {
    expect(parseCells('date', ['03/04/2027', '25/04/2027']).values).toEqual([
      '2027-04-03',
      '2027-04-25',
    ]);
  });
});
