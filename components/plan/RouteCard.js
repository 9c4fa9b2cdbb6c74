import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RankBadge } from './RankBadge';
import { RouteThumbnail } from './RouteThumbnail';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useTheme';
import { formatCategory } from '../../locales/aqiText';
import {
  formatDetour,
  formatMainRoadTime,
  formatReason,
  formatRouteLabel,
  formatRouteSize,
  formatRouteTitle,
  listWarningTags,
} from '../../locales/routeText';
import { AqiBadge } from '../aqi/AqiBadge';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { useFreshnessSheet } from '../aqi/FreshnessSheet';
import { PlainTag } from '../aqi/PlainTag';
import { TargetFitTag } from '../aqi/TargetFitTag';
import { AppText } from '../common/AppText';
import { createCardStyle } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

function CardDetails({ route }) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const detour = formatDetour(route);
  const mainRoadTime = formatMainRoadTime(route);
  const warningTags = listWarningTags(route.warnings, formatter);
  return (
    <>
      <AppText testID="reason" variant="caption">
        {formatReason(route.reason, formatter)}
      </AppText>
      {detour && <AppText variant="caption">{detour}</AppText>}
      <Row canWrap style={styles.facts}>
        {mainRoadTime && <PlainTag label={mainRoadTime} />}
        <TargetFitTag targetFit={route.targetFit} isPlain />
        <FreshnessChip freshness={route.freshness} isPlain />
      </Row>
      {warningTags.length > 0 && (
        <Row gap={4} canWrap style={styles.warnings}>
          {warningTags.map((tag) => (
            <Tag key={tag.icon} {...tag} variant="inverted" />
          ))}
        </Row>
      )}
    </>
  );
}

/** The card opens the route, and its thumbnail only selects it. */
export function RouteCard({ route, isSelected, onOpen, onSelect }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatter = useFormatter();
  const explainFreshness = useFreshnessSheet();
  const title = formatRouteTitle(route);
  const isUncertain = !route.activity.isStartKnown;
  const selectLabel = t('plan.showOnMap', { title });

  // VoiceOver cannot focus the buttons inside the card, so it offers them as actions.
  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'select') onSelect();
    if (actionName === 'explain') explainFreshness(route.freshness);
  }

  return (
    <Touchable
      role="link"
      aria-label={formatRouteLabel(route, formatter)}
      aria-selected={isSelected}
      accessibilityActions={[
        { name: 'select', label: selectLabel },
        { name: 'explain', label: t('freshness.explain') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onOpen}
      style={[styles.card, isSelected && styles.selected]}
    >
      {route.isBestChoice && (
        <Tag label={t('route.bestChoice')} variant="filled" style={styles.badge} />
      )}
      <Row gap={8} style={styles.summary}>
        <Touchable aria-label={selectLabel} onPress={onSelect}>
          <RouteThumbnail
            polyline={route.polyline}
            isSelected={isSelected}
            size={MIN_TARGET_SIZE}
          />
          <View style={styles.rank}>
            <RankBadge rank={route.rank} isSelected={isSelected} />
          </View>
        </Touchable>
        <Column gap={1} isFlexible>
          <Row gap={6}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <AqiBadge
              estAqi={route.estAqi}
              isUncertain={isUncertain}
              size="medium"
              caption={t('aqi.unit')}
            />
          </Row>
          <Row justify="space-between" canWrap style={styles.facts}>
            <AppText variant="caption" tone="textSecondary">
              {formatRouteSize(route, formatter)}
            </AppText>
            <AppText variant="footnoteStrong">
              {formatCategory(route.category, { isUncertain, isShort: true })}
            </AppText>
          </Row>
        </Column>
      </Row>
      <CardDetails route={route} />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { ...createCardStyle(colors), paddingHorizontal: 10, paddingTop: 8, paddingBottom: 6 },
    selected: { borderColor: colors.accent, boxShadow: `0 0 0 0.5px ${colors.accent}` },
    // It straddles the card's top edge, and pushes the title down when its text is larger.
    badge: { alignSelf: 'flex-start', marginTop: -16, marginLeft: 52, paddingVertical: 1 },
    rank: { position: 'absolute', top: -4, left: -5 },
    summary: { marginBottom: 2 },
    title: { flex: 1 },
    facts: { columnGap: 8 },
    warnings: { marginTop: 3, marginBottom: 2 },
  });
