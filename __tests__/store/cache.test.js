import range from 'lodash/range';

import { createRequest, flushPromises, HOME, launchApp, launchAppAtHome } from './storeHarness';
import { selectHasCacheWriteFailed, selectHasReadFailed } from '../../store/persistence/slice';
import { changeRequest } from '../../store/plan/thunks';

function listCacheKeys(app, type = '') {
  return Object.keys(app.getCacheEntries()).filter((key) => key.includes(type));
}

/** Each whole number of kilometres has its own route set and grid. No smaller grid covers 25 km. */
async function requestDistances(app, distancesKm) {
  for (const distanceKm of distancesKm) {
    await app.dispatch(changeRequest(createRequest(distanceKm * 1000)));
  }
  return app.getPlanView();
}

describe('limits', () => {
  test('storage holds 20 route sets and 12 grids', async () => {
    const app = await launchAppAtHome();
    await requestDistances(app, range(4, 28));
    expect(listCacheKeys(app, 'routeSets')).toHaveLength(20);
    expect(listCacheKeys(app, 'aqiGrids')).toHaveLength(12);
  });

  test.each([
    [11, { routeStatus: 'ready', aqiStatus: 'ready' }],
    [12, { routeStatus: 'ready', aqiStatus: 'failed' }],
    [19, { routeStatus: 'ready', aqiStatus: 'failed' }],
    [20, { routeStatus: 'failed', aqiStatus: 'failed' }],
  ])('after %i other requests, the first opens offline as %j', async (count, expected) => {
    const app = await launchAppAtHome();
    await requestDistances(app, [25, ...range(4, 4 + count)]);
    expect(await requestDistances(await app.restartOffline(), [25])).toMatchObject(expected);
  });

  test('an entry that was used offline is evicted last, also across a restart', async () => {
    let app = await launchAppAtHome();
    await requestDistances(app, range(25, 13));
    app = await app.restartOffline();
    await requestDistances(app, [25, 14]);
    app.network.setIsConnected(true);
    await requestDistances(app, [13]);
    app = await app.restartOffline();
    expect((await requestDistances(app, [25])).aqiStatus).toBe('ready');
    expect(listCacheKeys(app, '"radiusM":12500')).toEqual([]);
  });

  test.each([
    [2, 'ready'],
    [5, 'failed'],
  ])(
    'offline with a stored 3 km grid, the grid of a %i km request is %s',
    async (distanceKm, expected) => {
      const app = await (await launchAppAtHome()).restartOffline();
      expect((await requestDistances(app, [distanceKm])).aqiStatus).toBe(expected);
    },
  );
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

describe('a slow read of the 3 km entry', () => {
  let app;
  beforeEach(async () => {
    app = await launchAppAtHome();
    await requestDistances(app, [4]);
    app = await app.restart();
    app.storage.setReadDelayMs(20_000);
    app.api.setAqi(60);
  });

  test('does not replace the newer reply', async () => {
    await requestDistances(app, [3]);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(app.getPlanView().estAqi).toBe(60);
  });

  test('shows when it arrives after the request failed', async () => {
    app.network.setIsConnected(false);
    requestDistances(app, [3]);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(app.getPlanView()).toMatchObject({ estAqi: 40, freshness: { dataState: 'cached' } });
  });

  test('is discarded when the entry was evicted in the meantime', async () => {
    await requestDistances(app, range(3, 16));
    await jest.advanceTimersByTimeAsync(20_000);
    expect(Object.keys(app.select((state) => state.resources.aqiGrids))).toHaveLength(12);
  });
});
