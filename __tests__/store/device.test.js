import { flushPromises, launchApp } from './storeHarness';
import {
  getLastKnownPosition,
  getMapsAppSupport,
  locateUser,
  subscribeToPosition,
} from '../../store/device/thunks';

describe('locateUser', () => {
  test('fails when the permission is denied', async () => {
    const app = await launchApp();
    expect(await app.dispatch(locateUser())).toMatchObject({ error: 'locationDenied' });
  });

  test('fails when no position arrives in 10 s', async () => {
    const app = await launchApp();
    app.location.setPermission('granted');
    app.location.setPosition(null);
    const result = app.dispatch(locateUser());
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await result).toMatchObject({ error: 'locationUnavailable' });
  });
});

describe('getLastKnownPosition', () => {
  test('resolves to the position when the permission is granted', async () => {
    const app = await launchApp();
    app.location.setPermission('granted');
    app.location.setPosition({ lat: 1, lon: 2 });
    expect(await app.dispatch(getLastKnownPosition())).toEqual({ lat: 1, lon: 2 });
  });

  test('resolves to null, with no prompt, when the permission is undetermined', async () => {
    const app = await launchApp();
    expect(await app.dispatch(getLastKnownPosition())).toBeNull();
    expect(await app.location.getPermission()).toBe('undetermined');
  });
});

test('subscribeToPosition can unsubscribe while its watch is still starting', async () => {
  const app = await launchApp();
  app.location.setPermission('granted');
  const unsubscribe = app.dispatch(subscribeToPosition(jest.fn()));
  unsubscribe();
  await flushPromises();
  expect(app.location.getIsWatching()).toBe(false);
});

test('getMapsAppSupport reports no Google Maps when the system refuses the query', async () => {
  const app = await launchApp();
  jest
    .spyOn(app.device, 'getIsGoogleMapsInstalled')
    .mockRejectedValue(new Error('Unlisted scheme.'));
  expect(await app.dispatch(getMapsAppSupport())).toEqual({
    osVersion: '18.4',
    isGoogleMapsInstalled: false,
  });
});
