import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStreet, createStreetGrid, findRoutes } from './testRegion.mjs';

const STREET = createStreet('0,0 3000,0');
/** Rises by 10 % to the east. */
const getElevationM = (x) => 500 + x / 10;

function assertWithin(actual, [min, max]) {
  assert.ok(actual >= min && actual <= max, `expected ${actual} to be from ${min} to ${max}`);
}

for (const [mode, expectedDistanceM] of [
  ['walk', 1000],
  ['jog', 1800],
]) {
  test(`a ${mode} of 12 minutes is ${expectedDistanceM} m long`, async () => {
    const [route] = await findRoutes([STREET], { mode, targetDurationS: 720 });
    assert.deepEqual([route.distanceM, route.durationS], [expectedDistanceM, 720]);
  });
}

test('speedMps sets the duration of a distance target', async () => {
  const [route] = await findRoutes([STREET], { mode: 'jog', speedMps: 4, targetDistanceM: 2000 });
  assert.equal(route.durationS, 500);
});

test('speedMps sets the distance of a duration target', async () => {
  const [route] = await findRoutes([STREET], { speedMps: 1, targetDurationS: 900 });
  assert.equal(route.distanceM, 900);
});

test('an ascent of 10 % takes 42 % longer than level ground', async () => {
  const request = { from: '1000,0', to: '2000,0', speedMps: 1, getElevationM };
  const [route] = await findRoutes([STREET], request);
  assertWithin(route.durationS, [1410, 1430]);
});

test('a descent of 5 % takes 16 % less than level ground', async () => {
  const request = { from: '2000,0', to: '1000,0', speedMps: 1, getElevationM: (x) => x / 20 };
  const [route] = await findRoutes([STREET], request);
  assertWithin(route.durationS, [830, 850]);
});

test('a slope does not shorten a distance target', async () => {
  const [route] = await findRoutes([STREET], { loop: false, targetDistanceM: 1500, getElevationM });
  assert.equal(route.distanceM, 1500);
});

for (const [routeType, loop] of [
  ['oneWay', false],
  ['outAndBack', true],
]) {
  test(`a ${routeType} route up a slope takes the target duration`, async () => {
    const [route] = await findRoutes([STREET], {
      from: '70,0',
      loop,
      targetDurationS: 1500,
      getElevationM,
    });
    assert.deepEqual([route.routeType, route.durationS], [routeType, 1500]);
  });
}

test('a slope of 20 % has four loops within 10 % of the target duration', async () => {
  const request = { targetDurationS: 2400, getElevationM: (x) => 500 + x / 5 };
  const routes = await findRoutes(createStreetGrid(1000), request);
  assert.deepEqual(
    routes.map(({ routeType }) => routeType),
    ['loop', 'loop', 'loop', 'loop'],
  );
  for (const { durationS } of routes) assertWithin(durationS, [2160, 2640]);
});

// 530 m is within the 75 m that a distance target allows.
test('a 600 m block is no loop for a duration target of 530 m', async () => {
  const street = createStreet('150,0 150,150 0,150 0,0 150,0 1000,0');
  const [route] = await findRoutes([street], { speedMps: 1, targetDurationS: 530 });
  assert.equal(route.durationS, 530);
});
