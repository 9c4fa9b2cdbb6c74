// Stored user data. Objects keep their unknown fields, so nothing that a slice stores is stripped.
// A field that was added after version 1 has its default here.
import * as v from 'valibot';

import { entitlementSlice } from '../entitlement/slice';
import { isoTimeSchema, polylineSchema, positiveSchema } from '../schemas';
import { settingsSlice } from '../settings/slice';

const defaultSettings = settingsSlice.getInitialState();

const modeSchema = v.picklist(['walk', 'jog']);
const clockTimeSchema = v.pipe(v.string(), v.isoTime());
const nullableStringSchema = v.nullable(v.string());
const positionEntries = {
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.number(),
};

const requestSchema = v.pipe(
  v.looseObject({
    mode: modeSchema,
    loop: v.boolean(),
    avoidStairs: v.boolean(),
    targetDistanceM: v.optional(positiveSchema),
    targetDurationS: v.optional(positiveSchema),
    destination: v.nullish(v.looseObject(positionEntries)),
    avoidHills: v.optional(v.boolean(), false),
    preferLit: v.optional(v.boolean(), false),
    variationIndex: v.optional(v.number(), 0),
    isReversed: v.optional(v.boolean(), false),
  }),
  v.check(
    (request) => Boolean(request.targetDistanceM ?? request.targetDurationS ?? request.destination),
    'A request needs targetDistanceM, targetDurationS or destination.',
  ),
);

const placeSchema = v.looseObject({
  id: v.string(),
  name: nullableStringSchema,
  ...positionEntries,
  saved: v.boolean(),
  staysActive: v.boolean(),
  activeDates: v.array(v.string()),
  lastRequest: requestSchema,
  deactivatedDate: v.nullish(v.string(), null),
});

const windowSchema = v.looseObject({
  weekday: v.nullable(v.picklist([0, 1, 2, 3, 4, 5, 6])),
  start: clockTimeSchema,
  end: clockTimeSchema,
  isEnabled: v.boolean(),
});

const settingsSchema = v.looseObject({
  targetAqi: v.number(),
  units: v.picklist(['metric', 'imperial']),
  healthEnabled: v.boolean(),
  calendarEnabled: v.boolean(),
  isWatchPaired: v.boolean(),
  isSensitiveGroup: v.optional(v.boolean(), defaultSettings.isSensitiveGroup),
  areAqiAlertsEnabled: v.optional(v.boolean(), defaultSettings.areAqiAlertsEnabled),
  speedMpsByMode: v.optional(
    v.looseObject({ walk: positiveSchema, jog: positiveSchema }),
    defaultSettings.speedMpsByMode,
  ),
});

// The entitlement is only a copy of the last `Billing` reply, which the next launch reads again.
const entitlementSchema = v.fallback(
  v.looseObject({
    tier: v.picklist(['starter', 'plus']),
    expiresAt: v.nullable(isoTimeSchema),
    checkedAt: v.nullable(isoTimeSchema),
    plusEndedAt: v.nullish(isoTimeSchema, null),
    approvalRequestedAt: v.nullish(isoTimeSchema, null),
  }),
  entitlementSlice.getInitialState(),
);

const pointReferencesSchema = v.array(v.looseObject({ pointIndex: v.number() }));

const storedRouteSchema = v.looseObject({
  id: v.string(),
  mode: modeSchema,
  routeType: v.string(),
  polyline: polylineSchema,
  distanceM: positiveSchema,
  durationS: positiveSchema,
  greenShare: v.number(),
  majorRoadShare: v.number(),
  turnCues: pointReferencesSchema,
  streets: pointReferencesSchema,
  fetchedAt: isoTimeSchema,
  startOffsetM: v.optional(v.number(), 0),
  unlitShare: v.optional(v.number(), 0),
  waterfrontShare: v.optional(v.number(), 0),
  accessRestrictions: v.optional(pointReferencesSchema, []),
  trafficLevels: v.optional(v.array(v.number())),
  ascentM: v.nullish(v.number(), null),
  descentM: v.nullish(v.number(), null),
  maxGrade: v.nullish(v.number(), null),
  elevationsM: v.nullish(v.array(v.number()), null),
});

const scheduledRouteSchema = v.looseObject({
  id: v.string(),
  routeId: v.string(),
  startAt: isoTimeSchema,
  status: v.picklist(['scheduled', 'done', 'cancelled', 'expired']),
  title: v.string(),
  reminderId: nullableStringSchema,
  calendarEventId: nullableStringSchema,
  place: v.looseObject({ ...positionEntries, lastRequest: requestSchema }),
  route: v.nullable(storedRouteSchema),
});

/** Per storage key, the schema of each stored state field. */
export const USER_DATA_SCHEMAS = {
  root: {
    onboarding: v.looseObject({ isComplete: v.boolean() }),
    settings: settingsSchema,
    windows: v.array(windowSchema),
    entitlement: entitlementSchema,
    places: v.looseObject({
      items: v.array(placeSchema),
      starterPlaceId: nullableStringSchema,
      lastPlanPlaceId: nullableStringSchema,
      pendingChoice: v.nullish(v.looseObject({ place: placeSchema }), null),
      recentDestinations: v.optional(v.array(v.looseObject(positionEntries)), []),
    }),
  },
  scheduledRoutes: { items: v.array(scheduledRouteSchema) },
};
