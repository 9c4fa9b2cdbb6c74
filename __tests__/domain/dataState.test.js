import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { getFreshness } from '../../domain/dataState';
import { toIsoString } from '../../utils/time';

const nowMs = Date.parse('2027-01-07T10:00Z');

function classifyData({ ageMs = 0, observationAgeMs = null, missingShare = 0, isCached = false }) {
  const isObserved = observationAgeMs !== null;
  const estimate = {
    missingShare,
    source: isObserved ? 'observed' : 'forecast',
    observedAt: isObserved ? toIsoString(nowMs - observationAgeMs) : null,
  };
  return getFreshness({ estimate, fetchedAt: toIsoString(nowMs - ageMs), isCached, nowMs });
}

test.each([
  ['forecast', 'the hour is not observed', {}],
  ['recent', 'the observation is 90 min old', { observationAgeMs: 90 * MINUTE_MS }],
  ['forecast', 'the observation is over 90 min old', { observationAgeMs: 90 * MINUTE_MS + 1 }],
  ['cached', 'a recent observation comes from storage', { observationAgeMs: 0, isCached: true }],
  ['cached', 'stored data is 24 h old', { ageMs: 24 * HOUR_MS, isCached: true }],
  ['forecast', '30 % of segments have no sample', { missingShare: 3 / 10 }],
  ['forecast', 'fetchedAt is 5 min in the future', { ageMs: -5 * MINUTE_MS }],
])('dataState is %s when %s', (expected, condition, input) => {
  expect(classifyData(input).dataState).toBe(expected);
});

test.each([
  ['age', 'stored data is over 24 h old', { ageMs: 24 * HOUR_MS + 1, isCached: true }],
  ['age', 'data in memory is over 24 h old', { ageMs: 30 * HOUR_MS }],
  ['age', 'fetchedAt is over 5 min in the future', { ageMs: -5 * MINUTE_MS - 1 }],
  ['coverage', '31 % of segments have no sample', { missingShare: 0.31, observationAgeMs: 0 }],
  ['coverage', 'stored data has gaps', { missingShare: 0.31, isCached: true }],
])('dataState is limited by %s when %s', (limitedCause, condition, input) => {
  expect(classifyData(input)).toMatchObject({ dataState: 'limited', limitedCause });
});

test('dataState is limited when no grid was received', () => {
  const input = { estimate: { missingShare: 1 }, fetchedAt: null, isCached: true, nowMs };
  expect(getFreshness(input)).toMatchObject({ dataState: 'limited', limitedCause: 'noData' });
});

test.each([
  ['the age of the observation for recent', { ageMs: 1000, observationAgeMs: 5000 }, 5000],
  ['the age of the grid for cached', { ageMs: 1000, observationAgeMs: 5000, isCached: true }, 1000],
  ['never negative', { ageMs: -1000 }, 0],
])('ageMs is %s', (title, input, expected) => {
  expect(classifyData(input).ageMs).toBe(expected);
});

test('an hour that the grid does not reach has the cause "beyondForecast"', () => {
  const estimate = { missingShare: 1, source: null };
  const freshness = getFreshness({ estimate, fetchedAt: toIsoString(nowMs), nowMs });
  expect(freshness).toMatchObject({ dataState: 'limited', limitedCause: 'beyondForecast' });
});
