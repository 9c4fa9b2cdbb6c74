import { LRUCache } from 'lru-cache';
import { BucketQueue } from './BucketQueue.js';
import { EdgeUsage } from './EdgeUsage.js';
import { SearchTree } from './SearchTree.js';

/** Walking, jogging and four other sets of options. Together they add a tenth to a graph's size. */
const MAX_EDGE_COST_MEMO_COUNT = 6;

/** The working memory of the router. Planning is synchronous, so all requests can share it. */
export class SearchBuffers {
  #edgeCostCachesByGraph = new WeakMap();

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
  }

  /** Returns these buffers, or larger ones if `graph` needs them. */
  growToFit(graph) {
    if (graph.nodeCount <= this.nodeCount && graph.edgeCount <= this.edgeCount) return this;
    return new SearchBuffers({
      nodeCount: Math.max(graph.nodeCount, this.nodeCount),
      edgeCount: Math.max(graph.edgeCount, this.edgeCount),
    });
  }

  /** Returns the memo of edge costs that requests with equal `costOptions` on `graph` share. */
  getEdgeCosts(graph, costOptions) {
    const caches = this.#edgeCostCachesByGraph;
    if (!caches.has(graph)) {
      const memoMethod = () => new Float32Array(graph.edgeCount);
      caches.set(graph, new LRUCache({ max: MAX_EDGE_COST_MEMO_COUNT, memoMethod }));
    }
    return caches.get(graph).memo(JSON.stringify(costOptions));
  }
}
