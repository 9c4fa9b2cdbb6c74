import { useTranslation } from 'react-i18next';

import { AqiSummary } from './AqiSummary';
import { CleanerLaterRow } from './CleanerLaterRow';
import { NoRoutesCard } from './NoRoutesCard';
import { PlanFooter } from './PlanFooter';
import { RouteHourTable } from './RouteHourTable';
import { RouteList, RouteListHeader } from './RouteList';
import { SetWindowRow } from './SetWindowRow';
import { LockedRow } from '../common/LockedRow';
import { Skeleton } from '../common/Skeleton';
import { Column } from '../common/Stack';

const GAP = 9;
const VISIBLE_CARD_COUNT = 3;

/**
 * The activity recommendation, the ranked cards, the routes × hours table, and what Plus adds.
 * `onSectionLayout` receives a section's name ('summary', 'cards' or 'table') and its height.
 * 'cards' includes 'summary', and 'table' the fourth card.
 */
export function PlanResults({ view, isTableVisible = true, onSectionLayout }) {
  const { t } = useTranslation();
  const { selectedRoute, routeStatus, aqiStatus } = view;
  // Waiting for the air data too keeps the cards from reordering just after they appear.
  const isLoading = routeStatus === 'loading' || aqiStatus === 'loading';
  const routes = isLoading ? [] : view.routes;
  // "Air data unavailable" already offers the Retry for both calls.
  const haveBothFailed = routeStatus === 'failed' && aqiStatus === 'failed';

  function getSectionProps(sectionName) {
    return {
      gap: GAP,
      onLayout: ({ nativeEvent: { layout } }) => onSectionLayout?.(sectionName, layout.height),
    };
  }

  return (
    <Column gap={GAP}>
      <Column {...getSectionProps('cards')}>
        <Column {...getSectionProps('summary')}>
          {!isLoading && routes.length === 0 && !haveBothFailed && <NoRoutesCard view={view} />}
          <AqiSummary view={view} />
        </Column>
        {isLoading && <Skeleton label={t('plan.loadingRoutes')} count={VISIBLE_CARD_COUNT} />}
        {routes.length > 0 && <RouteListHeader view={view} />}
        <RouteList routes={routes.slice(0, VISIBLE_CARD_COUNT)} selectedRoute={selectedRoute} />
      </Column>
      {routes.length > 0 && (
        <Column {...getSectionProps('table')}>
          <RouteList routes={routes.slice(VISIBLE_CARD_COUNT)} selectedRoute={selectedRoute} />
          {view.hasTable && isTableVisible && <RouteHourTable view={view} />}
        </Column>
      )}
      {view.hasLockedRoute && <LockedRow label={t('plan.lockedRoute')} feature="fourthRoute" />}
      <CleanerLaterRow view={view} />
      {aqiStatus === 'ready' && <SetWindowRow />}
      {[aqiStatus, routeStatus].includes('ready') && <PlanFooter freshness={view.freshness} />}
    </Column>
  );
}
