// Thunks never navigate or show messages. They return one of these results to `usePlusAction`.

export const SUCCESS = { status: 'success' };

/** A success that the user is told of. `code` is a key under `notices` in the locales. */
export function createNotice(code, values = {}) {
  return { ...SUCCESS, notice: { code, values } };
}

/** `error` is a key under `errors` in the locales. Without one, the screen shows the failure. */
export function createFailure(error = null) {
  return { status: 'failure', error };
}

/** `feature` is a key under `paywall.headline` in the locales. */
export function createPlusRequirement(feature) {
  return { status: 'plusRequired', feature };
}
