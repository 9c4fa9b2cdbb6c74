import { createCandidate } from './CandidateSet.js';
import { createLengthModel } from './costModel.js';
import { findMinimum } from './findMinimum.js';
import { createPathBetween } from './paths.js';
import { createSnapSources } from './searchContext.js';
import { NO_NODE } from './SearchTree.js';
import { getForwardArc, reverseArc } from './StreetGraph.js';

/** Just under 1.4, so that the limit also holds for rounded lengths and other earth models. */
const MAX_STRETCH = 1.38;
const MIN_ROUTE_LENGTH_M = 1;
const MIN_SEARCH_COUNT = 5;
const MAX_SEARCH_COUNT = 8;

/** Fills `rootTree` with the lengths to `endSnap` and returns the arcs of the shortest path. */
function findShortestArcs(context, startSnap, endSnap) {
  const { graph, rootTree, searchUsage } = context;
  const costModel = createLengthModel(graph, context.costModel);
  const exits = createSnapSources(graph, costModel, startSnap);
  const getLengthVia = ({ arc, lengthM }) => {
    const node = graph.arcHeadNodes[arc];
    return rootTree.hasNode(node) ? lengthM + rootTree.lengthsM[node] : Infinity;
  };

  searchUsage.clear();
  rootTree.search({
    sources: createSnapSources(graph, costModel, endSnap),
    costModel,
    usage: searchUsage,
    maxLengthM: Infinity,
    // No path within MAX_STRETCH gets farther than this from the destination.
    visitNode: (node) =>
      rootTree.lengthsM[node] >
      (Math.min(getLengthVia(exits[0]), getLengthVia(exits[1])) * (1 + MAX_STRETCH)) / 2,
  });
  const { arc } = findMinimum(exits, getLengthVia);
  return [arc, ...rootTree.getReturnArcs(graph.arcHeadNodes[arc])];
}

/** Returns the arcs of the cheapest path to the root of `rootTree`, or undefined. */
function findCheapestArcs(context, startSnap, maxLengthM, usage) {
  const { graph, costModel, rootTree, legTree } = context;
  const isGoal = (node) =>
    rootTree.isWithinLength(node, maxLengthM - legTree.lengthsM[node]) &&
    rootTree.parentNodes[node] === NO_NODE &&
    rootTree.parentArcs[node] !== legTree.parentArcs[node];
  const sources = createSnapSources(graph, costModel, startSnap);
  legTree.search({ sources, costModel, usage, maxLengthM, goalTree: rootTree, visitNode: isGoal });

  const lastNode = legTree.nodes.at(-1);
  if (!isGoal(lastNode)) return undefined;
  return [...legTree.getArcs(lastNode), reverseArc(rootTree.parentArcs[lastNode])];
}

/**
 * Adds the shortest path between two snapped points of one component to `candidates`, and more
 * pleasant paths of at most MAX_STRETCH times its length. Adds nothing if the points coincide.
 * @param {import('./searchContext.js').SearchContext} context
 * @param {import('./CandidateSet.js').CandidateSet} candidates
 */
export function addAlternatives(context, { startSnap, endSnap }, candidates) {
  const createAlternative = (arcs) =>
    createCandidate(context, 'oneWay', createPathBetween(context.graph, arcs, startSnap, endSnap));

  if (startSnap.edge === endSnap.edge) {
    const arc = getForwardArc(startSnap.edge);
    const direct = createAlternative([startSnap.offsetM < endSnap.offsetM ? arc : reverseArc(arc)]);
    if (direct.lengthM >= MIN_ROUTE_LENGTH_M) candidates.add(direct);
    return;
  }

  const shortest = createAlternative(findShortestArcs(context, startSnap, endSnap));
  if (shortest.lengthM < MIN_ROUTE_LENGTH_M) return;
  const maxLengthM = shortest.lengthM * MAX_STRETCH;
  for (let searchCount = 1; searchCount <= MAX_SEARCH_COUNT; searchCount++) {
    const arcs = findCheapestArcs(context, startSnap, maxLengthM, candidates.resetSearchUsage());
    if (!arcs) break;
    candidates.add(createAlternative(arcs));
    if (searchCount >= MIN_SEARCH_COUNT && candidates.isComplete()) break;
  }
  candidates.add(shortest);
}
