import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { createApi } from '../services/api';

const PROJECT_ID = 'demo-breezeway';

/** The `api` service, connected to the functions emulator at `host` and `port`. */
export function createEmulatorApi({ host, port }) {
  // One Firebase app per address; initializeApp returns the existing app for a repeated name.
  const app = initializeApp({ projectId: PROJECT_ID }, `emulator-${host}-${port}`);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, Number(port));
  return createApi(functions);
}

/** Reads the emulator's port, which `npm run dev` passes to the dev bundles. */
export function readEmulatorPort() {
  const port = process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT;
  if (!port) {
    throw new Error('EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT is not set. Start with `npm run dev`.');
  }
  return port;
}
