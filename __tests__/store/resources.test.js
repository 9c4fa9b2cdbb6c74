import {
  createRequest,
  flushPromises,
  getLocalTimeMs,
  HOME,
  launchApp,
  launchAppAtHome,
} from './storeHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { choiceDiscarded } from '../../store/places/slice';
import { changeRequest, changeStartTime, refreshPlan } from '../../store/plan/thunks';
import { selectAqiGridEntry } from '../../store/resources/slice';
import { settingsChanged } from '../../store/settings/slice';
import { saveWindow } from '../../store/settings/thunks';

function getDataState(app) {
  return app.getPlanView().freshness.dataState;
}

function getIsoTime(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

function getGridEntry(app) {
  return app.select(selectAqiGridEntry, app.getPlanView().place);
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

  test('age counts from the server’s fetchedAt, also in the cache', async () => {
    const app = await launchApp();
    app.api.setAqi(40, { fetchedAt: getIsoTime(-9 * HOUR_MS) });
    await app.choosePlace(HOME);
    expect(app.getPlanView().freshness.ageMs).toBe(9 * HOUR_MS);
    expect((await app.restartOffline(HOUR_MS)).getPlanView().freshness.ageMs).toBe(10 * HOUR_MS);
  });

  test.each([
    ['forecast', 'fetchedAt'],
    ['recent', 'observedAt'],
  ])(
    'a clock 20 min behind the server’s still gives "%s" for a new %s',
    async (expected, field) => {
      const app = await launchApp();
      app.api.setAqi(40, { [field]: getIsoTime(20 * MINUTE_MS) });
      await app.choosePlace(HOME);
      expect(app.getPlanView().freshness).toMatchObject({ dataState: expected, ageMs: 0 });
    },
  );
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
    ['a grid of nulls', (api) => api.setAqi(null)],
    ['a grid without hours', (api) => api.setAqi(90, { hourlyGrids: [] })],
    ['a grid of past values', (api) => api.setAqi(90, { hours: -1 })],
    ['a 35 h old forecast', (api) => api.setAqi(90, { fetchedAt: getIsoTime(-35 * HOUR_MS) })],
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

  test.each([
    ['server', ({ api }) => api.failCalls('getAqiGrid')],
    ['offline', ({ network }) => network.setIsConnected(false)],
  ])('a failure keeps its cause, "%s"', async (expected, arrangeFailure) => {
    const app = await launchAppAtHome();
    arrangeFailure(app);
    await app.dispatch(refreshPlan());
    expect(getGridEntry(app).failureCause).toBe(expected);
  });

  test('a failure is logged', async () => {
    const app = await launchAppAtHome();
    app.api.failCalls('getAqiGrid');
    await app.dispatch(refreshPlan());
    expect(app.log.reports).toMatchObject([{ error: { code: 'functions/unavailable' } }]);
  });

  test('a resource stays failed while its retry runs', async () => {
    const app = await launchApp();
    app.api.failCalls('getAqiGrid');
    await app.choosePlace(HOME);
    app.api.hangCalls('getAqiGrid');
    app.dispatch(refreshPlan());
    expect(getGridEntry(app)).toMatchObject({ status: 'failed', isFetching: true });
  });

  test('a failed call for a longer route keeps the hours already held', async () => {
    const app = await launchAppAtHome();
    app.api.failCalls('getAqiGrid');
    app.api.failCalls('getRoutes');
    await app.dispatch(changeRequest(createRequest(15_000)));
    expect(app.getPlanView()).toMatchObject({ estAqi: 40, freshness: { dataState: 'cached' } });
  });

  test('a late grid does not replace that of a later request, in memory or in storage', async () => {
    const app = await launchAppAtHome();
    const calls = app.api.deferCalls('getAqiGrid');
    app.dispatch(refreshPlan());
    app.api.restoreCalls('getAqiGrid');
    await app.dispatch(changeRequest(createRequest(9000)));
    app.api.setAqi(90);
    calls[0].resolve();
    await flushPromises();
    expect(app.getPlanView().estAqi).toBe(40);
    expect((await app.restartOffline()).getPlanView().estAqi).toBe(40);
  });

  test('a late failure does not mark the grid of a later request as cached', async () => {
    const app = await launchAppAtHome();
    const calls = app.api.deferCalls('getAqiGrid');
    app.dispatch(refreshPlan());
    app.api.restoreCalls('getAqiGrid');
    await app.dispatch(changeRequest(createRequest(9000)));
    calls[0].reject();
    await flushPromises();
    expect(getDataState(app)).toBe('forecast');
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

  test('after a request that never loaded, the last plan still opens offline', async () => {
    const onlineApp = await launchAppAtHome();
    onlineApp.api.failCalls('getRoutes');
    await onlineApp.dispatch(changeRequest(createRequest(5000)));
    const app = await onlineApp.restartOffline();
    app.dispatch(choiceDiscarded());
    await flushPromises();
    expect(app.getPlanView().selectedRoute.distanceM).toBe(3000);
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
        avoidHills: false,
        preferLit: false,
        variationIndex: 0,
        speedMps: expect.any(Number),
        destination: { lat: -34.9012, lon: -56.1599 },
      },
      { lat: -34.912, lon: -56.157, hours: 48, radiusM: expect.any(Number) },
    ]);
  });

  test('a new pace requests the routes again', async () => {
    const app = await launchAppAtHome();
    app.dispatch(settingsChanged({ speedMpsByMode: { walk: 1, jog: 2.5 } }));
    await flushPromises();
    expect(app.getPlanView().selectedRoute.durationS).toBe(3000);
  });

  test('a shorter route does not shrink the place’s grid', async () => {
    const app = await launchAppAtHome();
    await app.dispatch(changeRequest(createRequest(9000)));
    await app.dispatch(changeRequest(createRequest(2000)));
    expect(app.api.getRequests('getAqiGrid').at(-1).radiusM).toBe(5000);
  });

  test('a window that began 9 h ago adds pastHourCount', async () => {
    const app = await launchAppAtHome({ nowMs: getLocalTimeMs('15:05') });
    await app.dispatch(saveWindow({ weekday: null, start: '06:00', end: '20:00' }));
    await flushPromises();
    expect(app.api.getRequests('getAqiGrid').at(-1).pastHourCount).toBe(9);
  });
});
