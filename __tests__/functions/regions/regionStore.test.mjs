import assert from 'node:assert/strict';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { pairs, range } from 'd3-array';
import { encodeCompiledFile } from '../../../functions/regions/compiledFile.js';
import { createRegionStore } from '../../../functions/regions/regionStore.js';
import { getTileId } from '../../../functions/regions/tileGrid.js';
import {
  compileTestRegions,
  createStreet,
  createTemporaryDirectory,
  getPosition,
  requestRoutes,
} from '../routing/testRegion.mjs';

// West is an L with arms of 30 km, so the far corner of its bounding box is another country.
const REGIONS = {
  west: [createStreet('1000,31000 1000,1000 31000,1000')],
  east: [createStreet('65000,3000 65000,1000 68000,1000')],
};
const directory = await compileTestRegions(REGIONS);

function loadGraphAt(store, fromPoint, toPoint = fromPoint) {
  const [from, to] = [fromPoint, toPoint].map(getPosition);
  return store.loadGraph([from.lon, from.lat, to.lon, to.lat]);
}

async function findTilePath(outputDirectory, point) {
  const fileNames = await readdir(path.join(outputDirectory, 'tiles'));
  const prefix = `${getTileId(getPosition(point))}.graph.`;
  return path.join(
    outputDirectory,
    'tiles',
    fileNames.find((fileName) => fileName.startsWith(prefix)),
  );
}

test('listRegions lists the id, name and position of each extract', async () => {
  const regions = await createRegionStore({ directory }).listRegions();
  assert.deepEqual(
    regions.map(({ id, name }) => [id, name]),
    [
      ['east', 'East'],
      ['west', 'West'],
    ],
  );
  assert.deepEqual(Object.keys(regions[0]), ['id', 'name', 'lat', 'lon']);
});

for (const [description, point, expected] of [
  ['300 m from a street', '2500,1300', true],
  ['510 m from a street', '2500,1510', false],
  ['between the regions', '50000,1000', false],
]) {
  test(`hasRouteCoverage is ${expected} ${description}`, async () => {
    assert.equal(
      await createRegionStore({ directory }).hasRouteCoverage(getPosition(point)),
      expected,
    );
  });
}

for (const [description, point, expected] of [
  ['in open country 3 km from a street', '4000,4000', true],
  ["inside a region's bounding box but 20 km from its streets", '21000,21000', false],
  ["2 km outside a region's bounding box", '5000,-1000', false],
]) {
  test(`isCovered is ${expected} ${description}`, async () => {
    assert.equal(await createRegionStore({ directory }).isCovered(getPosition(point)), expected);
  });
}

test('loadGraph resolves to null where no tile has a way', async () => {
  assert.equal(await loadGraphAt(createRegionStore({ directory }), '50000,1000'), null);
});

test('a request reads no tile beyond its reach', async () => {
  const ownDirectory = await compileTestRegions(REGIONS);
  await rm(await findTilePath(ownDirectory, '20000,1000'));
  assert.equal(
    (await requestRoutes(ownDirectory, { from: '2000,1000', to: '3000,1000' })).length,
    1,
  );
});

test('concurrent requests for one tile share one graph', async () => {
  const store = createRegionStore({ directory });
  const [first, second] = await Promise.all([
    loadGraphAt(store, '2000,1000'),
    loadGraphAt(store, '3000,1000'),
  ]);
  assert.equal(first, second);
});

test('after two overlapping requests, one graph serves the tiles of both', async () => {
  const store = createRegionStore({ directory });
  await loadGraphAt(store, '2000,1000', '10000,1000');
  const joinedGraph = await loadGraphAt(store, '10000,1000', '18000,1000');
  assert.equal(await loadGraphAt(store, '2000,1000'), joinedGraph);
});

test('the least recently used graph is evicted above maxGraphCacheBytes', async () => {
  const store = createRegionStore({ directory, maxGraphCacheBytes: 1 });
  const westGraph = await loadGraphAt(store, '2000,1000');
  await loadGraphAt(store, '66000,1000');
  assert.notEqual(await loadGraphAt(store, '2000,1000'), westGraph);
});

test('a graph larger than the whole cache is not read again for the next request', async () => {
  const store = createRegionStore({ directory, maxGraphCacheBytes: 1 });
  assert.equal(await loadGraphAt(store, '2000,1000'), await loadGraphAt(store, '2000,1000'));
});

test('a graph stops growing at maxGraphCacheBytes', async () => {
  const store = createRegionStore({ directory, maxGraphCacheBytes: 1 });
  await loadGraphAt(store, '2000,1000', '10000,1000');
  assert.equal((await loadGraphAt(store, '10000,1000', '18000,1000')).tiles.length, 2);
});

test('a graph stops growing at the size of a large city', async () => {
  const points = range(1000, 330_000, 8000).map((x) => `${x},1000`);
  const store = createRegionStore({
    directory: await compileTestRegions({ road: [createStreet(points.join(' '))] }),
  });
  const tileCounts = [];
  for (const [from, to] of pairs(points))
    tileCounts.push((await loadGraphAt(store, from, to)).tiles.length);
  assert.equal(Math.max(...tileCounts), 36);
});

test('a file larger than the whole cache still loads', async () => {
  assert.equal(
    (await createRegionStore({ directory, maxFileCacheBytes: 1 }).listRegions()).length,
    2,
  );
});

test('a missing file gives failed-precondition with its name and no directory', async () => {
  const store = createRegionStore({ directory: await createTemporaryDirectory() });
  await assert.rejects(store.listRegions(), {
    code: 'failed-precondition',
    message: 'regions.bin cannot be read (ENOENT). Run `npm run regions:build`.',
  });
});

test('an index of another version gives failed-precondition', async () => {
  const files = { 'regions.bin': encodeCompiledFile({ kind: 'region-index', version: 1 }, {}) };
  await assert.rejects(
    createRegionStore({ directory: await createTemporaryDirectory(files) }).listRegions(),
    {
      code: 'failed-precondition',
      message: /^regions\.bin has format region-index version 1/,
    },
  );
});

test('a corrupt tile gives failed-precondition', async () => {
  const ownDirectory = await compileTestRegions(REGIONS);
  const tilePath = await findTilePath(ownDirectory, '2000,1000');
  const bytes = await readFile(tilePath);
  await writeFile(tilePath, bytes.fill(0, bytes.length - 100));
  await assert.rejects(loadGraphAt(createRegionStore({ directory: ownDirectory }), '2000,1000'), {
    code: 'failed-precondition',
    message: /^\d+\.graph\.\w+\.bin is corrupt/,
  });
});

test('a failed read of a tile is not cached', async () => {
  const ownDirectory = await compileTestRegions(REGIONS);
  const store = createRegionStore({ directory: ownDirectory });
  await rm(await findTilePath(ownDirectory, '2000,1000'));
  await assert.rejects(loadGraphAt(store, '2000,1000'));
  await cp(directory, ownDirectory, { recursive: true });
  assert.equal((await loadGraphAt(store, '2000,1000')).tiles.length, 1);
});

test('no-coverage names the nearer of two regions', async () => {
  await assert.rejects(
    requestRoutes(directory, { from: '55000,1000', targetDistanceM: 1000 }),
    ({ details }) => details.nearestRegion.name === 'East',
  );
});
