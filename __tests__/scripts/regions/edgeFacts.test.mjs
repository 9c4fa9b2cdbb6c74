import assert from 'node:assert/strict';
import { test } from 'node:test';
import round from 'lodash/round.js';
import { EdgeFlag, FULL_SHARE } from '../../../functions/regions/edgeFacts.js';
import {
  compileTestRegions,
  createStreet,
  createWay,
} from '../../functions/routing/testRegion.mjs';
import { findNearestSnap, loadWholeGraph } from './graphQueries.mjs';
import { formatTags } from './linkScenario.mjs';

// Every test reads the middle of a way from 0,0 to 1200,0, with other features parallel to it.
const RESIDENTIAL = { highway: 'residential' };
const createParallel = (y, tags) => createWay(`0,${y} 1200,${y}`, tags);
const createRectangle = (fromY, toY, tags) =>
  createWay(`300,${fromY} 900,${fromY} 900,${toY} 300,${toY} 300,${fromY}`, tags);

async function readFacts(wayTags, elements = [], point = '600,0') {
  const graph = await loadWholeGraph(
    await compileTestRegions({ town: [createParallel(0, wayTags), ...elements] }),
  );
  const { edge, offsetM } = findNearestSnap(graph, point);
  return {
    trafficLevel: round(graph.getTrafficLevel(edge, offsetM), 1),
    greenShare: graph.edgeGreenShares[edge] / FULL_SHARE,
    waterfrontShare: graph.edgeWaterfrontShares[edge] / FULL_SHARE,
    isUnlit: Boolean(graph.edgeFlags[edge] & EdgeFlag.UNLIT),
    isInLargePark: Boolean(graph.edgeFlags[edge] & EdgeFlag.LARGE_PARK),
  };
}

for (const [roadTags, distanceM, expectedLevel] of [
  [{ highway: 'secondary' }, 10, 1],
  [{ highway: 'secondary' }, 35, 0.4],
  [{ highway: 'secondary' }, 150, 0],
  [{ highway: 'primary_link' }, 8, 1.2],
  [{ highway: 'unclassified' }, 8, 0.5],
  [{ highway: 'motorway' }, 90, 0.7],
  [{ highway: 'motorway', tunnel: 'yes' }, 8, 0],
  [RESIDENTIAL, 8, 0],
]) {
  test(`the traffic level ${distanceM} m from ${formatTags(roadTags)} is ${expectedLevel}`, async () => {
    const facts = await readFacts(RESIDENTIAL, [createParallel(distanceM, roadTags)]);
    assert.equal(facts.trafficLevel, expectedLevel);
  });
}

test('a road in the adjacent tile raises the traffic level', async () => {
  const facts = await readFacts(RESIDENTIAL, [createParallel(-90, { highway: 'motorway' })]);
  assert.equal(facts.trafficLevel, 0.7);
});

test('walking inside a road tunnel has the traffic level of that road', async () => {
  assert.equal((await readFacts({ highway: 'secondary', tunnel: 'yes' })).trafficLevel, 1);
});

test('the traffic level of a side street peaks where a main road crosses it', async () => {
  const road = createWay('600,-100 600,100', { highway: 'secondary' });
  const [atCrossing, beyond] = await Promise.all(
    ['605,0', '710,0'].map((point) => readFacts(RESIDENTIAL, [road], point)),
  );
  assert.deepEqual([atCrossing.trafficLevel, beyond.trafficLevel], [0.9, 0]);
});

for (const [distanceM, expectedShare] of [
  [20, 0],
  [35, 1],
]) {
  test(`a park path ${distanceM} m from a main road has a green share of ${expectedShare}`, async () => {
    const elements = [
      createRectangle(-100, 100, { leisure: 'park' }),
      createParallel(distanceM, { highway: 'secondary' }),
    ];
    assert.equal((await readFacts({ highway: 'path' }, elements)).greenShare, expectedShare);
  });
}

test('a tunnel under a park is not green', async () => {
  const facts = await readFacts({ highway: 'path', tunnel: 'yes' }, [
    createRectangle(-100, 100, { leisure: 'park' }),
  ]);
  assert.equal(facts.greenShare, 0);
});

const COASTLINE = { natural: 'coastline' };
const DISTANT_BEACH = createRectangle(900, 950, { natural: 'beach' });
const RAMBLA = { highway: 'primary', name: 'Rambla Sur' };
for (const [description, wayTags, elements, expectedShare] of [
  [
    'a main road 50 m from the coastline',
    { highway: 'primary' },
    [createParallel(50, COASTLINE)],
    1,
  ],
  ['a street 70 m from the coastline', RESIDENTIAL, [createParallel(70, COASTLINE)], 0],
  ['a street beside a beach', RESIDENTIAL, [createRectangle(40, 90, { natural: 'beach' })], 1],
  ['a street beside a canal', RESIDENTIAL, [createParallel(20, { waterway: 'canal' })], 1],
  ['a street beside a 6 ha lake', RESIDENTIAL, [createRectangle(20, 120, { natural: 'water' })], 1],
  ['a street beside a 3 ha pond', RESIDENTIAL, [createRectangle(20, 70, { natural: 'water' })], 0],
  ['a promenade 200 m from the coastline', RAMBLA, [createParallel(200, COASTLINE)], 1],
  ['an inland street that is named as a promenade', RAMBLA, [], 0],
  ['a promenade in an extract with a beach but no coastline', RAMBLA, [DISTANT_BEACH], 1],
  [
    'a promenade 900 m from a mapped coast',
    RAMBLA,
    [DISTANT_BEACH, createParallel(950, COASTLINE)],
    0,
  ],
  ['a towpath', { highway: 'path', towpath: 'yes' }, [], 1],
]) {
  test(`${description} has a waterfront share of ${expectedShare}`, async () => {
    assert.equal((await readFacts(wayTags, elements)).waterfrontShare, expectedShare);
  });
}

for (const [areaHa, depthM, expected] of [
  [18, 150, true],
  [12, 100, false],
]) {
  test(`a park of ${areaHa} ha is ${expected ? 'large' : 'not large'}`, async () => {
    const facts = await readFacts({ highway: 'path' }, [
      createRectangle(-depthM, depthM, { leisure: 'park' }),
    ]);
    assert.equal(facts.isInLargePark, expected);
  });
}

for (const [description, wayTags, elements, expected] of [
  ['a residential street', RESIDENTIAL, [], false],
  ['a residential street with lit=no', { ...RESIDENTIAL, lit: 'no' }, [], true],
  ['a path 60 m from a street', { highway: 'path' }, [createStreet('0,60 1200,60')], true],
  ['a path 20 m from a street', { highway: 'path' }, [createStreet('0,20 1200,20')], false],
  ['a path with lit=automatic', { highway: 'path', lit: 'automatic' }, [], false],
  ['a country road', { highway: 'tertiary' }, [], true],
  ['a road among houses', { highway: 'tertiary' }, [createStreet('0,100 1200,100')], false],
]) {
  test(`${description} counts as ${expected ? 'unlit' : 'lit'}`, async () => {
    assert.equal((await readFacts(wayTags, elements)).isUnlit, expected);
  });
}
