import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startLoopbackServer } from '../../dev/aqiUpstream/startLoopbackServer.mjs';
import { createCallableClient } from '../../dev/tooling/callableClient.mjs';
import { startEmulators } from '../../dev/tooling/emulators.mjs';
import { createCleanupStack } from '../../dev/tooling/runCommand.mjs';
import { buildStaleRegions } from '../../scripts/regions/buildStaleRegions.mjs';

const POSITION = { lat: -34.9074, lon: -56.1462 };
const LOOP_REQUEST = { ...POSITION, mode: 'walk', loop: true, targetDistanceM: 3000 };
const CALLS = [
  ['getAqiGrid', { ...POSITION, hours: 48 }],
  ['getAqiGrid', { ...POSITION, hours: 49 }],
  ['getRoutes', LOOP_REQUEST],
  ['getRoutes', { ...LOOP_REQUEST, lon: 0 }],
  ['getRoutes', { ...LOOP_REQUEST, mode: 'swim' }],
  ['searchPlace', { q: 'pocitos' }],
  ['searchPlace', { q: 'pocitos'.repeat(30) }],
  ['searchPlace', { q: '-34.9074, -56.1462' }],
];

const { addCleanup, runCleanups } = createCleanupStack();
let outcomes;
let log;

before(async () => {
  await buildStaleRegions();
  // This upstream refuses every request and repeats its URL, key included, in the body.
  const upstream = await startLoopbackServer((url, response) =>
    response.writeHead(403).end(url.href),
  );
  addCleanup(upstream.close);
  const { functionsPort, subprocess } = await startEmulators(addCleanup, {
    aqiSource: {
      forecastUrl: `${upstream.origin}/forecast?apikey=test-api-key`,
      observationsBaseUrl: upstream.origin,
    },
  });

  const invokeCallable = createCallableClient(functionsPort);
  outcomes = [];
  for (const [name, data] of CALLS) {
    const { code = 'ok' } = await invokeCallable(name, data).catch((error) => error);
    outcomes.push(code);
  }
  subprocess.kill();
  log = (await subprocess).all;
});

after(runCleanups);

test('the logged calls include a success and each documented error', () => {
  assert.deepEqual([...new Set(outcomes)].sort(), [
    'functions/invalid-argument',
    'functions/not-found',
    'functions/unavailable',
    'ok',
  ]);
});

test('the log reports an upstream failure', () => {
  assert.match(log, /Forecast upstream failed/);
});

test('no log line holds a coordinate', () => {
  assert.doesNotMatch(log, /-34\.9|-56\.1/);
});

test('no log line holds search text', () => {
  assert.doesNotMatch(log, /pocitos/i);
});

test('no log line holds the upstream key', () => {
  assert.doesNotMatch(log, /test-api-key/);
});
