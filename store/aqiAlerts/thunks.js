import { t } from 'i18next';

import { alertShown, selectAlertedCode } from './slice';
import { findDueAlert } from '../../domain/aqiAlerts';
import { formatActivityRecommendation } from '../../locales/recommendationText';
import { deduplicateThunk } from '../deduplication';
import { selectAqiGridEntry } from '../resources/slice';
import { selectFormatter } from '../settings/selectors';
import { selectSettings } from '../settings/slice';
import { selectSummaryPlaces, selectWindowPlanViews } from '../summaries/selectors';

/** A grid whose refresh failed raises no alert, because the air may have changed since. */
function selectDueAlert(state, place) {
  if (selectAqiGridEntry(state, place).failureCause) return null;
  const planViews = selectWindowPlanViews(state, place);
  const recommendations = planViews.map(({ activityRecommendation }) => activityRecommendation);
  return findDueAlert(recommendations, selectAlertedCode(state, place.id));
}

/** An alert that was not shown is not recorded, so the next refresh sends it again. */
function showAlert(place, { code, recommendation }) {
  const key = `aqiAlert:${place.id}:${code}`;
  return deduplicateThunk(key, async (dispatch, getState, { notifications, log }) => {
    const advice = formatActivityRecommendation(recommendation, selectFormatter(getState()));
    const alert = {
      alertId: place.id,
      title: t(code === 'unrestricted' ? 'alerts.cleared' : 'alerts.warning', {
        place: place.name,
      }),
      body: t('alerts.body', advice),
      channelName: t('alerts.title'),
    };
    try {
      // Without the permission, the system drops a notification and reports no error.
      if ((await notifications.getPermission()) !== 'granted') return;
      await notifications.showAlert(alert);
      dispatch(alertShown({ placeId: place.id, code }));
    } catch (error) {
      log.reportError('showAlert', error);
    }
  });
}

/** Notifies the user once when the air in a place's next window turns bad, and once when it clears. */
export function sendAqiAlerts() {
  return async (dispatch, getState) => {
    if (!selectSettings(getState()).areAqiAlertsEnabled) return;
    await Promise.all(
      selectSummaryPlaces(getState()).map((place) => {
        const alert = selectDueAlert(getState(), place);
        return alert && dispatch(showAlert(place, alert));
      }),
    );
  };
}
