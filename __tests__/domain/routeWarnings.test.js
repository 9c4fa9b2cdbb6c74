import range from 'lodash/range';

import { parseLocalTime } from './fixtures';
import { createCandidates } from '../../domain/routeCandidates';
import { getRouteWarnings } from '../../domain/routeWarnings';
import { createAqiGrid, createPosition, createRoute } from '../support/builders';

/** Returns the warnings of a 36 min loop, which reaches each of its four corners after 9 min more. */
function getWarnings({ start = '12:00', utcOffsetMinutes, destination = null, ...overrides }) {
  const startMs = parseLocalTime(start);
  const grid = createAqiGrid({ nowMs: startMs, sideCount: 2, utcOffsetMinutes });
  const [route] = createCandidates([createRoute(overrides)], grid);
  return getRouteWarnings({ route, destination, grid, startMs });
}

/** Creates a park from the loop's first corner to its second that opens 09:00–17:00. */
function createPark({ weekdayIndexes = range(7), monthIndexes = range(12), ...overrides } = {}) {
  const intervals = weekdayIndexes.map((index) => [index * 1440 + 540, index * 1440 + 1020]);
  return {
    name: 'Botanic Garden',
    openingHours: '09:00-17:00',
    pointIndex: 1,
    endPointIndex: 2,
    openIntervalsByMonth: range(12).map((index) => (monthIndexes.includes(index) ? intervals : [])),
    ...overrides,
  };
}

describe('mayBeClosed', () => {
  test.each([
    ['08:50', true],
    ['08:52', false],
    ['16:30', false],
    ['16:35', true],
  ])('for a start at %s is %s', (start, expected) => {
    expect(getWarnings({ start, accessRestrictions: [createPark()] }).mayBeClosed).toBe(expected);
  });

  test.each([
    ['opens only on Thursdays', { weekdayIndexes: [3] }, false],
    ['opens only on Fridays', { weekdayIndexes: [4] }, true],
    ['opens only in January', { monthIndexes: [0] }, false],
    ['opens only in February', { monthIndexes: [1] }, true],
    ['has unreadable hours', { openIntervalsByMonth: null }, true],
  ])('on a Thursday in January follows a park that %s', (title, overrides, expected) => {
    expect(getWarnings({ accessRestrictions: [createPark(overrides)] }).mayBeClosed).toBe(expected);
  });

  test('uses the clock of the place, not that of the device', () => {
    const options = { utcOffsetMinutes: 540, accessRestrictions: [createPark()] };
    expect(getWarnings(options).mayBeClosed).toBe(true);
  });

  test('lists a park once when only its second pass is too late', () => {
    const accessRestrictions = [createPark(), createPark({ pointIndex: 3, endPointIndex: 4 })];
    expect(getWarnings({ start: '16:30', accessRestrictions }).restrictions).toEqual([
      { name: 'Botanic Garden', openingHours: '09:00-17:00', mayBeClosed: true },
    ]);
  });
});

test.each([
  ['ends before dusk', { start: '19:30', unlitShare: 0.5 }, false],
  ['ends after dusk', { start: '20:15', unlitShare: 0.5 }, true],
  ['starts before dawn', { start: '05:00', unlitShare: 0.5 }, true],
  ['has under 100 m unlit at night', { start: '23:00', unlitShare: 0.03 }, false],
])('isUnlitAfterDark follows an activity that %s', (title, options, expected) => {
  expect(getWarnings(options).isUnlitAfterDark).toBe(expected);
});

test.each([
  [99, 0],
  [425, 425],
])('a start %i m from the user is reported as %i', (startOffsetM, expected) => {
  expect(getWarnings({ startOffsetM }).startOffsetM).toBe(expected);
});

test('endOffsetM is the distance from the end of the route to the destination', () => {
  const destination = createPosition({ northM: 3300 });
  expect(getWarnings({ routeType: 'oneWay', destination }).endOffsetM).toBeCloseTo(300, 0);
});
