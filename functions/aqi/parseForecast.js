import { z } from 'zod';
import { mapPollutants, sanitizeConcentration } from './pollutants.js';
import { HOUR_MS } from './time.js';
import { UpstreamError } from './upstreamError.js';

/** Open-Meteo reports every pollutant in µg/m³. For the gases, `divisor` converts that to ppb. */
const VARIABLES = {
  pm25: { name: 'pm2_5', divisor: 1 },
  pm10: { name: 'pm10', divisor: 1 },
  o3: { name: 'ozone', divisor: 1.96 },
  no2: { name: 'nitrogen_dioxide', divisor: 1.88 },
};

// In the year 5138. A larger number is a time in milliseconds.
const MAX_UNIX_TIME_S = 1e11;

export const FORECAST_VARIABLE_NAMES = Object.values(VARIABLES).map(({ name }) => name);

function createVariableShape(schema) {
  return Object.fromEntries(FORECAST_VARIABLE_NAMES.map((name) => [name, schema.optional()]));
}

const pointSchema = z.object({
  utc_offset_seconds: z.number().default(0),
  // The unit starts with a Greek mu or a micro sign, which look alike.
  hourly_units: z.object(createVariableShape(z.enum(['\u03bcg/m³', '\u00b5g/m³']))).optional(),
  hourly: z.object({
    time: z.array(z.union([z.number(), z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/)])),
    ...createVariableShape(z.array(z.number().nullable())),
  }),
});

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new UpstreamError('body is not valid JSON');
  }
}

/** Unix seconds are UTC. ISO times are local to `utcOffsetS` and carry no offset of their own. */
function parseTimeMs(time, utcOffsetS) {
  if (time > MAX_UNIX_TIME_S) {
    throw new UpstreamError('hourly.time is in milliseconds, expected Unix seconds');
  }
  const timeMs =
    typeof time === 'number' ? time * 1000 : Date.parse(`${time}Z`) - utcOffsetS * 1000;
  if (timeMs % HOUR_MS !== 0) throw new UpstreamError('hourly.time is not on whole UTC hours');
  return timeMs;
}

function parsePoint(json) {
  const { data, error } = pointSchema.safeParse(json);
  if (error) {
    throw new UpstreamError(`${error.issues[0].path.join('.') || 'hourly'} is missing or invalid`);
  }
  const timesMs = data.hourly.time.map((time) => parseTimeMs(time, data.utc_offset_seconds));

  return mapPollutants((pollutant) => {
    const { name, divisor } = VARIABLES[pollutant];
    const values = data.hourly[name] ?? timesMs.map(() => null);
    if (values.length !== timesMs.length) {
      throw new UpstreamError(
        `hourly.${name} has ${values.length} values, expected ${timesMs.length}`,
      );
    }
    return new Map(
      values.map((value, index) => [
        timesMs[index],
        sanitizeConcentration((value ?? NaN) / divisor),
      ]),
    );
  });
}

/**
 * Parses a reply in Open-Meteo's air-quality format.
 *
 * @returns One `{ [pollutant]: Map<timeMs, concentration> }` per coordinate, in request order.
 * @throws {UpstreamError} Naming the field that is wrong.
 */
export function parseForecast(text, expectedPointCount) {
  const points = [parseJson(text)].flat().map(parsePoint);
  if (points.length !== expectedPointCount) {
    throw new UpstreamError(`location count is ${points.length}, expected ${expectedPointCount}`);
  }
  return points;
}
