import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeElevation, listTrafficLevels } from '../../../functions/routing/profiles.js';
import { createStreet, createWay, findRoutes } from './testRegion.mjs';

const createSpans = (lengthM) => [{ arc: 0, startM: 0, lengthM, edgeOffsetM: 0 }];

/** Describes a route of 1,000 m whose elevation is `getElevationM(offsetM)`. */
function describeProfile(getElevationM) {
  const graph = { hasElevation: true, getElevationM: (edge, offsetM) => getElevationM(offsetM) };
  return describeElevation(graph, createSpans(1000), 1000);
}

const createBump = (heightM) => (offsetM) => (offsetM > 400 && offsetM < 600 ? heightM : 0);

test('a traffic level is the mean of its 50 m', () => {
  const graph = { getTrafficLevel: (edge, offsetM) => (offsetM < 75 ? 1 : 0) };
  assert.deepEqual(listTrafficLevels(graph, createSpans(150), 150), [1, 0.5, 0]);
});

test('a last interval of under 50 m has a traffic level of its own', () => {
  const graph = { getTrafficLevel: (edge, offsetM) => (offsetM < 100 ? 0 : 1) };
  assert.deepEqual(listTrafficLevels(graph, createSpans(101), 101), [0, 0, 1]);
});

// A secondary road passes the west end of a residential street.
const STREET_FROM_MAIN_ROAD = [
  createStreet('0,0 1200,0'),
  createWay('0,-500 0,0 0,500', { highway: 'secondary', foot: 'no' }),
];
const listIsNearTraffic = ({ trafficLevels }) => trafficLevels.map((level) => level > 0.4);

for (const [from, to, expectedFlags] of [
  ['0,0', '200,0', [true, false, false, false]],
  ['200,0', '0,0', [false, false, false, true]],
  ['100,0', '300,0', [false, false, false, false]],
]) {
  test(`trafficLevels from ${from} to ${to} follow the walking order`, async () => {
    const [route] = await findRoutes(STREET_FROM_MAIN_ROAD, { from, to });
    assert.deepEqual(listIsNearTraffic(route), expectedFlags);
  });
}

test('an out-and-back from a main road has traffic at both of its ends', async () => {
  const [route] = await findRoutes(STREET_FROM_MAIN_ROAD, { targetDistanceM: 500 });
  assert.deepEqual(listIsNearTraffic(route), [true, ...Array(8).fill(false), true]);
});

test('every elevation field is null without an elevation model', async () => {
  const [route] = await findRoutes(STREET_FROM_MAIN_ROAD, { to: '900,0' });
  assert.deepEqual(
    [route.ascentM, route.descentM, route.maxGrade, route.elevationsM],
    [null, null, null, null],
  );
});

test('elevationsM holds the middle of each 50 m', () => {
  const { elevationsM } = describeProfile((offsetM) => offsetM / 10);
  assert.deepEqual([elevationsM.length, elevationsM[0], elevationsM.at(-1)], [20, 2.5, 97.5]);
});

for (const [description, getElevationM, expectedAscentM, expectedDescentM] of [
  ['a steady rise', (offsetM) => offsetM / 100, 10, 0],
  ['a steady fall', (offsetM) => -offsetM / 100, 0, 10],
  ['a rise of 3 m in all', (offsetM) => offsetM * 0.003, 3, 0],
  ['a hill of 5 m', createBump(5), 5, 5],
  ['a bump of 3 m', createBump(3), 0, 0],
  ['level ground with a missing cell', (offsetM) => (offsetM === 525 ? NaN : 80), 0, 0],
  ['level ground whose last 50 m are missing', (offsetM) => (offsetM > 950 ? NaN : 80), 0, 0],
]) {
  test(`${description} has ascentM ${expectedAscentM} and descentM ${expectedDescentM}`, () => {
    const { ascentM, descentM } = describeProfile(getElevationM);
    assert.deepEqual([ascentM, descentM], [expectedAscentM, expectedDescentM]);
  });
}

test('a missing elevation is interpolated between its neighbours', () => {
  const { elevationsM } = describeProfile((offsetM) => (offsetM === 525 ? NaN : offsetM / 10));
  assert.equal(elevationsM[10], 52.5);
});

test('a route of which a fifth is outside the elevation model has no ascentM', () => {
  assert.equal(describeProfile((offsetM) => (offsetM > 800 ? NaN : offsetM / 10)).ascentM, null);
});

test('maxGrade is that of the steepest 100 m, also downhill', () => {
  assert.equal(describeProfile((offsetM) => (offsetM < 500 ? 12 : 0)).maxGrade, 0.12);
});
