import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useFormatter } from '../../hooks/useFormatter';
import {
  createPlanQuery,
  getStartMs,
  getStartName,
  hasUpcomingReminder,
  isPending,
} from '../../domain/scheduledRoutes';
import { joinFacts, joinLabel } from '../../locales/formatter';
import { selectNowMs, selectPermissions } from '../../store/device/slice';
import { selectPlanView } from '../../store/plan/viewSelectors';
import { openScheduledRoute } from '../../store/scheduledRoutes/openThunks';
import { RecommendationBanner } from '../aqi/RecommendationBanner';
import { IconButton } from '../common/Button';
import { ListRow } from '../common/List';

const ICON_BY_STATUS = {
  scheduled: 'alarm-outline',
  done: 'checkmark-circle-outline',
  cancelled: 'close-circle-outline',
  expired: 'hourglass-outline',
};

/** Returns a key under `schedule.facts`, or null. Only a pending item says what it lacks. */
function getReminderFact(item, { nowMs, permissions }) {
  if (hasUpcomingReminder(item, nowMs)) {
    return permissions.notifications === 'granted' ? 'reminder' : 'reminderBlocked';
  }
  return isPending(item) && !item.reminderId ? 'noReminder' : null;
}

function getEventFact(item) {
  if (item.calendarEventId) return 'event';
  return isPending(item) ? 'noEvent' : null;
}

/** A pending item's activity recommendation if that is a warning, else null. */
function selectWarning(state, item) {
  if (!isPending(item) || !item.route) return null;
  const { activityRecommendation } = selectPlanView(state, createPlanQuery(item));
  return ['reduceEffort', 'stayIndoors'].includes(activityRecommendation.code)
    ? activityRecommendation
    : null;
}

export function ScheduledRouteRow({ item, onOpenOptions }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const nowMs = useSelector(selectNowMs);
  const permissions = useSelector(selectPermissions);
  const warning = useSelector((state) => selectWarning(state, item));
  const factKeys = [getReminderFact(item, { nowMs, permissions }), getEventFact(item)];
  const lines = [
    joinFacts(
      t(`schedule.status.${item.status}`),
      formatter.formatDayAndTime(getStartMs(item), nowMs),
    ),
    joinFacts(getStartName(item), ...factKeys.map((key) => key && t(`schedule.facts.${key}`))),
  ];

  function openRoute() {
    navigation.navigate('RouteDetail', { query: dispatch(openScheduledRoute(item.id)) });
  }

  return (
    <>
      <ListRow
        icon={ICON_BY_STATUS[item.status]}
        title={item.title}
        subtitle={lines.join('\n')}
        label={joinLabel(item.title, ...lines)}
        onPress={item.route && openRoute}
        control={
          onOpenOptions && (
            <IconButton
              label={t('schedule.optionsLabel', { title: item.title })}
              icon="ellipsis-horizontal"
              onPress={onOpenOptions}
            />
          )
        }
      />
      {warning && (
        <View style={styles.warning}>
          <RecommendationBanner recommendation={warning} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ warning: { paddingHorizontal: 8, paddingBottom: 8 } });
