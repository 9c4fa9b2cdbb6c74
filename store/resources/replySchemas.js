// The replies of the callables and of `Billing`. Fields that release 1.0 of the functions does not
// send have defaults, so the app and the functions can be deployed in either order.
import * as v from '@badrap/valita';

import {
  createArraySchema,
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

const integerSchema = v.number().assert(Number.isInteger, 'expected an integer');
const nameSchema = v.string().nullable();
const aqiValuesSchema = createArraySchema(
  (aqi) => aqi === null || (Number.isFinite(aqi) && aqi >= 0),
);

const accessRestrictionSchema = v.object({
  pointIndex: integerSchema,
  name: nameSchema,
  endPointIndex: integerSchema.optional(),
  openingHours: v.string().nullable(),
  openIntervalsByMonth: defaultToNull(v.array(v.array(numbersSchema))),
});

export const routeReplySchema = v.object({
  id: v.string(),
  name: nameSchema,
  mode: modeSchema,
  routeType: createEnumSchema(['loop', 'outAndBack', 'oneWay']),
  polyline: polylineSchema,
  distanceM: positiveSchema,
  durationS: positiveSchema,
  greenShare: numberSchema,
  majorRoadShare: numberSchema,
  hasStairs: v.boolean(),
  turnCues: v.array(
    v.object({ pointIndex: integerSchema, turnDirection: v.string(), streetName: nameSchema }),
  ),
  streets: v.array(v.object({ pointIndex: integerSchema, name: nameSchema, wayType: v.string() })),
  trafficLevels: numbersSchema.optional(),
  startOffsetM: numberSchema.optional(() => 0),
  unlitShare: numberSchema.optional(() => 0),
  waterfrontShare: numberSchema.optional(() => 0),
  accessRestrictions: v.array(accessRestrictionSchema).optional(() => []),
  ascentM: defaultToNull(numberSchema),
  descentM: defaultToNull(numberSchema),
  maxGrade: defaultToNull(numberSchema),
  elevationsM: defaultToNull(numbersSchema),
});

export const routesReplySchema = v.object({
  routes: v.array(routeReplySchema),
  directRoute: defaultToNull(
    v.object({ distanceM: numberSchema, durationS: numberSchema, trafficLevels: numbersSchema }),
  ),
});

/** The `details` of the `not-found` error of `getRoutes`. */
export const notFoundReplySchema = v.object({
  reason: createEnumSchema(['no-coverage', 'no-path-nearby', 'no-route']),
  nearestRegion: positionSchema.extend({ name: v.string() }).nullable().optional(),
});

const hourlyGridSchema = v
  .object({
    time: isoTimeSchema,
    source: createEnumSchema(['observed', 'forecast']),
    observedAt: isoTimeSchema.nullable(),
    isMonitorAdjusted: v.boolean().optional(() => false),
    utcOffsetMinutes: defaultToNull(numberSchema),
    dominantPollutant: v.string().nullable(),
    aqiValues: aqiValuesSchema,
    roadsideAqiValues: aqiValuesSchema.optional(),
  })
  .map((hour) => ({ ...hour, roadsideAqiValues: hour.roadsideAqiValues ?? hour.aqiValues }));

function hasValuePerSample({ rowCount, columnCount, hourlyGrids }) {
  return hourlyGrids
    .flatMap(({ aqiValues, roadsideAqiValues }) => [aqiValues, roadsideAqiValues])
    .every((values) => values.length === rowCount * columnCount);
}

export function createAqiGridSchema(extraFields) {
  return v
    .object({
      fetchedAt: isoTimeSchema,
      attribution: v.string().nullable(),
      originLat: numberSchema,
      originLon: numberSchema,
      latStepDeg: positiveSchema,
      lonStepDeg: positiveSchema,
      rowCount: integerSchema,
      columnCount: integerSchema,
      hourlyGrids: v.array(hourlyGridSchema),
      ...extraFields,
    })
    .assert(hasValuePerSample, 'expected rowCount × columnCount values per hour');
}

export const aqiGridReplySchema = createAqiGridSchema({});

const entitlementReplySchema = v.object({ tier: tierSchema, expiresAt: isoTimeSchema.nullable() });

/** Returns `reply` without the fields that `schema` does not know. Throws if it is malformed. */
export function parseReply(schema, reply) {
  return schema.parse(reply, { mode: 'strip' });
}

export function parseEntitlementReply(reply) {
  return parseReply(entitlementReplySchema, reply);
}
