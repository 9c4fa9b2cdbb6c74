import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAqiColors } from '../../constants/theme';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { getBearingDeg, toPosition } from '../../utils/geo';
import { getPointAtOffset } from '../../utils/polyline';
import { AqiBadge } from '../aqi/AqiBadge';
import { createCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { FittedMap } from '../map/FittedMap';
import { CenteredMarker, RouteLine, StartMarker } from '../map/MapOverlays';

// Shares of the route's length. They are asymmetric so that an out-and-back's arrows do not overlap.
const ARROW_POSITIONS = [0.08, 0.36, 0.78];
const ARROW_LOOKAHEAD_M = 20;

function DirectionArrow({ path, offsetM }) {
  const styles = useStyles(createStyles);
  const position = toPosition(getPointAtOffset(path, offsetM));
  const nextPosition = toPosition(getPointAtOffset(path, offsetM + ARROW_LOOKAHEAD_M));
  const transform = [{ rotate: `${getBearingDeg(position, nextPosition)}deg` }];
  return (
    <CenteredMarker position={position} zIndex={3}>
      <View style={styles.arrow}>
        <Icon name="arrow-up" size={12} tone="background" style={{ transform }} />
      </View>
    </CenteredMarker>
  );
}

/** The route coloured by AQI category. `analysis` is the result of `analyzeRoute`. */
export function RouteMap({ analysis: { path, categoryRanges, extremeRanges } }) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();
  const arrowOffsetsM = ARROW_POSITIONS.map((share) => share * path.lengthM);
  return (
    <View style={styles.frame}>
      <FittedMap label={t('detail.mapLabel')} points={path.polyline}>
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
            <View style={styles.extreme}>
              <AqiBadge estAqi={estAqi} caption={t(`detail.${extreme}Marker`)} />
            </View>
          </CenteredMarker>
        ))}
        <StartMarker position={toPosition(path.polyline[0])} />
      </FittedMap>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: { ...createCardStyle(colors), height: 260, overflow: 'hidden' },
    arrow: {
      width: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 9,
      backgroundColor: colors.text,
    },
    extreme: { padding: 2, borderRadius: 10, backgroundColor: colors.card },
  });
