import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildForecastBody,
  createSite,
  getHourlyGrid,
  listCenterAqis,
  startHarness,
} from './aqiHarness.mjs';

for (const { title, expectedAqis, ...options } of [
  {
    title: 'an hour without PM2.5 is null although the other pollutants have values',
    getValues: ({ hourOffset }) => ({ pm2_5: hourOffset === 1 ? null : 5, pm10: 54 }),
    expectedAqis: [50, null, 50],
  },
  {
    title: 'a road increment does not fill a gap',
    getValues: () => ({ pm2_5: null }),
    roadProximity: 1,
    expectedAqis: [null, null, null],
  },
  {
    title: 'an hour without ozone is null where ozone dominates the other hours',
    getValues: ({ hourOffset }) => ({ ozone: hourOffset === 1 ? null : 70 * 1.96 }),
    expectedAqis: [100, null, 100],
  },
  {
    title: 'an hour without ozone keeps its value where ozone never reaches it',
    getValues: ({ hourOffset }) => ({ ozone: hourOffset === 1 ? null : 20 }),
    expectedAqis: [28, 28, 28],
  },
  {
    title: 'an hour without NO2 is null where NO2 dominates only with the road increment',
    getValues: ({ hourOffset }) => ({
      pm2_5: 7.5,
      nitrogen_dioxide: hourOffset === 1 ? null : 47 * 1.88,
    }),
    roadProximity: 1,
    expectedAqis: [51, null, 51],
  },
  {
    title: 'a lattice point that never has ozone gives null where ozone dominates its neighbors',
    getValues: ({ lat, lon }) => ({ ozone: lat === 45.5 && lon === -122.6 ? null : 70 * 1.96 }),
    expectedAqis: [null, null, null],
  },
  {
    title: 'a forecast of PM2.5 alone gives values',
    getValues: () => ({ pm10: null, ozone: null, nitrogen_dioxide: null }),
    expectedAqis: [28, 28, 28],
  },
  {
    title: 'high observed ozone with no ozone forecast leaves the later hours null',
    getValues: () => ({ ozone: null }),
    sites: [createSite({ o3: 70 })],
    expectedAqis: [100, null, null],
  },
  {
    title: 'a monitor gives only the current hour when the forecast is all null',
    getValues: () => ({ pm2_5: null }),
    sites: [createSite({ pm25: 45 })],
    expectedAqis: [124, null, null],
  },
  {
    title: 'observed smoke carries into later hours when the current forecast hour is null',
    getValues: ({ hourOffset }) => ({ pm2_5: hourOffset === 0 ? null : 5 }),
    sites: [createSite({ pm25: 45 })],
    expectedAqis: [124, 114, 104],
  },
]) {
  test(title, async (context) => {
    const { getAqiGrid } = await startHarness(context, options);
    assert.deepEqual(listCenterAqis(await getAqiGrid(), [0, 1, 2]), expectedAqis);
  });
}

test('a null hour has no dominantPollutant', async (context) => {
  const { getAqiGrid } = await startHarness(context, { getValues: () => ({ pm2_5: null }) });
  assert.equal(getHourlyGrid(await getAqiGrid()).dominantPollutant, null);
});

test('a null lattice point nulls exactly the samples that it contributes to', async (context) => {
  const getValues = ({ lat, lon }) => ({ pm2_5: lat === 45.6 && lon === -122.5 ? null : 5 });
  const { getAqiGrid } = await startHarness(context, { getValues });
  const { aqiValues } = getHourlyGrid(await getAqiGrid({ radiusM: 100 }));
  assert.deepEqual(aqiValues, [28, 28, 28, 28, 28, 28, 28, 28, null]);
});

test('a day-old forecast is read by timestamp and is null past its end', async (context) => {
  const harness = await startHarness(context);
  const getValues = ({ hourOffset }) => ({ pm2_5: hourOffset === 0 ? 35.4 : 5 });
  harness.sendForecast = (url, response) =>
    response.end(buildForecastBody(url, getValues, Date.parse('2026-03-09T12:20Z')));
  assert.deepEqual(listCenterAqis(await harness.getAqiGrid(), [0, 25, 26]), [100, 28, null]);
});
