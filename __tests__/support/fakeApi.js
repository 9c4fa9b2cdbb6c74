import { createAqiGrid, createRoute, SPEED_MPS_BY_MODE, START } from './builders';
import { getDistanceM } from '../../utils/geo';

const DEFAULT_ROUTE_NAMES = ['Harbour', 'Park', 'Market', 'River'];
const DEFAULT_PLACES = [
  { name: 'Pocitos', description: 'Montevideo', ...START, hasRouteCoverage: true },
  { name: 'Prado', description: 'Montevideo', lat: -34.86, lon: -56.2, hasRouteCoverage: true },
  { name: 'Lima', description: 'Peru', lat: -12.05, lon: -77.04, hasRouteCoverage: false },
];

function createDefaultRoutes(request) {
  const { lat, lon, mode, loop, destination, speedMps = SPEED_MPS_BY_MODE[mode] } = request;
  const targetDistanceM = request.targetDistanceM ?? request.targetDurationS * speedMps;
  const distanceM = destination ? getDistanceM(request, destination) : targetDistanceM;
  return DEFAULT_ROUTE_NAMES.map((name, index) =>
    createRoute({
      name,
      mode,
      start: { lat, lon },
      bearingDeg: index * 90 + (request.variationIndex ?? 0) * 10,
      routeType: loop ? 'loop' : 'oneWay',
      distanceM: Math.round(distanceM),
      durationS: Math.round(distanceM / speedMps),
    }),
  );
}

function findPlaces(places, query) {
  if (query === '') return places.filter(({ hasRouteCoverage }) => hasRouteCoverage);
  return places.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase()));
}

function createCallableError(code, details) {
  const error = new Error(`The callable failed with code "${code}".`);
  return Object.assign(error, { code: `functions/${code}`, details });
}

/**
 * An in-process `api` service, whose calls reject while `network` is disconnected. By default it
 * returns four routes of the requested length and a grid of AQI 40. In the controls, `callableName`
 * is 'getRoutes', 'getAqiGrid' or 'searchPlace'.
 */
export function createFakeApi(network) {
  const calls = [];
  const interceptors = new Map();
  let createRoutes = createDefaultRoutes;
  let directRoute = null;
  let gridOptions = {};
  let places = DEFAULT_PLACES;

  function createCallable(callableName, createReply) {
    return async (request) => {
      calls.push({ callableName, request });
      const interceptor = interceptors.get(callableName);
      if (!(await network.getIsConnected())) throw createCallableError('internal');
      await interceptor?.(request);
      return createReply(request);
    };
  }

  function rejectCalls(callableName, error, isMatch = () => true) {
    interceptors.set(callableName, (request) => isMatch(request) && Promise.reject(error));
  }

  return {
    getRoutes: createCallable('getRoutes', (request) => ({
      attribution: 'Test map data',
      routes: createRoutes(request),
      directRoute: request.destination ? directRoute : null,
    })),
    getAqiGrid: createCallable('getAqiGrid', ({ lat, lon, ...extent }) =>
      createAqiGrid({ center: { lat, lon }, ...extent, sideCount: 9, ...gridOptions }),
    ),
    searchPlace: createCallable('searchPlace', ({ q }) => ({ places: findPlaces(places, q) })),

    /** Takes an array of `createRoute` results, or a function from the request to one. */
    setRoutes(routes) {
      createRoutes = typeof routes === 'function' ? routes : () => routes;
    },
    /** Sets the `{ distanceM, durationS, trafficLevels }` of replies to a destination. */
    setDirectRoute(value) {
      directRoute = value;
    },
    /** `aqi` is a number, null or a `getAqi` function; `options` are those of `createAqiGrid`. */
    setAqi(aqi, options) {
      gridOptions = { getAqi: typeof aqi === 'function' ? aqi : () => aqi, ...options };
    },
    /** A search matches these by a substring of `name`. */
    setPlaces(value) {
      places = value;
    },
    /** Rejects every later call, or only those for which `isMatch(request)` is true. */
    failCalls(callableName, isMatch) {
      rejectCalls(callableName, createCallableError('unavailable'), isMatch);
    },
    /** Rejects `getRoutes` with `not-found`. `details` is `{ reason, nearestRegion? }`. */
    setNotFound(details, isMatch) {
      rejectCalls('getRoutes', createCallableError('not-found', details), isMatch);
    },
    hangCalls(callableName) {
      interceptors.set(callableName, () => new Promise(() => {}));
    },
    /** Returns an array to which each later call adds `{ request, resolve, reject }`. */
    deferCalls(callableName) {
      const deferredCalls = [];
      interceptors.set(
        callableName,
        (request) =>
          new Promise((resolve, reject) => {
            const error = createCallableError('unavailable');
            deferredCalls.push({ request, resolve, reject: () => reject(error) });
          }),
      );
      return deferredCalls;
    },
    /** Undoes `failCalls`, `setNotFound`, `hangCalls` and `deferCalls` for later calls. */
    restoreCalls(callableName) {
      interceptors.delete(callableName);
    },
    /** Returns the requests of one callable, or of all three, in order. */
    getRequests: (callableName) =>
      calls
        .filter((call) => callableName === undefined || call.callableName === callableName)
        .map(({ request }) => request),
  };
}
