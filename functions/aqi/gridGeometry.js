import { MIN_METERS_PER_DEGREE } from './distance.js';

// Forecast cells and monitors are kilometres apart, so closer samples would repeat their values.
const TARGET_SAMPLE_SPACING_M = 1500;
const MIN_SAMPLE_SPACING_M = 100;
const MAX_STEP_COUNT = 3;

/**
 * Lays out 3, 5 or 7 rows and columns that cover `radiusM` around a
 * sample at `lat`, `lon`. Rows stop at the poles and columns never overlap around them.
 * Longitudes are continuous, so near the antimeridian they pass ±180.
 *
 * @returns `geometry` as in the reply, each sample's `{ lat, lon }` in row-major order, and the
 *   `center` with the index of its sample.
 */
export function createGrid({ lat, lon, radiusM }) {
  const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(radiusM / TARGET_SAMPLE_SPACING_M));
  const latStepDeg = Math.max(MIN_SAMPLE_SPACING_M, radiusM / stepCount) / MIN_METERS_PER_DEGREE;
  const southRowCount = Math.min(stepCount, Math.floor((90 + lat) / latStepDeg));
  const northRowCount = Math.min(stepCount, Math.floor((90 - lat) / latStepDeg));

  // Columns are closest together in the row nearest to a pole.
  const maxAbsoluteLat = Math.min(90, Math.abs(lat) + stepCount * latStepDeg);
  const lonStepDeg = Math.min(360, latStepDeg / Math.cos((maxAbsoluteLat * Math.PI) / 180));
  const westColumnCount = Math.min(stepCount, Math.floor((360 / lonStepDeg - 1) / 2));

  const originLat = lat - southRowCount * latStepDeg;
  const originLon = lon - westColumnCount * lonStepDeg;
  const rowCount = southRowCount + 1 + northRowCount;
  const columnCount = 2 * westColumnCount + 1;
  return {
    geometry: { originLat, originLon, latStepDeg, lonStepDeg, rowCount, columnCount },
    positions: Array.from({ length: rowCount * columnCount }, (_, sampleIndex) => ({
      lat: originLat + Math.floor(sampleIndex / columnCount) * latStepDeg,
      lon: originLon + (sampleIndex % columnCount) * lonStepDeg,
    })),
    center: { lat, lon },
    centerIndex: southRowCount * columnCount + westColumnCount,
  };
}
