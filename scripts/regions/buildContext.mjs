import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import pMap from 'p-map';
import { Piscina } from 'piscina';

/** Each worker adds up to 250 MB, so a machine with more cores still builds in the stated memory. */
const WORKER_COUNT = Math.min(availableParallelism(), 4);
/** With a higher limit, V8 lets a heap grow to four times its live size before it collects. */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 48 };
const PROGRESS_INTERVAL_MS = 3000;

/**
 * @typedef {{ run: (input: object, options: { name: string }) => Promise<any>,
 *   destroy: () => Promise<void> }} TaskPool Calls the exports of a module.
 *
 * @typedef {object} BuildContext
 * @property {string} workDirectory For temporary files.
 * @property {(taskName: string, input: object) => Promise<any>} runTask
 * @property {(label: string, taskName: string, inputs: object[]) => Promise<any[]>} runTasks Runs
 *   one task for each input in parallel, and logs their progress.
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

function createProgressLogger(label, totalCount, log) {
  let doneCount = 0;
  let loggedAtMs = Date.now();
  if (totalCount > 0) log(label);
  return function countTask() {
    doneCount++;
    if (Date.now() - loggedAtMs < PROGRESS_INTERVAL_MS) return;
    loggedAtMs = Date.now();
    log(`${label}: ${Math.floor((100 * doneCount) / totalCount)} %`);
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
    const countTask = createProgressLogger(label, inputs.length, log);
    // One waiting task for each worker keeps it busy, and the rest never start after a failure.
    return pMap(inputs, (input) => runTask(name, input).finally(countTask), {
      concurrency: 2 * WORKER_COUNT,
    });
  }
  try {
    return await build({ workDirectory, runTask, runTasks });
  } finally {
    await pool.destroy();
    process.off('exit', removeWorkDirectory);
    removeWorkDirectory();
  }
}
