import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { createRegionStore } from '../../../functions/regions/regionStore.js';
import { createSearchPlace } from '../../../functions/search/searchPlace.js';
import { buildStaleRegions } from '../../../scripts/regions/buildStaleRegions.mjs';

const searchPlace = createSearchPlace({ regionStore: createRegionStore() });
const findPlaces = async (q, biasPosition) => (await searchPlace({ q, biasPosition })).places;
const findLabels = async (q) =>
  (await findPlaces(q)).map(({ name, description }) => `${name} (${description})`);

before(() => buildStaleRegions());

const POCITOS = 'Pocitos (Montevideo, Uruguay)';

const FIRST_RESULT_CASES = [
  ['a prefix', 'poci', POCITOS],
  ['a name in capitals with spaces around it', '  POCITOS ', POCITOS],
  ['a name with emoji', 'pocitos 🏃‍♀️', POCITOS],
  ['a name with a typo', 'pocitso', POCITOS],
  ['"suburb, city"', 'Pocitos, Montevideo', POCITOS],
  ['words in reverse order', 'montevideo pocitos', POCITOS],
  ['"suburb, country"', 'pocitos, mexico', 'Pocitos (Aguascalientes, Mexico)'],
  ['a name without its accent', 'malvin', 'Malvín (Montevideo, Uruguay)'],
  ['an abbreviated word', 'pta. carretas', 'Punta Carretas (Montevideo, Uruguay)'],
  ['a landmark', 'estadio centenario', 'Estadio Centenario (Parque Batlle, Montevideo)'],
  [
    'a station by its name alone',
    'tres cruces montevideo',
    'Terminal Tres Cruces (La Blanqueada, Montevideo)',
  ],
  ['"suburb, city" outside the regions', 'kreuzberg, berlin', 'Kreuzberg (Berlin, Germany)'],
  ['"city, region"', 'london, ontario', 'London (Ontario, Canada)'],
  ['"city, state code"', 'Portland, ME', 'Portland (Maine, United States)'],
  ['a state code that is also a word', 'lafayette, in', 'Lafayette (Indiana, United States)'],
  ['"city, country"', 'cordoba, spain', 'Córdoba (Andalusia, Spain)'],
  ['a country in its own language', 'cordoba españa', 'Córdoba (Andalusia, Spain)'],
  ['a city with a postal code', '69001 Lyon, France', 'Lyon (Auvergne-Rhône-Alpes, France)'],
  ['a city with an unknown qualifier', 'münchen, oberbayern', 'Munich (Bavaria, Germany)'],
  [
    'a city whose qualifier is a town elsewhere',
    'canterbury, kent',
    'Canterbury (England, United Kingdom)',
  ],
  [
    'the city of an uncovered park',
    'central park, new york',
    'New York City (New York, United States)',
  ],
  ['the city after a county label', '12 Pearse St, Co. Dublin', 'Dublin (Leinster, Ireland)'],
  ['the city of an unknown suburb', 'qwxzy, tokyo', 'Tokyo (Japan)'],
  ['the city of an uncovered address', 'Av. Italia 100, Bogotá', 'Bogotá (Colombia)'],
  ['a city whose state code has changed', 'saigon', 'Ho Chi Minh City (Vietnam)'],
  ['a whole name before a larger partial match', 'york', 'York (England, United Kingdom)'],
  ['a name in Japanese', '東京', 'Tokyo (Japan)'],
  ['a name in Cyrillic', 'москва', 'Moscow (Russia)'],
  ['the capital for a country', 'uruguay', 'Montevideo (Uruguay)'],
];

for (const [behaviour, query, expectedLabel] of FIRST_RESULT_CASES) {
  test(`searchPlace finds ${behaviour}`, async () => {
    assert.equal((await findLabels(query))[0], expectedLabel);
  });
}

test('searchPlace puts the Montevideo suburb first for "pocitos"', async () => {
  assert.deepEqual((await findPlaces('pocitos'))[0], {
    name: 'Pocitos',
    description: 'Montevideo, Uruguay',
    lat: -34.90744,
    lon: -56.14618,
    hasRouteCoverage: true,
  });
});

test('searchPlace puts the larger namesake first', async () => {
  assert.deepEqual((await findLabels('cordoba')).slice(0, 2), [
    'Córdoba (Argentina)',
    'Córdoba (Andalusia, Spain)',
  ]);
});

test('searchPlace finds a street with a house number', async () => {
  assert.equal((await findPlaces('av 18 de julio 1234'))[0].name, 'Avenida 18 de Julio 1234');
});

test('searchPlace finds a corner', async () => {
  assert.equal((await findPlaces('18 de julio y ejido'))[0].name, 'Avenida 18 de Julio & Ejido');
});

test('searchPlace finds the rambla of Pocitos for "rambla" from Pocitos', async () => {
  const [place] = await findPlaces('rambla', { lat: -34.91, lon: -56.15 });
  assert.equal(place.name, 'Rambla República del Perú');
});

test('searchPlace lists a covered city once', async () => {
  const labels = await findLabels('montevideo');
  assert.equal(labels.filter((label) => /^Montevideo \(.*Uruguay/.test(label)).length, 1);
});

test('searchPlace marks a place outside the regions as having no route coverage', async () => {
  assert.equal((await findPlaces('montevideo, mn'))[0].hasRouteCoverage, false);
});

test('searchPlace returns 8 results for one letter', async () => {
  assert.equal((await findPlaces('s')).length, 8);
});

test('searchPlace lists the covered regions for a blank query', async () => {
  assert.ok((await findLabels(' ')).includes('Montevideo (Uruguay)'));
});

test('searchPlace returns a typed coordinate pair as the only result', async () => {
  assert.deepEqual(await findPlaces('34.91 S, 56.15 W'), [
    {
      name: '-34.91, -56.15',
      description: 'Pocitos, Montevideo',
      lat: -34.91,
      lon: -56.15,
      hasRouteCoverage: true,
    },
  ]);
});

const LOCALITY_CASES = [
  ['in a district of an uncovered city', '41.92, -87.65', 'Lincoln Park, Chicago'],
  ['in a district of a city next to a larger one', '37.8, -122.27', 'Chinatown, Oakland'],
  ['in an uncovered town', '-31.39, -57.96', 'Salto, Uruguay'],
  ['outside a town', '22.9, 5.6', 'Near Tamanrasset, Algeria'],
  ['at sea', '0, 0', '580 km from Takoradi, Ghana'],
  ['across the antimeridian from its town', '-16.8, -179.99', '80 km from Labasa, Fiji'],
];

for (const [location, query, expectedDescription] of LOCALITY_CASES) {
  test(`searchPlace describes a position ${location}`, async () => {
    assert.equal((await findPlaces(query))[0].description, expectedDescription);
  });
}

const createLink = (length) =>
  'https://www.google.com/maps/@-34.91,-56.15,15z?g_ep='.padEnd(length, 'x');

test('searchPlace returns the position of a link of 2,000 characters', async () => {
  assert.deepEqual(await findLabels(createLink(2000)), ['-34.91, -56.15 (Pocitos, Montevideo)']);
});

test('searchPlace searches for the name in a link that has no position', async () => {
  assert.equal((await findLabels('https://maps.apple.com/?q=Pocitos'))[0], POCITOS);
});

for (const query of [
  'https://maps.app.goo.gl/abc',
  '&',
  '🏃',
  '?!',
  'zzzzqqq',
  'qwxzy bart',
  'qwxzy as',
  '91.5, 200.1',
  'x'.repeat(200),
]) {
  test(`searchPlace returns no result for "${query.slice(0, 12)}"`, async () => {
    assert.deepEqual(await findPlaces(query), []);
  });
}

const INVALID_QUERIES = {
  missing: undefined,
  'a number': 5,
  '201 characters': 'x'.repeat(201),
  'a link of 2,001 characters': createLink(2001),
};

for (const [problem, q] of Object.entries(INVALID_QUERIES)) {
  test(`searchPlace refuses a q that is ${problem}`, async () => {
    await assert.rejects(searchPlace({ q }), {
      code: 'invalid-argument',
      message: 'q: must be a string of 0 to 200 characters, or up to 2000 with a link',
    });
  });
}

const INVALID_BIAS_POSITIONS = [
  [{ lat: 91, lon: 0 }, 'biasPosition.lat: must be a number from -90 to 90'],
  [{ lat: 0 }, 'biasPosition.lon: must be a number from -180 to 180'],
  ['0,0', 'biasPosition: must be an object with lat and lon'],
];

for (const [biasPosition, message] of INVALID_BIAS_POSITIONS) {
  test(`searchPlace refuses the biasPosition ${JSON.stringify(biasPosition)}`, async () => {
    await assert.rejects(searchPlace({ q: 'pocitos', biasPosition }), {
      code: 'invalid-argument',
      message,
    });
  });
}
