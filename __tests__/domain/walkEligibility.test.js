import { getIneligibilityReason } from '../../domain/walkEligibility';

test.each([
  [14_999, '12:00:00', null],
  [15_000, '12:00:00', 'tooLong'],
  [3000, '06:00:00', null],
  [3000, '05:59:59', 'tooOld'],
  [3000, '12:05:00', null],
  [3000, '12:05:01', 'tooOld'],
])('getIneligibilityReason at 12:00 for %i m fetched at %s is %s', (distanceM, time, expected) => {
  const route = { distanceM, fetchedAt: `2027-01-07T${time}Z` };
  expect(getIneligibilityReason(route, Date.parse('2027-01-07T12:00Z'))).toBe(expected);
});
