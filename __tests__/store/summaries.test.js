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
import { runBackgroundRefresh } from '../../store/lifecycle';
import { placeDeleted } from '../../store/places/slice';
import { changeRequest } from '../../store/plan/thunks';
import { saveWindow } from '../../store/settings/thunks';
import { windowRemoved } from '../../store/settings/windowsSlice';
import { selectSummaryViews } from '../../store/summaries/selectors';
import { selectLastRefreshedAt, selectSummaries } from '../../store/summaries/slice';
import { prepareDueSummaries, refreshSummaries } from '../../store/summaries/thunks';
import { getEpochHour } from '../../utils/time';
import { createStarts } from '../support/builders';

const EVENING_WINDOW = { weekday: null, start: '19:00', end: '22:00' };

let app;

async function launchWithWindow(tier) {
  app = await launchAppAtHome({ tier });
  app.dispatch(saveWindow(EVENING_WINDOW));
}

function getIsoTime(clockTime, dayOffset) {
  return new Date(getLocalTimeMs(clockTime, dayOffset)).toISOString();
}

function getFirstView() {
  return app.select(selectSummaryViews)[0];
}

async function prepareSummaryAt(clockTime, dayOffset) {
  app.setTime(getLocalTimeMs(clockTime, dayOffset));
  await app.dispatch(prepareDueSummaries());
  return getFirstView().summary;
}

/** Sets the AQI of the grid hours that contain the given clock times, and 70 elsewhere. */
function setHourlyAqi(aqiByClockTime) {
  const aqiByHour = new Map(
    Object.entries(aqiByClockTime).map(([time, aqi]) => [getEpochHour(getLocalTimeMs(time)), aqi]),
  );
  app.api.setAqi(({ timeMs }) => aqiByHour.get(getEpochHour(timeMs)) ?? 70);
}

describe('in the foreground', () => {
  beforeEach(() => launchWithWindow('starter'));

  test('without a window there is no summary and no request', async () => {
    app.dispatch(windowRemoved(null));
    await app.dispatch(refreshSummaries());
    expect(app.select(selectSummaryViews)).toEqual([]);
    expect(app.api.getRequests()).toHaveLength(2);
  });

  test('a summary is prepared from 12 h before the window, as not refreshed', async () => {
    expect(await prepareSummaryAt('06:59')).toBeNull();
    expect(await prepareSummaryAt('07:00')).toMatchObject({
      date: '2026-06-10',
      dataState: 'forecast',
      preparedAt: getIsoTime('07:00'),
      refreshedAt: null,
    });
  });

  test('it names the lowest-AQI start inside the window', async () => {
    setHourlyAqi({ '18:00': 10, '20:00': 45, '22:00': 10 });
    const summary = await prepareSummaryAt('12:00');
    expect(summary).toMatchObject({ bestWindowStart: getIsoTime('20:00'), estAqi: 45 });
  });

  test('it holds a copy of the best route', async () => {
    const summary = await prepareSummaryAt('12:00');
    expect(summary.bestRoute).toMatchObject({ id: summary.bestRouteId, name: 'Harbour' });
  });

  test('once the best hour has passed, it names the best start that is left', async () => {
    setHourlyAqi({ '19:00': 30, '21:00': 50 });
    await prepareSummaryAt('12:00');
    expect(await prepareSummaryAt('20:05')).toMatchObject({ bestWindowStart: getIsoTime('21:00') });
  });

  test('it is refreshed from 30 min before the start', async () => {
    await prepareSummaryAt('07:00');
    expect((await prepareSummaryAt('18:29')).refreshedAt).toBeNull();
    expect(await prepareSummaryAt('18:30')).toMatchObject({
      preparedAt: getIsoTime('07:00'),
      refreshedAt: getIsoTime('18:30'),
    });
  });

  test('Refresh fetches new data and records its time', async () => {
    await prepareSummaryAt('07:00');
    app.api.setAqi(60);
    jest.setSystemTime(getLocalTimeMs('09:00'));
    await app.dispatch(refreshSummaries());
    expect(getFirstView().summary).toMatchObject({ estAqi: 60, refreshedAt: getIsoTime('09:00') });
    expect(app.select(selectLastRefreshedAt)).toBe(getIsoTime('09:00'));
  });

  test('a failed Refresh keeps the summary, as cached and not refreshed', async () => {
    await prepareSummaryAt('07:00');
    app.api.failCalls('getAqiGrid');
    jest.setSystemTime(getLocalTimeMs('09:00'));
    await app.dispatch(refreshSummaries());
    expect(getFirstView()).toMatchObject({
      summary: { estAqi: 40, refreshedAt: null },
      freshness: { dataState: 'cached' },
    });
    expect(app.select(selectLastRefreshedAt)).toBe(getIsoTime('07:00'));
  });

  test('a failed Refresh does not replace the summary with an older stored grid', async () => {
    const olderEntries = app.getCacheEntries();
    app.api.setAqi(160);
    await prepareSummaryAt('07:00');
    app.storage.setEntries(olderEntries);
    app = await app.restartOffline();
    await app.dispatch(refreshSummaries());
    expect(getFirstView().summary.estAqi).toBe(160);
  });

  test('its data state becomes "limited" when its grid is over 24 h old', async () => {
    await prepareSummaryAt('12:00');
    app.network.setIsConnected(false);
    await prepareSummaryAt('12:00', 1);
    expect(getFirstView().freshness.dataState).toBe('cached');
    app.advanceTime(1);
    expect(getFirstView().freshness.dataState).toBe('limited');
  });

  test('a summary prepared offline is updated on reconnect', async () => {
    app.network.setIsConnected(false);
    await prepareSummaryAt('07:00');
    app.api.setAqi(60);
    app.network.setIsConnected(true);
    await flushPromises();
    expect(getFirstView()).toMatchObject({ status: 'idle', summary: { estAqi: 60 } });
  });

  test('preparing again while the routes load sends no further request', async () => {
    app.api.hangCalls('getRoutes');
    prepareSummaryAt('07:00');
    await flushPromises();
    const requestCount = app.api.getRequests().length;
    prepareSummaryAt('07:00');
    expect(app.api.getRequests()).toHaveLength(requestCount);
  });

  test('it follows the place’s last request', async () => {
    await prepareSummaryAt('07:00');
    await app.dispatch(changeRequest(createRequest(5000)));
    expect((await prepareSummaryAt('07:01')).bestRoute.distanceM).toBe(5000);
  });

  test('outside route coverage it has an AQI and no route', async () => {
    app.api.setNotFound({ reason: 'no-coverage' });
    expect(await prepareSummaryAt('07:00')).toMatchObject({ bestRouteId: null, estAqi: 40 });
  });

  test('a place that is deleted during a refresh leaves no summary', async () => {
    await prepareSummaryAt('07:00');
    const refresh = app.dispatch(refreshSummaries());
    app.dispatch(placeDeleted({ placeId: app.findPlace('Home').id }));
    await refresh;
    expect(app.select(selectSummaries)).toEqual([]);
  });
});

describe('in the background task', () => {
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

  test('it is registered at launch', async () => {
    app = await launchApp();
    expect(app.backgroundTask.getIsRegistered()).toBe(true);
  });

  test('it refreshes the carried-over place’s summary without activating the place', async () => {
    await launchWithWindow('starter');
    await runTaskAt('18:40', 1);
    expect(getFirstView().summary.refreshedAt).toBe(getIsoTime('18:40', 1));
    expect(app.getActiveNames()).toEqual([]);
  });

  test('it stores the new grid for offline use although eviction is slow', async () => {
    await launchWithWindow('starter');
    app.api.setAqi(60);
    jest.spyOn(app.storage, 'getAllKeys').mockReturnValue(new Promise(() => {}));
    await runTaskAt('18:40');
    expect(app.getPlanView().estAqi).toBe(60);
  });

  test('one place’s failure does not block the other nine', async () => {
    await launchWithWindow('plus');
    await app.savePlaces(createStarts(9));
    app.api.failCalls('getAqiGrid', ({ lat }) => lat === HOME.lat);
    await runTaskAt('18:40');
    const refreshTimes = app.select(selectSummaryViews).map(({ summary }) => summary.refreshedAt);
    expect(refreshTimes).toEqual([null, ...Array(9).fill(getIsoTime('18:40'))]);
  });

  test('it reads the entitlement first, and after a lapse refreshes one place', async () => {
    await launchWithWindow('plus');
    await app.savePlaces([WORK]);
    app.billing.lapseSubscription();
    await runTaskAt('18:40');
    expect(app.select(selectSummaries)).toMatchObject([{ placeId: app.findPlace('Home').id }]);
  });
});
