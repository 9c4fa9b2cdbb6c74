// The tasks that the region build runs in worker threads, by name.
import { compileGazetteerIndex } from '../gazetteer/compileGazetteer.mjs';
import { stageDataFile } from './buildOutput.mjs';

export { compileTile } from './compileTile.mjs';
export * from './partition/partitionTasks.mjs';

/** Resolves to the content hash of each file of the search index, by name. */
export async function stageGazetteerIndex({ workDirectory, ...options }) {
  const contentHashes = {};
  for (const [name, bytes] of await compileGazetteerIndex(options)) {
    contentHashes[name] = await stageDataFile(workDirectory, name, bytes);
  }
  return contentHashes;
}
