import { execa } from 'execa';
import pWaitFor from 'p-wait-for';

import { OFFLINE_ENV, ROOT_DIRECTORY } from './project.mjs';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 100;

/** Starts an execa subprocess that is terminated at cleanup. Its promise never rejects. */
export function startSubprocess(addCleanup, file, args, options = {}) {
  const subprocess = execa(file, args, {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    reject: false,
    forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
    ...options,
    env: { ...OFFLINE_ENV, ...options.env },
  });
  addCleanup(async () => {
    subprocess.kill();
    await subprocess;
  });
  return subprocess;
}

/** Resolves when `isReady()` is true. Rejects, with the output of `subprocess`, if it exits first. */
export function waitUntilReady({ name, subprocess, isReady }) {
  return Promise.race([
    pWaitFor(isReady, {
      interval: POLL_INTERVAL_MS,
      timeout: {
        milliseconds: STARTUP_TIMEOUT_MS,
        message: `${name} did not start within ${STARTUP_TIMEOUT_MS / 1000} s.`,
      },
    }),
    subprocess.then(({ all = '', exitCode, signal }) => {
      throw new Error(`${all}\n${name} exited during startup (${signal ?? exitCode}).`.trim());
    }),
  ]);
}
