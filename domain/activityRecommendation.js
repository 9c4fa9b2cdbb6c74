import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { estimateActivity } from './activity';
import { isAqiUnhealthy, MIN_SIGNIFICANT_AQI_DIFFERENCE } from './aqi';
import { findHour, FORECAST_HOUR_COUNT, getVisibleHours, VISIBLE_HOUR_COUNT } from './hours';
import { HOUR_MS } from '../constants/time';
import { getLocalDate } from '../utils/time';

const DETERIORATION_LOOKAHEAD_MS = 24 * HOUR_MS;
const MIN_URGENT_AQI = 151;

/** True when `hour` may be offered as advice to someone who selected `activity`. */
export function isRecommendedOver(hour, activity) {
  return hour.isRecommendable && isSignificantlyLower(hour.peakAqi, activity.peakAqi);
}

function isSignificantlyLower(aqi, otherAqi) {
  return otherAqi !== null && otherAqi - aqi >= MIN_SIGNIFICANT_AQI_DIFFERENCE;
}

function listRecommendedCleanerHours(hours, activity) {
  return hours.filter(
    (hour) =>
      hour.isCleaner &&
      isRecommendedOver(hour, activity) &&
      isSignificantlyLower(hour.estAqi, activity.estAqi),
  );
}

/** Returns the recommended cleaner hours after the current one, lowest first, earliest on a tie. */
export function listCleanerLaterHours(hours, activity) {
  const laterHours = listRecommendedCleanerHours(hours, activity).filter(({ isNow }) => !isNow);
  return sortBy(laterHours, 'estAqi');
}

/** Returns the lowest recommended cleaner hour of the first window, or day, that has one. */
function findCleanerHour(hours, activity) {
  const getGroupKey = ({ baseline, startMs }) =>
    baseline.scope === 'window' ? baseline.startMs : getLocalDate(startMs);
  const cleanerHours = listRecommendedCleanerHours(hours, activity);
  const firstGroup = cleanerHours.filter(
    (hour) => getGroupKey(hour) === getGroupKey(cleanerHours[0]),
  );
  return minBy(firstGroup, 'estAqi') ?? null;
}

/** Describes the 24 h after an `unrestricted` start. */
function getOutlook(hours, { startMs }) {
  const endMs = startMs + DETERIORATION_LOOKAHEAD_MS;
  const laterHours = hours.filter((hour) => hour.startMs > startMs && hour.startMs <= endMs);
  const firstChange = laterHours.find(({ code }) => code !== 'unrestricted');
  const restrictedHours = laterHours.filter(
    ({ code }) => code === 'reduceEffort' || code === 'stayIndoors',
  );
  if (restrictedHours.length === 0) {
    const isComplete = !firstChange && hours.at(-1).startMs >= endMs;
    return { code: isComplete ? 'stable' : 'incomplete' };
  }
  // Unhealthy air that comes first matters more than a still worse category after it.
  const { peakCategory } =
    restrictedHours.find(({ peakAqi }) => peakAqi >= MIN_URGENT_AQI) ??
    maxBy(restrictedHours, 'peakAqi');
  return {
    code: 'deteriorating',
    untilMs: firstChange.code === 'unknown' ? null : firstChange.startMs,
    category: peakCategory,
    categoryStartMs: restrictedHours.find((hour) => hour.peakCategory === peakCategory).peakMs,
  };
}

/** True when the advice for a later start must also warn about a start now. */
function needsCurrentWarning(currentHour, activity) {
  if (activity.isNow) return false;
  if (currentHour.code === 'stayIndoors') return true;
  return (
    isAqiUnhealthy(currentHour.peakAqi) &&
    currentHour.peakAqi > activity.peakAqi &&
    currentHour.peakCategory !== activity.peakCategory
  );
}

/** Finds what to offer instead of a start that is not `unrestricted`. */
function findAlternative(hours, activity) {
  const eligibleHours = hours.filter(({ isEligibleTime }) => isEligibleTime);
  const unrestrictedHours = eligibleHours.filter(({ code }) => code === 'unrestricted');
  const nextHour =
    unrestrictedHours.find(({ startMs }) => startMs > activity.startMs) ?? unrestrictedHours.at(-1);
  if (nextHour) return { code: 'unrestricted', hour: nextHour };

  const knownHours = eligibleHours.filter(({ limitedCause }) => limitedCause === null);
  if (knownHours.length === 0) return null;
  const hasGaps = knownHours.length < eligibleHours.length;
  const lowestHour = minBy(knownHours, 'peakAqi');
  if (activity.code === 'stayIndoors' && !lowestHour.isRecommendable) {
    return { code: 'none', hasGaps };
  }
  const isLower =
    activity.code === 'unknown'
      ? lowestHour.code !== 'stayIndoors'
      : isSignificantlyLower(lowestHour.peakAqi, activity.peakAqi);
  if (isLower) return { code: 'lowestAqi', hour: lowestHour, hasGaps };
  return { code: activity.code === 'reduceEffort' ? 'noneLower' : 'none', hasGaps };
}

/** Returns the alternative's hour if it may be offered as advice, and not only be stated. */
function getSuggestedHour(alternative, activity) {
  if (alternative?.code === 'unrestricted') return alternative.hour;
  const isRecommended = alternative?.hour && isRecommendedOver(alternative.hour, activity);
  return isRecommended ? alternative.hour : null;
}

/**
 * @typedef {import('./activity').ActivityEstimate} ActivityRecommendation With these fields too:
 * @property {boolean} isRecommendable The selected start itself may be called a good or best one.
 * @property {object | null} currentHour A start now, when a later selection would hide its bad air.
 * @property {boolean} isCurrentHourLeading A start now is `stayIndoors` and the selected one is
 *   not, so the advice leads with `currentHour`.
 * @property {object | null} cleanerHour The next cleaner hour that may be recommended.
 * @property {object | null} outlook Only if `unrestricted`: `{ code: 'stable' | 'incomplete' }` or
 *   `{ code: 'deteriorating', untilMs, category, categoryStartMs }`. `untilMs` is the first start
 *   that is not `unrestricted`, or null when a gap in the data comes first.
 * @property {object | null} alternative Otherwise: `{ code: 'unrestricted' | 'lowestAqi' |
 *   'noneLower' | 'none', hour?, hasGaps? }`, or null when no eligible hour has data.
 * @property {object | null} suggestedHour The one hour that a control may offer to select.
 */

/**
 * Gives the advice for a start at `startMs` that every screen and notification shows. `hours` is the
 * result of `estimateHours` for the same `aqiSeries`.
 *
 * @returns {ActivityRecommendation}
 */
export function getActivityRecommendation({
  aqiSeries,
  hours,
  startMs,
  nowMs,
  isSensitiveGroup,
  tier,
}) {
  const activity = estimateActivity({ aqiSeries, startMs, nowMs, isSensitiveGroup });
  const isUnrestricted = activity.code === 'unrestricted';
  const visibleHours = getVisibleHours(hours);
  const cleanerHour = findCleanerHour(visibleHours, activity);
  const alternative = isUnrestricted
    ? null
    : findAlternative(tier === 'plus' ? hours : visibleHours, activity);

  return {
    ...activity,
    nowMs,
    isSensitiveGroup,
    lookaheadHourCount: tier === 'plus' ? FORECAST_HOUR_COUNT : VISIBLE_HOUR_COUNT,
    isRecommendable: activity.hasAcceptableAqi && Boolean(findHour(hours, startMs)?.isEligibleTime),
    currentHour: needsCurrentWarning(hours[0], activity) ? hours[0] : null,
    isCurrentHourLeading: hours[0].code === 'stayIndoors' && activity.code !== 'stayIndoors',
    cleanerHour,
    outlook: isUnrestricted ? getOutlook(hours, activity) : null,
    alternative,
    suggestedHour: isUnrestricted ? cleanerHour : getSuggestedHour(alternative, activity),
  };
}
