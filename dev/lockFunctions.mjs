// `npm run functions:lock`: writes functions/package-lock.json, which a deployment installs from.
// npm maintains only the workspace root's lockfile, so this prunes a copy of that one.
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { readProjectJson, ROOT_DIRECTORY } from './tooling/project.mjs';
import { runCommand } from './tooling/runCommand.mjs';
import { createTemporaryDirectory } from './tooling/temporaryDirectory.mjs';

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const LOCKFILE_NAME = 'package-lock.json';

/** Returns the lockfile's entries below `<prefix>node_modules/`, keyed without `prefix`. */
function getInstalledPackages({ packages }, prefix) {
  return Object.fromEntries(
    Object.entries(packages)
      .filter(([location, { link }]) => location.startsWith(`${prefix}node_modules/`) && !link)
      .map(([location, entry]) => [location.slice(prefix.length), entry]),
  );
}

await runCommand(async (addCleanup) => {
  const rootLockfile = await readProjectJson(LOCKFILE_NAME);
  const packages = {
    ...getInstalledPackages(rootLockfile, ''),
    ...getInstalledPackages(rootLockfile, 'functions/'),
  };

  const directory = await createTemporaryDirectory(addCleanup);
  const lockfilePath = path.join(directory, LOCKFILE_NAME);
  await writeFile(lockfilePath, JSON.stringify({ ...rootLockfile, packages }, null, 2));
  await copyFile(
    path.join(FUNCTIONS_DIRECTORY, 'package.json'),
    path.join(directory, 'package.json'),
  );
  await execa('npm', ['install', '--package-lock-only', '--omit-lockfile-registry-resolved'], {
    cwd: directory,
  });
  await copyFile(lockfilePath, path.join(FUNCTIONS_DIRECTORY, LOCKFILE_NAME));
});
