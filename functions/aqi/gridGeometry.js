const MIN_SAMPLE_SPACING_M = 100;

// The shortest degree of latitude on the WGS 84 ellipsoid, so that no step is shorter than asked.
const MIN_METERS_PER_DEGREE = 110_574;

/**
 * Lays out at most `maxSamplesPerSide` (odd) rows and columns that cover `radiusM` around a
 * sample at `lat`, `lon`. Rows stop at the poles and columns never overlap around them.
 * Longitudes are continuous, so near the antimeridian they pass ±180.
 *
 * @returns `geometry` as in the reply, each sample's `{ lat, lon }` in row-major order, and the
 *   index of the sample at `lat`, `lon`.
 */
export function createGrid({ lat, lon, radiusM, maxSamplesPerSide }) {
  const stepCount = Math.min(
    (maxSamplesPerSide - 1) / 2,
    Math.ceil(radiusM / MIN_SAMPLE_SPACING_M),
  );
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
    centerIndex: southRowCount * columnCount + westColumnCount,
  };
}
