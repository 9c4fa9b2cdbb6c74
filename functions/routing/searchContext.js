import { ArcFlag } from '../regions/StreetGraph.js';
import { CostModel } from './CostModel.js';
import { computeComfortCost, TURN_COST_PER_DEG } from './edgeCosts.js';
import { createUsageBuffers, EdgeUsage } from './EdgeUsage.js';
import { NodeRuler } from './NodeRuler.js';
import { createNodeQueue, createTreeBuffers, SearchTree } from './SearchTree.js';
import { getDurationFactor, getRoundTripDurationFactor } from './slopes.js';

/**
 * @typedef {object} SearchContext The state of one request.
 * @property {import('../regions/StreetGraph.js').StreetGraph} graph
 * @property {import('./routeRequest.js').RouteRequest} request
 * @property {ReturnType<typeof createSearchBuffers>} buffers
 * @property {NodeRuler} ruler
 * @property {CostModel} costModel The cost by which candidates are compared.
 * @property {SearchTree} rootTree Rooted where the routes end; searched once for many legs.
 * @property {SearchTree} legTree
 * @property {EdgeUsage} scratchUsage For measurements, each of which clears it first.
 */

/**
 * Allocates the working memory for requests on graphs of at most this size. Planning is
 * synchronous, so successive requests can share it.
 */
export const createSearchBuffers = ({ nodeCount, edgeCount }) => ({
  nodeCount,
  edgeCount,
  queue: createNodeQueue(edgeCount),
  rootTree: createTreeBuffers(nodeCount),
  legTree: createTreeBuffers(nodeCount),
  candidateUsage: createUsageBuffers(nodeCount, edgeCount),
  scratchUsage: createUsageBuffers(nodeCount, edgeCount),
  comfortCosts: new Float32Array(edgeCount),
  customCosts: new Float32Array(edgeCount),
});

function createComfortModel(graph, request, buffers) {
  // A loop's outward and return paths come from one tree, which must count both directions alike.
  const getFactor = request.loop ? getRoundTripDurationFactor : getDurationFactor;
  return new CostModel({
    graph,
    computeEdgeCost: (edge) => computeComfortCost(graph, edge, request),
    edgeCosts: buffers.comfortCosts.fill(0, 0, graph.edgeCount),
    turnCostPerDeg: TURN_COST_PER_DEG,
    excludedArcFlags: request.avoidStairs ? ArcFlag.WHEEL_UNFIT : 0,
    getLengthFactor: request.hasDurationTarget ? (arc) => getFactor(graph, arc) : null,
  });
}

/** @returns {SearchContext} */
export const createSearchContext = (graph, request, buffers) => ({
  graph,
  request,
  buffers,
  ruler: new NodeRuler(graph, request.lat),
  costModel: createComfortModel(graph, request, buffers),
  rootTree: new SearchTree(graph, buffers.rootTree, buffers.queue),
  legTree: new SearchTree(graph, buffers.legTree, buffers.queue),
  scratchUsage: new EdgeUsage(graph, buffers.scratchUsage),
});

/** Returns the context's cost model with other edge costs. It is valid until the next call. */
export const createCustomModel = ({ graph, buffers, costModel }, computeEdgeCost) =>
  costModel.derive({ computeEdgeCost, edgeCosts: buffers.customCosts.fill(0, 0, graph.edgeCount) });

export const excludeDeadEnds = (costModel) =>
  costModel.derive({ excludedArcFlags: costModel.excludedArcFlags | ArcFlag.DEAD_END });
