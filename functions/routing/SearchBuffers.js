import { BucketQueue } from './BucketQueue.js';
import { EdgeUsage } from './EdgeUsage.js';
import { SearchTree } from './SearchTree.js';

/** The working memory of the router. Planning is synchronous, so all requests can share it. */
export class SearchBuffers {
  #edgeCosts;
  #edgeCostGraph = null;
  #edgeCostKey = null;

  /** The counts are those of the largest graph that it can serve. */
  constructor({ nodeCount, edgeCount }) {
    // A search queues each of an edge's two arcs at most once, and its two sources.
    const queue = new BucketQueue(2 * edgeCount + 2);
    this.nodeCount = nodeCount;
    this.edgeCount = edgeCount;
    this.rootTree = new SearchTree(nodeCount, queue);
    this.legTree = new SearchTree(nodeCount, queue);
    this.candidateUsage = new EdgeUsage({ nodeCount, edgeCount });
    this.scratchUsage = new EdgeUsage({ nodeCount, edgeCount });
    this.#edgeCosts = new Float32Array(edgeCount);
  }

  /** Returns these buffers, or larger ones if `graph` needs them. */
  growToFit(graph) {
    if (graph.nodeCount <= this.nodeCount && graph.edgeCount <= this.edgeCount) return this;
    return new SearchBuffers({
      nodeCount: Math.max(graph.nodeCount, this.nodeCount),
      edgeCount: Math.max(graph.edgeCount, this.edgeCount),
    });
  }

  /** Returns the memo of edge costs, emptied unless the previous call had equal arguments. */
  getEdgeCosts(graph, costOptions) {
    const key = JSON.stringify(costOptions);
    if (graph !== this.#edgeCostGraph || key !== this.#edgeCostKey) {
      this.#edgeCosts.fill(0, 0, graph.edgeCount);
      this.#edgeCostGraph = graph;
      this.#edgeCostKey = key;
    }
    return this.#edgeCosts;
  }
}
