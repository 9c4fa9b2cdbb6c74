import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { formatObservationFile } from '../../../dev/aqiUpstream/observationFormat.mjs';
import { API_KEY, createSite, listDistinctAqis, startHarness } from './aqiHarness.mjs';

const SENSITIVE_PATTERN = /secret-api-key|45\.[456]|122\.[567]/;

// Bodies echo the request URL, as real error pages do.
const FAULTS = [
  ['an empty body', (url, response) => response.end(), 'body is not valid JSON'],
  ['status 204', (url, response) => response.writeHead(204).end(), 'body is not valid JSON'],
  ['an HTML page', (url, response) => response.end(`<p>${url}</p>`), 'body is not valid JSON'],
  ['a truncated body', (url, response) => response.end('[{"latitude":45.5,'), 'not valid JSON'],
  ['an empty array', (url, response) => response.end('[]'), 'location count is 0, expected 9'],
  ['an error object', (url, response) => response.end(`{"reason":"${url}"}`), 'hourly is missing'],
  ['status 401', (url, response) => response.writeHead(401).end(url.href), 'HTTP status 401'],
  ['status 429', (url, response) => response.writeHead(429).end(url.href), 'HTTP status 429'],
  ['status 500', (url, response) => response.writeHead(500).end(url.href), 'HTTP status 500'],
  ['an oversized body', (url, response) => response.end(' '.repeat(8_000_001)), 'body exceeds'],
  ['a reset connection', (url, response) => response.destroy(), 'connection failed'],
  [
    'a connection cut in the body',
    (url, response) => response.write('[', () => response.destroy()),
    'connection failed',
  ],
  [
    'a redirect loop',
    (url, response) => response.writeHead(302, { location: url.pathname + url.search }).end(),
    'connection failed',
  ],
];

for (const [fault, sendFault, expectedCause] of FAULTS) {
  test(`${fault} from the forecast gives "unavailable" without a key or coordinate`, async (context) => {
    const harness = await startHarness(context);
    harness.sendForecast = sendFault;
    const error = await harness.getAqiGrid().catch((reason) => reason);
    assert.equal(error.code, 'unavailable');
    assert.match(error.message, new RegExp(expectedCause));
    assert.match(harness.getLog(), new RegExp(expectedCause));
    assert.doesNotMatch(inspect(error) + harness.getLog(), SENSITIVE_PATTERN);
  });

  test(`${fault} from the forecast is retried after 30 s`, async (context) => {
    const harness = await startHarness(context);
    context.mock.method(harness, 'sendForecast', sendFault);
    await assert.rejects(harness.getAqiGrid());
    harness.sendForecast.mock.restore();
    context.mock.timers.tick(30_000);
    assert.deepEqual(listDistinctAqis(await harness.getAqiGrid()), [28]);
  });

  test(`${fault} from the observations is logged safely and the forecast serves`, async (context) => {
    const harness = await startHarness(context);
    harness.sendObservations = sendFault;
    assert.deepEqual(listDistinctAqis(await harness.getAqiGrid()), [28]);
    assert.match(harness.getLog(), /Observation upstream failed/);
    assert.doesNotMatch(harness.getLog(), SENSITIVE_PATTERN);
  });
}

for (const [fault, sendFault] of Object.entries({
  'no reply': () => {},
  'a stalled body': (url, response) => response.write('['),
})) {
  test(`${fault} from the forecast times out`, async (context) => {
    const harness = await startHarness(context);
    harness.sendForecast = sendFault;
    await assert.rejects(harness.getAqiGrid(), {
      code: 'unavailable',
      message: /timed out after 4000 ms/,
    });
  });
}

test('the forecast serves after the observations time out', async (context) => {
  const harness = await startHarness(context);
  harness.sendObservations = () => {};
  assert.deepEqual(listDistinctAqis(await harness.getAqiGrid()), [28]);
});

for (const [description, hourStart] of [
  ['a day old', '2026-03-09T11:00Z'],
  ['dated in the future', '2026-03-10T15:00Z'],
]) {
  test(`readings that are ${description} under a current file name are ignored`, async (context) => {
    const harness = await startHarness(context);
    const text = formatObservationFile([createSite({ pm25: 1 })], Date.parse(hourStart));
    harness.sendObservations = (url, response) => response.end(text);
    assert.deepEqual(listDistinctAqis(await harness.getAqiGrid()), [28]);
  });
}

for (const [description, forecastUrl, expectedState] of [
  ['undefined', undefined, 'not set'],
  ['empty', '', 'not set'],
  ['without a scheme', `127.0.0.1/forecast?apikey=${API_KEY}`, 'malformed'],
  ['of another scheme', `ftp://127.0.0.1/?apikey=${API_KEY}`, 'malformed'],
  ['with a password', `http://user:${API_KEY}@127.0.0.1/`, 'malformed'],
]) {
  test(`AQI_FORECAST_URL ${description} is named but not quoted`, async (context) => {
    const { getAqiGrid, getLog } = await startHarness(context, { forecastUrl });
    context.mock.method(globalThis, 'fetch', () => assert.fail('fetch must not be called'));
    await assert.rejects(getAqiGrid(), {
      code: 'failed-precondition',
      message: `AQI_FORECAST_URL is ${expectedState}: expected an http or https URL without a user name or password.`,
    });
    assert.doesNotMatch(getLog(), SENSITIVE_PATTERN);
  });
}

test('a malformed AQI_OBSERVATIONS_BASE_URL is logged by name and the forecast serves', async (context) => {
  const { getAqiGrid, getLog } = await startHarness(context, { observationsBaseUrl: API_KEY });
  assert.deepEqual(listDistinctAqis(await getAqiGrid()), [28]);
  assert.match(getLog(), /AQI_OBSERVATIONS_BASE_URL must be an http or https URL/);
  assert.doesNotMatch(getLog(), SENSITIVE_PATTERN);
});
