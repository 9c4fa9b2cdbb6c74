import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../components/common/Button';
import { TabScreen } from '../components/common/Screen';
import { ScheduledRouteList } from '../components/schedule/ScheduledRouteList';
import { SummaryList } from '../components/today/SummaryList';
import { useFormatter } from '../hooks/useFormatter';
import { usePendingAction } from '../hooks/usePendingAction';
import { usePlusAction } from '../hooks/usePlusAction';
import { selectNowMs } from '../store/device/slice';
import { refreshSummaries } from '../store/refresh';
import { selectLastRefreshedAt, selectSummaryPlaces } from '../store/summaries/selectors';

export function TodayScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { runAction } = usePlusAction();
  const nowMs = useSelector(selectNowMs);
  const lastRefreshedAt = useSelector(selectLastRefreshedAt);
  const canRefresh = useSelector(selectSummaryPlaces).length > 0;
  const [refreshAll, isRefreshing] = usePendingAction(() => runAction(refreshSummaries));
  const lastRefresh = lastRefreshedAt
    ? t('today.lastRefresh', {
        time: formatter.formatTimePhrase(Date.parse(lastRefreshedAt), nowMs),
      })
    : t('today.neverRefreshed');

  return (
    <TabScreen
      title={t('tabs.Today')}
      subtitle={canRefresh && lastRefresh}
      action={
        canRefresh && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.refresh')}
            isBusy={isRefreshing}
            onPress={refreshAll}
          />
        )
      }
      onRefresh={refreshAll}
    >
      <SummaryList />
      <ScheduledRouteList />
    </TabScreen>
  );
}
