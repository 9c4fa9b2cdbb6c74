import {
  createRequest,
  flushPromises,
  getLocalTimeMs,
  HOME,
  launchApp,
  launchAppAtHome,
  WORK,
} from './storeHarness';
import { createFakeStorage } from '../../dev/fakeStorage';
import { createStore } from '../../store/createStore';
import { placeDeleted } from '../../store/places/slice';
import { changeRequest, refreshPlan } from '../../store/plan/thunks';
import { refreshSummaries, runBackgroundRefresh } from '../../store/refresh';
import { saveWindow } from '../../store/settings/thunks';
import { windowRemoved } from '../../store/settings/windowsSlice';
import {
  selectLastRefreshedAt,
  selectStoredSummary,
  selectSummaryPlanView,
} from '../../store/summaries/selectors';
import { selectSummaries } from '../../store/summaries/slice';
import { createStarts } from '../support/builders';

const EVENING_WINDOW = { weekday: null, start: '19:00', end: '22:00' };

let app;

async function launchWithWindow(tier) {
  app = await launchAppAtHome({ tier });
  await app.dispatch(saveWindow(EVENING_WINDOW));
}

function getIsoTime(clockTime, dayOffset) {
  return new Date(getLocalTimeMs(clockTime, dayOffset)).toISOString();
}

const getSummaryView = () => app.select(selectSummaryPlanView, app.findPlace('Home'));
const getStoredSummary = () => app.select(selectStoredSummary, app.findPlace('Home'));

function setClockTime(clockTime, dayOffset) {
  app.setTime(getLocalTimeMs(clockTime, dayOffset));
  return flushPromises();
}

describe('the summary on Today', () => {
  beforeEach(() => launchWithWindow('starter'));

  test('has the cleanest start inside the window', async () => {
    app.setHourlyAqi({ '18:00': 10, '20:00': 45, '22:00': 10 }, 70);
    await setClockTime('12:00');
    expect(getSummaryView()).toMatchObject({ startMs: getLocalTimeMs('20:00'), estAqi: 45 });
  });

  test('starts now once its best hour has begun', async () => {
    app.setHourlyAqi({ '19:00': 30 }, 70);
    await setClockTime('19:00');
    await setClockTime('19:10');
    expect(getSummaryView().startMs).toBe(getLocalTimeMs('19:10'));
  });

  test('follows a grid that Plan receives', async () => {
    await setClockTime('07:00');
    app.api.setAqi(175);
    await app.dispatch(refreshPlan());
    expect(getSummaryView().estAqi).toBe(175);
  });

  test('follows the place’s last request', async () => {
    await app.dispatch(changeRequest(createRequest(5000)));
    expect(getSummaryView().selectedRoute.distanceM).toBe(5000);
  });

  test('is "limited" when its grid is over 24 h old', async () => {
    app.network.setIsConnected(false);
    await setClockTime('06:01', 1);
    expect(getSummaryView().freshness.dataState).toBe('limited');
  });
});

test('a place that Plan does not show recovers on reconnect, 13 h before the window', async () => {
  await launchWithWindow('plus');
  await app.savePlaces([WORK]);
  app = await app.restartOffline();
  app.api.setAqi(60);
  app.network.setIsConnected(true);
  await flushPromises();
  expect(app.select(selectSummaryPlanView, app.findPlace('Work'))).toMatchObject({
    estAqi: 60,
    freshness: { dataState: 'forecast' },
  });
});

describe('the stored summary', () => {
  beforeEach(() => launchWithWindow('starter'));

  test('does not exist more than 12 h before the window', async () => {
    await setClockTime('06:59');
    expect(getStoredSummary()).toBeNull();
  });

  test('is prepared 12 h before the window, with only the fields of a DailySummary', async () => {
    await setClockTime('06:59');
    await setClockTime('07:00');
    expect(getStoredSummary()).toEqual({
      id: expect.any(String),
      placeId: app.findPlace('Home').id,
      date: '2026-06-10',
      bestWindowStart: getIsoTime('19:00'),
      bestRouteId: getSummaryView().selectedRoute.id,
      estAqi: 40,
      dataState: 'forecast',
      preparedAt: getIsoTime('07:00'),
      refreshedAt: null,
    });
  });

  test('is refreshed from 30 min before the start', async () => {
    await setClockTime('07:00');
    await setClockTime('18:29');
    expect(getStoredSummary().refreshedAt).toBeNull();
    await setClockTime('18:30');
    expect(getStoredSummary()).toMatchObject({
      preparedAt: getIsoTime('07:00'),
      refreshedAt: getIsoTime('18:30'),
    });
  });

  test('has an AQI and no route outside route coverage', async () => {
    app.api.setNotFound({ reason: 'no-coverage' });
    await setClockTime('07:00');
    expect(getStoredSummary()).toMatchObject({ bestRouteId: null, estAqi: 40 });
  });

  test('is removed with a place that is deleted during a refresh', async () => {
    await setClockTime('07:00');
    const refresh = app.dispatch(refreshSummaries());
    app.dispatch(placeDeleted({ placeId: app.findPlace('Home').id }));
    await refresh;
    expect(app.select(selectSummaries)).toEqual([]);
  });
});

describe('Refresh', () => {
  beforeEach(async () => {
    await launchWithWindow('starter');
    jest.setSystemTime(getLocalTimeMs('06:10'));
  });

  test('sends no request without a window', async () => {
    app.dispatch(windowRemoved(null));
    await app.dispatch(refreshSummaries());
    expect(app.api.getRequests()).toHaveLength(2);
  });

  test('fetches new data and records its time', async () => {
    app.api.setAqi(60);
    expect(await app.dispatch(refreshSummaries())).toEqual({ status: 'success' });
    expect(getStoredSummary()).toMatchObject({ estAqi: 60, refreshedAt: getIsoTime('06:10') });
    expect(app.select(selectLastRefreshedAt)).toBe(getIsoTime('06:10'));
  });

  test('is not undone by the next automatic refresh', async () => {
    await app.dispatch(refreshSummaries());
    await setClockTime('07:00');
    expect(getStoredSummary().refreshedAt).toBe(getIsoTime('07:00'));
  });

  test.each([
    ['refreshFailed.offline', () => app.network.setIsConnected(false)],
    ['refreshFailed.server', () => app.api.failCalls('getAqiGrid')],
    ['refreshFailed.server', () => app.api.failCalls('getRoutes')],
  ])('fails with %s, and records no refresh', async (error, arrangeFailure) => {
    arrangeFailure();
    expect(await app.dispatch(refreshSummaries())).toEqual({ status: 'failure', error });
    expect(getStoredSummary()).toBeNull();
  });
});

describe('the background task', () => {
  /** Runs the task in a new process, and opens only what it had stored when it finished. */
  async function runTaskAt(clockTime, dayOffset) {
    await app.close();
    jest.setSystemTime(getLocalTimeMs(clockTime, dayOffset));
    await runBackgroundRefresh(createStore(app.services));
    const storage = createFakeStorage();
    storage.setEntries(app.storage.getEntries());
    app.network.setIsConnected(false);
    app = await launchApp({ ...app.services, storage });
  }

  test('is registered at launch', async () => {
    app = await launchApp();
    expect(app.backgroundTask.getIsRegistered()).toBe(true);
  });

  test('refreshes nothing more than 12 h before the window', async () => {
    await launchWithWindow('starter');
    await runTaskAt('06:59');
    expect(app.select(selectLastRefreshedAt)).toBe(getIsoTime('06:00'));
  });

  test('refreshes the carried-over place’s summary without activating the place', async () => {
    await launchWithWindow('starter');
    await runTaskAt('18:40', 1);
    expect(getStoredSummary().refreshedAt).toBe(getIsoTime('18:40', 1));
    expect(app.getActiveNames()).toEqual([]);
  });

  test('stores the new grid for offline use although eviction is slow', async () => {
    await launchWithWindow('starter');
    app.api.setAqi(60);
    jest.spyOn(app.storage, 'getAllKeys').mockReturnValue(new Promise(() => {}));
    await runTaskAt('18:40');
    expect(app.getPlanView().estAqi).toBe(60);
  });

  test('refreshes nine places although the tenth fails', async () => {
    await launchWithWindow('plus');
    await app.savePlaces(createStarts(9));
    app.api.failCalls('getAqiGrid', ({ lat }) => lat === HOME.lat);
    await runTaskAt('18:40');
    const refreshTimes = app.select(selectSummaries).map(({ refreshedAt }) => refreshedAt);
    expect(refreshTimes).toEqual(Array(9).fill(getIsoTime('18:40')));
    expect(app.select(selectLastRefreshedAt)).toBe(getIsoTime('06:00'));
  });

  test('reads the entitlement first, and after a lapse refreshes one place', async () => {
    await launchWithWindow('plus');
    await app.savePlaces([WORK]);
    app.billing.lapseSubscription();
    await runTaskAt('18:40');
    expect(app.select(selectSummaries)).toMatchObject([{ placeId: app.findPlace('Home').id }]);
  });
});
