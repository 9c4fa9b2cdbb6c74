import { getForwardArc } from '../regions/StreetGraph.js';
import { closeLoop } from './closeLoop.js';
import { getGreenShare } from './edgeValues.js';
import { extendPrefix } from './legs.js';
import { createSnapSources } from './snapping.js';
import { ViaSelector } from './ViaSelector.js';

// A loop runs start → via node → closing node → start. Its first and last parts lie in one tree
// around the start, and a search from the via node gives the middle part.

/**
 * @typedef {object} Pass One tree around the start, and the loops through its via nodes.
 * @property {number} radiusShare The tree's radius, as a share of the target length.
 * @property {number} maxCostRatio The tree stops at this multiple of its cheapest full branch.
 * @property {number[]} viaShares Each via node's distance along the tree, as a share of the target.
 * @property {number[]} greenViaShares The same, tried until one gives a green loop.
 * @property {number} selectionWeight How strongly the tree and the legs avoid the selected routes.
 */

/** Three parts of about a third each make a round loop, and a small tree is fast. */
const NARROW_PASS = {
  radiusShare: 0.43,
  maxCostRatio: 1.55,
  viaShares: [0.38, 0.38, 0.38, 0.38, 0.27, 0.38],
  greenViaShares: [0.38, 0.27],
  selectionWeight: 0,
};
/** For sparse networks: a tree of over half the target holds every loop, even a lone ring. */
export const WIDE_PASS = {
  radiusShare: 0.53,
  maxCostRatio: Infinity,
  viaShares: [0.35, 0.27, 0.43, 0.2, 0.3, 0.15],
  greenViaShares: [0.43],
  selectionWeight: 0,
};
/** For valleys and hillsides, where all the cheapest paths share one corridor. */
const DIVERGENT_PASS = {
  ...WIDE_PASS,
  viaShares: [0.35, 0.25, 0.43, 0.15, 0.3, 0.2, 0.4, 0.1],
  greenViaShares: [],
  selectionWeight: 0.2,
};

/** Judged against the best loop, because a start in a cul-de-sac makes every loop retrace. */
const MAX_EXTRA_RETRACE_SHARE = 0.15;
/** Keeps the green loop inside a park where a street would close it in under half the length. */
const NON_GREEN_COST_FACTOR = 2.5;

function searchRootTree({ graph, request, rootTree }, { snap, costModel, usage }, pass) {
  const maxLengthM = pass.radiusShare * request.targetM;
  let maxCost = Infinity;
  rootTree.search({
    sources: createSnapSources(graph, costModel, snap),
    costModel,
    usage,
    maxLengthM,
    visitNode(node) {
      const cost = rootTree.costs[node];
      if (rootTree.lengthsM[node] >= maxLengthM) {
        maxCost = Math.min(maxCost, cost * pass.maxCostRatio);
      }
      return cost > maxCost;
    },
  });
}

function createGreenModel(costModel) {
  return costModel.withEdgeCost((edge) => {
    const greenShare = getGreenShare(costModel.graph, edge);
    const factor = greenShare + (1 - greenShare) * NON_GREEN_COST_FACTOR;
    return costModel.getArcCost(getForwardArc(edge)) * factor;
  });
}

function hasEnoughGoodLoops(candidates) {
  if (!candidates.isComplete()) return false;
  const shares = candidates.selection.map(({ retraceShare }) => retraceShare);
  return Math.max(...shares) - Math.min(...shares) <= MAX_EXTRA_RETRACE_SHARE;
}

/** @param {{ snap: object, pass: Pass }} options */
function runPass(context, candidates, { snap, pass }) {
  const { targetM } = context.request;
  const comfortModel = context.costModel.withoutDeadEnds();
  const greenModel = createGreenModel(comfortModel);
  const getUsage = () => candidates.getUsage(pass.selectionWeight);
  const addLoop = (via, costModel, usage) => {
    if (via === undefined) return undefined;
    const prefix = extendPrefix({ arcs: [] }, context.rootTree, via);
    const loop = closeLoop(context, { snap, prefix, costModel, usage });
    if (loop) candidates.add(loop);
    return loop;
  };

  const treeUsage = pass.selectionWeight > 0 ? getUsage() : undefined;
  searchRootTree(context, { snap, costModel: comfortModel, usage: treeUsage }, pass);
  const viaSelector = new ViaSelector(context);

  for (const viaShare of pass.greenViaShares) {
    const loop = addLoop(viaSelector.chooseGreenVia(viaShare * targetM), greenModel, getUsage());
    if (loop) break;
  }

  for (const viaShare of pass.viaShares) {
    const usage = getUsage();
    addLoop(viaSelector.chooseVia(viaShare * targetM, usage), comfortModel, usage);
    const hasSpur = candidates.selection.some((candidate) => candidate.hasSpur);
    if (hasEnoughGoodLoops(candidates) && !hasSpur) break;
  }
}

/**
 * Adds loops of about the target length from `snap` to `candidates`.
 * @param {import('./searchContext.js').SearchContext} context
 * @param {import('./CandidateSet.js').CandidateSet} candidates
 */
export function addLoops(context, candidates, snap) {
  runPass(context, candidates, { snap, pass: NARROW_PASS });
  if (!hasEnoughGoodLoops(candidates)) runPass(context, candidates, { snap, pass: WIDE_PASS });
  if (!candidates.isComplete()) runPass(context, candidates, { snap, pass: DIVERGENT_PASS });
}
