import { array, assert, asyncProperty, boolean, constantFrom, integer, record } from 'fast-check';
import max from 'lodash/max';
import range from 'lodash/range';

import { createRequest, flushPromises, launchAppAtHome } from './storeHarness';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { selectionChanged } from '../../store/plan/slice';
import { changeRequest, refreshPlan } from '../../store/plan/thunks';
import { refreshOnForeground, refreshSummaries } from '../../store/refresh';
import { selectAqiGridEntry } from '../../store/resources/slice';
import { settingsChanged } from '../../store/settings/slice';
import { saveWindow } from '../../store/settings/thunks';
import {
  selectNextOccurrence,
  selectSummaryPlanView,
  selectWindowPlanViews,
} from '../../store/summaries/selectors';
import { getEpochHour } from '../../utils/time';

const RUN_OPTIONS = { seed: 2018, numRuns: 25 };

/** The AQI of consecutive hours, repeating. The values lie on both sides of each threshold. */
const aqiCycleArbitrary = array(constantFrom(null, 20, 50, 51, 100, 101, 150, 151, 200, 201), {
  minLength: 1,
  maxLength: 7,
});

/** Offline, a new request would stay pending on Plan, and would not yet be the place's. */
async function requestDistance(app, distanceM) {
  if (await app.network.getIsConnected())
    await app.dispatch(changeRequest(createRequest(distanceM)));
}

const ACTIONS = {
  refreshPlan: (app) => app.dispatch(refreshPlan()),
  refreshToday: (app) => app.dispatch(refreshSummaries()),
  foreground: (app) => app.dispatch(refreshOnForeground()),
  planShortRoute: (app) => requestDistance(app, 2000),
  planLongRoute: (app) => requestDistance(app, 12_000),
  subscribe: (app) => app.setTier('plus'),
  becomeSensitive: (app) => app.dispatch(settingsChanged({ isSensitiveGroup: true })),
  none: () => {},
};

const scenarioArbitrary = record({
  isSensitiveGroup: boolean(),
  outdoorWindow: constantFrom(
    { start: '07:00', end: '08:00' },
    { start: '07:30', end: '13:15' },
    { start: '22:00', end: '02:00' },
  ),
  steps: array(
    record({
      aqiCycle: aqiCycleArbitrary,
      connection: constantFrom('online', 'online', 'offline', 'serverDown'),
      elapsedMinutes: integer({ min: 0, max: 900 }),
      isRestart: boolean(),
      actionName: constantFrom(...Object.keys(ACTIONS)),
    }),
    { minLength: 1, maxLength: 6 },
  ),
});

function getCycleAqi(aqiCycle, timeMs) {
  return aqiCycle[getEpochHour(timeMs) % aqiCycle.length];
}

/** Runs a scenario, and calls `checkStep(app, summaryView)` after each of its steps. */
async function runScenario({ isSensitiveGroup, outdoorWindow, steps }, checkStep) {
  let app = await launchAppAtHome();
  app.notifications.setPermission('granted');
  app.dispatch(settingsChanged({ isSensitiveGroup, areAqiAlertsEnabled: true }));
  await app.dispatch(saveWindow({ weekday: null, ...outdoorWindow }));
  for (const { aqiCycle, connection, elapsedMinutes, isRestart, actionName } of steps) {
    app.api.setAqi(({ timeMs }) => getCycleAqi(aqiCycle, timeMs), { sideCount: 3 });
    app.network.setIsConnected(connection !== 'offline');
    app.api.failCalls('getAqiGrid', () => connection === 'serverDown');
    app.advanceTime(elapsedMinutes * MINUTE_MS);
    await flushPromises();
    if (isRestart) app = await app.restart();
    await ACTIONS[actionName](app);
    await flushPromises();
    checkStep(app, app.select(selectSummaryPlanView, app.findPlace('Home')));
  }
  await app.close();
}

function assertAfterEachStep(checkStep) {
  const property = asyncProperty(scenarioArbitrary, (scenario) => runScenario(scenario, checkStep));
  return assert(property, RUN_OPTIONS);
}

/** Reads from the grid itself the AQI of each hour that the route takes from `startMs`. */
function listActivityAqiValues(grid, { startMs, durationS }) {
  const lastHour = getEpochHour(startMs + durationS * SECOND_MS - 1);
  return range(getEpochHour(startMs), lastHour + 1).map(
    (hour) =>
      grid.hourlyGrids.find(({ time }) => Date.parse(time) === hour * HOUR_MS)?.aqiValues[0] ??
      null,
  );
}

test('Today equals Plan for the same start after any sequence of replies', () =>
  assertAfterEachStep((app, summaryView) => {
    app.dispatch(selectionChanged({ routeId: null, startMs: summaryView.startMs }));
    const { estAqi, freshness, activityRecommendation, selectedRoute } = app.getPlanView();
    expect(summaryView).toMatchObject({ estAqi, freshness, activityRecommendation });
    expect(summaryView.selectedRoute.id).toBe(selectedRoute.id);
  }));

test('the start on Today is inside the next window and never past', () =>
  assertAfterEachStep((app, { startMs }) => {
    const occurrence = app.select(selectNextOccurrence);
    expect(startMs).toBeGreaterThanOrEqual(Math.max(Date.now(), occurrence.startMs));
    expect(startMs).toBeLessThan(occurrence.endMs);
  }));

// An alert words the recommendation of one of the window's starts, so each of those is checked.
test('no summary or alert recommends a start with a gap, old data or too high a peak', () =>
  assertAfterEachStep((app, summaryView) => {
    const { place, isSensitiveGroup } = summaryView;
    const grid = app.select(selectAqiGridEntry, place).data;
    const recommendedStarts = app
      .select(selectWindowPlanViews, place)
      .filter(({ activityRecommendation }) => activityRecommendation.suggestedHour)
      .map((view) => ({ ...view, startMs: view.activityRecommendation.suggestedHour.startMs }));
    if (summaryView.activityRecommendation.isRecommendable) recommendedStarts.push(summaryView);

    for (const { startMs, selectedRoute } of recommendedStarts) {
      const aqiValues = listActivityAqiValues(grid, {
        startMs,
        durationS: selectedRoute.durationS,
      });
      expect(aqiValues).not.toContain(null);
      expect(max(aqiValues)).toBeLessThanOrEqual(isSensitiveGroup ? 100 : 150);
      expect(Date.now() - Date.parse(grid.fetchedAt)).toBeLessThanOrEqual(24 * HOUR_MS);
    }
  }));

test('while fresh data shows bad air for the start on Today, the last alert is a warning', () =>
  assertAfterEachStep((app, { activityRecommendation, aqiFailureCause }) => {
    if (aqiFailureCause || activityRecommendation.peakAqi <= 100) return;
    expect(app.notifications.getShownAlerts().at(-1).title).toBe('Home: bad air in your window');
  }));
