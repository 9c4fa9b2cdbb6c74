import { createWorkerPool, withBuildContext } from './buildContext.mjs';
import { compileRegions } from './compileRegions.mjs';

/**
 * Compiles the extract, or the directory of extracts, at `inputPath` in worker threads. It keeps
 * the tiles in `outputDirectory` whose input is unchanged, and changes nothing there if it fails.
 * @param {{ inputPath: string, outputDirectory: string, hasGazetteer?: boolean,
 *   log?: (line: string) => void }} options Without a gazetteer, the output serves only routes.
 */
export async function buildRegions({
  inputPath,
  outputDirectory,
  hasGazetteer = true,
  log = console.log,
}) {
  const pool = createWorkerPool(new URL('./tasks.mjs', import.meta.url));
  const { regions, tileCount, compiledTileCount } = await withBuildContext(
    { pool, log },
    (context) => compileRegions({ inputPath, outputDirectory, hasGazetteer }, context),
  );
  const names = regions.map(({ name }) => name).join(', ');
  log(
    `Compiled ${names} into ${outputDirectory} (${compiledTileCount} of ${tileCount} tiles changed)`,
  );
}
