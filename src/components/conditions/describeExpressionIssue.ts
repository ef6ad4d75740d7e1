import { LIMITS, type ExpressionIssue, type ExpressionIssueCode } from '@triplicate/form-engine';

const MAX_EXCERPT_LENGTH = 40;

const ISSUE_TEXTS: Record<ExpressionIssueCode, (excerpt: string) => string> = {
  unexpectedCharacter: excerpt => `“${excerpt}” cannot be used in a formula.`,
  unterminatedText: () => 'A closing quotation mark is missing.',
  unexpectedToken: excerpt => `“${excerpt}” is not expected here.`,
  unexpectedEnd: () => 'Something is missing at the end.',
  unclosedParenthesis: () => 'A closing bracket is missing.',
  unknownFunction: excerpt => `“${excerpt}” is not a function. Use IF, SUM or ROUND.`,
  wrongArgumentCount: excerpt => {
    const name = excerpt.toUpperCase();
    if (name === 'IF') {
      return 'IF needs three parts: a condition, the result if it is true, and the result if not.';
    }
    return name === 'SUM'
      ? 'SUM needs something to add up.'
      : 'ROUND needs a number and how many decimals to keep.';
  },
  unknownName: excerpt => `There is no field or option called “${excerpt}”.`,
  wrongType: excerpt => `“${excerpt}” is the wrong kind of value here.`,
  columnOutsideSum: excerpt => `A whole column can only be added up: SUM(${excerpt}).`,
  numberTooLong: () => `A number can have at most ${LIMITS.inputDigits} digits.`,
  expressionTooLong: () => `A formula can have at most ${LIMITS.expressionLength} characters.`,
  expressionTooDeep: () => `Brackets can be nested at most ${LIMITS.expressionDepth} deep.`,
};

export function describeExpressionIssue(
  { code, position, length }: Omit<ExpressionIssue, 'message'>,
  source: string,
): string {
  const excerpt = source.slice(position, position + Math.min(length, MAX_EXCERPT_LENGTH));
  return ISSUE_TEXTS[code](length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt);
}
