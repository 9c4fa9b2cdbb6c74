export const isSet = (value) => value !== undefined && value !== 'no';

/** Whether, for some key of `valuesByKey`, `tags` has one of the listed values. */
export function matchesAnyTag(tags, valuesByKey) {
  for (const key in valuesByKey) {
    if (tags[key] === undefined) continue;
    if (splitValues(tags[key]).some((value) => valuesByKey[key].includes(value))) return true;
  }
  return false;
}

/** Splits a tag's value into the values that it lists. */
export const splitValues = (value) => value?.split(/\s*;\s*/) ?? [];
