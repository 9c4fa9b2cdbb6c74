import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ScheduledRouteSheet } from './ScheduledRouteSheet';
import { isPending } from '../../domain/scheduledRoutes';
import { useFormatter } from '../../hooks/useFormatter';
import { joinFacts } from '../../locales/formatter';
import { selectNowMs } from '../../store/device/slice';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { openScheduledRoute } from '../../store/scheduledRoutes/openThunks';
import { selectScheduledRoutes } from '../../store/scheduledRoutes/slice';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { ListGroup, ListRow } from '../common/List';
import { LockedRow } from '../common/LockedRow';
import { Section } from '../common/Section';

const ICON_BY_STATUS = {
  scheduled: 'alarm-outline',
  done: 'checkmark-circle-outline',
  cancelled: 'close-circle-outline',
  expired: 'hourglass-outline',
};

function ScheduledRouteRow({ item, onEdit }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const nowMs = useSelector(selectNowMs);

  function openRoute() {
    const query = dispatch(openScheduledRoute(item.id));
    if (query) navigation.navigate('RouteDetail', { query });
  }

  return (
    <ListRow
      icon={ICON_BY_STATUS[item.status]}
      title={item.title}
      subtitle={joinFacts(
        t(`schedule.status.${item.status}`),
        formatter.formatDayAndTime(Date.parse(item.startAt), nowMs),
      )}
      isDisabled={!isPending(item)}
      onPress={isPending(item) ? openRoute : undefined}
      control={
        onEdit && (
          <IconButton
            label={t('schedule.optionsLabel', { title: item.title })}
            icon="ellipsis-horizontal"
            onPress={onEdit}
          />
        )
      }
    />
  );
}

/** Pending routes, soonest first, then finished ones. The list is read-only without Plus. */
export function ScheduledRouteList() {
  const { t } = useTranslation();
  const isPlus = useSelector(selectIsPlus);
  const [pendingItems, finishedItems] = partition(useSelector(selectScheduledRoutes), isPending);
  const items = [...orderBy(pendingItems, 'startAt'), ...orderBy(finishedItems, 'startAt', 'desc')];
  const [editedItem, setEditedItem] = useState(null);
  const isEmpty = items.length === 0;

  return (
    <Section title={t('schedule.listTitle')}>
      {!isEmpty && (
        <ListGroup>
          {items.map((item) => (
            <ScheduledRouteRow
              key={item.id}
              item={item}
              onEdit={isPlus ? () => setEditedItem(item) : null}
            />
          ))}
        </ListGroup>
      )}
      {isPlus && isEmpty && (
        <Card>
          <AppText tone="textSecondary">{t('schedule.empty')}</AppText>
        </Card>
      )}
      {!isPlus && (
        <LockedRow
          label={t(isEmpty ? 'schedule.locked' : 'schedule.readOnly')}
          feature="manageSchedule"
        />
      )}
      {editedItem && <ScheduledRouteSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </Section>
  );
}
