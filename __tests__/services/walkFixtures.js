const START_MS = Date.parse('2027-01-08T10:00:00Z');

/** A recorded sample `offsetS` seconds after the start of `createWalk`'s walk. */
export function createSample({ offsetS = 0, ...overrides } = {}) {
  return {
    lat: -34.91,
    lon: -56.15,
    timeMs: START_MS + offsetS * 1000,
    accuracyM: 5,
    altitudeM: 12,
    altitudeAccuracyM: 3,
    speedMps: 1.4,
    courseDeg: 90,
    ...overrides,
  };
}

/** A walk from 10:00 to 10:30 UTC. */
export function createWalk(route = [createSample()]) {
  return { route, start: new Date(START_MS), end: new Date('2027-01-08T10:30:00Z') };
}
