import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createFakeLog } from '../../dev/fakeLog';
import { createLocationWatchTracker } from '../../dev/locationWatchTracker';
import { createLocation } from '../../services/location';
import { createLocationTaskTracker } from '../../services/locationTaskTracker';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const onSamples = jest.fn();
const trackingOptions = {
  onSamples,
  notificationTitle: 'Guided walk',
  notificationBody: 'Recording',
};

function createLocationObject(coordOverrides) {
  return {
    timestamp: 1000.4,
    coords: {
      latitude: -34.91,
      longitude: -56.15,
      accuracy: 5,
      altitude: -2,
      altitudeAccuracy: 3,
      speed: 1.4,
      heading: 0,
      ...coordOverrides,
    },
  };
}

function runTrackingTask(taskBody) {
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask(taskBody);
}

let location;

beforeEach(() => {
  jest.resetAllMocks();
  location = createLocation(createLocationTaskTracker(createFakeLog()));
});

test('getPermission returns the foreground status', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await location.getPermission()).toBe('undetermined');
});

test('requestPermission returns the foreground status', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await location.requestPermission()).toBe('denied');
});

test('getCurrentPosition returns lat and lon at balanced accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(createLocationObject());

  expect(await location.getCurrentPosition()).toEqual({ lat: -34.91, lon: -56.15 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 3 });
});

describe('with the task tracker', () => {
  test('the task is defined before tracking starts', () => {
    expect(TaskManager.defineTask).toHaveBeenCalledWith(
      'guided-walk-location',
      expect.any(Function),
    );
  });

  test('startTracking starts a foreground service that never pauses', async () => {
    await location.startTracking(trackingOptions);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('guided-walk-location', {
      accuracy: 5,
      distanceInterval: 5,
      timeInterval: 2000,
      activityType: 3,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Guided walk',
        notificationBody: 'Recording',
        killServiceOnDestroy: false,
      },
    });
  });

  test('the task delivers its locations as samples', async () => {
    await location.startTracking(trackingOptions);

    await runTrackingTask({ data: { locations: [createLocationObject()] } });

    expect(onSamples).toHaveBeenCalledWith([
      {
        lat: -34.91,
        lon: -56.15,
        timeMs: 1000,
        accuracyM: 5,
        altitudeM: -2,
        altitudeAccuracyM: 3,
        speedMps: 1.4,
        courseDeg: 0,
      },
    ]);
  });

  test.each([-1, null])('a sample has null where the provider reports %s', async (value) => {
    await location.startTracking(trackingOptions);
    const coords = { accuracy: value, altitudeAccuracy: value, speed: value, heading: value };

    await runTrackingTask({ data: { locations: [createLocationObject(coords)] } });

    expect(onSamples.mock.lastCall[0]).toMatchObject([
      {
        accuracyM: null,
        altitudeM: null,
        altitudeAccuracyM: null,
        speedMps: null,
        courseDeg: null,
      },
    ]);
  });

  test('a task error delivers no samples', async () => {
    await location.startTracking(trackingOptions);

    await runTrackingTask({ data: null, error: { message: 'Location unknown.' } });

    expect(onSamples).not.toHaveBeenCalled();
  });

  test('a task that an earlier process started stops itself', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await runTrackingTask({ data: { locations: [createLocationObject()] } });

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('guided-walk-location');
  });

  test('stopTracking stops a started task', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await location.stopTracking();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('guided-walk-location');
  });

  test('stopTracking does nothing when no task has started', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await location.stopTracking();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('with the watch tracker', () => {
  const remove = jest.fn();

  beforeEach(() => {
    Location.watchPositionAsync.mockResolvedValue({ remove });
    location = createLocation(createLocationWatchTracker());
  });

  test('each watched location is delivered as one sample', async () => {
    await location.startTracking(trackingOptions);

    const [options, emitLocation] = Location.watchPositionAsync.mock.lastCall;
    emitLocation(createLocationObject());

    expect(options).toEqual({ accuracy: 5, distanceInterval: 5, timeInterval: 2000 });
    expect(onSamples.mock.lastCall[0]).toMatchObject([{ lat: -34.91, lon: -56.15 }]);
  });

  test('stopTracking removes a watch that is still starting', async () => {
    await Promise.all([location.startTracking(trackingOptions), location.stopTracking()]);

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
