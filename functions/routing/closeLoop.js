import { createCandidate } from './CandidateSet.js';
import { getTurnCost } from './costModel.js';
import { findMinimum } from './findMinimum.js';
import { extendPrefix, findLongLegEnd, MAX_LEG_COUNT, MAX_RETRACE_SHARE } from './legs.js';
import { createPathBetween, getRoundness } from './paths.js';
import { NO_NODE } from './SearchTree.js';
import { reverseArc } from './StreetGraph.js';

/** Just under 5 %, so that the limit also holds for lengths measured on another earth model. */
const LENGTH_TOLERANCE_SHARE = 0.045;
/** About a minute's walk. A short loop has too few combinations of blocks for a closer fit. */
const MIN_LENGTH_TOLERANCE_M = 75;

/** The middle part keeps this share of the via node's distance away from the start. */
const START_CLEARANCE_SHARE = 0.45;
/** The search ends once it has used up this share of the penalties of its best closing node. */
const SEARCH_MARGIN_SHARE = 0.4;
/** The most promising closing nodes are built and measured until one has no spur. */
const MAX_MEASURED_CLOSING_COUNT = 5;

// Penalties, in cost per metre of the loop.
const LENGTH_ERROR_PENALTY = 15;
const NARROW_LOOP_PENALTY = 2;
const MIN_UNPENALIZED_ROUNDNESS = 0.4;

/** The most, in metres, by which a route's length may differ from `targetM`. */
export const getLengthTolerance = (targetM) =>
  Math.max(LENGTH_TOLERANCE_SHARE * targetM, MIN_LENGTH_TOLERANCE_M);

const getLengthError = (lengthM, targetM) => Math.abs(lengthM - targetM) / targetM;

/** False for a U-turn, and where the leg already follows `rootTree` back from an earlier node. */
function closesNewLoop({ rootTree, legTree }, node) {
  const arc = legTree.parentArcs[node];
  const tail = legTree.parentNodes[node];
  if (arc === rootTree.parentArcs[node]) return false;
  return tail === NO_NODE || arc !== reverseArc(rootTree.parentArcs[tail]);
}

/**
 * Searches a leg from `prefix`. Each node that it shares with `rootTree` closes a loop whose length
 * and cost are known without building it. Lists those near `targetM`, best estimated score first.
 */
function findClosings(context, { prefix, costModel, targetM, goalClearanceM }) {
  const { graph, rootTree, legTree, searchUsage } = context;
  for (const arc of [...prefix.arcs, prefix.sources[0].arc]) searchUsage.addOwnArc(arc);
  const getReturnUsageCost = rootTree.createUsageCostGetter(searchUsage);
  const toleranceM = getLengthTolerance(targetM);
  const closings = [];
  let bestEstimate = Infinity;
  let maxCost = Infinity;

  const addClosing = (node, cost, lengthM) => {
    const turnCost = getTurnCost(
      graph.getArrivalHeading(legTree.parentArcs[node]),
      graph.arcHeadings[reverseArc(rootTree.parentArcs[node])],
    );
    const estimate =
      (cost + turnCost + getReturnUsageCost(node)) / lengthM +
      LENGTH_ERROR_PENALTY * getLengthError(lengthM, targetM);
    closings.push({ node, estimate });
    if (estimate >= bestEstimate) return;
    bestEstimate = estimate;
    maxCost = cost + SEARCH_MARGIN_SHARE * (estimate * targetM - cost);
  };

  legTree.search({
    sources: prefix.sources,
    costModel,
    usage: searchUsage,
    maxLengthM: targetM + toleranceM,
    goalTree: rootTree,
    goalClearanceM,
    visitNode(node) {
      const cost = legTree.costs[node] + rootTree.costs[node];
      const lengthM = legTree.lengthsM[node] + rootTree.lengthsM[node];
      if (Math.abs(lengthM - targetM) <= toleranceM && closesNewLoop(context, node)) {
        addClosing(node, cost, lengthM);
      }
      return cost > maxCost;
    },
  });
  return closings.sort((a, b) => a.estimate - b.estimate);
}

function createLoopCandidate(context, { snap, targetM }, prefix, closingNode) {
  const { graph, rootTree, legTree } = context;
  const returnArcs = rootTree.getReturnArcs(closingNode);
  const arcs = prefix.arcs.concat(legTree.getArcs(closingNode), returnArcs);
  const path = createPathBetween(graph, arcs, snap, snap);
  return createCandidate(context, 'loop', path, (lengthM) => {
    const narrowness = Math.max(MIN_UNPENALIZED_ROUNDNESS - getRoundness(graph, path, lengthM), 0);
    return (
      LENGTH_ERROR_PENALTY * getLengthError(lengthM, targetM) + NARROW_LOOP_PENALTY * narrowness
    );
  });
}

function chooseLoop(context, request, prefix, closings) {
  const loops = [];
  for (const { node, estimate } of closings.slice(0, MAX_MEASURED_CLOSING_COUNT)) {
    const candidate = createLoopCandidate(context, request, prefix, node);
    loops.push({ candidate, estimate });
    if (!candidate.hasSpur) break;
  }
  // The score is exact, but only the estimate includes the overlap with earlier candidates.
  return findMinimum(loops, ({ candidate, estimate }) =>
    candidate.retraceShare <= MAX_RETRACE_SHARE ? candidate.score + estimate : Infinity,
  )?.candidate;
}

/**
 * Returns the best loop that follows the context's `rootTree` out to `via` and back from another
 * node, or undefined. Where one leg between the two cannot be long enough, it uses several.
 * @param {{ snap: object, targetM: number }} request
 * @param {import('./costModel.js').CostModel} costModel For those legs.
 */
export function closeLoop(context, request, via, costModel) {
  const { rootTree, legTree } = context;
  const { targetM } = request;
  const goalClearanceM = START_CLEARANCE_SHARE * rootTree.lengthsM[via];
  let prefix = extendPrefix({ arcs: [] }, rootTree, via);
  for (let legCount = 1; legCount <= MAX_LEG_COUNT; legCount++) {
    const closings = findClosings(context, { prefix, costModel, targetM, goalClearanceM });
    if (closings.length > 0) return chooseLoop(context, request, prefix, closings);

    const legEnd = findLongLegEnd(prefix, legTree, legTree.nodes);
    if (legEnd === undefined) break;
    prefix = extendPrefix(prefix, legTree, legEnd);
  }
  return undefined;
}
