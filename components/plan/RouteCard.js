import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RankBadge } from './RankBadge';
import { RouteThumbnail } from './RouteThumbnail';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useTheme';
import { formatCategory } from '../../locales/aqiText';
import {
  formatReason,
  formatRouteLabel,
  formatRouteSize,
  formatRouteTitle,
} from '../../locales/routeText';
import { AqiBadge } from '../aqi/AqiBadge';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { useFreshnessSheet } from '../aqi/FreshnessSheet';
import { TargetFitTag } from '../aqi/TargetFitTag';
import { AppText } from '../common/AppText';
import { createCardStyle } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

/** The card opens the route, and its thumbnail only selects it. */
export function RouteCard({ route, isSelected, onOpen, onSelect }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatter = useFormatter();
  const explainFreshness = useFreshnessSheet();
  const title = formatRouteTitle(route);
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
      <Row gap={4} style={styles.badges}>
        {route.badges.map((badge) => (
          <Tag
            key={badge}
            label={t(`route.badge.${badge}`)}
            variant={badge === 'bestChoice' ? 'filled' : 'tinted'}
            style={styles.badge}
          />
        ))}
      </Row>
      <Row gap={10}>
        <Touchable aria-label={selectLabel} onPress={onSelect}>
          <RouteThumbnail polyline={route.polyline} isSelected={isSelected} />
        </Touchable>
        <Column isFlexible>
          <Row gap={6}>
            <RankBadge rank={route.rank} isSelected={isSelected} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
          </Row>
          <Row canWrap>
            <AppText variant="caption" tone="textSecondary" style={styles.size}>
              {formatRouteSize(route, formatter)}
            </AppText>
            <Row gap={6} justify="flex-end" style={styles.aqi}>
              <AppText variant="footnoteStrong" style={styles.category}>
                {formatCategory(route.category)}
              </AppText>
              <AqiBadge estAqi={route.estAqi} size="medium" caption={t('aqi.unit')} />
            </Row>
          </Row>
          <Row gap={5} canWrap style={styles.tags}>
            <TargetFitTag targetFit={route.targetFit} />
            <FreshnessChip freshness={route.freshness} />
          </Row>
        </Column>
      </Row>
      <AppText variant="caption">{formatReason(route.reason, formatter)}</AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      ...createCardStyle(colors),
      gap: 3,
      paddingHorizontal: 10,
      paddingTop: 10,
      paddingBottom: 7,
    },
    selected: { borderColor: colors.accent, boxShadow: `0 0 0 0.5px ${colors.accent}` },
    badges: { position: 'absolute', top: -8, left: 10 },
    badge: { paddingVertical: 1 },
    title: { flex: 1 },
    size: { marginRight: 6 },
    aqi: { flexGrow: 1, flexShrink: 1 },
    category: { flexShrink: 1 },
    tags: { marginTop: 1 },
  });
