import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { mean, median, quantile, sum } from 'd3-array';
import * as fc from 'fast-check';
import { createRegionStore } from '../../../functions/regions/regionStore.js';
import { createGetRoutes } from '../../../functions/routing/getRoutes.js';
import { createBaselineRouter } from '../../../dev/benchmarks/routing/baselineRouter.mjs';
import { readReferenceMap, sampleStarts } from '../../../dev/benchmarks/routing/referenceMap.mjs';
import { runLoopTrials, runVariationTrials } from '../../../dev/benchmarks/routing/runTrials.mjs';
import { DEFAULT_EXTRACT_DIRECTORY } from '../../../scripts/regions/extractFiles.mjs';
import { createTemporaryDirectory, runTestBuild } from './testRegion.mjs';

const EXTRACT_PATH = path.join(DEFAULT_EXTRACT_DIRECTORY, 'montevideo.osm.pbf');
const POCITOS_REQUEST = {
  lat: -34.9074,
  lon: -56.1462,
  mode: 'walk',
  loop: true,
  targetDistanceM: 3000,
};

const directory = await createTemporaryDirectory();
await runTestBuild({ inputPath: EXTRACT_PATH, outputDirectory: directory });
const regionStore = createRegionStore({ directory });
const getRoutes = createGetRoutes({ regionStore });

test('a 3 km walk in Pocitos gets four loops', async () => {
  const { routes } = await getRoutes(POCITOS_REQUEST);
  assert.deepEqual(
    routes.map(({ routeType }) => routeType),
    ['loop', 'loop', 'loop', 'loop'],
  );
});

test('the four routes in Pocitos have four different names', async () => {
  const { routes } = await getRoutes(POCITOS_REQUEST);
  assert.equal(new Set(routes.map(({ name }) => name).filter(Boolean)).size, 4);
});

test('the reply credits OpenStreetMap', async () => {
  assert.equal((await getRoutes(POCITOS_REQUEST)).attribution, '© OpenStreetMap contributors');
});

test('a reply does not depend on the requests before it', async () => {
  const firstReply = await getRoutes(POCITOS_REQUEST);
  await getRoutes({ ...POCITOS_REQUEST, loop: false, targetDistanceM: 30_000 });
  assert.deepEqual(await getRoutes(POCITOS_REQUEST), firstReply);
});

test('a reply does not depend on the cost options of the request before it', async () => {
  const firstReply = await getRoutes(POCITOS_REQUEST);
  const otherGetRoutes = createGetRoutes({ regionStore });
  await otherGetRoutes({ ...POCITOS_REQUEST, variationIndex: 1 });
  assert.deepEqual(await otherGetRoutes(POCITOS_REQUEST), firstReply);
});

test('one jog from Pocitos beach follows the Rambla', async () => {
  const request = { ...POCITOS_REQUEST, lat: -34.9115, mode: 'jog', targetDistanceM: 5000 };
  const { routes } = await getRoutes(request);
  assert.equal(routes.filter(({ waterfrontShare }) => waterfrontShare >= 0.25).length, 1);
});

test('directRoute is null without a destination', async () => {
  assert.equal((await getRoutes(POCITOS_REQUEST)).directRoute, null);
});

// Both ends are on Avenida Italia, a main road.
const AVENUE_REQUEST = {
  lat: -34.8915,
  lon: -56.1555,
  mode: 'walk',
  loop: false,
  destination: { lat: -34.8866, lon: -56.1215 },
};

test('no route to a destination is shorter than directRoute', async () => {
  const { routes, directRoute } = await getRoutes(AVENUE_REQUEST);
  assert.ok(routes.every(({ distanceM }) => distanceM >= directRoute.distanceM));
});

test('the best route along an avenue has under half the traffic of directRoute', async () => {
  const { routes, directRoute } = await getRoutes(AVENUE_REQUEST);
  assert.ok(mean(routes[0].trafficLevels) < mean(directRoute.trafficLevels) / 2);
});

test("the region's central point is routable", async () => {
  const [{ lat, lon }] = await regionStore.listRegions();
  assert.equal((await getRoutes({ ...POCITOS_REQUEST, lat, lon })).routes.length, 4);
});

for (const loop of [true, false]) {
  for (const [targetDistanceM, toleranceM] of [
    [500, 75],
    [30_000, 1500],
  ]) {
    test(`loop: ${loop} meets a target of ${targetDistanceM} m within ${toleranceM} m`, async () => {
      const { routes } = await getRoutes({ ...POCITOS_REQUEST, loop, targetDistanceM });
      for (const { distanceM } of routes) {
        assert.ok(Math.abs(distanceM - targetDistanceM) <= toleranceM);
      }
    });
  }
}

for (const [description, lat, lon] of [
  ['the North Pole', 90, 0],
  ['the South Pole', -90, 180],
  ['the antimeridian', 0, -180],
  ['the open sea', -36, -50],
]) {
  test(`${description} gets no-coverage with the nearest region`, async () => {
    const [{ id, ...nearestRegion }] = await regionStore.listRegions();
    await assert.rejects(getRoutes({ ...POCITOS_REQUEST, lat, lon }), {
      code: 'not-found',
      details: { reason: 'no-coverage', nearestRegion },
    });
  });
}

function assertWellFormed(route) {
  const { polyline, streets, turnCues, routeType, distanceM, trafficLevels } = route;
  assert.equal(trafficLevels.filter((level) => level >= 0).length, Math.ceil(distanceM / 50));
  for (const degrees of polyline.flat()) assert.equal(degrees, Number(degrees.toFixed(6)));
  for (const key of ['greenShare', 'waterfrontShare', 'majorRoadShare', 'unlitShare']) {
    assert.ok(route[key] >= 0 && route[key] <= 1);
  }
  if (routeType !== 'oneWay') assert.deepEqual(polyline.at(-1), polyline[0]);
  assert.equal(streets[0].pointIndex, 0);
  for (const entries of [streets, turnCues]) {
    entries.forEach(({ pointIndex }, index) => {
      assert.ok(pointIndex < (entries[index + 1]?.pointIndex ?? polyline.length - 1));
    });
  }
  const uTurnCount = turnCues.filter(({ turnDirection }) => turnDirection === 'uTurn').length;
  assert.equal(uTurnCount, routeType === 'outAndBack' ? 1 : 0);
}

test('every valid request gets well-formed routes or a not-found error', async () => {
  const createDegrees = (min, max) => fc.integer({ min, max }).map((value) => value / 10_000);
  const position = {
    lat: createDegrees(-349_300, -348_600),
    lon: createDegrees(-562_100, -561_000),
  };
  const common = {
    ...position,
    mode: fc.constantFrom('walk', 'jog'),
    avoidStairs: fc.boolean(),
    preferLit: fc.boolean(),
    variationIndex: fc.nat(3),
  };
  const requests = fc.oneof(
    fc.record({
      ...common,
      loop: fc.boolean(),
      targetDistanceM: fc.integer({ min: 500, max: 30_000 }),
    }),
    fc.record({ ...common, loop: fc.constant(false), destination: fc.record(position) }),
  );
  const checkReply = (request) =>
    getRoutes(request).then(
      ({ routes }) => routes.forEach(assertWellFormed),
      (error) => assert.equal(error.code, 'not-found'),
    );
  await fc.assert(fc.asyncProperty(requests, checkReply), { seed: 1, numRuns: 150 });
});

test('loops from seeded random starts meet the quality targets', async (context) => {
  const referenceMap = await readReferenceMap(EXTRACT_PATH);
  const trialContext = {
    getRoutes,
    referenceMap,
    baselineRouter: createBaselineRouter(referenceMap),
  };
  const starts = sampleStarts(referenceMap.connectedWays, { count: 40, seed: 1 });
  const trials = await runLoopTrials(trialContext, starts);
  const routes = trials.flatMap((trial) => trial.routes);

  await context.test('every start gets a route', () => {
    assert.ok(trials.every((trial) => trial.routes.length > 0));
  });
  await context.test('no route leaves the walkable ways', () => {
    assert.equal(
      sum(routes, ({ offWayLengthM }) => offWayLengthM),
      0,
    );
  });
  await context.test('the median length error is at most 1 %', () => {
    assert.ok(median(routes, ({ lengthError }) => lengthError) <= 0.01);
  });
  await context.test('95 % of loops retrace at most 15 %', () => {
    const loops = routes.filter(({ routeType }) => routeType === 'loop');
    assert.ok(quantile(loops, 0.95, ({ retraceShare }) => retraceShare) <= 0.15);
  });
  await context.test('90 % of starts get four routes that overlap by at most 60 %', () => {
    assert.ok(
      mean(trials, (trial) => Number(trial.routes.length === 4 && trial.maxOverlap <= 0.6)) >= 0.9,
    );
  });
  await context.test("the major-road share is at most half the baseline's", () => {
    const getMeanShare = (rows) => mean(rows, ({ majorRoadShare }) => majorRoadShare);
    assert.ok(
      getMeanShare(routes) <= getMeanShare(trials.flatMap((trial) => trial.baselineRoutes)) / 2,
    );
  });
  await context.test('the median route has at most 2.5 turns per km', () => {
    assert.ok(median(routes, ({ turnsPerKm }) => turnsPerKm) <= 2.5);
  });
  await context.test('the median start has 20 distinct routes in variations 0 to 6', async () => {
    assert.ok(median(await runVariationTrials(trialContext, starts.slice(0, 5))) >= 20);
  });
});
