import { createPosition, createRoute, START } from './builders';
import { createTestServices } from './testServices';

export const POCITOS = { name: 'Pocitos', ...START };
export const BUCEO = { name: 'Buceo', ...createPosition({ eastM: 2000 }) };
/** 40 km from Pocitos, and listed by search as outside route coverage. */
export const ATLANTIDA = { name: 'Atlántida', ...createPosition({ eastM: 40_000 }) };

// One 3 km square loop per quadrant around the start, so that each has samples of its own.
const QUADRANTS = [
  { name: 'Park', bearingDeg: 0, northM: 5, eastM: 5 },
  { name: 'Harbour', bearingDeg: 90, northM: -5, eastM: 5 },
  { name: 'Market', bearingDeg: 180, northM: -5, eastM: -5 },
  { name: 'Station', bearingDeg: 270, northM: 5, eastM: -5 },
];
const DEFAULT_AQI_BY_ROUTE = { Park: 40, Harbour: 45, Market: 55, Station: 65 };

function describeSample(sample) {
  const { name } = QUADRANTS.find(
    ({ northM, eastM }) => northM * sample.northM > 0 && eastM * sample.eastM > 0,
  );
  return { ...sample, routeName: name, hour: new Date(sample.timeMs).getHours() };
}

function createRoutes({ lat, lon, mode, loop }, routeOverrides) {
  return QUADRANTS.map(({ name, bearingDeg, ...offset }) =>
    createRoute({
      name,
      mode,
      bearingDeg,
      routeType: loop ? 'loop' : 'oneWay',
      start: createPosition({ ...offset, origin: { lat, lon } }),
      ...routeOverrides[name],
    }),
  );
}

function createSearchResult(place) {
  return { ...place, description: 'Uruguay', hasRouteCoverage: place !== ATLANTIDA };
}

/**
 * Creates services whose `api` returns the loops Park, Harbour, Market and Station around any
 * start, by default with AQI 40, 45, 55 and 65 at every hour.
 *
 * @param {Function} options.getAqi Receives a sample's `{ routeName, hour, northM, eastM, timeMs }`.
 * @param {object} options.routeOverrides `createRoute` arguments by route name.
 */
export function createScenario({
  tier = 'starter',
  deviceType = 'phone',
  getAqi = ({ routeName }) => DEFAULT_AQI_BY_ROUTE[routeName],
  observedAt = null,
  routeOverrides = {},
} = {}) {
  const services = createTestServices();
  services.billing.setTier(tier);
  services.device.setDeviceType(deviceType);
  services.api.setRoutes((request) => createRoutes(request, routeOverrides));
  services.api.setAqi((sample) => getAqi(describeSample(sample)), {
    radiusM: 1000,
    sideCount: 6,
    observedAt,
  });
  services.api.setPlaces([POCITOS, BUCEO, ATLANTIDA].map(createSearchResult));
  return services;
}

/** A `getAqi` option: 55 at 09:00 and 70 at every other hour, on every route. */
export function getAqiCleanerAtNine({ hour }) {
  return hour === 9 ? 55 : 70;
}
