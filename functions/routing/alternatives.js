import { getEdge, getForwardArc, reverseArc } from '../regions/StreetGraph.js';
import { createCandidate } from './CandidateSet.js';
import { findMinimum } from './findMinimum.js';
import { createPathBetween } from './paths.js';
import { addScenicRoute } from './scenicRoutes.js';
import { NO_NODE } from './SearchTree.js';
import { createSnapSources } from './snapping.js';

/** Just under 1.4, so that the limit also holds for rounded lengths and other earth models. */
export const MAX_DETOUR_RATIO = 1.38;
// A dense network has enough alternatives near the shortest path. Once the search by length has
// settled this many nodes, it therefore ends at this ratio instead of MAX_DETOUR_RATIO.
const DENSE_NODE_COUNT = 600;
const DENSE_DETOUR_RATIO = 1.18;
/** A score is per metre, so extra length is charged apart, at about a quiet street with turns. */
const DETOUR_PENALTY = 3;
/** Less than this is a destination that snaps to the start. */
const MIN_ROUTE_LENGTH_M = 1;
/** Avoiding the selected paths more than the others makes most searches give a distinct one. */
const SELECTION_WEIGHT = 0.06;
/** Avoiding them adds about this share to the remaining cost. Expecting it narrows a search. */
const EXPECTED_USAGE_COST_SHARE = 0.3;
/** Where this many searches give no four distinct paths, the network has none. */
const MAX_SEARCH_COUNT = 6;

/** @typedef {{ startSnap: object, endSnap: object }} SnapPair */

function createAlternative(context, { startSnap, endSnap }, arcs, getPenalty) {
  const path = createPathBetween(context.graph, arcs, startSnap, endSnap);
  return createCandidate(context, 'oneWay', path, getPenalty);
}

/** Also leaves in `legTree` the length from the start of each node that an alternative can use. */
function findShortestArcs(context, { startSnap, endSnap }, maxLengthM) {
  const { graph, ruler, legTree } = context;
  const costModel = context.costModel.withLengthAsCost();
  const entrances = createSnapSources(graph, costModel, endSnap);
  const [goalNode, otherGoalNode] = entrances.map(({ arc }) => graph.arcHeadNodes[arc]);
  const getPathLengthM = ({ arc, lengthM }) => {
    const node = graph.arcHeadNodes[arc];
    return legTree.isWithinLength(node, maxLengthM - lengthM)
      ? lengthM + legTree.lengthsM[node]
      : Infinity;
  };

  let shortestLengthM = maxLengthM;
  let settledCount = 0;
  legTree.search({
    sources: createSnapSources(graph, costModel, startSnap),
    costModel,
    maxLengthM: maxLengthM * MAX_DETOUR_RATIO,
    estimateCost: (node) => ruler.getDistanceM(node, goalNode),
    visitNode(node) {
      if (node === goalNode || node === otherGoalNode) {
        shortestLengthM = Math.min(shortestLengthM, ...entrances.map(getPathLengthM));
      }
      settledCount += 1;
      const maxRatio = settledCount > DENSE_NODE_COUNT ? DENSE_DETOUR_RATIO : MAX_DETOUR_RATIO;
      const minRemainingM = ruler.getDistanceM(node, goalNode) - entrances[0].lengthM;
      return legTree.lengthsM[node] + minRemainingM > shortestLengthM * maxRatio;
    },
  });
  const entrance = findMinimum(entrances, getPathLengthM);
  if (!entrance) return undefined;
  return [...legTree.getArcs(graph.arcHeadNodes[entrance.arc]), reverseArc(entrance.arc)];
}

/** Returns the cheapest candidate from the start to the root of `rootTree`, or undefined. */
function findCheapestAlternative(context, snapPair, { costModel, usage, shortestLengthM }) {
  const { graph, rootTree, legTree } = context;
  const maxLengthM = shortestLengthM * MAX_DETOUR_RATIO;
  const isGoal = (node) =>
    rootTree.parentNodes[node] === NO_NODE &&
    rootTree.isWithinLength(node, maxLengthM - legTree.lengthsM[node]) &&
    rootTree.parentArcs[node] !== legTree.parentArcs[node];
  const sources = createSnapSources(graph, costModel, snapPair.startSnap);
  const estimateCost = (node) => (usage ? EXPECTED_USAGE_COST_SHARE * rootTree.costs[node] : 0);
  legTree.search({
    sources,
    costModel,
    usage,
    maxLengthM,
    goalTree: rootTree,
    estimateCost,
    visitNode: isGoal,
  });

  const lastNode = legTree.nodes.at(-1);
  if (!isGoal(lastNode)) return undefined;
  const arcs = [...legTree.getArcs(lastNode), reverseArc(rootTree.parentArcs[lastNode])];
  const getPenalty = (lengthM) => DETOUR_PENALTY * (lengthM / shortestLengthM - 1);
  return createAlternative(context, snapPair, arcs, getPenalty);
}

/** Requires the `legTree` of `findShortestArcs`. */
function addDetours(context, snapPair, shortest, candidates) {
  const { graph, costModel, rootTree, legTree } = context;
  const shortestLengthM = shortest.lengthM;
  const maxLengthM = shortestLengthM * MAX_DETOUR_RATIO;
  // The exact remaining cost from every node keeps each of the following searches narrow.
  const sources = createSnapSources(graph, costModel, snapPair.endSnap);
  rootTree.search({ sources, costModel, maxLengthM, goalTree: legTree });

  candidates.add(shortest);
  for (let searchCount = 1; searchCount <= MAX_SEARCH_COUNT; searchCount++) {
    // The first search finds the cheapest path, however much it shares with the shortest.
    const usage = searchCount === 1 ? undefined : candidates.getUsage(SELECTION_WEIGHT);
    const candidate = findCheapestAlternative(context, snapPair, {
      costModel,
      usage,
      shortestLengthM,
    });
    if (!candidate) break;
    candidates.add(candidate);
    if (candidates.isComplete()) break;
  }
  addScenicRoute(context, candidates, {
    nearbyEdges: rootTree.nodes.map((node) => getEdge(rootTree.parentArcs[node])),
    routeLengthM: shortestLengthM,
    findCandidates: (scenicModel) => [
      findCheapestAlternative(context, snapPair, { costModel: scenicModel, shortestLengthM }),
    ],
  });
}

/**
 * Adds the shortest path between two snapped points to `candidates`, with cheaper paths of at most
 * MAX_DETOUR_RATIO times its length.
 * @param {import('./searchContext.js').SearchContext} context
 * @param {import('./CandidateSet.js').CandidateSet} candidates
 * @param {SnapPair & { maxDirectLengthM: number }} trip
 * @returns {import('./CandidateSet.js').Candidate | undefined} The shortest path, or undefined if
 *   it is longer than `maxDirectLengthM`. Nothing is added then, or if the points coincide.
 */
export function addAlternatives(context, candidates, { maxDirectLengthM, ...snapPair }) {
  const { startSnap, endSnap } = snapPair;
  const isOnOneEdge = startSnap.edge === endSnap.edge;
  const forwardArc = getForwardArc(startSnap.edge);
  const arcs = isOnOneEdge
    ? [startSnap.offsetM < endSnap.offsetM ? forwardArc : reverseArc(forwardArc)]
    : findShortestArcs(context, snapPair, maxDirectLengthM);
  const shortest = arcs && createAlternative(context, snapPair, arcs);
  if (!shortest || shortest.lengthM < MIN_ROUTE_LENGTH_M) return shortest;

  if (isOnOneEdge) candidates.add(shortest);
  else addDetours(context, snapPair, shortest, candidates);
  return shortest;
}
