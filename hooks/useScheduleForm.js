import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatter } from './useFormatter';
import { usePendingAction } from './usePendingAction';
import { usePlanView } from './usePlanView';
import { usePlusAction } from './usePlusAction';
import { HOUR_MS } from '../constants/time';
import { selectNowMs, selectPermissions } from '../store/device/slice';
import { scheduleRoute } from '../store/scheduledRoutes/thunks';
import { selectSettings } from '../store/settings/slice';
import { getHourStartMs } from '../utils/time';
import { showSuccessToast } from '../utils/toast';

/** The Schedule screen's state for a `selectPlanView` query. A successful submit closes the screen. */
export function useScheduleForm(query) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { runAction } = usePlusAction();
  const nowMs = useSelector(selectNowMs);
  const permissions = useSelector(selectPermissions);
  const { calendarEnabled } = useSelector(selectSettings);
  const [startMs, setStartMs] = useState(
    query.startMs > nowMs ? query.startMs : getHourStartMs(nowMs) + HOUR_MS,
  );
  const [isReminderOn, setIsReminderOn] = useState(true);
  const [isCalendarOn, setIsCalendarOn] = useState(calendarEnabled);
  const view = usePlanView(useMemo(() => ({ ...query, startMs }), [query, startMs]));

  const [submitSchedule, isSubmitting] = usePendingAction(async () => {
    const options = {
      place: view.place,
      route: view.selectedRoute,
      startMs,
      hasReminder: isReminderOn && permissions.notifications !== 'denied',
      hasCalendarEvent: isCalendarOn && permissions.calendar !== 'denied',
    };
    if (!(await runAction(() => scheduleRoute(options)))) return;
    showSuccessToast(t('schedule.scheduled', { time: formatter.formatTimePhrase(startMs, nowMs) }));
    if (navigation.isFocused()) navigation.goBack();
  });

  return {
    view,
    startMs,
    setStartMs,
    isPast: startMs <= nowMs,
    isReminderOn,
    setIsReminderOn,
    isCalendarOn,
    setIsCalendarOn,
    submitSchedule,
    isSubmitting,
  };
}
