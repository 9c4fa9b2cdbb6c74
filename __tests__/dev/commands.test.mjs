import assert from 'node:assert/strict';
import { symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { execa } from 'execa';
import which from 'which';

import { startLoopbackServer } from '../../dev/aqiUpstream/startLoopbackServer.mjs';
import { ROOT_DIRECTORY } from '../../dev/tooling/project.mjs';
import { createTemporaryDirectory } from '../../dev/tooling/temporaryDirectory.mjs';

async function assertCommandFails(args, env, expectedMessage) {
  const options = { cwd: ROOT_DIRECTORY, env, reject: false, timeout: 60_000 };
  const { exitCode, stderr } = await execa(process.execPath, args, options);
  assert.deepEqual({ exitCode, stderr }, { exitCode: 1, stderr: expectedMessage });
}

test('npm run dev names a missing Firebase CLI in one line', async () => {
  await assertCommandFails(
    ['dev/start.mjs'],
    { PATH: '' },
    'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
  );
});

test('npm run dev names a busy port in one line', async (context) => {
  const { origin, close } = await startLoopbackServer((url, response) => response.end());
  context.after(close);
  const { port } = new URL(origin);
  await assertCommandFails(
    ['dev/start.mjs'],
    { METRO_PORT: port },
    `Port ${port} is in use. Stop the process on it, or set METRO_PORT.`,
  );
});

test('npm run dev refuses a malformed AQI_FORECAST_URL without printing it', async () => {
  await assertCommandFails(
    ['dev/start.mjs'],
    { AQI_FORECAST_URL: 'localhost/forecast?apikey=secret' },
    'AQI_FORECAST_URL must be an http or https URL without a user name or password.',
  );
});

test('npm test names missing Java in one line', async (context) => {
  const binDirectory = await createTemporaryDirectory((cleanup) => context.after(cleanup));
  await symlink(await which('firebase'), path.join(binDirectory, 'firebase'));
  await assertCommandFails(
    ['dev/runTests.mjs'],
    { PATH: binDirectory },
    'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
  );
});

test('npm test names a missing Chromium in one line', async () => {
  await assertCommandFails(
    ['dev/runTests.mjs', 'browser'],
    { CHROMIUM_PATH: 'missing-browser' },
    'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
});

test('npm test lists the suites when given an unknown one', async () => {
  await assertCommandFails(
    ['dev/runTests.mjs', 'unit'],
    {},
    'Unknown test suite "unit"; expected server, app, browser.',
  );
});
