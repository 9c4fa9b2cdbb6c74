// The free worldwide models show roofs and treetops. A morphological opening removes whatever rises
// from the ground over less than its window, and leaves slopes and valleys as they are.

const METERS_PER_DEGREE = 111_200;
/** Removes a block of towers 120 m wide. A larger window would cut the tops off real hills. */
const OPENING_RADIUS_M = 60;

/** Replaces each cell by `combine` over the known cells within `radius` along one axis. */
function filterAxis(values, { stride, count, radius }, combine) {
  const result = values.slice();
  for (let index = 0; index < values.length; index++) {
    const position = Math.floor(index / stride) % count;
    const end = index + Math.min(radius, count - 1 - position) * stride;
    for (let i = index - Math.min(radius, position) * stride; i <= end; i += stride) {
      if (!Number.isNaN(values[i])) result[index] = combine(result[index], values[i]);
    }
  }
  return result;
}

/** @param {import('./elevationModel.mjs').ElevationGrid} grid */
export function removeBuildings(grid) {
  const { columnCount, rowCount, originLat, lonStepDeg, latStepDeg } = grid;
  const getRadius = (stepDeg) =>
    Math.round(OPENING_RADIUS_M / Math.abs(stepDeg * METERS_PER_DEGREE));
  const axes = [
    {
      stride: 1,
      count: columnCount,
      radius: getRadius(lonStepDeg * Math.cos((originLat * Math.PI) / 180)),
    },
    { stride: columnCount, count: rowCount, radius: getRadius(latStepDeg) },
  ];
  let { elevationsM } = grid;
  for (const combine of [Math.min, Math.max]) {
    for (const axis of axes) elevationsM = filterAxis(elevationsM, axis, combine);
  }
  return { ...grid, elevationsM };
}

/** Interpolates between the known cells among the four around a position; NaN if there is none. */
export function sampleElevationM(grid, [lon, lat]) {
  const { elevationsM, columnCount, rowCount } = grid;
  const x = (lon - grid.originLon) / grid.lonStepDeg;
  const y = (lat - grid.originLat) / grid.latStepDeg;
  let weightedSum = 0;
  let totalWeight = 0;
  for (let row = Math.max(Math.floor(y), 0); row <= Math.min(Math.ceil(y), rowCount - 1); row++) {
    for (
      let column = Math.max(Math.floor(x), 0);
      column <= Math.min(Math.ceil(x), columnCount - 1);
      column++
    ) {
      const elevationM = elevationsM[row * columnCount + column];
      if (Number.isNaN(elevationM)) continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      weightedSum += weight * elevationM;
      totalWeight += weight;
    }
  }
  return weightedSum / totalWeight;
}
