import { httpsCallable } from 'firebase/functions';

const CALL_TIMEOUT_MS = 10_000;

/** The three callables of a Firebase `functions` instance. Each resolves to the reply's data. */
export function createApi(functions) {
  function createCall(functionName) {
    const callable = httpsCallable(functions, functionName, { timeout: CALL_TIMEOUT_MS });
    return async (request) => (await callable(request)).data;
  }

  return {
    getRoutes: createCall('getRoutes'),
    getAqiGrid: createCall('getAqiGrid'),
    searchPlace: createCall('searchPlace'),
  };
}
