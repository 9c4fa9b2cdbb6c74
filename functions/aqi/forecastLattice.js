const POINTS_PER_DEGREE = 10;
const POINT_OFFSETS = [-1, 0, 1];

// Below this a weight is floating-point residue from a position on a lattice line.
const MIN_WEIGHT = 1e-12;

/** Returns the integer indices of the nearest point of the global 0.1° lattice. */
export function getLatticeCenter({ lat, lon }) {
  return {
    latIndex: Math.round(lat * POINTS_PER_DEGREE),
    lonIndex: Math.round(lon * POINTS_PER_DEGREE),
  };
}

function clampMagnitude(value, maxMagnitude) {
  return Math.max(-maxMagnitude, Math.min(maxMagnitude, value));
}

function wrapLonIndex(lonIndex) {
  const halfTurn = 180 * POINTS_PER_DEGREE;
  return ((lonIndex + 3 * halfTurn) % (2 * halfTurn)) - halfTurn;
}

/** Lists the 3 × 3 points around a lattice center as valid coordinates, from the south-west. */
export function listLatticePoints({ latIndex, lonIndex }) {
  return POINT_OFFSETS.flatMap((rowOffset) =>
    POINT_OFFSETS.map((columnOffset) => ({
      lat: clampMagnitude((latIndex + rowOffset) / POINTS_PER_DEGREE, 90),
      lon: wrapLonIndex(lonIndex + columnOffset) / POINTS_PER_DEGREE,
    })),
  );
}

function getAxisWeights(degrees, centerIndex) {
  const offset = clampMagnitude(degrees * POINTS_PER_DEGREE - centerIndex, 1);
  return POINT_OFFSETS.map((pointOffset) => Math.max(0, 1 - Math.abs(offset - pointOffset)));
}

/**
 * Adds to `series` the bilinear interpolation at `position`, clamped to the edges of the 3 × 3
 * points. An hour becomes NaN where any contributing point is.
 *
 * @param pointSeries One series per point, in the order of `listLatticePoints`.
 */
export function addInterpolatedSeries(series, pointSeries, latticeCenter, position) {
  const rowWeights = getAxisWeights(position.lat, latticeCenter.latIndex);
  const columnWeights = getAxisWeights(position.lon, latticeCenter.lonIndex);
  pointSeries.forEach((values, pointIndex) => {
    const weight = rowWeights[Math.floor(pointIndex / 3)] * columnWeights[pointIndex % 3];
    if (weight < MIN_WEIGHT) return;
    for (let hourIndex = 0; hourIndex < series.length; hourIndex++) {
      series[hourIndex] += weight * values[hourIndex];
    }
  });
}
