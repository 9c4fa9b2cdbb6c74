import { least, mean } from 'd3-array';

import { createPointIndex } from '../../functions/regions/gazetteer/placeGeometry.js';

/** Cell keys repeat after this many cells in each direction, which keeps them small integers. */
const CELL_KEY_PERIOD = 2 ** 14;

/** Returns an integer that tells the grid cell of a position from the other cells of its tile. */
export function getCellKey({ lat, lon }, cellSizeDeg) {
  const row = Math.floor((lat + 90) / cellSizeDeg) % CELL_KEY_PERIOD;
  const column = Math.floor((lon + 180) / cellSizeDeg) % CELL_KEY_PERIOD;
  return row * CELL_KEY_PERIOD + column;
}

/** As `createPointIndex`, for an array of objects with `lat` and `lon`; it lists those objects. */
export function createNearestFinder(points) {
  const findIndices = createPointIndex(points.length, (index) => points[index]);
  return (position, options) => findIndices(position, options).map((index) => points[index]);
}

/** Returns the one of `points` that is nearest to their mean position. */
export function findCentralPoint(points) {
  const meanLat = mean(points, ({ lat }) => lat);
  const meanLon = mean(points, ({ lon }) => lon);
  return least(points, ({ lat, lon }) => (lat - meanLat) ** 2 + (lon - meanLon) ** 2);
}
