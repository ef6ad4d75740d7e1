import type { Field } from '../types';
import { hasValue, isLockingSignature, isSubmitTimestamp } from './fields';
import type { GraphNode, TemplateGraph } from './graph';

/** Signatures and submit timestamps are set after signing, so a signature cannot cover them. */
export function isLockable(field: Field): boolean {
  return field.type !== 'signature' && !isSubmitTimestamp(field) && hasValue(field);
}

/** The formulas that read a submit timestamp: their results change after signing. */
function findLateFormulas(graph: TemplateGraph): Set<GraphNode> {
  const nodes = new Set<GraphNode>(graph.fieldNodes.filter(node => isSubmitTimestamp(node.input)));
  nodes.forEach(node => {
    for (const dependent of node.dependents) {
      if (dependent.kind === 'field' && dependent.input.type === 'calculated') {
        nodes.add(dependent);
      }
    }
  });
  return nodes;
}

/** The listed fields, all that they depend on, and all that decide a signature's visibility. */
export function findLockedFieldIds(
  graph: TemplateGraph,
  signLockedFieldIds: readonly string[],
): Set<string> {
  const listedIds = new Set(signLockedFieldIds);
  const reachedNodes = new Set<GraphNode>();
  for (const node of graph.fieldNodes) {
    if (isLockingSignature(node.input)) {
      reachedNodes.add(node.sectionNode);
    } else if (listedIds.has(node.input.id) && isLockable(node.input)) {
      reachedNodes.add(node);
    }
  }
  if (reachedNodes.size === 0) {
    return new Set();
  }
  const addNode = (node: GraphNode): unknown => reachedNodes.add(node);
  // `forEach` also visits the nodes that are added during the iteration.
  reachedNodes.forEach(node => {
    node.dependencies.forEach(addNode);
    if (node.kind === 'field' && isLockable(node.input)) {
      node.columnNodes.forEach(addNode);
      node.requirement?.dependencies.forEach(addNode);
    }
  });
  const lateFormulas = findLateFormulas(graph);
  return new Set(
    graph.fieldNodes
      .filter(node => reachedNodes.has(node) && isLockable(node.input) && !lateFormulas.has(node))
      .map(node => node.input.id),
  );
}
