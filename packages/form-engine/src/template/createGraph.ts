import type { OperandType } from '../expressions/operands';
import type { Field, FieldType, TemplateDefinition } from '../types';
import type { ColumnNode, FieldNode, GraphNode, SectionNode, TemplateGraph } from './graph';
import type { IssueLocation, TemplateIssue } from './issues';

const OPERAND_TYPES: Record<FieldType, OperandType> = {
  text: 'text',
  number: 'number',
  date: 'date',
  option: 'text',
  checkbox: 'boolean',
  timestamp: 'timestamp',
  photo: 'presence',
  signature: 'presence',
  gps: 'presence',
  table: 'presence',
  // Replaced by the formula's type when that is compiled.
  calculated: 'unknown',
};

const NO_COLUMN_NODES: readonly ColumnNode[] = [];

export function addDependency(node: GraphNode, dependency: GraphNode): void {
  node.dependencies.push(dependency);
  // Most nodes have one dependent, and a first push would reserve room for many.
  if (dependency.dependents.length === 0) {
    dependency.dependents = [node];
  } else {
    dependency.dependents.push(node);
  }
}

export function getNodeLocation(node: GraphNode): IssueLocation {
  const sectionId = node.section.id;
  switch (node.kind) {
    case 'section':
      return { sectionId };
    case 'field':
      return { sectionId, fieldId: node.input.id };
    case 'column':
      return { sectionId, fieldId: node.tableNode.input.id, columnId: node.input.id };
  }
}

export function getNodeName(node: GraphNode): string {
  if (node.kind === 'column') {
    return `${node.tableNode.input.id}.${node.input.id}`;
  }
  return node.kind === 'field' ? node.input.id : node.section.id;
}

function indexNodesByName<T extends GraphNode>(
  nodes: readonly T[],
  issues: TemplateIssue[],
): Map<string, T> {
  const nodesByName = new Map<string, T>();
  for (const node of nodes) {
    const name = getNodeName(node);
    const { size } = nodesByName;
    if (nodesByName.set(name, node).size === size) {
      const message = `Duplicate ${node.kind} id "${name}"`;
      issues.push({ code: 'duplicateId', message, ...getNodeLocation(node), property: 'id' });
    }
  }
  return nodesByName;
}

function addColumnNodes(tableNode: FieldNode, nodes: GraphNode[]): ColumnNode[] {
  return (tableNode.input.columns ?? []).map(column => {
    const node: ColumnNode = {
      kind: 'column',
      index: nodes.length,
      rank: 0,
      section: tableNode.section,
      dependencies: [],
      dependents: [],
      type: OPERAND_TYPES[column.type],
      formula: null,
      optionConditions: null,
      input: column,
      tableNode,
    };
    nodes.push(node);
    addDependency(node, tableNode);
    return node;
  });
}

function createFieldNode(
  field: Field,
  sectionNode: SectionNode,
  index: number,
  fieldIndex: number,
): FieldNode {
  return {
    kind: 'field',
    index,
    rank: 0,
    section: sectionNode.section,
    dependencies: [sectionNode],
    dependents: [],
    type: field.type === 'option' && field.multiple ? 'list' : OPERAND_TYPES[field.type],
    formula: null,
    optionConditions: null,
    input: field,
    fieldIndex,
    sectionNode,
    columnNodes: NO_COLUMN_NODES,
    requirement: null,
  };
}

/** Creates a node per section, field and column, each depending on its container. */
export function createGraph(
  definition: TemplateDefinition,
  issues: TemplateIssue[],
): TemplateGraph {
  const nodes: GraphNode[] = [];
  const fieldNodes: FieldNode[] = [];
  const sectionNodes = definition.sections.map(section => {
    const sectionNode: SectionNode = {
      kind: 'section',
      index: nodes.length,
      rank: 0,
      section,
      dependencies: [],
      dependents: [],
      condition: null,
    };
    nodes.push(sectionNode);
    for (const field of section.fields) {
      const node = createFieldNode(field, sectionNode, nodes.length, fieldNodes.length);
      nodes.push(node);
      fieldNodes.push(node);
      sectionNode.dependents.push(node);
      if (field.type === 'table') {
        node.columnNodes = addColumnNodes(node, nodes);
        indexNodesByName(node.columnNodes, issues);
      }
    }
    return sectionNode;
  });
  return {
    nodes,
    fieldNodes,
    fieldNodesById: indexNodesByName(fieldNodes, issues),
    sectionNodesById: indexNodesByName(sectionNodes, issues),
  };
}
