import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { usePlusAction } from '../../hooks/usePlusAction';
import { joinLabel } from '../../locales/formatter';
import { formatRouteSize, formatRouteTitle } from '../../locales/routeText';
import { confirmCarriedOverPlace } from '../../store/plan/thunks';
import { AqiHeadline } from '../aqi/AqiHeadline';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { LimitedWarning } from '../aqi/LimitedWarning';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { RouteThumbnail } from '../plan/RouteThumbnail';

function BestRouteLink({ place, summary: { bestRoute, bestWindowStart } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { runAction } = usePlusAction();
  const title = formatRouteTitle(bestRoute);
  const size = formatRouteSize(bestRoute, formatter);

  function openRoute() {
    runAction(() => confirmCarriedOverPlace(place.id));
    const startMs = Date.parse(bestWindowStart);
    const query = { place, startMs, routeId: bestRoute.id, storedRoute: bestRoute };
    navigation.navigate('RouteDetail', { query });
  }

  return (
    <Touchable
      role="link"
      aria-label={joinLabel(t('today.bestRoute'), title, size)}
      onPress={openRoute}
      style={styles.route}
    >
      <RouteThumbnail polyline={bestRoute.polyline} />
      <Column isFlexible>
        <AppText variant="caption" tone="textSecondary">
          {t('today.bestRoute')}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {size}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

/** One place's daily summary. The props are an element of `selectSummaryViews`, and the time. */
export function SummaryCard({ place, summary, freshness, nowMs }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { estAqi, bestWindowStart, bestRoute, refreshedAt } = summary;
  const refreshText = refreshedAt
    ? t('today.refreshed', { time: formatter.formatTimePhrase(Date.parse(refreshedAt), nowMs) })
    : t('today.notRefreshed');
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {place.name}
      </AppText>
      <AqiHeadline
        estAqi={estAqi}
        overline={t('today.bestStart', { time: formatter.formatTime(Date.parse(bestWindowStart)) })}
      />
      {bestRoute ? (
        <BestRouteLink place={place} summary={summary} />
      ) : (
        <AppText tone="textSecondary">{t('today.airOnly')}</AppText>
      )}
      <LimitedWarning freshness={freshness} />
      <Row gap={8} justify="space-between" canWrap>
        <FreshnessChip freshness={freshness} />
        <AppText variant="footnote" tone="textSecondary">
          {refreshText}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: 22, paddingLeft: 8 },
});
