import { endGuidedWalk, releaseWalkServices } from './guidedWalk/thunks';
import { startRefreshing } from './refresh';

export { refreshOnForeground, runBackgroundRefresh } from './refresh';

/** Runs the launch work and subscribes to the services. Returns the function that unsubscribes. */
export function connectServices() {
  return (dispatch, getState, { health }) => {
    dispatch(releaseWalkServices());
    const stopRefreshing = dispatch(startRefreshing());
    const unsubscribeFromWatch = health.subscribeToWatchEnd(() => dispatch(endGuidedWalk()));
    return () => {
      unsubscribeFromWatch();
      stopRefreshing();
    };
  };
}
