import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { LOOPBACK_HOST, PROJECT_ID } from './project.mjs';

/** Returns `invokeCallable(name, data)`, which resolves to the reply of the emulator at `port`. */
export function createCallableClient(port) {
  const functions = getFunctions(initializeApp({ projectId: PROJECT_ID }, `emulator-${port}`));
  connectFunctionsEmulator(functions, LOOPBACK_HOST, port);
  return async (name, data) => (await httpsCallable(functions, name)(data)).data;
}
