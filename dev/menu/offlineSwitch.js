import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { createFakeEmitter } from '../fakeEmitter';

// getEntitlement is absent, so that the menu can change the tier while offline.
const ONLINE_BILLING_METHODS = ['getPlans', 'purchase', 'restore'];

/**
 * Wraps the three services and adds `network.setIsForcedOffline`. While that is true, `network`
 * reports no connection and every request rejects, including one that is already in flight.
 */
export function addOfflineSwitch({ api, billing, network }) {
  const connectivityEmitter = createFakeEmitter();
  let isForcedOffline = false;

  function assertOnline(code) {
    if (isForcedOffline) {
      throw Object.assign(new Error('The request failed: isForcedOffline is true.'), { code });
    }
  }

  function guardRequests(methods, errorCode) {
    return mapValues(methods, (sendRequest) => async (...args) => {
      assertOnline(errorCode);
      return sendRequest(...args).finally(() => assertOnline(errorCode));
    });
  }

  const getIsConnected = async () => (await network.getIsConnected()) && !isForcedOffline;

  return {
    // The Firebase client reports an unreachable server with this code.
    api: guardRequests(api, 'functions/internal'),
    billing: { ...billing, ...guardRequests(pick(billing, ONLINE_BILLING_METHODS), 'failed') },
    network: {
      ...network,
      getIsConnected,
      subscribeToConnectivity(listener) {
        const unsubscribeFromSwitch = connectivityEmitter.subscribe(listener);
        const unsubscribeFromNetwork = network.subscribeToConnectivity((isConnected) =>
          listener(isConnected && !isForcedOffline),
        );
        return () => {
          unsubscribeFromSwitch();
          unsubscribeFromNetwork();
        };
      },
      async setIsForcedOffline(value) {
        isForcedOffline = value;
        connectivityEmitter.emit(await getIsConnected());
      },
    },
  };
}
