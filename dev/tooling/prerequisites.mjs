import getPort from 'get-port';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(commands, missingMessage) {
  const executablePath = commands.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(missingMessage);
  return executablePath;
}

export function assertFirebaseCliInstalled() {
  findExecutable(
    ['firebase'],
    'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
  );
}

export function assertJavaInstalled() {
  findExecutable(['java'], 'Java is not on PATH. The Firestore emulator needs Java 17 or later.');
}

/** Returns the path of the browser that CHROMIUM_PATH names, or else of the Chromium on PATH. */
export function findChromium() {
  return findExecutable(
    process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS,
    'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}

/** Returns the port in the environment variable `variableName`, or `defaultPort`, if it is free. */
export async function resolveFreePort(variableName, defaultPort) {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName} must be an integer from 1 to 65535.`);
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Stop the process on it, or set ${variableName}.`);
  }
  return port;
}
