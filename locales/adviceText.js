import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';

import { formatAqiDescription, formatCategory } from './aqiText';
import { joinFacts, joinLabel } from './formatter';

/** "Leaving now" or "Leaving tomorrow at 07:00". */
export function formatDeparture({ isNow, startMs, nowMs }, formatter) {
  if (isNow) return t('hours.leavingNow');
  return t('hours.leaving', { time: formatter.formatTimePhrase(startMs, nowMs) });
}

/**
 * "right now", "at 09:00" or "tomorrow at 09:00", for use inside a sentence. Beside a
 * `selectedStartMs` on a later day it is "today at 09:00", since "at 09:00" would imply that day.
 */
export function formatHourPhrase(
  { isNow, startMs },
  { formatter, nowMs, selectedStartMs = nowMs },
) {
  if (isNow) return t('hours.rightNow');
  if (isSameDay(startMs, nowMs) && !isSameDay(selectedStartMs, nowMs)) {
    return t('hours.todayAt', { time: formatter.formatTime(startMs) });
  }
  return formatter.formatTimePhrase(startMs, nowMs);
}

/** "Now" or "Tomorrow, 09:00" */
export function formatHourName({ isNow, startMs }, { formatter, nowMs }) {
  return isNow ? t('time.now') : formatter.formatDayAndTime(startMs, nowMs);
}

/** "Down from AQI 70 at your usual 07:00" */
function formatBaseline({ isNow, startMs, estAqi }, { formatter }) {
  const values = { aqi: estAqi, time: formatter.formatTime(startMs) };
  return t(isNow ? 'hours.baselineNow' : 'hours.baselineWindow', values);
}

/** The category and the baseline of a cleaner hour, to show wherever that hour is listed. */
export function formatCleanerHourDetail({ category, baseline, isDark }, context) {
  return joinFacts(
    formatCategory(category),
    formatBaseline(baseline, context),
    isDark && t('hours.dark'),
  );
}

function formatCleanerMark({ isRecommendable, baseline }, context) {
  if (isRecommendable) return t('hours.cleaner');
  return joinLabel(t('hours.cleanerNotAdvised'), formatBaseline(baseline, context));
}

/** The screen-reader label of an hour from `estimateHours`. */
export function formatHourLabel(hour, context) {
  return joinLabel(
    formatHourName(hour, context),
    formatAqiDescription(hour.estAqi, hour.category),
    hour.estAqi !== null && hour.limitedCause && t('hours.limited'),
    hour.isCleaner && formatCleanerMark(hour, context),
    hour.isInWindow && t('hours.inWindow'),
    hour.isDark && t('hours.dark'),
  );
}
