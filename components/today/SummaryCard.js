import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SummaryRouteLink } from './SummaryRouteLink';
import { useFormatter } from '../../hooks/useFormatter';
import { selectStoredSummary, selectSummaryPlanView } from '../../store/summaries/selectors';
import { AqiHeadline } from '../aqi/AqiHeadline';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { HourChart } from '../aqi/HourChart';
import { RecommendationBanner } from '../aqi/RecommendationBanner';
import { TimeZoneNote } from '../aqi/TimeZoneNote';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MessageCard } from '../common/MessageCard';
import { Skeleton } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';

const CHART_HEIGHT = 44;

/** A start is called the best only if it may be recommended, and unknown air gets no category. */
function StartHeadline({ view: { estAqi, startMs, isNow, activityRecommendation } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (activityRecommendation.code === 'unknown') return null;
  const key = activityRecommendation.isRecommendable ? 'bestStart' : 'otherStart';
  const overline = t(`today.${key}.${isNow ? 'now' : 'later'}`, {
    time: formatter.formatTime(startMs),
  });
  return <AqiHeadline estAqi={estAqi} overline={overline} />;
}

function getNoRouteKey({ routeStatus, notFound }) {
  if (routeStatus !== 'ready') return routeStatus;
  return notFound?.reason === 'no-coverage' ? 'noCoverage' : 'notFound';
}

function RefreshTime({ view: { place, nowMs } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const refreshedAt = useSelector((state) => selectStoredSummary(state, place)?.refreshedAt);
  return (
    <AppText variant="footnote" tone="textSecondary">
      {refreshedAt
        ? t('today.refreshed', { time: formatter.formatTimePhrase(Date.parse(refreshedAt), nowMs) })
        : t('today.notRefreshed')}
    </AppText>
  );
}

/** The daily summary of `place` for the next window. */
export function SummaryCard({ place }) {
  const { t } = useTranslation();
  const view = useSelector((state) => selectSummaryPlanView(state, place));

  if (view.aqiStatus === 'loading') return <Skeleton label={t('today.preparing')} />;
  if (view.aqiStatus === 'failed') {
    const message = t(`today.failed.${view.aqiFailureCause}`);
    return <MessageCard icon="cloud-offline-outline" title={place.name} message={message} />;
  }
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {place.name}
      </AppText>
      <RecommendationBanner recommendation={view.activityRecommendation} />
      <StartHeadline view={view} />
      {view.selectedRoute ? (
        <SummaryRouteLink view={view} />
      ) : (
        <AppText tone="textSecondary">{t(`today.noRoute.${getNoRouteKey(view)}`)}</AppText>
      )}
      <Column gap={6}>
        <AppText variant="caption" tone="textSecondary">
          {t('today.nextHours')}
        </AppText>
        <HourChart
          hours={view.visibleHours}
          selectedHour={view.selectedHour}
          plotHeight={CHART_HEIGHT}
        />
        <TimeZoneNote placeTime={view.placeTime} />
      </Column>
      <Row gap={8} justify="space-between" canWrap>
        <FreshnessChip freshness={view.freshness} />
        <RefreshTime view={view} />
      </Row>
    </Card>
  );
}
