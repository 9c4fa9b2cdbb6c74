import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStreet, createStreetGrid, createWay, findRoutes } from './testRegion.mjs';

// A street grid whose southern row, at y = -1000, lies between a primary road and a river.
const RIVERSIDE_TOWN = [
  ...createStreetGrid(1000),
  createWay('-1000,-1008 1000,-1008', { highway: 'primary', foot: 'no' }),
  createWay('-3000,-1025 3000,-1025', { waterway: 'river' }),
];

// A canal leaves the same grid to the east, with a towpath that leads nowhere else.
const CANAL_TOWN = [
  ...createStreetGrid(1000),
  createWay('1000,0 4000,0', { highway: 'path', lit: 'no' }),
  createWay('1100,15 4000,15', { waterway: 'canal' }),
];

async function findWaterfrontRoutes(elements, request) {
  const routes = await findRoutes(elements, { targetDistanceM: 2400, ...request });
  return routes.filter(({ waterfrontShare }) => waterfrontShare >= 0.25);
}

const listTypes = (routes) => routes.map(({ routeType }) => routeType);

test('one loop follows a waterfront beside a main road', async () => {
  const routes = await findWaterfrontRoutes(RIVERSIDE_TOWN, { from: '0,-900' });
  assert.deepEqual(listTypes(routes), ['loop']);
});

test('the waterfront route reports the traffic beside it', async () => {
  const [route] = await findWaterfrontRoutes(RIVERSIDE_TOWN, { from: '0,-900' });
  assert.ok(route.trafficLevels.filter((level) => level >= 1).length >= 12);
});

test('one of the one-way routes follows a waterfront', async () => {
  const request = { from: '-900,-900', loop: false, targetDistanceM: 1500 };
  assert.deepEqual(listTypes(await findWaterfrontRoutes(RIVERSIDE_TOWN, request)), ['oneWay']);
});

test('one of the routes to a destination follows a waterfront', async () => {
  const request = { from: '-900,-800', to: '900,-800' };
  assert.deepEqual(listTypes(await findWaterfrontRoutes(RIVERSIDE_TOWN, request)), ['oneWay']);
});

test('no route follows a waterfront that is a third of the target away', async () => {
  assert.deepEqual(await findWaterfrontRoutes(RIVERSIDE_TOWN, { from: '0,-200' }), []);
});

test('a towpath with no other way back is offered as an out-and-back after three loops', async () => {
  const routes = await findRoutes(CANAL_TOWN, { from: '800,0', targetDistanceM: 2400 });
  assert.deepEqual(listTypes(routes), ['loop', 'loop', 'loop', 'outAndBack']);
});

test('an unlit towpath is not offered with preferLit', async () => {
  assert.deepEqual(await findWaterfrontRoutes(CANAL_TOWN, { from: '800,0', preferLit: true }), []);
});

test('a steep waterside path is not offered with avoidHills', async () => {
  const getElevationM = (x) => Math.max(x - 1000, 0) / 15;
  const request = { from: '800,0', avoidHills: true, getElevationM };
  assert.deepEqual(await findWaterfrontRoutes(CANAL_TOWN, request), []);
});

test('a large park with a single path is offered as an out-and-back', async () => {
  const elements = [
    ...createStreetGrid(1000),
    createWay('1000,0 3000,0', { highway: 'path' }),
    createWay('1050,-200 3100,-200 3100,200 1050,200 1050,-200', {
      leisure: 'park',
      name: 'Oak Park',
    }),
  ];
  const routes = await findRoutes(elements, { from: '800,0', targetDistanceM: 2400 });
  assert.deepEqual([routes.at(-1).routeType, routes.at(-1).name], ['outAndBack', 'Oak Park']);
});

test('a waterfront on a trunk road with no sidewalk is not offered in place of a street', async () => {
  const elements = [
    createStreet('0,0 0,-200 1000,-200 1000,0'),
    createWay('0,0 1000,0', { highway: 'trunk' }),
    createWay('100,15 900,15', { waterway: 'river' }),
  ];
  assert.deepEqual(await findWaterfrontRoutes(elements, {}), []);
});

// The towpath leaves the ring after 600 m, so its out-and-back overlaps the ring too much.
test('a waterfront out-and-back does not replace the only loop', async () => {
  const elements = [
    createStreet('0,0 500,0 500,100 500,500 0,500 0,0'),
    createWay('500,100 70,100', { highway: 'path' }),
    createWay('430,115 80,115', { waterway: 'canal' }),
  ];
  assert.deepEqual(listTypes(await findRoutes(elements, { targetDistanceM: 2000 })), ['loop']);
});
