import { getHourAdvice } from '../../domain/advice';
import {
  formatAdvice,
  formatDeparture,
  formatHourLabel,
  formatHourPhrase,
} from '../../locales/adviceText';
import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { estimateLocalHours, parseLocalTime } from '../domain/fixtures';

const formatter = createFormatter({ units: 'metric', uses24HourClock: true });

beforeAll(initLocalization);

test.each([
  [{ now: '06:00' }, 'Cleaner at 09:00: AQI 55, not 70', /^Compared with your usual 07:00/],
  [{ now: '09:30' }, 'Cleaner now: AQI 55, not 70', /usual 07:00/],
  [{ now: '2027-01-06T20:00' }, 'Cleaner at 09:00: AQI 55, not 70', /^Tomorrow/],
  [{ now: '06:00', windows: [] }, 'Cleaner at 09:00: AQI 55, not 70', /with now/],
  [{ now: '12:00' }, 'No cleaner hour around your window', /within 2 hours/],
  [{ now: '12:00', defaultAqi: null }, 'Hours can’t be compared', /No estimates/],
])('formatAdvice for %j is "%s"', (scenario, title, detailPattern) => {
  const advice = getHourAdvice(estimateLocalHours({ aqiByTime: { '09:00': 55 }, ...scenario }));
  const text = formatAdvice(advice, { formatter, nowMs: parseLocalTime(scenario.now) });
  expect(text).toEqual({ title, detail: expect.stringMatching(detailPattern) });
});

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
    { estAqi: 55, category: 'moderate', isCleaner: true, isInWindow: true },
    'Today, 09:00, Estimated AQI 55, Moderate, Cleaner hour, Your window',
  ],
])('formatHourLabel of %j is "%s"', (hour, expected) => {
  const nowMs = parseLocalTime('09:00');
  expect(formatHourLabel({ ...hour, startMs: nowMs }, { formatter, nowMs })).toBe(expected);
});
