// A scale describes how the user enters a request's target: `unitSize` converts one displayed unit
// (km, mi or min) to the unit of the request's `field`.
import clamp from 'lodash/clamp';
import omit from 'lodash/omit';

import { getTargetDistanceM, getTargetDurationS } from './routeRequest';
import { METERS_PER_DISTANCE_UNIT } from '../constants/units';

const DISTANCE_SCALE = { field: 'targetDistanceM', step: 0.5, min: 0.5 };
const DISTANCE_SCALES = {
  metric: {
    ...DISTANCE_SCALE,
    unitSize: METERS_PER_DISTANCE_UNIT.metric,
    max: 30,
    presets: [2, 3, 5, 10],
  },
  imperial: {
    ...DISTANCE_SCALE,
    unitSize: METERS_PER_DISTANCE_UNIT.imperial,
    max: 18.5,
    presets: [1, 2, 3, 6],
  },
};
// 10 min of walking and 200 min of jogging are both inside the routable 500 m to 30 km.
const DURATION_SCALE = {
  field: 'targetDurationS',
  unitSize: 60,
  step: 5,
  min: 10,
  max: 200,
  presets: [20, 30, 45, 60],
};

/** @returns {'distance' | 'duration'} */
export function getTargetType(request) {
  return request.targetDurationS ? 'duration' : 'distance';
}

function getScale(targetType, units) {
  return targetType === 'duration' ? DURATION_SCALE : DISTANCE_SCALES[units];
}

function setTarget(request, scale, value) {
  return {
    ...omit(request, ['targetDistanceM', 'targetDurationS']),
    [scale.field]: Math.round(clamp(value, scale.min, scale.max) * scale.unitSize),
  };
}

/** Returns one copy of `request` per preset of its target type. */
export function listPresetRequests(request, units) {
  const scale = getScale(getTargetType(request), units);
  return scale.presets.map((value) => setTarget(request, scale, value));
}

/** Moves the target to the next step up (`direction` 1) or down (-1), within the scale's range. */
export function stepTarget(request, units, direction) {
  const scale = getScale(getTargetType(request), units);
  // Rounding to 2 decimals removes the error of storing miles as whole metres.
  const stepCount = Number((request[scale.field] / scale.unitSize / scale.step).toFixed(2));
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextValue = nextStepCount * scale.step;
  const isInRange = nextValue >= scale.min && nextValue <= scale.max;
  return isInRange ? setTarget(request, scale, nextValue) : request;
}

/** Converts the target to the nearest step of `targetType`, at the pace of the request's mode. */
export function convertTarget(request, units, targetType) {
  if (targetType === getTargetType(request)) return request;
  const scale = getScale(targetType, units);
  const amount =
    targetType === 'duration' ? getTargetDurationS(request) : getTargetDistanceM(request);
  return setTarget(request, scale, Math.round(amount / scale.unitSize / scale.step) * scale.step);
}
