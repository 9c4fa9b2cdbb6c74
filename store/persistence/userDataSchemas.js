// Stored user data. A field that was added after version 1 has its default here.
import * as v from '@badrap/valita';

import { entitlementSlice } from '../entitlement/slice';
import {
  createEnumSchema,
  defaultToNull,
  isoTimeSchema,
  modeSchema,
  numberSchema,
  numbersSchema,
  polylineSchema,
  positionSchema,
  positiveSchema,
  tierSchema,
} from '../schemas';
import { settingsSlice } from '../settings/slice';

const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/**
 * Keeps unknown fields, so that nothing that a slice stores is ever stripped. valita's `passthrough`
 * mode is no substitute: it drops them from an object that takes a default.
 */
function createLooseSchema(fields) {
  return v.object(fields).rest(v.unknown());
}

const storedPositionSchema = createLooseSchema(positionSchema.shape);
const clockTimeSchema = v
  .string()
  .assert((text) => CLOCK_TIME_PATTERN.test(text), 'expected HH:MM');
const nullableStringSchema = v.string().nullable();
const optionalFlagSchema = v.boolean().optional(() => false);

const requestSchema = createLooseSchema({
  mode: modeSchema,
  loop: v.boolean(),
  avoidStairs: v.boolean(),
  avoidHills: optionalFlagSchema,
  preferLit: optionalFlagSchema,
  variationIndex: numberSchema.optional(() => 0),
  isReversed: optionalFlagSchema,
  targetDistanceM: positiveSchema.optional(),
  targetDurationS: positiveSchema.optional(),
  destination: storedPositionSchema.nullable().optional(),
}).assert(
  (request) => Boolean(request.targetDistanceM ?? request.targetDurationS ?? request.destination),
  'expected targetDistanceM, targetDurationS or destination',
);

const placeSchema = storedPositionSchema.extend({
  id: v.string(),
  name: nullableStringSchema,
  saved: v.boolean(),
  staysActive: v.boolean(),
  activeDates: v.array(v.string()),
  lastRequest: requestSchema,
  deactivatedDate: defaultToNull(v.string()),
});

const windowSchema = createLooseSchema({
  weekday: createEnumSchema([0, 1, 2, 3, 4, 5, 6]).nullable(),
  start: clockTimeSchema,
  end: clockTimeSchema,
  isEnabled: v.boolean(),
});

const settingsSchema = createLooseSchema({
  targetAqi: numberSchema,
  units: createEnumSchema(['metric', 'imperial']),
  healthEnabled: v.boolean(),
  calendarEnabled: v.boolean(),
  isWatchPaired: v.boolean(),
  isSensitiveGroup: optionalFlagSchema,
  areAqiAlertsEnabled: optionalFlagSchema,
  speedMpsByMode: createLooseSchema({ walk: positiveSchema, jog: positiveSchema }).optional(
    () => settingsSlice.getInitialState().speedMpsByMode,
  ),
});

const entitlementSchema = createLooseSchema({
  tier: tierSchema,
  expiresAt: isoTimeSchema.nullable(),
  checkedAt: isoTimeSchema.nullable(),
  plusEndedAt: defaultToNull(isoTimeSchema),
  approvalRequestedAt: defaultToNull(isoTimeSchema),
});

/** A damaged entitlement is no loss: it is a copy of a `Billing` reply, which each launch rereads. */
function parseEntitlement(value) {
  const result = entitlementSchema.try(value);
  return result.ok ? result.value : entitlementSlice.getInitialState();
}

const pointReferencesSchema = v.array(createLooseSchema({ pointIndex: numberSchema }));

const storedRouteSchema = createLooseSchema({
  id: v.string(),
  mode: modeSchema,
  routeType: v.string(),
  polyline: polylineSchema,
  distanceM: positiveSchema,
  durationS: positiveSchema,
  greenShare: numberSchema,
  majorRoadShare: numberSchema,
  turnCues: pointReferencesSchema,
  streets: pointReferencesSchema,
  fetchedAt: isoTimeSchema,
  startOffsetM: numberSchema.optional(() => 0),
  unlitShare: numberSchema.optional(() => 0),
  waterfrontShare: numberSchema.optional(() => 0),
  accessRestrictions: pointReferencesSchema.optional(() => []),
  ascentM: defaultToNull(numberSchema),
  descentM: defaultToNull(numberSchema),
  maxGrade: defaultToNull(numberSchema),
  elevationsM: defaultToNull(numbersSchema),
  trafficLevels: numbersSchema.optional(),
});

const scheduledRouteSchema = createLooseSchema({
  id: v.string(),
  routeId: v.string(),
  startAt: isoTimeSchema,
  status: createEnumSchema(['scheduled', 'done', 'cancelled', 'expired']),
  title: v.string(),
  reminderId: nullableStringSchema,
  calendarEventId: nullableStringSchema,
  place: storedPositionSchema.extend({ lastRequest: requestSchema }),
  route: storedRouteSchema.nullable(),
});

/** Per storage key, the schema of each stored state field. */
export const USER_DATA_SCHEMAS = {
  root: {
    onboarding: createLooseSchema({ isComplete: v.boolean() }),
    settings: settingsSchema,
    windows: v.array(windowSchema),
    entitlement: v.unknown().map(parseEntitlement),
    places: createLooseSchema({
      items: v.array(placeSchema),
      starterPlaceId: nullableStringSchema,
      lastPlanPlaceId: nullableStringSchema,
      pendingChoice: defaultToNull(createLooseSchema({ place: placeSchema })),
      recentDestinations: v.array(storedPositionSchema).optional(() => []),
    }),
  },
  scheduledRoutes: { items: v.array(scheduledRouteSchema) },
};
