import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { execaNode } from 'execa';
import { createRegionStore } from '../../../functions/regions/regionStore.js';
import { createSearchPlace } from '../../../functions/search/searchPlace.js';
import { buildStaleRegions } from '../../../scripts/regions/buildStaleRegions.mjs';
import { createTemporaryDirectory, requestRoutes } from '../../functions/routing/testRegion.mjs';
import {
  createNode,
  createOsmData,
  createStreet,
  encodeElevationModel,
  encodeExtract,
} from './testExtract.mjs';

// These tests run the command itself, with its worker threads and its gazetteer.
const COMMAND_URL = new URL('../../../scripts/buildRegions.mjs', import.meta.url);
const EXTRACT = encodeExtract(
  createOsmData([
    createStreet('0,0 2000,0', 'Quincewood Lane'),
    createNode('500,50', { tourism: 'museum', name: 'Thimble Museum' }),
  ]),
);

const inputPath = await createTemporaryDirectory({
  'my-city.osm.pbf': EXTRACT,
  'terrain.tif': encodeElevationModel((x) => 100 + x / 50),
});
const outputDirectory = await createTemporaryDirectory({
  'notes.txt': 'unrelated',
  'old-city.graph.bin': 'obsolete',
});
const runBuild = (input) => execaNode(COMMAND_URL, ['--input', input, '--output', outputDirectory]);
const { stdout } = await runBuild(inputPath);

test('the build prints its progress', () => {
  assert.match(
    stdout,
    /^my-city\.osm\.pbf: reading nodes\n.*\nCompiling tiles\n.*\nCompiled My City into /s,
  );
});

test('the build removes the files of the untiled layout and keeps unrelated ones', async () => {
  assert.deepEqual((await readdir(outputDirectory)).sort(), [
    'build-manifest.json.gz',
    'notes.txt',
    'regions.bin',
    'tiles',
  ]);
});

test('the output serves routes with their ascent', async () => {
  const [route] = await requestRoutes(outputDirectory, { to: '2000,0' });
  assert.equal(Math.round(route.ascentM / 10) * 10, 40);
});

for (const name of ['Quincewood Lane', 'Thimble Museum']) {
  test(`the output serves a search for ${name}`, async () => {
    const searchPlace = createSearchPlace({
      regionStore: createRegionStore({ directory: outputDirectory }),
    });
    assert.equal((await searchPlace({ q: name })).places[0].name, name);
  });
}

test('buildStaleRegions does not rebuild a current output', async () => {
  assert.equal(await buildStaleRegions({ inputPath, outputDirectory }), false);
});

test('a missing extract gets one error line', async () => {
  const extractPath = path.join(inputPath, 'absent.osm.pbf');
  await assert.rejects(runBuild(extractPath), {
    exitCode: 1,
    stderr: `Region build failed: ${extractPath} does not exist.`,
  });
});

test('a fault that a worker finds gets one error line', async () => {
  const corruptExtract = Buffer.from(EXTRACT).fill(0, EXTRACT.length - 30);
  await assert.rejects(
    runBuild(await createTemporaryDirectory({ 'bad.osm.pbf': corruptExtract })),
    {
      exitCode: 1,
      stderr: /^Region build failed: \S+bad\.osm\.pbf is corrupt \(.+\)\.$/,
    },
  );
});
