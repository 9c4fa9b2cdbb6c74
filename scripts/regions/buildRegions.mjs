import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { WORLD_GAZETTEER_FILE_NAME } from '../../functions/search/Gazetteer.js';
import { getBuildFingerprint } from './buildFingerprint.mjs';
import { compileExtract } from './compileExtract.mjs';
import { getRegionId, listExtractPaths } from './extractFiles.mjs';
import { getExtractSizeMb } from './readExtract.mjs';
import { writeCompiledRegions } from './writeCompiledRegions.mjs';

async function compileExtracts(extractPaths, log) {
  const compiledRegions = [];
  for (const [index, extractPath] of extractPaths.entries()) {
    const label = `[${index + 1}/${extractPaths.length}] ${getRegionId(extractPath)}`;
    compiledRegions.push(
      await compileExtract(extractPath, (stepName) => log(`${label}: ${stepName}`)),
    );
  }
  return compiledRegions;
}

/**
 * Compiles the extract, or the directory of extracts, at `inputPath`. `outputDirectory` is not
 * touched until every extract has compiled.
 * @param {{ inputPath: string, outputDirectory: string, log?: (line: string) => void }} options
 */
export async function buildRegions({ inputPath, outputDirectory, log = console.log }) {
  const extractPaths = await listExtractPaths(inputPath);
  // Refuses an empty or oversized extract before minutes are spent on the others.
  for (const extractPath of extractPaths) await getExtractSizeMb(extractPath);
  const fingerprint = await getBuildFingerprint(extractPaths);

  const worldWorker = new Worker(new URL('../gazetteer/worldGazetteerWorker.mjs', import.meta.url));
  const [compiledRegions, [worldGazetteer]] = await Promise.all([
    compileExtracts(extractPaths, log),
    once(worldWorker, 'message'),
  ]).finally(() => worldWorker.terminate());
  const sharedFiles = [[WORLD_GAZETTEER_FILE_NAME, worldGazetteer]];

  await writeCompiledRegions({ outputDirectory, compiledRegions, sharedFiles, fingerprint });
  const names = compiledRegions.map(({ region }) => region.name);
  log(`Compiled ${names.join(', ')} into ${outputDirectory}`);
}
