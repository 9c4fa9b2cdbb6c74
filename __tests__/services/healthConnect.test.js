import * as HealthConnect from 'react-native-health-connect';

import { createHealth } from '../../services/health';
import { createSample, createWalk } from './walkFixtures';

jest.mock('../../services/healthStore', () =>
  jest.requireActual('../../services/healthStore.android'),
);
jest.mock('expo-notifications', () => require('./expoNotificationsMock'));
jest.mock('react-native-health-connect');

const SESSION_PERMISSION = { accessType: 'write', recordType: 'ExerciseSession' };
const ROUTE_PERMISSION = { accessType: 'write', recordType: 'ExerciseRoute' };
const { SDK_AVAILABLE, SDK_UNAVAILABLE } = HealthConnect.SdkAvailabilityStatus;

const health = createHealth();
const getSavedRoute = () => HealthConnect.insertRecords.mock.lastCall[0][0].exerciseRoute.route;

beforeEach(() => {
  jest.resetAllMocks();
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  HealthConnect.initialize.mockResolvedValue(true);
  HealthConnect.getGrantedPermissions.mockResolvedValue([SESSION_PERMISSION, ROUTE_PERMISSION]);
});

test('getPermission returns "undetermined" when nothing is granted', async () => {
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);

  expect(await health.getPermission()).toBe('undetermined');
});

test('requestPermission asks to write sessions and routes', async () => {
  expect(await health.requestPermission()).toBe('granted');
  expect(HealthConnect.requestPermission).toHaveBeenCalledWith([
    SESSION_PERMISSION,
    ROUTE_PERMISSION,
  ]);
});

test('requestPermission returns "denied" after a refusal', async () => {
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);

  expect(await health.requestPermission()).toBe('denied');
});

test.each(['getPermission', 'requestPermission'])(
  '%s returns "denied" without Health Connect',
  async (functionName) => {
    HealthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE);

    expect(await health[functionName]()).toBe('denied');
    expect(HealthConnect.initialize).not.toHaveBeenCalled();
  },
);

test('saveWalk inserts a walking session (79) with its route', async () => {
  await health.saveWalk(createWalk());

  expect(HealthConnect.insertRecords).toHaveBeenCalledWith([
    {
      recordType: 'ExerciseSession',
      exerciseType: 79,
      startTime: '2027-01-08T10:00:00.000Z',
      endTime: '2027-01-08T10:30:00.000Z',
      exerciseRoute: {
        route: [
          {
            time: '2027-01-08T10:00:00.000Z',
            latitude: -34.91,
            longitude: -56.15,
            horizontalAccuracy: { value: 5, unit: 'meters' },
            altitude: { value: 12, unit: 'meters' },
            verticalAccuracy: { value: 3, unit: 'meters' },
          },
        ],
      },
      metadata: {
        clientRecordId: 'walk-1799402400000',
        clientRecordVersion: expect.any(Number),
        recordingMethod: 1,
        device: { type: 2 },
      },
    },
  ]);
});

test('saveWalk passes 0 m for an unknown altitude', async () => {
  await health.saveWalk(createWalk([createSample({ altitudeM: null })]));

  expect(getSavedRoute()[0].altitude).toEqual({ value: 0, unit: 'meters' });
});

test.each([
  ['drops samples before start and from end onward', [-1, 0, 5, 1800]],
  ['sorts samples and drops repeated times', [5, 0, 5]],
])('saveWalk %s', async (_, offsetsS) => {
  await health.saveWalk(createWalk(offsetsS.map((offsetS) => createSample({ offsetS }))));

  expect(getSavedRoute().map(({ time }) => time)).toEqual([
    '2027-01-08T10:00:00.000Z',
    '2027-01-08T10:00:05.000Z',
  ]);
});

test('saveWalk omits the route when only the session permission is granted', async () => {
  HealthConnect.getGrantedPermissions.mockResolvedValue([SESSION_PERMISSION]);

  await health.saveWalk(createWalk());

  expect(getSavedRoute()).toEqual([]);
});

test('saveWalk rejects with the code "denied" without the session permission', async () => {
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);

  await expect(health.saveWalk(createWalk())).rejects.toMatchObject({ code: 'denied' });
});
