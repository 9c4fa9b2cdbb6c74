import { MAX_ROUTE_COUNT } from './CandidateSet.js';
import { closeLoop } from './closeLoop.js';
import { excludeDeadEnds, preferGreenery } from './costModel.js';
import { createSearchContext, createSnapSources } from './searchContext.js';
import { ViaSelector } from './ViaSelector.js';

// A loop runs start → via node → closing node → start. Its first and last parts lie in one tree
// around the start, and a search from the via node gives the middle part.

/**
 * `radiusShare` and `viaShares` are the tree's radius and each via node's distance along it, as
 * shares of the target length. `greenViaShares` are tried until one gives a loop with no spur. The
 * tree stops at `maxCostRatio` times the cost of its cheapest full-length branch. The second pass
 * runs only where the first finds too few good loops.
 */
const PASSES = [
  {
    radiusShare: 0.4,
    maxCostRatio: 1.35,
    greenViaShares: [0.35, 0.27],
    viaShares: [0.35, 0.35, 0.35, 0.35, 0.27, 0.35],
  },
  {
    radiusShare: 0.53,
    maxCostRatio: Infinity,
    greenViaShares: [0.43],
    viaShares: [0.35, 0.27, 0.43, 0.2, 0.3, 0.15],
  },
];

/** Judged against the best loop, because a start in a cul-de-sac makes every loop retrace. */
const MAX_EXTRA_RETRACE_SHARE = 0.1;

function searchRootTree(context, { snap, targetM }, { radiusShare, maxCostRatio }) {
  const { graph, costModel, rootTree, searchUsage } = context;
  const maxLengthM = radiusShare * targetM;
  let maxCost = Infinity;
  searchUsage.clear();
  rootTree.search({
    sources: createSnapSources(graph, costModel, snap),
    costModel,
    usage: searchUsage,
    maxLengthM,
    visitNode(node) {
      const cost = rootTree.costs[node];
      if (rootTree.lengthsM[node] >= maxLengthM) maxCost = Math.min(maxCost, cost * maxCostRatio);
      return cost > maxCost;
    },
  });
}

function hasEnoughGoodLoops(candidates) {
  if (candidates.size <= MAX_ROUTE_COUNT || !candidates.isComplete()) return false;
  const shares = candidates.selection.map(({ retraceShare }) => retraceShare);
  return Math.max(...shares) - Math.min(...shares) <= MAX_EXTRA_RETRACE_SHARE;
}

/**
 * Adds loops of about `request.targetM` from `request.snap` to `candidates`.
 * @param {import('./searchContext.js').SearchContext} baseContext
 * @param {import('./CandidateSet.js').CandidateSet} candidates
 */
export function addLoops(baseContext, request, candidates) {
  const context = createSearchContext(baseContext.graph, excludeDeadEnds(baseContext.costModel));
  const addLoop = (via, legCostModel) => {
    const loop = via === undefined ? undefined : closeLoop(context, request, via, legCostModel);
    if (loop) candidates.add(loop);
    return loop;
  };

  for (const pass of PASSES) {
    searchRootTree(context, request, pass);
    const viaSelector = new ViaSelector(context);

    for (const viaShare of pass.greenViaShares) {
      candidates.resetSearchUsage();
      const via = viaSelector.chooseGreenVia(viaShare * request.targetM);
      const loop = addLoop(via, preferGreenery(context.costModel));
      if (loop && !loop.hasSpur) break;
    }

    for (const viaShare of pass.viaShares) {
      const via = viaSelector.chooseVia(viaShare * request.targetM, candidates.resetSearchUsage());
      addLoop(via, context.costModel);
      const hasSpur = candidates.selection.some((candidate) => candidate.hasSpur);
      if (hasEnoughGoodLoops(candidates) && !hasSpur) return;
    }
    // A spur alone is not worth a second pass.
    if (hasEnoughGoodLoops(candidates)) return;
  }
}
