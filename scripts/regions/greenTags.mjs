import { isAlwaysClosed } from './accessTags.mjs';
import { isTunnel } from './footAccess.mjs';
import { matchesAnyTag } from './tags.mjs';

const PARK_TAGS = {
  leisure: ['park', 'garden', 'nature_reserve', 'recreation_ground', 'common', 'dog_park'],
  landuse: ['forest', 'grass', 'meadow', 'recreation_ground', 'village_green'],
  natural: ['wood', 'beach', 'grassland', 'heath'],
};
const WATER_AREA_TAGS = { natural: ['water'], landuse: ['reservoir'], waterway: ['riverbank'] };
const WATER_LINE_TAGS = { natural: ['coastline'], waterway: ['river', 'canal'] };
const UNATTRACTIVE_WATER_TAGS = {
  water: ['wastewater'],
  reservoir_type: ['sewage', 'tailings'],
  covered: ['yes'],
  location: ['underground'],
};
const EXCLUDED_AREA_TAGS = {
  landuse: ['cemetery'],
  amenity: ['grave_yard'],
  leisure: ['golf_course'],
  golf: ['fairway', 'green', 'rough', 'tee', 'driving_range'],
  'garden:type': ['residential', 'private'],
};

const MIN_GREEN_AREA_M2 = 5000;
const SHORE_AREA_TAGS = { natural: ['beach'], waterway: ['riverbank'], water: ['river', 'canal'] };
/** The path around a smaller lake or pond is a park path, not a waterfront. */
const MIN_WATERFRONT_LAKE_AREA_M2 = 50_000;

const isOpenWater = (tags) => !isTunnel(tags) && !matchesAnyTag(tags, UNATTRACTIVE_WATER_TAGS);

/**
 * Classifies a way or multipolygon. Nothing inside an 'excluded' area is green, whatever else is
 * mapped there.
 * @returns {'excluded' | 'park' | 'water' | 'waterLine' | null}
 */
export function getGreenKind(tags) {
  if (matchesAnyTag(tags, EXCLUDED_AREA_TAGS)) return 'excluded';
  if (matchesAnyTag(tags, PARK_TAGS)) return isAlwaysClosed(tags) ? 'excluded' : 'park';
  if (matchesAnyTag(tags, WATER_AREA_TAGS) && isOpenWater(tags)) return 'water';
  if (matchesAnyTag(tags, WATER_LINE_TAGS) && isOpenWater(tags)) return 'waterLine';
  return null;
}

/** A lawn or a pond does not make a way green. The size of an open outline is unknown. */
export const hasMinGreenArea = ({ areaM2, lines }) =>
  areaM2 >= MIN_GREEN_AREA_M2 || lines.length > 0;

/** Whether a way beside the area is a waterfront. `kind` is the result of `getGreenKind`. */
export const isWaterfrontArea = ({ kind, tags, areaM2, isPartial }) =>
  kind === 'waterLine' ||
  matchesAnyTag(tags, SHORE_AREA_TAGS) ||
  (kind === 'water' && (isPartial || areaM2 >= MIN_WATERFRONT_LAKE_AREA_M2));
