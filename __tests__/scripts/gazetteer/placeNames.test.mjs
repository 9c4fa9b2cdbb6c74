import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createNode,
  createSearchFixture,
  createStreet,
  createWay,
  getOffsetPosition,
  SALTO,
  searchNames,
  SEATTLE,
} from '../../functions/search/searchFixture.mjs';

const STREET_SPELLINGS = [
  ['Northeast 45th Street', 'NE 45th St'],
  ['Saint Johns Road', 'st johns rd'],
  ['Bulevar General Rivera', 'bvar. gral. rivera'],
  ['José Ellauri', 'calle ellauri'],
  ["O'Farrell Street", 'o farrell'],
  ['Hauptstraße', 'haupt str.'],
  ['Bergheimer Straße', 'bergheimerstrasse'],
  ['Martin Luther King Way', 'm l k way'],
  ['Route66', 'route66'],
  ['Biltstraat', 'bilt straat'],
  ['Avenida Paulista', 'rua paulista'],
  ['Königstuhlweg', 'koenigstuhlweg'],
  ['Pine Street', '1200 Pine St, Seattle, WA 98101, USA'],
  ['Kurfürsten-Anlage', 'kurfürstenanlage'],
  ['Martin Miller Way', 'm martin way'],
  ['24th Street', '24 st'],
  ['Francisco Bartolomé Hidalgo', 'francisco bartolome hidlago'],
  ['3rd Avenue', 'third ave'],
  ['12th Avenue', 'twelfth ave'],
  ['45th Street', 'forty-fifth st'],
  ['45th Street', 'fortyfifth st'],
  ['125th Street', 'one hundred and twenty fifth street'],
  ['110th Street', 'hundred tenth st'],
  ['Twenty-First Street', '21st st'],
  ['Twenty-First Street', 'twenty first'],
  ['Twenty-First Street', 'twenty fi'],
  ['18 de Julio', 'dieciocho de julio'],
  ['1º de Mayo', 'primero de mayo'],
  ['Primero de Mayo', '1º de mayo'],
  ['11ª Avenida', 'undécima avenida'],
  ['Treinta y Tres', '33'],
  ['17e Avenue', 'dix-septième avenue'],
];

for (const [name, query] of STREET_SPELLINGS) {
  test(`"${query}" finds the street ${name}`, async () => {
    assert.deepEqual(await searchNames([createStreet(name)], query), [name]);
  });
}

test('a compound ordinal does not find the street of its last word', async () => {
  assert.deepEqual(await searchNames([createStreet('1st Street')], 'twenty first st'), []);
});

test('a number does not find the streets whose numbers start with it', async () => {
  const features = [createStreet('Calle 1'), createStreet('Calle 12')];
  assert.deepEqual(await searchNames(features, 'calle 1'), ['Calle 1']);
});

test('the ways of one street in one suburb are one result', async () => {
  const features = [
    createStreet('Pine Street'),
    createStreet('Pine Street', [getOffsetPosition(0.003)]),
  ];
  assert.deepEqual(await searchNames(features, 'pine'), ['Pine Street']);
});

test('a street that is also mapped with an abbreviation is one result', async () => {
  const features = [createStreet('Pine Street'), createStreet('Pine St')];
  assert.equal((await searchNames(features, 'pine')).length, 1);
});

test('a street across a tile boundary is one result', async () => {
  const street = createStreet('Pine Street', [SEATTLE, getOffsetPosition(-0.05)]);
  assert.deepEqual(await searchNames([street], 'pine'), ['Pine Street']);
});

test('a suburb ranks before a park, and a park before a cafe', async () => {
  const features = [
    createNode({ amenity: 'cafe', name: 'Fremont Coffee' }),
    createNode({ leisure: 'park', name: 'Fremont Green' }),
    createNode({ place: 'suburb', name: 'Upper Fremont' }),
  ];
  assert.deepEqual(await searchNames(features, 'fremont'), [
    'Upper Fremont',
    'Fremont Green',
    'Fremont Coffee',
  ]);
});

test('a name without its type finds the park before the side street', async () => {
  const features = [
    createStreet('Dolores Street'),
    createNode({ leisure: 'park', name: 'Dolores Park' }),
  ];
  assert.deepEqual(await searchNames(features, 'dolores'), ['Dolores Park', 'Dolores Street']);
});

test('the first word of "Colonia del Sacramento" finds the town before a street', async () => {
  const features = [
    createStreet('Colonia'),
    createNode({ place: 'town', name: 'Colonia del Sacramento' }),
  ];
  assert.deepEqual(await searchNames(features, 'colonia'), ['Colonia del Sacramento', 'Colonia']);
});

test('the first word of the town "Parque del Plata" finds a park first', async () => {
  const features = [
    createNode({ leisure: 'park', name: 'Parque Solari' }, SALTO),
    createNode({ place: 'town', name: 'Parque del Plata' }, getOffsetPosition(0.1, 0, SALTO)),
  ];
  assert.equal((await searchNames(features, 'parque', SALTO))[0], 'Parque Solari');
});

test('a title that is not typed costs a street less than a first name does', async () => {
  const features = [createStreet('Diego Rivera'), createStreet('General Rivera')];
  assert.deepEqual(await searchNames(features, 'rivera'), ['General Rivera', 'Diego Rivera']);
});

test('a compound park name is found as two words', async () => {
  const park = createNode({ leisure: 'park', name: 'Wilhelminapark' });
  assert.deepEqual(await searchNames([park], 'wilhelmina park'), ['Wilhelminapark']);
});

test('a translated name finds the place under its local name', async () => {
  const park = createNode({ leisure: 'park', name: 'Green Lake', 'name:zh': '绿湖' });
  assert.deepEqual(await searchNames([park], '绿湖'), ['Green Lake']);
});

test('a motorway is not a result', async () => {
  const motorway = createWay({ highway: 'motorway', name: 'Pine' }, [SEATTLE]);
  assert.deepEqual(await searchNames([motorway], 'pine'), []);
});

async function findRegion(region, q) {
  const { searchPlace } = await createSearchFixture({ regions: [region] });
  return (await searchPlace({ q })).places[0];
}

test('a region far from every city is found by its name', async () => {
  const region = { name: 'Bouvet Island', lat: -54.42, lon: 3.36 };
  assert.equal((await findRegion(region, 'bouvet')).name, 'Bouvet Island');
});

test('a region that is a country is not described by the state at its centre', async () => {
  assert.equal((await findRegion({ name: 'Uruguay', ...SALTO }, 'uruguay')).description, '');
});
