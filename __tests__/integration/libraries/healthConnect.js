// react-native-health-connect, as its ReactExerciseSessionRecord.kt and Health Connect's record
// validation behave.
export const SdkAvailabilityStatus = { SDK_AVAILABLE: 3 };
export const ExerciseType = { WALKING: 79 };
export const RecordingMethod = { RECORDING_METHOD_ACTIVELY_RECORDED: 1 };
export const DeviceType = { TYPE_PHONE: 2 };

const REQUIRED_LENGTH_FIELDS = ['altitude', 'horizontalAccuracy', 'verticalAccuracy'];

let isInitialized;
let grantedPermissions;
let refusedRecordTypes;
let workoutsById;

beforeEach(() => {
  isInitialized = false;
  grantedPermissions = [];
  refusedRecordTypes = [];
  workoutsById = new Map();
});

export const getSdkStatus = async () => SdkAvailabilityStatus.SDK_AVAILABLE;

export async function initialize() {
  isInitialized = true;
  return true;
}

export async function getGrantedPermissions() {
  if (!isInitialized) throw new Error('Health Connect client is not initialized');
  return grantedPermissions;
}

export function requestPermission(permissions) {
  grantedPermissions = permissions.filter(
    ({ recordType }) => !refusedRecordTypes.includes(recordType),
  );
  return getGrantedPermissions();
}

function assertGranted(recordType) {
  if (!grantedPermissions.some((permission) => permission.recordType === recordType)) {
    throw new Error(`Writing recordType "${recordType}" is not granted.`);
  }
}

function assertValidRoute({ startTime, endTime, exerciseRoute: { route } }) {
  route.forEach((location, index) => {
    assertGranted('ExerciseRoute');
    const missingField = REQUIRED_LENGTH_FIELDS.find((field) => !location[field]);
    if (missingField) throw new Error(`Location ${index} has no "${missingField}".`);
    const { time } = location;
    if (time < startTime || time >= endTime || time <= route[index - 1]?.time) {
      throw new Error(`Location ${index} has time ${time}, out of order or outside the session.`);
    }
  });
}

export async function insertRecords(records) {
  for (const record of records) {
    assertGranted(record.recordType);
    assertValidRoute(record);
    // Health Connect replaces a record that has the same clientRecordId.
    workoutsById.set(record.metadata.clientRecordId ?? workoutsById.size, {
      isWalking: record.exerciseType === ExerciseType.WALKING,
      durationMs: Date.parse(record.endTime) - Date.parse(record.startTime),
      pointCount: record.exerciseRoute.route.length,
    });
  }
}

export const healthConnectControls = {
  listWorkouts: () => [...workoutsById.values()],
  refuseWorkouts: () => refusedRecordTypes.push('ExerciseSession'),
  refuseRoutes: () => refusedRecordTypes.push('ExerciseRoute'),
};
