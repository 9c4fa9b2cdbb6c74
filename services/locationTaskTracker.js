import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

const TRACKING_TASK_NAME = 'guided-walk-location';

/**
 * A tracker for `createLocation` that continues under a locked screen, with the foreground
 * permission only. It defines a task, so it must be created while the entry module loads.
 */
export function createLocationTaskTracker(log) {
  let locationListener = null;

  async function stopUpdates() {
    locationListener = null;
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
    }
  }

  TaskManager.defineTask(TRACKING_TASK_NAME, async ({ data, error }) => {
    // With no listener, the task has outlived the process that started it.
    if (!locationListener) await stopUpdates();
    else if (error) log.reportError('receiveLocations', error.message);
    else locationListener(data.locations);
  });

  return {
    async startUpdates({ locationOptions, notification, onLocations }) {
      locationListener = onLocations;
      await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
        ...locationOptions,
        activityType: Location.ActivityType.Fitness,
        // iOS does not resume paused updates in the background.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        // The walk continues when the app is swiped away on Android.
        foregroundService: { ...notification, killServiceOnDestroy: false },
      });
    },
    stopUpdates,
  };
}
