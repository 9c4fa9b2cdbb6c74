import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStreet, findRoutes, formatPoint } from './testRegion.mjs';

const APPROACH = createStreet('0,-1000 0,0', 'Main Street');

async function listCues(elements, request) {
  const [{ polyline, turnCues }] = await findRoutes([APPROACH, ...elements], {
    from: '0,-1000',
    ...request,
  });
  return turnCues.map((cue) => [
    formatPoint(polyline[cue.pointIndex]),
    cue.turnDirection,
    cue.streetName,
  ]);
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

// The approach ends at a cross street, which the route follows to the right for a few metres.
const createStagger = (offsetM, to) => [
  createStreet(`-200,0 0,0 ${offsetM},0 200,0`, 'Cross Street'),
  createStreet(`${offsetM},0 ${to}`, 'Elm Road'),
];

test('a stagger of 17 m has a cue at each of its corners', async () => {
  assert.deepEqual(await listCues(createStagger(17, '17,200'), { to: '17,200' }), [
    ['0,0', 'right', 'Cross Street'],
    ['17,0', 'left', 'Elm Road'],
  ]);
});

test('a turn to the right is cued even where the junction as a whole leads left', async () => {
  assert.deepEqual(await listCues(createStagger(8, '-92,173'), { to: '-92,173' }), [
    ['0,0', 'right', 'Cross Street'],
    ['8,0', 'left', 'Elm Road'],
  ]);
});

test('two corners 8 m apart that lead to the right share one cue', async () => {
  assert.deepEqual(await listCues(createStagger(8, '108,173'), { to: '108,173' }), [
    ['0,0', 'slightRight', 'Elm Road'],
  ]);
});
