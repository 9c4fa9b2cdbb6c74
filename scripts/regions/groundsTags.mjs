// The areas that limit who may use the ways inside them, or when.
import { getFootAccess, isAlwaysClosed, listSchedules } from './accessTags.mjs';
import { matchesAnyTag } from './tags.mjs';

const CLOSED_GROUNDS_TAGS = {
  landuse: ['military'],
  military: ['base', 'barracks', 'airfield', 'naval_base', 'danger_area', 'range', 'training_area'],
  aeroway: ['aerodrome', 'airstrip', 'heliport', 'apron'],
  amenity: ['prison'],
  hazard: ['minefield', 'unexploded_ordnance', 'shooting_range', 'contamination'],
};
/** These charge for entry unless they are tagged `fee=no`. */
const PAID_GROUNDS_TAGS = { tourism: ['zoo', 'theme_park', 'aquarium'], leisure: ['water_park'] };
const WORK_SITE_TAGS = {
  landuse: ['quarry', 'landfill', 'port'],
  industrial: ['port', 'mine', 'refinery'],
  man_made: ['wastewater_plant', 'water_works'],
  power: ['substation'],
};
const GOLF_TAGS = { leisure: ['golf_course'], golf: ['course', 'driving_range'] };
/** The keys of outdoor grounds. A shop's hours or a car park's fee says nothing about a way. */
const GROUNDS_KEYS = ['leisure', 'landuse', 'tourism', 'natural', 'historic'];
const GROUNDS_AMENITY_TAGS = {
  amenity: ['grave_yard', 'school', 'college', 'university', 'monastery'],
};

const isGrounds = (tags) =>
  !tags.building &&
  !tags.highway &&
  (GROUNDS_KEYS.some((key) => tags[key]) || matchesAnyTag(tags, GROUNDS_AMENITY_TAGS));

/**
 * Classifies a way or multipolygon. The outline of 'closedExceptStreets' grounds, such as a paid
 * nature reserve, often takes in public streets, so only their paths and service roads are closed.
 * @returns {'closed' | 'closedExceptStreets' | 'golfCourse' | null}
 */
export function getGroundsKind(tags) {
  if (matchesAnyTag(tags, GOLF_TAGS)) return 'golfCourse';
  if (matchesAnyTag(tags, PAID_GROUNDS_TAGS) && tags.fee !== 'no') return 'closed';
  if (matchesAnyTag(tags, CLOSED_GROUNDS_TAGS) && getFootAccess(tags) !== 'allowed')
    return 'closed';
  if (matchesAnyTag(tags, WORK_SITE_TAGS) && getFootAccess(tags) !== 'allowed')
    return 'closedExceptStreets';
  if (!isGrounds(tags)) return null;
  if (isAlwaysClosed(tags))
    return tags.landuse === 'residential' ? 'closed' : 'closedExceptStreets';
  // A marina's fee is for a berth, and its quays are often the town's promenade.
  const hasEntryFee = tags.fee === 'yes' && tags.leisure !== 'marina';
  return hasEntryFee || tags.access === 'customers' ? 'closedExceptStreets' : null;
}

export const isRestrictedArea = (tags) =>
  getGroundsKind(tags) !== null || (isGrounds(tags) && listSchedules(tags).length > 0);
