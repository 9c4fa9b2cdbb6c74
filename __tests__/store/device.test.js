import { launchApp } from './storeHarness';
import { locateUser } from '../../store/device/thunks';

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
