import * as HealthConnect from 'react-native-health-connect';

const SESSION_PERMISSION = { accessType: 'write', recordType: 'ExerciseSession' };
const ROUTE_PERMISSION = { accessType: 'write', recordType: 'ExerciseRoute' };

/** Resolves to false where Health Connect is missing or out of date. */
async function initializeClient() {
  const status = await HealthConnect.getSdkStatus();
  return status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE && HealthConnect.initialize();
}

async function hasPermission({ accessType, recordType }) {
  const permissions = await HealthConnect.getGrantedPermissions();
  return permissions.some(
    (permission) => permission.accessType === accessType && permission.recordType === recordType,
  );
}

// The native module throws on a missing length; 0 is Android's own value for an unknown one.
const createLength = (valueM) => ({ value: valueM ?? 0, unit: 'meters' });

function createRouteLocation(sample) {
  return {
    time: new Date(sample.timeMs).toISOString(),
    latitude: sample.lat,
    longitude: sample.lon,
    horizontalAccuracy: createLength(sample.accuracyM),
    altitude: createLength(sample.altitudeM),
    verticalAccuracy: createLength(sample.altitudeAccuracyM),
  };
}

/** Health Connect does not report a past refusal, so a missing permission is 'undetermined'. */
export async function getPermission() {
  if (!(await initializeClient())) return 'denied';
  return (await hasPermission(SESSION_PERMISSION)) ? 'granted' : 'undetermined';
}

export async function requestPermission() {
  if (!(await initializeClient())) return 'denied';
  await HealthConnect.requestPermission([SESSION_PERMISSION, ROUTE_PERMISSION]);
  return (await hasPermission(SESSION_PERMISSION)) ? 'granted' : 'denied';
}

/** Writes the session to Health Connect, with its route unless the user withheld that permission. */
export async function writeWalk({ route, start, end, recordId, recordVersion }) {
  const canWriteRoute = await hasPermission(ROUTE_PERMISSION);
  await HealthConnect.insertRecords([
    {
      recordType: 'ExerciseSession',
      exerciseType: HealthConnect.ExerciseType.WALKING,
      startTime: start.toISOString(),
      endTime: end.toISOString(),
      exerciseRoute: { route: canWriteRoute ? route.map(createRouteLocation) : [] },
      metadata: {
        clientRecordId: recordId,
        clientRecordVersion: recordVersion,
        recordingMethod: HealthConnect.RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        device: { type: HealthConnect.DeviceType.TYPE_PHONE },
      },
    },
  ]);
}
