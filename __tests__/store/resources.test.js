import { createRequest, flushPromises, HOME, launchApp, launchAppAtHome } from './storeHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { refreshOnForeground } from '../../store/lifecycle';
import { selectIsRefreshDue } from '../../store/plan/selectors';
import { changeRequest, changeStartTime, refreshPlan } from '../../store/plan/thunks';
import { searchPlaces } from '../../store/resources/thunks';

function getDataState(app) {
  return app.getPlanView().freshness.dataState;
}

describe('data states', () => {
  async function launchWithObservation(ageMs) {
    const app = await launchAppAtHome({ nowMs: Date.parse('2026-06-10T12:00:00Z') });
    app.api.setAqi(40, { observedAt: new Date(Date.now() - ageMs).toISOString() });
    await app.dispatch(refreshPlan());
    return app;
  }

  test('"recent" becomes "forecast" when the observation is over 90 min old', async () => {
    const app = await launchWithObservation(HOUR_MS);
    app.advanceTime(30 * MINUTE_MS);
    expect(getDataState(app)).toBe('recent');
    app.advanceTime(1);
    expect(getDataState(app)).toBe('forecast');
  });

  test('a later hour is "forecast" while the current one is "recent"', async () => {
    const app = await launchWithObservation(0);
    app.dispatch(changeStartTime(Date.now() + HOUR_MS));
    expect(getDataState(app)).toBe('forecast');
  });

  test('going offline makes the view and every card "cached"', async () => {
    const app = await launchAppAtHome();
    app.network.setIsConnected(false);
    const view = app.getPlanView();
    const dataStates = [view, ...view.routes].map(({ freshness }) => freshness.dataState);
    expect(dataStates).toEqual(['cached', 'cached', 'cached', 'cached']);
  });

  test.each([
    ['24 h old', 'cached', 24 * HOUR_MS],
    ['over 24 h old', 'limited', 24 * HOUR_MS + 1],
    ['5 min in the future', 'cached', -5 * MINUTE_MS],
    ['over 5 min in the future', 'limited', -5 * MINUTE_MS - 1],
  ])('offline, stored data that is %s is ranked as "%s"', async (_, expected, ageMs) => {
    const onlineApp = await launchAppAtHome();
    const app = await onlineApp.restartOffline(ageMs);
    expect(getDataState(app)).toBe(expected);
    expect(app.getPlanView().routes.map(({ estAqi }) => estAqi)).toEqual([40, 40, 40]);
  });

  test('age counts from the device’s receipt, not the server’s fetchedAt', async () => {
    const app = await launchApp();
    app.api.setAqi(40, { fetchedAt: '2020-01-01T00:00:00.000Z' });
    await app.choosePlace(HOME);
    expect(app.getPlanView().freshness).toMatchObject({ dataState: 'forecast', ageMs: 0 });
  });

  test('a grid of nulls is "limited" and gives no figure', async () => {
    const app = await launchApp();
    app.api.setAqi(null);
    await app.choosePlace(HOME);
    expect(app.getPlanView()).toMatchObject({ estAqi: null, freshness: { dataState: 'limited' } });
  });
});

describe('failures', () => {
  test('stored results show as updating for 10 s, then as "cached"', async () => {
    let app = await launchAppAtHome();
    app.api.hangCalls('getRoutes');
    app.api.hangCalls('getAqiGrid');
    app = await app.restart();
    await jest.advanceTimersByTimeAsync(9999);
    expect(app.getPlanView()).toMatchObject({
      routeStatus: 'ready',
      freshness: { dataState: 'forecast', isUpdating: true },
    });
    await jest.advanceTimersByTimeAsync(1);
    expect(app.getPlanView().freshness).toMatchObject({ dataState: 'cached', isUpdating: false });
  });

  test.each([
    ['a refusal', (api) => api.failCalls('getAqiGrid')],
    ['a malformed grid', (api) => api.setAqi(90, { rowCount: 2 })],
  ])('%s falls back to the stored grid', async (_, arrangeFailure) => {
    const app = await launchAppAtHome();
    arrangeFailure(app.api);
    const view = (await app.restart()).getPlanView();
    expect(view).toMatchObject({ estAqi: 40, freshness: { dataState: 'cached' } });
  });

  test.each([
    ['getRoutes', { routeStatus: 'failed', aqiStatus: 'ready', estAqi: 40 }],
    ['getAqiGrid', { routeStatus: 'ready', aqiStatus: 'failed', estAqi: null }],
  ])('when only %s fails, the other result shows', async (callableName, expected) => {
    const app = await launchApp();
    app.api.failCalls(callableName);
    await app.choosePlace(HOME);
    expect(app.getPlanView()).toMatchObject(expected);
  });

  test('offline with nothing stored, air data is unavailable', async () => {
    const app = await launchApp();
    app.network.setIsConnected(false);
    await app.choosePlace(HOME);
    expect(app.getPlanView()).toMatchObject({
      aqiStatus: 'failed',
      freshness: { dataState: 'limited', limitedCause: 'noData' },
    });
  });

  test('an offline restart opens the last plan with a value for every hour', async () => {
    const onlineApp = await launchAppAtHome();
    await onlineApp.dispatch(changeRequest(createRequest(5000)));
    const { routes, visibleHours } = (await onlineApp.restartOffline(20 * HOUR_MS)).getPlanView();
    expect(routes.map(({ distanceM }) => distanceM)).toEqual([5000, 5000, 5000]);
    expect(visibleHours.map(({ estAqi }) => estAqi)).toEqual(Array(24).fill(40));
  });

  test('a request that never loaded is not the last plan after a restart', async () => {
    const app = await launchAppAtHome();
    app.api.failCalls('getRoutes');
    await app.dispatch(changeRequest(createRequest(5000)));
    expect((await app.restartOffline()).getPlanView().selectedRoute.distanceM).toBe(3000);
  });

  test('a late reply to a superseded request does not replace the current one', async () => {
    const app = await launchAppAtHome();
    const calls = app.api.deferCalls('getRoutes');
    app.dispatch(changeRequest(createRequest(5000)));
    app.api.restoreCalls('getRoutes');
    await app.dispatch(changeRequest(createRequest(2000)));
    calls[0].resolve();
    await flushPromises();
    expect(app.getPlanView().selectedRoute.distanceM).toBe(2000);
  });

  test('a reply after its timeout does not replace a newer one', async () => {
    const app = await launchAppAtHome();
    const calls = app.api.deferCalls('getAqiGrid');
    app.dispatch(refreshPlan());
    await jest.advanceTimersByTimeAsync(10_000);
    app.api.restoreCalls('getAqiGrid');
    await app.dispatch(refreshPlan());
    app.api.setAqi(90);
    calls[0].resolve();
    await flushPromises();
    expect(app.getPlanView().estAqi).toBe(40);
  });
});

describe('refreshes', () => {
  test('reconnecting replaces cached data', async () => {
    const onlineApp = await launchAppAtHome();
    const app = await onlineApp.restartOffline(HOUR_MS);
    app.api.setAqi(60);
    app.network.setIsConnected(true);
    await flushPromises();
    expect(app.getPlanView()).toMatchObject({ estAqi: 60, freshness: { dataState: 'forecast' } });
  });

  test('returning to the foreground refreshes the air data', async () => {
    const app = await launchAppAtHome();
    app.api.setAqi(60);
    await app.dispatch(refreshOnForeground());
    expect(app.getPlanView().estAqi).toBe(60);
  });

  test('after a suspension during a request, a refresh becomes due when it fails', async () => {
    const app = await launchAppAtHome();
    app.api.hangCalls('getRoutes');
    app.api.hangCalls('getAqiGrid');
    app.dispatch(refreshPlan());
    app.advanceTime(HOUR_MS);
    expect(app.select(selectIsRefreshDue, app.findPlace('Home'))).toBe(false);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(app.select(selectIsRefreshDue, app.findPlace('Home'))).toBe(true);
  });

  test.each([
    [30, 'a reply', true],
    [2, 'a failure', false],
  ])('a refresh is due %i min after %s', async (minuteCount, _, isConnected) => {
    const app = await launchAppAtHome();
    app.network.setIsConnected(isConnected);
    await app.dispatch(refreshPlan());
    app.advanceTime(minuteCount * MINUTE_MS - 1);
    expect(app.select(selectIsRefreshDue, app.findPlace('Home'))).toBe(false);
    app.advanceTime(1);
    expect(app.select(selectIsRefreshDue, app.findPlace('Home'))).toBe(true);
  });
});

describe('requests', () => {
  test('they carry rounded coordinates and no name or identifier', async () => {
    const app = await launchApp();
    const destination = { name: 'Clinic', lat: -34.9012345, lon: -56.1598765 };
    await app.choosePlace(
      { name: 'Home', lat: -34.9123456, lon: -56.1567891 },
      { request: { ...createRequest(3000), loop: false, destination } },
    );
    expect(app.api.getRequests()).toStrictEqual([
      {
        lat: -34.9123,
        lon: -56.1568,
        mode: 'walk',
        loop: false,
        avoidStairs: false,
        destination: { lat: -34.9012, lon: -56.1599 },
      },
      { lat: -34.912, lon: -56.157, hours: 48, radiusM: expect.any(Number) },
    ]);
  });

  test('a search resolves to its places', async () => {
    const app = await launchApp();
    expect(await app.dispatch(searchPlaces('poci'))).toMatchObject([{ name: 'Pocitos' }]);
  });

  test('a search resolves to null after 10 s', async () => {
    const app = await launchApp();
    app.api.hangCalls('searchPlace');
    const places = app.dispatch(searchPlaces('poci'));
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await places).toBeNull();
  });
});
