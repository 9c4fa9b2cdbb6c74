import { flushPromises, launchApp, launchAppAtHome } from './storeHarness';
import { MINUTE_MS } from '../../constants/time';
import { createStore } from '../../store/createStore';
import { runBackgroundRefresh } from '../../store/refresh';
import { selectHasReadFailed, selectHasUnsavedChanges } from '../../store/persistence/slice';
import { eraseUnreadableData } from '../../store/persistence/thunks';
import { placeRenamed } from '../../store/places/slice';
import { selectUnits, selectWindows } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { saveWindow } from '../../store/settings/thunks';
import { MORNING_WINDOW } from '../support/builders';

const USER_DATA = { placeNames: ['Home'], windowStarts: ['07:00'], units: 'imperial' };
const USER_DATA_KEYS = ['persist:root', 'persist:scheduledRoutes'];

let app;
beforeEach(async () => {
  app = await launchAppAtHome();
  app.dispatch(saveWindow(MORNING_WINDOW));
  app.dispatch(settingsChanged({ units: 'imperial' }));
});

function getUserData(openApp) {
  return {
    placeNames: openApp.getActiveNames(),
    windowStarts: openApp.select(selectWindows).map(({ start }) => start),
    units: openApp.select(selectUnits),
  };
}

function renameHome(name) {
  app.dispatch(placeRenamed({ placeId: app.findPlace('Home').id, name }));
  return app.flushWrites();
}

test('changes are stored within 100 ms, with no flush', async () => {
  await jest.advanceTimersByTimeAsync(100);
  expect(getUserData(await launchApp(app.services))).toEqual(USER_DATA);
});

describe('reads', () => {
  test.each(USER_DATA_KEYS)(
    'a failed read of %s is reported and overwrites nothing',
    async (key) => {
      await app.close();
      const storedValue = app.storage.getEntries()[key];
      const setItem = jest.spyOn(app.storage, 'setItem');
      app.storage.setUnreadableKeyPrefix(key);
      app = await launchApp(app.services);
      expect(app.select(selectHasReadFailed)).toBe(true);
      await app.close();
      expect(setItem).not.toHaveBeenCalledWith(key, expect.anything());
      expect(app.storage.getEntries()[key]).toBe(storedValue);

      app.storage.setUnreadableKeyPrefix(null);
      expect(getUserData(await launchApp(app.services))).toEqual(USER_DATA);
    },
  );

  test('a read that takes a minute loses nothing', async () => {
    await app.close();
    app.storage.setReadDelayMs(MINUTE_MS);
    const launch = launchApp(app.services);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    app = await launch;
    app.storage.setReadDelayMs(0);
    expect(getUserData(await app.restart())).toEqual(USER_DATA);
  });

  test('the background task changes nothing after a failed read', async () => {
    await app.close();
    const entries = app.storage.getEntries();
    app.storage.setUnreadableKeyPrefix('persist:root');
    await runBackgroundRefresh(createStore(app.services));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(app.storage.getEntries()).toEqual(entries);
  });

  test('erasing a corrupt value keeps the other values and restarts the app', async () => {
    await app.close();
    app.storage.setEntries({ 'persist:scheduledRoutes': '{"items":"[{' });
    app = await launchApp(app.services);
    await app.dispatch(eraseUnreadableData());
    expect(app.device.getRestartCount()).toBe(1);
    app = await app.restart();
    expect(app.select(selectHasReadFailed)).toBe(false);
    expect(getUserData(app)).toEqual(USER_DATA);
  });
});

describe('a full disk', () => {
  beforeEach(() => app.flushWrites());

  test('the cache is cleared to make space for user data', async () => {
    app.storage.setCapacity(app.storage.getUsedCapacity());
    await renameHome('Home, by the sea');
    expect(app.select(selectHasUnsavedChanges)).toBe(false);
    expect((await app.restart()).getActiveNames()).toEqual(['Home, by the sea']);
  });

  test('a write that still fails is reported and keeps the stored data', async () => {
    app.storage.setCapacity(0);
    await renameHome('Flat');
    expect(app.select(selectHasUnsavedChanges)).toBe(true);
    expect(getUserData(await app.restart())).toEqual(USER_DATA);
  });

  test('saving a window reports a failure', async () => {
    app.storage.setCapacity(0);
    const result = await app.dispatch(saveWindow({ ...MORNING_WINDOW, end: '09:00' }));
    expect(result).toEqual({ status: 'failure', error: 'writeFailed' });
  });

  test('saving the same window succeeds once there is space', async () => {
    app.storage.setCapacity(0);
    await app.dispatch(saveWindow(MORNING_WINDOW));
    app.storage.setCapacity(Infinity);
    expect(await app.dispatch(saveWindow(MORNING_WINDOW))).toEqual({ status: 'success' });
  });

  test('with every write refused, a launch and a change keep the offline plan', async () => {
    app.storage.setCapacity(0);
    app = await app.restart();
    await renameHome('Flat');
    const view = (await app.restartOffline()).getPlanView();
    expect(view).toMatchObject({ routeStatus: 'ready', estAqi: 40 });
  });

  test('a failed write is retried at the next clock tick', async () => {
    app.storage.setCapacity(0);
    await renameHome('Flat');
    app.storage.setCapacity(Infinity);
    app.advanceTime(MINUTE_MS);
    await flushPromises();
    expect(app.select(selectHasUnsavedChanges)).toBe(false);
    expect((await app.restart()).getActiveNames()).toEqual(['Flat']);
  });
});
