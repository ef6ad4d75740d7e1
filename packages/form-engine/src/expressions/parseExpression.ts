import { LIMITS } from '../limits';
import { catchExpressionError, ExpressionError } from './ExpressionError';
import type {
  ArithmeticOperator,
  ComparisonOperator,
  Expression,
  ExpressionOf,
  FunctionName,
  LogicalOperator,
} from './syntax';
import { readToken, type Token } from './tokenize';

const ADDITIVE_OPERATORS: ArithmeticOperator[] = ['+', '-'];
const MULTIPLICATIVE_OPERATORS: ArithmeticOperator[] = ['*', '/'];
const COMPARISON_OPERATORS: ComparisonOperator[] = ['=', '<>', '<', '>', '<=', '>='];
const FUNCTIONS: { name: FunctionName; minCount: number; maxCount: number }[] = [
  { name: 'IF', minCount: 3, maxCount: 3 },
  { name: 'ROUND', minCount: 1, maxCount: 2 },
  { name: 'SUM', minCount: 1, maxCount: Infinity },
];

/** A recursive-descent parser; its methods are ordered from the loosest binding to the tightest. */
class Parser {
  private readonly source: string;
  private token: Token;
  private previousEnd = 0;
  private depth = 0;

  constructor(source: string) {
    this.source = source;
    this.token = readToken(source, 0);
  }

  parseSource(): Expression {
    const expression = this.parseLogical('OR');
    if (this.token.kind !== 'end') {
      throw this.createUnexpectedError();
    }
    return expression;
  }

  private parseLogical(operator: LogicalOperator): Expression {
    const { start } = this.token;
    const first = this.parseLogicalOperand(operator);
    if (!this.isAtSymbol(operator)) {
      return first;
    }
    const operands = [first];
    while (this.acceptSymbol([operator])) {
      operands.push(this.parseLogicalOperand(operator));
    }
    return { kind: 'logical', operator, operands, start, end: this.previousEnd };
  }

  private parseLogicalOperand(operator: LogicalOperator): Expression {
    return operator === 'OR' ? this.parseLogical('AND') : this.parseComparison();
  }

  private parseComparison(): Expression {
    const { start } = this.token;
    const left = this.parseArithmetic(ADDITIVE_OPERATORS);
    const operator = this.acceptSymbol(COMPARISON_OPERATORS);
    if (!operator) {
      return left;
    }
    const right = this.parseArithmetic(ADDITIVE_OPERATORS);
    return { kind: 'comparison', operator, left, right, start, end: this.previousEnd };
  }

  private parseArithmetic(operators: ArithmeticOperator[]): Expression {
    const { start } = this.token;
    const first = this.parseArithmeticOperand(operators);
    const steps: ExpressionOf<'arithmetic'>['steps'] = [];
    let operator: ArithmeticOperator | undefined;
    while ((operator = this.acceptSymbol(operators))) {
      steps.push({ operator, operand: this.parseArithmeticOperand(operators) });
    }
    return steps.length === 0
      ? first
      : { kind: 'arithmetic', first, steps, start, end: this.previousEnd };
  }

  private parseArithmeticOperand(operators: ArithmeticOperator[]): Expression {
    return operators === ADDITIVE_OPERATORS
      ? this.parseArithmetic(MULTIPLICATIVE_OPERATORS)
      : this.parseSigned();
  }

  private parseSigned(): Expression {
    const { start } = this.token;
    let signCount = 0;
    let isNegative = false;
    let sign: ArithmeticOperator | undefined;
    while ((sign = this.acceptSymbol(ADDITIVE_OPERATORS))) {
      signCount += 1;
      isNegative = isNegative !== (sign === '-');
    }
    const operand = this.parsePrimary();
    return signCount === 0
      ? operand
      : { kind: 'sign', isNegative, operand, start, end: this.previousEnd };
  }

  private parsePrimary(): Expression {
    const { kind, value, start, end } = this.token;
    if (this.isAtSymbol('(')) {
      return this.parseParenthesized(() => this.parseLogical('OR'));
    }
    if (kind === 'symbol' || kind === 'end') {
      throw this.createUnexpectedError();
    }
    const token = this.consumeToken();
    return kind === 'name' && this.isAtSymbol('(')
      ? this.parseCall(token)
      : { kind, value, start, end };
  }

  private parseCall(nameToken: Token): Expression {
    const signature = FUNCTIONS.find(({ name }) => name === nameToken.value.toUpperCase());
    if (!signature) {
      const description = `Unknown function "${nameToken.value}"`;
      throw new ExpressionError('unknownFunction', description, nameToken);
    }
    const operands = this.parseParenthesized(() => this.parseArguments());
    const { name, minCount, maxCount } = signature;
    if (operands.length < minCount || operands.length > maxCount) {
      const description = `${name} cannot take ${operands.length} arguments`;
      throw new ExpressionError('wrongArgumentCount', description, nameToken);
    }
    return { kind: 'call', name, operands, start: nameToken.start, end: this.previousEnd };
  }

  private parseArguments(): Expression[] {
    const operands = this.isAtSymbol(')') ? [] : [this.parseLogical('OR')];
    while (this.acceptSymbol([','])) {
      operands.push(this.parseLogical('OR'));
    }
    return operands;
  }

  private parseParenthesized<T>(parseContent: () => T): T {
    const openingToken = this.consumeToken();
    this.depth += 1;
    if (this.depth > LIMITS.expressionDepth) {
      const description = `Nesting exceeds ${LIMITS.expressionDepth} levels`;
      throw new ExpressionError('expressionTooDeep', description, openingToken);
    }
    const content = parseContent();
    if (!this.acceptSymbol([')'])) {
      throw this.token.kind === 'end'
        ? new ExpressionError('unclosedParenthesis', 'Unclosed parenthesis', openingToken)
        : this.createUnexpectedError();
    }
    this.depth -= 1;
    return content;
  }

  private isAtSymbol(symbol: string): boolean {
    return this.token.kind === 'symbol' && this.token.value === symbol;
  }

  private acceptSymbol<T extends string>(symbols: readonly T[]): T | undefined {
    const { kind, value } = this.token;
    return kind === 'symbol' && symbols.includes(value as T)
      ? (this.consumeToken().value as T)
      : undefined;
  }

  private consumeToken(): Token {
    const { token } = this;
    this.previousEnd = token.end;
    this.token = readToken(this.source, token.end);
    return token;
  }

  private createUnexpectedError(): ExpressionError {
    const { token } = this;
    return token.kind === 'end'
      ? new ExpressionError('unexpectedEnd', 'Unexpected end of expression', token)
      : new ExpressionError('unexpectedToken', `Unexpected token "${token.value}"`, token);
  }
}

/** Returns the syntax tree of `source`, or the first syntax error in it. */
export function parseExpression(source: string): Expression | ExpressionError {
  if (source.length > LIMITS.expressionLength) {
    return new ExpressionError(
      'expressionTooLong',
      `Expression length ${source.length} exceeds ${LIMITS.expressionLength}`,
      { start: LIMITS.expressionLength, end: source.length },
    );
  }
  return catchExpressionError(() => new Parser(source).parseSource());
}
