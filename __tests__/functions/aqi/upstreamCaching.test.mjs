import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../functions/aqi/time.js';
import { createUpstreamCache } from '../../../functions/aqi/upstreamCache.js';
import {
  buildForecastBody,
  createSite,
  getCenterAqi,
  listDistinctAqis,
  startHarness,
} from './aqiHarness.mjs';

function mockResponseOnce(context, harness, methodName, send) {
  context.mock.method(harness, methodName, send, { times: 1 });
}

test('200 concurrent requests in one area share one fetch of each file', async (context) => {
  const { getAqiGrid, forecastUrls, observationUrls } = await startHarness(context);
  await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      getAqiGrid({ lat: 45.5 + index / 10_000, hours: 1 + (index % 48), radiusM: 1 + index }),
    ),
  );
  assert.deepEqual([forecastUrls.length, observationUrls.length], [1, 3]);
});

test('200 concurrent requests share one failed fetch too', async (context) => {
  const harness = await startHarness(context);
  harness.sendForecast = (url, response) => response.writeHead(503).end();
  await Promise.all(
    Array.from({ length: 200 }, () =>
      assert.rejects(harness.getAqiGrid(), { code: 'unavailable' }),
    ),
  );
  assert.equal(harness.forecastUrls.length, 1);
});

for (const [elapsedMinutes, expectedFetchedAt] of [
  [29, '2026-03-10T12:20:00.000Z'],
  [31, '2026-03-10T12:51:00.000Z'],
]) {
  test(`${elapsedMinutes} min after a fetch, fetchedAt is ${expectedFetchedAt}`, async (context) => {
    const { getAqiGrid } = await startHarness(context);
    await getAqiGrid();
    context.mock.timers.tick(elapsedMinutes * MINUTE_MS);
    assert.equal((await getAqiGrid()).fetchedAt, expectedFetchedAt);
  });
}

for (const [elapsedMinutes, expectedFetchCount] of [
  [9, 3],
  [11, 6],
]) {
  test(`calls ${elapsedMinutes} min apart fetch ${expectedFetchCount} observation files`, async (context) => {
    const harness = await startHarness(context, { sites: [createSite({ pm25: 9 })] });
    await harness.getAqiGrid();
    context.mock.timers.tick(elapsedMinutes * MINUTE_MS);
    await harness.getAqiGrid();
    assert.equal(harness.observationUrls.length, expectedFetchCount);
  });
}

test('a forecast cached in the previous hour still covers all 55 hours', async (context) => {
  const { getAqiGrid } = await startHarness(context);
  context.mock.timers.setTime(Date.parse('2026-03-10T12:50Z'));
  await getAqiGrid();
  context.mock.timers.tick(20 * MINUTE_MS);
  const reply = await getAqiGrid();
  assert.deepEqual(
    [reply.fetchedAt, reply.hourlyGrids[6].time, listDistinctAqis(reply)],
    ['2026-03-10T12:50:00.000Z', '2026-03-10T13:00:00.000Z', [28]],
  );
});

for (const [description, buildBody] of Object.entries({
  'an all-null': (url) => buildForecastBody(url, () => ({ pm2_5: null })),
  'a day-old': (url) => buildForecastBody(url, undefined, Date.parse('2026-03-09T12:20Z')),
})) {
  test(`${description} forecast is not cached`, async (context) => {
    const harness = await startHarness(context);
    mockResponseOnce(context, harness, 'sendForecast', (url, response) =>
      response.end(buildBody(url)),
    );
    assert.equal(getCenterAqi(await harness.getAqiGrid(), 48), null);
    assert.equal(getCenterAqi(await harness.getAqiGrid(), 48), 28);
  });
}

test('failed observations are fetched again after a minute', async (context) => {
  const harness = await startHarness(context, { sites: [createSite({ pm25: 9 })] });
  context.mock.method(harness, 'sendObservations', (url, response) => response.end(), { times: 3 });
  assert.equal(getCenterAqi(await harness.getAqiGrid()), 28);
  context.mock.timers.tick(61_000);
  assert.equal(getCenterAqi(await harness.getAqiGrid()), 50);
});

for (const [retryAfter, expectedDelayS] of [
  ['120', 120],
  ['Tue, 10 Mar 2026 12:25:00 GMT', 300],
  ['999999999', 86_400],
]) {
  test(`Retry-After: ${retryAfter} stops fetches for every area for ${expectedDelayS} s`, async (context) => {
    const harness = await startHarness(context);
    mockResponseOnce(context, harness, 'sendForecast', (url, response) =>
      response.writeHead(429, { 'retry-after': retryAfter }).end(),
    );
    await assert.rejects(harness.getAqiGrid(), { code: 'unavailable' });
    context.mock.timers.tick((expectedDelayS - 1) * 1000);
    await assert.rejects(harness.getAqiGrid({ lat: 10 }), { message: /Retry-After ends in 1 s/ });
    context.mock.timers.tick(1000);
    await harness.getAqiGrid();
    assert.equal(harness.forecastUrls.length, 2);
  });
}

test('after 500 forecast fetches in an hour', async (context) => {
  const harness = await startHarness(context);
  await harness.getAqiGrid();
  context.mock.method(harness, 'sendForecast', (url, response) => response.end(), { times: 499 });
  for (let index = 0; index < 499; index++) {
    await assert.rejects(harness.getAqiGrid({ lon: index / 10 }));
  }

  await context.test('a new area is unavailable without a fetch', async () => {
    await assert.rejects(harness.getAqiGrid({ lat: 10 }), {
      code: 'unavailable',
      message: 'Forecast upstream failed: limit of 500 fetches per hour reached.',
    });
    assert.equal(harness.forecastUrls.length, 500);
  });

  await context.test('a cached area is still served', async () => {
    assert.equal(getCenterAqi(await harness.getAqiGrid()), 28);
  });

  await context.test('fetching resumes an hour later', async () => {
    context.mock.timers.tick(60 * MINUTE_MS);
    assert.equal(getCenterAqi(await harness.getAqiGrid({ lat: 10 })), 28);
  });
});

test('the cache evicts the least recently used entry beyond maxEntryCount', async () => {
  const cache = createUpstreamCache({ maxEntryCount: 2 });
  const loadedKeys = [];
  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) {
    await cache.getOrLoad(key, async () => ({ value: loadedKeys.push(key), ttlMs: MINUTE_MS }));
  }
  assert.deepEqual(loadedKeys, ['a', 'b', 'c', 'b']);
});
