import mapValues from 'lodash/mapValues';

import { createHourlyAqiGrid, createOccurrence, parseLocalTime } from './fixtures';
import { DEFAULT_REQUEST } from '../../domain/routeRequest';
import {
  findBestStart,
  findSummary,
  isNearWindowStart,
  isSummaryDue,
} from '../../domain/summaries';
import { getClockTime, toIsoString } from '../../utils/time';
import { createRoute, START } from '../support/builders';

const occurrence = createOccurrence('18:00', '21:00');
const place = { id: 'home', ...START, lastRequest: DEFAULT_REQUEST };

function createSummary({ isCached = false, ...localTimes } = {}) {
  const times = {
    windowStart: '18:00',
    windowEnd: '21:00',
    bestWindowStart: '18:00',
    preparedAt: '06:00',
    ...localTimes,
  };
  return {
    placeId: 'home',
    request: DEFAULT_REQUEST,
    refreshedAt: null,
    isCached,
    ...mapValues(times, (time) => toIsoString(parseLocalTime(time))),
  };
}

test.each([
  ['17:29', false],
  ['17:30', true],
  ['18:30', true],
  ['18:31', false],
])('isNearWindowStart of 18:00 at %s is %s', (time, expected) => {
  expect(isNearWindowStart(occurrence, parseLocalTime(time))).toBe(expected);
});

test.each([
  ['05:59', null, false],
  ['06:00', null, true],
  ['17:29', {}, false],
  ['17:30', {}, true],
  ['17:50', { refreshedAt: '17:29' }, true],
  ['17:50', { refreshedAt: '17:30' }, false],
  ['12:00', { isCached: true }, true],
  ['12:00', { preparedAt: '05:59' }, true],
  ['18:59', { bestWindowStart: '18:00' }, false],
  ['19:00', { bestWindowStart: '18:00' }, true],
])('isSummaryDue for 18:00–21:00 at %s with summary %j is %s', (now, overrides, expected) => {
  const summary = overrides && createSummary(overrides);
  expect(isSummaryDue({ summary, occurrence, nowMs: parseLocalTime(now) })).toBe(expected);
});

describe('findSummary', () => {
  test('returns the summary of the place, request and occurrence', () => {
    const summary = createSummary();
    expect(findSummary({ summaries: [summary], place, occurrence })).toBe(summary);
  });

  test.each([
    ['place', { ...createSummary(), placeId: 'work' }],
    ['request', { ...createSummary(), request: { ...DEFAULT_REQUEST, mode: 'jog' } }],
    ['window start', createSummary({ windowStart: '17:00' })],
    ['window end', createSummary({ windowEnd: '20:00' })],
  ])('ignores a summary of another %s', (title, summary) => {
    expect(findSummary({ summaries: [summary], place, occurrence })).toBeNull();
  });
});

describe('findBestStart', () => {
  function getBestStart({ now = '12:00', routes = [createRoute()], ...gridOptions }) {
    const nowMs = parseLocalTime(now);
    const grid = createHourlyAqiGrid({ nowMs, ...gridOptions });
    return findBestStart({ place, routes, grid, occurrence, tier: 'starter', nowMs });
  }

  test.each([
    ['the lowest AQI', { aqiByTime: { '19:00': 69, '20:00': 68 } }, '20:00'],
    ['the earliest start on a tie', { aqiByTime: { '19:00': 60, '20:00': 60 } }, '19:00'],
    ['no start outside the window', { aqiByTime: { '17:00': 10, '21:00': 10 } }, '18:00'],
    ['no past start', { now: '19:20', aqiByTime: { '18:00': 10 } }, '19:20'],
    ['now in the last hour', { now: '20:40', aqiByTime: { '21:00': 10 } }, '20:40'],
    ['no null hour', { aqiByTime: { '18:00': null } }, '19:00'],
    ['the first start when every hour is null', { defaultAqi: null }, '18:00'],
  ])('chooses %s', (title, scenario, expected) => {
    expect(getClockTime(getBestStart(scenario).startMs)).toBe(expected);
  });

  test('returns the first-ranked route', () => {
    const routes = [createRoute({ distanceM: 4000 }), createRoute({ id: 'on-target' })];
    expect(getBestStart({ routes }).route.id).toBe('on-target');
  });

  test('uses the AQI of the place outside route coverage', () => {
    expect(getBestStart({ routes: [], aqiByTime: { '19:00': 55 } })).toMatchObject({
      startMs: parseLocalTime('19:00'),
      route: null,
      estimate: { estAqi: 55 },
    });
  });
});
