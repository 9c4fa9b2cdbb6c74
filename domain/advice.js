import minBy from 'lodash/minBy';

import { getAqiCategory } from './aqi';
import { getLocalDate } from '../utils/time';

const MIN_CAUTION_AQI = 101;

/** Returns the category whose health caution applies, or null below AQI 101. */
export function getCautionCategory(estAqi) {
  return estAqi >= MIN_CAUTION_AQI ? getAqiCategory(estAqi) : null;
}

/** Groups hours by their baseline's window, or by local date when they have no window. */
function getGroupKey({ baseline, startMs }) {
  return baseline.scope === 'window' ? baseline.startMs : getLocalDate(startMs);
}

/** Returns the lowest cleaner hour of the first group that has one, the earliest on a tie. */
function findNextCleanerHour(estimatedHours) {
  const cleanerHours = estimatedHours.filter(({ isCleaner }) => isCleaner);
  const nextHours = cleanerHours.filter(
    (hour) => getGroupKey(hour) === getGroupKey(cleanerHours[0]),
  );
  return minBy(nextHours, 'estAqi') ?? null;
}

/**
 * Chooses the advice for the visible result of `estimateHours`.
 *
 * @returns {{ code: 'cleanerHour', hour } | { code: 'noCleanerHour', scope: 'window' | 'daytime' }
 *   | { code: 'notComparable' }}
 */
export function getHourAdvice(estimatedHours) {
  const hour = findNextCleanerHour(estimatedHours);
  if (hour) return { code: 'cleanerHour', hour };
  const comparedHour = estimatedHours.find(({ baseline, isNow }) => baseline && !isNow);
  if (!comparedHour) return { code: 'notComparable' };
  return { code: 'noCleanerHour', scope: comparedHour.baseline.scope };
}

/** Returns the next cleaner hour after `startMs` that also has a lower AQI than `estAqi`, or null. */
export function findCleanerHourAfter({ estimatedHours, startMs, estAqi }) {
  return findNextCleanerHour(
    estimatedHours.filter((hour) => hour.startMs > startMs && hour.estAqi < estAqi),
  );
}
