import { FULL_SHARE, getEdge } from './StreetGraph.js';

/**
 * Records how much of each edge has been walked. Walking an edge also uses the edges beside it,
 * so the opposite sidewalk or carriageway does not pass for a new street.
 */
export class EdgeUsage {
  #graph;
  #usedEdges = [];

  constructor(graph) {
    this.#graph = graph;
    /** By edge, from 0 to FULL_SHARE. */
    this.shares = new Uint8Array(graph.edgeCount);
  }

  clear() {
    for (const edge of this.#usedEdges) this.shares[edge] = 0;
    this.#usedEdges = [];
  }

  /** Adds one use of `arc`; a `weight` below 1 counts it as that fraction of a use. */
  addArc(arc, weight = 1) {
    const { edgeParallelOffsets, parallelEdges, parallelShares } = this.#graph;
    const edge = getEdge(arc);
    this.#addShare(edge, FULL_SHARE * weight);
    for (let i = edgeParallelOffsets[edge]; i < edgeParallelOffsets[edge + 1]; i++) {
      this.#addShare(parallelEdges[i], parallelShares[i] * weight);
    }
  }

  addArcs(arcs, weight = 1) {
    for (const arc of arcs) this.addArc(arc, weight);
  }

  #addShare(edge, share) {
    if (this.shares[edge] === 0) this.#usedEdges.push(edge);
    this.shares[edge] = Math.min(this.shares[edge] + share, FULL_SHARE);
  }
}
