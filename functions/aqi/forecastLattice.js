// The lattice has one point in the center of each 0.1° cell, as the European model has. A point on
// a cell's border would be a tie between cells, and some cells would never be read.
const CELLS_PER_DEGREE = 10;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const CELL_OFFSETS = [-1, 0, 1];

/** The distance from the center of a cell on the equator to its corner. */
export const MAX_CELL_RADIUS_M = 7850;

// Below this a weight is floating-point residue from a position on a lattice line.
const MIN_WEIGHT = 1e-9;

/** @typedef {{ latIndex: number, lonIndex: number }} LatticeCell */

/** @returns {LatticeCell} The cell that contains a position. */
export function getLatticeCell({ lat, lon }) {
  return {
    latIndex: Math.floor(lat * CELLS_PER_DEGREE),
    lonIndex: Math.floor(lon * CELLS_PER_DEGREE),
  };
}

function clampMagnitude(value, maxMagnitude) {
  return Math.max(-maxMagnitude, Math.min(maxMagnitude, value));
}

/** Wraps a longitude or a longitude difference, counted in cells, to the range of ±180°. */
function wrapLonCells(cellCount) {
  return ((cellCount + 1.5 * COLUMN_COUNT) % COLUMN_COUNT) - COLUMN_COUNT / 2;
}

/** Returns an integer that identifies a cell. */
export function getCellKey({ latIndex, lonIndex }) {
  return latIndex * COLUMN_COUNT + wrapLonCells(lonIndex);
}

/** Returns the center of a cell as a valid coordinate. */
export function getCellCenter({ latIndex, lonIndex }) {
  return {
    lat: clampMagnitude((latIndex + 0.5) / CELLS_PER_DEGREE, 90),
    lon: (wrapLonCells(lonIndex) + 0.5) / CELLS_PER_DEGREE,
  };
}

/** @returns {(LatticeCell & { weight: number })[]} The 1 to 4 cells of a bilinear interpolation. */
export function listWeightedCells({ lat, lon }) {
  const row = lat * CELLS_PER_DEGREE - 0.5;
  const column = lon * CELLS_PER_DEGREE - 0.5;
  const cells = [];
  for (const latIndex of [Math.floor(row), Math.floor(row) + 1]) {
    for (const lonIndex of [Math.floor(column), Math.floor(column) + 1]) {
      const weight = (1 - Math.abs(row - latIndex)) * (1 - Math.abs(column - lonIndex));
      if (weight >= MIN_WEIGHT) cells.push({ latIndex, lonIndex, weight });
    }
  }
  return cells;
}

/** Lists the 3 × 3 cells around `centerCell`, and the others that interpolate at `monitors`. */
export function listAreaCells(centerCell, monitors) {
  const adjacentCells = CELL_OFFSETS.flatMap((rowOffset) =>
    CELL_OFFSETS.map((columnOffset) => ({
      latIndex: centerCell.latIndex + rowOffset,
      lonIndex: centerCell.lonIndex + columnOffset,
    })),
  );
  const cells = [...adjacentCells, ...monitors.flatMap(listWeightedCells)];
  return [...new Map(cells.map((cell) => [getCellKey(cell), cell])).values()];
}

/** Returns the nearest position within the centers of the 3 × 3 cells around `centerCell`. */
export function clampToAdjacentCells({ lat, lon }, centerCell) {
  const centerRow = centerCell.latIndex + 0.5;
  const centerColumn = centerCell.lonIndex + 0.5;
  const rowOffset = clampMagnitude(lat * CELLS_PER_DEGREE - centerRow, 1);
  const columnOffset = clampMagnitude(wrapLonCells(lon * CELLS_PER_DEGREE - centerColumn), 1);
  return {
    lat: (centerRow + rowOffset) / CELLS_PER_DEGREE,
    lon: (centerColumn + columnOffset) / CELLS_PER_DEGREE,
  };
}
