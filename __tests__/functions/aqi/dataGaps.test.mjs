import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildForecastBody,
  createSite,
  getHourlyGrid,
  getLatNorthOfCenter,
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
    title: 'an hour without PM10 is null',
    getValues: ({ hourOffset }) => ({ pm10: hourOffset === 1 ? null : 10 }),
    expectedAqis: [28, null, 28],
  },
  {
    title: 'every hour is null when the forecast has no ozone at all',
    getValues: () => ({ ozone: null }),
    expectedAqis: [null, null, null],
  },
  {
    title: 'an hour without ozone keeps its value only above AQI 100',
    getValues: ({ hourOffset }) => ({ ozone: null, pm2_5: hourOffset === 1 ? 35.5 : 35.4 }),
    expectedAqis: [null, 101, null],
  },
  {
    title: 'an hour without PM2.5 keeps an ozone sub-index above 100',
    getValues: () => ({ pm2_5: null, ozone: 95 * 1.96 }),
    expectedAqis: [174, 174, 174],
  },
  {
    title: 'an hour without NO2 keeps its value',
    getValues: () => ({ nitrogen_dioxide: null }),
    expectedAqis: [28, 28, 28],
  },
  {
    title: 'an hour with a negative forecast value is null',
    getValues: ({ hourOffset }) => ({ pm2_5: hourOffset === 1 ? -1 : 5 }),
    expectedAqis: [28, null, 28],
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
    expectedAqis: [124, 124, 124],
  },
  {
    title: 'a distant monitor does not fill a gap in the current hour',
    getValues: () => ({ pm2_5: null }),
    sites: [createSite({ lat: getLatNorthOfCenter(30), pm25: 3 })],
    expectedAqis: [null, null, null],
  },
]) {
  test(title, async (context) => {
    const { getAqiGrid } = await startHarness(context, options);
    assert.deepEqual(listCenterAqis(await getAqiGrid(), [0, 1, 2]), expectedAqis);
  });
}

test('the roadside increment does not fill a gap', async (context) => {
  const { getAqiGrid } = await startHarness(context, { getValues: () => ({ pm2_5: null }) });
  assert.equal(getHourlyGrid(await getAqiGrid()).roadsideAqiValues[0], null);
});

test('a null hour has no dominantPollutant', async (context) => {
  const { getAqiGrid } = await startHarness(context, { getValues: () => ({ pm2_5: null }) });
  assert.equal(getHourlyGrid(await getAqiGrid()).dominantPollutant, null);
});

test('a null lattice point nulls exactly the samples that it contributes to', async (context) => {
  const getValues = ({ lat, lon }) => ({ pm2_5: lat === 45.65 && lon === -122.55 ? null : 5 });
  const { getAqiGrid } = await startHarness(context, { getValues });
  const { aqiValues } = getHourlyGrid(await getAqiGrid({ radiusM: 100 }));
  assert.deepEqual(aqiValues, [28, 28, 28, 28, 28, 28, 28, 28, null]);
});

test('a forecast of two days ago is read by timestamp and is null past its end', async (context) => {
  const harness = await startHarness(context);
  const getValues = ({ hourOffset }) => ({ pm2_5: hourOffset === 0 ? 35.4 : 5 });
  harness.sendForecast = (url, response) =>
    response.end(buildForecastBody(url, getValues, Date.parse('2026-03-08T12:20Z')));
  assert.deepEqual(listCenterAqis(await harness.getAqiGrid(), [0, 24, 25]), [100, 28, null]);
});
