import { evaluateFormula, toOperand } from './evaluation/evaluateInput';
import { compileExpression, CONDITION_TYPES, FORMULA_TYPES } from './expressions/compileExpression';
import {
  catchExpressionError,
  ExpressionError,
  type ExpressionIssue,
} from './expressions/ExpressionError';
import type {
  CompiledExpression,
  EvaluationContext,
  FieldWarning,
  Operand,
  OperandType,
  Reference,
} from './expressions/operands';
import { parseExpression } from './expressions/parseExpression';
import { isValidName, readToken, type Token } from './expressions/tokenize';
import { hasValue, isBlank } from './template/fields';
import {
  createNameResolver,
  type CompiledTemplate,
  type FieldNode,
  type InputNode,
} from './template/graph';
import type { Field, FieldValue, Section, TableColumn } from './types';

/** Where an expression is used. With `tableId`, it is a rule of that table's rows. */
export interface ExpressionScope {
  template: CompiledTemplate;
  kind: 'condition' | 'formula';
  tableId?: string;
}

/** A field or column that an expression can read. */
export interface ExpressionInput {
  /** How an expression writes it. */
  name: string;
  input: Field | TableColumn;
  type: OperandType;
  section: Section;
  /** The table of a whole column, which only `SUM` can read. */
  summedTable: Field | null;
}

export interface ExpressionPreview {
  value: FieldValue | null;
  warning: FieldWarning | null;
}

function findRowTable({ template, tableId }: ExpressionScope): FieldNode | undefined {
  return tableId === undefined ? undefined : template.fieldNodesById.get(tableId);
}

function compileInScope(
  scope: ExpressionScope,
  source: string,
): CompiledExpression | ExpressionError {
  return compileExpression(
    parseExpression(source),
    createNameResolver(scope.template, findRowTable(scope)),
    scope.kind === 'condition' ? CONDITION_TYPES : FORMULA_TYPES,
  );
}

export function validateExpression(scope: ExpressionScope, source: string): ExpressionIssue | null {
  const result = compileInScope(scope, source);
  return result instanceof ExpressionError ? result.issue : null;
}

/** A blank condition is valid. */
export function validateCondition(
  template: CompiledTemplate,
  condition: string | null | undefined,
): ExpressionIssue | null {
  return !condition || isBlank(condition)
    ? null
    : validateExpression({ template, kind: 'condition' }, condition);
}

/** The cells of the scope's row, then every field and numeric column in template order. */
export function listExpressionInputs(scope: ExpressionScope): ExpressionInput[] {
  const describeNode = (node: InputNode, summedTable: Field | null): ExpressionInput => ({
    name: summedTable ? `${summedTable.id}.${node.input.id}` : node.input.id,
    input: node.input,
    type: node.type,
    section: node.section,
    summedTable,
  });
  const cells = findRowTable(scope)?.columnNodes.map(node => describeNode(node, null)) ?? [];
  const fields = scope.template.fieldNodes
    .flatMap(node => [
      describeNode(node, null),
      ...node.columnNodes
        .filter(columnNode => columnNode.type === 'number')
        .map(columnNode => describeNode(columnNode, node.input)),
    ])
    .filter(({ name }) => !cells.some(cell => cell.name === name));
  return [...cells, ...fields].filter(
    ({ name, input }) => hasValue(input) && name.split('.').every(isValidName),
  );
}

/** The name tokens of `source`, also if it has a syntax error. Function names are left out. */
export function findNameTokens(source: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  while (offset < source.length) {
    const start = offset;
    const token = catchExpressionError(() => readToken(source, start));
    if (token instanceof ExpressionError) {
      offset = token.issue.position + token.issue.length;
    } else {
      tokens.push(token);
      offset = token.end;
    }
  }
  return tokens.filter((token, index) => token.kind === 'name' && tokens[index + 1]?.value !== '(');
}

/**
 * Evaluates `source` on its own, with `getSample` supplying each value that it reads; a summed
 * column has one row. Returns null if the expression has an error.
 */
export function previewExpression(
  scope: ExpressionScope,
  source: string,
  getSample: (input: Field | TableColumn) => FieldValue | null,
  decimals?: number,
): ExpressionPreview | null {
  const compiled = compileInScope(scope, source);
  if (compiled instanceof ExpressionError) {
    return null;
  }
  const readOperand = (reference: Reference): Operand => {
    const node = scope.template.nodes[reference.nodeIndex] as InputNode;
    const sample = node.type === 'unknown' ? null : getSample(node.input);
    return sample === null ? null : toOperand(node, sample, null);
  };
  const context: EvaluationContext = {
    warning: null,
    readOperand,
    readColumn: reference => [readOperand(reference)],
  };
  if (scope.kind === 'condition') {
    return { value: compiled.evaluate(context) === true, warning: context.warning };
  }
  const { value, warning } = evaluateFormula(compiled.evaluate, { decimals }, context);
  return { value, warning };
}
