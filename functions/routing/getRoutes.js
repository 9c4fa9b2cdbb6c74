import { HttpsError } from 'firebase-functions/https';
import { MAX_SNAP_DISTANCE_M } from '../regions/StreetGraph.js';
import { describePlan } from './describePlan.js';
import { findMinimum } from './findMinimum.js';
import { PlanFailure, planRoutes } from './planRoutes.js';
import { parseRouteRequest } from './routeRequest.js';
import { listSearchBounds } from './searchBounds.js';
import { SearchBuffers } from './SearchBuffers.js';

const ATTRIBUTION = '© OpenStreetMap contributors';

const NO_COVERAGE = 'no-coverage';
const NOT_FOUND_MESSAGES = {
  [NO_COVERAGE]: 'lat, lon is outside every compiled region.',
  [PlanFailure.NO_PATH_NEARBY]: `No walkable way is within ${MAX_SNAP_DISTANCE_M} m of the start or destination.`,
  [PlanFailure.NO_ROUTE]: 'The walkable ways around the start hold no route that fits the request.',
};

const createNotFoundError = (reason, details) =>
  new HttpsError('not-found', NOT_FOUND_MESSAGES[reason], { reason, ...details });

/** Cosine of the great-circle angle between two positions: higher is nearer. */
function getAngleCosine(from, to) {
  const [fromLat, toLat, lonDelta] = [from.lat, to.lat, to.lon - from.lon].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  return (
    Math.sin(fromLat) * Math.sin(toLat) + Math.cos(fromLat) * Math.cos(toLat) * Math.cos(lonDelta)
  );
}

/**
 * Returns the `getRoutes` handler, `async (data) => ({ attribution, routes, directRoute })`. It
 * throws the HttpsError `invalid-argument`, or `not-found` with `details.reason`. See
 * docs/callables.md.
 */
export function createGetRoutes({ regionStore }) {
  let buffers = new SearchBuffers({ nodeCount: 0, edgeCount: 0 });

  async function createSnapError(start) {
    if (await regionStore.isCovered(start)) return createNotFoundError(PlanFailure.NO_PATH_NEARBY);
    const regions = await regionStore.listRegions();
    const { name, lat, lon } = findMinimum(regions, (region) => -getAngleCosine(start, region));
    return createNotFoundError(NO_COVERAGE, { nearestRegion: { name, lat, lon } });
  }

  return async function getRoutes(data) {
    const request = parseRouteRequest(data);
    for (const bounds of listSearchBounds(request)) {
      const graph = await regionStore.loadGraph(bounds.box);
      if (!graph) throw await createSnapError(request);
      buffers = buffers.growToFit(graph);
      const plan = planRoutes(graph, request, { bounds, buffers });
      if (plan.failure === PlanFailure.NO_PATH_NEARBY) throw await createSnapError(request);
      if (!plan.failure) return { attribution: ATTRIBUTION, ...describePlan(graph, plan, request) };
      if (!plan.exceedsBounds) break;
    }
    throw createNotFoundError(PlanFailure.NO_ROUTE);
  };
}
