import assert from 'node:assert/strict';
import { cp, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { encodeCompiledFile } from '../../../functions/regions/compiledFile.js';
import { GRAPH_FORMAT } from '../../../functions/regions/regionFiles.js';
import { createRegionStore } from '../../../functions/regions/regionStore.js';
import { createGetRoutes } from '../../../functions/routing/getRoutes.js';
import {
  compileTestRegions,
  createStreet,
  createTemporaryDirectory,
  createWay,
  getPosition,
} from '../routing/testRegion.mjs';

const REGIONS = {
  west: [createStreet('0,3000 0,0 3000,0'), createWay('0,1000 3000,1000', { highway: 'motorway' })],
  east: [
    createStreet('20000,3000 20000,0 23000,0'),
    createWay('20000,1000 23000,1000', { highway: 'motorway', tunnel: 'yes' }),
  ],
};
const directory = await compileTestRegions(REGIONS);

const loadGraph = (store, id) =>
  store.loadFile(`${id}.graph.bin`, GRAPH_FORMAT, (contents) => contents);

async function getProximity(point, stepDeg = 0.0001) {
  const { lat, lon } = getPosition(point);
  const grid = {
    originLat: lat,
    originLon: lon,
    latStepDeg: stepDeg,
    lonStepDeg: stepDeg,
    rowCount: 1,
    columnCount: 1,
  };
  const [proximity] = await createRegionStore({ directory }).getRoadProximityGrid(grid);
  return Number(proximity.toFixed(1));
}

test('listRegions lists the id, name and position of each region', async () => {
  const regions = await createRegionStore({ directory }).listRegions();
  assert.deepEqual(
    regions.map(({ id }) => id),
    ['west', 'east'],
  );
  assert.deepEqual(Object.keys(regions[0]), ['id', 'name', 'lat', 'lon']);
});

for (const [description, point, expected] of [
  ['300 m from a street', '1500,300', true],
  ['inside the extent but far from any street', '2000,2000', false],
  ['between the regions', '10000,0', false],
]) {
  test(`hasRouteCoverage is ${expected} ${description}`, async () => {
    assert.equal(
      await createRegionStore({ directory }).hasRouteCoverage(getPosition(point)),
      expected,
    );
  });
}

test('hasRouteCoverage needs no street graph', async () => {
  const ownDirectory = await compileTestRegions(REGIONS);
  await rm(path.join(ownDirectory, 'west.graph.bin'));
  assert.equal(
    await createRegionStore({ directory: ownDirectory }).hasRouteCoverage(getPosition('0,0')),
    true,
  );
});

for (const [description, point, expected] of [
  ['on a motorway', '1500,1000', 1],
  ['150 m from a motorway', '1500,1150', 0.4],
  ['above a motorway tunnel', '21500,1000', 0],
  ['outside every region', '10000,1000', 0],
]) {
  test(`road proximity is about ${expected} ${description}`, async () => {
    assert.ok(Math.abs((await getProximity(point)) - expected) <= expected / 10);
  });
}

test('road proximity is the mean over a 1 km cell that a motorway crosses', async () => {
  assert.equal(await getProximity('1500,1000', 0.009), 0.3);
});

test('getRoadProximityGrid is row-major', async () => {
  const { lat, lon } = getPosition('1000,1000');
  const grid = {
    originLat: lat,
    originLon: lon,
    latStepDeg: 0.003,
    lonStepDeg: 0.003,
    rowCount: 2,
    columnCount: 3,
  };
  const proximities = await createRegionStore({ directory }).getRoadProximityGrid(grid);
  assert.deepEqual(proximities.map(Math.round), Float32Array.of(1, 1, 1, 0, 0, 0));
});

test('concurrent loads of one file share one value', async () => {
  const store = createRegionStore({ directory });
  const [first, second] = await Promise.all([loadGraph(store, 'west'), loadGraph(store, 'west')]);
  assert.equal(first, second);
});

test('the least recently used file is evicted above maxCacheBytes', async () => {
  const { size } = await stat(path.join(directory, 'west.graph.bin'));
  const store = createRegionStore({ directory, maxCacheBytes: size * 1.5 });
  const west = await loadGraph(store, 'west');
  const east = await loadGraph(store, 'east');
  assert.equal(await loadGraph(store, 'east'), east);
  assert.notEqual(await loadGraph(store, 'west'), west);
});

test('a file larger than the whole cache still loads', async () => {
  assert.equal((await createRegionStore({ directory, maxCacheBytes: 1 }).listRegions()).length, 2);
});

test('a missing file gives failed-precondition with its name and no directory', async () => {
  const store = createRegionStore({ directory: await createTemporaryDirectory() });
  await assert.rejects(store.listRegions(), {
    code: 'failed-precondition',
    message: 'regions.bin cannot be read (ENOENT). Run `npm run regions:build`.',
  });
});

test('a file of another version gives failed-precondition', async () => {
  const outdatedDirectory = await createTemporaryDirectory();
  const outdatedFile = encodeCompiledFile({ kind: 'graph', version: 0 }, {});
  await writeFile(path.join(outdatedDirectory, 'west.graph.bin'), outdatedFile);
  await assert.rejects(loadGraph(createRegionStore({ directory: outdatedDirectory }), 'west'), {
    code: 'failed-precondition',
    message: /^west\.graph\.bin has format graph version 0/,
  });
});

test('a failed read is not cached', async () => {
  const emptyDirectory = await createTemporaryDirectory();
  const store = createRegionStore({ directory: emptyDirectory });
  await assert.rejects(store.listRegions());
  await cp(directory, emptyDirectory, { recursive: true });
  assert.equal((await store.listRegions()).length, 2);
});

test('no-coverage names the nearer of two regions', async () => {
  const getRoutes = createGetRoutes({ regionStore: createRegionStore({ directory }) });
  const request = { ...getPosition('15000,0'), mode: 'walk', loop: true, targetDistanceM: 1000 };
  await assert.rejects(getRoutes(request), ({ details }) => details.nearestRegion.name === 'east');
});
