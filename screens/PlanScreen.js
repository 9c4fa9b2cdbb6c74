import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TabScreen } from '../components/common/Screen';
import { DesktopBlockCard } from '../components/paywall/DesktopBlockCard';
import { NoPlaceCard } from '../components/places/NoPlaceCard';
import { PlanLayout } from '../components/plan/PlanLayout';
import { selectIsPlanningBlocked } from '../store/entitlement/selectors';
import { selectPlanQuery } from '../store/plan/selectors';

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
