import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';

import { formatAqiDescription, formatCategory } from './aqiText';
import { formatDay, joinFacts, joinLabel } from './formatter';

function formatCleanerHour({ startMs, estAqi, isNow, isDark, baseline }, { formatter, nowMs }) {
  const time = formatter.formatTime(startMs);
  return {
    title: t(isNow ? 'advice.cleanerNow' : 'advice.cleanerAt', {
      time,
      aqi: estAqi,
      baselineAqi: baseline.estAqi,
    }),
    detail: joinFacts(
      !isSameDay(startMs, nowMs) && formatDay(startMs, nowMs),
      isDark && t('hours.dark'),
      baseline.isNow
        ? t('advice.baselineNow')
        : t('advice.baselineWindow', { time: formatter.formatTime(baseline.startMs) }),
    ),
  };
}

/** Words the result of `getHourAdvice` as `{ title, detail }`. */
export function formatAdvice(advice, { formatter, nowMs }) {
  if (advice.code === 'cleanerHour') return formatCleanerHour(advice.hour, { formatter, nowMs });
  if (advice.code === 'noCleanerHour') {
    return {
      title: t(`advice.noCleanerHour.${advice.scope}`),
      detail: t(`advice.noCleanerHourDetail.${advice.scope}`),
    };
  }
  return { title: t('advice.notComparable'), detail: t('advice.notComparableDetail') };
}

/** "Leaving now" or "Leaving tomorrow at 07:00". */
export function formatDeparture({ isNow, startMs, nowMs }, formatter) {
  if (isNow) return t('hours.leavingNow');
  return t('hours.leaving', { time: formatter.formatTimePhrase(startMs, nowMs) });
}

/** "right now", "at 09:00" or "tomorrow at 09:00", for use inside a sentence. */
export function formatHourPhrase({ isNow, startMs }, { formatter, nowMs }) {
  return isNow ? t('hours.rightNow') : formatter.formatTimePhrase(startMs, nowMs);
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

/** The screen-reader label of an hour from `estimateHours`. */
export function formatHourLabel(hour, context) {
  return joinLabel(
    formatHourName(hour, context),
    formatAqiDescription(hour.estAqi, hour.category),
    hour.isCleaner && t('hours.cleaner'),
    hour.isInWindow && t('hours.inWindow'),
    hour.isDark && t('hours.dark'),
  );
}
