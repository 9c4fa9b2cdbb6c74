import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { subscribeToReminderTaps } from '../store/scheduledRoutes/openThunks';
import { showErrorToast } from '../utils/toast';

/** Opens the route of a tapped reminder. It subscribes only once `navigation` is ready. */
export function useReminderTaps({ navigation, isReady }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();

  useEffect(() => {
    if (!isReady) return undefined;
    function openRoute(query) {
      if (query) navigation.navigate('RouteDetail', { query });
      else showErrorToast(t('schedule.noLongerPending'));
    }
    return dispatch(subscribeToReminderTaps(openRoute));
  }, [dispatch, isReady, navigation, t]);
}
