import assert from 'node:assert/strict';
import { test } from 'node:test';
import CheapRuler from 'cheap-ruler';
import * as fc from 'fast-check';
import { AreaForecast } from '../../../functions/aqi/AreaForecast.js';
import { createSeriesCorrector } from '../../../functions/aqi/correction.js';
import {
  getCellCenter,
  getLatticeCell,
  listAreaCells,
} from '../../../functions/aqi/forecastLattice.js';
import { createGrid } from '../../../functions/aqi/gridGeometry.js';
import { buildHourlyGrids } from '../../../functions/aqi/hourlyGrids.js';
import { createNetworks } from '../../../functions/aqi/MonitorNetwork.js';
import { interpolateObservations } from '../../../functions/aqi/monitorInterpolation.js';
import { parseObservations } from '../../../functions/aqi/parseObservations.js';
import { mapPollutants, POLLUTANTS } from '../../../functions/aqi/pollutants.js';
import { computeSubIndex } from '../../../functions/aqi/subIndex.js';
import { listHourStartsMs } from '../../../functions/aqi/time.js';
import { formatObservationFile } from '../../../dev/aqiUpstream/observationFormat.mjs';
import { CENTER, createSite } from './aqiHarness.mjs';

const NOW_MS = Date.parse('2026-03-10T12:00Z');
const TIME_RANGE = { nowMs: NOW_MS, pastHourCount: 6, futureHourCount: 1 };
const TIMES_MS = listHourStartsMs(TIME_RANGE);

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
    lat: createDecimalArbitrary(45.3, 45.8, 1000),
    lon: createDecimalArbitrary(-123, -122.3, 1000),
    concentration: concentrationArbitrary,
  }),
  { minLength: 1 },
);

/** Returns every AQI of a 7 × 7 grid over the forecast `getConcentration(pollutant, pointIndex, hourIndex)`. */
function computeAqis(position, getConcentration) {
  const grid = createGrid({ ...position, radiusM: 9000 });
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
  const centerCell = getLatticeCell(position);
  return buildHourlyGrids({
    grid,
    forecast: new AreaForecast({
      centerCell,
      cells: listAreaCells(centerCell, []),
      points,
      timesMs: TIMES_MS,
    }),
    networks: createNetworks([]),
    timeRange: TIME_RANGE,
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

test('gaps in particles or ozone give null, the unchanged AQI or one above 100', () => {
  const concentrationsArbitrary = fc.record(mapPollutants(() => concentrationArbitrary));
  const gapsArbitrary = fc.array(
    fc.tuple(fc.constantFrom('pm25', 'pm10', 'o3'), fc.nat(8), fc.nat(7)),
    {
      maxLength: 60,
      size: 'max',
    },
  );
  assertProperty(concentrationsArbitrary, gapsArbitrary, (concentrations, gaps) => {
    const gapKeys = new Set(gaps.map(String));
    const [expectedAqi] = computeAqis(CENTER, (pollutant) => concentrations[pollutant]);
    const aqis = computeAqis(CENTER, (...key) =>
      gapKeys.has(String(key)) ? NaN : concentrations[key[0]],
    );
    return aqis.every((aqi) => aqi === null || aqi === expectedAqi || aqi > 100);
  });
});

test("the monitors' mean lies between their extremes", () => {
  assertProperty(readingsArbitrary, (readings) => {
    const values = readings.map((reading) => reading.concentration);
    const mean = interpolateObservations(readings, CENTER).concentration;
    return mean >= Math.min(...values) - 1e-9 && mean <= Math.max(...values) + 1e-9;
  });
});

const seriesArbitrary = fc.array(concentrationArbitrary, { minLength: 24, maxLength: 24 });

/** Corrects a forecast that starts at the current hour, for which every monitor reads the same. */
function correctForecast(forecastSeries, concentration) {
  const series = [...forecastSeries];
  const residual = concentration - series[0];
  const correctSeries = createSeriesCorrector({
    pollutant: 'pm25',
    hourCount: 24,
    currentHourIndex: 0,
  });
  correctSeries(series, { concentration, localCorrection: residual, areaCorrection: residual });
  return series;
}

test('no corrected hour is cleaner than both its forecast and the monitors', () => {
  assertProperty(seriesArbitrary, concentrationArbitrary, (forecastSeries, concentration) =>
    correctForecast(forecastSeries, concentration).every(
      (value, index) => value >= Math.min(forecastSeries[index], concentration) - 1e-9,
    ),
  );
});

test('a downward correction never shrinks a rise in the forecast', () => {
  assertProperty(seriesArbitrary, createDecimalArbitrary(0, 1, 100), (forecastSeries, share) => {
    const series = correctForecast(forecastSeries, share * forecastSeries[0]);
    const corrections = series.map((value, index) => value - forecastSeries[index]);
    return corrections
      .slice(1)
      .every((correction, index) => correction >= corrections[index] - 1e-9);
  });
});

test('lattice points are valid coordinates with two decimals anywhere on Earth', () => {
  assertProperty(positionArbitrary, (position) => {
    for (const { lat, lon } of listAreaCells(getLatticeCell(position), [position]).map(
      getCellCenter,
    )) {
      assert.ok(Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
      assert.match(`${lat} ${lon}`, /^-?\d+(\.\d5)? -?\d+\.\d5$/);
    }
  });
});

test('a grid anywhere has at most 7 × 7 samples, one of them at the request', () => {
  assertProperty(positionArbitrary, radiusArbitrary, (position, radiusM) => {
    const { geometry, positions, centerIndex } = createGrid({
      ...position,
      radiusM,
    });
    assert.ok(geometry.rowCount <= 7 && geometry.columnCount <= 7);
    assert.ok(geometry.columnCount * geometry.lonStepDeg <= 360);
    assert.ok(positions.every(({ lat }) => Math.abs(lat) <= 90));
    assert.ok(Math.abs(positions[centerIndex].lat - position.lat) < 1e-9);
    assert.ok(Math.abs(positions[centerIndex].lon - position.lon) < 1e-9);
  });
});

test('away from the poles a grid covers radiusM with samples at least 100 m apart', () => {
  assertProperty(createDecimalArbitrary(-89, 89, 1000), radiusArbitrary, (lat, radiusM) => {
    const { geometry } = createGrid({ lat, lon: 0, radiusM });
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
