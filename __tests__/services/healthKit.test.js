import * as HealthKit from '@kingstinct/react-native-healthkit';

import { createHealth } from '../../services/health';
import { createSample, createWalk } from './walkFixtures';

jest.mock('../../services/healthStore', () => jest.requireActual('../../services/healthStore.ios'));
jest.mock('expo-notifications', () => require('./expoNotificationsMock'));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const { notDetermined, sharingAuthorized, sharingDenied } = HealthKit.AuthorizationStatus;
const health = createHealth();
const saveWorkoutRoute = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  HealthKit.isHealthDataAvailable.mockReturnValue(true);
  HealthKit.authorizationStatusFor.mockReturnValue(sharingAuthorized);
  HealthKit.saveWorkoutSample.mockResolvedValue({ saveWorkoutRoute });
});

test.each([
  [notDetermined, 'undetermined'],
  [sharingDenied, 'denied'],
  [sharingAuthorized, 'granted'],
])('getPermission maps status %s to %s', async (status, expected) => {
  HealthKit.authorizationStatusFor.mockReturnValue(status);

  expect(await health.getPermission()).toBe(expected);
});

test('requestPermission asks to write workouts and routes, and to read nothing', async () => {
  await health.requestPermission();

  expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
    toShare: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'],
  });
});

test('requestPermission returns "denied" on a device without HealthKit', async () => {
  HealthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await health.requestPermission()).toBe('denied');
  expect(HealthKit.requestAuthorization).not.toHaveBeenCalled();
});

test('saveWalk saves a walking workout (52) with distanceM', async () => {
  await health.saveWalk({ ...createWalk(), distanceM: 111 });

  expect(HealthKit.saveWorkoutSample).toHaveBeenCalledWith(
    52,
    [],
    new Date('2027-01-08T10:00:00Z'),
    new Date('2027-01-08T10:30:00Z'),
    { distance: 111 },
    { HKSyncIdentifier: 'walk-1799402400000', HKSyncVersion: expect.any(Number) },
  );
});

test('saveWalk saves the samples as the route of the workout', async () => {
  await health.saveWalk(createWalk());

  expect(saveWorkoutRoute).toHaveBeenCalledWith([
    {
      latitude: -34.91,
      longitude: -56.15,
      date: new Date('2027-01-08T10:00:00Z'),
      horizontalAccuracy: 5,
      altitude: 12,
      verticalAccuracy: 3,
      speed: 1.4,
      course: 90,
    },
  ]);
});

test('saveWalk marks unknown values as negative', async () => {
  const unknownFields = {
    altitudeM: null,
    altitudeAccuracyM: null,
    speedMps: null,
    courseDeg: null,
  };

  await health.saveWalk(createWalk([createSample(unknownFields)]));

  expect(saveWorkoutRoute.mock.lastCall[0]).toMatchObject([
    { altitude: 0, verticalAccuracy: -1, speed: -1, course: -1 },
  ]);
});

test('saveWalk saves only the workout when the track is empty', async () => {
  await health.saveWalk(createWalk([]));

  expect(HealthKit.saveWorkoutSample).toHaveBeenCalledTimes(1);
  expect(saveWorkoutRoute).not.toHaveBeenCalled();
});

test('saveWalk saves only the workout when the route permission is denied', async () => {
  HealthKit.authorizationStatusFor.mockImplementation((type) =>
    type === 'HKWorkoutTypeIdentifier' ? sharingAuthorized : sharingDenied,
  );

  await health.saveWalk(createWalk());

  expect(HealthKit.saveWorkoutSample).toHaveBeenCalledTimes(1);
  expect(saveWorkoutRoute).not.toHaveBeenCalled();
});

test('saveWalk rejects with the code "denied" without the workout permission', async () => {
  HealthKit.authorizationStatusFor.mockReturnValue(sharingDenied);

  await expect(health.saveWalk(createWalk())).rejects.toMatchObject({ code: 'denied' });
});

test('a later saveWalk has a higher sync version, without which HealthKit ignores it', async () => {
  const getNowMs = jest.spyOn(Date, 'now').mockReturnValue(1000);
  await health.saveWalk(createWalk());
  getNowMs.mockReturnValue(2000);
  await health.saveWalk(createWalk());

  const versions = HealthKit.saveWorkoutSample.mock.calls.map((call) => call.at(-1).HKSyncVersion);
  expect(versions).toEqual([1000, 2000]);
});
