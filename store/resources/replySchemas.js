// The callables' replies. Unknown fields are dropped. Fields that release 1.0 of the functions does
// not send have defaults, so the app and the functions can be deployed in either order.
import * as v from 'valibot';

import { createArraySchema, isoTimeSchema, polylineSchema, positiveSchema } from '../schemas';

const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const countSchema = v.pipe(positiveSchema, v.integer());
const numbersSchema = createArraySchema(Number.isFinite);
const aqiValuesSchema = createArraySchema(
  (aqi) => aqi === null || (Number.isFinite(aqi) && aqi >= 0),
);

const accessRestrictionSchema = v.object({
  pointIndex: indexSchema,
  name: v.nullable(v.string()),
  openingHours: v.nullable(v.string()),
  openIntervalsByMonth: v.nullish(v.array(v.array(numbersSchema)), null),
});

export const routeReplySchema = v.object({
  id: v.string(),
  name: v.nullable(v.string()),
  mode: v.picklist(['walk', 'jog']),
  routeType: v.picklist(['loop', 'outAndBack', 'oneWay']),
  polyline: polylineSchema,
  distanceM: positiveSchema,
  durationS: positiveSchema,
  greenShare: v.number(),
  majorRoadShare: v.number(),
  hasStairs: v.boolean(),
  turnCues: v.array(
    v.object({
      pointIndex: indexSchema,
      turnDirection: v.string(),
      streetName: v.nullable(v.string()),
    }),
  ),
  streets: v.array(
    v.object({ pointIndex: indexSchema, name: v.nullable(v.string()), wayType: v.string() }),
  ),
  trafficLevels: v.optional(numbersSchema),
  startOffsetM: v.optional(v.number(), 0),
  unlitShare: v.optional(v.number(), 0),
  waterfrontShare: v.optional(v.number(), 0),
  accessRestrictions: v.optional(v.array(accessRestrictionSchema), []),
  ascentM: v.nullish(v.number(), null),
  descentM: v.nullish(v.number(), null),
  maxGrade: v.nullish(v.number(), null),
  elevationsM: v.nullish(numbersSchema, null),
});

export const routesReplySchema = v.object({
  routes: v.array(routeReplySchema),
  directRoute: v.nullish(
    v.object({ distanceM: v.number(), durationS: v.number(), trafficLevels: numbersSchema }),
    null,
  ),
});

/** The `details` of the `not-found` error of `getRoutes`. */
export const notFoundReplySchema = v.object({
  reason: v.picklist(['no-coverage', 'no-path-nearby', 'no-route']),
  nearestRegion: v.nullish(v.object({ name: v.string(), lat: v.number(), lon: v.number() })),
});

const hourlyGridSchema = v.pipe(
  v.object({
    time: isoTimeSchema,
    source: v.picklist(['observed', 'forecast']),
    observedAt: v.nullable(isoTimeSchema),
    isMonitorAdjusted: v.optional(v.boolean(), false),
    utcOffsetMinutes: v.nullish(v.number(), null),
    dominantPollutant: v.nullable(v.string()),
    aqiValues: aqiValuesSchema,
    roadsideAqiValues: v.optional(aqiValuesSchema),
  }),
  v.transform((hour) => ({ ...hour, roadsideAqiValues: hour.roadsideAqiValues ?? hour.aqiValues })),
);

function hasValuePerSample({ rowCount, columnCount, hourlyGrids }) {
  return hourlyGrids
    .flatMap(({ aqiValues, roadsideAqiValues }) => [aqiValues, roadsideAqiValues])
    .every((values) => values.length === rowCount * columnCount);
}

export function createAqiGridSchema(extraEntries) {
  return v.pipe(
    v.object({
      fetchedAt: isoTimeSchema,
      attribution: v.nullable(v.string()),
      originLat: v.number(),
      originLon: v.number(),
      latStepDeg: positiveSchema,
      lonStepDeg: positiveSchema,
      rowCount: countSchema,
      columnCount: countSchema,
      hourlyGrids: v.array(hourlyGridSchema),
      ...extraEntries,
    }),
    v.check(hasValuePerSample, 'Each hour must have rowCount × columnCount values.'),
  );
}

export const aqiGridReplySchema = createAqiGridSchema({});
