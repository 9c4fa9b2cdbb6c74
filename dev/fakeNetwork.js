import { createFakeEmitter } from './fakeEmitter';

/** A connectivity state that starts connected. It does not block requests. */
export function createFakeNetwork() {
  const connectivityEmitter = createFakeEmitter();
  let isConnected = true;

  return {
    getIsConnected: async () => isConnected,
    subscribeToConnectivity: connectivityEmitter.subscribe,

    setIsConnected(value) {
      if (value === isConnected) return;
      isConnected = value;
      connectivityEmitter.emit(value);
    },
  };
}
