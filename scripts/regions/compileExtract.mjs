import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { getExtractSizeMb } from './readExtract.mjs';

// Without a limit, V8 lets the heap grow to four times its live size before it collects.
const BASE_HEAP_MB = 700;
const HEAP_MB_PER_EXTRACT_MB = 50;
/** Above the default, because the build creates many short-lived objects. */
const YOUNG_GENERATION_MB = 96;

/**
 * Compiles one extract in a worker thread, whose heap is sized to the extract and is released
 * before the next one starts.
 * @param {(stepName: string) => void} reportProgress
 * @returns {Promise<{ region: object, files: Map<string, Uint8Array> }>}
 */
export async function compileExtract(extractPath, reportProgress) {
  const heapMb = BASE_HEAP_MB + HEAP_MB_PER_EXTRACT_MB * (await getExtractSizeMb(extractPath));
  const worker = new Worker(new URL('./compileExtractWorker.mjs', import.meta.url), {
    workerData: { extractPath },
    resourceLimits: {
      maxOldGenerationSizeMb: heapMb,
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MB,
    },
  });

  let result;
  worker.on('message', (message) => {
    if (message.result) result = message.result;
    else reportProgress(message.stepName);
  });
  await once(worker, 'exit').catch((cause) => {
    if (cause.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw cause;
    const problem = `needs more than ${Math.round(heapMb)} MB of memory`;
    throw new Error(`${extractPath} ${problem}. Use an extract of a smaller area.`, { cause });
  });
  return result;
}
