import assert from 'node:assert/strict';
import { test } from 'node:test';
import CheapRuler from 'cheap-ruler';
import * as fc from 'fast-check';
import { getLatticeCenter, listLatticePoints } from '../../../functions/aqi/forecastLattice.js';
import { createGrid } from '../../../functions/aqi/gridGeometry.js';
import { buildHourlyGrids } from '../../../functions/aqi/hourlyGrids.js';
import { interpolateReadings } from '../../../functions/aqi/monitorInterpolation.js';
import { parseObservations } from '../../../functions/aqi/parseObservations.js';
import { mapPollutants, POLLUTANTS } from '../../../functions/aqi/pollutants.js';
import { computeSubIndex } from '../../../functions/aqi/subIndex.js';
import { listHourStartsMs } from '../../../functions/aqi/time.js';
import { formatObservationFile } from '../../../dev/aqiUpstream/observationFormat.mjs';
import { CENTER, createSite } from './aqiHarness.mjs';

const NOW_MS = Date.parse('2026-03-10T12:00Z');
const TIMES_MS = listHourStartsMs(NOW_MS, 1);

const assertProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), { seed: 20_260_310, numRuns: 300 });
const createDecimalArbitrary = (min, max, scale) =>
  fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);

const pollutantArbitrary = fc.constantFrom(...POLLUTANTS);
const concentrationArbitrary = createDecimalArbitrary(0, 1000, 10);
const radiusArbitrary = fc.integer({ min: 1, max: 30_000 });
const positionArbitrary = fc.record({
  lat: createDecimalArbitrary(-90, 90, 1000),
  lon: createDecimalArbitrary(-180, 180, 1000),
});
const readingsArbitrary = fc.array(
  fc.record({
    lat: createDecimalArbitrary(45, 46, 1000),
    lon: createDecimalArbitrary(-123, -122, 1000),
    concentration: concentrationArbitrary,
  }),
  { minLength: 1 },
);

/** Returns every AQI of a 5 × 5 grid over the forecast `getConcentration(pollutant, pointIndex, hourIndex)`. */
function computeAqis(position, getConcentration) {
  const grid = createGrid({ ...position, radiusM: 9000, maxSamplesPerSide: 5 });
  const points = Array.from({ length: 9 }, (_, pointIndex) =>
    mapPollutants(
      (pollutant) =>
        new Map(
          TIMES_MS.map((timeMs, hourIndex) => [
            timeMs,
            getConcentration(pollutant, pointIndex, hourIndex),
          ]),
        ),
    ),
  );
  return buildHourlyGrids({
    grid,
    roadProximities: new Float32Array(grid.positions.length),
    forecast: { latticeCenter: getLatticeCenter(position), points },
    readings: mapPollutants(() => []),
    hours: 1,
    nowMs: NOW_MS,
  }).flatMap((hourlyGrid) => hourlyGrid.aqiValues);
}

test('a higher concentration never has a lower sub-index, also above 500', () => {
  assertProperty(
    pollutantArbitrary,
    createDecimalArbitrary(0, 3000, 10),
    createDecimalArbitrary(0, 5, 10),
    (pollutant, concentration, increase) =>
      computeSubIndex(pollutant, concentration + increase) >=
      computeSubIndex(pollutant, concentration),
  );
});

test('interpolating a uniform forecast never changes its sub-index', () => {
  assertProperty(
    positionArbitrary,
    pollutantArbitrary,
    concentrationArbitrary,
    (position, pollutant, concentration) => {
      const aqis = computeAqis(position, (name) => (name === pollutant ? concentration : 0));
      return aqis.every((aqi) => aqi === computeSubIndex(pollutant, concentration));
    },
  );
});

test("every sample lies between the lattice points' extremes", () => {
  const pointsArbitrary = fc.array(concentrationArbitrary, { minLength: 9, maxLength: 9 });
  assertProperty(positionArbitrary, pointsArbitrary, (position, values) => {
    const pointAqis = values.map((value) => computeSubIndex('pm25', value));
    const aqis = computeAqis(position, (name, pointIndex) =>
      name === 'pm25' ? values[pointIndex] : 0,
    );
    return aqis.every((aqi) => aqi >= Math.min(...pointAqis) && aqi <= Math.max(...pointAqis));
  });
});

test('in steady air, gaps in any pollutant give null or the unchanged AQI', () => {
  const concentrationsArbitrary = fc.record(mapPollutants(() => concentrationArbitrary));
  const gapsArbitrary = fc.array(fc.tuple(pollutantArbitrary, fc.nat(8), fc.nat(7)), {
    maxLength: 60,
    size: 'max',
  });
  assertProperty(concentrationsArbitrary, gapsArbitrary, (concentrations, gaps) => {
    const gapKeys = new Set(gaps.map(String));
    const [expectedAqi] = computeAqis(CENTER, (pollutant) => concentrations[pollutant]);
    const aqis = computeAqis(CENTER, (...key) =>
      gapKeys.has(String(key)) ? NaN : concentrations[key[0]],
    );
    return aqis.every((aqi) => aqi === null || aqi === expectedAqi);
  });
});

test("the monitors' mean lies between their extremes", () => {
  assertProperty(readingsArbitrary, (readings) => {
    const values = readings.map((reading) => reading.concentration);
    const mean = interpolateReadings(readings, CENTER);
    return mean >= Math.min(...values) - 1e-9 && mean <= Math.max(...values) + 1e-9;
  });
});

test('lattice points are valid coordinates with one decimal anywhere on Earth', () => {
  assertProperty(positionArbitrary, (position) => {
    for (const { lat, lon } of listLatticePoints(getLatticeCenter(position))) {
      assert.ok(Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
      assert.match(`${lat} ${lon}`, /^-?\d+(\.\d)? -?\d+(\.\d)?$/);
    }
  });
});

test('a grid anywhere has at most 25 × 25 samples, one of them at the request', () => {
  assertProperty(positionArbitrary, radiusArbitrary, (position, radiusM) => {
    const { geometry, positions, centerIndex } = createGrid({
      ...position,
      radiusM,
      maxSamplesPerSide: 25,
    });
    assert.ok(geometry.rowCount <= 25 && geometry.columnCount <= 25);
    assert.ok(geometry.columnCount * geometry.lonStepDeg <= 360);
    assert.ok(positions.every(({ lat }) => Math.abs(lat) <= 90));
    assert.ok(Math.abs(positions[centerIndex].lat - position.lat) < 1e-9);
    assert.ok(Math.abs(positions[centerIndex].lon - position.lon) < 1e-9);
  });
});

test('away from the poles a grid covers radiusM with samples at least 100 m apart', () => {
  assertProperty(createDecimalArbitrary(-89, 89, 1000), radiusArbitrary, (lat, radiusM) => {
    const { geometry } = createGrid({ lat, lon: 0, radiusM, maxSamplesPerSide: 25 });
    const measureFromCenterM = (point) => new CheapRuler(lat, 'meters').distance([0, lat], point);
    assert.ok(measureFromCenterM([0, lat + geometry.latStepDeg]) >= 100);
    assert.ok(measureFromCenterM([geometry.lonStepDeg, lat]) >= 100);
    assert.ok(measureFromCenterM([0, geometry.originLat]) >= radiusM);
    assert.ok(measureFromCenterM([geometry.originLon, lat]) >= radiusM);
  });
});

test('an observation file cut at any length is rejected or gives only unchanged readings', () => {
  const sites = ['A', 'B', 'C'].map((siteId) => createSite({ siteId, pm25: 155.5, pm10: 310 }));
  const text = formatObservationFile(sites, NOW_MS).replaceAll(/"|, /g, '');
  const expectedReadings = parseObservations(text).readings;
  assertProperty(fc.nat(text.length), (length) => {
    try {
      const { readings } = parseObservations(text.slice(0, length));
      assert.deepEqual(readings, expectedReadings.slice(0, readings.length));
    } catch (error) {
      if (error.name !== 'UpstreamError') throw error;
    }
  });
});
