import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createAddress,
  createNode,
  createStreet,
  findFirstLabel,
  getOffsetPosition,
  SALTO,
  searchNames,
  SEATTLE,
} from './searchFixture.mjs';

const NAMESAKE_ADDRESSES = [SEATTLE, SALTO].map((position) =>
  createAddress('12', 'Rivera', position),
);

for (const query of [
  'Rivera 12, Edificio Sol, Salto',
  'rivera 12 edificio sol salto',
  'rivera 12, ciudad de salto',
]) {
  test(`"${query}" finds the address in Salto`, async () => {
    assert.equal(
      await findFirstLabel(NAMESAKE_ADDRESSES, query, SEATTLE),
      'Rivera 12 (Salto, Uruguay)',
    );
  });
}

test('an address with an unknown word is found 8 km from the centre of its city', async () => {
  const address = createAddress('12', 'Pine Street', getOffsetPosition(0.07));
  assert.equal((await searchNames([address], '12 pine st, rear, seattle'))[0], '12 Pine Street');
});

test('an unknown word after the house number is ignored', async () => {
  assert.equal(
    await findFirstLabel(NAMESAKE_ADDRESSES, 'rivera 12 fondo', SALTO),
    'Rivera 12 (Salto, Uruguay)',
  );
});

test('an address without commas in an uncovered town finds only the town', async () => {
  assert.deepEqual(await searchNames(NAMESAKE_ADDRESSES, '12 rivera heidelberg'), ['Heidelberg']);
});

test('an uncovered address on a street that is named after a town does not find that town', async () => {
  assert.deepEqual(await searchNames([], 'artigas 1234, heidelberg'), ['Heidelberg']);
});

const PARK = createNode({ leisure: 'park', name: 'Central Park' });

test('a park in an uncovered town finds the town, not a namesake elsewhere', async () => {
  assert.deepEqual(await searchNames([PARK], 'central park, heidelberg'), ['Heidelberg']);
});

test('a park with the name of a suburb 4 km away finds the park', async () => {
  const suburb = createNode({ place: 'suburb', name: 'Fremont' }, getOffsetPosition(0.036));
  assert.deepEqual(await searchNames([PARK, suburb], 'central park, fremont'), [
    'Central Park',
    'Fremont',
  ]);
});

test('a park with a house number finds the park', async () => {
  assert.deepEqual(await searchNames([PARK], 'central park 12'), ['Central Park']);
});

test('an unknown place on a street finds the street', async () => {
  assert.deepEqual(await searchNames([createStreet('Pine Street')], 'my gym, pine st'), [
    'Pine Street',
  ]);
});

test('an address in an uncovered town finds the town, not a street with its name and label', async () => {
  const features = [createStreet('Salto'), createNode({ place: 'suburb', name: 'Ciudad de Oro' })];
  assert.equal(await findFirstLabel(features, 'rivera 12, ciudad de salto'), 'Salto (Uruguay)');
});

test('an address is not read as a landmark without its number', async () => {
  const church = createNode({ amenity: 'place_of_worship', name: 'St Pine of Heidelberg' });
  assert.deepEqual(await searchNames([church], '12 pine st heidelberg'), ['Heidelberg']);
});
