import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getHeading, getRemainingPolyline } from '../../domain/walkInstructions';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { createCardStyle } from '../common/Card';
import { FittedMap } from '../map/FittedMap';
import { EndpointMarkers, IconMarker, RouteLine } from '../map/MapOverlays';

/** The route, with the part ahead highlighted and an arrow in the direction of travel. */
export function WalkMap({ walk: { progress, route } }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { polyline } = route.path;
  const { position, bearingDeg } = getHeading(progress, route);
  return (
    <View style={styles.map}>
      <FittedMap label={t('walk.mapLabel')} points={polyline}>
        <RouteLine polyline={polyline} color={colors.inactive} width={4} zIndex={1} />
        <RouteLine
          polyline={getRemainingPolyline(progress, route)}
          color={colors.accent}
          width={5}
          zIndex={2}
        />
        {!progress.hasArrived && (
          <IconMarker position={position} icon="arrow-up" rotationDeg={bearingDeg} />
        )}
        <EndpointMarkers polyline={polyline} />
      </FittedMap>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    map: { ...createCardStyle(colors), flex: 1, minHeight: 150, overflow: 'hidden' },
  });
