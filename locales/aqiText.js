import { t } from 'i18next';

import { formatAge, joinFacts } from './formatter';
import { MINUTE_MS } from '../constants/time';

export function formatAqi(estAqi) {
  return estAqi === null ? '–' : String(estAqi);
}

export function formatCategory(category) {
  return t(category ? `aqi.category.${category}` : 'aqi.noEstimate');
}

/** "Estimated AQI 42, Good", for screen readers. */
export function formatAqiDescription(estAqi, category) {
  if (estAqi === null) return t('aqi.noEstimate');
  return t('aqi.description', { aqi: estAqi, category: formatCategory(category) });
}

function formatFreshnessDetail({ ageMs, isUpdating }) {
  if (isUpdating) return t('freshness.updating');
  if (ageMs === Infinity) return null;
  return ageMs < MINUTE_MS ? t('freshness.justNow') : formatAge(ageMs);
}

/** "Cached · 3 h" */
export function formatFreshness(freshness) {
  return joinFacts(t(`freshness.state.${freshness.dataState}`), formatFreshnessDetail(freshness));
}

export function formatFreshnessExplanation({ dataState, limitedCause }) {
  return t(
    limitedCause ? `freshness.limitedCause.${limitedCause}` : `freshness.explanation.${dataState}`,
  );
}

/** Words the Activity & Air note. `cautionCategory` is from `getCautionCategory`. */
export function formatActivityNote({ category, cautionCategory, mode }) {
  if (category === null) return t('activityNote.noEstimate');
  if (cautionCategory === null) return t(`activityNote.${mode}.${category}`);
  const caution = t(`aqi.caution.${cautionCategory}`);
  return mode === 'jog' ? `${caution} ${t('activityNote.jogCaution')}` : caution;
}
