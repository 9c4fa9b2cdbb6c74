import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import range from 'lodash/range';

import { createRuler } from '../utils/geo';
import { getPointAtOffset, measurePolyline } from '../utils/polyline';

// Shares of a route's length. The ends are left to the start and finish markers.
const SAMPLE_SHARES = range(0.2, 0.85, 0.05);
const CLEARANCE_SAMPLE_SHARES = range(0, 1, 0.02);
// A label's size and the `[east, north]` offset of its centre, on a map that frames the route. They
// are shares of the route's length.
const LABEL_HALF_WIDTH = 0.04;
const LABEL_OFFSET_BY_SIDE = {
  north: [0, 0.04],
  east: [0.07, 0],
  south: [0, -0.04],
  west: [-0.07, 0],
};

/** Returns `[lon, lat]` points, the order that a ruler takes. */
function samplePath(path, shares) {
  return shares.map((share) => getPointAtOffset(path, share * path.lengthM).reverse());
}

function getClearanceM(ruler, point, otherPoints) {
  return min(otherPoints.map((other) => ruler.distance(point, other))) ?? 0;
}

/** Returns the `[lon, lat]` ends and centre of a label on one side of a position. */
function listLabelPoints({ lat, lon }, side, { lengthM }) {
  const [east, north] = LABEL_OFFSET_BY_SIDE[side];
  return [east - LABEL_HALF_WIDTH, east, east + LABEL_HALF_WIDTH].map((eastShare) =>
    createRuler(lat).offset([lon, lat], eastShare * lengthM, north * lengthM),
  );
}

/** Returns, per position, the side on which a label is farthest from `path` and earlier labels. */
export function findLabelSides(path, positions) {
  const ruler = createRuler(positions[0].lat);
  const occupiedPoints = samplePath(path, CLEARANCE_SAMPLE_SHARES);
  return positions.map((position) => {
    const bestSide = maxBy(Object.keys(LABEL_OFFSET_BY_SIDE), (side) =>
      min(
        listLabelPoints(position, side, path).map((point) =>
          getClearanceM(ruler, point, occupiedPoints),
        ),
      ),
    );
    occupiedPoints.push(...listLabelPoints(position, bestSide, path));
    return bestSide;
  });
}

/** Returns, by route id, the `{ lat, lon }` on each route that is farthest from the other routes. */
export function findLabelPositions(routes) {
  const samplesByRoute = routes.map(({ polyline }) =>
    samplePath(measurePolyline(polyline), SAMPLE_SHARES),
  );
  const entries = samplesByRoute.map((samples, index) => {
    const ruler = createRuler(routes[index].polyline[0][0]);
    const otherSamples = samplesByRoute.filter((other) => other !== samples).flat();
    const [lon, lat] = maxBy(samples, (sample) => getClearanceM(ruler, sample, otherSamples));
    return [routes[index].id, { lat, lon }];
  });
  return Object.fromEntries(entries);
}
