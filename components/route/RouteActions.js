import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getIneligibilityReason, WALK_DISTANCE_LIMIT_M } from '../../domain/walkEligibility';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlusAction } from '../../hooks/usePlusAction';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectGuidedWalk } from '../../store/guidedWalk/slice';
import { startGuidedWalk } from '../../store/guidedWalk/thunks';
import { shareGpx } from '../../store/plan/exportThunks';
import { scheduleRoute } from '../../store/scheduledRoutes/thunks';
import { selectSettings } from '../../store/settings/slice';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { ListGroup, ListRow } from '../common/List';
import { PermissionToggleRow } from '../settings/PermissionToggleRow';

/** Share GPX and the three Plus actions. */
export function RouteActions({ view, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { runAction, runWithPlus } = usePlusAction();
  const isPlus = useSelector(selectIsPlus);
  const { isWatchPaired } = useSelector(selectSettings);
  const hasOpenWalk = useSelector((state) => Boolean(selectGuidedWalk(state)?.startedAt));
  const { selectedRoute: route, place, startMs, nowMs, isNow } = view;
  const startPhrase = formatter.formatTimePhrase(startMs, nowMs);
  const ineligibilityReason = getIneligibilityReason(route, nowMs);

  function openSchedule() {
    navigation.navigate('Schedule', { query });
  }

  async function setReminder() {
    const options = { place, route, startMs, hasReminder: true, hasCalendarEvent: false };
    if (await runAction(() => scheduleRoute(options))) {
      showSuccessToast(t('detail.reminderSet', { time: startPhrase }));
    }
  }

  async function startWalk() {
    // A reminder tap can open this screen above a walk.
    if (hasOpenWalk) {
      showErrorToast(t('walk.alreadyOpen'));
      navigation.popTo('GuidedWalk');
      return;
    }
    if (await runAction(() => startGuidedWalk(route))) navigation.navigate('GuidedWalk');
  }

  function getWalkSubtitle() {
    if (!ineligibilityReason) return isWatchPaired ? null : t('detail.needsWatch');
    const distance = formatter.formatCompactDistance(WALK_DISTANCE_LIMIT_M);
    return t(`detail.ineligible.${ineligibilityReason}`, { distance });
  }

  return (
    <ListGroup>
      <ListRow
        icon="share-outline"
        title={t('detail.shareGpx')}
        subtitle={t('detail.shareGpxDetail')}
        onPress={() => runAction(() => shareGpx(route))}
      />
      <ListRow
        icon="calendar-outline"
        title={t('detail.schedule')}
        isPlus
        onPress={() => runWithPlus('schedule', openSchedule)}
      />
      <ListRow
        icon="notifications-outline"
        title={t('detail.remindMe')}
        subtitle={isNow ? null : formatter.formatDayAndTime(startMs, nowMs)}
        isPlus
        onPress={() => runWithPlus('reminder', isNow ? openSchedule : setReminder)}
      />
      <ListRow
        icon="walk-outline"
        title={t('detail.startWalk')}
        subtitle={getWalkSubtitle()}
        isPlus
        isDisabled={ineligibilityReason !== null}
        onPress={startWalk}
      />
      {isPlus && !isWatchPaired && <PermissionToggleRow settingName="isWatchPaired" />}
    </ListGroup>
  );
}
