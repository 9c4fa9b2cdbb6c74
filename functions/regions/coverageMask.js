// One bit for each cell of a tile, set where a routable way passes. It answers whether a route can
// start near a position without decoding the tile's graph.
import CheapRuler from 'cheap-ruler';
import { getTileBoxE6, TILE_SIZE_E6, toDegrees, toMicrodegrees } from './tileGrid.js';

const CELLS_PER_SIDE = 100;
const CELL_SIZE_E6 = TILE_SIZE_E6 / CELLS_PER_SIDE;
/** A segment is at most 250 m long, so these steps are shorter than a cell. */
const STEPS_PER_SEGMENT = 4;

/** The greatest distance from a cell's centre to a way in that cell: half of its diagonal. */
export const COVERAGE_ERROR_M = 80;

const getCellIndex = (offsetE6) =>
  Math.min(Math.max(Math.floor(offsetE6 / CELL_SIZE_E6), 0), CELLS_PER_SIDE - 1);

/** @param {{ vertices: { latE6: number, lonE6: number }[] }[]} lines The ways of the tile. */
export function createCoverageMask(tileId, lines) {
  const [westE6, southE6] = getTileBoxE6(tileId);
  const mask = new Uint8Array(CELLS_PER_SIDE ** 2 / 8);
  function markSegment(from, to) {
    for (let step = 0; step <= STEPS_PER_SEGMENT; step++) {
      const latE6 = from.latE6 + ((to.latE6 - from.latE6) * step) / STEPS_PER_SEGMENT;
      const lonE6 = from.lonE6 + ((to.lonE6 - from.lonE6) * step) / STEPS_PER_SEGMENT;
      const cell = getCellIndex(latE6 - southE6) * CELLS_PER_SIDE + getCellIndex(lonE6 - westE6);
      mask[cell >> 3] |= 1 << (cell & 7);
    }
  }
  for (const { vertices } of lines) {
    for (let i = 1; i < vertices.length; i++) markSegment(vertices[i - 1], vertices[i]);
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
