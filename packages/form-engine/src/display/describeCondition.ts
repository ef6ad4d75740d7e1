import { ExpressionError } from '../expressions/ExpressionError';
import { parseExpression } from '../expressions/parseExpression';
import type { ComparisonOperator, Expression, ExpressionOf } from '../expressions/syntax';
import { isBlank } from '../template/fields';
import { findNode, type CompiledTemplate, type InputNode } from '../template/graph';
import type { Field, TableColumn } from '../types';
import { formatFieldValue } from './formatFieldValue';

type NodeFinder = (expression: Expression) => InputNode | undefined;

const ARITHMETIC_SYMBOLS = { '+': '+', '-': '−', '*': '×', '/': '÷' };

const PHRASES: Record<ComparisonOperator, string> = {
  '=': 'is',
  '<>': 'is not',
  '>': 'is more than',
  '<': 'is less than',
  '>=': 'is at least',
  '<=': 'is at most',
};
const TIME_PHRASES = {
  ...PHRASES,
  '>': 'is after',
  '<': 'is before',
  '>=': 'is on or after',
  '<=': 'is on or before',
};
const LIST_PHRASES = { ...PHRASES, '=': 'includes', '<>': 'does not include' };

/** The words for comparing a value of `type`, such as "is at least". */
export function describeOperator(operator: ComparisonOperator, type?: InputNode['type']): string {
  if (type === 'date' || type === 'timestamp') {
    return TIME_PHRASES[operator];
  }
  return (type === 'list' ? LIST_PHRASES : PHRASES)[operator];
}

const NUMBER_INPUT: TableColumn = { id: 'number', label: 'Number', type: 'number' };

/** A constant as `input` displays it, or as written if it is not a value of `input`. */
function formatConstant(input: Field | TableColumn, value: string): string {
  return formatFieldValue(input, value) || value;
}

function describeComparison(comparison: ExpressionOf<'comparison'>, findInput: NodeFinder): string {
  const { left, operator, right } = comparison;
  const subject = describeNode(left, findInput);
  const node = findInput(left);
  const literal = 'value' in right && !findInput(right) ? right.value : null;
  if (literal === '') {
    return `${subject} ${operator === '=' ? 'is empty' : 'is filled in'}`;
  }
  if (literal !== null && node?.type === 'boolean') {
    const isTicked = (literal.toLowerCase() === 'yes') === (operator === '=');
    return `${subject} ${isTicked ? 'is ticked' : 'is not ticked'}`;
  }
  const optionLabel = node?.input.options?.find(option => option.value === literal)?.label;
  const dateText =
    literal !== null && (node?.type === 'date' || node?.type === 'timestamp')
      ? formatConstant(node.input, literal)
      : null;
  const object = optionLabel ?? dateText ?? describeNode(right, findInput);
  return `${subject} ${describeOperator(operator, node?.type)} ${object}`;
}

function describeNode(expression: Expression, findInput: NodeFinder): string {
  const describeChild = (child: Expression): string => {
    const isGroup = child.kind === 'logical' || child.kind === 'arithmetic';
    return isGroup ? `(${describeNode(child, findInput)})` : describeNode(child, findInput);
  };
  switch (expression.kind) {
    case 'number':
      return formatConstant(NUMBER_INPUT, expression.value);
    case 'text':
      return `“${expression.value}”`;
    case 'name':
      return findInput(expression)?.input.label.replace(/[?:]\s*$/, '') ?? expression.value;
    case 'sign':
      return `${expression.isNegative ? '−' : ''}${describeChild(expression.operand)}`;
    case 'arithmetic':
      return expression.steps.reduce(
        (text, step) =>
          `${text} ${ARITHMETIC_SYMBOLS[step.operator]} ${describeChild(step.operand)}`,
        describeChild(expression.first),
      );
    case 'comparison':
      return describeComparison(expression, findInput);
    case 'logical':
      return expression.operands.map(describeChild).join(` ${expression.operator.toLowerCase()} `);
    case 'call': {
      const operands = expression.operands.map(operand => describeNode(operand, findInput));
      return `${expression.name}(${operands.join(', ')})`;
    }
  }
}

/** Puts a condition into words, with labels instead of ids. `tableId` names a row's table. */
export function describeCondition(
  template: CompiledTemplate,
  condition: string | null | undefined,
  tableId?: string,
): string {
  if (!condition || isBlank(condition)) {
    return 'Always';
  }
  const syntax = parseExpression(condition);
  if (syntax instanceof ExpressionError) {
    return condition;
  }
  const rowTable = tableId === undefined ? undefined : template.fieldNodesById.get(tableId);
  return describeNode(syntax, expression =>
    expression.kind === 'name' ? findNode(template, expression.value, rowTable) : undefined,
  );
}
