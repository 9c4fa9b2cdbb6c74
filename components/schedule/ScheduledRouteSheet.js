import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { isPending } from '../../domain/scheduledRoutes';
import { usePlusAction } from '../../hooks/usePlusAction';
import { selectPermissions } from '../../store/device/slice';
import { recoverPermission } from '../../store/device/thunks';
import { openScheduledRoute } from '../../store/scheduledRoutes/openThunks';
import { cancelScheduledRoute, deleteScheduledRoute } from '../../store/scheduledRoutes/thunks';
import { AppText } from '../common/AppText';
import { ListGroup, ListRow } from '../common/List';
import { ModalSheet } from '../common/ModalSheet';

/** Changes, cancels or deletes a scheduled route. */
export function ScheduledRouteSheet({ item, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { runAction } = usePlusAction();
  const permissions = useSelector(selectPermissions);
  const willEventRemain = item.calendarEventId !== null && permissions.calendar !== 'granted';

  function openSchedule() {
    onClose();
    const query = dispatch(openScheduledRoute(item.id));
    navigation.navigate('Schedule', { query, scheduledRouteId: item.id });
  }

  function applyAction(createThunk) {
    onClose();
    runAction(() => createThunk(item.id));
  }

  return (
    <ModalSheet title={item.title} onClose={onClose}>
      <ListGroup>
        {isPending(item) && item.route && (
          <ListRow icon="create-outline" title={t('schedule.change')} onPress={openSchedule} />
        )}
        {isPending(item) && (
          <ListRow
            icon="close-circle-outline"
            title={t('schedule.cancel')}
            onPress={() => applyAction(cancelScheduledRoute)}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('common.delete')}
          onPress={() => applyAction(deleteScheduledRoute)}
        />
      </ListGroup>
      {willEventRemain ? (
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            title={t('schedule.allowCalendar')}
            subtitle={t('schedule.eventRemainsNote')}
            onPress={() => dispatch(recoverPermission('calendar'))}
          />
        </ListGroup>
      ) : (
        <AppText variant="caption" tone="textSecondary">
          {t('schedule.removalNote')}
        </AppText>
      )}
    </ModalSheet>
  );
}
