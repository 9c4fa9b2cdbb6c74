import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cross, range } from 'd3-array';
import { toDegrees } from '../../../functions/regions/tileGrid.js';
import {
  compileTestFiles,
  compileTestRegions,
  requestRoutes,
} from '../../functions/routing/testRegion.mjs';
import {
  createMultipolygon,
  createOsmData,
  createStreet,
  createWay,
  encodeExtract,
  formatPoint,
} from './testExtract.mjs';

const OLD = { timestampS: Date.UTC(2017, 0) / 1000 };
const NEW = { timestampS: Date.UTC(2026, 0) / 1000 };

/** A grid from -800 to 800 with one way for each side of a 100 m block. */
const createBlocks = (shiftM = 0) =>
  cross(range(-800 + shiftM, 800, 100), range(-800 + shiftM, 800, 100)).flatMap(([x, y]) => [
    createStreet(`${x},${y} ${x + 100},${y}`, `East from ${x},${y}`),
    createStreet(`${x},${y} ${x},${y + 100}`, `North from ${x},${y}`),
  ]);
const PARK = createMultipolygon(
  {
    outer: [
      '-200,-220 -200,220',
      '-200,220 600,220',
      '600,220 600,-220',
      '600,-220 300,-220 200,-220 -200,-220',
    ],
  },
  { leisure: 'park', name: 'Central Park' },
);
const CITY = createOsmData([
  ...createBlocks(),
  PARK,
  createWay('-800,450 800,450', { highway: 'motorway' }),
]);

const isWest = ([x]) => x < 250;
const isEast = ([x]) => x >= 250;
const isCentral = ([x, y]) => Math.abs(x) < 350 && Math.abs(y) < 350;

/** Cuts as `osmium extract` does. With the 'simple' strategy, a way goes with its first node. */
function cutData({ nodes, ways, relations }, isInside, strategy = 'complete_ways') {
  const getPoint = ({ latE6, lonE6 }) =>
    formatPoint([latE6, lonE6].map(toDegrees)).split(',').map(Number);
  const insideIds = new Set(nodes.filter((node) => isInside(getPoint(node))).map(({ id }) => id));
  const isSimple = strategy === 'simple';
  const keptWays = ways.filter(({ nodeIds }) =>
    (isSimple ? [nodeIds[0]] : nodeIds).some((id) => insideIds.has(id)),
  );
  const keptIds = isSimple ? insideIds : new Set(keptWays.flatMap(({ nodeIds }) => nodeIds));
  return { nodes: nodes.filter(({ id }) => keptIds.has(id)), ways: keptWays, relations };
}

/** Applies `change` to the street from 100,100 to 200,100. */
const changeStreet = (data, change) => ({
  ...data,
  ways: data.ways.flatMap((way) => (way.tags.name === 'East from 100,100' ? change(way) : way)),
});
const deleteStreet = (data) => changeStreet(data, () => []);
const closeStreet = (data) =>
  changeStreet(data, (way) => ({ ...way, tags: { ...way.tags, access: 'private' } }));

const compileExtracts = (...extracts) =>
  compileTestFiles(
    Object.fromEntries(extracts.map((bytes, index) => [`part-${index}.osm.pbf`, bytes])),
  );

async function planSampleRoutes(...extracts) {
  const directory = await compileExtracts(...extracts);
  return [
    await requestRoutes(directory, { from: '-600,-300', to: '700,300' }),
    await requestRoutes(directory, { from: '200,100', targetDistanceM: 3000 }),
  ];
}

/** To the nearest 50 m. */
async function measureShortestM(directory, from = '100,100', to = '200,100') {
  const routes = await requestRoutes(directory, { from, to });
  return Math.round(Math.min(...routes.map(({ distanceM }) => distanceM)) / 50) * 50;
}

const wholeCityRoutes = await planSampleRoutes(encodeExtract(CITY));

for (const strategy of ['complete_ways', 'simple']) {
  test(`a city cut in two with the ${strategy} strategy has the routes of the whole`, async () => {
    const halves = [isWest, isEast].map((isInside) =>
      encodeExtract(cutData(CITY, isInside, strategy)),
    );
    assert.deepEqual(await planSampleRoutes(...halves), wholeCityRoutes);
  });
}

test('two halves with different dates have the routes of the whole', async () => {
  const halves = [
    encodeExtract(cutData(CITY, isWest), OLD),
    encodeExtract(cutData(CITY, isEast), NEW),
  ];
  assert.deepEqual(await planSampleRoutes(...halves), wholeCityRoutes);
});

for (const [age, header, cityHeader] of [
  ['an older', OLD, NEW],
  ['a newer', NEW, OLD],
]) {
  test(`${age} extract of the centre leaves the routes of the city as they are`, async () => {
    const extracts = [
      encodeExtract(CITY, cityHeader),
      encodeExtract(cutData(CITY, isCentral), header),
    ];
    assert.deepEqual(await planSampleRoutes(...extracts), wholeCityRoutes);
  });
}

test('an older survey with other ids and positions leaves the routes of the city as they are', async () => {
  const extracts = [
    encodeExtract(createOsmData(createBlocks(3).reverse())),
    encodeExtract(CITY, NEW),
  ];
  assert.deepEqual(await planSampleRoutes(...extracts), wholeCityRoutes);
});

test('a route crosses from an older survey with other ids into a newer centre', async () => {
  const directory = await compileExtracts(
    encodeExtract(createOsmData(createBlocks(3).reverse())),
    encodeExtract(cutData(CITY, isCentral), NEW),
  );
  assert.equal(await measureShortestM(directory, '-697,103', '100,100'), 800);
});

test('a street that the newer extract closes is not used', async () => {
  const directory = await compileExtracts(
    encodeExtract(CITY, OLD),
    encodeExtract(closeStreet(cutData(CITY, isCentral)), NEW),
  );
  assert.equal(await measureShortestM(directory), 300);
});

test('a street that only the older extract closes is used', async () => {
  const directory = await compileExtracts(
    encodeExtract(closeStreet(CITY), OLD),
    encodeExtract(cutData(CITY, isCentral), NEW),
  );
  assert.equal(await measureShortestM(directory), 100);
});

test('a street that the newer extract no longer has is not used', async () => {
  const directory = await compileExtracts(
    encodeExtract(CITY, OLD),
    encodeExtract(deleteStreet(cutData(CITY, isCentral)), NEW),
  );
  assert.equal(await measureShortestM(directory), 300);
});

test('a street that one of two extracts of the same date lacks is used', async () => {
  const directory = await compileExtracts(
    encodeExtract(deleteStreet(CITY), NEW),
    encodeExtract(CITY, NEW),
  );
  assert.equal(await measureShortestM(directory), 100);
});

test('an older way follows its junction to where the newer extract moved it', async () => {
  const oldData = createOsmData([createStreet('-1000,0 0,0'), createStreet('0,0 1000,0')]);
  const newData = createOsmData([createStreet('-1000,0 0,20')]);
  const directory = await compileExtracts(encodeExtract(oldData, OLD), encodeExtract(newData, NEW));
  assert.equal(await measureShortestM(directory, '-1000,0', '1000,0'), 2000);
});

const TOWNS_WITH_EQUAL_IDS = {
  south: [createStreet('100,100 1300,100')],
  north: [createStreet('100,2100 1300,2100')],
};

test('two extracts whose unrelated nodes have equal ids are not connected', async () => {
  const directory = await compileTestRegions(TOWNS_WITH_EQUAL_IDS);
  await assert.rejects(requestRoutes(directory, { from: '100,100', to: '1300,2100' }), {
    code: 'not-found',
  });
});

test('two extracts whose unrelated ways have equal ids both keep them', async () => {
  const directory = await compileTestRegions(TOWNS_WITH_EQUAL_IDS);
  assert.equal(await measureShortestM(directory, '100,100', '1300,100'), 1200);
  assert.equal(await measureShortestM(directory, '100,2100', '1300,2100'), 1200);
});

test('two renumbered extracts are connected where their nodes have the same position', async () => {
  const directory = await compileTestRegions({
    west: [createStreet('100,100 700,100')],
    east: [createStreet('700,100 1300,100')],
  });
  assert.equal(await measureShortestM(directory, '100,100', '1300,100'), 1200);
});

test('unrelated nodes with equal ids are not joined although they are 40 m apart', async () => {
  const directory = await compileTestRegions({
    west: [createStreet('2000,100 800,100')],
    east: [createStreet('2040,100 3240,100')],
  });
  await assert.rejects(requestRoutes(directory, { from: '800,100', to: '3240,100' }), {
    details: { reason: 'no-route' },
  });
});

test('a missing node is not taken from an unrelated extract that has its id', async () => {
  const data = createOsmData([createStreet('100,100 1300,100 1400,100')]);
  const directory = await compileExtracts(
    encodeExtract({ ...data, nodes: data.nodes.slice(0, 2) }),
    encodeExtract(createOsmData([createStreet('100,2100 700,2100 1300,2100')])),
  );
  await assert.rejects(requestRoutes(directory, { from: '100,100', to: '100,2100' }), {
    details: { reason: 'no-route' },
  });
});

const setEditTimes = (data, timestampS) => ({
  ...data,
  ways: data.ways.map((way) => ({ ...way, timestampS })),
});

test('with no date in the headers, the extract with the latest edit is the newer', async () => {
  const directory = await compileExtracts(
    encodeExtract(setEditTimes(CITY, OLD.timestampS)),
    encodeExtract(setEditTimes(deleteStreet(cutData(CITY, isCentral)), NEW.timestampS)),
  );
  assert.equal(await measureShortestM(directory), 300);
});

test('extracts whose latest edits are a day apart count as parts of one download', async () => {
  const directory = await compileExtracts(
    encodeExtract(setEditTimes(CITY, NEW.timestampS - 86_400)),
    encodeExtract(setEditTimes(deleteStreet(CITY), NEW.timestampS)),
  );
  assert.equal(await measureShortestM(directory), 100);
});

test('a park that a newer extract has in part keeps its whole outline', async () => {
  const isNorthEast = ([x, y]) => x > 450 && y > 150;
  const extracts = [encodeExtract(CITY, OLD), encodeExtract(cutData(CITY, isNorthEast), NEW)];
  assert.deepEqual(await planSampleRoutes(...extracts), wholeCityRoutes);
});
