import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getStartMs } from '../../domain/scheduledRoutes';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlusAction } from '../../hooks/usePlusAction';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { shareGpx } from '../../store/plan/exportThunks';
import { selectNearestPendingItem } from '../../store/scheduledRoutes/selectors';
import { scheduleRoute } from '../../store/scheduledRoutes/thunks';
import { selectSettings } from '../../store/settings/slice';
import { showSuccessToast } from '../../utils/toast';
import { ListGroup, ListRow } from '../common/List';
import { PermissionToggleRow } from '../settings/PermissionToggleRow';
import { StartWalkRow } from '../walk/StartWalkRow';

/** Share GPX and the Plus actions. A scheduled route offers a change in place of Remind me. */
export function RouteActions({ view, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { runAction, runWithPlus } = usePlusAction();
  const isPlus = useSelector(selectIsPlus);
  const { isWatchPaired } = useSelector(selectSettings);
  const { selectedRoute: route, place, startMs, nowMs, isNow } = view;
  const pendingItem = useSelector((state) =>
    selectNearestPendingItem(state, { routeId: route.id, startMs }),
  );

  function openSchedule(scheduledRouteId) {
    navigation.navigate('Schedule', { query, scheduledRouteId });
  }

  async function setReminder() {
    const options = { place, route, startMs, hasReminder: true, hasCalendarEvent: false };
    if (await runAction(() => scheduleRoute(options))) {
      showSuccessToast(
        t('schedule.reminderSet', { time: formatter.formatTimePhrase(startMs, nowMs) }),
      );
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon="share-outline"
        title={t('detail.shareGpx')}
        subtitle={t('detail.shareGpxDetail')}
        onPress={() => runAction(() => shareGpx(route))}
      />
      {pendingItem && (
        <ListRow
          icon="create-outline"
          title={t('schedule.change')}
          subtitle={formatter.formatDayAndTime(getStartMs(pendingItem), nowMs)}
          hasPlusTag={!isPlus}
          onPress={() => runWithPlus('manageSchedule', () => openSchedule(pendingItem.id))}
        />
      )}
      <ListRow
        icon="calendar-outline"
        title={t(pendingItem ? 'schedule.addAnother' : 'schedule.add')}
        hasPlusTag={!isPlus}
        onPress={() => runWithPlus('schedule', openSchedule)}
      />
      {!pendingItem && (
        <ListRow
          icon="notifications-outline"
          title={t('schedule.remindMe')}
          subtitle={isNow ? null : formatter.formatDayAndTime(startMs, nowMs)}
          hasPlusTag={!isPlus}
          onPress={() => runWithPlus('reminder', isNow ? openSchedule : setReminder)}
        />
      )}
      <StartWalkRow view={view} query={query} />
      {isPlus && !isWatchPaired && <PermissionToggleRow settingName="isWatchPaired" />}
    </ListGroup>
  );
}
