import { ArcFlag } from '../regions/StreetGraph.js';
import { CostModel } from './CostModel.js';
import { computeComfortCost, TURN_COST_PER_DEG } from './edgeCosts.js';
import { NodeRuler } from './NodeRuler.js';
import { getDurationFactor, getRoundTripDurationFactor } from './slopes.js';

/** About 20 m of quiet street. A finer resolution is slower and gives no better routes. */
const COMFORT_COST_RESOLUTION = 48;

/**
 * @typedef {object} SearchContext The state of one request.
 * @property {import('../regions/StreetGraph.js').StreetGraph} graph
 * @property {import('./routeRequest.js').RouteRequest} request
 * @property {NodeRuler} ruler
 * @property {CostModel} costModel The cost by which candidates are compared.
 * @property {import('./SearchTree.js').SearchTree} rootTree Rooted where the routes end; searched
 *   once for many legs.
 * @property {import('./SearchTree.js').SearchTree} legTree
 * @property {import('./EdgeUsage.js').EdgeUsage} candidateUsage For the CandidateSet alone.
 * @property {import('./EdgeUsage.js').EdgeUsage} scratchUsage For measurements, each of which
 *   resets it first.
 */

function createComfortModel(graph, request, buffers) {
  const { mode, avoidHills, preferLit, variationIndex } = request;
  const costOptions = { mode, avoidHills, preferLit, variationIndex };
  // A loop's outward and return paths come from one tree, which must count both directions alike.
  const getFactor = request.loop ? getRoundTripDurationFactor : getDurationFactor;
  return new CostModel({
    graph,
    computeEdgeCost: (edge) => computeComfortCost(graph, edge, costOptions),
    edgeCosts: buffers.getEdgeCosts(graph, costOptions),
    turnCostPerDeg: TURN_COST_PER_DEG,
    costResolution: COMFORT_COST_RESOLUTION,
    excludedArcFlags: request.avoidStairs ? ArcFlag.WHEEL_UNFIT : 0,
    getLengthFactor: request.hasDurationTarget ? (arc) => getFactor(graph, arc) : null,
  });
}

/**
 * @param {import('./SearchBuffers.js').SearchBuffers} buffers
 * @returns {SearchContext}
 */
export function createSearchContext(graph, request, buffers) {
  const { rootTree, legTree, candidateUsage, scratchUsage } = buffers;
  const ruler = new NodeRuler(graph, request.lat);
  const costModel = createComfortModel(graph, request, buffers);
  return { graph, request, ruler, costModel, rootTree, legTree, candidateUsage, scratchUsage };
}
