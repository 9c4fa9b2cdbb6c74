import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

const METERS_PER_KM = 1000;

/** Returns the great-circle distance between two `{ lat, lon }`. */
export const getDistanceM = (from, to) =>
  METERS_PER_KM * distance(from.lon, from.lat, to.lon, to.lat);

export const getCenter = ({ south, west, north, east }) => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

/**
 * Returns the approximate radius of a settlement with its suburbs: 15 km for a million people.
 * @param {number} importance log10 of the population.
 */
export const getUrbanRadiusM = (importance) => 15 * 10 ** (importance / 2);

/** Returns the distance from `position` to `town` as a multiple of the town's urban radius. */
export const getRelativeDistance = (position, town) =>
  getDistanceM(position, town) / getUrbanRadiusM(town.importance);

/**
 * Indexes `getPosition(index)` for each index below `pointCount`. Returns
 * `findNearest({ lat, lon }, { maxCount, radiusM, isIncluded })`, which lists indices, nearest
 * first. All three options are optional.
 */
export function createPointIndex(pointCount, getPosition) {
  const tree = new KDBush(pointCount, 16);
  for (let index = 0; index < pointCount; index++) {
    const { lat, lon } = getPosition(index);
    tree.add(lon, lat);
  }
  tree.finish();
  return ({ lat, lon }, { maxCount = Infinity, radiusM = Infinity, isIncluded }) =>
    around(tree, lon, lat, maxCount, radiusM / METERS_PER_KM, isIncluded);
}
