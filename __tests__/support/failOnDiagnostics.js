// Importing this module makes a test fail on console.error, console.warn, a missing locale key or
// a missing interpolation value.
import { format } from 'node:util';

import { init as initI18next } from 'i18next';

const diagnostics = [];

// A later `init` keeps these options.
initI18next({
  resources: {},
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) => diagnostics.push(`Missing locale key ${key}`),
  missingInterpolationHandler(text, [placeholder]) {
    diagnostics.push(`Missing value for ${placeholder} in "${text}"`);
  },
});

/** Returns the messages recorded so far and removes them, for a test that expects some. */
export function consumeDiagnostics() {
  return diagnostics.splice(0);
}

beforeEach(() => {
  for (const methodName of ['error', 'warn']) {
    jest
      .spyOn(console, methodName)
      .mockImplementation((...values) => diagnostics.push(format(...values)));
  }
});

afterEach(() => {
  expect(consumeDiagnostics()).toEqual([]);
});
