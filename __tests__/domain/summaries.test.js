import { createOccurrence, parseLocalTime } from './fixtures';
import {
  chooseSummaryStart,
  isSummaryRefreshDue,
  listRemainingStartTimes,
} from '../../domain/summaries';
import { getClockTime } from '../../utils/time';

const occurrence = createOccurrence('18:00', '20:15');

test.each([
  ['05:50', '05:59', false],
  ['05:59', '06:00', true],
  ['06:00', '17:29', false],
  ['17:29', '17:30', true],
  ['17:30', '17:50', false],
])('isSummaryRefreshDue for 18:00, requested at %s, at %s is %s', (requested, now, expected) => {
  const [requestedMs, nowMs] = [parseLocalTime(requested), parseLocalTime(now)];
  expect(isSummaryRefreshDue({ occurrence, requestedMs, nowMs })).toBe(expected);
});

test.each([
  ['12:00', ['18:00', '19:00', '20:00']],
  ['19:20', ['19:20', '20:00']],
  ['20:10', ['20:10']],
])('at %s the starts left in 18:00–20:15 are %j', (now, expected) => {
  const startTimes = listRemainingStartTimes(occurrence, parseLocalTime(now));
  expect(startTimes.map(getClockTime)).toEqual(expected);
});

describe('chooseSummaryStart for a 36 min route', () => {
  const unrestricted = (peakAqi) => ({ code: 'unrestricted', peakAqi, isRecommendable: true });
  const reduced = (peakAqi) => ({ code: 'reduceEffort', peakAqi, isRecommendable: peakAqi <= 150 });
  const UNKNOWN = { code: 'unknown', peakAqi: 10, isRecommendable: false };

  test.each([
    ['the lowest peak', [unrestricted(70), unrestricted(69), unrestricted(70)], '19:00'],
    ['the earliest on a tie', [unrestricted(70), unrestricted(70), unrestricted(70)], '18:00'],
    ['a finish inside the window', [unrestricted(70), unrestricted(60), unrestricted(10)], '19:00'],
    ['a late finish over restricted air', [reduced(120), reduced(110), unrestricted(90)], '20:00'],
    ['a late finish over unhealthy air', [reduced(170), reduced(160), reduced(140)], '20:00'],
    ['the first start when all are unhealthy', [reduced(190), reduced(160), reduced(155)], '18:00'],
    ['no unknown start', [UNKNOWN, reduced(190), UNKNOWN], '19:00'],
    ['the first start when all are unknown', [UNKNOWN, UNKNOWN, UNKNOWN], '18:00'],
  ])('chooses %s', (_, recommendations, expected) => {
    const planViews = recommendations.map((activityRecommendation, index) => ({
      startMs: parseLocalTime(`${18 + index}:00`),
      selectedRoute: { durationS: 2160 },
      activityRecommendation,
    }));
    expect(getClockTime(chooseSummaryStart(planViews, occurrence).startMs)).toBe(expected);
  });
});
