import { addAlternatives } from './alternatives.js';
import { CandidateSet } from './CandidateSet.js';
import { findMinimum } from './findMinimum.js';
import { addLoops } from './loops.js';
import { addOpenPaths } from './openPaths.js';
import { findScenicCandidates } from './scenicPaths.js';
import { addScenicRoute, listNearbyEdges } from './scenicRoutes.js';
import { createSearchContext } from './searchContext.js';
import { findSnaps } from './snapping.js';
import { meetsTarget } from './targets.js';

/** The values are the `details.reason` of a `not-found` error. */
export const PlanFailure = {
  /** The start or the destination has no usable way within snapping distance. */
  NO_PATH_NEARBY: 'no-path-nearby',
  /** The ways near the start hold no route that fits the request. */
  NO_ROUTE: 'no-route',
};

/**
 * @typedef {object} Plan
 * @property {import('./CandidateSet.js').Candidate[]} candidates One to four, best first.
 * @property {number} startOffsetM From the requested position to the first point of every route.
 * @property {import('./CandidateSet.js').Candidate} [shortest] With a destination.
 */

/** Returns the nearest snaps of both ends that lie in one component, or undefined. */
function findConnectedSnaps(startSnaps, endSnaps) {
  const snapPairs = startSnaps.flatMap((startSnap) =>
    endSnaps
      .filter(({ component }) => component === startSnap.component)
      .map((endSnap) => ({ startSnap, endSnap })),
  );
  return findMinimum(
    snapPairs,
    ({ startSnap, endSnap }) => startSnap.distanceM + endSnap.distanceM,
  );
}

function planToDestination(context, { maxDirectLengthM }) {
  const { graph, request } = context;
  const [startSnap] = findSnaps(graph, request, request);
  const [endSnap] = findSnaps(graph, request.destination, request);
  if (!startSnap || !endSnap) return { failure: PlanFailure.NO_PATH_NEARBY };

  // Listing every snap measures all ways within 500 m, so the nearest two are tried first.
  const snapPair =
    startSnap.component === endSnap.component
      ? { startSnap, endSnap }
      : findConnectedSnaps(
          [...findSnaps(graph, request, request)],
          [...findSnaps(graph, request.destination, request)],
        );
  if (!snapPair) return { failure: PlanFailure.NO_ROUTE };

  const candidates = new CandidateSet(context);
  const shortest = addAlternatives(context, candidates, { ...snapPair, maxDirectLengthM });
  if (!shortest) return { failure: PlanFailure.NO_ROUTE, exceedsBounds: true };
  if (candidates.selection.length === 0) return { failure: PlanFailure.NO_ROUTE };
  return { candidates: candidates.selection, startOffsetM: snapPair.startSnap.distanceM, shortest };
}

function planFromSnap(context, snap) {
  const { loop, targetM } = context.request;
  const candidates = new CandidateSet(context);
  if (loop) {
    addLoops(context, candidates, snap);
    if (!candidates.isComplete()) {
      addOpenPaths(context, candidates, { snap, lengthM: targetM / 2, routeType: 'outAndBack' });
    }
  } else {
    addOpenPaths(context, candidates, { snap, lengthM: targetM, routeType: 'oneWay' });
  }
  addScenicRoute(context, candidates, {
    nearbyEdges: listNearbyEdges(context),
    routeLengthM: targetM,
    findCandidates: (scenicModel, followsFeature) =>
      findScenicCandidates(context, candidates, { snap, scenicModel, followsFeature }),
  });
  return { candidates: candidates.selection, startOffsetM: snap.distanceM };
}

/** Plans from the nearest component that holds the target, or else the nearest with any route. */
function planToLength(context) {
  const { graph, request } = context;
  const shortPlans = [];
  for (const snap of findSnaps(graph, request, request)) {
    const plan = planFromSnap(context, snap);
    if (plan.candidates.some((candidate) => meetsTarget(context, candidate))) return plan;
    shortPlans.push(plan);
  }
  if (shortPlans.length === 0) return { failure: PlanFailure.NO_PATH_NEARBY };
  return shortPlans.find((plan) => plan.candidates.length > 0) ?? { failure: PlanFailure.NO_ROUTE };
}

/**
 * @param {import('../regions/StreetGraph.js').StreetGraph} graph
 * @param {import('./routeRequest.js').RouteRequest} request
 * @param {object} options
 * @param {import('./searchBounds.js').SearchBounds} options.bounds
 * @param {import('./SearchBuffers.js').SearchBuffers} options.buffers
 * @returns {Plan | { failure: string, exceedsBounds?: true }} `failure` is a PlanFailure. With
 *   `exceedsBounds`, the two ends are connected, but by no path within `bounds`.
 */
export function planRoutes(graph, request, { bounds, buffers }) {
  const context = createSearchContext(graph, request, buffers);
  return request.destination ? planToDestination(context, bounds) : planToLength(context);
}
