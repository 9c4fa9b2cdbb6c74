import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import range from 'lodash/range';

import { createRuler } from '../utils/geo';
import { getPointAtOffset, measurePolyline } from '../utils/polyline';

// Shares of a route's length. The ends are left to the start and finish markers.
const SAMPLE_SHARES = range(0.2, 0.85, 0.05);

/** Returns `[lon, lat]` points, the order that a ruler takes. */
function sampleRoute({ polyline }) {
  const path = measurePolyline(polyline);
  return SAMPLE_SHARES.map((share) => getPointAtOffset(path, share * path.lengthM).reverse());
}

/** Returns, by route id, the `{ lat, lon }` on each route that is farthest from the other routes. */
export function findLabelPositions(routes) {
  const samplesByRoute = routes.map(sampleRoute);
  const entries = samplesByRoute.map((samples, index) => {
    const ruler = createRuler(routes[index].polyline[0][0]);
    const otherSamples = samplesByRoute.filter((other) => other !== samples).flat();
    const getClearanceM = (sample) =>
      min(otherSamples.map((other) => ruler.distance(sample, other))) ?? 0;
    const [lon, lat] = maxBy(samples, getClearanceM);
    return [routes[index].id, { lat, lon }];
  });
  return Object.fromEntries(entries);
}
