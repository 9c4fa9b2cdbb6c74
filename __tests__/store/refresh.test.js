import {
  createRequest,
  flushPromises,
  HOME,
  launchApp,
  launchAppAtHome,
  WORK,
} from './storeHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { refreshPlan } from '../../store/plan/thunks';
import { refreshOnForeground } from '../../store/refresh';
import { placeUnwatched, placeWatched } from '../../store/resources/watchedPlacesSlice';

/** Advances the clock, and returns how many grids are requested for `lat` as a result. */
async function countGridRequests(app, durationMs, { lat } = HOME) {
  const getCount = () =>
    app.api.getRequests('getAqiGrid').filter((params) => params.lat === lat).length;
  const previousCount = getCount();
  app.advanceTime(durationMs);
  await flushPromises();
  return getCount() - previousCount;
}

test('choosing a place sends one request to each callable', async () => {
  const app = await launchAppAtHome();
  await flushPromises();
  expect(app.api.getRequests()).toHaveLength(2);
});

test('reconnecting replaces cached data', async () => {
  const app = await (await launchAppAtHome()).restartOffline(HOUR_MS);
  app.api.setAqi(60);
  app.network.setIsConnected(true);
  await flushPromises();
  expect(app.getPlanView()).toMatchObject({ estAqi: 60, freshness: { dataState: 'forecast' } });
});

test('a request that is sent offline and fails after the reconnection is sent again', async () => {
  const app = await launchAppAtHome();
  app.api.setAqi(60);
  app.network.setIsConnected(false);
  const refresh = app.dispatch(refreshPlan());
  app.network.setIsConnected(true);
  await refresh;
  await flushPromises();
  expect(app.getPlanView().estAqi).toBe(60);
});

test('returning to the foreground refreshes the grid', async () => {
  const app = await launchAppAtHome();
  app.api.setAqi(60);
  await app.dispatch(refreshOnForeground());
  expect(app.getPlanView().estAqi).toBe(60);
});

test('a reply is refreshed after 30 min', async () => {
  const app = await launchAppAtHome();
  expect(await countGridRequests(app, 30 * MINUTE_MS - 1)).toBe(0);
  expect(await countGridRequests(app, 1)).toBe(1);
});

test('a failure is retried after 2 min', async () => {
  const app = await launchAppAtHome();
  app.api.failCalls('getAqiGrid');
  await app.dispatch(refreshPlan());
  expect(await countGridRequests(app, 2 * MINUTE_MS - 1)).toBe(0);
  expect(await countGridRequests(app, 1)).toBe(1);
});

test('a retry activates a first place that had failed to load', async () => {
  const app = await launchApp();
  app.api.failCalls('getRoutes');
  await app.choosePlace(HOME);
  app.api.restoreCalls('getRoutes');
  app.advanceTime(2 * MINUTE_MS);
  await flushPromises();
  expect(app.getActiveNames()).toEqual(['Home']);
});

test('setting the clock back 10 min refreshes the grid once', async () => {
  const app = await launchAppAtHome();
  expect(await countGridRequests(app, -10 * MINUTE_MS)).toBe(1);
  expect(app.getPlanView().freshness.dataState).toBe('forecast');
});

test('a request that was suspended for 1 h is sent again as soon as it fails', async () => {
  const app = await launchAppAtHome();
  app.api.hangCalls('getRoutes');
  app.api.hangCalls('getAqiGrid');
  app.dispatch(refreshPlan());
  expect(await countGridRequests(app, HOUR_MS)).toBe(0);
  await jest.advanceTimersByTimeAsync(10_001);
  expect(app.api.getRequests('getAqiGrid')).toHaveLength(3);
});

test('another place is refreshed only while it is watched', async () => {
  const app = await launchAppAtHome();
  const place = { ...WORK, lastRequest: createRequest(3000) };
  app.dispatch(placeWatched({ watcherId: 'detail', place }));
  await flushPromises();
  expect(await countGridRequests(app, HOUR_MS, WORK)).toBe(1);
  app.dispatch(placeUnwatched('detail'));
  expect(await countGridRequests(app, HOUR_MS, WORK)).toBe(0);
});

test('nothing is refreshed after the app has closed', async () => {
  const app = await launchAppAtHome();
  await app.close();
  expect(await countGridRequests(app, HOUR_MS)).toBe(0);
});
