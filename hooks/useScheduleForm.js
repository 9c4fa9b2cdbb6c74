import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatter } from './useFormatter';
import { usePendingAction } from './usePendingAction';
import { usePlanView } from './usePlanView';
import { usePlusAction } from './usePlusAction';
import { HOUR_MS } from '../constants/time';
import { getStartMs } from '../domain/scheduledRoutes';
import { selectNowMs, selectPermissions } from '../store/device/slice';
import { selectScheduledRouteById } from '../store/scheduledRoutes/selectors';
import { scheduleRoute } from '../store/scheduledRoutes/thunks';
import { selectSettings } from '../store/settings/slice';
import { getLocalHourStartMs } from '../utils/time';
import { showSuccessToast } from '../utils/toast';

/** Returns the form's initial values: those of `item` when it is being changed. */
function getInitialValues({ item, query, nowMs, calendarEnabled }) {
  const startMs = item ? getStartMs(item) : query.startMs;
  return {
    startMs: startMs > nowMs ? startMs : getLocalHourStartMs(nowMs) + HOUR_MS,
    isReminderOn: item ? item.reminderId !== null : true,
    isCalendarOn: item ? item.calendarEventId !== null : calendarEnabled,
  };
}

/** The Schedule screen's state, from its parameters. A successful submit closes the screen. */
export function useScheduleForm({ query, scheduledRouteId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { runAction } = usePlusAction();
  const nowMs = useSelector(selectNowMs);
  const permissions = useSelector(selectPermissions);
  const { calendarEnabled } = useSelector(selectSettings);
  const item = useSelector((state) => selectScheduledRouteById(state, scheduledRouteId));
  const initialValues = getInitialValues({ item, query, nowMs, calendarEnabled });
  const [startMs, setStartMs] = useState(initialValues.startMs);
  const [isReminderOn, setIsReminderOn] = useState(initialValues.isReminderOn);
  const [isCalendarOn, setIsCalendarOn] = useState(initialValues.isCalendarOn);
  const view = usePlanView(useMemo(() => ({ ...query, startMs }), [query, startMs]));

  const [submitSchedule, isSubmitting] = usePendingAction(async () => {
    const options = {
      scheduledRouteId,
      place: view.place,
      route: view.selectedRoute,
      startMs,
      hasReminder: isReminderOn && permissions.notifications !== 'denied',
      hasCalendarEvent: isCalendarOn && permissions.calendar !== 'denied',
    };
    const result = await runAction(() => scheduleRoute(options));
    if (!result) return;
    const time = formatter.formatTimePhrase(startMs, nowMs);
    if (!result.notice) showSuccessToast(t('schedule.scheduled', { time }));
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
