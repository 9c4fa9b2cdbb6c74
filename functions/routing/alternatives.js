import { getForwardArc, reverseArc } from '../regions/StreetGraph.js';
import { createCandidate } from './CandidateSet.js';
import { findMinimum } from './findMinimum.js';
import { createPathBetween } from './paths.js';
import { addScenicRoute } from './scenicRoutes.js';
import { NO_NODE } from './SearchTree.js';
import { createSnapSources } from './snapping.js';

/** Just under 1.4, so that the limit also holds for rounded lengths and other earth models. */
export const MAX_DETOUR_RATIO = 1.38;
/** A score is per metre, so extra length is charged apart, at about a quiet street with turns. */
const DETOUR_PENALTY = 3;
/** Less than this is a destination that snaps to the start. */
const MIN_ROUTE_LENGTH_M = 1;
/** With the shortest path, this leaves one candidate more than the selection needs. */
const MIN_SEARCH_COUNT = 4;
/** Where this many searches give no four distinct paths, the network has none. */
const MAX_SEARCH_COUNT = 8;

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
  legTree.search({
    sources: createSnapSources(graph, costModel, startSnap),
    costModel,
    maxLengthM: maxLengthM * MAX_DETOUR_RATIO,
    estimateCost: (node) => ruler.getDistanceM(node, goalNode),
    visitNode(node) {
      if (node === goalNode || node === otherGoalNode) {
        shortestLengthM = Math.min(shortestLengthM, ...entrances.map(getPathLengthM));
      }
      const minRemainingM = ruler.getDistanceM(node, goalNode) - entrances[0].lengthM;
      return legTree.lengthsM[node] + minRemainingM > shortestLengthM * MAX_DETOUR_RATIO;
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
  legTree.search({ sources, costModel, usage, maxLengthM, goalTree: rootTree, visitNode: isGoal });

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

  for (let searchCount = 1; searchCount <= MAX_SEARCH_COUNT; searchCount++) {
    const usage = candidates.getUsage();
    const candidate = findCheapestAlternative(context, snapPair, {
      costModel,
      usage,
      shortestLengthM,
    });
    if (!candidate) break;
    candidates.add(candidate);
    if (searchCount >= MIN_SEARCH_COUNT && candidates.isComplete()) break;
  }
  candidates.add(shortest);
  addScenicRoute(context, candidates, {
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
 * @returns {import('./CandidateSet.js').Candidate | undefined} The shortest path. Undefined, with
 *   nothing added, if the points coincide or no path of at most `maxDirectLengthM` joins them.
 */
export function addAlternatives(context, candidates, { maxDirectLengthM, ...snapPair }) {
  const { startSnap, endSnap } = snapPair;
  const isOnOneEdge = startSnap.edge === endSnap.edge;
  const forwardArc = getForwardArc(startSnap.edge);
  const arcs = isOnOneEdge
    ? [startSnap.offsetM < endSnap.offsetM ? forwardArc : reverseArc(forwardArc)]
    : findShortestArcs(context, snapPair, maxDirectLengthM);
  const shortest = arcs && createAlternative(context, snapPair, arcs);
  if (!shortest || shortest.lengthM < MIN_ROUTE_LENGTH_M) return undefined;

  if (isOnOneEdge) candidates.add(shortest);
  else addDetours(context, snapPair, shortest, candidates);
  return shortest;
}
