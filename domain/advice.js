import { getAqiCategory } from './aqi';
import { findCleanestHour } from './hours';

const MIN_CAUTION_AQI = 101;

/** Returns the category whose health caution applies, or null below AQI 101. */
export function getCautionCategory(estAqi) {
  return estAqi >= MIN_CAUTION_AQI ? getAqiCategory(estAqi) : null;
}

/**
 * Chooses the advice for the visible result of `estimateHours`. A cleaner hour around the nearest
 * window takes priority over a lower one around the window after it.
 *
 * @returns {{ code: 'cleanerHour', hour } | { code: 'noCleanerHour', scope: 'window' | 'daytime' }
 *   | { code: 'notComparable' }}
 */
export function getHourAdvice(estimatedHours) {
  const firstCleanerHour = estimatedHours.find(({ isCleaner }) => isCleaner);
  if (firstCleanerHour) {
    const sameBaselineHours = estimatedHours.filter(
      ({ baseline }) => baseline?.startMs === firstCleanerHour.baseline.startMs,
    );
    return { code: 'cleanerHour', hour: findCleanestHour(sameBaselineHours) };
  }
  const comparedHour = estimatedHours.find(({ baseline, isNow }) => baseline && !isNow);
  if (!comparedHour) return { code: 'notComparable' };
  return { code: 'noCleanerHour', scope: comparedHour.baseline.scope };
}

/** Returns the cleanest hour after `startMs` that also has a lower AQI than `estAqi`, or null. */
export function findCleanerHourAfter({ estimatedHours, startMs, estAqi }) {
  return findCleanestHour(
    estimatedHours.filter((hour) => hour.startMs > startMs && hour.estAqi < estAqi),
  );
}
