import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import round from 'lodash/round.js';
import {
  compileTestRegions,
  createStreet,
  createStreetGrid,
  createWay,
  findRoutes,
  requestRoutes,
} from './testRegion.mjs';

//   0,150 ------- 1000,150     the detour, 1,300 m
//     |              |
//    0,0 --------- 1000,0      the direct way, 1,000 m
const DIRECT_POINTS = '0,0 250,0 500,0 750,0 1000,0';
const DETOUR = createStreet('0,0 0,150 1000,150 1000,0');

async function findBestDistanceM(elements, request) {
  const [route] = await findRoutes([DETOUR, ...elements], { to: '1000,0', ...request });
  return round(route.distanceM, -1);
}

test('the direct way is best where the ways are alike', async () => {
  assert.equal(await findBestDistanceM([createStreet(DIRECT_POINTS)]), 1000);
});

test('a detour is better than a footway in the traffic of a tertiary road', async () => {
  const elements = [
    createWay(DIRECT_POINTS, { highway: 'footway' }),
    createWay('0,-8 1000,-8', { highway: 'tertiary', foot: 'no' }),
  ];
  assert.equal(await findBestDistanceM(elements), 1300);
});

test('a detour is better than a path across a golf course', async () => {
  const elements = [
    createWay(DIRECT_POINTS, { highway: 'path' }),
    createWay('20,-99 980,-99 980,99 20,99 20,-99', { leisure: 'golf_course' }),
  ];
  assert.equal(await findBestDistanceM(elements), 1300);
});

for (const [isSet, expectedDistanceM] of [
  [false, 1000],
  [true, 1300],
]) {
  test(`with preferLit ${isSet}, the best route past an unlit path is ${expectedDistanceM} m`, async () => {
    const path = createWay(DIRECT_POINTS, { highway: 'path', lit: 'no' });
    assert.equal(await findBestDistanceM([path], { preferLit: isSet }), expectedDistanceM);
  });

  test(`with avoidHills ${isSet}, the best route past a hill is ${expectedDistanceM} m`, async () => {
    const getElevationM = (x, y) => (y < 75 ? Math.max(40 - Math.abs(x - 500) / 10, 0) : 0);
    const request = { avoidHills: isSet, getElevationM };
    assert.equal(
      await findBestDistanceM([createStreet(DIRECT_POINTS)], request),
      expectedDistanceM,
    );
  });
}

async function listLoopIds(request) {
  const routes = await findRoutes(createStreetGrid(1000), { targetDistanceM: 3000, ...request });
  return routes.map(({ id }) => id);
}

test('avoidHills changes nothing without an elevation model', async () => {
  assert.deepEqual(await listLoopIds({ avoidHills: true }), await listLoopIds({}));
});

test('the same variationIndex gives the same routes', async () => {
  assert.deepEqual(
    await listLoopIds({ variationIndex: 3 }),
    await listLoopIds({ variationIndex: 3 }),
  );
});

test('variations 0 to 2 on a street grid have no route in common', async () => {
  const ids = [];
  for (const variationIndex of range(3)) ids.push(...(await listLoopIds({ variationIndex })));
  assert.equal(new Set(ids).size, 12);
});

test('no variation makes a parking aisle better than the detour', async () => {
  const aisle = createWay(DIRECT_POINTS, { highway: 'service', service: 'parking_aisle' });
  const region = await compileTestRegions({ town: [DETOUR, aisle] });
  const distancesM = new Set();
  for (const variationIndex of range(100)) {
    const [route] = await requestRoutes(region, { to: '1000,0', variationIndex });
    distancesM.add(round(route.distanceM, -1));
  }
  assert.deepEqual([...distancesM], [1300]);
});
