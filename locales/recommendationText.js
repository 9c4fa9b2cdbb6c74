import { t } from 'i18next';

import { formatHourPhrase } from './adviceText';
import { formatCategory } from './aqiText';

/** Returns an activity's code, or a milder wording's key where `reduceEffort` has one. */
function getWordingKey({ code, peakCategory }, isSensitiveGroup) {
  if (code !== 'reduceEffort') return code;
  if (peakCategory === 'moderate') return 'moderate';
  const concernsOthers = peakCategory === 'unhealthyForSensitiveGroups' && !isSensitiveGroup;
  return concernsOthers ? 'sensitiveGroups' : code;
}

const joinSentences = (sentences) => sentences.filter(Boolean).join(' ');

function getPeakValues({ peakAqi, peakCategory }) {
  return { aqi: peakAqi, category: formatCategory(peakCategory) };
}

/** "at 19:00", or "tomorrow at 06:00, after dark". */
function formatSuggestedTime(hour, context) {
  const time = formatHourPhrase(hour, context);
  return hour.isDark && !hour.isNow ? t('recommendation.afterDark', { time }) : time;
}

function formatTitle(recommendation, { formatter, nowMs }) {
  const { isNow, startMs, outlook, isSensitiveGroup } = recommendation;
  const title = t(`recommendation.title.${getWordingKey(recommendation, isSensitiveGroup)}`);
  if (!isNow) {
    const time = formatter.formatTimePhrase(startMs, nowMs);
    return t('recommendation.titleWithTime', { title, time });
  }
  if (!outlook?.untilMs) return title;
  const time = formatter.formatTimeWithDay(outlook.untilMs, nowMs);
  return t('recommendation.titleUntil', { time });
}

function formatCurrentHour({ code, currentHour, isSensitiveGroup }) {
  if (!currentHour) return null;
  const key =
    code === 'stayIndoors' ? 'stayIndoorsToo' : getWordingKey(currentHour, isSensitiveGroup);
  return t(`recommendation.current.${key}`, getPeakValues(currentHour));
}

function formatPeak(recommendation) {
  const key = recommendation.isWorsening ? 'recommendation.peak' : 'recommendation.aqi';
  return t(key, getPeakValues(recommendation));
}

function listDeteriorationSentences({ outlook, isNow }, { formatter, nowMs }) {
  if (outlook.code !== 'deteriorating') return [];
  const formatTime = (timeMs) => formatter.formatTimeWithDay(timeMs, nowMs);
  const { untilMs, category, categoryStartMs } = outlook;
  return [
    // For a start now, the title gives `untilMs`.
    !isNow &&
      untilMs &&
      untilMs < categoryStartMs &&
      t('recommendation.until', { time: formatTime(untilMs) }),
    t('recommendation.categoryBy', {
      category: formatCategory(category),
      time: formatTime(categoryStartMs),
    }),
    !untilMs && t('recommendation.gapsBefore'),
  ];
}

function listUnrestrictedSentences(recommendation, context) {
  const { estAqi, category, peakCategory, outlook, cleanerHour } = recommendation;
  const sentences = [
    formatCurrentHour(recommendation),
    peakCategory !== category && formatPeak(recommendation),
    ...listDeteriorationSentences(recommendation, context),
    cleanerHour &&
      t('recommendation.cleaner', {
        time: formatSuggestedTime(cleanerHour, context),
        aqi: cleanerHour.estAqi,
        selectedAqi: estAqi,
      }),
  ];
  if (sentences.some(Boolean)) return sentences;
  return [
    t(`recommendation.unrestricted.${peakCategory}`),
    outlook.code === 'stable' && t('recommendation.stable'),
  ];
}

function listAlternativeSentences({ alternative, lookaheadHourCount }, context) {
  if (!alternative) return [];
  const { code, hour, hasGaps } = alternative;
  const values = hour && { ...getPeakValues(hour), time: formatSuggestedTime(hour, context) };
  if (code === 'unrestricted') {
    return [t('recommendation.nextUnrestricted', { ...values, aqi: hour.estAqi })];
  }
  return [
    hasGaps
      ? t('recommendation.noUnrestrictedWithGaps')
      : t('recommendation.noUnrestricted', { hourCount: lookaheadHourCount }),
    code !== 'none' && t(`recommendation.${code}`, values),
  ];
}

function listRestrictedSentences(recommendation, context) {
  const { code, limitedCause, isSensitiveGroup } = recommendation;
  return [
    code !== 'unknown' && formatPeak(recommendation),
    getWordingKey(recommendation, isSensitiveGroup) === 'moderate' &&
      t('recommendation.moderateAdvice'),
    limitedCause && t(`recommendation.limitedCause.${limitedCause}`),
    formatCurrentHour(recommendation),
    ...listAlternativeSentences(recommendation, context),
  ];
}

/** Words a result of `getActivityRecommendation` as `{ title, detail }`, as of its own `nowMs`. */
export function formatActivityRecommendation(recommendation, formatter) {
  const context = {
    formatter,
    nowMs: recommendation.nowMs,
    selectedStartMs: recommendation.startMs,
  };
  const listSentences =
    recommendation.code === 'unrestricted' ? listUnrestrictedSentences : listRestrictedSentences;
  const title = formatTitle(recommendation, context);
  if (!recommendation.isCurrentHourLeading) {
    return { title, detail: joinSentences(listSentences(recommendation, context)) };
  }
  return {
    title: t('recommendation.titleStayIndoorsNow'),
    detail: joinSentences([
      t('recommendation.aqi', getPeakValues(recommendation.currentHour)),
      t('recommendation.titleSentence', { title }),
    ]),
  };
}
