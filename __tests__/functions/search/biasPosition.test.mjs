import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  ARTIGAS,
  createAddress,
  createNode,
  createSearchFixture,
  createStreet,
  findFirstLabel,
  getOffsetPosition,
  HEIDELBERG,
  SALTO,
  searchNames,
  SEATTLE,
} from './searchFixture.mjs';

const NAMESAKE_PARKS = [SEATTLE, SALTO].map((position) =>
  createNode({ leisure: 'park', name: 'Solari' }, position),
);

test('without biasPosition the namesake in the larger city ranks first', async () => {
  assert.equal(
    await findFirstLabel(NAMESAKE_PARKS, 'solari', null),
    'Solari (Seattle, Washington)',
  );
});

test('the namesake near biasPosition ranks first', async () => {
  assert.equal(await findFirstLabel(NAMESAKE_PARKS, 'solari', SALTO), 'Solari (Salto, Uruguay)');
});

test('a place far from biasPosition is still found', async () => {
  assert.deepEqual(await searchNames([createStreet('Pine Street')], 'pine', SALTO), [
    'Pine Street',
  ]);
});

test('a large distant city ranks before a street of its name 20 km away', async () => {
  const street = createStreet('Seattle', [getOffsetPosition(0.18, 0, SALTO)]);
  assert.equal(
    await findFirstLabel([street], 'seattle', SALTO),
    'Seattle (Washington, United States)',
  );
});

test('a street type alone finds the nearest street of that type', async () => {
  const features = [
    createStreet('Rambla República del Perú', [SALTO]),
    createStreet('Rambla', [getOffsetPosition(0.03, 0, SALTO)]),
    createNode({ place: 'town', name: 'La Rambla' }, HEIDELBERG),
  ];
  assert.deepEqual(await searchNames(features, 'rambla', SALTO), [
    'Rambla República del Perú',
    'Rambla',
    'La Rambla',
  ]);
});

const HOSPITALS = [
  createNode({ amenity: 'hospital', name: 'Hospital Regional Norte' }, SALTO),
  createNode({ place: 'neighbourhood', name: 'Barrio Hospital' }, ARTIGAS),
];

test('one word finds a nearby place with it in its name before a distant suburb of that name', async () => {
  assert.deepEqual(await searchNames(HOSPITALS, 'hospital', SALTO), [
    'Hospital Regional Norte',
    'Barrio Hospital',
  ]);
});

test('among nearby places, one word finds the whole name first', async () => {
  const features = [
    createStreet('Colonia Suiza', [SALTO]),
    createStreet('Colonia', [getOffsetPosition(0.005, 0, SALTO)]),
  ];
  assert.deepEqual(await searchNames(features, 'colonia', SALTO), ['Colonia', 'Colonia Suiza']);
});

test('an address on the named street ranks before a nearer one on a street with a longer name', async () => {
  const features = [
    createAddress('12', 'Ferreira Artigas', SALTO),
    createAddress('12', 'Artigas', getOffsetPosition(0.03, 0, SALTO)),
  ];
  assert.equal((await searchNames(features, 'artigas 12', SALTO))[0], 'Artigas 12');
});

test('one letter finds only nearby places from a covered position', async () => {
  assert.deepEqual(await searchNames(HOSPITALS, 'h', SALTO), ['Hospital Regional Norte']);
});

test('a house number and one letter find only nearby addresses', async () => {
  const features = [createAddress('26', 'Diego', SALTO), createAddress('26', 'Denny Way')];
  assert.deepEqual(await searchNames(features, '26 d', SALTO), ['Diego 26']);
});

test('one letter finds only cities from an uncovered position', async () => {
  assert.deepEqual(await searchNames(HOSPITALS, 'h', SEATTLE), ['Heidelberg']);
});

test('a link that searches near a position outweighs biasPosition', async () => {
  const link = 'https://maps.apple.com/?q=Solari&sll=-31.38,-57.96';
  assert.equal(await findFirstLabel(NAMESAKE_PARKS, link, SEATTLE), 'Solari (Salto, Uruguay)');
});

test('a blank query lists the regions nearest first', async () => {
  const regions = [
    { name: 'Heidelberg', ...HEIDELBERG },
    { name: 'Salto', ...SALTO },
  ];
  const { searchPlace } = await createSearchFixture({ regions });
  const { places } = await searchPlace({ q: '', biasPosition: SALTO });
  assert.deepEqual(
    places.map(({ name }) => name),
    ['Salto', 'Heidelberg'],
  );
});

/** A Main Street in each of 100 tiles along a parallel; the one at longitude -116.33 is in Troy. */
const createHundredTiles = () =>
  createSearchFixture({
    features: [
      ...Array.from({ length: 100 }, (_, index) =>
        createStreet('Main Street', [getOffsetPosition(0, index / 10)]),
      ),
      createNode({ place: 'town', name: 'Troy' }, getOffsetPosition(0, 6)),
    ],
  });

test('a name that is in 100 tiles loads at most 48 of them', async () => {
  const { searchPlace, loadedTileIds } = await createHundredTiles();
  await searchPlace({ q: 'main', biasPosition: getOffsetPosition(0, 6) });
  assert.ok(loadedTileIds.size <= 48, `loaded ${loadedTileIds.size} tiles`);
});

test('among 100 tiles with a name, the one at each biasPosition is found', async () => {
  const { searchPlace } = await createHundredTiles();
  for (const lon of [-120.33, -118.33, -115.33, -113.33]) {
    const { places } = await searchPlace({ q: 'mai', biasPosition: { lat: 47.62, lon } });
    assert.equal(places[0].lon, lon);
  }
});

test('among 100 tiles with a name, the one in the named town is found', async () => {
  const { searchPlace } = await createHundredTiles();
  const { places } = await searchPlace({ q: 'main st, troy', biasPosition: SEATTLE });
  assert.equal(places[0].lon, -116.33);
});

test('a tile that lacks one of the words is not loaded', async () => {
  const { searchPlace, loadedTileIds } = await createSearchFixture({
    features: [createStreet('Main Street')],
  });
  await searchPlace({ q: 'main zzz' });
  assert.equal(loadedTileIds.size, 0);
});

test('a street in a city is found among 30 tiles where its name is also the town', async () => {
  const townFeatures = Array.from({ length: 30 }, (_, index) => {
    const position = getOffsetPosition(0, -index / 10, SALTO);
    return [
      createNode({ place: 'village', name: 'Nueva Colonia Suiza del Norte' }, position),
      createStreet('Rivera', [position]),
    ];
  });
  assert.equal(
    await findFirstLabel([...townFeatures.flat(), createStreet('Colonia')], 'colonia'),
    'Colonia (Seattle, Washington)',
  );
});
