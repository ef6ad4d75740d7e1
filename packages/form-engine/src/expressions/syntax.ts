import type { SourceRange } from './ExpressionError';

export type ArithmeticOperator = '+' | '-' | '*' | '/';
export type ComparisonOperator = '=' | '<>' | '<' | '>' | '<=' | '>=';
export type LogicalOperator = 'AND' | 'OR';
export type FunctionName = 'IF' | 'ROUND' | 'SUM';

/** Operator chains are flat lists, so only parentheses and calls add depth to the tree. */
export type Expression = SourceRange &
  (
    | { kind: 'number'; value: string }
    | { kind: 'text'; value: string }
    | { kind: 'name'; value: string }
    | { kind: 'sign'; isNegative: boolean; operand: Expression }
    | {
        kind: 'arithmetic';
        first: Expression;
        steps: { operator: ArithmeticOperator; operand: Expression }[];
      }
    | { kind: 'comparison'; operator: ComparisonOperator; left: Expression; right: Expression }
    | { kind: 'logical'; operator: LogicalOperator; operands: Expression[] }
    | { kind: 'call'; name: FunctionName; operands: Expression[] }
  );

export type ExpressionOf<Kind extends Expression['kind']> = Extract<Expression, { kind: Kind }>;

function getChildren(expression: Expression): Expression[] {
  switch (expression.kind) {
    case 'sign':
      return [expression.operand];
    case 'arithmetic':
      return [expression.first, ...expression.steps.map(step => step.operand)];
    case 'comparison':
      return [expression.left, expression.right];
    case 'logical':
    case 'call':
      return expression.operands;
    default:
      return [];
  }
}

/** Appends the nodes of one kind to `matches`, in source order. */
export function findNodes<Kind extends Expression['kind']>(
  root: Expression,
  kind: Kind,
  matches: ExpressionOf<Kind>[] = [],
): ExpressionOf<Kind>[] {
  if (root.kind === kind) {
    matches.push(root as ExpressionOf<Kind>);
  }
  for (const child of getChildren(root)) {
    findNodes(child, kind, matches);
  }
  return matches;
}
