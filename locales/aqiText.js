import { t } from 'i18next';

import { formatAge, joinFacts } from './formatter';
import { MINUTE_MS } from '../constants/time';

export function formatAqi(estAqi) {
  return estAqi === null ? '–' : String(estAqi);
}

/** An uncertain figure gets no category's name. `isShort` shortens a name to fit a card. */
export function formatCategory(category, { isUncertain, isShort } = {}) {
  if (!category) return t('aqi.noEstimate');
  if (isUncertain) return t('hours.limited');
  return t(`aqi.category.${category}`, { context: isShort ? 'short' : undefined });
}

/** "Mainly ozone", or null for an estimate without a value. */
export function formatPollutant({ estAqi, dominantPollutant }) {
  return estAqi !== null && dominantPollutant ? t(`aqi.pollutant.${dominantPollutant}`) : null;
}

/** "Estimated AQI 42, Good", for screen readers. `options` are those of `formatCategory`. */
export function formatAqiDescription(estAqi, category, options) {
  if (estAqi === null) return t('aqi.noEstimate');
  return t('aqi.description', { aqi: estAqi, category: formatCategory(category, options) });
}

function formatFreshnessDetail({ ageMs, isUpdating }) {
  if (isUpdating) return t('freshness.updating');
  if (ageMs === Infinity) return null;
  return ageMs < MINUTE_MS ? t('freshness.justNow') : t('freshness.age', { age: formatAge(ageMs) });
}

/** "Cached · 3 h old" */
export function formatFreshness(freshness) {
  return joinFacts(t(`freshness.state.${freshness.dataState}`), formatFreshnessDetail(freshness));
}

export function formatFreshnessExplanation({ dataState, limitedCause, isMonitorAdjusted }) {
  if (dataState === 'limited') return t(`freshness.limitedCause.${limitedCause}`);
  const isAdjustedForecast = dataState === 'forecast' && isMonitorAdjusted;
  return t(`freshness.explanation.${isAdjustedForecast ? 'adjustedForecast' : dataState}`);
}

/** Words the Activity & Air note: the health guidance behind an activity recommendation. */
export function formatActivityNote({ code, peakCategory, isSensitiveGroup }, mode) {
  if (code === 'unknown') return t('activityNote.unknown');
  if (code === 'unrestricted') return t(`activityNote.${mode}.${peakCategory}`);
  const guidance = t(`activityNote.${isSensitiveGroup ? 'sensitive' : 'general'}.${peakCategory}`);
  const isJogAllowed = mode === 'jog' && code === 'reduceEffort';
  return isJogAllowed ? `${guidance} ${t('activityNote.jogCaution')}` : guidance;
}
