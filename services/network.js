import * as NetInfo from '@react-native-community/netinfo';

// NetInfo reports null while the state is unknown; a request is then still attempted.
const readIsConnected = (state) => state.isConnected !== false;

export function createNetwork() {
  // The default reachability check sends requests to a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getIsConnected: async () => readIsConnected(await NetInfo.fetch()),
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(readIsConnected(state))),
  };
}
