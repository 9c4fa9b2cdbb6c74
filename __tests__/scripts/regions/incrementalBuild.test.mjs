import assert from 'node:assert/strict';
import { readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { isOutputCurrent } from '../../../scripts/regions/buildStaleRegions.mjs';
import { createTemporaryDirectory, runTestBuild } from '../../functions/routing/testRegion.mjs';
import {
  createOsmData,
  createStreet,
  encodeElevationModel,
  encodeExtract,
} from './testExtract.mjs';

// Each of these streets lies in a tile of its own.
const WEST_STREET = createStreet('1000,2000 3000,2000');
const EAST_STREET = createStreet('10000,2000 12000,2000');
const REMOTE_STREET = createStreet('42000,2000 44000,2000');
const BRANCH_OF_WEST_STREET = createStreet('3000,2000 3000,4000');

const encodeStreets = (...streets) => encodeExtract(createOsmData(streets));

async function buildCountry(otherFiles = {}) {
  const build = {
    inputPath: await createTemporaryDirectory({
      'country.osm.pbf': encodeStreets(WEST_STREET, EAST_STREET),
      ...otherFiles,
    }),
    outputDirectory: await createTemporaryDirectory(),
  };
  await runTestBuild(build);
  return build;
}

const writeInput = ({ inputPath }, fileName, bytes) =>
  writeFile(path.join(inputPath, fileName), bytes);

/**
 * File names contain a hash of the contents, so the names and the index describe the whole output.
 */
const readOutput = async ({ outputDirectory }) => ({
  filePaths: (await readdir(outputDirectory, { recursive: true })).sort(),
  index: await readFile(path.join(outputDirectory, 'regions.bin')),
});

async function assertRebuildEqualsCleanBuild(build) {
  const cleanBuild = { ...build, outputDirectory: await createTemporaryDirectory() };
  await runTestBuild(build);
  await runTestBuild(cleanBuild);
  assert.deepEqual(await readOutput(build), await readOutput(cleanBuild));
}

test('a change to one street recompiles only its tile', async () => {
  const build = await buildCountry();
  await writeInput(
    build,
    'country.osm.pbf',
    encodeStreets(WEST_STREET, createStreet('10000,2000 12500,2000')),
  );
  const { compiledTileCount, tileCount } = await runTestBuild(build);
  assert.deepEqual([compiledTileCount, tileCount], [1, 2]);
});

test('adding a distant city does not read the other extract again', async () => {
  const build = await buildCountry();
  const lines = [];
  await writeInput(build, 'city.osm.pbf', encodeStreets(REMOTE_STREET));
  await runTestBuild({ ...build, log: (line) => lines.push(line) });
  assert.deepEqual(
    lines.filter((line) => line.endsWith('reading nodes')),
    ['city.osm.pbf: reading nodes'],
  );
});

for (const [description, fileName, bytes] of [
  ['a distant extract', 'city.osm.pbf', encodeStreets(REMOTE_STREET)],
  ['an adjacent extract', 'city.osm.pbf', encodeStreets(BRANCH_OF_WEST_STREET)],
  ['an elevation model', 'terrain.tif', encodeElevationModel(() => 50)],
]) {
  test(`a rebuild after adding ${description} equals a clean build`, async () => {
    const build = await buildCountry();
    await writeInput(build, fileName, bytes);
    await assertRebuildEqualsCleanBuild(build);
  });

  test(`a rebuild after removing ${description} equals a clean build`, async () => {
    const build = await buildCountry({ [fileName]: bytes });
    await rm(path.join(build.inputPath, fileName));
    await assertRebuildEqualsCleanBuild(build);
  });
}

test('a build that fails after compiling its tiles leaves the previous output whole', async () => {
  const build = await buildCountry();
  const previousOutput = await readOutput(build);
  await writeInput(build, 'country.osm.pbf', encodeStreets(REMOTE_STREET));
  await writeInput(build, 'yard.osm.pbf', encodeStreets(createStreet('1000,2000 1100,2000')));
  await assert.rejects(runTestBuild(build), /yard\.osm\.pbf contains no network/);
  assert.deepEqual(await readOutput(build), previousOutput);
});

test('an output is current after its build', async () => {
  const { inputPath, outputDirectory } = await buildCountry();
  assert.equal(await isOutputCurrent(inputPath, outputDirectory), true);
});

test('an output is stale after its extract changes', async () => {
  const { inputPath, outputDirectory } = await buildCountry();
  await utimes(path.join(inputPath, 'country.osm.pbf'), 0, 0);
  assert.equal(await isOutputCurrent(inputPath, outputDirectory), false);
});

test('a rebuild restores a tile that was deleted from the output', async () => {
  const build = await buildCountry();
  await rm(path.join(build.outputDirectory, (await readOutput(build)).filePaths.at(-1)));
  await assertRebuildEqualsCleanBuild(build);
});
