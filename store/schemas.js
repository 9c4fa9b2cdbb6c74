// Field schemas that replies, the cache and user data share.
import * as v from 'valibot';

export const isoTimeSchema = v.pipe(v.string(), v.isoTimestamp());

export const positiveSchema = v.pipe(v.number(), v.gtValue(0));

/** Checks a large array with one predicate, which is much faster than a schema per element. */
export function createArraySchema(isElement) {
  return v.custom((value) => Array.isArray(value) && value.every(isElement));
}

export const polylineSchema = v.pipe(
  createArraySchema((point) => Number.isFinite(point?.[0]) && Number.isFinite(point[1])),
  v.minLength(2),
);
