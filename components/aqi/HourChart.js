import clamp from 'lodash/clamp';
import max from 'lodash/max';
import min from 'lodash/min';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAqiColors } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

// The axis reaches at least the top of the Moderate band, so that clean air looks low.
const MIN_AXIS_MAX_AQI = 100;
const MIN_BAR_HEIGHT = 3;
const TICK_INTERVAL_HOURS = 6;
const TICK_SIZE = { width: 44, height: 14 };

const HourBar = memo(function HourBar({ hour, axisMaxAqi, plotHeight, isSelected }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { estAqi, category, isStartKnown, hourStartMs, isNow } = hour;
  const height = Math.max(MIN_BAR_HEIGHT, (estAqi / axisMaxAqi) * plotHeight);
  const valueStyle = { height, backgroundColor: getAqiColors(category, colors).fill };
  const hasTick = !isNow && new Date(hourStartMs).getHours() % TICK_INTERVAL_HOURS === 0;
  return (
    <View style={[styles.slot, { height: plotHeight }]}>
      <View style={[styles.bar, isStartKnown ? valueStyle : styles.unknownBar]} />
      {isSelected && <View style={styles.selection} />}
      {hasTick && (
        <AppText
          variant="tag"
          tone="textSecondary"
          isCentered
          allowFontScaling={false}
          style={styles.tick}
        >
          {formatter.formatHour(hourStartMs)}
        </AppText>
      )}
    </View>
  );
});

/**
 * One bar for each of `hours`, from `estimateHours`. A tap passes its hour to `onSelect`, as a
 * shortcut to the strip's full-size targets.
 */
export function HourChart({ hours, selectedHour, plotHeight = 56, onSelect }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const widthRef = useRef(0);
  const aqiValues = hours.filter(({ isStartKnown }) => isStartKnown).map(({ estAqi }) => estAqi);
  const maxAqi = max(aqiValues);
  const label =
    maxAqi === undefined
      ? t('hours.emptyChartLabel')
      : t('hours.chartLabel', { minAqi: min(aqiValues), maxAqi });

  function handleRelease({ nativeEvent: { locationX } }) {
    const index = Math.floor((locationX / widthRef.current) * hours.length);
    onSelect(hours[clamp(index, 0, hours.length - 1)]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => Boolean(onSelect)}
      onResponderRelease={handleRelease}
      style={styles.chart}
    >
      {hours.map((hour) => (
        <HourBar
          key={hour.isNow ? 'now' : hour.startMs}
          hour={hour}
          axisMaxAqi={max([MIN_AXIS_MAX_AQI, maxAqi])}
          plotHeight={plotHeight}
          isSelected={hour === selectedHour}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // `box-only` makes a touch's `locationX` relative to the chart, not to a bar.
    chart: {
      flexDirection: 'row',
      gap: 2,
      paddingBottom: TICK_SIZE.height + 1,
      pointerEvents: 'box-only',
    },
    slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    bar: { width: '100%', borderRadius: 2 },
    // Full height and hollow, so that a gap in the data does not look like clean air.
    unknownBar: { height: '100%', borderWidth: 1, borderColor: colors.inactive },
    selection: {
      position: 'absolute',
      inset: -2,
      borderRadius: 4,
      borderWidth: 1.5,
      borderColor: colors.accent,
    },
    tick: { position: 'absolute', bottom: -TICK_SIZE.height - 1, width: TICK_SIZE.width },
  });
