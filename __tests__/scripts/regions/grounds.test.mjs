import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMultipolygon, createWay } from './testExtract.mjs';
import {
  AREA_AROUND_LINK,
  DETOUR,
  findRoutesAcross,
  formatTags,
  isLinkUsed,
  LINK,
  NO_ROUTE,
} from './linkScenario.mjs';

const FOOTWAY = { highway: 'footway' };
const createLinkInside = (areaTags, wayTags = FOOTWAY) => [
  createWay(AREA_AROUND_LINK, areaTags),
  createWay(LINK, wayTags),
];

for (const [areaTags, wayTags] of [
  [{ landuse: 'military' }, { highway: 'track' }],
  [{ landuse: 'military' }, { highway: 'residential' }],
  [{ military: 'danger_area' }, { highway: 'path' }],
  [{ aeroway: 'aerodrome' }, { highway: 'service' }],
  [{ amenity: 'prison' }, FOOTWAY],
  [{ tourism: 'zoo' }, FOOTWAY],
  [{ tourism: 'theme_park' }, { highway: 'pedestrian' }],
  [{ leisure: 'water_park' }, FOOTWAY],
  [{ leisure: 'garden', fee: 'yes' }, FOOTWAY],
  [{ leisure: 'park', access: 'private' }, FOOTWAY],
  [{ tourism: 'camp_site', access: 'customers' }, { highway: 'service' }],
  [{ landuse: 'residential', access: 'private' }, { highway: 'residential' }],
  [{ military: 'ammunition' }, FOOTWAY],
  [{ landuse: 'military' }, { highway: 'service', access: 'destination' }],
  [{ leisure: 'garden', fee: '5 EUR' }, FOOTWAY],
  [{ leisure: 'garden', charge: '5 EUR' }, FOOTWAY],
  [{ leisure: 'golf_course', access: 'private' }, FOOTWAY],
  [{ boundary: 'protected_area', access: 'no' }, FOOTWAY],
  [{ barrier: 'fence', access: 'private' }, FOOTWAY],
  [{ place: 'neighbourhood', access: 'private' }, { highway: 'residential' }],
  [{ highway: 'service', area: 'yes', landuse: 'depot', access: 'private' }, FOOTWAY],
  [{ power: 'plant' }, { highway: 'service' }],
  [{ landuse: 'quarry' }, { highway: 'track' }],
]) {
  test(`${formatTags(wayTags)} inside ${formatTags(areaTags)} is excluded`, async () => {
    await assert.rejects(findRoutesAcross(createLinkInside(areaTags, wayTags)), NO_ROUTE);
  });
}

for (const [areaTags, wayTags] of [
  [{ landuse: 'military' }, { highway: 'track', foot: 'yes' }],
  [{ landuse: 'military' }, { highway: 'tertiary' }],
  [{ tourism: 'zoo', fee: 'no' }, FOOTWAY],
  [{ leisure: 'nature_reserve', fee: 'yes' }, { highway: 'residential' }],
  [{ tourism: 'zoo', fee: 'donation' }, FOOTWAY],
  [{ landuse: 'military', access: 'yes' }, FOOTWAY],
  [{ military: 'bunker', historic: 'yes' }, FOOTWAY],
  [{ leisure: 'golf_course', fee: 'yes' }, FOOTWAY],
  [
    { landuse: 'railway', access: 'no' },
    { highway: 'footway', bridge: 'yes' },
  ],
  [{ aeroway: 'aerodrome' }, { highway: 'footway', tunnel: 'yes' }],
  [{ leisure: 'outdoor_seating', access: 'customers' }, { highway: 'pedestrian' }],
  [{ military: 'office', building: 'yes' }, FOOTWAY],
  [{ leisure: 'garden', fee: 'unknown' }, FOOTWAY],
  [{ leisure: 'marina', fee: 'yes' }, FOOTWAY],
  [{ amenity: 'parking', fee: 'yes' }, FOOTWAY],
  [{ tourism: 'museum', building: 'yes', fee: 'yes' }, FOOTWAY],
  [{ tourism: 'zoo' }, { highway: 'footway', footway: 'sidewalk', foot: 'designated' }],
]) {
  test(`${formatTags(wayTags)} inside ${formatTags(areaTags)} stays walkable`, async () => {
    assert.equal(await isLinkUsed(createLinkInside(areaTags, wayTags)), true);
  });
}

test('closed grounds mapped as a multipolygon exclude the ways inside', async () => {
  const outer = ['20,-50 280,-50 280,50', '20,-50 20,50 280,50'];
  const base = createMultipolygon({ outer }, { landuse: 'military' });
  await assert.rejects(findRoutesAcross([base, createWay(LINK, FOOTWAY)]), NO_ROUTE);
});

test('closed grounds whose outline the extract cuts exclude the ways inside', async () => {
  const base = createWay('20,-50 280,-50 280,20 ? ? 20,20 20,-50', { landuse: 'military' });
  await assert.rejects(findRoutesAcross([base, createWay(LINK, FOOTWAY)]), NO_ROUTE);
});

test('a way in a hole of closed grounds that span four tiles stays walkable', async () => {
  const outer = ['-5000,-5000 5000,-5000 5000,5000 -5000,5000 -5000,-5000'];
  const inner = ['-1500,-300 1800,-300 1800,300 -1500,300 -1500,-300'];
  const base = createMultipolygon({ outer, inner }, { landuse: 'military' });
  assert.equal(await isLinkUsed([base, createWay(LINK, FOOTWAY)]), true);
});

test('a way along the fence of closed grounds stays walkable', async () => {
  const zoo = createWay('0,-2 300,-2 300,200 0,200 0,-2', { tourism: 'zoo' });
  assert.equal(await isLinkUsed([zoo, createWay(LINK, FOOTWAY)]), true);
});

test('a way inside a golf course loses to a detour', async () => {
  assert.equal(await isLinkUsed([...createLinkInside({ leisure: 'golf_course' }), DETOUR]), false);
});

test('a cart path with no mapped course loses to a detour', async () => {
  assert.equal(
    await isLinkUsed([createWay(LINK, { highway: 'path', golf: 'cartpath' }), DETOUR]),
    false,
  );
});

test('a public footpath across a golf course is preferred to a detour', async () => {
  const elements = createLinkInside(
    { leisure: 'golf_course' },
    { highway: 'path', foot: 'designated' },
  );
  assert.equal(await isLinkUsed([...elements, DETOUR]), true);
});
