import {
  AT_LIMIT,
  BEACH,
  createRequest,
  flushPromises,
  getLocalTimeMs,
  HOME,
  launchApp,
  launchAppAtHome,
  setUpServices,
  WORK,
} from './storeHarness';
import { locateUser } from '../../store/device/thunks';
import { selectPlaces } from '../../store/places/slice';
import { savePlace } from '../../store/places/thunks';
import {
  changeRequest,
  confirmCarriedOverPlace,
  confirmPlanPlace,
  refreshPlan,
} from '../../store/plan/thunks';
import { saveWindow } from '../../store/settings/thunks';
import { refreshSummaries } from '../../store/refresh';
import { createPosition, MORNING_WINDOW } from '../support/builders';

describe('the first choice of the day', () => {
  test('a search result becomes active with three routes', async () => {
    const app = await launchApp();
    expect(await app.choosePlace(HOME)).toEqual({ status: 'success' });
    expect(app.getActiveNames()).toEqual(['Home']);
    expect(app.getPlanView().routes).toHaveLength(3);
  });

  test('routes without air data activate the place', async () => {
    const app = await launchApp();
    app.api.failCalls('getAqiGrid');
    await app.choosePlace(HOME);
    expect(app.getActiveNames()).toEqual(['Home']);
  });

  test('routes activate the place while the air call is still pending', async () => {
    const app = await launchApp();
    app.api.hangCalls('getAqiGrid');
    app.choosePlace(HOME);
    await flushPromises();
    expect(app.getActiveNames()).toEqual(['Home']);
  });

  test('air data alone activates a place outside route coverage', async () => {
    const app = await launchApp();
    app.api.setNotFound({ reason: 'no-coverage' });
    await app.choosePlace(HOME);
    expect(app.getActiveNames()).toEqual(['Home']);
    expect(app.getPlanView()).toMatchObject({ routes: [], estAqi: 40 });
  });

  test.each([
    ['a failed routing call', (api) => api.failCalls('getRoutes')],
    ['a start with no path nearby', (api) => api.setNotFound({ reason: 'no-path-nearby' })],
    [
      'a failed air call outside route coverage',
      (api) => {
        api.setNotFound({ reason: 'no-coverage' });
        api.failCalls('getAqiGrid');
      },
    ],
  ])('%s leaves the day’s place unused', async (_, arrangeFailure) => {
    const app = await launchApp();
    arrangeFailure(app.api);
    expect(await app.choosePlace(HOME)).toEqual({ status: 'failure', error: null });
    app.api.restoreCalls('getRoutes');
    await app.choosePlace(WORK);
    expect(app.getPlaceStatuses()).toEqual([['Work', 'active']]);
  });

  test('the retry of a failed request activates the place', async () => {
    const app = await launchApp();
    app.api.failCalls('getRoutes');
    await app.choosePlace(HOME);
    app.api.restoreCalls('getRoutes');
    await app.dispatch(refreshPlan());
    expect(app.getActiveNames()).toEqual(['Home']);
  });

  test.each([
    ['in order', [0, 1]],
    ['in reverse order', [1, 0]],
  ])('of two concurrent choices that load %s, only the last activates', async (_, callIndexes) => {
    const app = await launchApp();
    const calls = app.api.deferCalls('getRoutes');
    app.choosePlace(HOME);
    app.choosePlace(WORK);
    for (const callIndex of callIndexes) {
      await flushPromises();
      calls[callIndex].resolve();
    }
    await flushPromises();
    expect(app.getPlaceStatuses()).toEqual([['Work', 'active']]);
  });

  test('a double tap stores one place and sends one request', async () => {
    const app = await launchApp();
    await Promise.all([app.choosePlace(HOME), app.choosePlace(HOME)]);
    expect(app.select(selectPlaces)).toHaveLength(1);
    expect(app.api.getRequests('getRoutes')).toHaveLength(1);
  });
});

describe('with the day’s place active', () => {
  let app;
  beforeEach(async () => {
    app = await launchAppAtHome();
  });

  async function chooseCurrentLocation(devicePosition) {
    app.location.setPermission('granted');
    app.location.setPosition(devicePosition);
    const { position } = await app.dispatch(locateUser());
    return app.choosePlace(position);
  }

  test.each([
    ['a search result', () => app.choosePlace(WORK)],
    ['a pin 251 m away', () => app.choosePlace(createPosition({ northM: 251 }))],
    ['the current location', () => chooseCurrentLocation(createPosition({ eastM: 900 }))],
  ])('%s needs Plus, sends no request and changes nothing', async (_, chooseSecondPlace) => {
    expect(await chooseSecondPlace()).toEqual(AT_LIMIT);
    expect(app.api.getRequests()).toHaveLength(2);
    expect(app.getPlaceStatuses()).toEqual([['Home', 'active']]);
    expect(app.getPlanView().place.name).toBe('Home');
  });

  test('a location that drifted 29 m keeps the start, and says so', async () => {
    const { notice } = await chooseCurrentLocation(createPosition({ northM: 29 }));
    expect(notice).toEqual({ code: 'samePlace', values: { name: 'Home' } });
    expect(app.select(selectPlaces)).toMatchObject([{ name: 'Home', lat: -34.91, lon: -56.15 }]);
  });

  test('a location 220 m away moves the start there, and says so', async () => {
    const { notice } = await chooseCurrentLocation(createPosition({ northM: 220 }));
    expect(notice.code).toBe('placeMoved');
    expect(app.select(selectPlaces)).toMatchObject([createPosition({ northM: 220 })]);
  });

  test('a move that fails to load leaves the place where it was', async () => {
    app.api.failCalls('getRoutes');
    await app.choosePlace(createPosition({ northM: 220 }));
    expect(app.select(selectPlaces)).toMatchObject([HOME]);
  });

  test('a move that storage refuses is not reported as done', async () => {
    jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('The disk is full.'));
    expect((await app.choosePlace(createPosition({ northM: 220 }))).error).toBe('writeFailed');
  });

  test('a move that loads only after an upgrade is a place of its own', async () => {
    app.api.failCalls('getRoutes');
    await app.choosePlace({ name: 'Door', ...createPosition({ northM: 220 }) });
    await app.setTier('plus');
    app.api.restoreCalls('getRoutes');
    await app.dispatch(refreshPlan());
    expect(app.getActiveNames()).toEqual(['Home', 'Door']);
  });

  test('a destination is not a place', async () => {
    const request = { ...createRequest(3000), loop: false, destination: WORK };
    expect(await app.dispatch(changeRequest(request))).toEqual({ status: 'success' });
    expect(app.getPlaceStatuses()).toEqual([['Home', 'active']]);
  });

  test('saving a place needs Plus', async () => {
    const result = await app.dispatch(savePlace(WORK));
    expect(result).toEqual({ status: 'plusRequired', feature: 'savedPlaces' });
  });

  test('the limit holds after a restart', async () => {
    const restartedApp = await app.restart();
    expect(await restartedApp.choosePlace(WORK)).toEqual(AT_LIMIT);
  });

  test('the limit holds at 23:59', async () => {
    jest.setSystemTime(getLocalTimeMs('23:59'));
    expect(await app.choosePlace(WORK)).toEqual(AT_LIMIT);
  });

  test('the limit resets at midnight, before the next clock tick', async () => {
    jest.setSystemTime(getLocalTimeMs('00:00', 1));
    await app.choosePlace(WORK);
    expect(app.getPlaceStatuses()).toEqual([['Work', 'active']]);
  });

  test('an upgrade keeps the place and allows a second one', async () => {
    await app.setTier('plus');
    await app.choosePlace(WORK);
    expect(app.getActiveNames()).toEqual(['Home', 'Work']);
  });
});

describe('on the next day', () => {
  let app;
  beforeEach(async () => {
    app = await launchAppAtHome();
    jest.setSystemTime(getLocalTimeMs('06:00', 1));
    app = await app.restart();
  });

  test('Plan runs on the carried-over place without activating it', () => {
    expect(app.getPlaceStatuses()).toEqual([['Home', 'carriedOver']]);
    expect(app.getPlanView().routes).toHaveLength(3);
  });

  test.each([
    ['changing its request', () => changeRequest(createRequest(5000))],
    ['opening a route on Plan', () => confirmPlanPlace()],
    ['opening a route on Today', () => confirmCarriedOverPlace(app.findPlace('Home').id)],
  ])('%s chooses the carried-over place', async (_, createThunk) => {
    await app.dispatch(createThunk());
    expect(app.getPlaceStatuses()).toEqual([['Home', 'active']]);
    expect(await app.choosePlace(WORK)).toEqual(AT_LIMIT);
  });

  test('opening a route on Today supersedes a choice that is still loading', async () => {
    const calls = app.api.deferCalls('getRoutes');
    const choice = app.choosePlace(BEACH);
    await flushPromises();
    app.dispatch(confirmCarriedOverPlace(app.findPlace('Home').id));
    calls[0].resolve();
    expect(await choice).toEqual({ status: 'failure', error: null });
    expect(app.getPlaceStatuses()).toEqual([['Home', 'active']]);
  });
});

describe('on desktop', () => {
  const BLOCKED = { status: 'plusRequired', feature: 'desktop' };

  test('Starter sends no request for a launch, a choice or a refresh', async () => {
    const phoneApp = await launchAppAtHome();
    phoneApp.dispatch(saveWindow(MORNING_WINDOW));
    phoneApp.device.setDeviceType('desktop');
    const requestCount = phoneApp.api.getRequests().length;
    const app = await phoneApp.restart();
    expect(await app.choosePlace(HOME)).toEqual(BLOCKED);
    expect(await app.dispatch(refreshSummaries())).toEqual(BLOCKED);
    expect(app.api.getRequests()).toHaveLength(requestCount);
  });

  test('Plus plans with four routes', async () => {
    const services = setUpServices({ tier: 'plus' });
    services.device.setDeviceType('desktop');
    const app = await launchApp(services);
    await app.choosePlace(HOME);
    expect(app.getPlanView().routes).toHaveLength(4);
  });
});
