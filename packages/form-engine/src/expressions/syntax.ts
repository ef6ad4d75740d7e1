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

/** Lists the nodes of one kind, in source order. */
export function findNodes<Kind extends Expression['kind']>(
  root: Expression,
  kind: Kind,
): ExpressionOf<Kind>[] {
  const matches: ExpressionOf<Kind>[] = [];
  const visitNode = (expression: Expression): void => {
    if (expression.kind === kind) {
      matches.push(expression as ExpressionOf<Kind>);
    }
    getChildren(expression).forEach(visitNode);
  };
  visitNode(root);
  return matches;
}
