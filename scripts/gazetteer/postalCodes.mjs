import { group } from 'd3-array';

import { PLACE_KINDS } from '../../functions/regions/gazetteer/Gazetteer.js';
import { getPostalCodeImportance } from './featureImportance.mjs';
import { getPostalCodeTag } from './searchableTags.mjs';
import { findCentralPoint } from './spatialLookup.mjs';
import { getFeatureSurroundings } from './surroundings.mjs';

const POSTAL_CODE_PATTERN = /^(?=.*\d)(?=.{3})[A-Z\d]{2,8}(?:[ -][A-Z\d]{2,4})?$/;
const COUNTRY_PREFIX_PATTERN = /^[A-Z]{1,3}-(?=\d)/;
const ZIP_EXTENSION_PATTERN = /(?<=^\d{5})-\d{4}$/;
/** The first of two parts, where it is used alone: "SW1A" of "SW1A 2AA", "1012" of "1012 LG". */
const POSTAL_AREA_PATTERN = /^(?:[A-Z]\w+|\d{4,})(?=[ -])/;

/** Returns the well-formed codes in the value of a postal code tag. */
function parsePostalCodes(tagValue = '') {
  return tagValue
    .toUpperCase()
    .split(/[;,:]/)
    .map((code) =>
      code.trim().replace(COUNTRY_PREFIX_PATTERN, '').replace(ZIP_EXTENSION_PATTERN, ''),
    )
    .filter((code) => POSTAL_CODE_PATTERN.test(code));
}

const getPostalArea = (code) => code.match(POSTAL_AREA_PATTERN)?.[0] ?? code;

/** Returns the postal codes and postal towns of `features`, a two-part code by its first part. */
export function listPostalAreas(features) {
  const areaNames = new Set();
  const tagValues = new Set();
  for (const { tags } of features) {
    if (tags['addr:city']) areaNames.add(tags['addr:city']);
    if (getPostalCodeTag(tags)) tagValues.add(getPostalCodeTag(tags));
  }
  for (const tagValue of tagValues) {
    for (const code of parsePostalCodes(tagValue)) areaNames.add(getPostalArea(code));
  }
  return [...areaNames].sort();
}

/**
 * Returns one place for each postal code of `features`, at the most central feature that has it.
 * @returns {import('./encodePlaces.mjs').GazetteerPlace[]}
 */
export function listPostalCodePlaces(features, findLocality) {
  const featuresByCode = new Map();
  for (const [tagValue, members] of group(features, ({ tags }) => getPostalCodeTag(tags))) {
    const codes = parsePostalCodes(tagValue);
    for (const code of new Set([...codes, ...codes.map(getPostalArea)])) {
      if (!featuresByCode.has(code)) featuresByCode.set(code, []);
      for (const member of members) featuresByCode.get(code).push(member);
    }
  }

  return [...featuresByCode].map(([code, members]) => {
    const { lat, lon } = findCentralPoint(members);
    return {
      name: code,
      aliases: [code.replace(/[ -]/, '')],
      kind: PLACE_KINDS.postalCode,
      importance: getPostalCodeImportance(members.length),
      surroundings: getFeatureSurroundings(findLocality({ lat, lon }), []),
      lat,
      lon,
    };
  });
}
