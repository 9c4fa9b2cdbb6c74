// These schemas check both server replies and cache entries.
import { z } from 'zod';

const isoTimeSchema = z.iso.datetime({ offset: true });

/** Checks a large array with one predicate, which is much faster than a schema per element. */
function createArraySchema(isElement) {
  return z.custom((value) => Array.isArray(value) && value.every(isElement));
}

const polylineSchema = createArraySchema(
  (point) => Number.isFinite(point?.[0]) && Number.isFinite(point[1]),
).refine((polyline) => polyline.length >= 2);

const routeSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  mode: z.enum(['walk', 'jog']),
  routeType: z.enum(['loop', 'outAndBack', 'oneWay']),
  polyline: polylineSchema,
  distanceM: z.number().positive(),
  durationS: z.number().positive(),
  greenShare: z.number(),
  majorRoadShare: z.number(),
  hasStairs: z.boolean(),
  turnCues: z.array(
    z.object({ pointIndex: z.int(), turnDirection: z.string(), streetName: z.string().nullable() }),
  ),
  streets: z.array(
    z.object({ pointIndex: z.int(), name: z.string().nullable(), wayType: z.string() }),
  ),
  fetchedAt: isoTimeSchema,
});

/** Returns a copy of a ranked route without its derived fields. */
export function toStoredRoute(route) {
  return routeSchema.parse(route);
}

/** `notFound` is the `details` of a `not-found` error, which is an answer and so is cached too. */
export const routeSetSchema = z.object({
  routes: z.array(routeSchema),
  notFound: z
    .object({
      reason: z.enum(['no-coverage', 'no-path-nearby', 'no-route']),
      nearestRegion: z.object({ name: z.string(), lat: z.number(), lon: z.number() }).nullish(),
    })
    .nullable(),
});

const hourlyGridSchema = z.object({
  time: isoTimeSchema,
  source: z.enum(['observed', 'forecast']),
  observedAt: isoTimeSchema.nullable(),
  dominantPollutant: z.string().nullable(),
  aqiValues: createArraySchema((aqi) => aqi === null || (typeof aqi === 'number' && aqi >= 0)),
});

export const aqiGridSchema = z
  .object({
    fetchedAt: isoTimeSchema,
    attribution: z.string().nullable(),
    originLat: z.number(),
    originLon: z.number(),
    latStepDeg: z.number().positive(),
    lonStepDeg: z.number().positive(),
    rowCount: z.int().positive(),
    columnCount: z.int().positive(),
    hourlyGrids: z.array(hourlyGridSchema),
  })
  .refine(({ rowCount, columnCount, hourlyGrids }) =>
    hourlyGrids.every(({ aqiValues }) => aqiValues.length === rowCount * columnCount),
  );
