import { constants } from 'node:os';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** `runCleanups()` awaits each callback that was passed to `addCleanup`, last first. */
export function createCleanupStack() {
  const cleanups = [];
  return {
    addCleanup: (cleanup) => cleanups.push(cleanup),
    async runCleanups() {
      while (cleanups.length > 0) await cleanups.pop()();
    },
  };
}

/**
 * Runs a command-line program that starts servers, and exits with the code that `main` returns.
 *
 * `main` receives `addCleanup(callback)`. The callbacks run in reverse order when `main` settles or
 * a stop signal arrives. An error from `main` is printed as its message alone, with exit code 1.
 */
export async function runCommand(main) {
  const { addCleanup, runCleanups } = createCleanupStack();
  const signalExitCode = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });

  let exitCode;
  try {
    exitCode = await Promise.race([main(addCleanup), signalExitCode]);
  } catch (error) {
    console.error(error.message);
    exitCode = 1;
  }

  await runCleanups();
  process.exit(exitCode);
}
