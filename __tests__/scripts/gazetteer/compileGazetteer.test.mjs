import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeCompiledFile } from '../../../functions/regions/compiledFile.js';
import { findPlaces } from '../../../functions/search/findPlaces.js';
import { Gazetteer, GAZETTEER_FORMAT } from '../../../functions/search/Gazetteer.js';
import { generateTermLists } from '../../../functions/search/queryTerms.js';
import { compileRegionGazetteer } from '../../../scripts/gazetteer/compileGazetteer.mjs';
import { MISSING_NODE } from '../../../scripts/regions/osmData.mjs';

const SEATTLE = { name: 'Seattle', lat: 47.62, lon: -122.33 };
const HEIDELBERG = { name: 'Heidelberg', lat: 49.41, lon: 8.69 };

/** Elements lie on the region's meridian, `latOffset` degrees north of its centre. */
const createNode = (tags, latOffset = 0) => ({ tags, latOffsets: [latOffset] });
const createWay = (tags, latOffsets = [0, 0.001, 0.002]) => ({ tags, latOffsets });
const createStreet = (name, latOffsets) => createWay({ highway: 'residential', name }, latOffsets);
const createSuburb = (name, latOffset) => createNode({ place: 'suburb', name }, latOffset);
const createAddress = (houseNumber, streetName, latOffset) =>
  createNode({ 'addr:housenumber': houseNumber, 'addr:street': streetName }, latOffset);

function createOsmData(elements, region) {
  const osmData = { nodeLats: [], nodeLons: [], nodes: [], ways: [], relations: [] };
  function addNode(latOffset) {
    if (latOffset === null) return MISSING_NODE;
    osmData.nodeLons.push(region.lon);
    return osmData.nodeLats.push(region.lat + latOffset) - 1;
  }
  for (const { tags, latOffsets } of elements) {
    if (latOffsets.length > 1) osmData.ways.push({ tags, nodeIndices: latOffsets.map(addNode) });
    else osmData.nodes.push({ tags, lat: region.lat + latOffsets[0], lon: region.lon });
  }
  return osmData;
}

function searchElements(elements, query, region = SEATTLE) {
  const buffer = compileRegionGazetteer({ osmData: createOsmData(elements, region), region });
  const [terms] = generateTermLists(query);
  return findPlaces([new Gazetteer(decodeCompiledFile(GAZETTEER_FORMAT, buffer))], terms, 8);
}

const searchNames = (...args) => searchElements(...args).map(({ name }) => name);

const STREET_SPELLINGS = [
  ['Northeast 45th Street', 'NE 45th St'],
  ['3rd Avenue', 'third ave'],
  ['Saint Johns Road', 'st johns rd'],
  ['Bulevar General Artigas', 'bvar. gral. artigas'],
  ['José Ellauri', 'calle ellauri'],
  ["O'Farrell Street", 'o farrell'],
  ['Hauptstraße', 'haupt str.'],
  ['Bergheimer Straße', 'bergheimerstrasse'],
  ['Martin Luther King Way', 'm l k way'],
  ['Biltstraat', 'bilt straat'],
  ['Avenida Paulista', 'rua paulista'],
  ['Königstuhlweg', 'koenigstuhlweg'],
  ['Pine Street', '1200 Pine St, Seattle, WA 98101, USA'],
];

for (const [name, query] of STREET_SPELLINGS) {
  test(`"${query}" finds the street ${name}`, () => {
    assert.equal(searchNames([createStreet(name)], query)[0], name);
  });
}

const PINE_STREET_WITH_ADDRESSES = [
  createStreet('Pine Street'),
  createAddress('100', 'Pine Street', 0.004),
  createAddress('900', 'Pine Street', 0.008),
];

test('a mapped house number resolves to its position', () => {
  const [{ name, lat }] = searchElements(PINE_STREET_WITH_ADDRESSES, 'pine st 900');
  assert.deepEqual({ name, lat }, { name: '900 Pine Street', lat: 47.628 });
});

test('an unmapped house number resolves to a mapped one 100 away, under that number', () => {
  assert.deepEqual(searchNames(PINE_STREET_WITH_ADDRESSES, '200 pine st'), ['100 Pine Street']);
});

test('a house number 101 from every mapped one resolves to the street', () => {
  assert.deepEqual(searchNames(PINE_STREET_WITH_ADDRESSES, '201 pine st'), ['Pine Street']);
});

test('a German address has the house number last', () => {
  const elements = [createAddress('12a', 'Hauptstraße')];
  assert.deepEqual(searchNames(elements, 'hauptstr 12a', HEIDELBERG), ['Hauptstraße 12']);
});

test('the ways of one street in one suburb are one result', () => {
  const elements = [createStreet('Pine Street'), createStreet('Pine Street', [0.002, 0.003])];
  assert.deepEqual(searchNames(elements, 'pine'), ['Pine Street']);
});

test('"street, suburb" puts the part in that suburb before the part next to it', () => {
  const elements = [
    createSuburb('Southside', 0),
    createSuburb('Northside', 0.015),
    createStreet('Pine Street', [-0.005, 0, 0.005]),
    createStreet('Pine Street', [0.014, 0.015]),
  ];
  assert.equal(searchElements(elements, 'pine st, northside')[0].description, 'Northside, Seattle');
});

test('a suburb ranks before a park, and a park before a cafe', () => {
  const elements = [
    createNode({ amenity: 'cafe', name: 'Fremont Coffee' }),
    createWay({ leisure: 'park', name: 'Fremont Green' }),
    createSuburb('Upper Fremont'),
  ];
  assert.deepEqual(searchNames(elements, 'fremont'), [
    'Upper Fremont',
    'Fremont Green',
    'Fremont Coffee',
  ]);
});

test('a name without its type finds the park before the side street', () => {
  const elements = [
    createStreet('Dolores Street'),
    createWay({ leisure: 'park', name: 'Dolores Park' }),
  ];
  assert.deepEqual(searchNames(elements, 'dolores'), ['Dolores Park', 'Dolores Street']);
});

test('a compound park name is found as two words', () => {
  const elements = [createWay({ leisure: 'park', name: 'Wilhelminapark' })];
  assert.deepEqual(searchNames(elements, 'wilhelmina park'), ['Wilhelminapark']);
});

test('a translated name finds the place under its local name', () => {
  const elements = [createNode({ leisure: 'park', name: 'Green Lake', 'name:zh': '绿湖' })];
  assert.deepEqual(searchNames(elements, '绿湖'), ['Green Lake']);
});

test('a motorway is not a result', () => {
  assert.deepEqual(searchNames([createWay({ highway: 'motorway', name: 'Pine' })], 'pine'), []);
});

test('a way with missing nodes is located by its remaining nodes', () => {
  assert.equal(searchElements([createStreet('Pine', [null, null, 0.01])], 'pine')[0].lat, 47.63);
});

test('a region far from every city is found by its name', () => {
  const region = { name: 'Bouvet Island', lat: -54.42, lon: 3.36 };
  assert.deepEqual(searchNames([], 'bouvet', region), ['Bouvet Island']);
});
