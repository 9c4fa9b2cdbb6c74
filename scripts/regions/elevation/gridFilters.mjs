// Filters over a square window. `values` is laid out as the grid's cells, and a NaN in it stays NaN
// and counts for no other cell.

const METERS_PER_DEGREE = 111_200;

/** Calls `filterLine(line, radius)` on each row and then on each column, which is exact and cheap. */
function filterRowsAndColumns(values, { grid, radiusM }, filterLine) {
  const { columnCount, rowCount, originLat, lonStepDeg, latStepDeg } = grid;
  const eastStepDeg = lonStepDeg * Math.cos((originLat * Math.PI) / 180);
  const result = values.slice();
  for (const [lineCount, lineStride, length, stride, stepDeg] of [
    [rowCount, columnCount, columnCount, 1, eastStepDeg],
    [columnCount, 1, rowCount, columnCount, latStepDeg],
  ]) {
    const radius = Math.round(radiusM / Math.abs(stepDeg * METERS_PER_DEGREE));
    const line = new Float32Array(length);
    for (let start = 0; start < lineCount * lineStride; start += lineStride) {
      for (let i = 0; i < length; i++) line[i] = result[start + i * stride];
      const filteredLine = filterLine(line, radius);
      for (let i = 0; i < length; i++) result[start + i * stride] = filteredLine[i];
    }
  }
  return result;
}

function filterMinimum(line, radius) {
  const result = line.slice();
  for (let index = 0; index < line.length; index++) {
    const end = Math.min(index + radius + 1, line.length);
    for (let i = Math.max(index - radius, 0); i < end; i++) {
      if (line[i] < result[index]) result[index] = line[i];
    }
  }
  return result;
}

function filterMean(line, radius) {
  const sums = new Float64Array(line.length + 1);
  const counts = new Int32Array(line.length + 1);
  for (let i = 0; i < line.length; i++) {
    sums[i + 1] = sums[i] + (line[i] || 0);
    counts[i + 1] = counts[i] + (Number.isNaN(line[i]) ? 0 : 1);
  }
  return line.map((value, index) => {
    const start = Math.max(index - radius, 0);
    const end = Math.min(index + radius + 1, line.length);
    return Number.isNaN(value) ? NaN : (sums[end] - sums[start]) / (counts[end] - counts[start]);
  });
}

/** @param {{ grid: import('./elevationModel.mjs').ElevationGrid, radiusM: number }} window */
export const applyMeanFilter = (values, window) => filterRowsAndColumns(values, window, filterMean);

/** A minimum filter and then a maximum filter, which removes the peaks narrower than the window. */
export function applyOpening(values, window) {
  const negateMinimum = (input) =>
    filterRowsAndColumns(input, window, filterMinimum).map((value) => -value);
  return negateMinimum(negateMinimum(values));
}
