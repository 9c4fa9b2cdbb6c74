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
  [{ dataState: 'recent', ageMs: 59_999 }, 'Recent · <1 min'],
  [{ dataState: 'forecast', ageMs: 60_000 }, 'Forecast · 1 min'],
  [{ dataState: 'cached', ageMs: 0, isUpdating: true }, 'Cached · Updating'],
  [{ dataState: 'limited', ageMs: Infinity }, 'Limited'],
])('formatFreshness of %p is %s', (freshness, expected) => {
  expect(formatFreshness(freshness)).toBe(expected);
});

test.each([
  [{ dataState: 'recent' }, '90 minutes'],
  [{ dataState: 'limited', limitedCause: 'age' }, 'more than a day old'],
])('formatFreshnessExplanation of %j contains "%s"', (freshness, expected) => {
  expect(formatFreshnessExplanation(freshness)).toContain(expected);
});

test.each([
  ['walk', null, null, /no air estimate/],
  ['jog', 'moderate', null, /breathing rate/],
  ['walk', 'unhealthy', 'unhealthy', /^Everyone.*staying in\.$/],
  ['jog', 'unhealthy', 'unhealthy', /^Everyone.*breathing rate/],
])(
  'formatActivityNote advises on a %s in category %s',
  (mode, category, cautionCategory, expected) => {
    expect(formatActivityNote({ mode, category, cautionCategory })).toMatch(expected);
  },
);
