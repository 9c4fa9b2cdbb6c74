import * as Location from 'expo-location';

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

/**
 * The location service. `tracker` delivers expo-location's location objects:
 * `{ startUpdates({ locationOptions, notification, onLocations }), stopUpdates() }`.
 */
export function createLocation(tracker) {
  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    async getCurrentPosition() {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
      });
      return { lat: coords.latitude, lon: coords.longitude };
    },
    startTracking: ({ onSamples, notificationTitle, notificationBody }) =>
      tracker.startUpdates({
        locationOptions: {
          accuracy: Location.Accuracy.Highest,
          distanceInterval: 5,
          timeInterval: 2000,
        },
        notification: { notificationTitle, notificationBody },
        onLocations: (locations) => onSamples(locations.map(createSample)),
      }),
    stopTracking: tracker.stopUpdates,
  };
}
