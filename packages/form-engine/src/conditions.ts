import type { FormState } from './evaluation/FormState';
import { readVisibility, StateReader } from './evaluation/StateReader';
import { compileExpression, CONDITION_TYPES } from './expressions/compileExpression';
import { ExpressionError } from './expressions/ExpressionError';
import type { Operand, Reference } from './expressions/operands';
import { parseExpression } from './expressions/parseExpression';
import { findNodes, type Expression } from './expressions/syntax';
import { findDependencies } from './template/compileTemplate';
import { isBlank } from './template/fields';
import {
  createNameResolver,
  findNode,
  getDeclaredOptions,
  getOwnerNode,
  type CompiledTemplate,
} from './template/graph';

export type ConditionResult = boolean | 'undecided';

export interface OptionReference {
  fieldId: string;
  value: string;
}

/** Records whether an expression read a visible calculated value that is empty. */
class DecisionReader extends StateReader {
  hasReadEmptyCalculation = false;

  override readOperand(reference: Reference): Operand {
    const operand = super.readOperand(reference);
    this.recordRead(reference, operand === null);
    return operand;
  }

  override readColumn(reference: Reference): Operand[] {
    const operands = super.readColumn(reference);
    this.recordRead(reference, operands.includes(null));
    return operands;
  }

  private recordRead(reference: Reference, isEmpty: boolean): void {
    const node = this.state.template.nodes[reference.nodeIndex];
    if (isEmpty && node && node.kind !== 'section' && node.input.type === 'calculated') {
      this.hasReadEmptyCalculation ||= readVisibility(this.state, getOwnerNode(node).sectionNode);
    }
  }
}

function isEmptinessTest(expression: Expression): boolean {
  return (
    expression.kind === 'comparison' &&
    [expression.left, expression.right].some(side => side.kind === 'text' && side.value === '')
  );
}

function decideExpression(state: FormState, expression: Expression): ConditionResult {
  if (expression.kind === 'logical') {
    const results = expression.operands.map(operand => decideExpression(state, operand));
    const decisiveResult = expression.operator === 'OR';
    if (results.includes(decisiveResult)) {
      return decisiveResult;
    }
    return results.includes('undecided') ? 'undecided' : !decisiveResult;
  }
  const resolveName = createNameResolver(state.template);
  const compiled = compileExpression(expression, resolveName, CONDITION_TYPES);
  if (compiled instanceof ExpressionError) {
    return 'undecided';
  }
  const reader = new DecisionReader(state);
  const isTrue = compiled.evaluate(reader) === true;
  const hasUnknownInput = reader.hasReadEmptyCalculation || reader.warning !== null;
  return hasUnknownInput && !isEmptinessTest(expression) ? 'undecided' : isTrue;
}

/**
 * Evaluates a route's condition; a blank one is true. The result is `undecided` if it depends on a
 * field that the form's template version lacks, or on a visible calculation that has no result.
 */
export function evaluateCondition(
  state: FormState,
  condition: string | null | undefined,
): ConditionResult {
  if (!condition || isBlank(condition)) {
    return true;
  }
  const syntax = parseExpression(condition);
  return syntax instanceof ExpressionError ? 'undecided' : decideExpression(state, syntax);
}

/** The fields that an expression reads directly; a column counts as its table. */
export function getReferencedFieldIds(
  template: CompiledTemplate,
  source: string | null | undefined,
): string[] {
  const nodes = source ? findDependencies(template, parseExpression(source)) : [];
  return [...new Set(nodes.map(node => getOwnerNode(node).input.id))];
}

/** The options that an expression compares a field with. */
export function getReferencedOptions(
  template: CompiledTemplate,
  source: string | null | undefined,
): OptionReference[] {
  const syntax = source ? parseExpression(source) : null;
  if (!syntax || syntax instanceof ExpressionError) {
    return [];
  }
  const findOption = (subject: Expression, literal: Expression): OptionReference[] => {
    const node = subject.kind === 'name' ? findNode(template, subject.value) : undefined;
    if (!node || !('value' in literal)) {
      return [];
    }
    return getDeclaredOptions(node.input)
      .filter(option => option.value === literal.value)
      .map(option => ({ fieldId: node.input.id, value: option.value }));
  };
  return findNodes(syntax, 'comparison').flatMap(({ left, right }) => [
    ...findOption(left, right),
    ...findOption(right, left),
  ]);
}
