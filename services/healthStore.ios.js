import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  WorkoutRouteTypeIdentifier,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit';

// Core Location reads a negative accuracy, course or speed as unknown.
const UNKNOWN_VALUE = -1;

function createRouteLocation(sample) {
  return {
    latitude: sample.lat,
    longitude: sample.lon,
    date: new Date(sample.timeMs),
    horizontalAccuracy: sample.accuracyM ?? UNKNOWN_VALUE,
    altitude: sample.altitudeM ?? 0,
    verticalAccuracy: sample.altitudeAccuracyM ?? UNKNOWN_VALUE,
    speed: sample.speedMps ?? UNKNOWN_VALUE,
    course: sample.courseDeg ?? UNKNOWN_VALUE,
  };
}

export async function getPermission() {
  if (!isHealthDataAvailable()) return 'denied';
  const status = authorizationStatusFor(WorkoutTypeIdentifier);
  if (status === AuthorizationStatus.notDetermined) return 'undetermined';
  return status === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied';
}

export async function requestPermission() {
  if (isHealthDataAvailable()) {
    await requestAuthorization({ toShare: [WorkoutTypeIdentifier, WorkoutRouteTypeIdentifier] });
  }
  return getPermission();
}

/** Writes the workout to HealthKit, with its route unless the user withheld that permission. */
export async function writeWalk({ route, start, end, distanceM, recordId, recordVersion }) {
  const workout = await saveWorkoutSample(
    WorkoutActivityType.walking,
    [],
    start,
    end,
    { distance: distanceM },
    { HKSyncIdentifier: recordId, HKSyncVersion: recordVersion },
  );
  const canWriteRoute =
    authorizationStatusFor(WorkoutRouteTypeIdentifier) === AuthorizationStatus.sharingAuthorized;
  if (canWriteRoute && route.length > 0) {
    await workout.saveWorkoutRoute(route.map(createRouteLocation));
  }
}
