import type Big from 'big.js';
import { LIMITS } from '../limits';
import { countDigits, Decimal, ZERO } from '../values/numbers';
import { applyOperator, roundNumber, sumNumbers } from './arithmetic';
import { compileComparedLiteral, createComparator, createConstant } from './comparison';
import { catchExpressionError, ExpressionError } from './ExpressionError';
import {
  toTextOperand,
  type CompiledExpression,
  type EvaluationContext,
  type Evaluator,
  type NameResolver,
  type OperandType,
  type Reference,
} from './operands';
import type { Expression, ExpressionOf } from './syntax';

type NumberEvaluator = (context: EvaluationContext) => Big | null;

export const CONDITION_TYPES: readonly OperandType[] = ['boolean'];
export const FORMULA_TYPES: readonly OperandType[] = ['number', 'text', 'empty'];

function assertType(
  expression: Expression,
  type: OperandType,
  expectedTypes: readonly OperandType[],
): void {
  if (type !== 'unknown' && !expectedTypes.includes(type)) {
    const description = `Expected ${expectedTypes.join(' or ')} but found ${type}`;
    throw new ExpressionError('wrongType', description, expression);
  }
}

function findReference(expression: Expression, resolveName: NameResolver): Reference | undefined {
  return expression.kind === 'name' ? resolveName(expression.value) : undefined;
}

function compileTyped(
  expression: Expression,
  resolveName: NameResolver,
  expectedTypes: readonly OperandType[],
): CompiledExpression {
  const compiled = compileNode(expression, resolveName);
  assertType(expression, compiled.type, expectedTypes);
  return compiled;
}

function compileNumber(expression: Expression, resolveName: NameResolver): NumberEvaluator {
  return compileTyped(expression, resolveName, ['number']).evaluate as NumberEvaluator;
}

function compileCondition(expression: Expression, resolveName: NameResolver): Evaluator {
  return compileTyped(expression, resolveName, CONDITION_TYPES).evaluate;
}

function compileNumberLiteral(literal: ExpressionOf<'number'>): CompiledExpression {
  const number = new Decimal(literal.value);
  if (countDigits(number) > LIMITS.inputDigits) {
    const description = `Number literal exceeds ${LIMITS.inputDigits} digits`;
    throw new ExpressionError('numberTooLong', description, literal);
  }
  return createConstant('number', number);
}

function createReader(reference: Reference): Evaluator {
  return context => context.readOperand(reference);
}

function compileName(name: ExpressionOf<'name'>, resolveName: NameResolver): CompiledExpression {
  const reference = resolveName(name.value);
  if (!reference) {
    throw new ExpressionError('unknownName', `Unknown name "${name.value}"`, name);
  }
  if (reference.kind === 'column') {
    const description = `Column "${name.value}" is only valid as an argument of SUM`;
    throw new ExpressionError('columnOutsideSum', description, name);
  }
  return { type: reference.type, evaluate: createReader(reference) };
}

function compileArithmetic(
  chain: ExpressionOf<'arithmetic'>,
  resolveName: NameResolver,
): NumberEvaluator {
  const evaluateFirst = compileNumber(chain.first, resolveName);
  const steps = chain.steps.map(({ operator, operand }) => ({
    operator,
    evaluate: compileNumber(operand, resolveName),
  }));
  return context =>
    steps.reduce(
      (result, step) => applyOperator(step.operator, result, step.evaluate(context), context),
      evaluateFirst(context),
    );
}

function isLiteral(expression: Expression, resolveName: NameResolver): boolean {
  const { kind } = expression;
  return (
    kind === 'text' || kind === 'number' || (kind === 'name' && !resolveName(expression.value))
  );
}

function compileComparison(
  comparison: ExpressionOf<'comparison'>,
  resolveName: NameResolver,
): Evaluator {
  // The side that is not a literal is compiled first, because it gives the literal its meaning.
  const isReversed =
    isLiteral(comparison.left, resolveName) && !isLiteral(comparison.right, resolveName);
  const [subjectNode, objectNode] = isReversed
    ? [comparison.right, comparison.left]
    : [comparison.left, comparison.right];
  const subject = compileNode(subjectNode, resolveName);
  const literal = isLiteral(objectNode, resolveName)
    ? compileComparedLiteral(objectNode, subject.type, findReference(subjectNode, resolveName))
    : null;
  const object = literal ?? compileNode(objectNode, resolveName);
  const [left, right] = isReversed ? [object, subject] : [subject, object];

  const compareOperands = createComparator(comparison.operator, left.type, right.type);
  if (!compareOperands) {
    const description = `Operator ${comparison.operator} cannot compare ${left.type} with ${right.type}`;
    throw new ExpressionError('wrongType', description, comparison);
  }
  return context => compareOperands(left.evaluate(context), right.evaluate(context));
}

function compileLogical(logical: ExpressionOf<'logical'>, resolveName: NameResolver): Evaluator {
  const conditions = logical.operands.map(operand => compileCondition(operand, resolveName));
  return logical.operator === 'AND'
    ? context => conditions.every(evaluate => evaluate(context) === true)
    : context => conditions.some(evaluate => evaluate(context) === true);
}

function compileIf(operands: Expression[], resolveName: NameResolver): CompiledExpression {
  const [conditionNode, thenNode, elseNode] = operands as [Expression, Expression, Expression];
  const evaluateCondition = compileCondition(conditionNode, resolveName);
  const thenBranch = compileNode(thenNode, resolveName);
  const isUntyped = thenBranch.type === 'empty' || thenBranch.type === 'unknown';
  const elseBranch = isUntyped
    ? compileNode(elseNode, resolveName)
    : compileTyped(elseNode, resolveName, [thenBranch.type, 'empty']);
  return {
    type: isUntyped && elseBranch.type !== 'empty' ? elseBranch.type : thenBranch.type,
    evaluate: context =>
      (evaluateCondition(context) === true ? thenBranch : elseBranch).evaluate(context),
  };
}

function compileRound(operands: Expression[], resolveName: NameResolver): NumberEvaluator {
  const [evaluateNumber, evaluateDecimals] = operands.map(operand =>
    compileNumber(operand, resolveName),
  ) as [NumberEvaluator, NumberEvaluator?];
  return context =>
    roundNumber(evaluateNumber(context), evaluateDecimals ? evaluateDecimals(context) : ZERO);
}

function compileSum(operands: Expression[], resolveName: NameResolver): NumberEvaluator {
  const terms = operands.map((operand): NumberEvaluator => {
    const reference = findReference(operand, resolveName);
    if (reference?.kind !== 'column') {
      return compileNumber(operand, resolveName);
    }
    assertType(operand, reference.type, ['number']);
    return context => sumNumbers(context.readColumn(reference) as (Big | null)[], context);
  });
  return context =>
    sumNumbers(
      terms.map(evaluate => evaluate(context)),
      context,
    );
}

function compileNode(expression: Expression, resolveName: NameResolver): CompiledExpression {
  switch (expression.kind) {
    case 'number':
      return compileNumberLiteral(expression);
    case 'text': {
      const operand = toTextOperand(expression.value);
      return createConstant(operand === null ? 'empty' : 'text', operand);
    }
    case 'name':
      return compileName(expression, resolveName);
    case 'sign': {
      const evaluate = compileNumber(expression.operand, resolveName);
      const negate: NumberEvaluator = context => evaluate(context)?.neg() ?? null;
      return { type: 'number', evaluate: expression.isNegative ? negate : evaluate };
    }
    case 'arithmetic':
      return { type: 'number', evaluate: compileArithmetic(expression, resolveName) };
    case 'comparison':
      return { type: 'boolean', evaluate: compileComparison(expression, resolveName) };
    case 'logical':
      return { type: 'boolean', evaluate: compileLogical(expression, resolveName) };
    case 'call': {
      if (expression.name === 'IF') {
        return compileIf(expression.operands, resolveName);
      }
      const compileCall = expression.name === 'SUM' ? compileSum : compileRound;
      return { type: 'number', evaluate: compileCall(expression.operands, resolveName) };
    }
  }
}

/** Checks the types of a syntax tree and turns it into closures; returns the first error if any. */
export function compileExpression(
  expression: Expression | ExpressionError,
  resolveName: NameResolver,
  expectedTypes: readonly OperandType[],
): CompiledExpression | ExpressionError {
  return expression instanceof ExpressionError
    ? expression
    : catchExpressionError(() => compileTyped(expression, resolveName, expectedTypes));
}
