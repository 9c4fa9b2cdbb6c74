import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStreet, createWay, findRoutes, formatPoint, listPoints } from './testRegion.mjs';

const APPROACH = createStreet('0,-1000 0,0', 'Main Street');
const SIDEWALK = { highway: 'footway', footway: 'sidewalk' };
const CROSSING = { highway: 'footway', footway: 'crossing' };

const findRoutesFromApproach = (elements, request) =>
  findRoutes([APPROACH, ...elements], { from: '0,-1000', ...request });

async function listStreets(elements, request) {
  const [{ polyline, streets }] = await findRoutesFromApproach(elements, request);
  return streets.map((run) => [formatPoint(polyline[run.pointIndex]), run.name, run.wayType]);
}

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

for (const [offsetM, expectedNames] of [
  [90, ['Main Street']],
  [110, ['Main Street', 'Cross Street', 'Main Street']],
]) {
  test(`a street that resumes after ${offsetM} m gives ${expectedNames.length} entries`, async () => {
    const to = `${offsetM},200`;
    const streets = [
      createStreet(`0,0 ${offsetM},0`, 'Cross Street'),
      createStreet(`${offsetM},0 ${to}`, 'Main Street'),
    ];
    const entries = await listStreets(streets, { to });
    assert.deepEqual(
      entries.map(([, name]) => name),
      expectedNames,
    );
  });
}

for (const [description, tags] of [
  ['as a path', { highway: 'pedestrian', name: 'Main Street' }],
  ['with other accents and capitals', { highway: 'residential', name: 'Maín street' }],
]) {
  test(`a street that continues ${description} is one entry`, async () => {
    assert.deepEqual(await listStreets([createWay('0,0 0,200', tags)], { to: '0,200' }), [
      ['0,-1000', 'Main Street', 'street'],
    ]);
  });
}

test('steps between two parts of one street are listed', async () => {
  const ways = [
    createWay('0,0 0,5', { highway: 'steps', name: 'Main Street' }),
    createStreet('0,5 0,200', 'Main Street'),
  ];
  const entries = await listStreets(ways, { to: '0,200' });
  assert.deepEqual(
    entries.map(([, , wayType]) => wayType),
    ['street', 'steps', 'street'],
  );
});
