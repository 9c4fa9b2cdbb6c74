// The areas that limit who may use the ways inside them, or when.
import {
  getFootAccess,
  hasEntryFee,
  isAlwaysClosed,
  isCustomersOnly,
  listSchedules,
} from './accessTags.mjs';
import { SEVERE_HAZARDS } from './footAccess.mjs';
import { isSet, matchesAnyTag } from './tags.mjs';

const CLOSED_GROUNDS_TAGS = {
  landuse: ['military', 'prison'],
  aeroway: ['aerodrome', 'airstrip', 'heliport', 'spaceport', 'apron', 'runway'],
  amenity: ['prison'],
  residential: ['gated'],
  hazard: SEVERE_HAZARDS,
};
/** These charge for entry unless a tag says that they are free. */
const PAID_GROUNDS_TAGS = {
  tourism: ['zoo', 'theme_park', 'aquarium'],
  leisure: ['water_park', 'miniature_golf'],
};
const WORK_SITE_TAGS = {
  landuse: ['quarry', 'landfill', 'port', 'construction'],
  industrial: ['port', 'mine', 'refinery'],
  man_made: ['wastewater_plant', 'water_works', 'works'],
  power: ['substation', 'plant'],
};
const GOLF_TAGS = { leisure: ['golf_course'], golf: ['course', 'driving_range'] };
/** The keys of outdoor grounds. A shop's hours or a car park's fee says nothing about a way. */
const GROUNDS_KEYS = ['leisure', 'landuse', 'tourism', 'natural', 'historic', 'place'];
const GROUNDS_TAGS = {
  amenity: [
    'grave_yard',
    'kindergarten',
    'school',
    'college',
    'university',
    'hospital',
    'monastery',
    'place_of_worship',
    'public_bath',
  ],
  boundary: ['national_park', 'protected_area'],
  barrier: ['fence', 'wall', 'hedge'],
};

/** The tables of a café often stand across a pedestrian street, which stays public. */
const isGrounds = (tags) =>
  !tags.building &&
  tags.leisure !== 'outdoor_seating' &&
  (!tags.highway || tags.area === 'yes') &&
  (GROUNDS_KEYS.some((key) => tags[key]) || matchesAnyTag(tags, GROUNDS_TAGS));

/** An old fort or bunker keeps its `military` tag, and is often part of a park. */
const isMilitarySite = (tags) => isSet(tags.military) && !tags.historic && !tags.building;

/**
 * Classifies a way or multipolygon. The outline of 'closedExceptStreets' grounds, such as a paid
 * nature reserve, often takes in public streets, so only their paths and service roads are closed.
 * @returns {'closed' | 'closedExceptStreets' | 'golfCourse' | null}
 */
export function getGroundsKind(tags) {
  if (matchesAnyTag(tags, PAID_GROUNDS_TAGS) && (hasEntryFee(tags) ?? true)) return 'closed';
  if (getFootAccess(tags) !== 'allowed') {
    if (isMilitarySite(tags) || matchesAnyTag(tags, CLOSED_GROUNDS_TAGS)) return 'closed';
    if (matchesAnyTag(tags, WORK_SITE_TAGS)) return 'closedExceptStreets';
  }
  if (isGrounds(tags) && isAlwaysClosed(tags)) {
    return tags.landuse === 'residential' || tags.place ? 'closed' : 'closedExceptStreets';
  }
  if (matchesAnyTag(tags, GOLF_TAGS)) return 'golfCourse';
  if (!isGrounds(tags)) return null;
  // A marina's fee is for a berth, and its quays are often the town's promenade.
  const isPaid = hasEntryFee(tags) && tags.leisure !== 'marina';
  return isPaid || isCustomersOnly(tags) ? 'closedExceptStreets' : null;
}

export const isRestrictedArea = (tags) =>
  getGroundsKind(tags) !== null || (isGrounds(tags) && listSchedules(tags).length > 0);
