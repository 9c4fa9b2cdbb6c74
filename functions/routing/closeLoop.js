import { reverseArc } from '../regions/StreetGraph.js';
import { createCandidate } from './CandidateSet.js';
import { findMinimum } from './findMinimum.js';
import { extendPrefix, findLongLegEnd, MAX_LEG_COUNT, MAX_RETRACE_SHARE } from './legs.js';
import { createPathBetween, getRoundness } from './paths.js';
import { NO_NODE } from './SearchTree.js';
import { getLengthToleranceM, meetsTarget } from './targets.js';

/** The middle part stays this share of the via node's distance from the start: no figure of 8. */
const START_CLEARANCE_SHARE = 0.15;
/** The search goes on for this share of its best closing's penalties. More improves no figure. */
const SEARCH_MARGIN_SHARE = 0.4;
/** Closings are built and measured until one has no spur. Later ones tend to share that spur. */
const MAX_MEASURED_CLOSING_COUNT = 3;

// Penalties, in cost per metre of the loop.
/** An error of 1 % costs a tenth of a quiet loop, which keeps the median error below 1 %. */
const LENGTH_ERROR_PENALTY = 45;
/** A loop out and back on adjacent streets costs about twice as much as an open one. */
const NARROW_LOOP_PENALTY = 10;
/** That of a rectangle six times as long as it is wide. */
const MIN_UNPENALIZED_ROUNDNESS = 0.4;

const getLengthPenalty = (lengthM, targetM) =>
  (LENGTH_ERROR_PENALTY * Math.abs(lengthM - targetM)) / targetM;

const getShapePenalty = (roundness) =>
  NARROW_LOOP_PENALTY * Math.max(MIN_UNPENALIZED_ROUNDNESS - roundness, 0);

/** False for a U-turn, and where the leg already follows `rootTree` back from an earlier node. */
function closesNewLoop({ rootTree, legTree }, node) {
  const arc = legTree.parentArcs[node];
  const tail = legTree.parentNodes[node];
  if (arc === rootTree.parentArcs[node]) return false;
  return tail === NO_NODE || arc !== reverseArc(rootTree.parentArcs[tail]);
}

/**
 * Searches a leg from `prefix`. Each node that it shares with `rootTree` closes a loop whose length
 * and cost are known without building it. Lists the best near the target, by estimated score.
 */
function findClosings(context, { prefix, costModel, usage, goalClearanceM }) {
  const { graph, request, rootTree, legTree } = context;
  const { targetM } = request;
  for (const arc of [...prefix.arcs, prefix.sources[0].arc]) usage.addOwnArc(arc);
  const getReturnUsageCost = rootTree.createUsageCostGetter(usage);
  const toleranceM = getLengthToleranceM(request);
  // The length that a loop still lacks is estimated to cost as much as the way to this leg did.
  const legStart = graph.arcHeadNodes[prefix.sources[0].arc];
  const missingCostPerM = rootTree.costs[legStart] / rootTree.lengthsM[legStart] || 0;
  const closings = [];
  let maxCost = Infinity;

  const addClosing = (node, cost, lengthM) => {
    const turnCost = costModel.getTurnCost(
      graph.getArrivalHeading(legTree.parentArcs[node]),
      graph.arcHeadings[reverseArc(rootTree.parentArcs[node])],
    );
    const lengthPenalty = getLengthPenalty(lengthM, targetM);
    const maxEstimate = closings[MAX_MEASURED_CLOSING_COUNT - 1]?.estimate ?? Infinity;
    // The usage cost is a sum over the whole return path, so it is computed last.
    if ((cost + turnCost) / lengthM + lengthPenalty >= maxEstimate) return;
    const estimate = (cost + turnCost + getReturnUsageCost(node)) / lengthM + lengthPenalty;
    if (estimate >= maxEstimate) return;
    const index = closings.findLastIndex((closing) => closing.estimate <= estimate) + 1;
    closings.splice(index, 0, { node, estimate, lengthPenalty });
    if (index === 0) maxCost = cost + SEARCH_MARGIN_SHARE * (estimate * targetM - cost);
  };

  legTree.search({
    sources: prefix.sources,
    costModel,
    usage,
    maxLengthM: targetM + toleranceM,
    goalTree: rootTree,
    goalClearanceM,
    missingCostPerM,
    visitNode(node) {
      const cost = legTree.costs[node] + rootTree.costs[node];
      const lengthM = legTree.lengthsM[node] + rootTree.lengthsM[node];
      if (Math.abs(lengthM - targetM) <= toleranceM && closesNewLoop(context, node)) {
        addClosing(node, cost, lengthM);
      }
      return cost + missingCostPerM * (targetM - lengthM) > maxCost;
    },
  });
  return closings.slice(0, MAX_MEASURED_CLOSING_COUNT);
}

function createLoopCandidate(context, { snap, prefix }, { node, lengthPenalty }) {
  const { graph, rootTree, legTree } = context;
  const arcs = prefix.arcs.concat(legTree.getArcs(node), rootTree.getReturnArcs(node));
  const path = createPathBetween(graph, arcs, snap, snap);
  const getPenalty = (lengthM) =>
    lengthPenalty + getShapePenalty(getRoundness(context, path, lengthM));
  return createCandidate(context, 'loop', path, getPenalty);
}

function chooseLoop(context, { snap, prefix }, closings) {
  const loops = [];
  for (const closing of closings) {
    const candidate = createLoopCandidate(context, { snap, prefix }, closing);
    if (candidate.retraceShare > MAX_RETRACE_SHARE || !meetsTarget(context, candidate)) continue;
    loops.push({ candidate, estimate: closing.estimate });
    if (!candidate.hasSpur) break;
  }
  // The score is exact, but only the estimate includes the overlap with earlier candidates.
  return findMinimum(loops, ({ candidate, estimate }) => candidate.score + estimate)?.candidate;
}

/**
 * Returns the best loop that starts with `prefix` and returns along the context's `rootTree`, or
 * undefined. Where one leg between the two cannot be long enough, it uses several.
 * @param {import('./searchContext.js').SearchContext} context
 * @param {object} options
 * @param {import('./snapping.js').Snap} options.snap
 * @param {import('./legs.js').Prefix} options.prefix Ends on a node of `rootTree`.
 * @param {import('./CostModel.js').CostModel} options.costModel For the legs.
 * @param {import('./EdgeUsage.js').EdgeUsage} options.usage The edges to avoid. The loop's own are
 *   added to it.
 */
export function closeLoop(context, { snap, prefix: firstPrefix, costModel, usage }) {
  const { graph, rootTree, legTree } = context;
  const via = graph.arcHeadNodes[firstPrefix.sources[0].arc];
  const goalClearanceM = START_CLEARANCE_SHARE * rootTree.lengthsM[via];
  let prefix = firstPrefix;
  for (let legCount = 1; legCount <= MAX_LEG_COUNT; legCount++) {
    const closings = findClosings(context, { prefix, costModel, usage, goalClearanceM });
    if (closings.length > 0) return chooseLoop(context, { snap, prefix }, closings);

    const legEnd = findLongLegEnd(prefix, legTree, legTree.nodes);
    if (legEnd === undefined) break;
    prefix = extendPrefix(prefix, legTree, legEnd);
  }
  return undefined;
}
