import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { parseRouteRequest } from '../../../functions/routing/routeRequest.js';

const REQUEST = { lat: 45, lon: 10, mode: 'walk', loop: true, targetDistanceM: 3000 };

for (const [overrides, message] of [
  [{ lat: 90.1 }, 'lat: must be a number from -90 to 90'],
  [{ lon: '10' }, 'lon: must be a number from -180 to 180'],
  [{ mode: 'cycle' }, 'mode: must be "walk" or "jog"'],
  [{ loop: null }, 'loop: must be true or false'],
  [{ avoidStairs: 1 }, 'avoidStairs: must be true or false'],
  [{ avoidHills: 'yes' }, 'avoidHills: must be true or false'],
  [{ preferLit: 0 }, 'preferLit: must be true or false'],
  [{ speedMps: 0.49 }, 'speedMps: must be a number from 0.5 to 6'],
  [{ speedMps: 6.01 }, 'speedMps: must be a number from 0.5 to 6'],
  [
    { speedMps: 0, targetDistanceM: null, targetDurationS: 600 },
    'speedMps: must be a number from 0.5 to 6',
  ],
  [{ variationIndex: -1 }, 'variationIndex: must be a number from 0 to 2147483647'],
  [{ variationIndex: 1.5 }, 'variationIndex: must be an integer from 0 to 2147483647'],
  [
    { targetDistanceM: null, targetDurationS: 7501, speedMps: 4 },
    'targetDurationS: must be a number from 125 to 7500 for this speedMps',
  ],
  [{ targetDistanceM: 499 }, 'targetDistanceM: must be a number from 500 to 30000'],
  [{ targetDistanceM: 30_001 }, 'targetDistanceM: must be a number from 500 to 30000'],
  [{ targetDistanceM: NaN }, 'targetDistanceM: must be a number from 500 to 30000'],
  [
    { targetDistanceM: null },
    'targetDistanceM: must be a number from 500 to 30000 unless targetDurationS or destination is set',
  ],
  [{ targetDurationS: 600 }, 'targetDurationS: must not be set with targetDistanceM'],
  [
    { targetDistanceM: null, targetDurationS: 359 },
    'targetDurationS: must be a number from 360 to 21600 for mode "walk"',
  ],
  [
    { targetDistanceM: null, targetDurationS: 12_001, mode: 'jog' },
    'targetDurationS: must be a number from 200 to 12000 for mode "jog"',
  ],
  [{ destination: { lat: 45, lon: 10.01 } }, 'destination: must not be set when loop is true'],
  [{ loop: false, destination: { lat: 45 } }, 'destination.lon: must be a number from -180 to 180'],
  [
    { loop: false, destination: { lat: 45.136, lon: 10 } },
    'destination: must be at most 15000 m from lat, lon',
  ],
]) {
  test(`parseRouteRequest refuses ${inspect(overrides)}`, () => {
    assert.throws(() => parseRouteRequest({ ...REQUEST, ...overrides }), {
      code: 'invalid-argument',
      message,
    });
  });
}

test('parseRouteRequest refuses a request that is not an object', () => {
  assert.throws(() => parseRouteRequest(null), { message: 'request: must be an object' });
});

test('parseRouteRequest treats null as an absent optional parameter', () => {
  assert.deepEqual(
    parseRouteRequest({
      ...REQUEST,
      targetDurationS: null,
      destination: null,
      speedMps: null,
      avoidStairs: null,
      avoidHills: null,
      preferLit: null,
      variationIndex: null,
    }),
    {
      lat: 45,
      lon: 10,
      mode: 'walk',
      loop: true,
      speedMps: 5000 / 3600,
      avoidStairs: false,
      avoidHills: false,
      preferLit: false,
      variationIndex: 0,
      destination: null,
      targetM: 3000,
      hasDurationTarget: false,
    },
  );
});

test('parseRouteRequest measures a destination across the antimeridian the short way', () => {
  const destination = { lat: 45, lon: -179.99 };
  assert.deepEqual(
    parseRouteRequest({ ...REQUEST, lon: 179.99, loop: false, destination }).destination,
    { lat: 45, lon: -179.99 },
  );
});

test('parseRouteRequest ignores a targetDurationS that is too short if there is a destination', () => {
  const trip = { ...REQUEST, loop: false, destination: { lat: 45, lon: 10.01 } };
  const request = { ...trip, targetDistanceM: null, targetDurationS: 600, speedMps: 0.5 };
  assert.equal(parseRouteRequest(request).targetM, null);
});
