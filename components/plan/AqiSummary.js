import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePlanActions } from '../../hooks/usePlanActions';
import { selectCanDiscardChoice } from '../../store/plan/selectors';
import { LimitedWarning } from '../aqi/LimitedWarning';
import { RecommendationBanner } from '../aqi/RecommendationBanner';
import { MessageCard } from '../common/MessageCard';
import { Skeleton } from '../common/Skeleton';

function AqiFailureCard({ view: { routes, aqiFailureCause, isRetrying } }) {
  const { t } = useTranslation();
  const { refreshPlan, discardChoice } = usePlanActions();
  const canDiscardChoice = useSelector(selectCanDiscardChoice);
  const cause = t(`plan.aqiUnavailableMessage.${aqiFailureCause}`);
  return (
    <MessageCard
      icon="cloud-offline-outline"
      title={t('plan.aqiUnavailableTitle')}
      message={routes.length > 0 ? `${cause} ${t('plan.rankedWithoutAqi')}` : cause}
      actionLabel={t('common.retry')}
      isBusy={isRetrying}
      onAction={refreshPlan}
      secondaryLabel={canDiscardChoice && t('noRoutes.restoreLastPlan')}
      onSecondaryAction={discardChoice}
    />
  );
}

/** The activity recommendation with any warning about its data, or why there is none. */
export function AqiSummary({ view }) {
  const { t } = useTranslation();
  const { changeStartTime } = usePlanActions();
  if (view.aqiStatus === 'loading') return <Skeleton label={t('plan.loadingAqi')} height={56} />;
  if (view.aqiStatus === 'failed') return <AqiFailureCard view={view} />;
  const limitedRoute = view.routes.find(({ freshness }) => freshness.dataState === 'limited');
  return (
    <>
      <RecommendationBanner
        recommendation={view.activityRecommendation}
        onSelectHour={changeStartTime}
      />
      <LimitedWarning freshness={(limitedRoute ?? view).freshness} />
    </>
  );
}
