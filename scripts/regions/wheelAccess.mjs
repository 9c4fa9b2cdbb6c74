import { isSet, matchesAnyTag } from './tags.mjs';

const WHEEL_ACCESS_KEYS = ['stroller', 'pram', 'wheelchair'];
const WHEEL_UNFIT_KEYS = ['ford', 'stile', 'steps', 'stairs', 'flat_steps'];
const WHEEL_UNFIT_TAGS = {
  barrier: [
    'stile',
    'horse_stile',
    'turnstile',
    'full-height_turnstile',
    'kissing_gate',
    'motorcycle_barrier',
    'squeeze',
    'step',
    'steps',
    'ditch',
    'tree',
    'fallen_tree',
    'log',
    'debris',
  ],
  obstacle: ['fallen_tree', 'log', 'vegetation'],
  footway: ['steps'],
  surface: [
    'sand',
    'fine_sand',
    'mud',
    'rock',
    'rocks',
    'rocky',
    'boulders',
    'bare_rock',
    'scree',
    'shingle',
    'stepping_stones',
  ],
  smoothness: ['very_bad', 'horrible', 'very_horrible', 'impassable'],
  tracktype: ['grade5'],
};
/** From this `mtb:scale`, a trail has large stones and roots. */
const MIN_UNFIT_MTB_SCALE = 2;
/** The width of a narrow pram. */
const MIN_WIDTH_M = 0.5;

/** Returns NaN for a width that is missing or not in metres. */
const getWidthM = (tags) => Number((tags['maxwidth:physical'] ?? tags.width)?.replace(/ ?m$/, ''));

/** Whether a way, or a node on a way, stops a pram or a wheelchair. */
export function isWheelUnfit(tags) {
  if (tags.highway === 'steps') return true;
  if (WHEEL_ACCESS_KEYS.some((key) => tags[key] === 'no')) return true;
  if (WHEEL_ACCESS_KEYS.some((key) => tags[key] === 'yes')) return false;
  const widthM = getWidthM(tags);
  return (
    matchesAnyTag(tags, WHEEL_UNFIT_TAGS) ||
    WHEEL_UNFIT_KEYS.some((key) => isSet(tags[key])) ||
    Number(tags.step_count) > 0 ||
    parseInt(tags['mtb:scale'], 10) >= MIN_UNFIT_MTB_SCALE ||
    (widthM > 0 && widthM < MIN_WIDTH_M)
  );
}
