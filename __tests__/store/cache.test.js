import range from 'lodash/range';

import {
  createRequest,
  flushPromises,
  HOME,
  launchApp,
  launchAppAtHome,
  WORK,
} from './storeHarness';
import { HOUR_MS } from '../../constants/time';
import { selectHasCacheWriteFailed, selectHasReadFailed } from '../../store/persistence/slice';
import { changeRequest } from '../../store/plan/thunks';
import { createPosition } from '../support/builders';

function listCacheKeys(app, type = '') {
  return Object.keys(app.getCacheEntries()).filter((key) => key.includes(type));
}

async function requestDistances(app, distancesKm) {
  for (const distanceKm of distancesKm) {
    await app.dispatch(changeRequest(createRequest(distanceKm * 1000)));
  }
  return app.getPlanView();
}

describe('limits', () => {
  test('storage holds 20 route sets, and one grid per place', async () => {
    const app = await launchAppAtHome();
    await requestDistances(app, range(4, 28));
    await flushPromises();
    expect(listCacheKeys(app, 'routeSets')).toHaveLength(20);
    expect(listCacheKeys(app, 'aqiGrids')).toHaveLength(1);
  });

  test.each([
    [19, 'ready'],
    [20, 'failed'],
  ])('after %i other requests, the first one’s routes are %s offline', async (count, expected) => {
    const app = await launchAppAtHome();
    await requestDistances(app, [25, ...range(4, 4 + count)]);
    expect((await requestDistances(await app.restartOffline(), [25])).routeStatus).toBe(expected);
  });

  test('using an entry offline postpones its eviction', async () => {
    let app = await launchAppAtHome();
    await requestDistances(app, range(25, 5));
    app = await app.restartOffline();
    await requestDistances(app, [25, 6]);
    app.network.setIsConnected(true);
    await requestDistances(app, [5]);
    expect((await requestDistances(await app.restartOffline(), [25])).routeStatus).toBe('ready');
  });

  test('trying distances at one place evicts nothing of another active place', async () => {
    let app = await launchAppAtHome({ tier: 'plus' });
    await app.savePlaces([WORK]);
    await requestDistances(app, range(4, 28));
    app = await app.restartOffline();
    await app.choosePlace(app.findPlace('Work'));
    expect(app.getPlanView()).toMatchObject({ place: WORK, routeStatus: 'ready', estAqi: 40 });
  });

  test('entries of another cache version are removed', async () => {
    const app = await launchApp();
    app.storage.setEntries({ 'cache:v1:aqiGrids:{}': '{}' });
    await app.choosePlace(HOME);
    await flushPromises();
    expect(listCacheKeys(app, 'cache:v1')).toEqual([]);
  });
});

describe('a place’s one grid', () => {
  test('the newest grid serves a longer route that had a grid 35 h ago', async () => {
    const app = await launchAppAtHome();
    await requestDistances(app, [5, 4]);
    jest.setSystemTime(Date.now() + 35 * HOUR_MS);
    app.api.setAqi(160);
    const offlineApp = await (await app.restart()).restartOffline();
    expect(await requestDistances(offlineApp, [5])).toMatchObject({
      estAqi: 160,
      freshness: { dataState: 'cached' },
    });
  });

  test.each([
    ['north', { northM: 400 }],
    ['east', { eastM: 400 }],
  ])('it is not used for another place 400 m to the %s', async (_, offset) => {
    const app = await (await launchAppAtHome({ tier: 'plus' })).restartOffline();
    await app.choosePlace({ name: 'Park', ...createPosition(offset) });
    expect(app.getPlanView()).toMatchObject({ aqiStatus: 'failed', estAqi: null });
  });
});

describe('faults', () => {
  test.each(['{"routes":[{"id"', '', 'null', '{"routes":[{}],"hourlyGrids":[]}'])(
    'the corrupt entry %j counts as absent and costs no place',
    async (value) => {
      let app = await launchAppAtHome();
      app.storage.setEntries(Object.fromEntries(listCacheKeys(app).map((key) => [key, value])));
      app = await app.restartOffline();
      expect(app.getPlanView()).toMatchObject({ routeStatus: 'failed', aqiStatus: 'failed' });
      expect(app.getActiveNames()).toEqual(['Home']);
    },
  );

  test('losing the index does not evict another active place', async () => {
    let app = await launchAppAtHome({ tier: 'plus' });
    await app.savePlaces([WORK]);
    app.storage.setUnreadableKeyPrefix('persist:cacheIndex');
    app = await (await app.restart()).restartOffline();
    await app.choosePlace(app.findPlace('Work'));
    expect(app.getPlanView()).toMatchObject({ place: WORK, estAqi: 40 });
  });

  test('an unreadable entry does not stop the plan from loading', async () => {
    let app = await launchAppAtHome();
    app.storage.setUnreadableKeyPrefix('cache:');
    app = await app.restart();
    expect(app.select(selectHasReadFailed)).toBe(false);
    expect(app.getPlanView()).toMatchObject({ routeStatus: 'ready', estAqi: 40 });
  });

  test('a full disk is reported, and the plan still shows', async () => {
    const app = await launchApp();
    app.storage.setCapacity(0);
    await app.choosePlace(HOME);
    await flushPromises();
    expect(app.select(selectHasCacheWriteFailed)).toBe(true);
    expect(app.getPlanView()).toMatchObject({ routeStatus: 'ready', estAqi: 40 });
  });

  test('when storage is at capacity, older entries make space for the last plan', async () => {
    const app = await launchAppAtHome();
    await requestDistances(app, range(4, 9));
    await app.flushWrites();
    app.storage.setCapacity(app.storage.getUsedCapacity() + 1000);
    await requestDistances(app, [9]);
    const view = (await app.restartOffline()).getPlanView();
    expect(view).toMatchObject({ selectedRoute: { distanceM: 9000 }, estAqi: 40 });
  });

  test('a slow write does not delay the activation', async () => {
    const app = await launchApp();
    app.storage.setWriteDelayMs(60_000);
    await app.choosePlace(HOME);
    expect(app.getActiveNames()).toEqual(['Home']);
  });
});

describe('a slow read of another place’s entries', () => {
  let app;
  beforeEach(async () => {
    app = await launchAppAtHome({ tier: 'plus' });
    await app.savePlaces([WORK]);
    app = await app.restart();
    app.storage.setReadDelayMs(20_000);
    app.api.setAqi(60);
  });

  test('does not replace the newer reply', async () => {
    await app.choosePlace(app.findPlace('Work'));
    await jest.advanceTimersByTimeAsync(20_000);
    expect(app.getPlanView().estAqi).toBe(60);
  });

  test('shows when it arrives after the request failed', async () => {
    app.network.setIsConnected(false);
    app.choosePlace(app.findPlace('Work'));
    await jest.advanceTimersByTimeAsync(20_000);
    expect(app.getPlanView()).toMatchObject({ estAqi: 40, freshness: { dataState: 'cached' } });
  });
});
