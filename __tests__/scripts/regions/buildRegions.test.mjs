import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { copyFile, cp, readdir, readFile, rm, truncate, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { buildStaleRegions, isOutputCurrent } from '../../../scripts/regions/buildStaleRegions.mjs';
import {
  DEFAULT_EXTRACT_DIRECTORY,
  getRegionName,
} from '../../../scripts/regions/extractFiles.mjs';
import { createTemporaryDirectory } from '../../functions/routing/testRegion.mjs';

const COMMAND_PATH = fileURLToPath(new URL('../../../scripts/buildRegions.mjs', import.meta.url));
const BUNDLED_EXTRACT_PATH = path.join(DEFAULT_EXTRACT_DIRECTORY, 'montevideo.osm.pbf');

const createExtractPath = async () =>
  path.join(await createTemporaryDirectory(), 'my-city.osm.pbf');

const outputDirectory = await createTemporaryDirectory();
const runBuild = (extractPath) =>
  promisify(execFile)(process.execPath, [
    COMMAND_PATH,
    '--input',
    extractPath,
    '--output',
    outputDirectory,
  ]);

async function readOutput() {
  const fileNames = (await readdir(outputDirectory)).sort();
  const readEntry = async (fileName) => [
    fileName,
    await readFile(path.join(outputDirectory, fileName)),
  ];
  return Object.fromEntries(await Promise.all(fileNames.map(readEntry)));
}

const inputPath = await createExtractPath();
await copyFile(BUNDLED_EXTRACT_PATH, inputPath);
await writeFile(path.join(outputDirectory, 'notes.txt'), 'unrelated');
await writeFile(path.join(outputDirectory, 'removed-city.graph.bin'), 'obsolete');
const { stdout } = await runBuild(inputPath);
const output = await readOutput();

test("the build replaces an earlier region's files and keeps unrelated ones", () => {
  assert.deepEqual(Object.keys(output), [
    'my-city.coverage.bin',
    'my-city.gazetteer.bin',
    'my-city.graph.bin',
    'my-city.road-proximity.bin',
    'notes.txt',
    'regions.bin',
    'world-cities.bin',
  ]);
});

test('the build prints its progress', () => {
  assert.match(stdout, /^\[1\/1\] my-city: reading the extract\n.*\nCompiled My City into /s);
});

const extractBytes = await readFile(BUNDLED_EXTRACT_PATH);
// The first block is the header. The name of the second follows its length and a field key.
const headerBlock = extractBytes.subarray(0, extractBytes.indexOf('OSMData') - 6);
const UNREADABLE = 'is truncated or is not an OpenStreetMap PBF file.';

async function writeOversizedFile(filePath) {
  await writeFile(filePath, '');
  await truncate(filePath, 100_000_001);
}

for (const [description, writeExtract, expectedProblem] of [
  ['a missing file', () => {}, 'does not exist.'],
  ['an empty file', (filePath) => writeFile(filePath, ''), 'is empty.'],
  [
    'a truncated file',
    (filePath) => writeFile(filePath, extractBytes.subarray(0, 100_000)),
    UNREADABLE,
  ],
  [
    'a file with a corrupt block',
    (filePath) => writeFile(filePath, Buffer.from(extractBytes).fill(0, 5000, 6000)),
    UNREADABLE,
  ],
  ['an XML file', (filePath) => writeFile(filePath, '<?xml version="1.0"?><osm/>'), UNREADABLE],
  [
    'a file with no ways',
    (filePath) => writeFile(filePath, headerBlock),
    'contains no network of walkable ways. It may be truncated.',
  ],
  [
    'an oversized file',
    writeOversizedFile,
    'is 101 MB, above the limit of 100 MB. Use an extract of a smaller area.',
  ],
]) {
  test(`${description} gets one error line and leaves the previous output whole`, async () => {
    const extractPath = await createExtractPath();
    await writeExtract(extractPath);
    await assert.rejects(runBuild(extractPath), {
      code: 1,
      stderr: `Region build failed: ${extractPath} ${expectedProblem}\n`,
    });
    assert.deepEqual(await readOutput(), output);
  });
}

test('a directory with no extract is refused', async () => {
  await assert.rejects(runBuild(await createTemporaryDirectory()), {
    stderr: /contains no \.osm\.pbf file/,
  });
});

for (const regionId of ['são-paulo', 'são_paulo-latest', 'são-paulo-260101']) {
  test(`the region ${regionId} is named São Paulo`, () => {
    assert.equal(getRegionName(regionId), 'São Paulo');
  });
}

test('buildStaleRegions does not rebuild a current output', async () => {
  assert.equal(await buildStaleRegions({ inputPath, outputDirectory }), false);
});

test('an output that lacks a file is stale', async () => {
  const incompleteDirectory = await createTemporaryDirectory();
  await cp(outputDirectory, incompleteDirectory, { recursive: true });
  await rm(path.join(incompleteDirectory, 'my-city.graph.bin'));
  assert.equal(await isOutputCurrent(inputPath, incompleteDirectory), false);
});

test('an output is stale after its extract changes', async () => {
  await utimes(inputPath, 0, 0);
  assert.equal(await isOutputCurrent(inputPath, outputDirectory), false);
});
