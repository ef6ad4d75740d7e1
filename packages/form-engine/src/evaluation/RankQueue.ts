import type { GraphNode } from '../template/graph';

/** A priority queue that yields each added node once, lowest rank first. */
export class RankQueue {
  /** Sorted by descending rank. */
  private readonly nodes: GraphNode[] = [];

  add(node: GraphNode): void {
    let low = 0;
    let high = this.nodes.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((this.nodes[middle] as GraphNode).rank > node.rank) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    if (this.nodes[low] !== node) {
      this.nodes.splice(low, 0, node);
    }
  }

  takeNext(): GraphNode | undefined {
    return this.nodes.pop();
  }
}
