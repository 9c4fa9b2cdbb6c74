import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRemainingPolyline } from '../../domain/walkInstructions';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { measurePolyline, slicePath } from '../../utils/polyline';
import { createCardStyle } from '../common/Card';
import { FittedMap } from '../map/FittedMap';
import { DirectionArrow, EndpointMarkers, RouteLine } from '../map/MapOverlays';

const SECTION_LENGTH_M = 500;
const SECTION_INTERVAL_M = 200;
const ARROW_OFFSETS_M = [70, 220, 370];

/** The path of the 500 m ahead. It changes only every 200 m, so that the map can be panned. */
function useSectionPath({ offsetM, isReversed }, route) {
  const intervalIndex = Math.floor(offsetM / SECTION_INTERVAL_M) + (isReversed ? 1 : 0);
  return useMemo(() => {
    const sectionStart = { offsetM: intervalIndex * SECTION_INTERVAL_M, isReversed };
    const remainingPath = measurePolyline(getRemainingPolyline(sectionStart, route));
    return measurePolyline(slicePath(remainingPath, 0, SECTION_LENGTH_M));
  }, [intervalIndex, isReversed, route]);
}

/** Frames the section ahead with arrows along it, or the whole route while the user is off it. */
export function WalkMap({ walk: { progress, route } }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { polyline } = route.path;
  const sectionPath = useSectionPath(progress, route);
  const showsWholeRoute = progress.isOffRoute || progress.hasArrived;
  return (
    <View style={styles.map}>
      <FittedMap
        label={t('walk.mapLabel')}
        points={showsWholeRoute ? polyline : sectionPath.polyline}
      >
        <RouteLine polyline={polyline} color={colors.inactive} width={4} zIndex={1} />
        <RouteLine polyline={sectionPath.polyline} color={colors.accent} width={5} zIndex={2} />
        {ARROW_OFFSETS_M.filter((offsetM) => offsetM < sectionPath.lengthM).map((offsetM) => (
          <DirectionArrow
            key={`${sectionPath.polyline[0]}:${progress.isReversed}:${offsetM}`}
            path={sectionPath}
            offsetM={offsetM}
          />
        ))}
        <EndpointMarkers polyline={polyline} />
      </FittedMap>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    map: { ...createCardStyle(colors), flex: 1, minHeight: 150, overflow: 'hidden' },
  });
