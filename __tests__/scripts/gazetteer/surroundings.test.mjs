import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createAddress,
  createNode,
  createStreet,
  getOffsetPosition,
  HEIDELBERG,
  searchFeatures,
} from '../../functions/search/searchFixture.mjs';

/** Heidelberg's outskirts end 9 km, or 0.08 degrees, north of its centre. */
const getPosition = (latOffset) => getOffsetPosition(latOffset, 0, HEIDELBERG);
const createSettlement = (place, name, latOffset) =>
  createNode({ place, name }, getPosition(latOffset));
const createTownAddress = (townName, latOffset) =>
  createAddress('1', 'Feldweg', getPosition(latOffset), { 'addr:city': townName });

async function describeStreet(latOffset, features = []) {
  const street = createStreet('Lindenweg', [getPosition(latOffset)]);
  return (await searchFeatures([street, ...features], 'lindenweg'))[0].description;
}

test('a street is described by its nearest suburb and its town', async () => {
  const suburbs = [
    createSettlement('suburb', 'Altstadt', 0),
    createSettlement('suburb', 'Neuenheim', 0.015),
  ];
  assert.equal(await describeStreet(0.01, suburbs), 'Neuenheim, Heidelberg');
});

test('a street beyond the outskirts is described as near the town', async () => {
  assert.equal(await describeStreet(0.15), 'Near Heidelberg, Baden-Wurttemberg');
});

test('a street in a mapped village is not described by the city next to it', async () => {
  const village = createSettlement('village', 'Altenbach', 0.05);
  assert.equal(await describeStreet(0.051, [village]), 'Altenbach, Baden-Wurttemberg');
});

test('the town of a nearby address decides over distance', async () => {
  const features = [
    createSettlement('village', 'Dossenheim', 0.04),
    createTownAddress('Dossenheim', 0.021),
  ];
  assert.equal(await describeStreet(0.02, features), 'Dossenheim, Baden-Wurttemberg');
});

test('an unknown town on one address is ignored', async () => {
  const address = createTownAddress('Heidleberg', 0.021);
  assert.equal(await describeStreet(0.02, [address]), 'Heidelberg, Baden-Wurttemberg');
});

test('an unknown town on 20 addresses is used', async () => {
  const addresses = Array.from({ length: 20 }, () => createTownAddress('Neustadt', 0.021));
  assert.equal(await describeStreet(0.02, addresses), 'Neustadt, Baden-Wurttemberg');
});

test('a village next to a city is not the suburb of a street in that city', async () => {
  const village = createSettlement('village', 'Dossenheim', 0.035);
  assert.equal(await describeStreet(0.02, [village]), 'Heidelberg, Baden-Wurttemberg');
});

test('"street, suburb" puts the section in that suburb before the section next to it', async () => {
  const features = [
    createSettlement('suburb', 'Altstadt', 0),
    createSettlement('suburb', 'Neuenheim', 0.015),
    { ...createStreet('Lindenweg', [getPosition(0)]), sizeM: 1000 },
    createStreet('Lindenweg', [getPosition(0.015)]),
  ];
  const [street] = await searchFeatures(features, 'lindenweg, neuenheim');
  assert.equal(street.description, 'Neuenheim, Heidelberg');
});

test('a rural street is described by a town in its own country before a nearer one abroad', async () => {
  const features = [
    createStreet('Camino Viejo', [{ lat: -31.1, lon: -57.6 }]),
    createNode({ place: 'town', name: 'Federación' }, { lat: -31, lon: -58.03 }),
  ];
  const [street] = await searchFeatures(features, 'camino viejo');
  assert.equal(street.description, 'Near Salto, Uruguay');
});

test('a position is described by a place just across a tile boundary', async () => {
  const suburb = createNode({ place: 'suburb', name: 'Weststadt' }, { lat: 49.401, lon: 8.68 });
  const [place] = await searchFeatures([suburb], '49.399, 8.68');
  assert.equal(place.description, 'Weststadt, Heidelberg');
});
