import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { TabScreen } from '../components/common/Screen';
import { DesktopBlockCard } from '../components/paywall/DesktopBlockCard';
import { NoPlaceCard } from '../components/places/NoPlaceCard';
import { PlanSheetLayout } from '../components/plan/PlanSheetLayout';
import { PlanWideLayout } from '../components/plan/PlanWideLayout';
import { usePlanView } from '../hooks/usePlanView';
import { selectCanUseWideLayout, selectIsPlanningBlocked } from '../store/entitlement/selectors';
import { selectPlanQuery } from '../store/plan/selectors';

const MIN_WIDE_LAYOUT_WIDTH = 700;

function PlanLayout({ query }) {
  const view = usePlanView(query);
  const { width } = useWindowDimensions();
  const isWide = useSelector(selectCanUseWideLayout) && width >= MIN_WIDE_LAYOUT_WIDTH;
  return isWide ? <PlanWideLayout view={view} /> : <PlanSheetLayout view={view} />;
}

export function PlanScreen() {
  const { t } = useTranslation();
  const isBlocked = useSelector(selectIsPlanningBlocked);
  const query = useSelector(selectPlanQuery);
  if (query && !isBlocked) return <PlanLayout query={query} />;
  return (
    <TabScreen title={t('tabs.Plan')}>
      {isBlocked ? <DesktopBlockCard /> : <NoPlaceCard />}
    </TabScreen>
  );
}
