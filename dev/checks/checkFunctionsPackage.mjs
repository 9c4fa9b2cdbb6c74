// Installs a copy of functions/ outside the checkout, as a deployment does, and calls each callable.
import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { buildStaleRegions } from '../../scripts/regions/buildStaleRegions.mjs';
import { startSimulatedAqiSource } from '../tooling/aqiSource.mjs';
import { createCallableClient } from '../tooling/callableClient.mjs';
import { startEmulators } from '../tooling/emulators.mjs';
import { ROOT_DIRECTORY } from '../tooling/project.mjs';
import { runCommand } from '../tooling/runCommand.mjs';
import { createTemporaryDirectory } from '../tooling/temporaryDirectory.mjs';

await runCommand(async (addCleanup) => {
  await buildStaleRegions();
  const functionsDirectory = await createTemporaryDirectory(addCleanup);
  await cp(path.join(ROOT_DIRECTORY, 'functions'), functionsDirectory, {
    recursive: true,
    filter: (sourcePath) => path.basename(sourcePath) !== 'node_modules',
  });
  await execa('npm', ['ci', '--omit=dev', '--no-audit', '--no-fund'], {
    cwd: functionsDirectory,
  });

  const { functionsPort, subprocess } = await startEmulators(addCleanup, {
    aqiSource: await startSimulatedAqiSource(addCleanup),
    functionsDirectory,
    modulesDirectory: path.join(functionsDirectory, 'node_modules'),
  });
  subprocess.all.pipe(process.stdout);
  const invokeCallable = createCallableClient(functionsPort);

  const [{ name, lat, lon }] = (await invokeCallable('searchPlace', { q: '' })).places;
  const { places } = await invokeCallable('searchPlace', { q: name });
  const { hourlyGrids } = await invokeCallable('getAqiGrid', { lat, lon, hours: 48 });
  const routeRequest = { lat, lon, mode: 'walk', loop: true, targetDistanceM: 3000 };
  const { routes } = await invokeCallable('getRoutes', routeRequest);

  for (const [field, values] of Object.entries({ places, hourlyGrids, routes })) {
    assert.ok(values.length > 0, `The installed package returned no ${field}.`);
    console.log(`The installed package returned ${values.length} ${field}.`);
  }
});
