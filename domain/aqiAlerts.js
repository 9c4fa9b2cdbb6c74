import maxBy from 'lodash/maxBy';

import { isAqiUnhealthy } from './aqi';

// Highest last. An unknown start outranks a clean one, so a gap never reads as air that has cleared.
const CODES_BY_SEVERITY = ['unrestricted', 'unknown', 'reduceEffort', 'stayIndoors'];

function getSeverity(code) {
  return CODES_BY_SEVERITY.indexOf(code);
}

/** A sensitive user's mild advice for Moderate air is no reason for an alert. */
function getAlertCode({ code, peakAqi }) {
  return code === 'reduceEffort' && !isAqiUnhealthy(peakAqi) ? 'unrestricted' : code;
}

/**
 * Returns the `{ code, recommendation }` of a window's worst start if it is worse than `alertedCode`,
 * that of the last alert, or has cleared. Otherwise it returns null: air that is still bad but less
 * so is no change, or a value near a threshold would keep alerting.
 */
export function findDueAlert(recommendations, alertedCode = 'unrestricted') {
  const recommendation = maxBy(recommendations, (item) => getSeverity(getAlertCode(item)));
  const code = getAlertCode(recommendation);
  if (code === 'unknown' || code === alertedCode) return null;
  const isDue = code === 'unrestricted' || getSeverity(code) > getSeverity(alertedCode);
  return isDue ? { code, recommendation } : null;
}
