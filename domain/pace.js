// A pace is the whole seconds that one kilometre or mile takes, in the user's `units`.
import { normalizeNumberText } from './quantityInput';
import { DEFAULT_SPEED_MPS_BY_MODE } from './routeRequest';
import { METERS_PER_DISTANCE_UNIT } from '../constants/units';

/** The `speedMps` that `getRoutes` accepts. */
const SPEED_RANGE_MPS = { min: 0.5, max: 6 };

export const PACE_STEP_S_BY_MODE = { walk: 15, jog: 5 };

export const PRESET_SPEEDS_MPS = {
  walk: { easy: 4000 / 3600, steady: DEFAULT_SPEED_MPS_BY_MODE.walk, brisk: 6000 / 3600 },
  jog: { easy: 7500 / 3600, steady: DEFAULT_SPEED_MPS_BY_MODE.jog, brisk: 12_000 / 3600 },
};

export function toPaceS(speedMps, units) {
  return Math.round(METERS_PER_DISTANCE_UNIT[units] / speedMps);
}

export function toSpeedMps(paceS, units) {
  return METERS_PER_DISTANCE_UNIT[units] / paceS;
}

export function getPaceRangeS(units) {
  return {
    min: Math.ceil(METERS_PER_DISTANCE_UNIT[units] / SPEED_RANGE_MPS.max),
    max: Math.floor(METERS_PER_DISTANCE_UNIT[units] / SPEED_RANGE_MPS.min),
  };
}

/** Splits a pace into the texts of its two input fields. */
export function toPaceFields(paceS) {
  return { minutes: String(Math.floor(paceS / 60)), seconds: String(paceS % 60).padStart(2, '0') };
}

/** @returns {{ paceS: number | null, error: 'invalid' | 'outOfRange' | null }} */
export function parsePace(fields, units) {
  const [minutes, seconds] = [fields.minutes, fields.seconds].map(normalizeNumberText);
  const isWellFormed = /^\d+$/.test(minutes) && /^([0-5]?\d)?$/.test(seconds);
  if (!isWellFormed) return { paceS: null, error: 'invalid' };
  const paceS = Number(minutes) * 60 + Number(seconds);
  const { min, max } = getPaceRangeS(units);
  return paceS >= min && paceS <= max
    ? { paceS, error: null }
    : { paceS: null, error: 'outOfRange' };
}
