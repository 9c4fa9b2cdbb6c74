import { formatDeparture, formatHourLabel, formatHourPhrase } from '../../locales/adviceText';
import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { parseLocalTime } from '../domain/fixtures';

const formatter = createFormatter({ units: 'metric', uses24HourClock: true });

beforeAll(initLocalization);

test.each([
  [true, 'Leaving now', 'right now'],
  [false, 'Leaving at 09:00', 'at 09:00'],
])('a 09:00 start with isNow %s reads "%s" and "%s"', (isNow, departure, phrase) => {
  const hour = { isNow, startMs: parseLocalTime('09:00') };
  const nowMs = hour.startMs;
  expect(formatDeparture({ ...hour, nowMs }, formatter)).toBe(departure);
  expect(formatHourPhrase(hour, { formatter, nowMs })).toBe(phrase);
});

test.each([
  [{ isNow: true, estAqi: null, isDark: true }, 'Now, No estimate, After dark'],
  [
    { estAqi: 55, category: 'moderate', isCleaner: true, isRecommendable: true, isInWindow: true },
    'Today, 09:00, Estimated AQI 55, Moderate, Cleaner hour, Your window',
  ],
  [
    {
      estAqi: 234,
      category: 'veryUnhealthy',
      isCleaner: true,
      baseline: { isNow: true, startMs: 0, estAqi: 253 },
    },
    'Today, 09:00, Estimated AQI 234, Very Unhealthy, Cleaner hour, but not advised, Down from AQI 253 now',
  ],
  [
    { estAqi: 20, category: 'good', limitedCause: 'coverage' },
    'Today, 09:00, Estimated AQI 20, Good, Limited data',
  ],
])('formatHourLabel of %j is "%s"', (hour, expected) => {
  const nowMs = parseLocalTime('09:00');
  expect(formatHourLabel({ ...hour, startMs: nowMs }, { formatter, nowMs })).toBe(expected);
});
