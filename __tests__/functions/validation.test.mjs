import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { latSchema, lonSchema, parseRequest } from '../../functions/validation.js';

const positionSchema = z.object({ lat: latSchema, lon: lonSchema });

test('parseRequest accepts both ends of a range', () => {
  assert.deepEqual(parseRequest(positionSchema, { lat: -90, lon: 180 }), { lat: -90, lon: 180 });
});

for (const lat of [90.01, -90.01, NaN, Infinity, '45', null, undefined]) {
  test(`parseRequest names the parameter and its range when lat is ${typeof lat} ${lat}`, () => {
    assert.throws(() => parseRequest(positionSchema, { lat, lon: 0 }), {
      code: 'invalid-argument',
      message: 'lat: must be a number from -90 to 90',
    });
  });
}

test('parseRequest names every invalid parameter', () => {
  assert.throws(() => parseRequest(positionSchema, {}), {
    message: 'lat: must be a number from -90 to 90; lon: must be a number from -180 to 180',
  });
});

test('parseRequest names a nested parameter by its path', () => {
  const schema = z.object({ destination: positionSchema });
  assert.throws(() => parseRequest(schema, { destination: { lat: 0, lon: 181 } }), {
    message: 'destination.lon: must be a number from -180 to 180',
  });
});

test('parseRequest names the request when it is not an object', () => {
  assert.throws(() => parseRequest(positionSchema, null), { message: /^request: / });
});
