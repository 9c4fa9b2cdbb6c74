// `npm test [-- <suite> [<path filter>…]]`: runs the test suites against servers on free ports.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import getPort from 'get-port';

import { buildStaleRegions } from '../scripts/regions/buildStaleRegions.mjs';
import { buildPreviewBasemap } from './preview/buildBasemap.mjs';
import { startSimulatedAqiSource } from './tooling/aqiSource.mjs';
import { startEmulators } from './tooling/emulators.mjs';
import { buildPreviewBundle, startMetro } from './tooling/metro.mjs';
import {
  assertFirebaseCliInstalled,
  assertJavaInstalled,
  findChromium,
} from './tooling/prerequisites.mjs';
import { DEV_FUNCTIONS_DIRECTORY, ROOT_DIRECTORY } from './tooling/project.mjs';
import { runCommand } from './tooling/runCommand.mjs';
import { startSubprocess } from './tooling/subprocess.mjs';

const TEST_DIRECTORY = '__tests__';
const BROWSER_TEST_PREFIX = path.join(TEST_DIRECTORY, 'browser', path.sep);

const SUITES = {
  server: { checkPrerequisite: assertJavaInstalled, createCommand: createServerCommand },
  app: { createCommand: ({ pathFilters }) => ({ file: 'jest', args: pathFilters }) },
  browser: { checkPrerequisite: findChromium, createCommand: createBrowserCommand },
};

async function createNodeTestCommand({ isBrowserSuite, pathFilters }) {
  const entries = await readdir(path.join(ROOT_DIRECTORY, TEST_DIRECTORY), { recursive: true });
  const testPaths = entries
    .filter((entry) => entry.endsWith('.test.mjs'))
    .map((entry) => path.join(TEST_DIRECTORY, entry))
    .filter((testPath) => testPath.startsWith(BROWSER_TEST_PREFIX) === isBrowserSuite)
    .filter(
      (testPath) => pathFilters.length === 0 || pathFilters.some((part) => testPath.includes(part)),
    );
  if (testPaths.length === 0) throw new Error('No test file matches the suite and path filters.');
  return { file: process.execPath, args: ['--test', '--test-reporter=spec', ...testPaths] };
}

function createServerCommand({ pathFilters }) {
  return createNodeTestCommand({ isBrowserSuite: false, pathFilters });
}

async function createBrowserCommand({ addCleanup, functionsPort, pathFilters }) {
  const command = await createNodeTestCommand({ isBrowserSuite: true, pathFilters });
  await buildPreviewBasemap();
  const { previewUrl } = await startMetro(addCleanup, {
    port: await getPort(),
    functionsPort,
    expoArgs: ['--localhost'],
    stdioOptions: { stdin: 'ignore', all: true },
  });
  await buildPreviewBundle(previewUrl);
  return { ...command, env: { PREVIEW_URL: previewUrl, CHROMIUM_PATH: findChromium() } };
}

function selectSuiteNames(requestedName) {
  const suiteNames = Object.keys(SUITES);
  if (requestedName === undefined) return suiteNames;
  if (suiteNames.includes(requestedName)) return [requestedName];
  throw new Error(`Unknown test suite "${requestedName}"; expected ${suiteNames.join(', ')}.`);
}

await runCommand(async (addCleanup) => {
  const [requestedName, ...pathFilters] = process.argv.slice(2);
  const suiteNames = selectSuiteNames(requestedName);
  assertFirebaseCliInstalled();
  for (const name of suiteNames) SUITES[name].checkPrerequisite?.();

  await buildStaleRegions();
  console.log('Starting the Firebase emulators…');
  const { functionsPort, firestoreHost } = await startEmulators(addCleanup, {
    aqiSource: await startSimulatedAqiSource(addCleanup),
    functionsDirectory: DEV_FUNCTIONS_DIRECTORY,
    emulatorNames: suiteNames.includes('server') ? ['functions', 'firestore'] : ['functions'],
  });

  const failedSuiteNames = [];
  for (const name of suiteNames) {
    console.log(`\nRunning the ${name} suite…`);
    const command = await SUITES[name].createCommand({ addCleanup, functionsPort, pathFilters });
    const { failed } = await startSubprocess(addCleanup, command.file, command.args, {
      stdio: 'inherit',
      env: {
        FUNCTIONS_EMULATOR_PORT: String(functionsPort),
        FIRESTORE_EMULATOR_HOST: firestoreHost,
        ...command.env,
      },
    });
    if (failed) failedSuiteNames.push(name);
  }

  if (failedSuiteNames.length > 0) throw new Error(`Failed suites: ${failedSuiteNames.join(', ')}`);
  console.log(`\nPassed suites: ${suiteNames.join(', ')}`);
});
