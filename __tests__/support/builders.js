import CheapRuler from 'cheap-ruler';
import range from 'lodash/range';

import { HOUR_MS } from '../../constants/time';

/** The default start of routes and centre of grids: Pocitos, Montevideo. */
export const START = { lat: -34.91, lon: -56.15 };

export const MORNING_WINDOW = { weekday: null, start: '07:00', end: '08:00' };

export const SPEED_MPS_BY_MODE = { walk: 5000 / 3600, jog: 2.5 };

const PROFILE_INTERVAL_M = 50;

// Each leg has an equal share of the distance. `turnDeg` is relative to the first leg.
const LEGS_BY_ROUTE_TYPE = {
  loop: [
    { turnDeg: 0, streetName: 'First Street' },
    { turnDeg: 90, streetName: 'Second Street', turnDirection: 'right' },
    { turnDeg: 180, streetName: 'Third Street', turnDirection: 'right' },
    { turnDeg: 270, streetName: 'Fourth Street', turnDirection: 'right' },
  ],
  outAndBack: [
    { turnDeg: 0, streetName: 'First Street' },
    { turnDeg: 180, streetName: 'First Street', turnDirection: 'uTurn' },
  ],
  oneWay: [{ turnDeg: 0, streetName: 'First Street' }],
};

/** Returns the `{ lat, lon }` position at an offset in metres from `origin`. */
export function createPosition({ northM = 0, eastM = 0, origin = START } = {}) {
  const ruler = new CheapRuler(origin.lat, 'meters');
  const [lon, lat] = ruler.offset([origin.lon, origin.lat], eastM, northM);
  return { lat, lon };
}

/** Returns `count` starts, 1 km apart, named from "Place 1". */
export function createStarts(count) {
  return range(1, count + 1).map((number) => ({
    name: `Place ${number}`,
    ...createPosition({ northM: number * 1000 }),
  }));
}

function createPolyline({ start, bearingDeg, routeType, distanceM }) {
  const ruler = new CheapRuler(start.lat, 'meters');
  const legs = LEGS_BY_ROUTE_TYPE[routeType];
  const points = [[start.lon, start.lat]];
  for (const { turnDeg } of legs) {
    points.push(ruler.destination(points.at(-1), distanceM / legs.length, bearingDeg + turnDeg));
  }
  if (routeType !== 'oneWay') points[legs.length] = points[0];
  return points.map(([lon, lat]) => [lat, lon]);
}

/** Returns `trafficLevels` or `elevationsM`: `getValue(startM)` for each 50 m of `distanceM`. */
export function createProfile(distanceM, getValue) {
  return range(0, distanceM, PROFILE_INTERVAL_M).map((startM) => getValue(startM));
}

/**
 * Creates a route of a `getRoutes` reply, which has no `fetchedAt`. Its polyline is `distanceM`
 * long and leaves `start` at `bearingDeg`: a clockwise square for a loop, otherwise a line.
 * Every other key of the argument overrides or adds a field.
 */
export function createRoute({ start = START, bearingDeg = 0, ...overrides } = {}) {
  const { mode = 'walk', routeType = 'loop', distanceM = 3000 } = overrides;
  const legs = LEGS_BY_ROUTE_TYPE[routeType].map(({ turnDeg, ...leg }, pointIndex) => ({
    ...leg,
    pointIndex,
  }));
  return {
    id: [mode, routeType, distanceM, bearingDeg, start.lat, start.lon].join(':'),
    name: null,
    mode,
    routeType,
    polyline: createPolyline({ start, bearingDeg, routeType, distanceM }),
    distanceM,
    durationS: Math.round(distanceM / SPEED_MPS_BY_MODE[mode]),
    greenShare: 0,
    majorRoadShare: 0,
    waterfrontShare: 0,
    unlitShare: 0,
    hasStairs: false,
    startOffsetM: 0,
    trafficLevels: createProfile(distanceM, () => 0),
    accessRestrictions: [],
    ascentM: null,
    descentM: null,
    maxGrade: null,
    elevationsM: null,
    turnCues: legs.slice(1),
    streets: legs.map(({ pointIndex, streetName }) => ({
      pointIndex,
      name: streetName,
      wayType: 'street',
    })),
    ...overrides,
  };
}

/**
 * Creates a `getAqiGrid` reply of `sideCount` × `sideCount` samples within `radiusM` of `center`,
 * for `pastHourCount` hours before the UTC hour of `nowMs`, that hour and `hours` more.
 * `getAqi({ lat, lon, northM, eastM, timeMs })` returns a sample's value or null; `northM` and
 * `eastM` are offsets from `center`. With `observedAt` (ISO) the current hour is `observed`.
 * `getRoadsideAqi` also receives the sample's `aqi`, which is its default. `utcOffsetMinutes`
 * defaults to the offset of the test's time zone.
 */
export function createAqiGrid({
  center = START,
  radiusM = 2400,
  sideCount = 25,
  hours = 48,
  pastHourCount = 6,
  nowMs = Date.now(),
  observedAt = null,
  isMonitorAdjusted = false,
  utcOffsetMinutes,
  getAqi = () => 40,
  getRoadsideAqi = ({ aqi }) => aqi,
  ...overrides
} = {}) {
  const stepM = (2 * radiusM) / (sideCount - 1);
  const offsetsM = range(sideCount).map((index) => index * stepM - radiusM);
  const samples = offsetsM.flatMap((northM) =>
    offsetsM.map((eastM) => ({
      northM,
      eastM,
      ...createPosition({ northM, eastM, origin: center }),
    })),
  );
  const hourlyGrids = range(-pastHourCount, hours + 1).map((hourOffset) => {
    const timeMs = (Math.floor(nowMs / HOUR_MS) + hourOffset) * HOUR_MS;
    const isObserved = hourOffset === 0 && observedAt !== null;
    const aqiValues = samples.map((sample) => getAqi({ ...sample, timeMs }));
    return {
      time: new Date(timeMs).toISOString(),
      source: isObserved ? 'observed' : 'forecast',
      observedAt: isObserved ? observedAt : null,
      dominantPollutant: 'pm25',
      isMonitorAdjusted: isObserved || isMonitorAdjusted,
      utcOffsetMinutes: utcOffsetMinutes ?? 0 - new Date(timeMs).getTimezoneOffset(),
      aqiValues,
      roadsideAqiValues: aqiValues.map((aqi, index) =>
        aqi === null ? null : getRoadsideAqi({ ...samples[index], timeMs, aqi }),
      ),
    };
  });
  return {
    fetchedAt: new Date(nowMs).toISOString(),
    attribution: 'Test air data',
    originLat: samples[0].lat,
    originLon: samples[0].lon,
    latStepDeg: samples[sideCount].lat - samples[0].lat,
    lonStepDeg: samples[1].lon - samples[0].lon,
    rowCount: sideCount,
    columnCount: sideCount,
    hourlyGrids,
    ...overrides,
  };
}
