import { createCandidate } from './CandidateSet.js';
import { findMinimum } from './findMinimum.js';
import { extendPrefix, findLongLegEnd, MAX_LEG_COUNT } from './legs.js';
import { createSnapSources, getSnapOffset } from './searchContext.js';
import { ArcFlag, FULL_SHARE, getEdge, getForwardArc } from './StreetGraph.js';

const MIN_CANDIDATE_COUNT = 6;
const MAX_CANDIDATE_COUNT = 10;
/** Where the network ends too soon, its longest path is offered if it has this share of the length. */
const MIN_LENGTH_SHARE = 0.5;

// Bonuses, in cost per metre of the path.
const DIRECTNESS_BONUS = 1;
const GREEN_END_BONUS = 0.3;
const NAMED_END_BONUS = 0.3;

/**
 * Searches `legTree` until it reaches `lengthM`, in several legs if one is not enough.
 * @returns {{ prefix: import('./legs.js').Prefix, reachedLengthM: number }}
 */
function searchToLength({ graph, costModel, legTree, searchUsage }, snap, lengthM) {
  let prefix = { arcs: [], sources: createSnapSources(graph, costModel, snap) };
  for (let legCount = 1; ; legCount++) {
    for (const arc of prefix.arcs) searchUsage.addOwnArc(arc);
    legTree.search({ sources: prefix.sources, costModel, usage: searchUsage, maxLengthM: lengthM });
    const farthestNode = findMinimum(legTree.nodes, (node) => -legTree.lengthsM[node]);
    const result = { prefix, reachedLengthM: Math.min(legTree.lengthsM[farthestNode], lengthM) };
    if (result.reachedLengthM === lengthM || legCount === MAX_LEG_COUNT) return result;

    const throughNodes = legTree.nodes.filter(
      (node) => !(graph.arcFlags[legTree.parentArcs[node]] & ArcFlag.DEAD_END),
    );
    const legEnd = findLongLegEnd(prefix, legTree, throughNodes);
    if (legEnd === undefined) return result;
    prefix = extendPrefix(prefix, legTree, legEnd);
  }
}

/** Favours a path that ends at an outdoor place and far from where it starts. */
function getEndBonus({ graph, legTree }, snap, endNode) {
  const arc = legTree.parentArcs[endNode];
  const distanceM = graph.getNodeDistance(graph.arcHeadNodes[getForwardArc(snap.edge)], endNode);
  return (
    (DIRECTNESS_BONUS * distanceM) / legTree.lengthsM[endNode] +
    (GREEN_END_BONUS * graph.edgeGreenShares[getEdge(arc)]) / FULL_SHARE +
    (graph.getOutdoorPlaceName(arc) ? NAMED_END_BONUS : 0)
  );
}

/**
 * Adds paths from `snap` that end after exactly `lengthM`, mid-edge if need be, to `candidates`:
 * one-way routes, or the outward halves of out-and-backs.
 * @param {import('./searchContext.js').SearchContext} context
 * @param {{ snap: object, lengthM: number, routeType: 'oneWay' | 'outAndBack' }} request
 * @param {import('./CandidateSet.js').CandidateSet} candidates
 */
export function addOpenPaths(context, { snap, lengthM, routeType }, candidates) {
  const { graph, legTree } = context;
  let search;
  let endNodes;
  for (let candidateCount = 1; candidateCount <= MAX_CANDIDATE_COUNT; candidateCount++) {
    const usage = candidates.resetSearchUsage();
    // One tree serves the first candidates. If they are too alike, each further one gets a tree
    // that avoids the others.
    if (candidateCount === 1 || candidateCount > MIN_CANDIDATE_COUNT) {
      search = searchToLength(context, snap, lengthM);
      const minLengthM = candidates.size === 0 ? MIN_LENGTH_SHARE * lengthM : lengthM;
      if (search.reachedLengthM < minLengthM) return;
      endNodes = legTree.nodes.filter((node) => legTree.lengthsM[node] >= search.reachedLengthM);
    }

    const getUsageCost = legTree.createUsageCostGetter(usage);
    const endNode = findMinimum(
      endNodes,
      (node) =>
        (legTree.costs[node] + getUsageCost(node)) / legTree.lengthsM[node] -
        getEndBonus(context, snap, node),
    );
    const arcs = search.prefix.arcs.concat(legTree.getArcs(endNode));
    const path = {
      arcs,
      startTrimM: getSnapOffset(graph, snap, arcs[0]),
      endTrimM: legTree.lengthsM[endNode] - search.reachedLengthM,
    };
    candidates.add(
      createCandidate(context, routeType, path, () => -getEndBonus(context, snap, endNode)),
    );
    if (candidateCount >= MIN_CANDIDATE_COUNT && candidates.isComplete()) return;
  }
}
