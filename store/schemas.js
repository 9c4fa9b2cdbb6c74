// Field schemas that replies, the cache and user data share.
import * as v from '@badrap/valita';

export const numberSchema = v.number().assert(Number.isFinite, 'expected a finite number');

export const positiveSchema = numberSchema.assert(
  (value) => value > 0,
  'expected a number above 0',
);

export const isoTimeSchema = v
  .string()
  .assert(
    (text) => text.includes('T') && Number.isFinite(Date.parse(text)),
    'expected an ISO time',
  );

export function createEnumSchema(values) {
  return v.union(...values.map((value) => v.literal(value)));
}

/** Also accepts null, which is the value of an absent field. */
export function defaultToNull(schema) {
  return schema.nullable().optional(() => null);
}

/** Checks a large array with one predicate, which is much faster than a schema per element. */
export function createArraySchema(isElement) {
  return v.array().assert((elements) => elements.every(isElement), 'an element is invalid');
}

export const numbersSchema = createArraySchema(Number.isFinite);

export const modeSchema = createEnumSchema(['walk', 'jog']);

export const tierSchema = createEnumSchema(['starter', 'plus']);

export const positionSchema = v.object({
  lat: numberSchema.assert((lat) => Math.abs(lat) <= 90, 'expected -90 to 90'),
  lon: numberSchema,
});

export const polylineSchema = createArraySchema(
  (point) => Number.isFinite(point?.[0]) && Number.isFinite(point[1]),
).assert((points) => points.length >= 2, 'expected at least 2 points');
