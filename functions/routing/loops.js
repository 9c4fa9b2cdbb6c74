import { createCandidate, MAX_ROUTE_COUNT } from './CandidateSet.js';
import { excludeDeadEnds, getTurnCost } from './costModel.js';
import { findMinimum } from './findMinimum.js';
import { extendPrefix, findLongLegEnd, MAX_LEG_COUNT } from './legs.js';
import { createPathBetween, getRoundness, reverseArcs } from './paths.js';
import { createSnapSources } from './searchContext.js';
import { reverseArc } from './StreetGraph.js';
import { ViaSelector } from './ViaSelector.js';

// A loop runs start → via node → closing node → start. Its first and last parts lie in one tree
// around the start, and a search from the via node gives the middle part. Each node that both
// searches settle closes a loop whose length and cost are known without building it.

/**
 * The tree's radius and each via node's distance along it, as shares of the target length. The
 * second pass runs only where the first finds too few good loops.
 */
const PASSES = [
  { radiusShare: 0.38, viaShares: [0.33, 0.33, 0.33, 0.33, 0.33, 0.25, 0.33, 0.25] },
  { radiusShare: 0.53, viaShares: [0.42, 0.3, 0.15, 0.42, 0.3, 0.15, 0.36, 0.22] },
];
const MIN_VIA_COUNT = 5;

const MAX_LENGTH_ERROR = 0.045;
const MAX_RETRACE_SHARE = 0.3;
const GOOD_RETRACE_SHARE = 0.1;
/** How many of a search's most promising closing nodes are built and measured exactly. */
const MEASURED_CLOSING_COUNT = 4;

// Penalties, in cost per metre of the loop.
const LENGTH_ERROR_PENALTY = 12;
const NARROW_LOOP_PENALTY = 2;
const MIN_UNPENALIZED_ROUNDNESS = 0.4;

const getLengthError = (lengthM, targetM) => Math.abs(lengthM - targetM) / targetM;

/** Searches a leg from `prefix` and lists its closing nodes near `targetM`, best estimate first. */
function findClosings({ graph, costModel, rootTree, legTree, searchUsage }, prefix, targetM) {
  searchUsage.addArcs([...prefix.arcs, prefix.sources[0].arc]);
  const returnUsageCosts = rootTree.getUsageCosts(searchUsage);
  const closings = [];
  let bestEstimate = Infinity;

  const visitNode = (node) => {
    const cost = legTree.costs[node] + rootTree.costs[node];
    const lengthM = legTree.lengthsM[node] + rootTree.lengthsM[node];
    const lengthError = getLengthError(lengthM, targetM);
    if (lengthError <= MAX_LENGTH_ERROR && legTree.parentArcs[node] !== rootTree.parentArcs[node]) {
      const turnCost = getTurnCost(
        graph.getArrivalHeading(legTree.parentArcs[node]),
        graph.arcHeadings[reverseArc(rootTree.parentArcs[node])],
      );
      const estimate =
        (cost + turnCost + returnUsageCosts[node]) / lengthM + LENGTH_ERROR_PENALTY * lengthError;
      closings.push({ node, estimate });
      bestEstimate = Math.min(bestEstimate, estimate);
    }
    // Nodes are settled in order of `cost`, so from here on no estimate can be lower.
    return cost > bestEstimate * targetM;
  };

  legTree.search({
    sources: prefix.sources,
    costModel,
    usage: searchUsage,
    maxLengthM: targetM * (1 + MAX_LENGTH_ERROR),
    goalTree: rootTree,
    visitNode,
  });
  return closings.sort((a, b) => a.estimate - b.estimate);
}

function createLoopCandidate(context, { snap, targetM }, prefix, closingNode) {
  const { graph, rootTree, legTree } = context;
  const returnArcs = reverseArcs(rootTree.getArcs(closingNode));
  const arcs = prefix.arcs.concat(legTree.getArcs(closingNode), returnArcs);
  const path = createPathBetween(graph, arcs, snap, snap);
  return createCandidate(context, 'loop', path, (lengthM) => {
    const narrowness = Math.max(MIN_UNPENALIZED_ROUNDNESS - getRoundness(graph, path, lengthM), 0);
    return (
      LENGTH_ERROR_PENALTY * getLengthError(lengthM, targetM) + NARROW_LOOP_PENALTY * narrowness
    );
  });
}

/** Returns the best loop through `via`, adding legs while every loop found is too short. */
function findLoop(context, request, via) {
  const { rootTree, legTree } = context;
  let prefix = extendPrefix({ arcs: [] }, rootTree, via);
  for (let legCount = 1; legCount <= MAX_LEG_COUNT; legCount++) {
    const closings = findClosings(context, prefix, request.targetM);
    if (closings.length > 0) {
      const loops = closings.slice(0, MEASURED_CLOSING_COUNT).map(({ node, estimate }) => ({
        candidate: createLoopCandidate(context, request, prefix, node),
        estimate,
      }));
      // The score is exact, but only the estimate includes the overlap with earlier candidates.
      return findMinimum(loops, ({ candidate, estimate }) =>
        candidate.retraceShare <= MAX_RETRACE_SHARE ? candidate.score + estimate : Infinity,
      )?.candidate;
    }

    const legEnd = findLongLegEnd(prefix, legTree, legTree.nodes);
    if (legEnd === undefined) break;
    prefix = extendPrefix(prefix, legTree, legEnd);
  }
  return undefined;
}

function hasEnoughGoodLoops(candidates) {
  const isGood = ({ retraceShare }) => retraceShare <= GOOD_RETRACE_SHARE;
  return candidates.selectRoutes().filter(isGood).length === MAX_ROUTE_COUNT;
}

/**
 * Adds loops of about `request.targetM` from `request.snap` to `candidates`.
 * @param {import('./searchContext.js').SearchContext} baseContext
 * @param {import('./CandidateSet.js').CandidateSet} candidates
 */
export function addLoops(baseContext, request, candidates) {
  const context = { ...baseContext, costModel: excludeDeadEnds(baseContext.costModel) };
  const { graph, costModel, rootTree, searchUsage } = context;
  const { snap, targetM } = request;
  const sources = createSnapSources(graph, costModel, snap);
  let viaCount = 0;

  for (const { radiusShare, viaShares } of PASSES) {
    searchUsage.clear();
    rootTree.search({ sources, costModel, usage: searchUsage, maxLengthM: radiusShare * targetM });
    const viaSelector = new ViaSelector(context);
    for (const viaShare of viaShares) {
      const via = viaSelector.chooseVia(viaShare * targetM, candidates.resetSearchUsage());
      const loop = via === undefined ? undefined : findLoop(context, request, via);
      if (loop) candidates.add(loop);
      if (++viaCount >= MIN_VIA_COUNT && hasEnoughGoodLoops(candidates)) return;
    }
  }
}
