import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStreet, createWay, findRoutes, formatPoint, listPoints } from './testRegion.mjs';

const APPROACH = createStreet('0,-1000 0,0', 'Main Street');
const SIDEWALK = { highway: 'footway', footway: 'sidewalk' };
const CROSSING = { highway: 'footway', footway: 'crossing' };

const findRoutesFromApproach = (elements, request) =>
  findRoutes([APPROACH, ...elements], { from: '0,-1000', ...request });

async function listCues(elements, request) {
  const [{ polyline, turnCues }] = await findRoutesFromApproach(elements, request);
  return turnCues.map((cue) => [
    formatPoint(polyline[cue.pointIndex]),
    cue.turnDirection,
    cue.streetName,
  ]);
}

async function listStreets(elements, request) {
  const [{ polyline, streets }] = await findRoutesFromApproach(elements, request);
  return streets.map((run) => [formatPoint(polyline[run.pointIndex]), run.name, run.wayType]);
}

for (const [to, expectedDirection] of [
  ['200,0', 'right'],
  ['-200,0', 'left'],
  ['120,170', 'slightRight'],
  ['-120,170', 'slightLeft'],
  ['120,-170', 'sharpRight'],
  ['-120,-170', 'sharpLeft'],
]) {
  test(`a turn from north towards ${to} is cued as ${expectedDirection}`, async () => {
    const streets = [
      createStreet('0,0 0,200', 'Main Street'),
      createStreet(`0,0 ${to}`, 'Elm Road'),
    ];
    assert.deepEqual(await listCues(streets, { to }), [['0,0', expectedDirection, 'Elm Road']]);
  });
}

test('a corner with no other way has no cue', async () => {
  assert.deepEqual(await listCues([createStreet('0,0 200,0', 'Elm Road')], { to: '200,0' }), []);
});

test('going straight over a crossroads has no cue', async () => {
  const streets = [createStreet('0,0 0,200', 'Elm Road'), createStreet('-200,0 0,0 200,0')];
  assert.deepEqual(await listCues(streets, { to: '0,200' }), []);
});

test('going straight over a staggered crossroads has no cue', async () => {
  const streets = [createStreet('10,0 10,200'), createStreet('-200,0 0,0 10,0 200,0')];
  assert.deepEqual(await listCues(streets, { to: '10,200' }), []);
});

test('the straight branch of a narrow fork is cued by its side', async () => {
  const streets = [createStreet('0,0 0,200'), createStreet('0,0 60,200')];
  assert.deepEqual(await listCues(streets, { to: '0,200' }), [['0,0', 'slightLeft', null]]);
});

test('the turnaround of an out-and-back is a uTurn cue', async () => {
  assert.deepEqual(await listCues([createStreet('0,0 0,200')], { targetDistanceM: 600 }), [
    ['0,-700', 'uTurn', 'Main Street'],
  ]);
});

test('streets leaves out a very short run', async () => {
  const streets = [createStreet('0,0 20,0', 'Short Lane'), createStreet('20,0 20,200', 'Elm Road')];
  assert.deepEqual(await listStreets(streets, { to: '20,200' }), [
    ['0,-1000', 'Main Street', 'street'],
    ['20,0', 'Elm Road', 'street'],
  ]);
});

test('streets starts at the first point when the first run is left out', async () => {
  const streets = [createStreet('0,0 0,200', 'Elm Road')];
  assert.deepEqual(await listStreets(streets, { from: '0,-10', to: '0,200' }), [
    ['0,-10', 'Elm Road', 'street'],
  ]);
});

test('streets lists even a short flight of steps', async () => {
  const ways = [
    createWay('0,0 0,5', { highway: 'steps' }),
    createWay('0,5 0,200', { highway: 'path' }),
  ];
  assert.deepEqual(await listStreets(ways, { to: '0,200' }), [
    ['0,-1000', 'Main Street', 'street'],
    ['0,0', null, 'steps'],
    ['0,5', null, 'path'],
  ]);
});

test('an unnamed park path takes the name of its park', async () => {
  const park = createWay('-99,0 99,0 99,300 -99,300 -99,0', { leisure: 'park', name: 'Oak Park' });
  const runs = await listStreets([park, createWay('0,0 0,200', { highway: 'path' })], {
    to: '0,200',
  });
  assert.deepEqual(runs.at(-1), ['0,0', 'Oak Park', 'path']);
});

test('a separately mapped sidewalk takes the name of the road beside it', async () => {
  const road = createWay('12,0 12,400', {
    highway: 'primary',
    foot: 'use_sidepath',
    name: 'High Road',
  });
  const runs = await listStreets([road, createWay('0,0 0,400', SIDEWALK)], { to: '0,400' });
  assert.deepEqual(runs.at(-1), ['0,0', 'High Road', 'street']);
});

test('a sidewalk takes the name of a road that is itself closed to walkers', async () => {
  const road = createWay('12,0 12,400', { highway: 'primary', foot: 'no', name: 'High Road' });
  const runs = await listStreets([road, createWay('0,0 0,400', SIDEWALK)], { to: '0,400' });
  assert.deepEqual(runs.at(-1), ['0,0', 'High Road', 'street']);
});

//   0,200 ·· 8,200
//     |        :
//     |      8,100 ---- 200,100      a path that meets only the sidewalk (:)
//     |        :
//    0,0 ···· 8,0
const MINOR_STREET_WITH_SIDEWALK = [
  createStreet('0,0 0,200', 'Elm Road'),
  createWay('8,0 8,100 8,200', SIDEWALK),
  createWay('0,0 8,0', CROSSING),
  createWay('0,200 8,200', CROSSING),
];

test('the centre line of a minor street stands for its sidewalk', async () => {
  const [route] = await findRoutesFromApproach(MINOR_STREET_WITH_SIDEWALK, { to: '8,150' });
  assert.equal(listPoints(route).at(-1), '0,150');
});

test('a path that meets only a sidewalk stays reachable over that sidewalk', async () => {
  const elements = [...MINOR_STREET_WITH_SIDEWALK, createWay('8,100 200,100', { highway: 'path' })];
  const [route] = await findRoutesFromApproach(elements, { to: '200,100' });
  assert.deepEqual(listPoints(route).slice(-4), ['0,0', '8,0', '8,100', '200,100']);
});

test('routes are named after the park or street that the others do not use', async () => {
  const routes = await findRoutesFromApproach(
    [
      createStreet('0,0 400,600 0,1200', 'Elm Road'),
      createStreet('0,0 -400,600 0,1200', 'Park Road'),
      createWay('-600,200 -100,200 -100,1000 -600,1000 -600,200', {
        leisure: 'park',
        name: 'Oak Park',
      }),
    ],
    { to: '0,1200' },
  );
  assert.deepEqual(
    routes.map(({ name }) => name),
    ['Oak Park', 'Elm Road'],
  );
});

test('a route is not named after a small park that it only passes', async () => {
  const [route] = await findRoutes(
    [
      createStreet('0,0 500,0', 'Elm Road'),
      createStreet('500,0 900,0', 'Ash Road'),
      createStreet('900,0 1100,0', 'Park Road'),
      createStreet('1100,0 2000,0'),
      createWay('900,10 1100,10 1100,60 900,60 900,10', { leisure: 'park', name: 'Oak Green' }),
    ],
    { to: '2000,0' },
  );
  assert.equal(route.name, 'Elm Road');
});

test('a route on unnamed ways has the name null', async () => {
  const [route] = await findRoutes([createStreet('0,0 1200,0')], { to: '1200,0' });
  assert.equal(route.name, null);
});

async function findRouteId(request) {
  const [route] = await findRoutes([createStreet('0,0 1200,0')], { to: '900,0', ...request });
  return route.id;
}

test('the same mode and geometry give the same id', async () => {
  assert.equal(await findRouteId({ avoidStairs: true }), await findRouteId({}));
});

test('another mode gives another id', async () => {
  assert.notEqual(await findRouteId({ mode: 'jog' }), await findRouteId({}));
});

test('another geometry gives another id', async () => {
  assert.notEqual(await findRouteId({ to: '901,0' }), await findRouteId({}));
});
