import assert from 'node:assert/strict';
import { test } from 'node:test';
import round from 'lodash/round.js';
import {
  createStreet,
  createStreetGrid,
  createWay,
  findRoutes,
  listPoints,
} from './testRegion.mjs';

const summarizeRoutes = (routes) =>
  routes.map((route) => `${route.routeType} ${round(route.distanceM, -1)}`);
const RING = createStreet('0,0 500,0 500,500 0,500 0,0');

test('a street grid gives four loops of the target length', async () => {
  const routes = await findRoutes(createStreetGrid(1000), { targetDistanceM: 2000 });
  assert.deepEqual(summarizeRoutes(routes), ['loop 2000', 'loop 2000', 'loop 2000', 'loop 2000']);
});

test('a single ring with no junction is found as a loop', async () => {
  const routes = await findRoutes([RING], { from: '120,0', targetDistanceM: 2000 });
  assert.deepEqual(summarizeRoutes(routes), ['loop 2000']);
});

test('a loop that starts mid-edge ends on its first point', async () => {
  const [{ polyline }] = await findRoutes([RING], { from: '123,7', targetDistanceM: 2000 });
  assert.deepEqual(polyline.at(-1), polyline[0]);
});

test('a start in a cul-de-sac gets a loop that retraces only the cul-de-sac', async () => {
  const routes = await findRoutes([RING, createStreet('0,0 -200,0')], {
    from: '-200,0',
    targetDistanceM: 2400,
  });
  assert.deepEqual(summarizeRoutes(routes), ['loop 2400']);
});

test('a ring more than 5 % off the target gives out-and-backs instead', async () => {
  const routes = await findRoutes([RING], { targetDistanceM: 1500 });
  assert.deepEqual(summarizeRoutes(routes), ['outAndBack 1500', 'outAndBack 1500']);
});

//  0,150 --- 150,150
//    |          |         The block is 600 m around.
//   0,0 ----- 150,0 ----- 1000,0
for (const [targetDistanceM, expectedRoute] of [
  [520, 'outAndBack 520'],
  [530, 'loop 600'],
  [670, 'loop 600'],
  [680, 'outAndBack 680'],
]) {
  test(`a target of ${targetDistanceM} m beside a 600 m block gives ${expectedRoute}`, async () => {
    const street = createStreet('150,0 150,150 0,150 0,0 150,0 1000,0');
    assert.equal(
      summarizeRoutes(await findRoutes([street], { targetDistanceM }))[0],
      expectedRoute,
    );
  });
}

// Two squares in a park meet at 1000,1000. The plain ring to the south-west is as long as both.
test('a plain ring ranks before a greener figure of eight', async () => {
  const elements = [
    createStreet('0,0 1000,0 1000,1000 1000,2000 2000,2000 2000,1000 1000,1000 0,1000 0,0'),
    createWay('0,0 2000,0 2000,2000 0,2000 0,0', { leisure: 'park' }),
    createStreet('0,0 -2000,0 -2000,-2000 0,-2000 0,0', 'Ring Road'),
  ];
  const routes = await findRoutes(elements, { targetDistanceM: 8000 });
  const loops = routes.filter(({ routeType }) => routeType === 'loop');
  assert.deepEqual(
    loops.map(({ name }) => name),
    ['Ring Road', null],
  );
});

test('an out-and-back turns around mid-edge at half the target', async () => {
  const [route] = await findRoutes([createStreet('0,0 200,0 400,0 2000,0')], {
    targetDistanceM: 620,
  });
  assert.deepEqual(listPoints(route), ['0,0', '200,0', '310,0', '200,0', '0,0']);
});

test('a return on the opposite sidewalk is not offered as a loop', async () => {
  const sidewalks = createWay('0,0 985,0 985,15 0,15 0,0', { highway: 'footway' });
  const [route] = await findRoutes([sidewalks], { targetDistanceM: 2000 });
  assert.equal(route.routeType, 'outAndBack');
});

test('a network somewhat too small for the target gives its longest route', async () => {
  const routes = await findRoutes([createStreet('0,0 1200,0')], { targetDistanceM: 3000 });
  assert.deepEqual(summarizeRoutes(routes), ['outAndBack 2400']);
});

test('a network that holds less than half the target gives no-route', async () => {
  await assert.rejects(findRoutes([createStreet('0,0 1200,0')], { targetDistanceM: 5000 }), {
    code: 'not-found',
    details: { reason: 'no-route' },
  });
});

test('a long target is not met by laps of one ring', async () => {
  await assert.rejects(findRoutes([RING], { loop: false, targetDistanceM: 8000 }), {
    code: 'not-found',
    details: { reason: 'no-route' },
  });
});

test('the best loop keeps away from a major road', async () => {
  const motorway = createWay('150,-1000 150,1000', { highway: 'motorway' });
  const [route] = await findRoutes([...createStreetGrid(1000), motorway], {
    targetDistanceM: 2000,
  });
  assert.equal(route.majorRoadShare, 0);
});

test('the loops include a green one and a quiet one when the park is across a major road', async () => {
  const motorway = createWay('150,-1500 150,1500', { highway: 'motorway' });
  const park = createWay('250,-600 1200,-600 1200,600 250,600 250,-600', { leisure: 'park' });
  const routes = await findRoutes([...createStreetGrid(1500), motorway, park], {
    targetDistanceM: 3000,
  });
  assert.ok(routes.some(({ greenShare }) => greenShare > 0.4));
  assert.ok(routes.some(({ majorRoadShare }) => majorRoadShare === 0));
});

test('one-way routes have exactly the target length', async () => {
  const routes = await findRoutes(createStreetGrid(1000), { loop: false, targetDistanceM: 850 });
  assert.deepEqual(summarizeRoutes(routes), [
    'oneWay 850',
    'oneWay 850',
    'oneWay 850',
    'oneWay 850',
  ]);
});

test('the best one-way route ends at a park', async () => {
  const park = createWay('-910,-50 -790,-50 -790,50 -910,50 -910,-50', { leisure: 'park' });
  const [route] = await findRoutes([...createStreetGrid(1000), park], {
    loop: false,
    targetDistanceM: 850,
  });
  assert.equal(listPoints(route).at(-2), '-800,0');
});

//        500,400
//       /       \          1281 m
//    0,0 ------- 1000,0    1000 m
//       \       /          1562 m
//        500,-600
test('alternatives are at most 1.4 times the shortest path', async () => {
  const streets = ['0,0 1000,0', '0,0 500,400 1000,0', '0,0 500,-600 1000,0'];
  const routes = await findRoutes(
    streets.map((points) => createStreet(points)),
    { to: '1000,0' },
  );
  assert.deepEqual(summarizeRoutes(routes), ['oneWay 1000', 'oneWay 1280']);
});

for (const [from, to] of [
  ['20,0', '90,0'],
  ['90,0', '20,0'],
]) {
  test(`a route from ${from} to ${to} on one edge is direct`, async () => {
    assert.deepEqual((await findRoutes([RING], { from, to })).map(listPoints), [[from, to]]);
  });
}

test('a destination at the start gives no-route', async () => {
  await assert.rejects(findRoutes([RING], { from: '20,0', to: '20,0' }), {
    code: 'not-found',
    details: { reason: 'no-route' },
  });
});

const listTypes = (routes) => routes.map(({ routeType }) => routeType);
const PATH_RING_AND_STREET = [
  createWay('0,0 500,0 500,500 0,500 0,0', { highway: 'path', lit: 'no' }),
  createStreet('0,0 -1500,0'),
];

test('an unlit loop comes before an out-and-back on a street', async () => {
  const routes = await findRoutes(PATH_RING_AND_STREET, { targetDistanceM: 2000 });
  assert.deepEqual(listTypes(routes), ['loop', 'outAndBack']);
});

test('preferLit leaves out an unlit loop where there is a lit out-and-back', async () => {
  const routes = await findRoutes(PATH_RING_AND_STREET, { targetDistanceM: 2000, preferLit: true });
  assert.deepEqual(listTypes(routes), ['outAndBack']);
});

test('preferLit offers an unlit loop where there is nothing else', async () => {
  const [ring] = PATH_RING_AND_STREET;
  const routes = await findRoutes([ring], { targetDistanceM: 2000, preferLit: true });
  assert.deepEqual(listTypes(routes), ['loop']);
});

test('a loop inside a golf course is left out where there is another route', async () => {
  const course = createWay('-9,-9 600,-9 600,600 -9,600 -9,-9', { leisure: 'golf_course' });
  const routes = await findRoutes([...PATH_RING_AND_STREET, course], { targetDistanceM: 2000 });
  assert.deepEqual(listTypes(routes), ['outAndBack']);
});

test('a destination 600 m away is reached over a bridge that is 12 km upstream', async () => {
  const routes = await findRoutes([createStreet('0,0 0,12000 600,12000 600,0')], { to: '600,0' });
  assert.deepEqual(summarizeRoutes(routes), ['oneWay 24600']);
});

test('a destination on an island moves to the nearest connected way', async () => {
  const streets = [createStreet('0,0 2000,0'), createStreet('900,200 2100,200')];
  const [route] = await findRoutes(streets, { to: '1000,200' });
  assert.equal(listPoints(route).at(-1), '1000,0');
});

// Two tiles meet at y = 0.
for (const [loop, targetDistanceM, expectedRoute] of [
  [false, 4000, 'oneWay 4000'],
  [true, 8000, 'outAndBack 8000'],
]) {
  test(`${expectedRoute} continues into a tile 3.5 km from the start`, async () => {
    const request = { from: '0,-3500', loop, targetDistanceM };
    const routes = await findRoutes([createStreet('0,-3500 0,5000')], request);
    assert.deepEqual(summarizeRoutes(routes), [expectedRoute]);
  });
}
