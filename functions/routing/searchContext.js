import { getArcCost } from './costModel.js';
import { EdgeUsage } from './EdgeUsage.js';
import { SearchTree } from './SearchTree.js';
import { getForwardArc, reverseArc } from './StreetGraph.js';

/**
 * @typedef {object} SearchContext
 * @property {import('./StreetGraph.js').StreetGraph} graph
 * @property {import('./costModel.js').CostModel} costModel
 * @property {SearchTree} rootTree Rooted where the routes end; searched once for many legs.
 * @property {SearchTree} legTree
 * @property {EdgeUsage} searchUsage The edges that the next search should avoid.
 * @property {EdgeUsage} scratchUsage For measurements, each of which clears it first.
 */

// Planning is synchronous, so all requests on a graph can share one set of buffers.
const buffersByGraph = new WeakMap();

/** @returns {SearchContext} */
export function createSearchContext(graph, costModel) {
  if (!buffersByGraph.has(graph)) {
    buffersByGraph.set(graph, {
      rootTree: new SearchTree(graph),
      legTree: new SearchTree(graph),
      searchUsage: new EdgeUsage(graph),
      scratchUsage: new EdgeUsage(graph),
    });
  }
  return { graph, costModel, ...buffersByGraph.get(graph) };
}

/** Returns how far along `arc`, which is one of the snap's edge, the snapped point lies. */
export function getSnapOffset(graph, { edge, offsetM }, arc) {
  return arc === getForwardArc(edge) ? offsetM : graph.edgeLengthsM[edge] - offsetM;
}

/** Returns the two search sources that lead from a snapped point to the ends of its edge. */
export function createSnapSources(graph, costModel, snap) {
  const forwardArc = getForwardArc(snap.edge);
  return [forwardArc, reverseArc(forwardArc)].map((arc) => {
    const lengthM = graph.getArcLength(arc) - getSnapOffset(graph, snap, arc);
    const costPerM = getArcCost(graph, costModel, arc) / graph.getArcLength(arc);
    return { arc, lengthM, cost: lengthM && lengthM * costPerM };
  });
}
