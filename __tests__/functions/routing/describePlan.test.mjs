import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNode, createStreet, createWay, findRoutes, formatPoint } from './testRegion.mjs';

const APPROACH = createStreet('0,-1000 0,0', 'Main Street');

test('routes are named after the park or street that the others do not use', async () => {
  const routes = await findRoutes(
    [
      APPROACH,
      createStreet('0,0 400,600 0,1200', 'Elm Road'),
      createStreet('0,0 -400,600 0,1200', 'Park Road'),
      createWay('-600,200 -100,200 -100,1000 -600,1000 -600,200', {
        leisure: 'park',
        name: 'Oak Park',
      }),
    ],
    { from: '0,-1000', to: '0,1200' },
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

const STREET = createStreet('0,0 1200,0');

test('startOffsetM is the distance from the requested position to the first point', async () => {
  const [route] = await findRoutes([STREET], { from: '100,425', targetDistanceM: 1000 });
  assert.equal(route.startOffsetM, 425);
});

test('startOffsetM of a route to a destination leaves out the offset of the destination', async () => {
  const [route] = await findRoutes([STREET], { from: '100,30', to: '900,200' });
  assert.equal(route.startOffsetM, 30);
});

test('unlitShare is the share of the length on unlit ways', async () => {
  const path = createWay('1200,0 1600,0', { highway: 'path', lit: 'no' });
  const [route] = await findRoutes([STREET, path], { to: '1600,0' });
  assert.equal(route.unlitShare, 0.25);
});

const PARK_CROSSING = [
  STREET,
  createWay('1200,0 1400,0 1600,0 1800,0', { highway: 'path' }),
  createStreet('1800,0 3000,0'),
  createWay('1200,-99 1800,-99 1800,99 1200,99 1200,-99', {
    leisure: 'park',
    name: 'Oak Park',
    opening_hours: '09:00-17:00',
  }),
];

async function listRestrictions(elements, request) {
  const [{ polyline, accessRestrictions }] = await findRoutes(elements, request);
  return accessRestrictions.map(({ pointIndex, endPointIndex, name, openingHours }) => ({
    from: formatPoint(polyline[pointIndex]),
    to: formatPoint(polyline[endPointIndex]),
    name,
    openingHours,
  }));
}

test('a park with opening hours is one restriction from its entrance to its exit', async () => {
  assert.deepEqual(await listRestrictions(PARK_CROSSING, { to: '3000,0' }), [
    { from: '1200,0', to: '1800,0', name: 'Oak Park', openingHours: '09:00-17:00' },
  ]);
});

test('a park that a route crosses twice is listed twice', async () => {
  const restrictions = await listRestrictions(PARK_CROSSING, { targetDistanceM: 5000 });
  assert.deepEqual(
    restrictions.map(({ from }) => from),
    ['1200,0', '1800,0'],
  );
});

test('a route that ends before a park has no restriction', async () => {
  assert.deepEqual(await listRestrictions(PARK_CROSSING, { to: '900,0' }), []);
});

test('a gate that closes at night is one restriction', async () => {
  const gate = createNode('600,0', { barrier: 'gate', 'foot:conditional': 'no @ (20:00-08:00)' });
  const restrictions = await listRestrictions([createStreet('0,0 600,0 1200,0'), gate], {
    to: '1200,0',
  });
  assert.equal(restrictions.length, 1);
});

test('a gate with its own hours inside a park is a second restriction', async () => {
  const gate = createNode('1400,0', { barrier: 'gate', opening_hours: '10:00-12:00' });
  const restrictions = await listRestrictions([...PARK_CROSSING, gate], { to: '3000,0' });
  assert.deepEqual(restrictions.map(({ openingHours }) => openingHours).sort(), [
    '09:00-17:00',
    '10:00-12:00',
  ]);
});
