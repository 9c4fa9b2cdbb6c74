import { watchPositionAsync } from 'expo-location';

/** A tracker for `createLocation` that runs in Expo Go. It pauses under a locked screen. */
export function createLocationWatchTracker() {
  // A promise, so that stopUpdates also ends a watch that is still starting.
  let pendingSubscription = null;

  return {
    async startUpdates({ locationOptions, onLocations }) {
      const request = watchPositionAsync(locationOptions, (location) => onLocations([location]));
      pendingSubscription = request.catch(() => null);
      await request;
    },
    async stopUpdates() {
      const stoppedSubscription = pendingSubscription;
      pendingSubscription = null;
      (await stoppedSubscription)?.remove();
    },
  };
}
