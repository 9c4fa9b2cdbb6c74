import { parseLocalTime } from './fixtures';
import { getScheduleError, hasExpired, isFulfilledByStart } from '../../domain/scheduledRoutes';
import { toIsoString } from '../../utils/time';

const startMs = parseLocalTime('09:00');

function createScheduledRoute(overrides) {
  return { routeId: 'route', startAt: toIsoString(startMs), status: 'scheduled', ...overrides };
}

test.each([
  ['scheduled', '09:59', false],
  ['scheduled', '10:00', true],
  ['done', '12:00', false],
  ['cancelled', '12:00', false],
])('hasExpired for a %s 09:00 route at %s is %s', (status, now, expected) => {
  expect(hasExpired(createScheduledRoute({ status }), parseLocalTime(now))).toBe(expected);
});

test.each([
  [{}, '07:59', false],
  [{}, '08:00', true],
  [{}, '10:00', true],
  [{}, '10:01', false],
  [{ routeId: 'other' }, '09:00', false],
  [{ status: 'cancelled' }, '09:00', false],
])('isFulfilledByStart for a 09:00 route with %j at %s is %s', (overrides, now, expected) => {
  const start = { routeId: 'route', nowMs: parseLocalTime(now) };
  expect(isFulfilledByStart(createScheduledRoute(overrides), start)).toBe(expected);
});

describe('getScheduleError for a 09:00 start', () => {
  const getError = (scheduledRoutes, now) =>
    getScheduleError({ scheduledRoutes, routeId: 'route', startMs, nowMs: parseLocalTime(now) });

  test.each([
    ['08:59', null],
    ['09:00', 'pastTime'],
  ])('at %s is %s', (now, expected) => {
    expect(getError([], now)).toBe(expected);
  });

  test.each([
    [1, {}, 'duplicate'],
    [49, { routeId: 'other' }, null],
    [50, { routeId: 'other' }, 'pendingLimit'],
    [50, { status: 'cancelled' }, null],
  ])('with %i stored routes of %j is %s', (count, overrides, expected) => {
    expect(getError(Array(count).fill(createScheduledRoute(overrides)), '08:00')).toBe(expected);
  });
});
