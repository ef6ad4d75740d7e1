import {
  compileExpression,
  CONDITION_TYPES,
  FORMULA_TYPES,
} from '../expressions/compileExpression';
import { ExpressionError } from '../expressions/ExpressionError';
import type { CompiledExpression } from '../expressions/operands';
import { parseExpression } from '../expressions/parseExpression';
import { findNodes, type Expression } from '../expressions/syntax';
import type { FieldOption, TemplateDefinition } from '../types';
import { addDependency, createGraph, getNodeLocation, getNodeName } from './createGraph';
import { isBlank } from './fields';
import { findLockedFieldIds } from './findLockedFieldIds';
import {
  createNameResolver,
  findNode,
  getDeclaredOptions,
  type CompiledTemplate,
  type FieldNode,
  type GraphNode,
  type InputNode,
  type TemplateGraph,
} from './graph';
import { InvalidTemplateError, type TemplateIssue } from './issues';
import { sortNodes } from './sortNodes';

/** One expression of a section, field, column or option. */
interface Rule {
  node: GraphNode;
  property: 'showIf' | 'formula' | 'requiredIf';
  option: FieldOption | undefined;
  syntax: Expression | ExpressionError;
  dependencies: InputNode[];
}

function getRowTable(node: GraphNode): FieldNode | undefined {
  return node.kind === 'column' ? node.tableNode : undefined;
}

/** The fields and columns that an expression reads, once for each mention. */
export function findDependencies(
  graph: TemplateGraph,
  syntax: Expression | ExpressionError,
  rowTable?: FieldNode,
): InputNode[] {
  const names = syntax instanceof ExpressionError ? [] : findNodes(syntax, 'name');
  return names
    .map(name => findNode(graph, name.value, rowTable))
    .filter(node => node !== undefined);
}

function parseRules(graph: TemplateGraph): Rule[] {
  const rules: Rule[] = [];
  const addRule = (
    node: GraphNode,
    property: Rule['property'],
    source: string | null | undefined,
    option?: FieldOption,
  ): void => {
    if (source && !isBlank(source)) {
      const syntax = parseExpression(source);
      const dependencies = findDependencies(graph, syntax, getRowTable(node));
      rules.push({ node, property, option, syntax, dependencies });
    }
  };
  for (const node of graph.nodes) {
    if (node.kind === 'section') {
      addRule(node, 'showIf', node.section.showIf);
    } else if (node.input.type === 'calculated') {
      addRule(node, 'formula', node.input.formula);
    }
    if (node.kind !== 'section') {
      for (const option of getDeclaredOptions(node.input)) {
        addRule(node, 'showIf', option.showIf, option);
      }
    }
    if (node.kind === 'field') {
      addRule(node, 'requiredIf', node.input.requiredIf);
    }
  }
  return rules;
}

function attachRule(rule: Rule, { type, evaluate }: CompiledExpression): void {
  const { node } = rule;
  if (node.kind === 'section') {
    node.condition = evaluate;
  } else if (rule.option) {
    node.optionConditions ??= new Map();
    node.optionConditions.set(rule.option, evaluate);
  } else if (rule.property === 'formula') {
    node.formula = evaluate;
    node.type = type === 'empty' ? 'text' : type;
  } else if (node.kind === 'field') {
    node.requirement = { evaluate, dependencies: rule.dependencies };
  }
}

function compileRule(graph: TemplateGraph, rule: Rule, issues: TemplateIssue[]): void {
  const { node, property, option } = rule;
  const result = compileExpression(
    rule.syntax,
    createNameResolver(graph, getRowTable(node)),
    property === 'formula' ? FORMULA_TYPES : CONDITION_TYPES,
  );
  if (result instanceof ExpressionError) {
    issues.push({
      ...result.issue,
      message: `${property} of "${getNodeName(node)}": ${result.message}`,
      ...getNodeLocation(node),
      ...(option && { optionValue: option.value }),
      property,
    });
  } else {
    attachRule(rule, result);
  }
}

function createCycleIssue(cycle: GraphNode[], rules: Rule[]): TemplateIssue {
  const members = new Set(cycle);
  const rule = rules.find(
    ({ node, property, dependencies }) =>
      members.has(node) && property !== 'requiredIf' && dependencies.some(d => members.has(d)),
  );
  const names = cycle.map(getNodeName);
  return {
    code: 'circularReference',
    message: `Circular reference: ${[...names, names[0]].join(' -> ')}`,
    ...(rule && { ...getNodeLocation(rule.node), property: rule.property }),
    ...(rule?.option && { optionValue: rule.option.value }),
    cycle: names,
  };
}

function indexRequirementDependents(graph: TemplateGraph): Map<GraphNode, FieldNode[]> {
  const dependentsByNode = new Map<GraphNode, FieldNode[]>();
  for (const node of graph.fieldNodes) {
    node.requirement?.dependencies.forEach(dependency => {
      const dependents = dependentsByNode.get(dependency) ?? [];
      dependents.push(node);
      dependentsByNode.set(dependency, dependents);
    });
  }
  return dependentsByNode;
}

/** Compiles a template that may have errors: they go to `issues`, and their rules are left out. */
export function compileDraftTemplate(definition: TemplateDefinition): CompiledTemplate {
  const issues: TemplateIssue[] = [];
  const graph = createGraph(definition, issues);
  const rules = parseRules(graph);
  const valueRules = rules.filter(rule => rule.property !== 'requiredIf');
  for (const { node, dependencies } of valueRules) {
    dependencies.forEach(dependency => addDependency(node, dependency));
  }

  const { order, cycles } = sortNodes(graph.nodes);
  order.forEach((node, rank) => {
    node.rank = rank;
  });
  cycles.forEach(cycle => issues.push(createCycleIssue(cycle, rules)));

  // A formula's type must be known before the expressions that read it are checked.
  valueRules
    .filter(rule => rule.dependencies.every(dependency => dependency.rank < rule.node.rank))
    .sort((first, second) => first.node.rank - second.node.rank)
    .concat(rules.filter(rule => rule.property === 'requiredIf'))
    .forEach(rule => compileRule(graph, rule, issues));

  return {
    ...graph,
    definition,
    fields: graph.fieldNodes.map(node => node.input),
    evaluationOrder: order,
    requirementDependents: indexRequirementDependents(graph),
    lockedFieldIds: findLockedFieldIds(graph, definition.signLockedFieldIds),
    issues,
  };
}

/** Parses every expression once and orders dependencies. Throws `InvalidTemplateError`. */
export function compileTemplate(definition: TemplateDefinition): CompiledTemplate {
  const template = compileDraftTemplate(definition);
  if (template.issues.length > 0) {
    throw new InvalidTemplateError(template.issues);
  }
  return template;
}
