import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AdviceLine } from './AdviceLine';
import { CleanerLaterRow } from './CleanerLaterRow';
import { NoRoutesCard } from './NoRoutesCard';
import { PlanFooter } from './PlanFooter';
import { RouteCard } from './RouteCard';
import { RouteHourTable } from './RouteHourTable';
import { listCleanerLaterHours } from '../../domain/hours';
import { usePlanActions } from '../../hooks/usePlanActions';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectCanDiscardChoice } from '../../store/plan/selectors';
import { LimitedWarning } from '../aqi/LimitedWarning';
import { Button } from '../common/Button';
import { LockedRow } from '../common/LockedRow';
import { MessageCard } from '../common/MessageCard';
import { Skeleton } from '../common/Skeleton';
import { Column } from '../common/Stack';

function AqiSummary({ view }) {
  const { t } = useTranslation();
  const { refreshPlan } = usePlanActions();
  if (view.aqiStatus === 'loading') return <Skeleton label={t('plan.loadingAqi')} height={44} />;
  if (view.aqiStatus === 'failed') {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        title={t('plan.aqiUnavailableTitle')}
        message={t(
          view.routes.length > 0 ? 'freshness.limitedCause.noData' : 'plan.aqiUnavailableMessage',
        )}
        actionLabel={t('common.retry')}
        onAction={refreshPlan}
      />
    );
  }
  const limitedRoute = view.routes.find(({ freshness }) => freshness.dataState === 'limited');
  return (
    <>
      <AdviceLine view={view} />
      <LimitedWarning freshness={(limitedRoute ?? view).freshness} />
    </>
  );
}

function RouteList({ view }) {
  const { t } = useTranslation();
  const { openRoute, changeSelection } = usePlanActions();
  const { routes, routeStatus, aqiStatus } = view;
  // Waiting for the air data too keeps the cards from reordering just after they appear.
  if (routeStatus === 'loading' || aqiStatus === 'loading') {
    return <Skeleton label={t('plan.loadingRoutes')} count={3} />;
  }
  // "Air data unavailable" already offers the Retry for both calls.
  if (routeStatus === 'failed' && aqiStatus === 'failed') return null;
  if (routes.length === 0) return <NoRoutesCard view={view} />;
  return routes.map((route) => (
    <RouteCard
      key={route.id}
      route={route}
      isSelected={route === view.selectedRoute}
      onOpen={() => openRoute(route)}
      onSelect={() => changeSelection({ routeId: route.id })}
    />
  ));
}

/** The advice, the ranked cards, the routes × hours table, and what Plus adds to them. */
export function PlanResults({ view, onTableLayout }) {
  const { t } = useTranslation();
  const { changeStartTime, changeSelection, discardChoice } = usePlanActions();
  const isPlus = useSelector(selectIsPlus);
  const canDiscardChoice = useSelector(selectCanDiscardChoice);
  const [cleanerLaterHour] = listCleanerLaterHours(view.forecastHours);
  const selectCleanerLaterHour = () => changeStartTime(cleanerLaterHour);

  return (
    <Column gap={11}>
      <AqiSummary view={view} />
      <RouteList view={view} />
      {view.routeStatus === 'failed' && canDiscardChoice && (
        <Button variant="plain" label={t('plan.restoreLastPlan')} onPress={discardChoice} />
      )}
      {view.hasTable && (
        <Column key={view.candidates[0].id} onLayout={onTableLayout}>
          <RouteHourTable view={view} onSelect={changeSelection} />
        </Column>
      )}
      {view.hasLockedRoute && <LockedRow label={t('plan.lockedRoute')} feature="fourthRoute" />}
      {cleanerLaterHour && isPlus && (
        <CleanerLaterRow
          hour={cleanerLaterHour}
          nowMs={view.nowMs}
          onPress={selectCleanerLaterHour}
        />
      )}
      {cleanerLaterHour && !isPlus && (
        <LockedRow
          label={t('plan.lockedCleanerLater')}
          feature="cleanerLater"
          onUnlock={selectCleanerLaterHour}
        />
      )}
      {[view.aqiStatus, view.routeStatus].includes('ready') && (
        <PlanFooter freshness={view.freshness} />
      )}
    </Column>
  );
}
