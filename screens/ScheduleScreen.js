import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { ListGroup } from '../components/common/List';
import { ScrollContent, StackScreen } from '../components/common/Screen';
import { RouteHeader } from '../components/route/RouteHeader';
import { CleanerLaterSuggestions } from '../components/schedule/CleanerLaterSuggestions';
import { ExactAlarmNotice } from '../components/schedule/ExactAlarmNotice';
import { StartTimeSection } from '../components/schedule/StartTimeSection';
import { GuardedToggleRow } from '../components/settings/GuardedToggleRow';
import { useScheduleForm } from '../hooks/useScheduleForm';
import { formatRouteTitle } from '../locales/routeText';

/** Takes Route Detail's `query` and, to change a scheduled route, its `scheduledRouteId`. */
export function ScheduleScreen({ route: { params } }) {
  const { t } = useTranslation();
  const form = useScheduleForm(params);
  const { view } = form;
  const footer = (
    <Button
      label={t(params.scheduledRouteId ? 'schedule.submitChange' : 'schedule.submit')}
      isBusy={form.isSubmitting}
      isDisabled={form.isPast}
      onPress={form.submitSchedule}
    />
  );
  return (
    <StackScreen
      title={t('schedule.title', { route: formatRouteTitle(view.selectedRoute) })}
      isModal
      footer={footer}
    >
      <ScrollContent>
        <RouteHeader view={view} onSelectHour={(hour) => form.setStartMs(hour.startMs)} />
        <StartTimeSection
          startMs={form.startMs}
          nowMs={view.nowMs}
          isPast={form.isPast}
          onChange={form.setStartMs}
        />
        <ListGroup>
          <GuardedToggleRow
            serviceName="notifications"
            icon="notifications-outline"
            title={t('schedule.reminder')}
            isOn={form.isReminderOn}
            onChange={form.setIsReminderOn}
          />
          <GuardedToggleRow
            serviceName="calendar"
            icon="calendar-outline"
            title={t('settings.calendarEnabled.title')}
            isOn={form.isCalendarOn}
            onChange={form.setIsCalendarOn}
          />
        </ListGroup>
        {form.isReminderOn && <ExactAlarmNotice />}
        <CleanerLaterSuggestions view={view} onSelect={form.setStartMs} />
      </ScrollContent>
    </StackScreen>
  );
}
