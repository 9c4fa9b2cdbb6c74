// The lattice has one point in the center of each 0.1° cell, as the European model has. A point on
// a cell's border would be a tie between cells, and some cells would never be read.
const CELLS_PER_DEGREE = 10;
const CELL_OFFSETS = [-1, 0, 1];

// Below this a weight is floating-point residue from a position on a lattice line.
const MIN_WEIGHT = 1e-9;

/** Returns the integer indices of the cell that contains a position. */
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
  const halfTurn = 180 * CELLS_PER_DEGREE;
  return ((cellCount + 3 * halfTurn) % (2 * halfTurn)) - halfTurn;
}

/** Lists the centers of the 3 × 3 cells around a cell as valid coordinates, from the south-west. */
export function listLatticePoints({ latIndex, lonIndex }) {
  return CELL_OFFSETS.flatMap((rowOffset) =>
    CELL_OFFSETS.map((columnOffset) => ({
      lat: clampMagnitude((latIndex + rowOffset + 0.5) / CELLS_PER_DEGREE, 90),
      lon: (wrapLonCells(lonIndex + columnOffset) + 0.5) / CELLS_PER_DEGREE,
    })),
  );
}

function getAxisWeights(cellOffset) {
  const offset = clampMagnitude(cellOffset - 0.5, 1);
  return CELL_OFFSETS.map((pointOffset) => Math.max(0, 1 - Math.abs(offset - pointOffset)));
}

/**
 * Returns the bilinear interpolation at `position`, clamped to the edges of the 3 × 3 points. An
 * hour is NaN where any contributing point is.
 *
 * @param pointSeries One hourly series per point, in the order of `listLatticePoints(latticeCell)`.
 */
export function interpolateSeries({ pointSeries, latticeCell }, { lat, lon }) {
  const rowWeights = getAxisWeights(lat * CELLS_PER_DEGREE - latticeCell.latIndex);
  const columnWeights = getAxisWeights(wrapLonCells(lon * CELLS_PER_DEGREE - latticeCell.lonIndex));
  const series = pointSeries[0].map(() => 0);
  pointSeries.forEach((values, pointIndex) => {
    const weight = rowWeights[Math.floor(pointIndex / 3)] * columnWeights[pointIndex % 3];
    if (weight < MIN_WEIGHT) return;
    for (let hourIndex = 0; hourIndex < series.length; hourIndex++) {
      series[hourIndex] += weight * values[hourIndex];
    }
  });
  return series;
}
