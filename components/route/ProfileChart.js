import max from 'lodash/max';
import min from 'lodash/min';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Polyline, Rect, Svg } from 'react-native-svg';

import { getAqiColors } from '../../constants/theme';
import { getAqiCategory } from '../../domain/aqi';
import { getElevationM } from '../../domain/elevation';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { joinLabel } from '../../locales/formatter';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

// In the SVG's own units, which are about one point each.
const PLOT = { width: 260, height: 96 };
const MAIN_ROAD_MARK = { gap: 3, height: 5 };
const MAX_SEPARATED_BAR_COUNT = 50;
const AQI_AXIS_STEP = 20;
// The height axis spans at least this much, so that a flat route looks flat.
const MIN_ELEVATION_SPAN_M = 50;
const ELEVATION_MARGIN_M = 5;

function getElevationAxis(elevationsM) {
  const minM = Math.floor(min(elevationsM) - ELEVATION_MARGIN_M);
  const maxM = Math.max(minM + MIN_ELEVATION_SPAN_M, max(elevationsM) + ELEVATION_MARGIN_M);
  return { minM, maxM };
}

function AxisLabels({ labels, ...columnProps }) {
  return (
    <Column {...columnProps}>
      {labels.map((label, index) => (
        <AppText key={index} variant="tag" tone="textSecondary">
          {label}
        </AppText>
      ))}
    </Column>
  );
}

function AqiBars({ segments, isUncertain, axisMaxAqi, getX }) {
  const { colors } = useTheme();
  const gap = segments.length <= MAX_SEPARATED_BAR_COUNT ? 1.5 : 0;
  return segments.map(({ startM, endM, estAqi }) => {
    // A gap in the data has full height, so that it does not look like clean air.
    const height = ((estAqi ?? axisMaxAqi) / axisMaxAqi) * PLOT.height;
    return (
      <Rect
        key={startM}
        x={getX(startM)}
        y={PLOT.height - height}
        width={Math.max(0, getX(endM - startM) - gap)}
        height={height}
        rx={gap}
        fill={
          isUncertain && estAqi !== null
            ? colors.inactive
            : getAqiColors(getAqiCategory(estAqi), colors).fill
        }
      />
    );
  });
}

function ElevationLine({ elevationsM, lengthM }) {
  const { colors } = useTheme();
  const { minM, maxM } = getElevationAxis(elevationsM);
  const points = range(0, PLOT.width + 1, 2).map((x) => {
    const elevationM = getElevationM(elevationsM, (x / PLOT.width) * lengthM);
    return [x, ((maxM - elevationM) / (maxM - minM)) * PLOT.height];
  });
  const lineProps = { points: points.join(' '), fill: 'none', strokeLinejoin: 'round' };
  return (
    <>
      <Polyline {...lineProps} stroke={colors.card} strokeWidth={4.5} />
      <Polyline {...lineProps} stroke={colors.accent} strokeWidth={2} />
    </>
  );
}

/**
 * AQI as one bar per segment, height as a line, and main roads as marks along the distance axis.
 * The AQI axis starts at 0, so that a small difference looks small.
 */
export function ProfileChart({ analysis: { segments, mainRoadRanges, isUncertain }, elevationsM }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatHeight, formatCompactDistance } = useFormatter();
  const aqiValues = segments.map(({ estAqi }) => estAqi).filter((estAqi) => estAqi !== null);
  const axisMaxAqi = Math.ceil(Math.max(1, ...aqiValues) / AQI_AXIS_STEP) * AQI_AXIS_STEP;
  const elevationAxis = elevationsM && getElevationAxis(elevationsM);
  const lengthM = segments.at(-1).endM;
  const getX = (offsetM) => (offsetM / lengthM) * PLOT.width;
  const svgHeight = PLOT.height + MAIN_ROAD_MARK.gap + MAIN_ROAD_MARK.height;
  const label = joinLabel(
    t('detail.chartLabel'),
    aqiValues.length > 0 &&
      t('detail.chartAqi', { minAqi: min(aqiValues), maxAqi: max(aqiValues) }),
    elevationsM &&
      t('detail.chartElevation', {
        minHeight: formatHeight(min(elevationsM)),
        maxHeight: formatHeight(max(elevationsM)),
      }),
  );

  return (
    <Row accessible role="img" aria-label={label} gap={6} align="flex-start">
      {aqiValues.length > 0 && (
        <AxisLabels
          labels={[axisMaxAqi, axisMaxAqi / 2, 0]}
          align="flex-end"
          style={styles.valueAxis}
        />
      )}
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={svgHeight}
          viewBox={`0 0 ${PLOT.width} ${svgHeight}`}
          preserveAspectRatio="none"
        >
          <AqiBars
            segments={segments}
            isUncertain={isUncertain}
            axisMaxAqi={axisMaxAqi}
            getX={getX}
          />
          {elevationsM && <ElevationLine elevationsM={elevationsM} lengthM={lengthM} />}
          {mainRoadRanges.map(({ startM, endM }) => (
            <Rect
              key={startM}
              x={getX(startM)}
              y={PLOT.height + MAIN_ROAD_MARK.gap}
              width={getX(endM - startM)}
              height={MAIN_ROAD_MARK.height}
              fill={colors.text}
            />
          ))}
        </Svg>
        <AxisLabels
          labels={[0, lengthM / 2, lengthM].map(formatCompactDistance)}
          style={styles.distanceAxis}
        />
      </View>
      {elevationAxis && (
        <AxisLabels
          labels={[elevationAxis.maxM, elevationAxis.minM].map(formatHeight)}
          style={styles.valueAxis}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The first and last labels are centred on the plot's edges.
  valueAxis: { height: PLOT.height + 14, justifyContent: 'space-between' },
  plot: { flex: 1, gap: 2, marginTop: 7 },
  distanceAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
