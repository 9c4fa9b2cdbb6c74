import { addAlternatives } from './alternatives.js';
import { CandidateSet } from './CandidateSet.js';
import { getLengthTolerance } from './closeLoop.js';
import { createComfortModel } from './costModel.js';
import { findMinimum } from './findMinimum.js';
import { addLoops } from './loops.js';
import { addOpenPaths } from './openPaths.js';
import { createSearchContext } from './searchContext.js';
import { findSnaps } from './snapping.js';

function planToDestination(context, request) {
  const startSnaps = [...findSnaps(context.graph, request, request)];
  const endSnaps = [...findSnaps(context.graph, request.destination, request)];
  if (startSnaps.length === 0 || endSnaps.length === 0) return null;

  const connectedPairs = startSnaps.flatMap((startSnap) =>
    endSnaps
      .filter(({ component }) => component === startSnap.component)
      .map((endSnap) => ({ startSnap, endSnap })),
  );
  const nearestPair = findMinimum(
    connectedPairs,
    ({ startSnap, endSnap }) => startSnap.distanceM + endSnap.distanceM,
  );
  const candidates = new CandidateSet(context);
  if (nearestPair) addAlternatives(context, nearestPair, candidates);
  return candidates.selection;
}

function planFromSnap(context, { loop, targetM }, snap) {
  const candidates = new CandidateSet(context);
  if (loop) {
    addLoops(context, { snap, targetM }, candidates);
    if (!candidates.isComplete()) {
      addOpenPaths(context, { snap, lengthM: targetM / 2, routeType: 'outAndBack' }, candidates);
    }
  } else {
    addOpenPaths(context, { snap, lengthM: targetM, routeType: 'oneWay' }, candidates);
  }
  return candidates.selection;
}

/** Plans from the nearest component that holds the target, or else the nearest with any route. */
function planToLength(context, request) {
  const minLengthM = request.targetM - getLengthTolerance(request.targetM);
  const meetsTarget = ({ routeType, lengthM }) =>
    lengthM * (routeType === 'outAndBack' ? 2 : 1) >= minLengthM;

  let shortRoutes = null;
  for (const snap of findSnaps(context.graph, request, request)) {
    const routes = planFromSnap(context, request, snap);
    if (routes.some(meetsTarget)) return routes;
    if (!shortRoutes?.length) shortRoutes = routes;
  }
  return shortRoutes;
}

/**
 * @param {import('./StreetGraph.js').StreetGraph} graph
 * @param {import('./routeRequest.js').RouteRequest} request
 * @returns {import('./CandidateSet.js').Candidate[] | null} Up to four distinct routes, best
 *   first, or null if the start or the destination has no usable way within snapping distance.
 */
export function planRoutes(graph, request) {
  const context = createSearchContext(graph, createComfortModel(graph, request));
  return request.destination ? planToDestination(context, request) : planToLength(context, request);
}
