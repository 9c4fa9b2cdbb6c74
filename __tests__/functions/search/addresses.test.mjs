import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  ARTIGAS,
  createAddress,
  createNode,
  createStreet,
  findFirstLabel,
  getOffsetPosition,
  HEIDELBERG,
  SALTO,
  SCHAAN,
  searchFeatures,
  searchNames,
  SEATTLE,
} from './searchFixture.mjs';

const PINE_STREET = [
  createStreet('Pine Street'),
  createAddress('900', 'Pine Street', getOffsetPosition(-0.008, 0.002)),
  createAddress('100', 'Pine Street', getOffsetPosition(0.004)),
];

test('a mapped house number resolves to its position', async () => {
  const [{ name, lat, lon }] = await searchFeatures(PINE_STREET, 'pine st 900');
  assert.deepEqual({ name, lat, lon }, { name: '900 Pine Street', lat: 47.612, lon: -122.328 });
});

test('an unmapped house number resolves to a mapped one 100 away, under that number', async () => {
  assert.deepEqual(await searchNames(PINE_STREET, '200 pine st'), ['100 Pine Street']);
});

test('a house number 101 from every mapped one resolves to the street', async () => {
  assert.deepEqual(await searchNames(PINE_STREET, '201 pine st'), ['Pine Street']);
});

test('the exact number ranks before the next one on a longer section in another tile', async () => {
  const southPosition = getOffsetPosition(-0.03);
  const features = [
    ...PINE_STREET,
    { ...createStreet('Pine Street', [southPosition]), sizeM: 2000 },
    createAddress('901', 'Pine Street', southPosition),
  ];
  assert.deepEqual(await searchNames(features, '900 pine st'), ['900 Pine Street']);
});

test('each number of a mapped list is an address', async () => {
  const address = createAddress('12,14', 'Pine Street');
  assert.deepEqual(await searchNames([address], '14 pine st'), ['14 Pine Street']);
});

test('a German address has the house number last', async () => {
  const address = createAddress('12a', 'Hauptstraße', HEIDELBERG);
  assert.deepEqual(await searchNames([address], 'hauptstr 12a'), ['Hauptstraße 12']);
});

for (const query of [
  '900 Pine St #100',
  'Apt. 100, 900 Pine St',
  '900 Pine St Ste 100',
  '900 Pine St Apt B',
  'Fl 4, 900 Pine St',
  '900, Pine St',
  'Pine St Nº 900',
]) {
  test(`"${query}" finds house number 900`, async () => {
    assert.deepEqual(await searchNames(PINE_STREET, query), ['900 Pine Street']);
  });
}

// Salto and Artigas are each a town, a state and a street. Belén is a town in the state of Salto.
const BELEN = getOffsetPosition(0.3, 0, SALTO);
const SALTO_STREET_IN_ARTIGAS = createAddress('1234', 'Salto', ARTIGAS);
const NAMESAKE_STREETS = [
  createAddress('1230', 'José Gervasio Artigas', SALTO),
  createNode({ place: 'suburb', name: 'Artigas' }, getOffsetPosition(0.04, 0, SALTO)),
  createNode({ place: 'town', name: 'Belén' }, BELEN),
  createAddress('1234', 'Artigas', BELEN),
  SALTO_STREET_IN_ARTIGAS,
];

for (const query of [
  'artigas 1234, salto',
  'artigas 1234 salto',
  'Salto, Artigas 1234',
  'Artigas, 1234, 50000 Salto, Uruguay',
  'Artigas 1234\nSalto',
]) {
  test(`${JSON.stringify(query)} finds the address in the town of Salto`, async () => {
    assert.equal(
      await findFirstLabel(NAMESAKE_STREETS, query),
      'José Gervasio Artigas 1230 (Salto, Uruguay)',
    );
  });
}

test('a named town outweighs the bias position', async () => {
  assert.equal(
    await findFirstLabel(NAMESAKE_STREETS, 'artigas 1234 salto', ARTIGAS),
    'José Gervasio Artigas 1230 (Salto, Uruguay)',
  );
});

test('an address in an uncovered town finds the town, not a street named after it', async () => {
  assert.equal(
    await findFirstLabel([SALTO_STREET_IN_ARTIGAS], 'artigas 1234, salto', ARTIGAS),
    'Salto (Uruguay)',
  );
});

test('an address in an uncovered town finds the town, not the street of a larger one nearby', async () => {
  assert.deepEqual(await searchNames(PINE_STREET, '900 pine st, bellevue'), ['Bellevue']);
});

test('an address in a small town is found by the name of the city around it', async () => {
  const position = getOffsetPosition(0.07);
  const features = [
    createNode({ place: 'town', name: 'Shoreline' }, position),
    createAddress('12', 'Pine Street', position),
  ];
  assert.deepEqual(await searchNames(features, '12 pine st, seattle'), ['12 Pine Street']);
});

test('an uncovered town is not read as a typo of a covered suburb', async () => {
  const features = [createNode({ place: 'suburb', name: 'Santo' }), createAddress('12', 'Rivera')];
  assert.equal(await findFirstLabel(features, 'rivera 12, salto'), 'Salto (Uruguay)');
});

test('an address is found by its postal town', async () => {
  const address = createAddress('12', 'Pine Street', SEATTLE, { 'addr:city': 'Highlandtown' });
  assert.deepEqual(await searchNames([address], '12 pine st, highlandtown'), ['12 Pine Street']);
});

test('an address is found on a street whose name has only generic words', async () => {
  const address = createAddress('12', 'Crescent Road');
  assert.deepEqual(await searchNames([address], '12 Crescent Road, Seattle'), ['12 Crescent Road']);
});

test('a suburb that is named like a street can precede an address', async () => {
  const features = [...PINE_STREET, createNode({ place: 'suburb', name: 'Silver Terrace' })];
  assert.deepEqual(await searchNames(features, 'Silver Terrace, 900 Pine St'), ['900 Pine Street']);
});

test("the number in a suburb's name is not read as the house number", async () => {
  const features = [...PINE_STREET, createNode({ place: 'suburb', name: '6 de Diciembre' })];
  assert.deepEqual(await searchNames(features, '6 de diciembre pine st 900'), ['900 Pine Street']);
});

const VADUZ = getOffsetPosition(-0.03, 0, SCHAAN);
const LANDSTRASSE = [
  createNode({ place: 'town', name: 'Vaduz' }, VADUZ),
  createAddress('11', 'Landstrasse', VADUZ, { 'addr:postcode': '9490' }),
  createAddress('11', 'Landstrasse', SCHAAN, { 'addr:postcode': '9494' }),
  createStreet('Flurweg', [SCHAAN]),
];

for (const query of [
  'Landstr. 11, 9494 Schaan',
  'Landstr. 11, FL-9494 Schaan',
  'Landstr. 11 FL–9494 Schaan',
  'Landstr. 11, FL 9494 Schaan',
  'landstr 11, fl9494 schaan',
  'Landstr. 11, Schaan LI-9494',
  '9494 Schaan, Landstr. 11',
  'Landstrasse 11, 9494',
  'Landstrasse11 Schaan',
]) {
  test(`"${query}" finds the address in Schaan`, async () => {
    assert.equal(
      await findFirstLabel(LANDSTRASSE, query),
      'Landstrasse 11 (Schaan, Liechtenstein)',
    );
  });
}

for (const query of [
  '9494',
  'FL-9494',
  'PLZ 9494',
  '9494 Schaan',
  'FL-9494 Schaan',
  'Schaan, 9494',
]) {
  test(`"${query}" finds the postal code`, async () => {
    assert.equal(await findFirstLabel(LANDSTRASSE, query), '9494 (Schaan, Liechtenstein)');
  });
}

for (const query of [
  'Landstr. 11, FL-9494 Schaan',
  'Landstr. 11 FL-9494 Schaan',
  'FL-9494 Schaan',
]) {
  test(`"${query}" finds the town where it is not covered`, async () => {
    assert.equal(await findFirstLabel([], query), 'Schaan (Liechtenstein)');
  });
}

const POSTAL_CODE_CASES = [
  ['SW1A 2AA', 'sw1a2aa', 'SW1A 2AA'],
  ['SW1A 2AA', 'sw1a 2aa', 'SW1A 2AA'],
  ['SW1A 2AA', 'sw1a', 'SW1A'],
  ['1012 LG', '1012 lg', '1012 LG'],
  ['98101-1234', '98101', '98101'],
  ['98101', '98101-1234', '98101'],
  ['11300', '11.300', '11300'],
  ['98101', '981', '98101'],
  ['98101;98102', '98102', '98102'],
  ['LV-1010', 'LV-1010', '1010'],
];

for (const [tagValue, query, expectedName] of POSTAL_CODE_CASES) {
  test(`"${query}" finds the postal code that is mapped as "${tagValue}"`, async () => {
    const feature = createNode({ 'addr:postcode': tagValue });
    assert.equal((await searchNames([feature], query))[0], expectedName);
  });
}

test('a country prefix chooses between two countries with the same postal code', async () => {
  const features = [HEIDELBERG, SEATTLE].map((position) =>
    createNode({ 'addr:postcode': '98101' }, position),
  );
  assert.equal(
    await findFirstLabel(features, 'DE-98101', SEATTLE),
    '98101 (Heidelberg, Baden-Wurttemberg)',
  );
});

test("a street's postal code is not read as its house number", async () => {
  const address = createAddress('3010', 'Pine Street', SEATTLE, { 'addr:postcode': '3000' });
  assert.deepEqual(await searchNames([address], 'pine st 3000'), ['Pine Street']);
});

test('a house number is not read as the start of a postal code', async () => {
  const address = createAddress('500', 'Salto', SALTO, { 'addr:postcode': '50000' });
  assert.deepEqual(await searchNames([address], 'salto 500'), ['Salto 500']);
});

test('a town with a postal code after it ranks before a street of its name', async () => {
  assert.equal(
    await findFirstLabel([createStreet('Salto Street')], 'salto 5000'),
    'Salto (Uruguay)',
  );
});

test('a letter does not find the postal codes that start with it', async () => {
  assert.deepEqual(await searchNames([createNode({ 'addr:postcode': 'D02' })], 'd'), []);
});

test('a postal code in two tiles is one result, where most of its features are', async () => {
  const features = [-0.1, 0, 0].map((latOffset) =>
    createNode({ 'addr:postcode': '98101' }, getOffsetPosition(latOffset)),
  );
  const suburb = createNode({ place: 'suburb', name: 'Capitol Hill' });
  const places = await searchFeatures([...features, suburb], '98101', getOffsetPosition(-0.1));
  assert.deepEqual(
    places.map(({ lat }) => lat),
    [47.62],
  );
});
