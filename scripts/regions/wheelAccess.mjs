import { isSet, matchesAnyTag } from './tags.mjs';

const WHEEL_ACCESS_KEYS = ['stroller', 'wheelchair'];
const WHEEL_UNFIT_TAGS = {
  barrier: [
    'stile',
    'horse_stile',
    'turnstile',
    'full-height_turnstile',
    'kissing_gate',
    'motorcycle_barrier',
    'step',
    'log',
    'debris',
  ],
  surface: ['sand', 'mud', 'rock', 'rocks', 'bare_rock', 'scree', 'shingle', 'stepping_stones'],
  smoothness: ['very_bad', 'horrible', 'very_horrible', 'impassable'],
  tracktype: ['grade5'],
  'mtb:scale': ['2', '3', '4', '5', '6'],
};

/** Whether a way, or a node on a way, stops a pram or a wheelchair. */
export function isWheelUnfit(tags) {
  if (tags.highway === 'steps') return true;
  if (WHEEL_ACCESS_KEYS.some((key) => tags[key] === 'no')) return true;
  if (WHEEL_ACCESS_KEYS.some((key) => tags[key] === 'yes')) return false;
  return matchesAnyTag(tags, WHEEL_UNFIT_TAGS) || isSet(tags.ford) || Number(tags.step_count) > 0;
}
