import * as Location from 'expo-location';

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 5,
  timeInterval: 2000,
};
const LAST_KNOWN_MAX_AGE_MS = 120_000;
const LAST_KNOWN_MAX_ACCURACY_M = 100;

const readPosition = ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude });

// An unknown value is negative on iOS; an unknown accuracy is 0 on Android.
function createSample({ coords, timestamp }) {
  const hasAltitude = coords.altitudeAccuracy > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    altitudeM: hasAltitude ? coords.altitude : null,
    altitudeAccuracyM: hasAltitude ? coords.altitudeAccuracy : null,
    speedMps: coords.speed < 0 ? null : coords.speed,
    courseDeg: coords.heading < 0 ? null : coords.heading,
  };
}

/** Resolves to a recent, accurate position or null. Rejects without the permission. */
async function getLastKnownPosition() {
  const location = await Location.getLastKnownPositionAsync({
    maxAge: LAST_KNOWN_MAX_AGE_MS,
    requiredAccuracy: LAST_KNOWN_MAX_ACCURACY_M,
  });
  return location && readPosition(location);
}

/** Delivers samples in the foreground only. Resolves to the function that stops them. */
async function watchPosition(onSample) {
  const subscription = await Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
    onSample(createSample(location)),
  );
  return () => subscription.remove();
}

/**
 * Resolves to why tracking would deliver no usable sample, or to null. Starting it reports neither
 * an approximate location nor, on Android, that location services are off.
 */
async function getTrackingError() {
  if (!(await Location.hasServicesEnabledAsync())) return 'trackingServicesOff';
  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status !== 'granted') return 'trackingDenied';
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isApproximate ? 'trackingApproximate' : null;
}

/**
 * The location service. `tracker` delivers expo-location's location objects:
 * `{ startUpdates({ locationOptions, notification, onLocations }), stopUpdates() }`.
 */
export function createLocation(tracker) {
  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    getCurrentPosition: async () =>
      readPosition(
        await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      ),
    getLastKnownPosition,
    watchPosition,
    getTrackingError,
    startTracking: ({ onSamples, notificationTitle, notificationBody }) =>
      tracker.startUpdates({
        locationOptions: UPDATE_OPTIONS,
        notification: { notificationTitle, notificationBody },
        onLocations: (locations) => onSamples(locations.map(createSample)),
      }),
    stopTracking: tracker.stopUpdates,
  };
}
