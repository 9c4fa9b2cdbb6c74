import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readProjectJson } from '../../dev/tooling/project.mjs';

const MESSAGE = 'functions/package-lock.json is outdated. Run `npm run functions:lock`.';

const rootLockfile = await readProjectJson('package-lock.json');
const functionsLockfile = await readProjectJson('functions/package-lock.json');

function listPackageVersions({ packages }) {
  return Object.entries(packages)
    .filter(([location]) => location.includes('node_modules/'))
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

test('the deployed lockfile has the dependencies of functions/package.json', async () => {
  const { dependencies } = await readProjectJson('functions/package.json');
  assert.deepEqual(functionsLockfile.packages[''].dependencies, dependencies, MESSAGE);
});

test('the deployed lockfile has only versions that the tests run with', () => {
  const testedVersions = new Set(listPackageVersions(rootLockfile));
  const untestedVersions = listPackageVersions(functionsLockfile).filter(
    (version) => !testedVersions.has(version),
  );
  assert.deepEqual(untestedVersions, [], MESSAGE);
});
