import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { formatDeparture } from '../../locales/adviceText';
import { AqiHeadline } from '../aqi/AqiHeadline';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { LimitedWarning } from '../aqi/LimitedWarning';
import { TargetFitTag } from '../aqi/TargetFitTag';
import { Column, Row } from '../common/Stack';
import { Tag } from '../common/Tag';

/** The selected route's estimate for the view's start time. */
export function RouteHeader({ view }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { estAqi, estimate, targetFit, freshness, hasStairs } = view.selectedRoute;
  const pollutant = estAqi === null ? null : estimate.dominantPollutant;
  return (
    <Column gap={12}>
      <AqiHeadline
        estAqi={estAqi}
        overline={formatDeparture(view, formatter)}
        detail={pollutant && t(`aqi.pollutant.${pollutant}`)}
      />
      <Row gap={6} canWrap>
        <TargetFitTag targetFit={targetFit} />
        <FreshnessChip freshness={freshness} />
        {hasStairs && <Tag icon="trending-up" label={t('route.hasStairs')} />}
      </Row>
      <LimitedWarning freshness={freshness} />
    </Column>
  );
}
