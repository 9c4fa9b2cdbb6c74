import { SECOND_MS } from '../../../constants/time';
import { createMenuServices } from '../../../dev/menu/menuServices';
import { getDistanceM } from '../../../utils/geo';
import { measurePolyline } from '../../../utils/polyline';
import { advanceTime, flushUpdates } from '../../support/fakeClock';
import { createTestServices } from '../../support/testServices';

function createServices(overrides) {
  return createMenuServices({ ...createTestServices(), ...overrides });
}

describe('while forced offline', () => {
  test('a request rejects without reaching the server', async () => {
    const getRoutes = jest.fn();
    const { api, network } = createServices({ api: { getRoutes } });
    await network.setIsForcedOffline(true);
    await expect(api.getRoutes({})).rejects.toMatchObject({ code: 'functions/internal' });
    expect(getRoutes).not.toHaveBeenCalled();
  });

  test('a request that was in flight rejects', async () => {
    const { api: fakeApi } = createTestServices();
    const deferredCalls = fakeApi.deferCalls('searchPlace');
    const { api, network } = createServices({ api: fakeApi });
    const reply = api.searchPlace({ q: 'prado' });
    await flushUpdates();
    await network.setIsForcedOffline(true);
    deferredCalls[0].resolve();
    await expect(reply).rejects.toMatchObject({ code: 'functions/internal' });
  });

  test('a purchase fails', async () => {
    const { billing, network } = createServices();
    await network.setIsForcedOffline(true);
    await expect(billing.purchase('plus.monthly')).rejects.toMatchObject({ code: 'failed' });
  });

  test('a real reconnection is reported as disconnected', async () => {
    const { network } = createServices();
    await network.setIsForcedOffline(true);
    network.setIsConnected(false);
    const listener = jest.fn();
    network.subscribeToConnectivity(listener);
    network.setIsConnected(true);
    expect(listener.mock.calls).toEqual([[false]]);
  });
});

describe('entitlement persistence', () => {
  test('a new fake Billing on the same storage reports an earlier purchase', async () => {
    const { billing, storage } = createServices();
    await billing.purchase('plus.yearly');
    expect(await createServices({ storage }).billing.getEntitlement()).toEqual({
      tier: 'plus',
      expiresAt: '2028-01-13T09:00:00.000Z',
    });
  });

  test('a purchase succeeds on a full disk', async () => {
    const { billing, storage } = createServices();
    storage.setCapacity(0);
    expect(await billing.purchase('plus.yearly')).toMatchObject({ tier: 'plus' });
  });
});

describe('location replay', () => {
  const ORIGIN = { lat: 0, lon: 0 };
  // 111 m to the north.
  const PATH = measurePolyline([
    [0, 0],
    [0.001, 0],
  ]);

  async function startReplay(speedFactor, { location } = createServices()) {
    const samples = [];
    location.setPermission('granted');
    location.setReplay({ speedFactor, getPath: () => PATH });
    await location.startTracking({ onSamples: (batch) => samples.push(...batch) });
    return { location, samples };
  }

  test('a speedFactor of 10 moves 13.9 m in a second', async () => {
    const { samples } = await startReplay(10);
    await advanceTime(SECOND_MS);
    expect(getDistanceM(ORIGIN, samples.at(-1))).toBeCloseTo(13.9, 1);
  });

  test('samples stop at the end of the path', async () => {
    const { samples } = await startReplay(10);
    await advanceTime(60 * SECOND_MS);
    expect(samples).toHaveLength(80);
    expect(samples.at(-1)).toMatchObject({ lat: 0.001, lon: 0 });
  });

  test('a second walk starts at the start of the path', async () => {
    const { location } = await startReplay(10);
    await advanceTime(5 * SECOND_MS);
    await location.stopTracking();
    await startReplay(10, { location });
    expect(await location.getCurrentPosition()).toEqual({ lat: 0, lon: 0 });
  });

  test.each([
    { speedFactor: 0, expectedCount: 1 },
    { speedFactor: 1, expectedCount: 0 },
  ])(
    'speedFactor $speedFactor forwards $expectedCount of 1 provider samples',
    async ({ speedFactor, expectedCount }) => {
      const { location, samples } = await startReplay(speedFactor);
      location.emitSamples([{ lat: 5, lon: 5 }]);
      expect(samples).toHaveLength(expectedCount);
    },
  );
});
