import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanActions } from '../../hooks/usePlanActions';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { useStyles } from '../../hooks/useTheme';
import { formatDeparture } from '../../locales/adviceText';
import { joinFacts } from '../../locales/formatter';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { HourStrip } from '../aqi/HourStrip';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';

/** The 24 h strip with its start time and data state. It extends behind the tab bar. */
export function PinnedHours({ view }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { changeStartTime } = usePlanActions();
  const { occupiedHeight } = useTabBarLayout();
  const { selectedRoute } = view;
  const routeName = selectedRoute && t('plan.routeNumber', { rank: selectedRoute.rank });
  return (
    <View style={[styles.panel, { paddingBottom: occupiedHeight + 2 }]}>
      <Row gap={8} style={styles.header}>
        <AppText variant="footnoteStrong" numberOfLines={1} style={styles.title}>
          {joinFacts(formatDeparture(view, formatter), routeName)}
        </AppText>
        {view.aqiStatus !== 'loading' && <FreshnessChip freshness={view.freshness} />}
      </Row>
      <HourStrip view={view} onSelect={changeStartTime} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    header: { minHeight: 28, paddingHorizontal: GUTTER },
    title: { flex: 1 },
  });
