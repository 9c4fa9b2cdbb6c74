import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import round from 'lodash/round.js';
import { EdgeFlag, HIGHWAY_CLASSES } from '../../../functions/regions/StreetGraph.js';
import { computeComfortCost } from '../../../functions/routing/edgeCosts.js';
import { createStreet, createStreetGrid, createWay, findRoutes } from './testRegion.mjs';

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

/** The cost of a straight, quiet path of 100 m with `edgeFlags`. */
function computePathCost(edgeFlags, variationIndex) {
  const graph = {
    arcFlags: [0, 0],
    edgeFlags: [edgeFlags],
    edgeLengthsM: [100],
    edgeHighwayClasses: [HIGHWAY_CLASSES.indexOf('path')],
    edgeCornerAnglesDeg: [0],
    edgeGreenShares: [0],
    edgeMajorRoadShares: [0],
    edgeTrafficLevels: [0],
    edgePointOffsets: [0],
    pointLatsE6: [0],
    pointLonsE6: [0],
  };
  return computeComfortCost(graph, 0, { mode: 'walk', variationIndex });
}

test('a golf course adds the same cost in every variation', () => {
  const extraCosts = range(3).map((variationIndex) =>
    round(
      computePathCost(EdgeFlag.GOLF_COURSE, variationIndex) - computePathCost(0, variationIndex),
    ),
  );
  assert.deepEqual(extraCosts, [3800, 3800, 3800]);
});
