import { ArcFlag, FULL_SHARE, getEdge, getForwardArc } from '../regions/StreetGraph.js';
import { createCandidate } from './CandidateSet.js';
import { getGreenShare } from './edgeValues.js';
import { findMinimum } from './findMinimum.js';
import { extendPrefix, findLongLegEnd, MAX_LEG_COUNT, MAX_RETRACE_SHARE } from './legs.js';
import { createOpenPath, measurePath } from './paths.js';
import { createSnapSources } from './snapping.js';

/** Two more than the selection needs, and as many distinct branches as one tree tends to have. */
const MIN_CANDIDATE_COUNT = 6;
/** Each candidate beyond the minimum costs a whole tree, so this bounds the time. */
const MAX_CANDIDATE_COUNT = 10;
/** Makes a selected path over half as costly as a main road, enough to leave a valley. */
const SELECTION_WEIGHT = 0.15;
/** A network that ends too soon offers its longest path, if that has this share of the length. */
const MIN_LENGTH_SHARE = 0.5;

// Bonuses, in cost per metre of the path.
/** Outweighs the small saving of a path that winds through a park near the start. */
const DIRECTNESS_BONUS = 1;
// Each decides between paths on similar streets, and neither outweighs a main road.
const GREEN_END_BONUS = 0.3;
const NAMED_END_BONUS = 0.3;

/** Lists the nodes of `legTree` whose whole path, with `prefix`, retraces little enough. */
function listLowRetraceNodes(context, prefix, usage) {
  const { legTree } = context;
  if (prefix.arcs.length === 0) return legTree.nodes;

  const { retracedM } = measurePath(context, { arcs: prefix.arcs, startTrimM: 0, endTrimM: 0 });
  const getLegRetracedLengthM = legTree.createPathSumGetter((arc, arcLengthM) =>
    usage.shares[getEdge(arc)] === FULL_SHARE ? arcLengthM : 0,
  );
  return legTree.nodes.filter(
    (node) => retracedM + getLegRetracedLengthM(node) <= MAX_RETRACE_SHARE * legTree.lengthsM[node],
  );
}

/** Searches `legTree` from `prefix`. Returns its usable nodes and their greatest length. */
function searchLeg(context, prefix, lengthM, usage) {
  const { costModel, legTree } = context;
  for (const arc of prefix.arcs) usage.addOwnArc(arc);
  legTree.search({ sources: prefix.sources, costModel, usage, maxLengthM: lengthM });
  const nodes = listLowRetraceNodes(context, prefix, usage);
  const farthestNode = findMinimum(nodes, (node) => -legTree.lengthsM[node]);
  return { prefix, nodes, reachedLengthM: Math.min(legTree.lengthsM[farthestNode] ?? 0, lengthM) };
}

/** Searches legs until one reaches `lengthM`, and leaves the one that got farthest in `legTree`. */
function searchToLength(context, { snap, lengthM }, candidates) {
  const { graph, costModel, legTree } = context;
  const searchFrom = (prefix) =>
    searchLeg(context, prefix, lengthM, candidates.getUsage(SELECTION_WEIGHT));
  const isThroughNode = (node) => !(graph.arcFlags[legTree.parentArcs[node]] & ArcFlag.DEAD_END);

  let leg = searchFrom({ arcs: [], sources: createSnapSources(graph, costModel, snap) });
  let longestLeg = leg;
  for (let legCount = 1; legCount < MAX_LEG_COUNT && leg.reachedLengthM < lengthM; legCount++) {
    const legEnd = findLongLegEnd(leg.prefix, legTree, leg.nodes.filter(isThroughNode));
    if (legEnd === undefined) break;
    leg = searchFrom(extendPrefix(leg.prefix, legTree, legEnd));
    if (leg.reachedLengthM > longestLeg.reachedLengthM) longestLeg = leg;
  }
  return leg === longestLeg ? leg : searchFrom(longestLeg.prefix);
}

/** Favours a path that ends at an outdoor place and far from where it starts. */
function getEndBonus({ graph, ruler, legTree }, snap, endNode) {
  const arc = legTree.parentArcs[endNode];
  const distanceM = ruler.getDistanceM(graph.arcHeadNodes[getForwardArc(snap.edge)], endNode);
  return (
    (DIRECTNESS_BONUS * distanceM) / legTree.lengthsM[endNode] +
    GREEN_END_BONUS * getGreenShare(graph, getEdge(arc)) +
    (graph.getOutdoorPlaceName(arc) ? NAMED_END_BONUS : 0)
  );
}

/**
 * Adds paths from `snap` that end after exactly `lengthM`, mid-edge if need be, to `candidates`:
 * one-way routes, or the outward halves of out-and-backs.
 * @param {import('./searchContext.js').SearchContext} context
 * @param {import('./CandidateSet.js').CandidateSet} candidates
 * @param {{ snap: object, lengthM: number, routeType: 'oneWay' | 'outAndBack' }} options
 */
export function addOpenPaths(context, candidates, { snap, lengthM, routeType }) {
  const { legTree } = context;
  let search;
  let endNodes;
  for (let candidateCount = 1; candidateCount <= MAX_CANDIDATE_COUNT; candidateCount++) {
    const usage = candidates.getUsage(SELECTION_WEIGHT);
    // One tree serves the first candidates. If they are too alike, each further one gets a tree
    // that avoids the others.
    if (candidateCount === 1 || candidateCount > MIN_CANDIDATE_COUNT) {
      search = searchToLength(context, { snap, lengthM }, candidates);
      const minLengthM = candidates.size === 0 ? MIN_LENGTH_SHARE * lengthM : lengthM;
      if (search.reachedLengthM < minLengthM) return;
      endNodes = search.nodes.filter((node) => legTree.lengthsM[node] >= search.reachedLengthM);
    }

    const getUsageCost = legTree.createUsageCostGetter(usage);
    const endNode = findMinimum(
      endNodes,
      (node) =>
        (legTree.costs[node] + getUsageCost(node)) / legTree.lengthsM[node] -
        getEndBonus(context, snap, node),
    );
    const arcs = search.prefix.arcs.concat(legTree.getArcs(endNode));
    const path = createOpenPath(
      context,
      arcs,
      snap,
      legTree.lengthsM[endNode] - search.reachedLengthM,
    );
    candidates.add(
      createCandidate(context, routeType, path, () => -getEndBonus(context, snap, endNode)),
    );
    if (candidateCount >= MIN_CANDIDATE_COUNT && candidates.isComplete()) return;
  }
}
