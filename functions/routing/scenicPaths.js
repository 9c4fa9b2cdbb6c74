import { createCandidate } from './CandidateSet.js';
import { closeLoop } from './closeLoop.js';
import { extendPrefix } from './legs.js';
import { createOpenPath } from './paths.js';
import { NO_NODE } from './SearchTree.js';
import { createSnapSources } from './snapping.js';

/**
 * Out along the feature and directly back takes one of these shares of the target. The rest is for
 * a separate way back: a parallel street at first, and a wider detour if there is none.
 */
const DIRECT_LOOP_SHARES = [0.88, 0.7];
/** The cost of a quiet street. A higher estimate would narrow the return tree to one street. */
const RETURN_COST_PER_M = 2;
/** The return tree holds ways that cost this much above the cheapest: a main road and two turns. */
const MAX_EXTRA_RETURN_COST = 2500;
/** Between the costs on and off a feature, so that the search follows the first that it finds. */
const SCENIC_COST_PER_M = 15;

/** Searches `legTree` and returns the end of its cheapest path of `lengthM`, or undefined. */
function findCheapestEnd({ graph, legTree }, { snap, lengthM, costModel }) {
  const isEnd = (node) => legTree.lengthsM[node] >= lengthM;
  const sources = createSnapSources(graph, costModel, snap);
  legTree.search({
    sources,
    costModel,
    maxLengthM: lengthM,
    missingCostPerM: SCENIC_COST_PER_M,
    visitNode: isEnd,
  });
  const lastNode = legTree.nodes.at(-1);
  return isEnd(lastNode) ? lastNode : undefined;
}

/** Searches `rootTree` in an ellipse around the start and `endNode`. */
function searchReturnTree({ graph, request, ruler, rootTree }, { snap, costModel, endNode }) {
  const estimateCost = (node) => RETURN_COST_PER_M * ruler.getDistanceM(node, endNode);
  let maxCost = Infinity;
  rootTree.search({
    sources: createSnapSources(graph, costModel, snap),
    costModel,
    maxLengthM: request.targetM / 2,
    estimateCost,
    visitNode(node) {
      const cost = rootTree.costs[node] + estimateCost(node);
      if (node === endNode || rootTree.lengthsM[node] >= request.targetM / 2) {
        maxCost = Math.min(maxCost, cost + MAX_EXTRA_RETURN_COST);
      }
      return cost > maxCost;
    },
  });
}

/** Returns the longest part of `legTree`'s path to `endNode` that `rootTree` can close. */
function findPrefix({ rootTree, legTree }, endNode, maxLoopLengthM) {
  for (let node = endNode; node !== NO_NODE; node = legTree.parentNodes[node]) {
    if (rootTree.isWithinLength(node, maxLoopLengthM - legTree.lengthsM[node])) {
      return extendPrefix({ arcs: [] }, legTree, node);
    }
  }
  return undefined;
}

/**
 * Yields routes of the target length from `snap` that follow the cheapest path of `scenicModel`: a
 * one-way route, or else loops, undefined where one does not close, and last an out-and-back.
 * @param {import('./searchContext.js').SearchContext} context
 * @param {import('./CandidateSet.js').CandidateSet} candidates
 */
export function* findScenicCandidates(context, candidates, { snap, scenicModel, followsFeature }) {
  const { legTree, request } = context;
  const { loop, targetM } = request;
  const lengthM = loop ? targetM / 2 : targetM;
  const endNode = findCheapestEnd(context, { snap, lengthM, costModel: scenicModel });
  if (endNode === undefined) return;

  const excessM = legTree.lengthsM[endNode] - lengthM;
  const path = createOpenPath(context, legTree.getArcs(endNode), snap, excessM);
  const openCandidate = createCandidate(context, loop ? 'outAndBack' : 'oneWay', path);
  if (loop && followsFeature(openCandidate)) {
    const costModel = context.costModel.withoutDeadEnds();
    searchReturnTree(context, { snap, costModel, endNode });
    const prefixes = DIRECT_LOOP_SHARES.map((share) =>
      findPrefix(context, endNode, share * targetM),
    );
    for (const prefix of prefixes.filter(Boolean)) {
      yield closeLoop(context, { snap, prefix, costModel, usage: candidates.getUsage() });
    }
  }
  yield openCandidate;
}
