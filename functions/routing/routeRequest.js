import CheapRuler from 'cheap-ruler';
import { z } from 'zod';
import {
  createOptionalIntegerSchema,
  createRangeSchema,
  latSchema,
  lonSchema,
  parseRequest,
} from '../validation.js';

/** 5 km/h and 9 km/h. */
const DEFAULT_SPEEDS_MPS = { walk: 5000 / 3600, jog: 2.5 };
const MIN_SPEED_MPS = 0.5;
const MAX_SPEED_MPS = 6;

const MIN_TARGET_M = 500;
const MAX_TARGET_M = 30_000;
const MAX_DESTINATION_DISTANCE_M = 15_000;
/** The variation's hash reads a signed 32-bit integer. */
const MAX_VARIATION_INDEX = 2 ** 31 - 1;

/**
 * @typedef {object} RouteRequest
 * @property {number} lat
 * @property {number} lon
 * @property {'walk' | 'jog'} mode
 * @property {boolean} loop
 * @property {number} speedMps On level ground.
 * @property {boolean} avoidStairs
 * @property {boolean} avoidHills
 * @property {boolean} preferLit
 * @property {number} variationIndex
 * @property {{ lat: number, lon: number } | null} destination
 * @property {number | null} targetM Null with a destination.
 * @property {boolean} hasDurationTarget If true, `targetM` is its length on level ground.
 */

const getSpeedMps = ({ mode, speedMps }) => speedMps ?? DEFAULT_SPEEDS_MPS[mode];

/** Returns `[parameter, requirement]` for the first rule between parameters that is broken. */
function findConflict(parameters) {
  const { lat, lon, mode, loop, speedMps, destination, targetDistanceM, targetDurationS } =
    parameters;
  if (targetDurationS !== null && targetDistanceM !== null) {
    return ['targetDurationS', 'must not be set with targetDistanceM'];
  }
  if (destination) {
    if (loop) return ['destination', 'must not be set when loop is true'];
    const ruler = new CheapRuler((lat + destination.lat) / 2, 'meters');
    const distanceM = ruler.distance([lon, lat], [destination.lon, destination.lat]);
    if (distanceM > MAX_DESTINATION_DISTANCE_M) {
      return ['destination', `must be at most ${MAX_DESTINATION_DISTANCE_M} m from lat, lon`];
    }
  } else if (targetDurationS !== null) {
    const minS = Math.floor(MIN_TARGET_M / getSpeedMps(parameters));
    const maxS = Math.ceil(MAX_TARGET_M / getSpeedMps(parameters));
    if (targetDurationS < minS || targetDurationS > maxS) {
      const speedSource = speedMps === null ? `mode "${mode}"` : 'this speedMps';
      return ['targetDurationS', `must be a number from ${minS} to ${maxS} for ${speedSource}`];
    }
  } else if (targetDistanceM === null) {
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
const optionalFlagSchema = booleanSchema.nullish().transform(Boolean);

const requestSchema = z
  .object(
    {
      lat: latSchema,
      lon: lonSchema,
      mode: z.enum(Object.keys(DEFAULT_SPEEDS_MPS), { error: 'must be "walk" or "jog"' }),
      loop: booleanSchema,
      targetDistanceM: makeOptional(createRangeSchema(MIN_TARGET_M, MAX_TARGET_M)),
      targetDurationS: makeOptional(z.number({ error: 'must be a number of seconds' })),
      destination: makeOptional(
        z.object(
          { lat: latSchema, lon: lonSchema },
          { error: 'must be an object with lat and lon' },
        ),
      ),
      speedMps: makeOptional(createRangeSchema(MIN_SPEED_MPS, MAX_SPEED_MPS)),
      avoidStairs: optionalFlagSchema,
      avoidHills: optionalFlagSchema,
      preferLit: optionalFlagSchema,
      variationIndex: createOptionalIntegerSchema(0, MAX_VARIATION_INDEX, 0),
    },
    { error: 'must be an object' },
  )
  .superRefine((request, refinement) => {
    // A rule between parameters has no meaning while one of them is out of range.
    if (refinement.issues.length > 0) return;
    const [parameter, message] = findConflict(request) ?? [];
    if (parameter) refinement.addIssue({ code: 'custom', path: [parameter], message });
  });

/**
 * @returns {RouteRequest}
 * @throws {HttpsError} `invalid-argument`
 */
export function parseRouteRequest(data) {
  const { targetDistanceM, targetDurationS, ...parameters } = parseRequest(requestSchema, data);
  const speedMps = getSpeedMps(parameters);
  const hasTarget = parameters.destination === null;
  return {
    ...parameters,
    speedMps,
    targetM: hasTarget ? (targetDistanceM ?? targetDurationS * speedMps) : null,
    hasDurationTarget: hasTarget && targetDurationS !== null,
  };
}
