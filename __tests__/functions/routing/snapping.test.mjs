import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStreet, createWay, findRoutes, listPoints } from './testRegion.mjs';

const LONG_STREET = createStreet('-5000,0 5000,0');

async function findStartPoint(elements, request) {
  const [route] = await findRoutes(elements, { targetDistanceM: 1000, ...request });
  return listPoints(route)[0];
}

test('a start snaps to the nearest edge, however far away its vertices are', async () => {
  assert.equal(await findStartPoint([LONG_STREET], { from: '130,490' }), '130,0');
});

test('a start more than 500 m from every way gets no-path-nearby', async () => {
  const elements = [LONG_STREET, createStreet('5000,0 5000,3000')];
  await assert.rejects(findStartPoint(elements, { from: '130,510' }), {
    code: 'not-found',
    details: { reason: 'no-path-nearby' },
  });
});

test('a destination more than 500 m from every way gets no-path-nearby', async () => {
  await assert.rejects(findRoutes([LONG_STREET], { to: '0,2000' }), {
    code: 'not-found',
    details: { reason: 'no-path-nearby' },
  });
});

test('a start does not snap to a small disconnected component', async () => {
  const elements = [LONG_STREET, createStreet('0,200 900,200')];
  assert.equal(await findStartPoint(elements, { from: '100,200' }), '100,0');
});

test('a disconnected component of over 1 km keeps its own routes', async () => {
  const elements = [LONG_STREET, createStreet('0,200 1100,200')];
  assert.equal(await findStartPoint(elements, { from: '100,200' }), '100,200');
});

test('a start on a component too small for the target moves to the next one', async () => {
  const elements = [LONG_STREET, createStreet('0,200 1100,200')];
  assert.equal(await findStartPoint(elements, { from: '100,200', targetDistanceM: 3000 }), '100,0');
});

test('avoidStairs does not snap to a landing between two flights of steps', async () => {
  const elements = [
    LONG_STREET,
    createWay('5000,0 5000,50', { highway: 'steps' }),
    createWay('5000,50 5000,60', { highway: 'footway' }),
    createWay('5000,60 5000,110', { highway: 'steps' }),
  ];
  assert.equal(await findStartPoint(elements, { from: '5000,55', avoidStairs: true }), '5000,0');
});
