import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { formatDeparture } from '../../locales/adviceText';
import { formatPollutant } from '../../locales/aqiText';
import { formatRouteSize, listWarningTags } from '../../locales/routeText';
import { AqiHeadline } from '../aqi/AqiHeadline';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { LimitedWarning } from '../aqi/LimitedWarning';
import { RecommendationBanner } from '../aqi/RecommendationBanner';
import { TargetFitTag } from '../aqi/TargetFitTag';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { Tag } from '../common/Tag';

/** The facts of the selected route's card, and the activity recommendation. */
export function RouteHeader({ view, onSelectHour }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { selectedRoute: route, activityRecommendation } = view;
  const { isStartKnown, isWorsening, peakAqi, peakMs } = activityRecommendation;
  return (
    <Column gap={10}>
      <AqiHeadline
        estAqi={route.estAqi}
        isUncertain={!isStartKnown}
        overline={formatDeparture(view, formatter)}
        detail={formatPollutant(route.estimate)}
      />
      <AppText variant="bodyStrong" aria-label={formatRouteSize(route, formatter, 'spoken')}>
        {formatRouteSize(route, formatter)}
      </AppText>
      <Row gap={6} canWrap>
        {isWorsening && (
          <Tag
            icon="trending-up"
            label={t('detail.peak', { aqi: peakAqi, time: formatter.formatTime(peakMs) })}
          />
        )}
        <TargetFitTag targetFit={route.targetFit} />
        <FreshnessChip freshness={route.freshness} />
        {listWarningTags(route.warnings, formatter).map((tag) => (
          <Tag key={tag.icon} {...tag} variant="inverted" />
        ))}
      </Row>
      <RecommendationBanner recommendation={activityRecommendation} onSelectHour={onSelectHour} />
      <LimitedWarning freshness={route.freshness} />
    </Column>
  );
}
