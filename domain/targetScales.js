// A scale describes how the user enters a request's target: `unitSize` converts one displayed unit
// (km, mi or min) to the unit of the request's `field`. `preferences` is `{ units, speedMpsByMode }`.
import ceil from 'lodash/ceil';
import clamp from 'lodash/clamp';
import floor from 'lodash/floor';
import omit from 'lodash/omit';
import round from 'lodash/round';

import { parseDistanceM, parseDurationS } from './quantityInput';
import { getTargetDistanceM, getTargetDurationS, TARGET_DISTANCE_RANGE_M } from './routeRequest';
import { METERS_PER_DISTANCE_UNIT } from '../constants/units';

const DISTANCE_PRESETS = { metric: [2, 3, 5, 10], imperial: [1, 2, 3, 6] };
const DURATION_PRESETS = [20, 30, 45, 60];

/** @returns {'distance' | 'duration'} */
export function getTargetType(request) {
  return request.targetDurationS ? 'duration' : 'distance';
}

/** `min` and `max` bound the displayed values that are routable at the user's pace. */
export function getScale(request, { units, speedMpsByMode }, targetType = getTargetType(request)) {
  const { min: minM, max: maxM } = TARGET_DISTANCE_RANGE_M;
  if (targetType === 'duration') {
    const metersPerMinute = speedMpsByMode[request.mode] * 60;
    return {
      unit: 'minutes',
      field: 'targetDurationS',
      unitSize: 60,
      step: 5,
      min: ceil(minM / metersPerMinute),
      max: floor(maxM / metersPerMinute),
      presets: DURATION_PRESETS,
    };
  }
  const unitSize = METERS_PER_DISTANCE_UNIT[units];
  return {
    unit: units,
    field: 'targetDistanceM',
    unitSize,
    step: 0.5,
    min: ceil(minM / unitSize, 1),
    max: floor(maxM / unitSize, 1),
    presets: DISTANCE_PRESETS[units],
  };
}

/** Returns `request` with a target of `value` displayed units. */
export function setTargetValue(request, scale, value) {
  return {
    ...omit(request, ['targetDistanceM', 'targetDurationS']),
    [scale.field]: Math.round(value * scale.unitSize),
  };
}

/** Returns the target in the unit of `scale`. Two decimals hide that miles are stored as metres. */
export function getTargetValue(request, scale, { speedMpsByMode }) {
  const getAmount = scale.field === 'targetDurationS' ? getTargetDurationS : getTargetDistanceM;
  return round(getAmount(request, speedMpsByMode) / scale.unitSize, 2);
}

/** Moves the target to the next step up (`direction` 1) or down (-1), within the scale's range. */
export function stepTarget(request, preferences, direction) {
  const scale = getScale(request, preferences);
  const stepCount = getTargetValue(request, scale, preferences) / scale.step;
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextValue = nextStepCount * scale.step;
  const isInRange = nextValue >= scale.min && nextValue <= scale.max;
  return isInRange ? setTargetValue(request, scale, nextValue) : request;
}

/** Converts the target to the nearest step of `targetType`, at the user's pace. */
export function convertTarget(request, preferences, targetType) {
  if (targetType === getTargetType(request)) return request;
  const scale = getScale(request, preferences, targetType);
  const value = Math.round(getTargetValue(request, scale, preferences) / scale.step) * scale.step;
  return setTargetValue(request, scale, clamp(value, scale.min, scale.max));
}

/**
 * Sets the target from typed `text`. After an error, `request` is returned unchanged.
 *
 * @returns {{ request: object, error: 'invalid' | 'outOfRange' | null }}
 */
export function parseTarget(request, preferences, text) {
  const isDuration = getTargetType(request) === 'duration';
  const amount = isDuration ? parseDurationS(text) : parseDistanceM(text, preferences.units);
  if (amount === null) return { request, error: 'invalid' };
  const distanceM = isDuration ? amount * preferences.speedMpsByMode[request.mode] : amount;
  if (distanceM < TARGET_DISTANCE_RANGE_M.min || distanceM > TARGET_DISTANCE_RANGE_M.max) {
    return { request, error: 'outOfRange' };
  }
  const scale = getScale(request, preferences);
  return { request: setTargetValue(request, scale, amount / scale.unitSize), error: null };
}
