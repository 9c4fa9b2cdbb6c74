import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ScheduledRouteRow } from './ScheduledRouteRow';
import { ScheduledRouteSheet } from './ScheduledRouteSheet';
import { isPending } from '../../domain/scheduledRoutes';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectScheduledRouteViews } from '../../store/scheduledRoutes/selectors';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListGroup } from '../common/List';
import { LockedRow } from '../common/LockedRow';
import { Section } from '../common/Section';

/** Pending routes, soonest first, then finished ones. The list is read-only without Plus. */
export function ScheduledRouteList() {
  const { t } = useTranslation();
  const isPlus = useSelector(selectIsPlus);
  const [pendingItems, finishedItems] = partition(
    useSelector(selectScheduledRouteViews),
    isPending,
  );
  const items = [...pendingItems, ...finishedItems.reverse()];
  const [optionsItem, setOptionsItem] = useState(null);
  const isEmpty = items.length === 0;

  return (
    <Section title={t('schedule.listTitle')}>
      {!isEmpty && (
        <ListGroup>
          {items.map((item) => (
            <ScheduledRouteRow
              key={item.id}
              item={item}
              onOpenOptions={isPlus ? () => setOptionsItem(item) : null}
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
      {optionsItem && (
        <ScheduledRouteSheet item={optionsItem} onClose={() => setOptionsItem(null)} />
      )}
    </Section>
  );
}
