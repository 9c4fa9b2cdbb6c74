import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAqiColors } from '../../constants/theme';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { getBearingDeg, toPosition } from '../../utils/geo';
import { getPointAtOffset } from '../../utils/polyline';
import { AqiBadge } from '../aqi/AqiBadge';
import { createCardStyle } from '../common/Card';
import { FittedMap } from '../map/FittedMap';
import { CenteredMarker, EndpointMarkers, IconMarker, RouteLine } from '../map/MapOverlays';

// Shares of the route's length. They are asymmetric so that an out-and-back's arrows do not overlap.
const ARROW_OFFSET_SHARES = [0.08, 0.36, 0.78];
const ARROW_LOOKAHEAD_M = 20;
const CALLOUT_PADDING = { top: 24, right: 0, bottom: 0, left: 0 };

function DirectionArrow({ path, offsetM }) {
  const position = toPosition(getPointAtOffset(path, offsetM));
  const nextPosition = toPosition(getPointAtOffset(path, offsetM + ARROW_LOOKAHEAD_M));
  const rotationDeg = getBearingDeg(position, nextPosition);
  return <IconMarker position={position} icon="arrow-up" rotationDeg={rotationDeg} />;
}

/** The route coloured by AQI category. `analysis` is the result of `analyzeRoute`. */
export function RouteMap({ analysis: { path, categoryRanges, extremeRanges } }) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();
  const arrowOffsetsM = ARROW_OFFSET_SHARES.map((share) => share * path.lengthM);
  return (
    <View style={styles.frame}>
      <FittedMap label={t('detail.mapLabel')} points={path.polyline} mapPadding={CALLOUT_PADDING}>
        <RouteLine
          polyline={path.polyline}
          color={isDark ? colors.inactive : colors.text}
          width={7}
          zIndex={1}
        />
        {categoryRanges.map(({ startM, category, polyline }) => (
          <RouteLine
            key={startM}
            polyline={polyline}
            color={getAqiColors(category, colors).fill}
            width={5}
            zIndex={2}
          />
        ))}
        {arrowOffsetsM.map((offsetM) => (
          <DirectionArrow key={offsetM} path={path} offsetM={offsetM} />
        ))}
        {Object.entries(extremeRanges ?? {}).map(([extreme, { midpoint, estAqi }]) => (
          <CenteredMarker key={`${extreme}:${estAqi}`} position={midpoint} zIndex={4}>
            <View style={styles.callout}>
              <View style={styles.extreme}>
                <AqiBadge estAqi={estAqi} caption={t(`detail.${extreme}Marker`)} />
              </View>
              <View style={styles.calloutStem} />
            </View>
          </CenteredMarker>
        ))}
        <EndpointMarkers polyline={path.polyline} />
      </FittedMap>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: { ...createCardStyle(colors), height: 280, overflow: 'hidden' },
    // The empty lower half lifts the label off the line, where it would hide the start and the arrows.
    callout: { alignItems: 'center', paddingBottom: 38 },
    calloutStem: { width: 2, height: 10, backgroundColor: colors.text },
    extreme: { padding: 2, borderRadius: 10, backgroundColor: colors.card },
  });
