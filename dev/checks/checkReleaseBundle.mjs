// Exports the production entry point for iOS and Android, and fails if a bundle has a dev/ file.
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const PLATFORMS = ['ios', 'android'];

// Metro writes source paths from the workspace root.
const ENTRY_POINT_SOURCE = '/index.js';
const DEV_SOURCE_PREFIX = '/dev/';

// On Linux, the Hermes compiler is published only for x86-64.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));

async function exportBundles(outputDirectory) {
  const args = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  await execa('expo', args, { cwd: ROOT_DIRECTORY, preferLocal: true, stdio: 'inherit' });
}

async function checkBundle(outputDirectory, platform) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const sourceMapPath = path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
  const { sources } = await readJson(sourceMapPath);
  if (!sources.includes(ENTRY_POINT_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_POINT_SOURCE}.`);
  }

  const devSources = sources.filter((source) => source.startsWith(DEV_SOURCE_PREFIX));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev/ files: ${devSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} source files and none from dev/.`);
}

const exportDirectory = await mkdtemp(path.join(tmpdir(), 'breezeway-export-'));
try {
  await exportBundles(exportDirectory);
  for (const platform of PLATFORMS) await checkBundle(exportDirectory, platform);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await rm(exportDirectory, { recursive: true, force: true });
}
