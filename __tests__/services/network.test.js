import * as NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../services/network';

test('createNetwork turns off the reachability requests', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('getIsConnected maps isConnected %s to %s', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createNetwork().getIsConnected()).toBe(expected);
});

test('subscribeToConnectivity passes a boolean to the listener', () => {
  const listener = jest.fn();
  createNetwork().subscribeToConnectivity(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected: false });

  expect(listener.mock.calls).toEqual([[false]]);
});

test("subscribeToConnectivity returns NetInfo's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createNetwork().subscribeToConnectivity(jest.fn())).toBe(unsubscribe);
});
