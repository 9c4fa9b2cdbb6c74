import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createMultipolygon,
  createStreet,
  createWay,
  findRoutes,
} from '../../functions/routing/testRegion.mjs';

// Every test walks the street from 0,0 to 1000,0. AREA contains its first 470 m.
const AREA = '-100,-100 470,-100 470,100 -100,100 -100,-100';

async function measureShare(key, elements) {
  const [route] = await findRoutes([createStreet('0,0 1000,0 1200,0'), ...elements], {
    to: '1000,0',
  });
  return Math.round(route[key] * 20) / 20;
}
const measureGreenShare = (...elements) => measureShare('greenShare', elements);
const measureMajorRoadShare = (...elements) => measureShare('majorRoadShare', elements);

for (const tags of [
  { leisure: 'park' },
  { leisure: 'nature_reserve' },
  { landuse: 'grass' },
  { landuse: 'recreation_ground' },
  { natural: 'wood' },
  { natural: 'beach' },
]) {
  test(`greenShare counts the way in and within 30 m of ${JSON.stringify(tags)}`, async () => {
    assert.equal(await measureGreenShare(createWay(AREA, tags)), 0.5);
  });
}

for (const tags of [
  { landuse: 'cemetery' },
  { amenity: 'grave_yard', landuse: 'grass' },
  { leisure: 'golf_course' },
  { landuse: 'grass', golf: 'fairway' },
  { leisure: 'garden', access: 'private' },
  { leisure: 'garden', 'garden:type': 'residential' },
]) {
  test(`greenShare ignores ${JSON.stringify(tags)}`, async () => {
    assert.equal(await measureGreenShare(createWay(AREA, tags)), 0);
  });
}

test('greenShare ignores a wood inside a cemetery beside the street', async () => {
  const cemetery = createWay('0,10 500,10 500,300 0,300 0,10', { landuse: 'cemetery' });
  const wood = createWay('10,20 490,20 490,290 10,290 10,20', { natural: 'wood' });
  assert.equal(await measureGreenShare(cemetery, wood), 0);
});

test('greenShare ignores grass of less than 0.5 ha', async () => {
  assert.equal(
    await measureGreenShare(createWay('0,5 490,5 490,15 0,15 0,5', { landuse: 'grass' })),
    0,
  );
});

test('greenShare counts a multipolygon whose ring is several ways in either direction', async () => {
  const outer = ['-100,-100 470,-100 470,100', '-100,-100 -100,100 470,100'];
  assert.equal(await measureGreenShare(createMultipolygon({ outer }, { leisure: 'park' })), 0.5);
});

test('greenShare leaves out the hole of a multipolygon', async () => {
  const rings = { outer: [AREA], inner: ['70,-60 330,-60 330,60 70,60 70,-60'] };
  assert.equal(await measureGreenShare(createMultipolygon(rings, { leisure: 'park' })), 0.3);
});

for (const [description, element, expectedShare] of [
  ['a coastline 25 m away', createWay('0,25 1000,25', { natural: 'coastline' }), 1],
  ['a coastline 35 m away', createWay('0,35 1000,35', { natural: 'coastline' }), 0],
  ['a river', createWay('0,20 1000,20', { waterway: 'river' }), 1],
  ['a river in a culvert', createWay('0,20 1000,20', { waterway: 'river', tunnel: 'culvert' }), 0],
  ['a lake', createWay('0,20 1000,20 500,400 0,20', { natural: 'water' }), 1],
]) {
  test(`greenShare is ${expectedShare} along ${description}`, async () => {
    assert.equal(await measureGreenShare(element), expectedShare);
  });
}

test('greenShare is 0 in the interior of an island', async () => {
  const coast = createWay('-200,-200 1400,-200 1400,200 -200,200 -200,-200', {
    natural: 'coastline',
  });
  assert.equal(await measureGreenShare(coast), 0);
});

for (const [description, element, expectedShare] of [
  ['a motorway 45 m away', createWay('0,45 1000,45', { highway: 'motorway' }), 1],
  ['a motorway 55 m away', createWay('0,55 1000,55', { highway: 'motorway' }), 0],
  ['a motorway in a tunnel', createWay('0,9 1000,9', { highway: 'motorway', tunnel: 'yes' }), 0],
  ['a secondary road that it crosses', createWay('500,-99 500,99', { highway: 'secondary' }), 0.1],
  ['a tertiary road', createWay('0,20 900,20', { highway: 'tertiary' }), 0],
]) {
  test(`majorRoadShare is ${expectedShare} for ${description}`, async () => {
    assert.equal(await measureMajorRoadShare(element), expectedShare);
  });
}

test('greenShare is 0 on a peninsula in a lake that the extract has only in part', async () => {
  const outer = ['? -200,-200 1400,-200 1400,200 -200,200 ?'];
  assert.equal(await measureGreenShare(createMultipolygon({ outer }, { natural: 'water' })), 0);
});
