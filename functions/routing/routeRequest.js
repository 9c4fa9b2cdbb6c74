import CheapRuler from 'cheap-ruler';
import { z } from 'zod';
import { createRangeSchema, latSchema, lonSchema, parseRequest } from '../validation.js';

/** 5 km/h and 9 km/h. */
const SECONDS_PER_KM = { walk: 720, jog: 400 };

const MIN_TARGET_M = 500;
const MAX_TARGET_M = 30_000;
const MAX_DESTINATION_DISTANCE_M = 15_000;

/**
 * @typedef {object} RouteRequest
 * @property {number} lat
 * @property {number} lon
 * @property {'walk' | 'jog'} mode
 * @property {boolean} loop
 * @property {boolean} avoidStairs
 * @property {{ lat: number, lon: number } | null} destination
 * @property {number | null} targetM Null with a destination.
 */

export const getDuration = (distanceM, mode) => (distanceM * SECONDS_PER_KM[mode]) / 1000;

/** Returns `[parameter, requirement]` for the first rule between parameters that is broken. */
function findConflict({ lat, lon, mode, loop, destination, targetDistanceM, targetDurationS }) {
  if (targetDurationS !== null) {
    if (targetDistanceM !== null)
      return ['targetDurationS', 'must not be set with targetDistanceM'];
    const minS = getDuration(MIN_TARGET_M, mode);
    const maxS = getDuration(MAX_TARGET_M, mode);
    if (targetDurationS < minS || targetDurationS > maxS) {
      return ['targetDurationS', `must be a number from ${minS} to ${maxS} for mode "${mode}"`];
    }
  }
  if (destination) {
    if (loop) return ['destination', 'must not be set when loop is true'];
    const ruler = new CheapRuler((lat + destination.lat) / 2, 'meters');
    if (
      ruler.distance([lon, lat], [destination.lon, destination.lat]) > MAX_DESTINATION_DISTANCE_M
    ) {
      return ['destination', `must be at most ${MAX_DESTINATION_DISTANCE_M} m from lat, lon`];
    }
  } else if (targetDistanceM === null && targetDurationS === null) {
    return [
      'targetDistanceM',
      `must be a number from ${MIN_TARGET_M} to ${MAX_TARGET_M} ` +
        'unless targetDurationS or destination is set',
    ];
  }
  return null;
}

const makeOptional = (schema) => schema.nullable().default(null);
const booleanSchema = z.boolean({ error: 'must be true or false' });

const requestSchema = z
  .object(
    {
      lat: latSchema,
      lon: lonSchema,
      mode: z.enum(Object.keys(SECONDS_PER_KM), { error: 'must be "walk" or "jog"' }),
      loop: booleanSchema,
      targetDistanceM: makeOptional(createRangeSchema(MIN_TARGET_M, MAX_TARGET_M)),
      targetDurationS: makeOptional(z.number({ error: 'must be a number of seconds' })),
      destination: makeOptional(
        z.object(
          { lat: latSchema, lon: lonSchema },
          { error: 'must be an object with lat and lon' },
        ),
      ),
      avoidStairs: makeOptional(booleanSchema),
    },
    { error: 'must be an object' },
  )
  .superRefine((request, refinement) => {
    const [parameter, message] = findConflict(request) ?? [];
    if (parameter) refinement.addIssue({ code: 'custom', path: [parameter], message });
  });

/**
 * @returns {RouteRequest}
 * @throws {HttpsError} `invalid-argument`
 */
export function parseRouteRequest(data) {
  const { lat, lon, mode, loop, avoidStairs, destination, targetDistanceM, targetDurationS } =
    parseRequest(requestSchema, data);
  const targetM = targetDistanceM ?? (targetDurationS * 1000) / SECONDS_PER_KM[mode];
  return {
    lat,
    lon,
    mode,
    loop,
    avoidStairs: avoidStairs ?? false,
    destination,
    targetM: destination ? null : targetM,
  };
}
