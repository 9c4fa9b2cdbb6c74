import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, GUTTER } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanActions } from '../../hooks/usePlanActions';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { useStyles } from '../../hooks/useTheme';
import { formatDeparture } from '../../locales/adviceText';
import { joinFacts } from '../../locales/formatter';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { HourChart } from '../aqi/HourChart';
import { HourStrip } from '../aqi/HourStrip';
import { TimeZoneNote } from '../aqi/TimeZoneNote';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

/**
 * The start time and the next 24 hours, with `accessory` beside their chart. It extends behind the
 * tab bar, and shows only that part when there is no air data.
 */
export function PinnedHours({ view, accessory }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { changeStartTime } = usePlanActions();
  const { occupiedHeight } = useTabBarLayout();
  const { selectedRoute, visibleHours, selectedHour } = view;
  const routeName = selectedRoute && t('plan.routeNumber', { rank: selectedRoute.rank });
  if (view.aqiStatus === 'failed') return <View style={{ height: occupiedHeight }} />;
  return (
    <View style={[styles.panel, { paddingBottom: occupiedHeight + 2 }]}>
      <Row gap={12} style={styles.header}>
        <Column gap={3} isFlexible>
          <Row justify="space-between" canWrap>
            <AppText variant="footnoteStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {joinFacts(formatDeparture(view, formatter), routeName)}
            </AppText>
            {/* With routes, each card shows the data state. */}
            {!selectedRoute && view.aqiStatus === 'ready' && (
              <FreshnessChip freshness={view.freshness} isPlain />
            )}
          </Row>
          <TimeZoneNote placeTime={view.placeTime} />
          <HourChart
            hours={visibleHours}
            selectedHour={selectedHour}
            plotHeight={20}
            onSelect={changeStartTime}
          />
        </Column>
        {accessory}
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
    header: { paddingTop: 5, paddingHorizontal: GUTTER },
  });
