import {
  describeOperator,
  ExpressionError,
  isDateString,
  isDecimalString,
  parseExpression,
  quoteText,
  type ComparisonOperator,
  type Expression,
  type ExpressionInput,
  type LogicalOperator,
} from '@triplicate/form-engine';

export type ClauseOperator = ComparisonOperator | 'filled' | 'empty' | 'ticked' | 'unticked';

/** One comparison of a field with a constant. `value` is empty until one is entered. */
export interface Clause {
  name: string;
  operator: ClauseOperator;
  value: string;
}

/** A condition that the pickers can show: clauses joined by one logical operator. */
export interface ClauseGroup {
  joiner: LogicalOperator;
  clauses: Clause[];
}

const UNARY_OPERATORS = {
  filled: { label: 'is filled in', source: '<> ""' },
  empty: { label: 'is empty', source: '= ""' },
  ticked: { label: 'is ticked', source: '= "yes"' },
  unticked: { label: 'is not ticked', source: '= "no"' },
};

type UnaryOperator = keyof typeof UNARY_OPERATORS;

export function isUnaryOperator(operator: ClauseOperator): operator is UnaryOperator {
  return operator in UNARY_OPERATORS;
}

export function getOperators({ type }: ExpressionInput): [ClauseOperator, ...ClauseOperator[]] {
  switch (type) {
    case 'boolean':
      return ['ticked', 'unticked'];
    case 'number':
    case 'date':
      return ['>', '>=', '<', '<=', '=', '<>', 'filled', 'empty'];
    case 'text':
    case 'list':
      return ['=', '<>', 'filled', 'empty'];
    default:
      return ['filled', 'empty'];
  }
}

export function getOperatorLabel(operator: ClauseOperator, { type }: ExpressionInput): string {
  return isUnaryOperator(operator)
    ? UNARY_OPERATORS[operator].label
    : describeOperator(operator, type);
}

export function createClause(subject: ExpressionInput): Clause {
  const value = subject.input.lookup ? '' : (subject.input.options?.[0]?.value ?? '');
  return { name: subject.name, operator: getOperators(subject)[0], value };
}

export function findInput(
  inputs: readonly ExpressionInput[],
  name: string,
): ExpressionInput | undefined {
  return inputs.find(input => input.name === name);
}

/** A clause without a value is written incomplete, so that it cannot be saved by mistake. */
function formatClause({ name, operator, value }: Clause, subject?: ExpressionInput): string {
  if (isUnaryOperator(operator)) {
    return `${name} ${UNARY_OPERATORS[operator].source}`;
  }
  const literal = subject?.type === 'number' || value === '' ? value : quoteText(value);
  return `${name} ${operator} ${literal}`.trim();
}

export function formatClauses(group: ClauseGroup, inputs: readonly ExpressionInput[]): string {
  return group.clauses
    .map(clause => formatClause(clause, findInput(inputs, clause.name)))
    .join(` ${group.joiner} `);
}

function readLiteral(expression: Expression, subject: ExpressionInput): string | null {
  if (expression.kind === 'sign' && expression.operand.kind === 'number') {
    return `${expression.isNegative ? '-' : ''}${expression.operand.value}`;
  }
  if (expression.kind === 'name') {
    const isOption = subject.input.options?.some(option => option.value === expression.value);
    return isOption || subject.type === 'boolean' ? expression.value : null;
  }
  return expression.kind === 'number' || expression.kind === 'text' ? expression.value : null;
}

function toClause(
  subject: ExpressionInput,
  operator: ComparisonOperator,
  value: string,
): Clause | null {
  const { name, type } = subject;
  const isEqualityTest = operator === '=' || operator === '<>';
  if (type === 'boolean') {
    const isTicked = (value.toLowerCase() === 'yes') === (operator === '=');
    return isEqualityTest && /^(yes|no|)$/i.test(value)
      ? { name, operator: isTicked ? 'ticked' : 'unticked', value: '' }
      : null;
  }
  if (value === '') {
    return isEqualityTest ? { name, operator: operator === '=' ? 'empty' : 'filled', value } : null;
  }
  const isValueValid =
    (type !== 'number' || isDecimalString(value)) && (type !== 'date' || isDateString(value));
  return isValueValid && getOperators(subject).includes(operator)
    ? { name, operator, value }
    : null;
}

function parseClause(expression: Expression, inputs: readonly ExpressionInput[]): Clause | null {
  const findSubject = (side: Expression): ExpressionInput | undefined =>
    side.kind === 'name' ? findInput(inputs, side.value) : undefined;
  if (expression.kind !== 'comparison') {
    const checkbox = findSubject(expression);
    return checkbox?.type === 'boolean' ? toClause(checkbox, '=', 'yes') : null;
  }
  const subject = findSubject(expression.left);
  if (!subject || subject.summedTable || findSubject(expression.right)) {
    return null;
  }
  const value = readLiteral(expression.right, subject);
  return value === null ? null : toClause(subject, expression.operator, value);
}

/** Returns null for a condition that only a formula can express. */
export function parseClauses(
  condition: string,
  inputs: readonly ExpressionInput[],
): ClauseGroup | null {
  if (condition.trim() === '') {
    return { joiner: 'AND', clauses: [] };
  }
  const syntax = parseExpression(condition);
  if (syntax instanceof ExpressionError) {
    return null;
  }
  const operands = syntax.kind === 'logical' ? syntax.operands : [syntax];
  const clauses = operands.flatMap(operand => parseClause(operand, inputs) ?? []);
  return clauses.length === operands.length
    ? { joiner: syntax.kind === 'logical' ? syntax.operator : 'AND', clauses }
    : null;
}
