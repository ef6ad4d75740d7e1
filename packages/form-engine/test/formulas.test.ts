import { describe, expect, test } from 'vitest';
import { evaluateFormula, isConditionTrue, validateFormula } from './builders';

describe('arithmetic', () => {
  test.each([
    ['IF(a>10, a*b*0.9, a*b)', { a: '12', b: '5.00' }, '54.00'],
    ['1 + 2 * 3', {}, '7.00'],
    ['(1 + 2) * 3', {}, '9.00'],
    ['10 - 2 - 3', {}, '5.00'],
    ['6 × 2 ÷ 4 − 1', {}, '2.00'],
    ['--a', { a: '2' }, '2.00'],
    ['ROUND(1.005, 2)', {}, '1.01'],
    ['round(-2.5)', {}, '-3.00'],
    ['ROUND(1250, -2)', {}, '1300.00'],
    ['a * b', { a: '-0.001', b: '1' }, '0.00'],
    ['a + b', { a: '1' }, null],
    ['SUM(a, b)', { a: '1' }, '1.00'],
    ['SUM(a, b)', {}, '0.00'],
    ['a * 2', { a: { invalidText: '1,.2' } }, null],
    ['IF(a > 1, "high", "low")', { a: '2' }, 'high'],
    ['IF(a > 1, a, "")', { a: '0' }, null],
    ['"say ""hi"""', {}, 'say "hi"'],
    ['“typographic”', {}, 'typographic'],
  ])('%s with %j gives %s', (formula, values, expected) => {
    expect(evaluateFormula(formula, values).value).toBe(expected);
  });

  test('keeps 20 decimal places in a division', () => {
    expect(evaluateFormula('2 / 3', {}, 20).value).toBe('0.66666666666666666667');
  });

  test('multiplies recurring decimals without an overflow warning', () => {
    expect(evaluateFormula('(1/3) * (1/3) * (1/3) * (1/3) * 81').value).toBe('1.00');
  });

  test('yields empty with a warning when dividing by zero', () => {
    expect(evaluateFormula('1 / a', { a: '0' })).toMatchObject({
      value: null,
      warning: 'divisionByZero',
    });
  });

  test('evaluates only the selected branch of IF', () => {
    expect(evaluateFormula('IF(a = 0, 0, 1 / a)', { a: '0' }).warning).toBeNull();
  });

  test('yields empty with a warning for a result over 60 digits', () => {
    expect(evaluateFormula('a * a * 10', { a: '9'.repeat(30) })).toMatchObject({
      value: null,
      warning: 'overflow',
    });
  });

  test('evaluates a flat chain of 10,000 characters', () => {
    expect(evaluateFormula(Array(5000).fill('1').join('+')).value).toBe('5000.00');
  });
});

describe('conditions', () => {
  test.each([
    ['SUM(a, b) > 0.3', { a: '0.1', b: '0.2' }, false],
    ['a = b', { a: '1.50', b: '1.5' }, true],
    ['a < 1', {}, false],
    ['a >= b', {}, false],
    ['a = 0', {}, false],
    ['a = ""', {}, true],
    ['a = ""', { a: '0' }, false],
    ['name = ""', { name: '  ' }, true],
    ['photos <> ""', {}, false],
    ['damage <> yes', {}, true],
    ['yes = damage', { damage: 'yes' }, true],
    ['damage != "no"', { damage: 'yes' }, true],
    ['urgent = no', {}, true],
    ['urgent', { urgent: true }, true],
    ['trades = gas', { trades: ['water', 'gas'] }, true],
    ['trades ≠ gas', { trades: ['water'] }, true],
    ['due ≥ "2027-03-01"', { due: '2027-03-01' }, true],
    [
      'start = finish',
      { start: '2027-03-01T13:00:00+13:00', finish: '2027-03-01T00:00:00Z' },
      true,
    ],
    // As text, each of these timestamps would sort on the other side.
    [
      'start < finish',
      { start: '2027-03-01T12:00:00+13:00', finish: '2027-03-01T00:00:00Z' },
      true,
    ],
    ['start > "2027-03-01T01:00:00Z"', { start: '2027-02-28T21:00:00-05:00' }, true],
    ['start > "2027-03-01T00:00:00Z"', { start: '2027-03-01T00:00:00.500Z' }, true],
    ['1 = 1 or 1 = 2 and 1 = 2', {}, true],
    ['(1 = 1 OR 1 = 2) AND 1 = 2', {}, false],
  ])('%s with %j is %s', (condition, values, expected) => {
    expect(isConditionTrue(condition, values)).toBe(expected);
  });
});

describe('errors', () => {
  test.each([
    ['a + missing', 'unknownName', 4],
    ['IF(damage = maybe, 1, 2)', 'unknownName', 12],
    ['IF(name = yes, 1, 2)', 'unknownName', 10],
    ['toString', 'unknownName', 0],
    ['a + name', 'wrongType', 4],
    ['IF(a, 1, 2)', 'wrongType', 3],
    ['IF(a > 1, 1, "text")', 'wrongType', 13],
    ['IF(due > a, 1, 2)', 'wrongType', 3],
    ['IF(due = "2027-02-30", 1, 2)', 'wrongType', 3],
    ['a > 1', 'wrongType', 0],
    ['parts.qty * 2', 'columnOutsideSum', 0],
    ['a +', 'unexpectedEnd', 3],
    ['a b', 'unexpectedToken', 2],
    ['2 * (a + 1', 'unclosedParenthesis', 4],
    ['a $ b', 'unexpectedCharacter', 2],
    ['"open', 'unterminatedText', 0],
    ['eval(1)', 'unknownFunction', 0],
    ['IF(a > 1, 2)', 'wrongArgumentCount', 0],
    ['1'.repeat(31), 'numberTooLong', 0],
  ])('%s gives %s at position %i', (formula, code, position) => {
    expect(validateFormula(formula)).toMatchObject([
      { code, position, fieldId: 'result', property: 'formula' },
    ]);
  });

  test('accepts 50 nested parentheses', () => {
    expect(validateFormula(`${'('.repeat(50)}1${')'.repeat(50)}`)).toEqual([]);
  });

  test('refuses 51 nested parentheses', () => {
    expect(validateFormula(`${'('.repeat(51)}1${')'.repeat(51)}`)).toMatchObject([
      { code: 'expressionTooDeep' },
    ]);
  });

  test('refuses an expression over 10,000 characters', () => {
    expect(validateFormula('1+'.repeat(5000) + '1')).toMatchObject([{ code: 'expressionTooLong' }]);
  });
});
