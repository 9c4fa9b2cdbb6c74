import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getScenarioAqiGrid } from '../../../dev/aqiUpstream/getScenarioAqiGrid.mjs';
import { startAqiUpstream } from '../../../dev/aqiUpstream/startAqiUpstream.mjs';
import { createGetAqiGrid } from '../../../functions/aqi/getAqiGrid.js';
import { HOUR_MS } from '../../../functions/aqi/time.js';
import { getHourlyGrid, listCenterAqis } from '../../functions/aqi/aqiHarness.mjs';

const POCITOS = { lat: -34.907, lon: -56.146 };

const upstream = await startAqiUpstream();
after(upstream.close);

const createHandler = () => createGetAqiGrid(upstream);
const fetchForecast = (query) => fetch(`${upstream.forecastUrl}?hourly=pm2_5&${query}`);

const NOW_MS = Date.parse('2027-01-07T10:40Z');
const NEXT_24_HOURS = Array.from({ length: 24 }, (_, hourOffset) => hourOffset);

for (const [name, description, isExpected] of [
  [
    'ordinary',
    'has Good and Moderate hours',
    (aqis) => Math.min(...aqis) <= 50 && Math.max(...aqis) > 50,
  ],
  ['clean', 'stays Good', (aqis) => Math.max(...aqis) <= 50],
  ['ozone', 'turns Unhealthy in the afternoon', (aqis) => aqis[0] <= 100 && aqis[9] > 150],
  [
    'smoke',
    'turns Very Unhealthy 12 h after its onset',
    (aqis) => aqis[0] <= 100 && aqis[12] > 200,
  ],
  ['gaps', 'has hours without a value', (aqis) => aqis[0] !== null && aqis.includes(null)],
]) {
  test(`the ${name} scenario ${description}`, async (context) => {
    context.mock.timers.enable({ apis: ['Date'], now: NOW_MS });
    const reply = await getScenarioAqiGrid({ ...POCITOS, scenario: { name, onsetMs: NOW_MS } });
    const aqis = listCenterAqis(reply, NEXT_24_HOURS);
    assert.ok(isExpected(aqis), `The next 24 h are ${aqis}`);
  });
}

test('the current hour in Pocitos is observed', async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: NOW_MS });
  assert.equal(getHourlyGrid(await createHandler()(POCITOS)).source, 'observed');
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

test('the file of an hour is absent 94 min after that hour starts', async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-07T11:34Z') });
  const path = '2027/20270107/HourlyAQObs_2027010710.dat';
  assert.equal((await fetch(`${upstream.observationsBaseUrl}/${path}`)).status, 404);
});

test('a busy port rejects with EADDRINUSE', async () => {
  const port = Number(new URL(upstream.forecastUrl).port);
  await assert.rejects(startAqiUpstream({ port }), { code: 'EADDRINUSE' });
});
