import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startAqiUpstream } from '../../../dev/aqiUpstream/startAqiUpstream.mjs';
import { createGetAqiGrid } from '../../../functions/aqi/getAqiGrid.js';
import { HOUR_MS } from '../../../functions/aqi/time.js';
import {
  createFakeRegionStore,
  getCenterAqi,
  getHourlyGrid,
} from '../../functions/aqi/aqiHarness.mjs';

const POCITOS = { lat: -34.907, lon: -56.146 };

const upstream = await startAqiUpstream();
after(upstream.close);

const createHandler = () => createGetAqiGrid({ ...upstream, regionStore: createFakeRegionStore() });
const fetchForecast = (query) => fetch(`${upstream.forecastUrl}?hourly=pm2_5&${query}`);

function listNext24Hours(reply) {
  return Array.from({ length: 24 }, (_, hourOffset) => ({
    utcHour: new Date(getHourlyGrid(reply, hourOffset).time).getUTCHours(),
    aqi: getCenterAqi(reply, hourOffset),
  }));
}

const POCITOS_EXPECTATIONS = {
  'the current hour is observed': (reply) => getHourlyGrid(reply).source === 'observed',
  'the air within 700 m differs by at least 5 points': (reply) => {
    const { aqiValues } = getHourlyGrid(reply);
    return Math.max(...aqiValues) - Math.min(...aqiValues) >= 5;
  },
  'the next 24 h have both Good and Moderate hours': (reply) => {
    const aqis = listNext24Hours(reply).map(({ aqi }) => aqi);
    return Math.min(...aqis) <= 50 && Math.max(...aqis) > 50 && Math.max(...aqis) <= 100;
  },
  // 09:00 to 21:00 UTC is within 06:00 to 21:00 both in UTC and in America/Montevideo.
  'a daytime hour is at least 10 points cleaner': (reply) =>
    listNext24Hours(reply).some(
      ({ utcHour, aqi }) => utcHour >= 9 && utcHour <= 21 && aqi <= getCenterAqi(reply) - 10,
    ),
};

test('in Pocitos, at every hour of five days', async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-07T00:59Z') });
  const getAqiGrid = createHandler();
  const replies = [];
  while (replies.length < 5 * 24) {
    replies.push(await getAqiGrid({ ...POCITOS, hours: 24, radiusM: 700 }));
    context.mock.timers.tick(HOUR_MS);
  }

  for (const [title, isMet] of Object.entries(POCITOS_EXPECTATIONS)) {
    await context.test(title, () => {
      const failingTimes = replies.filter((reply) => !isMet(reply)).map((reply) => reply.fetchedAt);
      assert.deepEqual(failingTimes, []);
    });
  }
});

for (const position of [
  { lat: 90, lon: 180 },
  { lat: -90, lon: -180 },
  { lat: 0, lon: -140 },
]) {
  test(`the forecast has every value at ${position.lat}, ${position.lon}`, async () => {
    const { hourlyGrids } = await createHandler()({ ...position, hours: 48 });
    assert.ok(hourlyGrids.every(({ aqiValues }) => aqiValues.every(Number.isInteger)));
  });
}

test("an hour's forecast does not depend on when it is requested", async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-07T10:00Z') });
  const early = await fetchForecast('latitude=1&longitude=2&forecast_hours=3');
  context.mock.timers.tick(2 * HOUR_MS);
  const late = await fetchForecast('latitude=1&longitude=2&past_hours=2&forecast_hours=1');
  assert.deepEqual((await late.json()).hourly.pm2_5, (await early.json()).hourly.pm2_5);
});

test("an invalid latitude gets Open-Meteo's error body", async () => {
  const response = await fetchForecast('latitude=91&longitude=2');
  assert.deepEqual(
    [response.status, await response.json()],
    [400, { error: true, reason: 'latitude must be from -90 to 90' }],
  );
});

test('the file of an hour that has not ended is absent', async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-07T10:59Z') });
  const path = '2027/20270107/HourlyAQObs_2027010710.dat';
  assert.equal((await fetch(`${upstream.observationsBaseUrl}/${path}`)).status, 404);
});

test('a busy port rejects with EADDRINUSE', async () => {
  const port = Number(new URL(upstream.forecastUrl).port);
  await assert.rejects(startAqiUpstream({ port }), { code: 'EADDRINUSE' });
});
