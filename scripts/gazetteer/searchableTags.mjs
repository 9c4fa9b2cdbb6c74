import { hasLandmarkTags, hasStreetTags, LANDMARK_TAG_KEYS } from './featureImportance.mjs';

const ALIAS_KEY_PATTERN = /^(?:(?:alt|short|official|loc|int)_name|name:[a-z]{2,3}(?:-\w+)?)$/;
const ROUNDABOUT_TYPES = new Set(['roundabout', 'circular']);

const USED_TAG_KEYS = new Set([
  ...LANDMARK_TAG_KEYS,
  ...'name population wikipedia junction postal_code tiger:zip_left'.split(' '),
  ...'housenumber street place city postcode'.split(' ').map((key) => `addr:${key}`),
]);

/** Whether the gazetteer reads the tag `key`. */
export const isGazetteerTagKey = (key) => USED_TAG_KEYS.has(key) || ALIAS_KEY_PATTERN.test(key);

export const hasAddress = (tags) => Boolean(tags['addr:housenumber'] && getAddressStreet(tags));

/** In a village without street names, `addr:place` has the role of the street. */
export const getAddressStreet = (tags) => tags['addr:street'] ?? tags['addr:place'];

export const getPostalCodeTag = (tags) =>
  tags['addr:postcode'] ?? tags.postal_code ?? tags['tiger:zip_left'];

export const isRoundabout = (tags) => Boolean(tags.highway) && ROUNDABOUT_TYPES.has(tags.junction);

/** Whether the gazetteer uses an OpenStreetMap object with these tags. */
export function isSearchable(tags) {
  if (hasAddress(tags) || getPostalCodeTag(tags) || isRoundabout(tags)) return true;
  return Boolean(tags.name) && (hasStreetTags(tags) || hasLandmarkTags(tags));
}

/** Returns the other names in `tags`: alternative, short, official and translated. */
export function listAliases(tags) {
  return Object.keys(tags)
    .filter((key) => ALIAS_KEY_PATTERN.test(key))
    .flatMap((key) => tags[key].split(';'));
}
