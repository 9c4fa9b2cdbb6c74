import { useTranslation } from 'react-i18next';

import { isPending } from '../../domain/scheduledRoutes';
import { usePlusAction } from '../../hooks/usePlusAction';
import { cancelScheduledRoute, deleteScheduledRoute } from '../../store/scheduledRoutes/thunks';
import { AppText } from '../common/AppText';
import { ListGroup, ListRow } from '../common/List';
import { ModalSheet } from '../common/ModalSheet';

/** Cancels or deletes a scheduled route. */
export function ScheduledRouteSheet({ item, onClose }) {
  const { t } = useTranslation();
  const { runAction } = usePlusAction();

  function applyAction(createThunk) {
    onClose();
    runAction(() => createThunk(item.id));
  }

  return (
    <ModalSheet title={item.title} onClose={onClose}>
      <ListGroup>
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
      <AppText variant="caption" tone="textSecondary">
        {t('schedule.removalNote')}
      </AppText>
    </ModalSheet>
  );
}
