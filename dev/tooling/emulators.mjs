import { mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import getPort from 'get-port';

import { LOOPBACK_HOST, PROJECT_ID, readProjectJson, ROOT_DIRECTORY } from './project.mjs';
import { startSubprocess, waitUntilReady } from './subprocess.mjs';
import { createTemporaryDirectory } from './temporaryDirectory.mjs';

/** Servers that the Firebase CLI always starts beside the functions emulator. */
const AUXILIARY_EMULATORS = ['hub', 'logging', 'eventarc', 'tasks'];
const READY_MESSAGE = 'All emulators ready';
const FUNCTIONS_LOADED_MESSAGE = 'Loaded functions definitions';
const DISCOVERY_TIMEOUT_S = 60;

async function allocateAddress() {
  return { host: LOOPBACK_HOST, port: await getPort() };
}

/** Returns firebase.json with a free port for every emulator. */
async function createFirebaseConfig(functionsAddress) {
  const config = await readProjectJson('firebase.json');
  config.firestore.rules = path.join(ROOT_DIRECTORY, config.firestore.rules);
  config.emulators.functions = functionsAddress ?? (await allocateAddress());
  config.emulators.firestore = { ...(await allocateAddress()), websocketPort: await getPort() };
  for (const name of AUXILIARY_EMULATORS) config.emulators[name] = await allocateAddress();
  return config;
}

/**
 * Writes a Firebase project whose functions package links to the real one. The emulator reads
 * secrets only from the package's `.secret.local`, again for each worker, so concurrent runs with
 * different values of `forecastUrl` cannot share one package directory.
 */
async function writeProject(projectDirectory, config, options) {
  const {
    aqiSource: { forecastUrl },
    functionsDirectory = path.join(ROOT_DIRECTORY, 'functions'),
    modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules'),
  } = options;
  const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
  const manifest = await readProjectJson('functions/package.json');

  await mkdir(resolvePath('functions'));
  await Promise.all([
    writeFile(resolvePath('firebase.json'), JSON.stringify(config)),
    writeFile(
      resolvePath('functions/package.json'),
      JSON.stringify({ ...manifest, main: `source/${manifest.main}` }),
    ),
    writeFile(
      resolvePath('functions/.secret.local'),
      `AQI_FORECAST_URL=${JSON.stringify(forecastUrl)}\n`,
    ),
    symlink(functionsDirectory, resolvePath('functions/source'), 'junction'),
    symlink(modulesDirectory, resolvePath('node_modules'), 'junction'),
  ]);
}

/**
 * Starts the Firebase emulators and resolves when the callables are being served.
 *
 * @param {object} options
 * @param {{ forecastUrl, observationsBaseUrl, attribution }} options.aqiSource
 * @param {string[]} [options.emulatorNames]
 * @param {{ host, port }} [options.functionsAddress] Defaults to a free loopback port.
 * @param {object} [options.env] Further environment variables for the functions.
 * @param {string} [options.functionsDirectory] Defaults to this checkout's functions/.
 * @param {string} [options.modulesDirectory] The node_modules of `functionsDirectory`.
 */
export async function startEmulators(addCleanup, options) {
  const { aqiSource, emulatorNames = ['functions'], functionsAddress, env } = options;
  const config = await createFirebaseConfig(functionsAddress);
  const projectDirectory = await createTemporaryDirectory(addCleanup);
  await writeProject(projectDirectory, config, options);

  const subprocess = startSubprocess(
    addCleanup,
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--only', emulatorNames.join(',')],
    {
      cwd: projectDirectory,
      stdin: 'ignore',
      all: true,
      // A second signal makes the CLI exit without stopping its children. In its own process group
      // it receives only the signal from cleanup, not also the terminal's Ctrl-C.
      detached: true,
      env: {
        AQI_OBSERVATIONS_BASE_URL: aqiSource.observationsBaseUrl,
        AQI_ATTRIBUTION: aqiSource.attribution,
        // By default, discovery starts a server that outlives a Ctrl-C during startup.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: projectDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_S),
        ...env,
      },
    },
  );

  let output = '';
  subprocess.all.on('data', (chunk) => (output += chunk));
  await waitUntilReady({
    name: 'The Firebase emulator',
    subprocess,
    isReady: () => output.includes(READY_MESSAGE),
  });
  if (!output.includes(FUNCTIONS_LOADED_MESSAGE)) {
    throw new Error(`${output}\nThe Firebase emulator could not load functions/index.js.`);
  }

  const { functions, firestore } = config.emulators;
  return {
    subprocess,
    functionsPort: functions.port,
    firestoreHost: `${firestore.host}:${firestore.port}`,
  };
}
