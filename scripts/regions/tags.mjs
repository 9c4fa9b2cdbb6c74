export const isSet = (value) => value !== undefined && value !== 'no';

/** Splits a tag's value into the values that it lists, in lower case: `Dirt/sand` has two. */
export function splitValues(value) {
  return value?.toLowerCase().split(/\s*[;,/]\s*/) ?? [];
}

/** Whether, for some key of `valuesByKey`, `tags` has one of the listed values. */
export function matchesAnyTag(tags, valuesByKey) {
  for (const key in tags) {
    if (!Object.hasOwn(valuesByKey, key)) continue;
    if (splitValues(tags[key]).some((value) => valuesByKey[key].includes(value))) return true;
  }
  return false;
}
