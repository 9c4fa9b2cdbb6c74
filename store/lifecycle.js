// What the store does at launch, on foreground, on a connectivity change and in the background.
import {
  connectivityChanged,
  deviceStateRead,
  readDeviceState,
  selectIsOffline,
  syncClock,
} from './device/slice';
import { refreshPermissions } from './device/thunks';
import { refreshEntitlement } from './entitlement/thunks';
import { endGuidedWalk, releaseWalkServices } from './guidedWalk/thunks';
import { selectHasReadFailed } from './persistence/slice';
import { refreshPlan } from './plan/thunks';
import { prepareDueSummaries } from './summaries/thunks';

function refreshAqiData() {
  return (dispatch) => Promise.all([dispatch(refreshPlan()), dispatch(prepareDueSummaries())]);
}

/** Reads again everything that can change while the app is not in the foreground. */
export function refreshOnForeground() {
  return (dispatch, getState, { device, network }) => {
    dispatch(deviceStateRead(readDeviceState(device)));
    dispatch(syncClock());
    return Promise.allSettled([
      network.getIsConnected().then((isConnected) => dispatch(connectivityChanged(isConnected))),
      dispatch(refreshEntitlement()),
      dispatch(refreshPermissions()),
      dispatch(refreshAqiData()),
    ]);
  };
}

/** Runs the launch work and subscribes to the services. Returns the function that unsubscribes. */
export function connectServices() {
  return (dispatch, getState, { network, health, backgroundTask }) => {
    dispatch(refreshOnForeground());
    dispatch(releaseWalkServices());
    // Where the system refuses background time, summaries show "Not refreshed".
    Promise.allSettled([backgroundTask.registerRefreshTask()]);

    const unsubscribeFromWatch = health.subscribeToWatchEnd(() => dispatch(endGuidedWalk()));
    const unsubscribeFromNetwork = network.subscribeToConnectivity((isConnected) => {
      const hasReconnected = isConnected && selectIsOffline(getState());
      dispatch(connectivityChanged(isConnected));
      if (hasReconnected) dispatch(refreshAqiData());
    });
    return () => {
      unsubscribeFromWatch();
      unsubscribeFromNetwork();
    };
  };
}

/** The background task. It takes the result of `createStore`, and needs no mounted screen. */
export async function runBackgroundRefresh({ store, persistor, rehydration }) {
  await rehydration;
  if (selectHasReadFailed(store.getState())) return;
  store.dispatch(syncClock());
  await store.dispatch(refreshEntitlement());
  await store.dispatch(prepareDueSummaries());
  await persistor.flush();
}
