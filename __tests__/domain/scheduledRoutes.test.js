import { parseLocalTime } from './fixtures';
import { findFulfilledByStart, getScheduleError, hasExpired } from '../../domain/scheduledRoutes';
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

describe('findFulfilledByStart', () => {
  const findFulfilled = (items, startType, clockTime) =>
    findFulfilledByStart(items, {
      routeId: 'route',
      startType,
      startedAtMs: parseLocalTime(clockTime),
    });

  test.each([
    ['directions', '08:49', false],
    ['directions', '08:50', true],
    ['directions', '09:59', true],
    ['directions', '10:00', false],
    ['guidedWalk', '07:59', false],
    ['guidedWalk', '08:00', true],
  ])('a start by %s at %s fulfils a 09:00 route: %s', (startType, clockTime, expected) => {
    expect(Boolean(findFulfilled([createScheduledRoute()], startType, clockTime))).toBe(expected);
  });

  test.each([{ routeId: 'other' }, { status: 'cancelled' }])(
    'ignores an item with %j',
    (overrides) => {
      expect(
        findFulfilled([createScheduledRoute(overrides)], 'guidedWalk', '09:00'),
      ).toBeUndefined();
    },
  );

  test('returns the nearer of two items in range', () => {
    const laterItem = createScheduledRoute({ startAt: toIsoString(parseLocalTime('09:45')) });
    expect(findFulfilled([createScheduledRoute(), laterItem], 'guidedWalk', '09:30')).toBe(
      laterItem,
    );
  });
});

describe('getScheduleError for a 09:00 start', () => {
  const getError = (otherPendingRoutes, now) =>
    getScheduleError({ otherPendingRoutes, routeId: 'route', startMs, nowMs: parseLocalTime(now) });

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
  ])('with %i pending routes of %j is %s', (count, overrides, expected) => {
    expect(getError(Array(count).fill(createScheduledRoute(overrides)), '08:00')).toBe(expected);
  });
});
