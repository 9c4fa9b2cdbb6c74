import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createAddress,
  createNode,
  createStreet,
  createWay,
  findFirstLabel,
  getOffsetPosition,
  SALTO,
  searchFeatures,
  searchNames,
  SEATTLE,
} from './searchFixture.mjs';

/** The first street runs north through `center`, and the second east from it. */
function createCorner(firstName, secondName, center = SEATTLE) {
  const getPosition = (latOffset, lonOffset) => getOffsetPosition(latOffset, lonOffset, center);
  return [
    createStreet(firstName, [getPosition(-0.002, 0), getPosition(-0.001, 0), center]),
    createStreet(secondName, [center, getPosition(0, 0.001), getPosition(0, 0.002)]),
  ];
}

const JULIO_AND_EJIDO = createCorner('Avenida 18 de Julio', 'Ejido');

const CORNER_QUERIES = [
  '18 de julio y ejido',
  '18 de julio and ejido',
  '18 de julio & ejido',
  '18 de julio&ejido',
  '18 de julio / ejido',
  'Av. 18 de Julio esq. Ejido',
  '18 de julio con ejido',
  '18 de julio entre ejido y yaguarón',
  'corner of 18 de julio and ejido',
  '18 de julio y ej',
  '18 de julio y ejdio',
];

for (const query of CORNER_QUERIES) {
  test(`"${query}" finds the corner`, async () => {
    const [{ name, lat, lon }] = await searchFeatures(JULIO_AND_EJIDO, query);
    assert.deepEqual(
      { name, lat, lon },
      { name: 'Avenida 18 de Julio & Ejido', lat: 47.62, lon: -122.33 },
    );
  });
}

const NAMESAKE_CORNERS = [...JULIO_AND_EJIDO, ...createCorner('18 de Julio', 'Ejido', SALTO)];

test('a corner in a large city ranks before its namesake in a town', async () => {
  assert.equal(
    await findFirstLabel(NAMESAKE_CORNERS, '18 de julio y ejido'),
    'Avenida 18 de Julio & Ejido (Seattle, Washington)',
  );
});

test('a corner near biasPosition ranks first', async () => {
  assert.equal(
    await findFirstLabel(NAMESAKE_CORNERS, '18 de julio y ejido', SALTO),
    '18 de Julio & Ejido (Salto, Uruguay)',
  );
});

test('a corner in the named town is the only one', async () => {
  assert.deepEqual(await searchNames(NAMESAKE_CORNERS, '18 de julio y ejido, salto', SEATTLE), [
    '18 de Julio & Ejido',
  ]);
});

test('streets whose names contain "y" have a corner', async () => {
  const features = createCorner('Treinta y Tres', 'Batlle y Ordóñez');
  assert.deepEqual(await searchNames(features, 'treinta y tres y batlle y ordoñez'), [
    'Treinta y Tres & Batlle y Ordóñez',
  ]);
});

test('a name that contains "y" is not read as a corner', async () => {
  const features = createCorner('Luis Batlle', 'Batlle y Ordóñez');
  assert.deepEqual(await searchNames(features, 'batlle y ordoñez'), ['Batlle y Ordóñez']);
});

test('a corner ranks before a suburb with the names of both streets', async () => {
  const features = [
    ...createCorner('Haight Street', 'Ashbury Street'),
    createNode({ place: 'suburb', name: 'Haight-Ashbury' }),
  ];
  assert.equal(
    (await searchNames(features, 'haight and ashbury'))[0],
    'Haight Street & Ashbury Street',
  );
});

test('streets that cross without a shared point give the first street', async () => {
  const features = [
    createStreet('Pine Street', [getOffsetPosition(-0.001), getOffsetPosition(0.001)]),
    createStreet('Aurora Bridge', [getOffsetPosition(0, -0.001), getOffsetPosition(0, 0.001)]),
  ];
  assert.deepEqual(await searchNames(features, 'pine and aurora'), ['Pine Street']);
});

test('streets that end at the two halves of a roundabout have a corner', async () => {
  const [north, east, south, west] = [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ].map(([row, column]) => getOffsetPosition(row / 5000, column / 5000));
  const roundaboutTags = { highway: 'primary', junction: 'roundabout' };
  const features = [
    createWay(roundaboutTags, [north, east, south]),
    createWay(roundaboutTags, [south, west, north]),
    createStreet('Pine', [east, getOffsetPosition(0, 0.002)]),
    createStreet('Pike', [west, getOffsetPosition(0, -0.002)]),
  ];
  assert.deepEqual(await searchNames(features, 'pine & pike'), ['Pine & Pike']);
});

test('a corner is found where the middle of one street is in another tile', async () => {
  const features = createCorner('Pine', 'Pike', { lat: 47.6005, lon: -122.33 });
  assert.deepEqual(await searchNames(features, 'pine & pike'), ['Pine & Pike']);
});

test('an address with a cross street finds the address', async () => {
  const features = [
    ...createCorner('Ejido', 'Soriano', SALTO),
    createAddress('1234', 'Ejido', SALTO),
  ];
  assert.deepEqual(await searchNames(features, 'ejido 1234 esq. soriano'), ['Ejido 1234']);
});

test('a street has no corner with itself', async () => {
  assert.deepEqual(await searchNames(JULIO_AND_EJIDO, 'ejido & ejido'), ['Ejido']);
});

test('a corner in an uncovered town finds the town', async () => {
  const cafe = createNode({ amenity: 'cafe', name: 'Pine & Pike' });
  assert.deepEqual(await searchNames([cafe], 'pine & pike, heidelberg'), ['Heidelberg']);
});
