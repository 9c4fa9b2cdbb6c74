// Checks the plan view, from which every screen takes its advice, against the rules as written here.
import * as fc from 'fast-check';
import range from 'lodash/range';

import { getLocalTimeMs, HOME, launchApp, setUpServices } from './storeHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { estimateCells, findBestCell } from '../../domain/routeHourTable';
import { changeStartTime } from '../../store/plan/thunks';
import { settingsChanged } from '../../store/settings/slice';
import { saveWindow } from '../../store/settings/thunks';
import { PROPERTY_SEED } from '../domain/fixtures';
import { createRoute, MORNING_WINDOW } from '../support/builders';

const DEVICE_UTC_OFFSET_MINUTES = -180;
const THRESHOLD_AQI_VALUES = [20, 50, 51, 100, 101, 150, 151, 200, 201, 300];

// Each day draws from a few values, so that days with no clean hour are frequent.
const hourlyAqiArbitrary = fc
  .subarray([null, ...THRESHOLD_AQI_VALUES], { minLength: 2, maxLength: 5 })
  .chain((values) => fc.array(fc.constantFrom(...values), { minLength: 80, maxLength: 80 }));

const scenarioArbitrary = fc.record({
  hourlyAqi: hourlyAqiArbitrary,
  nowMinute: fc.nat(24 * 60 - 1),
  startHourIndex: fc.nat(23),
  durationMinutes: fc.constantFrom(20, 60, 167),
  tier: fc.constantFrom('starter', 'plus'),
  isSensitiveGroup: fc.boolean(),
  hasWindow: fc.boolean(),
  utcOffsetMinutes: fc.constantFrom(DEVICE_UTC_OFFSET_MINUTES, DEVICE_UTC_OFFSET_MINUTES, 330),
});

async function loadPlanView(scenario) {
  const { hourlyAqi, tier, isSensitiveGroup, utcOffsetMinutes } = scenario;
  const midnightMs = getLocalTimeMs('00:00');
  const app = await launchApp(
    setUpServices({ tier, nowMs: midnightMs + scenario.nowMinute * MINUTE_MS }),
  );
  app.api.setRoutes([createRoute({ durationS: scenario.durationMinutes * 60 })]);
  app.api.setAqi(({ timeMs }) => hourlyAqi[(timeMs - midnightMs) / HOUR_MS] ?? null, {
    sideCount: 2,
    utcOffsetMinutes,
  });
  app.dispatch(settingsChanged({ isSensitiveGroup }));
  if (scenario.hasWindow) app.dispatch(saveWindow(MORNING_WINDOW));
  await app.choosePlace(HOME);
  app.dispatch(changeStartTime(app.getPlanView().visibleHours[scenario.startHourIndex].startMs));
  const view = app.getPlanView();
  await app.close();
  return view;
}

/** Returns the AQI, or null, of each minute of an activity. */
function listAqiValues({ hourlyAqi, durationMinutes }, { startMs }) {
  const startMinute = (startMs - getLocalTimeMs('00:00')) / MINUTE_MS;
  return range(durationMinutes).map((minute) => hourlyAqi[Math.floor((startMinute + minute) / 60)]);
}

const getPeakAqi = (scenario, hour) => Math.max(...listAqiValues(scenario, hour));
const hasGap = (scenario, hour) => listAqiValues(scenario, hour).includes(null);

function isAllowedTime({ utcOffsetMinutes, hasWindow }, { startMs }) {
  const placeHour = ((startMs + utcOffsetMinutes * MINUTE_MS) / HOUR_MS) % 24;
  const firstHour = hasWindow && utcOffsetMinutes === DEVICE_UTC_OFFSET_MINUTES ? 5 : 6;
  return placeHour >= firstHour && placeHour <= 21;
}

/** Lists the hours that the banner, the note, Cleaner later, Schedule and the table offer. */
function listOfferedHours(view) {
  const cellsByRouteId = estimateCells({ ...view, hours: view.visibleHours });
  return [
    view.activityRecommendation.suggestedHour,
    ...view.cleanerLaterHours,
    findBestCell({ ...view, cellsByRouteId }),
  ].filter(Boolean);
}

const cases = [];
let offers;

beforeAll(async () => {
  for (const scenario of fc.sample(scenarioArbitrary, { seed: PROPERTY_SEED, numRuns: 200 })) {
    cases.push({ scenario, view: await loadPlanView(scenario) });
  }
  offers = cases.flatMap((item) => listOfferedHours(item.view).map((hour) => ({ ...item, hour })));
});

test('the scenarios produce over 100 offers', () => {
  expect(offers.length).toBeGreaterThan(100);
});

test('no offered hour has a gap before its finish', () => {
  for (const { scenario, hour } of offers) expect(hasGap(scenario, hour)).toBe(false);
});

test('no offered hour peaks above 150, or above 100 for a sensitive user', () => {
  for (const { scenario, hour } of offers) {
    expect(getPeakAqi(scenario, hour)).toBeLessThanOrEqual(scenario.isSensitiveGroup ? 100 : 150);
  }
});

test('no offered hour is in the night of the place, unless it is near the window', () => {
  for (const { scenario, hour } of offers) expect(isAllowedTime(scenario, hour)).toBe(true);
});

test('every other offered hour is cleaner than a selected start whose air is known', () => {
  for (const { scenario, view, hour } of offers) {
    if (hour.startMs === view.startMs || hasGap(scenario, view)) continue;
    expect(getPeakAqi(scenario, hour)).toBeLessThan(getPeakAqi(scenario, view));
  }
});

test('a restricted start names an unrestricted one exactly when the tier’s hours have one', () => {
  for (const { scenario, view } of cases) {
    const { code, alternative } = view.activityRecommendation;
    if (code === 'unrestricted') continue;
    const hours = scenario.tier === 'plus' ? view.forecastHours : view.visibleHours;
    const hasUnrestrictedHour = hours.some(
      (hour) =>
        isAllowedTime(scenario, hour) &&
        !hasGap(scenario, hour) &&
        getPeakAqi(scenario, hour) <= (scenario.isSensitiveGroup ? 50 : 100),
    );
    expect(alternative?.code === 'unrestricted').toBe(hasUnrestrictedHour);
  }
});
