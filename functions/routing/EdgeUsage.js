import { FULL_SHARE, getEdge } from '../regions/StreetGraph.js';

/** Four times the cost of a main road, so that a loop repeats only a way with no alternative. */
const RETRACE_COST_PER_M = 80;
/** As much as four turns, so that no loop gains length by a lap of one block. */
const CROSSING_COST = 3000;

/**
 * Records how much of each edge has been walked. Walking an edge also uses the edges beside it,
 * so the opposite sidewalk or carriageway does not count as a new street.
 */
export class EdgeUsage {
  #graph;
  #isNodeVisited;
  // The indices that `reset` has to clear.
  #usedEdges;
  #usedEdgeCount = 0;
  #visitedNodes;
  #visitedNodeCount = 0;

  /** The counts are those of the largest graph that `reset` can take. */
  constructor({ nodeCount, edgeCount }) {
    this.#isNodeVisited = new Uint8Array(nodeCount);
    this.#usedEdges = new Int32Array(edgeCount);
    this.#visitedNodes = new Int32Array(nodeCount);
    /** By edge, from 0 to FULL_SHARE. */
    this.shares = new Uint8Array(edgeCount);
  }

  /** Starts an empty record for the arcs of `graph`. */
  reset(graph) {
    this.#graph = graph;
    for (let i = 0; i < this.#usedEdgeCount; i++) this.shares[this.#usedEdges[i]] = 0;
    for (let i = 0; i < this.#visitedNodeCount; i++) this.#isNodeVisited[this.#visitedNodes[i]] = 0;
    this.#usedEdgeCount = 0;
    this.#visitedNodeCount = 0;
  }

  /** Records an arc of the route that is being built. */
  addOwnArc(arc) {
    const node = this.#graph.arcHeadNodes[arc];
    if (this.#isNodeVisited[node] === 0) this.#visitedNodes[this.#visitedNodeCount++] = node;
    this.#isNodeVisited[node] = 1;
    this.addArc(arc, 1);
  }

  /** Adds the fraction `weight` of one use of `arc`. Crossing it stays free. */
  addArc(arc, weight) {
    const { edgeParallelOffsets, parallelEdges, parallelShares } = this.#graph;
    const edge = getEdge(arc);
    this.#addShare(edge, FULL_SHARE * weight);
    for (let i = edgeParallelOffsets[edge]; i < edgeParallelOffsets[edge + 1]; i++) {
      this.#addShare(parallelEdges[i], parallelShares[i] * weight);
    }
  }

  #addShare(edge, share) {
    if (this.shares[edge] === 0 && share >= 1) this.#usedEdges[this.#usedEdgeCount++] = edge;
    this.shares[edge] = Math.min(this.shares[edge] + share, FULL_SHARE);
  }

  /** Whether `arc` leads back to a junction of the route by a way that it has not used. */
  isCrossing(arc) {
    const isHeadVisited = this.#isNodeVisited[this.#graph.arcHeadNodes[arc]] === 1;
    return isHeadVisited && this.shares[getEdge(arc)] < FULL_SHARE;
  }

  /** The extra cost of walking `lengthM` of `arc`, for retracing or for meeting the route again. */
  getCost(arc, lengthM) {
    const retraceCost = lengthM * this.shares[getEdge(arc)] * (RETRACE_COST_PER_M / FULL_SHARE);
    return retraceCost + (this.isCrossing(arc) ? CROSSING_COST : 0);
  }
}
