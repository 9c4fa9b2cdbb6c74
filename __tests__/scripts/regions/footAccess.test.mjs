import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createMultipolygon,
  createNode,
  createStreet,
  createWay,
  findRoutes,
} from '../../functions/routing/testRegion.mjs';
import {
  DETOUR,
  findRoutesAcross,
  formatTags,
  isLinkUsed,
  LINK,
  NO_ROUTE,
} from './linkScenario.mjs';

for (const tags of [
  { route: 'ferry', foot: 'yes' },
  { route: 'ferry', highway: 'footway' },
  { highway: 'motorway' },
  { highway: 'motorway_link', foot: 'yes' },
  { highway: 'construction', construction: 'footway' },
  { highway: 'proposed' },
  { highway: 'busway' },
  { highway: 'primary', motorroad: 'yes' },
  { highway: 'corridor' },
  { highway: 'footway', indoor: 'yes' },
  { highway: 'footway', indoor: 'corridor' },
  { highway: 'residential', access: 'private', sidewalk: 'both' },
  { highway: 'residential', access: 'no' },
  { highway: 'service', access: 'private;delivery' },
  { highway: 'track', access: 'military' },
  { highway: 'residential', foot: 'no', sidewalk: 'both' },
  { highway: 'footway', foot: 'private', access: 'yes' },
  { highway: 'trunk', sidewalk: 'no' },
  { highway: 'trunk_link', sidewalk: 'none' },
  { highway: 'trunk', 'sidewalk:both': 'no' },
  { highway: 'trunk', 'sidewalk:left': 'no', 'sidewalk:right': 'no' },
  { highway: 'path', sac_scale: 'mountain_hiking' },
  { highway: 'path', sac_scale: 'hiking;alpine_hiking' },
  { highway: 'path', via_ferrata_scale: '3' },
  { highway: 'path', via_ferrata_scale: '0', foot: 'yes' },
  { highway: 'via_ferrata' },
  { highway: 'path', ladder: 'yes' },
  { highway: 'path', safety_rope: 'yes' },
  { highway: 'path', tidal: 'yes' },
  { highway: 'path', hazard: 'falling_rocks;minefield' },
  { highway: 'unclassified', ice_road: 'yes' },
  { highway: 'track', winter_road: 'yes' },
  { highway: 'track', seasonal: 'winter' },
  { highway: 'path', hazard: 'avalanche' },
  { highway: 'path', bridge: 'collapsed' },
  { highway: 'service', access: 'Private' },
  { highway: 'footway', 'toll:foot': 'yes' },
  { highway: 'footway', fee: 'yes' },
  { highway: 'footway', opening_hours: 'closed' },
  { highway: 'path', sac_scale: 'difficult_alpine_hiking', foot: 'designated' },
]) {
  test(`a way with ${formatTags(tags)} is excluded`, async () => {
    await assert.rejects(findRoutesAcross([createWay(LINK, tags)]), NO_ROUTE);
  });
}

for (const tags of [
  { highway: 'residential' },
  { highway: 'footway', indoor: 'no' },
  { highway: 'footway', tunnel: 'building_passage' },
  { highway: 'path', sac_scale: 'hiking' },
  { highway: 'residential', access: 'private', foot: 'yes' },
  { highway: 'cycleway', access: 'no', foot: 'designated' },
  { highway: 'track', access: 'private', foot: 'permissive' },
  { highway: 'track', access: 'forestry' },
  { highway: 'track', ice_road: 'no' },
  { highway: 'path', sac_scale: 'T1' },
  { highway: 'path', seasonal: 'summer;autumn;winter' },
  { highway: 'residential', hazard: 'falling_rocks' },
  { highway: 'residential', access: 'no', foot: 'destination' },
  { highway: 'residential', toll: 'yes' },
]) {
  test(`a way with ${formatTags(tags)} is preferred to a detour`, async () => {
    assert.equal(await isLinkUsed([createWay(LINK, tags), DETOUR]), true);
  });
}

for (const tags of [
  { highway: 'trunk' },
  { highway: 'trunk', sidewalk: 'both' },
  { highway: 'trunk', 'sidewalk:left': 'no', 'sidewalk:right': 'yes' },
  { highway: 'trunk', foot: 'yes' },
  { highway: 'primary' },
  { highway: 'residential', foot: 'use_sidepath' },
  { highway: 'service', service: 'driveway' },
  { highway: 'service', service: 'parking_aisle' },
  { highway: 'footway', tunnel: 'yes' },
  { highway: 'steps' },
]) {
  test(`a way with ${formatTags(tags)} loses to a detour`, async () => {
    assert.equal(await isLinkUsed([createWay(LINK, tags), DETOUR]), false);
  });

  test(`a way with ${formatTags(tags)} is used where nothing else connects`, async () => {
    assert.equal(await isLinkUsed([createWay(LINK, tags)]), true);
  });
}

for (const tags of [
  { barrier: 'gate', access: 'private' },
  { barrier: 'gate', locked: 'yes' },
  { barrier: 'gate', locked: 'yes', foot: 'yes' },
  { barrier: 'sliding_gate', access: 'no' },
  { barrier: 'turnstile', foot: 'private' },
  { barrier: 'fence' },
  { barrier: 'turnstile', fee: 'yes' },
  { barrier: 'gate', access: 'customers' },
  { military: 'checkpoint' },
  { ladder: 'yes' },
  { access: 'private' },
  { entrance: 'yes', access: 'private' },
]) {
  test(`a node with ${formatTags(tags)} blocks its way`, async () => {
    await assert.rejects(
      findRoutesAcross([createStreet(LINK), createNode('150,0', tags)]),
      NO_ROUTE,
    );
  });
}

for (const tags of [
  { barrier: 'gate' },
  { barrier: 'bollard' },
  { barrier: 'stile' },
  { barrier: 'lift_gate', access: 'customers' },
  { barrier: 'fence', foot: 'yes' },
  { barrier: 'toll_booth', fee: 'yes' },
  { barrier: 'gate', access: 'private', foot: 'yes' },
]) {
  test(`a node with ${formatTags(tags)} lets walkers through`, async () => {
    assert.equal(await isLinkUsed([createStreet(LINK), createNode('150,0', tags)]), true);
  });
}

test('a locked gate between two ways blocks both', async () => {
  const gate = createNode('0,0', { barrier: 'gate', locked: 'yes' });
  await assert.rejects(findRoutesAcross([createStreet(LINK), gate]), NO_ROUTE);
});

test('a way is not bridged across a missing node', async () => {
  await assert.rejects(findRoutesAcross([createStreet('0,0 100,0 ? 200,0 300,0')]), NO_ROUTE);
});

test('the rest of a way with a missing node stays walkable', async () => {
  assert.equal(await isLinkUsed([createStreet(`0,500 ? ${LINK}`)]), true);
});

test('a pedestrian square mapped as a closed way connects the ways that meet it', async () => {
  const square = createWay(`${LINK} 150,200 0,0`, { highway: 'pedestrian', area: 'yes' });
  assert.equal(await isLinkUsed([square]), true);
});

test('a pedestrian square mapped as a multipolygon connects the ways that meet it', async () => {
  const square = createMultipolygon(
    { outer: [LINK, '0,0 150,200 300,0'] },
    { highway: 'pedestrian' },
  );
  assert.equal(await isLinkUsed([square]), true);
});

const SHORT_STEPS = [
  createStreet('0,0 110,0'),
  createWay('110,0 150,0 190,0', { highway: 'steps' }),
  createStreet('190,0 300,0'),
  DETOUR,
];

test('a walk takes steps that save a detour and discloses them', async () => {
  const [route] = await findRoutesAcross(SHORT_STEPS);
  assert.equal(route.hasStairs, true);
});

test('a jog takes the detour around the same steps', async () => {
  assert.equal(await isLinkUsed(SHORT_STEPS, { mode: 'jog' }), false);
});

test('avoidStairs takes the detour around steps', async () => {
  assert.equal(await isLinkUsed(SHORT_STEPS, { avoidStairs: true }), false);
});

test('avoidStairs finds no route where only steps connect', async () => {
  const steps = createWay(LINK, { highway: 'steps' });
  await assert.rejects(findRoutesAcross([steps], { avoidStairs: true }), NO_ROUTE);
});

const createRingWithRoad = (tags) => [
  createStreet('500,0 0,0 0,500 500,500'),
  createWay('500,500 500,0', tags),
  createStreet('0,0 -1500,0'),
];

test('a quiet out-and-back replaces a loop along an untagged trunk road', async () => {
  const routes = await findRoutes(createRingWithRoad({ highway: 'trunk' }), {
    targetDistanceM: 2000,
  });
  assert.deepEqual(
    routes.map(({ routeType, majorRoadShare }) => [routeType, majorRoadShare]),
    [['outAndBack', 0]],
  );
});

test('a loop may follow a trunk road that has a sidewalk', async () => {
  const [route] = await findRoutes(createRingWithRoad({ highway: 'trunk', sidewalk: 'left' }), {
    targetDistanceM: 2000,
  });
  assert.equal(route.routeType, 'loop');
});
