// One bit for each cell of a tile, set where a routable way passes. It answers whether a route can
// start near a position without decoding the tile's graph.
import CheapRuler from 'cheap-ruler';
import { getTileBoxE6, TILE_SIZE_E6, toDegrees, toMicrodegrees } from './tileGrid.js';

const CELLS_PER_SIDE = 100;
const CELL_SIZE_E6 = TILE_SIZE_E6 / CELLS_PER_SIDE;

/** The greatest distance from a cell's centre to a way in that cell: half of its diagonal. */
export const COVERAGE_ERROR_M = 80;

const getCellIndex = (offsetE6) =>
  Math.min(Math.max(Math.floor(offsetE6 / CELL_SIZE_E6), 0), CELLS_PER_SIDE - 1);

/** @param {Iterable<{ latE6: number, lonE6: number }>} points Points in the tile. */
export function createCoverageMask(tileId, points) {
  const [westE6, southE6] = getTileBoxE6(tileId);
  const mask = new Uint8Array(CELLS_PER_SIDE ** 2 / 8);
  for (const { latE6, lonE6 } of points) {
    const cell = getCellIndex(latE6 - southE6) * CELLS_PER_SIDE + getCellIndex(lonE6 - westE6);
    mask[cell >> 3] |= 1 << (cell & 7);
  }
  return mask;
}

/** Whether the centre of a set cell of the tile is within `radiusM` of a position. */
export function hasCoveredCell({ tileId, mask }, { lat, lon }, radiusM) {
  const ruler = new CheapRuler(lat, 'meters');
  const [westE6, southE6] = getTileBoxE6(tileId);
  const [west, south, east, north] = ruler.bufferPoint([lon, lat], radiusM).map(toMicrodegrees);
  const lastRow = getCellIndex(north - southE6);
  const lastColumn = getCellIndex(east - westE6);
  for (let row = getCellIndex(south - southE6); row <= lastRow; row++) {
    for (let column = getCellIndex(west - westE6); column <= lastColumn; column++) {
      const cell = row * CELLS_PER_SIDE + column;
      if ((mask[cell >> 3] & (1 << (cell & 7))) === 0) continue;
      const cellLon = toDegrees(westE6 + (column + 0.5) * CELL_SIZE_E6);
      const cellLat = toDegrees(southE6 + (row + 0.5) * CELL_SIZE_E6);
      if (ruler.distance([lon, lat], [cellLon, cellLat]) <= radiusM) return true;
    }
  }
  return false;
}
