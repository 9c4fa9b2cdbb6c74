import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { DateTimeRow } from '../components/common/DateTimeRow';
import { ListGroup } from '../components/common/List';
import { ScrollContent, StackScreen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { RouteHeader } from '../components/route/RouteHeader';
import { CleanerLaterSuggestions } from '../components/schedule/CleanerLaterSuggestions';
import { ExactAlarmNotice } from '../components/schedule/ExactAlarmNotice';
import { GuardedToggleRow } from '../components/settings/PermissionToggleRow';
import { HOUR_MS } from '../constants/time';
import { useFormatter } from '../hooks/useFormatter';
import { usePendingAction } from '../hooks/usePendingAction';
import { usePlanView } from '../hooks/usePlanView';
import { usePlusAction } from '../hooks/usePlusAction';
import { formatRouteTitle } from '../locales/routeText';
import { selectNowMs, selectPermissions } from '../store/device/slice';
import { scheduleRoute } from '../store/scheduledRoutes/thunks';
import { selectSettings } from '../store/settings/slice';
import { getClockTime, getHourStartMs, getTimeOnDayMs } from '../utils/time';
import { showSuccessToast } from '../utils/toast';

/** The `query` parameter is Route Detail's. */
export function ScheduleScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { runAction } = usePlusAction();
  const { query } = params;
  const nowMs = useSelector(selectNowMs);
  const permissions = useSelector(selectPermissions);
  const { calendarEnabled } = useSelector(selectSettings);
  const [startMs, setStartMs] = useState(
    query.startMs > nowMs ? query.startMs : getHourStartMs(nowMs) + HOUR_MS,
  );
  const [isReminderOn, setIsReminderOn] = useState(true);
  const [isCalendarOn, setIsCalendarOn] = useState(calendarEnabled);
  const view = usePlanView(useMemo(() => ({ ...query, startMs }), [query, startMs]));
  const isPast = startMs <= nowMs;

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

  const footer = (
    <Button
      label={t('schedule.submit')}
      isBusy={isSubmitting}
      isDisabled={isPast}
      onPress={submitSchedule}
    />
  );
  return (
    <StackScreen
      title={t('schedule.title', { route: formatRouteTitle(view.selectedRoute) })}
      isModal
      footer={footer}
    >
      <ScrollContent>
        <RouteHeader view={view} />
        <Section title={t('schedule.when')}>
          <ListGroup>
            <DateTimeRow
              title={t('schedule.date')}
              mode="date"
              timeMs={startMs}
              minTimeMs={startOfDay(nowMs).getTime()}
              onChange={(dayMs) => setStartMs(getTimeOnDayMs(dayMs, getClockTime(startMs)))}
            />
            <DateTimeRow
              title={t('schedule.time')}
              mode="time"
              timeMs={startMs}
              onChange={(timeMs) => setStartMs(getTimeOnDayMs(startMs, getClockTime(timeMs)))}
            />
          </ListGroup>
          {isPast && <Banner icon="alert-circle" message={t('errors.pastTime')} />}
        </Section>
        <ListGroup>
          <GuardedToggleRow
            serviceName="notifications"
            icon="notifications-outline"
            title={t('schedule.reminder')}
            isOn={isReminderOn}
            onChange={setIsReminderOn}
          />
          <GuardedToggleRow
            serviceName="calendar"
            icon="calendar-outline"
            title={t('settings.calendarEnabled.title')}
            isOn={isCalendarOn}
            onChange={setIsCalendarOn}
          />
        </ListGroup>
        {isReminderOn && <ExactAlarmNotice />}
        <CleanerLaterSuggestions view={view} onSelect={setStartMs} />
      </ScrollContent>
    </StackScreen>
  );
}
