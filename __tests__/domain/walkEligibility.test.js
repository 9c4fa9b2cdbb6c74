import { getIneligibilityReason } from '../../domain/walkEligibility';

const nowMs = Date.parse('2027-01-07T12:00Z');

test.each([
  [14_999, '12:00:00', null],
  [15_000, '12:00:00', 'tooLong'],
  [3000, '06:00:00', null],
  [3000, '05:59:59', 'tooOld'],
  [3000, '12:05:00', null],
  [3000, '12:05:01', 'tooOld'],
])('getIneligibilityReason at 12:00 for %i m fetched at %s is %s', (distanceM, time, expected) => {
  const route = { distanceM, fetchedAt: `2027-01-07T${time}Z` };
  expect(getIneligibilityReason({ route, routeSet: null, nowMs })).toBe(expected);
});

test.each([
  ['06:00:00', null],
  ['05:59:59', 'tooOld'],
])(
  'getIneligibilityReason for an old route whose request was answered at %s is %s',
  (time, expected) => {
    const route = { distanceM: 3000, fetchedAt: '2027-01-01T12:00Z' };
    const routeSet = { routes: [], fetchedAt: `2027-01-07T${time}Z` };
    expect(getIneligibilityReason({ route, routeSet, nowMs })).toBe(expected);
  },
);
