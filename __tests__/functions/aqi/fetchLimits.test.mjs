import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../functions/aqi/time.js';
import { createSite, getCenterAqi, sendStatus503, startHarness } from './aqiHarness.mjs';

/** Requests each of `areaCount` areas every 15 s, and ignores the failures. */
async function pollAreas(context, harness, { areaCount, durationMinutes }) {
  for (let roundIndex = 0; roundIndex < durationMinutes * 4; roundIndex++) {
    for (let lat = 0; lat < areaCount; lat++) {
      await Promise.allSettled([harness.getAqiGrid({ lat, hours: 1 })]);
    }
    context.mock.timers.tick(15_000);
  }
}

async function startHarnessAtLimit(context) {
  const harness = await startHarness(context, { maxFetchesPerHour: '2' });
  await harness.getAqiGrid();
  await harness.getAqiGrid({ lat: 1 });
  return harness;
}

test('at the fetch limit a new area is unavailable', async (context) => {
  const { getAqiGrid } = await startHarnessAtLimit(context);
  await assert.rejects(getAqiGrid({ lat: 10 }), {
    code: 'unavailable',
    message: 'Forecast upstream failed: limit of 2 fetches per hour reached.',
  });
});

test('at the fetch limit a cached area is still served', async (context) => {
  const { getAqiGrid } = await startHarnessAtLimit(context);
  assert.equal(getCenterAqi(await getAqiGrid()), 28);
});

test('fetching resumes an hour after the limit was reached', async (context) => {
  const { getAqiGrid } = await startHarnessAtLimit(context);
  context.mock.timers.tick(60 * MINUTE_MS);
  assert.equal(getCenterAqi(await getAqiGrid({ lat: 10 })), 28);
});

test('failed fetches do not count toward the limit', async (context) => {
  const harness = await startHarness(context, { maxFetchesPerHour: '2' });
  context.mock.method(harness, 'sendForecast', sendStatus503);
  await pollAreas(context, harness, { areaCount: 2, durationMinutes: 1 });
  harness.sendForecast.mock.restore();
  assert.equal(getCenterAqi(await harness.getAqiGrid()), 28);
});

test('concurrent calls for new areas do not exceed the limit', async (context) => {
  const { getAqiGrid, forecastUrls } = await startHarness(context, { maxFetchesPerHour: '2' });
  await Promise.allSettled([1, 2, 3, 4].map((lat) => getAqiGrid({ lat })));
  assert.equal(forecastUrls.length, 2);
});

test('a fetch covers only the nearest 40 monitor sites', async (context) => {
  const sites = [45.15, 45.25, 45.35, 45.75, 45.85, 46.05].flatMap((lat) =>
    [-122.95, -122.85, -122.75, -122.65, -122.55, -122.45, -122.35].map((lon) =>
      createSite({ siteId: `${lat} ${lon}`, lat, lon, pm25: 5, o3: 5 }),
    ),
  );
  const { getAqiGrid, forecastUrls } = await startHarness(context, { sites });
  await getAqiGrid();
  const [lats, lons] = ['latitude', 'longitude'].map((name) =>
    forecastUrls[0].searchParams.get(name).split(','),
  );
  const fetchedIds = lats.map((lat, index) => `${lat} ${lons[index]}`);
  assert.deepEqual(
    sites.map(({ siteId }) => siteId).filter((siteId) => !fetchedIds.includes(siteId)),
    ['46.05 -122.95', '46.05 -122.35'],
  );
});

for (const maxFetchesPerHour of ['0', '2,000', 'many']) {
  test(`AQI_MAX_FETCHES_PER_HOUR=${maxFetchesPerHour} is refused by name`, async (context) => {
    const { getAqiGrid } = await startHarness(context, { maxFetchesPerHour });
    await assert.rejects(getAqiGrid(), {
      code: 'failed-precondition',
      message: 'AQI_MAX_FETCHES_PER_HOUR is malformed: expected a positive integer such as 3000.',
    });
  });
}

test('a failing area is fetched after delays that double from 30 s to 4 min', async (context) => {
  const harness = await startHarness(context);
  const startMs = Date.now();
  const fetchMinutes = [];
  harness.sendForecast = (url, response) => {
    fetchMinutes.push((Date.now() - startMs) / MINUTE_MS);
    sendStatus503(url, response);
  };
  await pollAreas(context, harness, { areaCount: 1, durationMinutes: 12 });
  assert.deepEqual(fetchMinutes, [0, 0.5, 1.5, 3.5, 7.5, 11.5]);
});

test("one area's failure does not delay another area", async (context) => {
  const harness = await startHarness(context);
  context.mock.method(harness, 'sendForecast', sendStatus503, { times: 1 });
  await assert.rejects(harness.getAqiGrid());
  assert.equal(getCenterAqi(await harness.getAqiGrid({ lat: 10 })), 28);
});

test('a 6 min outage with 60 active areas gets at most 56 requests', async (context) => {
  const harness = await startHarness(context);
  harness.sendForecast = sendStatus503;
  await pollAreas(context, harness, { areaCount: 60, durationMinutes: 6 });
  assert.ok(harness.forecastUrls.length <= 56);
});

test('an area that was never fetched during an outage is served as soon as it ends', async (context) => {
  const harness = await startHarness(context);
  context.mock.method(harness, 'sendForecast', sendStatus503);
  await pollAreas(context, harness, { areaCount: 60, durationMinutes: 6 });
  harness.sendForecast.mock.restore();
  assert.equal(getCenterAqi(await harness.getAqiGrid({ lat: 59 })), 28);
});

for (const [retryAfter, expectedDelayS] of [
  ['120', 120],
  ['Tue, 10 Mar 2026 12:25:00 GMT', 300],
  ['999999999', 3600],
]) {
  test(`Retry-After: ${retryAfter} stops fetches for every area for ${expectedDelayS} s`, async (context) => {
    const harness = await startHarness(context);
    const sendRetryAfter = (url, response) =>
      response.writeHead(429, { 'retry-after': retryAfter }).end();
    context.mock.method(harness, 'sendForecast', sendRetryAfter, { times: 1 });
    await assert.rejects(harness.getAqiGrid(), { code: 'unavailable' });
    context.mock.timers.tick((expectedDelayS - 1) * 1000);
    await assert.rejects(harness.getAqiGrid({ lat: 10 }), { message: /Retry-After ends in 1 s/ });
    context.mock.timers.tick(1000);
    await harness.getAqiGrid();
    assert.equal(harness.forecastUrls.length, 2);
  });
}
