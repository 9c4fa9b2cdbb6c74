import {
  formatActivityNote,
  formatAqi,
  formatFreshness,
  formatFreshnessExplanation,
} from '../../locales/aqiText';
import { initLocalization } from '../../locales/initLocalization';

beforeAll(initLocalization);

test.each([
  [0, '0'],
  [null, '–'],
])('formatAqi of %s is %s', (estAqi, expected) => {
  expect(formatAqi(estAqi)).toBe(expected);
});

test.each([
  [{ dataState: 'recent', ageMs: 59_999 }, 'Recent · just updated'],
  [{ dataState: 'forecast', ageMs: 60_000 }, 'Forecast · 1 min old'],
  [{ dataState: 'cached', ageMs: 0, isUpdating: true }, 'Cached · Updating'],
  [{ dataState: 'limited', ageMs: Infinity }, 'Limited'],
])('formatFreshness of %p is %s', (freshness, expected) => {
  expect(formatFreshness(freshness)).toBe(expected);
});

test.each([
  [{ dataState: 'forecast' }, 'a forecast alone'],
  [{ dataState: 'forecast', isMonitorAdjusted: true }, 'monitors have corrected'],
  [{ dataState: 'recent' }, '90 minutes'],
  [{ dataState: 'limited', limitedCause: 'age' }, 'more than a day old'],
])('formatFreshnessExplanation of %j contains "%s"', (freshness, expected) => {
  expect(formatFreshnessExplanation(freshness)).toContain(expected);
});

test.each([
  ['walk', { code: 'unknown', peakCategory: 'good' }, /isn’t enough air data/],
  ['jog', { code: 'unrestricted', peakCategory: 'moderate' }, /breathing rate/],
  ['walk', { code: 'reduceEffort', peakCategory: 'unhealthy' }, /^Everyone.*stay in\.$/],
  ['jog', { code: 'reduceEffort', peakCategory: 'unhealthy' }, /^Everyone.*breathing rate/],
  [
    'jog',
    { code: 'stayIndoors', peakCategory: 'unhealthy', isSensitiveGroup: true },
    /until it clears\.$/,
  ],
])('formatActivityNote advises on a %s with %j', (mode, recommendation, expected) => {
  expect(formatActivityNote(recommendation, mode)).toMatch(expected);
});
