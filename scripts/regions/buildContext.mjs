import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { sum } from 'd3-array';
import pMap from 'p-map';
import { Piscina } from 'piscina';

/**
 * V8 compiles and collects for each worker on threads of its own, which use about one more core.
 * The maximum keeps a machine with many cores within the stated memory.
 */
const WORKER_COUNT = Math.min(Math.ceil(availableParallelism() / 2), 3);
const RESOURCE_LIMITS = {
  // The higher the limit, the more garbage V8 lets a heap hold before it collects.
  maxOldGenerationSizeMb: 1024,
  // Above the default, so that the objects of most tiles are never copied to the old generation.
  maxYoungGenerationSizeMb: 192,
};
const PROGRESS_INTERVAL_MS = 3000;

/**
 * @typedef {{ run: (input: object, options: { name: string }) => Promise<any>,
 *   destroy: () => Promise<void> }} TaskPool Calls the exports of a module.
 *
 * @typedef {object} BuildContext
 * @property {string} workDirectory For temporary files.
 * @property {(taskName: string, input: object) => Promise<any>} runTask
 * @property {(label: string, taskName: string, inputs: object[]) => Promise<any[]>} runTasks Runs
 *   one task for each input in parallel, and logs their progress, by `byteLength` if they have one.
 */

/** @returns {TaskPool} */
export const createWorkerPool = (moduleUrl, resourceLimits = RESOURCE_LIMITS) =>
  new Piscina({
    filename: moduleUrl.href,
    minThreads: 0,
    maxThreads: WORKER_COUNT,
    idleTimeout: Infinity,
    resourceLimits,
    // geotiff imports web-worker, which throws in a thread that has no workerData.
    workerData: {},
  });

function createProgressLogger(label, totalSize, log) {
  let doneSize = 0;
  let loggedAtMs = Date.now();
  if (totalSize > 0) log(label);
  return function addProgress(size) {
    doneSize += size;
    if (Date.now() - loggedAtMs < PROGRESS_INTERVAL_MS) return;
    loggedAtMs = Date.now();
    log(`${label}: ${Math.floor((100 * doneSize) / totalSize)} %`);
  };
}

/**
 * Resolves to `build(context)`. Afterwards it destroys `pool` and removes the work directory.
 * @param {{ pool: TaskPool, log: (line: string) => void }} options
 * @param {(context: BuildContext) => Promise<any>} build
 */
export async function withBuildContext({ pool, log }, build) {
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'breezeway-build-'));
  const removeWorkDirectory = () => rmSync(workDirectory, { recursive: true, maxRetries: 3 });
  process.once('exit', removeWorkDirectory);

  const runTask = (name, input) => pool.run(input, { name });
  function runTasks(label, name, inputs) {
    const getSize = (input) => input.byteLength ?? 1;
    const addProgress = createProgressLogger(label, sum(inputs, getSize), log);
    const runCountedTask = (input) =>
      runTask(name, input).finally(() => addProgress(getSize(input)));
    // One waiting task for each worker keeps it busy, and the rest never start after a failure.
    return pMap(inputs, runCountedTask, { concurrency: 2 * WORKER_COUNT });
  }
  try {
    return await build({ workDirectory, runTask, runTasks });
  } finally {
    await pool.destroy();
    process.off('exit', removeWorkDirectory);
    removeWorkDirectory();
  }
}
