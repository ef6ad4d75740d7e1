import type { GraphNode } from './graph';

export interface SortedNodes {
  /** Every node, after all its dependencies except one that closes a cycle. */
  order: GraphNode[];
  /** Cycles that share no node; in each, a node depends on the next and the last on the first. */
  cycles: GraphNode[][];
}

/** A depth-first topological sort. It uses its own stack, since a chain can be 5,000 nodes long. */
export function sortNodes(nodes: readonly GraphNode[]): SortedNodes {
  const order: GraphNode[] = [];
  const cycles: GraphNode[][] = [];
  const reportedNodes = new Set<GraphNode>();
  const statuses = new Array<'new' | 'open' | 'done'>(nodes.length).fill('new');
  const nextDependencyIndexes = new Array<number>(nodes.length).fill(0);
  const path: GraphNode[] = [];

  const openNode = (node: GraphNode): void => {
    statuses[node.index] = 'open';
    path.push(node);
  };
  const reportCycle = (firstNode: GraphNode): void => {
    const cycle = path.slice(path.lastIndexOf(firstNode));
    if (!cycle.some(node => reportedNodes.has(node))) {
      cycles.push(cycle);
      cycle.forEach(node => reportedNodes.add(node));
    }
  };

  for (const root of nodes) {
    if (statuses[root.index] === 'new') {
      openNode(root);
    }
    let node: GraphNode | undefined;
    while ((node = path[path.length - 1])) {
      const dependencyIndex = nextDependencyIndexes[node.index] ?? 0;
      const dependency = node.dependencies[dependencyIndex];
      nextDependencyIndexes[node.index] = dependencyIndex + 1;
      if (!dependency) {
        statuses[node.index] = 'done';
        order.push(node);
        path.pop();
      } else if (statuses[dependency.index] === 'new') {
        openNode(dependency);
      } else if (statuses[dependency.index] === 'open' && !reportedNodes.has(node)) {
        reportCycle(dependency);
      }
    }
  }
  return { order, cycles };
}
