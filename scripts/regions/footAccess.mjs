// Which ways a walker may use, and can use safely.
import { HIGHWAY_CLASSES } from '../../functions/regions/edgeFacts.js';
import { getAccessLevel, hasEntryFee, isAlwaysClosed } from './accessTags.mjs';
import { isSet, matchesAnyTag, splitValues } from './tags.mjs';

const FOOT_HIGHWAYS = new Set(['footway', 'path', 'pedestrian', 'steps']);
const THROUGH_HIGHWAYS = new Set(['tertiary', 'secondary', 'primary', 'trunk']);
const SIDEWALK_KEYS = ['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'];
const PRESENT_SIDEWALK_VALUES = new Set(['yes', 'both', 'left', 'right']);

const WALKABLE_SAC_SCALES = new Set(['no', 'strolling', 'hiking', 't1']);
/** Ways that need the hands, that are destroyed, or that exist only on ice or at low tide. */
const DANGER_KEYS = new Set([
  'via_ferrata_scale',
  'via_ferrata',
  'assisted_trail',
  'safety_rope',
  'ladder',
  'rungs',
  'scramble',
  'climbing',
  'climbing:grade:uiaa',
  'climbing:grade:french',
  'climbing:grade:yds_class',
  'impassable',
  'ice_road',
  'winter_road',
  'tidal',
]);
export const SEVERE_HAZARDS = [
  'minefield',
  'unexploded_ordnance',
  'shooting_range',
  'quicksand',
  'contamination',
  'nuclear',
];
/** On a road these mark a warning sign, and the road stays walkable. */
const FOOTWAY_HAZARD_TAGS = { hazard: ['avalanche', 'landslide', 'rock_slide', 'falling_rocks'] };
const DANGER_TAGS = {
  hazard: SEVERE_HAZARDS,
  aeroway: ['runway', 'taxiway'],
  bridge: ['collapsed'],
  status: ['impassable'],
  trail_visibility: ['horrible', 'no'],
  surface: ['ice', 'snow', 'glacier'],
  sport: ['climbing', 'via_ferrata'],
  ford: ['tidal'],
  'mtb:type': ['downhill'],
};

/** A passage through a building is open to the street, so it does not count as a tunnel. */
export const isTunnel = (tags) => isSet(tags.tunnel) && tags.tunnel !== 'building_passage';

/** Returns 'present', 'separate', 'absent' or 'unknown'. */
export function getSidewalkStatus(tags) {
  const values = SIDEWALK_KEYS.map((key) => tags[key]);
  if (values.some((value) => PRESENT_SIDEWALK_VALUES.has(value))) return 'present';
  if (values.includes('separate')) return 'separate';
  const [any, both, left, right] = values.map((value) => value === 'no' || value === 'none');
  return any || both || (left && right) ? 'absent' : 'unknown';
}

/** Returns the `highway` value with a link road counted as the road that it links. */
export const getHighwayClass = (tags) => tags.highway?.replace(/_link$/, '');

export const isThroughRoad = (tags) => THROUGH_HIGHWAYS.has(getHighwayClass(tags));

export const isLastResort = (tags) =>
  getHighwayClass(tags) === 'trunk' &&
  getAccessLevel(tags.foot) !== 'allowed' &&
  getSidewalkStatus(tags) !== 'present';

const isDangerous = (tags) =>
  Object.keys(tags).some((key) => DANGER_KEYS.has(key) && isSet(tags[key])) ||
  matchesAnyTag(tags, DANGER_TAGS) ||
  (FOOT_HIGHWAYS.has(tags.highway) && matchesAnyTag(tags, FOOTWAY_HAZARD_TAGS)) ||
  tags.seasonal === 'winter' ||
  splitValues(tags.sac_scale).some((scale) => !WALKABLE_SAC_SCALES.has(scale));

/** On a road, a fee or a toll is for vehicles. */
const isPaidFootway = (tags) => FOOT_HIGHWAYS.has(tags.highway) && hasEntryFee(tags);

export function isWalkableWay(tags) {
  if (!HIGHWAY_CLASSES.includes(getHighwayClass(tags))) return false;
  if (tags.route === 'ferry' || tags.motorroad === 'yes' || isSet(tags.indoor)) return false;
  if (isAlwaysClosed(tags) || isPaidFootway(tags) || isDangerous(tags)) return false;
  return !(isLastResort(tags) && getSidewalkStatus(tags) === 'absent');
}
