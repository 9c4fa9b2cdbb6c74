// @kingstinct/react-native-healthkit, as its WorkoutsModule.swift and WorkoutProxy.swift behave.
export const {
  AuthorizationStatus,
  WorkoutActivityType,
  WorkoutRouteTypeIdentifier,
  WorkoutTypeIdentifier,
} = jest.requireActual('@kingstinct/react-native-healthkit/types');

const REQUIRED_LOCATION_FIELDS = [
  'latitude',
  'longitude',
  'altitude',
  'course',
  'speed',
  'horizontalAccuracy',
  'verticalAccuracy',
];

let statusByType;
let refusedTypes;
let workoutsById;

beforeEach(() => {
  statusByType = {};
  refusedTypes = [];
  workoutsById = new Map();
});

export const isHealthDataAvailable = () => true;

export const authorizationStatusFor = (type) =>
  statusByType[type] ?? AuthorizationStatus.notDetermined;

/** Resolves to true whatever the user answers. */
export async function requestAuthorization({ toShare }) {
  const { sharingAuthorized, sharingDenied } = AuthorizationStatus;
  for (const type of toShare)
    statusByType[type] ??= refusedTypes.includes(type) ? sharingDenied : sharingAuthorized;
  return true;
}

function assertAuthorized(type) {
  if (authorizationStatusFor(type) !== AuthorizationStatus.sharingAuthorized) {
    throw new Error(`Sharing type "${type}" is not authorized.`);
  }
}

export async function saveWorkoutSample(activityType, quantities, start, end, totals, metadata) {
  assertAuthorized(WorkoutTypeIdentifier);
  if (start > end) throw new Error('endDate must not be less than startDate');
  const workout = {
    isWalking: activityType === WorkoutActivityType.walking,
    durationMs: end - start,
    pointCount: 0,
  };
  // HealthKit replaces a sample that has the same sync identifier.
  workoutsById.set(metadata?.HKSyncIdentifier ?? workoutsById.size, workout);
  return {
    async saveWorkoutRoute(locations) {
      assertAuthorized(WorkoutRouteTypeIdentifier);
      const missingField = REQUIRED_LOCATION_FIELDS.find((field) =>
        locations.some((location) => typeof location[field] !== 'number'),
      );
      if (missingField) throw new Error(`A location's "${missingField}" is not a number.`);
      workout.pointCount = locations.length;
      return true;
    },
  };
}

export const healthKitControls = {
  listWorkouts: () => [...workoutsById.values()],
  refuseWorkouts: () => refusedTypes.push(WorkoutTypeIdentifier),
  refuseRoutes: () => refusedTypes.push(WorkoutRouteTypeIdentifier),
};
