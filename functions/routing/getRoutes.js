import { HttpsError } from 'firebase-functions/https';
import { getRegionFileName, GRAPH_FORMAT } from '../regions/regionFiles.js';
import { describeRoutes } from './describeRoutes.js';
import { findMinimum } from './findMinimum.js';
import { planRoutes } from './planRoutes.js';
import { parseRouteRequest } from './routeRequest.js';
import { MAX_SNAP_DISTANCE_M } from './snapping.js';
import { StreetGraph } from './StreetGraph.js';

const ATTRIBUTION = '© OpenStreetMap contributors';

const NOT_FOUND_MESSAGES = {
  'no-coverage': 'lat, lon is outside every compiled region.',
  'no-path-nearby': `No walkable way is within ${MAX_SNAP_DISTANCE_M} m of the start or destination.`,
  'no-route': 'The walkable ways around the start hold no route that fits the request.',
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
 * Returns the `getRoutes` handler, `async (data) => ({ attribution, routes })`. It throws the
 * HttpsError `invalid-argument`, or `not-found` with `details.reason`. See docs/routing.md.
 */
export function createGetRoutes({ regionStore }) {
  const loadGraph = (regionId) =>
    regionStore.loadFile(
      getRegionFileName(regionId, GRAPH_FORMAT),
      GRAPH_FORMAT,
      (contents) => new StreetGraph(contents),
    );

  async function findNearestRegion(position) {
    const regions = await regionStore.listRegions();
    const { name, lat, lon } = findMinimum(regions, (region) => -getAngleCosine(position, region));
    return { name, lat, lon };
  }

  return async function getRoutes(data) {
    const request = parseRouteRequest(data);
    const regions = await regionStore.findRegionsAt(request);
    if (regions.length === 0) {
      throw createNotFoundError('no-coverage', { nearestRegion: await findNearestRegion(request) });
    }

    // Where extents overlap, the region with the nearest centre has the most streets around.
    regions.sort((a, b) => getAngleCosine(request, b) - getAngleCosine(request, a));
    let reason = 'no-path-nearby';
    for (const { id } of regions) {
      const graph = await loadGraph(id);
      const candidates = planRoutes(graph, request);
      if (candidates?.length > 0) {
        return {
          attribution: ATTRIBUTION,
          routes: describeRoutes(graph, candidates, request.mode),
        };
      }
      if (candidates) reason = 'no-route';
    }
    throw createNotFoundError(reason);
  };
}
