import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createSite,
  getCenterAqi,
  getHourlyGrid,
  getLatNorthOfCenter,
  startHarness,
} from './aqiHarness.mjs';

function describeCurrentHour(reply) {
  const { source, observedAt } = getHourlyGrid(reply);
  return { aqi: getCenterAqi(reply), source, observedAt };
}

const FORECAST_ONLY = { aqi: 28, source: 'forecast', observedAt: null };
const OBSERVED_AT_NOON = { source: 'observed', observedAt: '2026-03-10T12:00:00.000Z' };

// The forecast alone gives AQI 28, and the time is 12:20.
for (const { title, sites, expected } of [
  {
    title: 'a monitor 24 km away replaces the forecast for the current hour',
    sites: [createSite({ lat: getLatNorthOfCenter(24), pm25: 35.4 })],
    expected: { aqi: 100, ...OBSERVED_AT_NOON },
  },
  {
    title: 'a monitor 50 km away raises the current hour but leaves it a forecast',
    sites: [createSite({ lat: getLatNorthOfCenter(50), pm25: 35.4 })],
    expected: { ...FORECAST_ONLY, aqi: 59 },
  },
  {
    title: 'a monitor 61 km away is ignored',
    sites: [createSite({ lat: getLatNorthOfCenter(61), pm25: 35.4 })],
    expected: FORECAST_ONLY,
  },
  {
    title: 'a monitor twice as far has a quarter of the weight',
    sites: [
      createSite({ lat: getLatNorthOfCenter(1), pm25: 5 }),
      createSite({ siteId: 'B', lat: getLatNorthOfCenter(-2), pm25: 25 }),
    ],
    expected: { aqi: 50, ...OBSERVED_AT_NOON },
  },
  {
    title: "only a monitor's latest reading counts",
    sites: [createSite({ pm25: 9 }), createSite({ hourOffset: -2, pm25: 80 })],
    expected: { aqi: 50, ...OBSERVED_AT_NOON },
  },
  {
    title: 'an empty value in the latest file falls back to the previous hour',
    sites: [createSite({}), createSite({ hourOffset: -2, pm25: 9 })],
    expected: { aqi: 50, source: 'observed', observedAt: '2026-03-10T11:00:00.000Z' },
  },
  {
    title: 'a reading 140 min old corrects the current hour but leaves it a forecast',
    sites: [createSite({ hourOffset: -3, pm25: 9 })],
    expected: { aqi: 50, source: 'forecast', observedAt: '2026-03-10T10:00:00.000Z' },
  },
  {
    title: 'a reading 200 min old is ignored',
    sites: [createSite({ hourOffset: -4, pm25: 9 })],
    expected: FORECAST_ONLY,
  },
  {
    title: 'a fresh distant reading does not make an old nearby one observed',
    sites: [
      createSite({ hourOffset: -3, pm25: 9 }),
      createSite({ siteId: 'B', lat: getLatNorthOfCenter(20), pm25: 9 }),
    ],
    expected: { aqi: 50, source: 'forecast', observedAt: '2026-03-10T10:00:00.000Z' },
  },
  {
    title: 'an old distant reading does not make a fresh nearby one a forecast',
    sites: [
      createSite({ pm25: 9 }),
      createSite({ siteId: 'B', lat: getLatNorthOfCenter(20), hourOffset: -3, pm25: 9 }),
    ],
    expected: { aqi: 50, ...OBSERVED_AT_NOON },
  },
  {
    title: 'an ozone monitor makes the hour observed when ozone dominates',
    sites: [createSite({ o3: 70 })],
    expected: { aqi: 100, ...OBSERVED_AT_NOON },
  },
  {
    title: 'an ozone monitor leaves the hour a forecast when forecast PM2.5 dominates',
    sites: [createSite({ o3: 10 })],
    expected: FORECAST_ONLY,
  },
]) {
  test(title, async (context) => {
    const { getAqiGrid } = await startHarness(context, { sites });
    assert.deepEqual(describeCurrentHour(await getAqiGrid()), expected);
  });
}

for (const [time, expectedSource] of [
  ['12:30:00', 'observed'],
  ['12:30:01', 'forecast'],
]) {
  test(`a reading that ended at 11:00 gives "${expectedSource}" at ${time}`, async (context) => {
    const sites = [createSite({ hourOffset: -2, pm25: 9 })];
    const { getAqiGrid } = await startHarness(context, { sites });
    context.mock.timers.setTime(Date.parse(`2026-03-10T${time}Z`));
    assert.equal(getHourlyGrid(await getAqiGrid()).source, expectedSource);
  });
}

test('no hour but the current one is observed', async (context) => {
  const { getAqiGrid } = await startHarness(context, { sites: [createSite({ pm25: 9 })] });
  const { hourlyGrids } = await getAqiGrid();
  assert.deepEqual(
    hourlyGrids.filter(({ source }) => source === 'observed').map(({ time }) => time),
    ['2026-03-10T12:00:00.000Z'],
  );
});

for (const [description, sites, expected] of [
  ['a monitor changes its value', [createSite({ pm25: 45 })], true],
  ['there is no monitor', [], false],
]) {
  test(`isMonitorAdjusted is ${expected} for a later hour when ${description}`, async (context) => {
    const { getAqiGrid } = await startHarness(context, { sites });
    assert.equal(getHourlyGrid(await getAqiGrid(), 5).isMonitorAdjusted, expected);
  });
}

test('a monitor across the antimeridian counts', async (context) => {
  const sites = [createSite({ lon: -179.95, pm25: 35.4 })];
  const { getAqiGrid } = await startHarness(context, { sites });
  assert.equal(getCenterAqi(await getAqiGrid({ lon: 179.95 })), 100);
});

test("file URLs follow each hour's own UTC date and keep the base URL's query", async (context) => {
  const { getAqiGrid, observationUrls } = await startHarness(context);
  context.mock.timers.setTime(Date.parse('2027-01-01T01:10Z'));
  await getAqiGrid();
  assert.deepEqual(observationUrls.map((url) => url.pathname + url.search).sort(), [
    '/airnow/2026/20261231/HourlyAQObs_2026123122.dat?token=secret-api-key',
    '/airnow/2026/20261231/HourlyAQObs_2026123123.dat?token=secret-api-key',
    '/airnow/2027/20270101/HourlyAQObs_2027010100.dat?token=secret-api-key',
  ]);
});

test('without observationsBaseUrl the forecast serves alone', async (context) => {
  const { getAqiGrid } = await startHarness(context, { observationsBaseUrl: undefined });
  assert.deepEqual(describeCurrentHour(await getAqiGrid()), FORECAST_ONLY);
});
