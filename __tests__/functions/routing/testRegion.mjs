import { rmSync } from 'node:fs';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createRegionStore } from '../../../functions/regions/regionStore.js';
import { createGetRoutes } from '../../../functions/routing/getRoutes.js';
import { withBuildContext } from '../../../scripts/regions/buildContext.mjs';
import { compileRegions } from '../../../scripts/regions/compileRegions.mjs';
import * as tasks from '../../../scripts/regions/tasks.mjs';
import {
  createOsmData,
  encodeElevationModel,
  encodeExtract,
  formatPoint,
  getPosition,
} from '../../scripts/regions/testExtract.mjs';

export * from '../../scripts/regions/testExtract.mjs';

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'breezeway-test-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true }));

/** Starting worker threads would take longer than compiling a drawn map. */
const tasksByName = new Map(Object.entries(tasks));
const IN_PROCESS_POOL = {
  run: async (input, { name }) => tasksByName.get(name)(input),
  destroy: async () => {},
};

/** Creates a directory with `{ [fileName]: bytes }`. It is removed when the test file ends. */
export async function createTemporaryDirectory(files = {}) {
  const directory = await mkdtemp(path.join(rootDirectory, 'case-'));
  for (const [fileName, bytes] of Object.entries(files)) {
    await writeFile(path.join(directory, fileName), bytes);
  }
  return directory;
}

export const listPoints = ({ polyline }) => polyline.map(formatPoint);

/** Runs the region build in this process, without the gazetteer. */
export const runTestBuild = ({ inputPath, outputDirectory, log = () => {} }) =>
  withBuildContext({ pool: IN_PROCESS_POOL, log }, (context) =>
    compileRegions({ inputPath, outputDirectory, hasGazetteer: false }, context),
  );

/** Compiles the input `{ [fileName]: bytes }` and returns the output directory. */
export async function compileTestFiles(files) {
  const outputDirectory = await createTemporaryDirectory();
  await runTestBuild({ inputPath: await createTemporaryDirectory(files), outputDirectory });
  return outputDirectory;
}

/** Compiles `{ [regionId]: elements }`, on the terrain `getElevationM(x, y)` if there is one. */
export function compileTestRegions(elementsById, { getElevationM } = {}) {
  const files = getElevationM ? { 'terrain.tif': encodeElevationModel(getElevationM) } : {};
  for (const [id, elements] of Object.entries(elementsById)) {
    files[`${id}.osm.pbf`] = encodeExtract(createOsmData(elements));
  }
  return compileTestFiles(files);
}

/**
 * Returns the routes of a walk from the point `from`: to the point `to` if there is one, and
 * otherwise loops. Other options go into the request as they are.
 */
export async function requestRoutes(directory, { from = '0,0', to, ...parameters }) {
  const getRoutes = createGetRoutes({ regionStore: createRegionStore({ directory }) });
  const destination = to && getPosition(to);
  const request = { ...getPosition(from), mode: 'walk', loop: !to, destination, ...parameters };
  return (await getRoutes(request)).routes;
}

/** Compiles `elements`, and then is like `requestRoutes`. */
export async function findRoutes(elements, { getElevationM, ...request }) {
  return requestRoutes(await compileTestRegions({ town: elements }, { getElevationM }), request);
}
