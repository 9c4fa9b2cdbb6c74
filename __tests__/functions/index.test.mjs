import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import * as fc from 'fast-check';

import { startAqiUpstream } from '../../dev/aqiUpstream/startAqiUpstream.mjs';
import { getAqiGrid, getRoutes, searchPlace } from '../../functions/index.js';
import { buildStaleRegions } from '../../scripts/regions/buildStaleRegions.mjs';

const CALLABLES = { getAqiGrid, getRoutes, searchPlace };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
const POCITOS = { lat: -34.9074, lon: -56.1462 };
const LOOP_PARAMETERS = { mode: 'walk', loop: true, targetDistanceM: 3000 };

const REMOTE_POSITIONS = {
  'the north pole': { lat: 90, lon: 0 },
  'the south pole': { lat: -90, lon: 180 },
  'the antimeridian from the west': { lat: -16.8, lon: 180 },
  'the antimeridian from the east': { lat: -16.8, lon: -179.999 },
  'the open sea': { lat: 0, lon: 0 },
};

const createDoubleArbitrary = (min, max) =>
  fc.oneof(
    fc.double({ min, max, noNaN: true }),
    fc.noBias(fc.nat(1e6)).map((step) => min + ((max - min) * step) / 1e6),
  );
const montevideoPosition = fc.record({
  lat: createDoubleArbitrary(-34.95, -34.8),
  lon: createDoubleArbitrary(-56.3, -56.05),
});
const anyPosition = fc.oneof(
  { arbitrary: montevideoPosition, weight: 3 },
  fc.record({ lat: createDoubleArbitrary(-90, 90), lon: createDoubleArbitrary(-180, 180) }),
);
const mergeArbitraries = (...arbitraries) =>
  fc.tuple(...arbitraries).map((parts) => Object.assign({}, ...parts));

const REQUEST_ARBITRARIES = {
  getRoutes: mergeArbitraries(
    anyPosition,
    fc.record({ mode: fc.constantFrom('walk', 'jog'), avoidStairs: fc.boolean() }),
    fc.oneof(
      fc.record({ loop: fc.boolean(), targetDistanceM: createDoubleArbitrary(500, 30_000) }),
      fc.record({ loop: fc.boolean(), targetDurationS: createDoubleArbitrary(360, 12_000) }),
      fc.record({ loop: fc.constant(false), destination: montevideoPosition }),
    ),
  ),
  getAqiGrid: mergeArbitraries(
    anyPosition,
    fc.record({
      hours: fc.integer({ min: 1, max: 48 }),
      radiusM: createDoubleArbitrary(1, 30_000),
    }),
  ),
  searchPlace: fc.record({
    q: fc.oneof(
      fc.string({ maxLength: 200, size: 'max' }),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...`0123456789 ,.-°'"NSEW`) }),
    ),
  }),
};

/** Any value as the request, or a valid request with one parameter replaced by any value. */
function createMalformedArbitrary(requestArbitrary) {
  const anyValue = fc.anything({ withNullPrototype: true });
  const mutatedRequest = fc
    .tuple(requestArbitrary, fc.nat(), anyValue)
    .map(([request, index, value]) => {
      const keys = Object.keys(request);
      return { ...request, [keys[index % keys.length]]: value };
    });
  return fc.oneof(anyValue, mutatedRequest);
}

/** The callable protocol turns a reply with a non-finite number into `internal`. */
function assertFiniteNumbers(reply) {
  JSON.stringify(reply, (key, value) => {
    if (typeof value === 'number' && !Number.isFinite(value)) assert.fail(`${key} is ${value}`);
    return value;
  });
}

function assertNeverInternal(callable, requestArbitrary) {
  const property = fc.asyncProperty(requestArbitrary, (data) =>
    callable.run({ data }).then(assertFiniteNumbers, (error) => {
      if (!['invalid-argument', 'not-found'].includes(error.code)) throw error;
    }),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

let upstream;

before(async () => {
  await buildStaleRegions();
  upstream = await startAqiUpstream();
  process.env.AQI_FORECAST_URL = upstream.forecastUrl;
  process.env.AQI_OBSERVATIONS_BASE_URL = upstream.observationsBaseUrl;
});

after(() => upstream.close());

for (const [name, callable] of Object.entries(CALLABLES)) {
  test(`${name} never fails with "internal" on random requests`, async () => {
    await assertNeverInternal(callable, REQUEST_ARBITRARIES[name]);
  });

  test(`${name} never fails with "internal" on malformed requests`, async () => {
    await assertNeverInternal(callable, createMalformedArbitrary(REQUEST_ARBITRARIES[name]));
  });
}

for (const [label, position] of Object.entries(REMOTE_POSITIONS)) {
  test(`getRoutes reports no-coverage at ${label}`, async () => {
    await assert.rejects(
      getRoutes.run({ data: { ...position, ...LOOP_PARAMETERS } }),
      ({ details }) => details.reason === 'no-coverage',
    );
  });

  test(`getAqiGrid returns 55 hours of a 30 km grid at ${label}`, async () => {
    const reply = await getAqiGrid.run({ data: { ...position, hours: 48, radiusM: 30_000 } });
    assertFiniteNumbers(reply);
    assert.equal(reply.hourlyGrids.length, 55);
  });
}

test('getRoutes meets a 30 km target within 5 %', async () => {
  const data = { ...POCITOS, ...LOOP_PARAMETERS, targetDistanceM: 30_000 };
  const [{ distanceM }] = (await getRoutes.run({ data })).routes;
  assert.ok(distanceM >= 28_500 && distanceM <= 31_500, `distanceM is ${distanceM}`);
});
