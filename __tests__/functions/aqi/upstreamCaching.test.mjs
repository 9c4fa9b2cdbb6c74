import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatObservationFile } from '../../../dev/aqiUpstream/observationFormat.mjs';
import { HOUR_MS, MINUTE_MS } from '../../../functions/aqi/time.js';
import { createUpstreamCache } from '../../../functions/aqi/upstreamCache.js';
import {
  buildForecastBody,
  createSite,
  getCenterAqi,
  listDistinctAqis,
  sendStatus503,
  startHarness,
} from './aqiHarness.mjs';

const NO_VALUES = { pm2_5: null, pm10: null, ozone: null, nitrogen_dioxide: null };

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
  harness.sendForecast = sendStatus503;
  await Promise.all(
    Array.from({ length: 200 }, () =>
      assert.rejects(harness.getAqiGrid(), { code: 'unavailable' }),
    ),
  );
  assert.equal(harness.forecastUrls.length, 1);
});

for (const [elapsedMinutes, expectedFetchedAt] of [
  [179, '2026-03-10T12:20:00.000Z'],
  [181, '2026-03-10T15:21:00.000Z'],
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
  'is all null': (url) => buildForecastBody(url, () => NO_VALUES),
  'ends early': (url) => buildForecastBody(url, undefined, Date.parse('2026-03-08T12:20Z')),
})) {
  for (const [elapsedMinutes, expectedAqi] of [
    [59, null],
    [60, 28],
  ]) {
    test(`${elapsedMinutes} min after a forecast that ${description}, hour 48 is ${expectedAqi}`, async (context) => {
      const harness = await startHarness(context);
      const sendBody = (url, response) => response.end(buildBody(url));
      context.mock.method(harness, 'sendForecast', sendBody, { times: 1 });
      await harness.getAqiGrid();
      context.mock.timers.tick(elapsedMinutes * MINUTE_MS);
      assert.equal(getCenterAqi(await harness.getAqiGrid(), 48), expectedAqi);
    });
  }
}

for (const [fault, sendFault] of Object.entries({
  'status 503': sendStatus503,
  'only nulls': (url, response) => response.end(buildForecastBody(url, () => NO_VALUES)),
})) {
  test(`while the upstream sends ${fault}, a 20 h old forecast serves with its own fetchedAt`, async (context) => {
    const harness = await startHarness(context);
    await harness.getAqiGrid();
    harness.sendForecast = sendFault;
    context.mock.timers.tick(20 * HOUR_MS);
    const reply = await harness.getAqiGrid();
    assert.deepEqual(
      [reply.fetchedAt, listDistinctAqis(reply)],
      ['2026-03-10T12:20:00.000Z', [28]],
    );
  });
}

test('a forecast over 48 h old does not serve', async (context) => {
  const harness = await startHarness(context);
  await harness.getAqiGrid();
  harness.sendForecast = sendStatus503;
  context.mock.timers.tick(49 * HOUR_MS);
  await assert.rejects(harness.getAqiGrid(), { code: 'unavailable' });
});

for (const [fault, sendFault] of Object.entries({
  'status 503': sendStatus503,
  'status 404': (url, response) => response.writeHead(404).end(),
  'a file with no rows': (url, response) => response.end(formatObservationFile([], 0)),
})) {
  for (const [time, expectedAqi] of [
    ['12:31', 255],
    ['14:59', 255],
    ['15:01', 28],
  ]) {
    test(`after ${fault}, a reading of 180 that ended at 12:00 gives AQI ${expectedAqi} at ${time}`, async (context) => {
      const harness = await startHarness(context, { sites: [createSite({ pm25: 180 })] });
      await harness.getAqiGrid();
      harness.sendObservations = sendFault;
      context.mock.timers.setTime(Date.parse(`2026-03-10T${time}Z`));
      assert.equal(getCenterAqi(await harness.getAqiGrid()), expectedAqi);
    });
  }
}

test('failed observations are fetched again after a minute', async (context) => {
  const harness = await startHarness(context, { sites: [createSite({ pm25: 9 })] });
  context.mock.method(harness, 'sendObservations', (url, response) => response.end(), { times: 3 });
  assert.equal(getCenterAqi(await harness.getAqiGrid()), 28);
  context.mock.timers.tick(61_000);
  assert.equal(getCenterAqi(await harness.getAqiGrid()), 50);
});

test('the cache evicts the least recently used entry beyond maxSize', async () => {
  const cache = createUpstreamCache({ maxSize: 20, getSize: () => 9, maxAgeMs: HOUR_MS });
  const loadedKeys = [];
  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) {
    await cache.getOrLoad(key, async () => ({
      value: loadedKeys.push(key),
      refreshIntervalMs: MINUTE_MS,
    }));
  }
  assert.deepEqual(loadedKeys, ['a', 'b', 'c', 'b']);
});
