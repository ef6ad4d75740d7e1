import type { Evaluator, NameResolver, OperandType } from '../expressions/operands';
import type { Field, FieldOption, Section, TableColumn, TemplateDefinition } from '../types';
import type { TemplateIssue } from './issues';

interface BaseNode {
  /** Index into `CompiledTemplate.nodes` and `FormState.results`. */
  index: number;
  /** Position in evaluation order; a node ranks after all its dependencies. */
  rank: number;
  section: Section;
  dependencies: GraphNode[];
  dependents: GraphNode[];
}

interface BaseInputNode extends BaseNode {
  type: OperandType;
  formula: Evaluator | null;
  optionConditions: Map<FieldOption, Evaluator> | null;
}

export interface SectionNode extends BaseNode {
  kind: 'section';
  condition: Evaluator | null;
}

export interface FieldNode extends BaseInputNode {
  kind: 'field';
  input: Field;
  /** Index into `CompiledTemplate.fields` and `FormState.fieldStates`. */
  fieldIndex: number;
  sectionNode: SectionNode;
  columnNodes: readonly ColumnNode[];
  /** `requiredIf` changes no value, so it is outside the graph and cannot form a cycle. */
  requirement: { evaluate: Evaluator; dependencies: InputNode[] } | null;
}

export interface ColumnNode extends BaseInputNode {
  kind: 'column';
  input: TableColumn;
  tableNode: FieldNode;
}

export type InputNode = FieldNode | ColumnNode;
export type GraphNode = SectionNode | InputNode;

export interface TemplateGraph {
  readonly nodes: readonly GraphNode[];
  readonly fieldNodes: readonly FieldNode[];
  readonly fieldNodesById: ReadonlyMap<string, FieldNode>;
  readonly sectionNodesById: ReadonlyMap<string, SectionNode>;
}

export interface CompiledTemplate extends TemplateGraph {
  readonly definition: TemplateDefinition;
  /** Every field, in template order. */
  readonly fields: readonly Field[];
  readonly evaluationOrder: readonly GraphNode[];
  /** The fields whose `requiredIf` reads a node. */
  readonly requirementDependents: ReadonlyMap<GraphNode, FieldNode[]>;
  /** The fields that a locking signature makes read-only, in template order. */
  readonly lockedFieldIds: ReadonlySet<string>;
  /** Empty, except in the result of `compileDraftTemplate`. */
  readonly issues: readonly TemplateIssue[];
}

export const NO_OPTIONS: readonly FieldOption[] = [];

/** The field itself, or the table that a column belongs to. */
export function getOwnerNode(node: InputNode): FieldNode {
  return node.kind === 'column' ? node.tableNode : node;
}

/** The fixed options of an option input; one bound to a lookup list has none. */
export function getDeclaredOptions(input: Field | TableColumn): readonly FieldOption[] {
  return input.type === 'option' && !input.lookup ? (input.options ?? NO_OPTIONS) : NO_OPTIONS;
}

/** Resolves `field`, `table.column` or, within `rowTable`, a column id, which hides a field id. */
export function findNode(
  graph: TemplateGraph,
  name: string,
  rowTable?: FieldNode,
): InputNode | undefined {
  const dotIndex = name.indexOf('.');
  if (dotIndex === -1) {
    const columnNode = rowTable?.columnNodes.find(node => node.input.id === name);
    return columnNode ?? graph.fieldNodesById.get(name);
  }
  const columnId = name.slice(dotIndex + 1);
  const tableNode = graph.fieldNodesById.get(name.slice(0, dotIndex));
  return tableNode?.columnNodes.find(node => node.input.id === columnId);
}

export function createNameResolver(graph: TemplateGraph, rowTable?: FieldNode): NameResolver {
  return name => {
    const node = findNode(graph, name, rowTable);
    if (!node) {
      return undefined;
    }
    const columnKind = name.includes('.') ? 'column' : 'cell';
    return {
      kind: node.kind === 'field' ? 'field' : columnKind,
      nodeIndex: node.index,
      type: node.type,
      options: getDeclaredOptions(node.input),
    };
  };
}

export function getField(template: CompiledTemplate, fieldId: string): Field | undefined {
  return template.fieldNodesById.get(fieldId)?.input;
}

export function getFieldNode(template: CompiledTemplate, fieldId: string): FieldNode {
  const node = template.fieldNodesById.get(fieldId);
  if (!node) {
    throw new RangeError(`fieldId "${fieldId}" is not in the template`);
  }
  return node;
}

export function findInputNode(
  template: CompiledTemplate,
  fieldId: string,
  columnId?: string,
): InputNode | undefined {
  const node = template.fieldNodesById.get(fieldId);
  return columnId === undefined
    ? node
    : node?.columnNodes.find(columnNode => columnNode.input.id === columnId);
}

/** Whether a field or column holds numbers; false for a formula that yields text. */
export function isNumericField(
  template: CompiledTemplate,
  fieldId: string,
  columnId?: string,
): boolean {
  return findInputNode(template, fieldId, columnId)?.type === 'number';
}
