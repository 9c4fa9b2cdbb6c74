import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_FUNCTIONS_DIRECTORY = fileURLToPath(new URL('../functions', import.meta.url));

/** The "demo-" prefix lets the Firebase emulators run with no login and no real project. */
export const PROJECT_ID = 'demo-breezeway';

export const LOOPBACK_HOST = '127.0.0.1';

/** Turns off the account, telemetry, update and cloud metadata requests of the Expo and Firebase CLIs. */
export const OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export async function readProjectJson(relativePath) {
  return JSON.parse(await readFile(path.join(ROOT_DIRECTORY, relativePath), 'utf8'));
}
