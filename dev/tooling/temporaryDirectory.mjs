import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates a temporary directory that is removed at cleanup, and returns its path. */
export async function createTemporaryDirectory(addCleanup) {
  const directory = await mkdtemp(path.join(tmpdir(), 'breezeway-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
