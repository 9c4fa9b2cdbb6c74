import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseCoordinates } from '../../../functions/search/parseCoordinates.js';

const NOTATIONS = [
  '-34.75, -56.125',
  '-34.75,-56.125',
  '-34.75 -56.125',
  '-34.75\t-56.125',
  '(-34.75, -56.125)',
  '−34.75, −56.125',
  '-34,75 -56,125',
  '-34,75; -56,125',
  '-34,75, -56,125',
  '－３４.７５，－５６.１２５',
  '34.75 S, 56.125 W',
  '34.75s 56.125w',
  '34.75° S, 56.125° W',
  'S34.75 W56.125',
  '56.125 W, 34.75 S',
  `34°45'00"S 56°07'30"W`,
  '34°45′00″S 56°07′30″W',
  '34º45’00”S 56º07’30”W',
  `S 34° 45.0' W 56° 7.5'`,
  'S 34° 45.000 W 056° 07.500',
  'geo:-34.75,-56.125',
  'lat: -34.75, lng: -56.125',
  'Longitude -56.125 Latitude -34.75',
  '@-34.7500,-56.1250,17z',
  'Dropped pin (-34.7500, -56.1250)',
];

for (const text of NOTATIONS) {
  test(`parseCoordinates reads ${text}`, () => {
    assert.deepEqual(parseCoordinates(text), { lat: -34.75, lon: -56.125 });
  });
}

test('parseCoordinates keeps the sign of an angle under one degree', () => {
  assert.deepEqual(parseCoordinates('51.5, -0.12'), { lat: 51.5, lon: -0.12 });
});

test('parseCoordinates accepts a pole on the antimeridian', () => {
  assert.deepEqual(parseCoordinates('90, -180'), { lat: 90, lon: -180 });
});

const NON_COORDINATES = [
  '90.1, 0',
  '0, 180.1',
  `34°60'S 56°00'W`,
  '34 N 56 S',
  '-34.75',
  '1, 2, 3',
  '18 de julio 1234',
  '12 E 45',
  'Rivera 2.500, 11.300',
  '34.7500, 56.12500 W',
  '',
];

for (const text of NON_COORDINATES) {
  test(`parseCoordinates returns null for "${text}"`, () => {
    assert.equal(parseCoordinates(text), null);
  });
}
