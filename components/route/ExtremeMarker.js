import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useTheme';
import { AqiBadge } from '../aqi/AqiBadge';
import { CenteredMarker } from '../map/MapOverlays';

const FLEX_DIRECTION_BY_SIDE = {
  north: 'column-reverse',
  east: 'row',
  south: 'column',
  west: 'row-reverse',
};

/**
 * An `AqiBadge` on one `side` of `position`, joined to it by a stem. The marker is twice the label's
 * size and half empty, because only a centred anchor behaves alike on Apple Maps and Google Maps.
 */
export function ExtremeMarker({ position, side, ...badgeProps }) {
  const styles = useStyles(createStyles);
  const isVertical = side === 'north' || side === 'south';
  return (
    <CenteredMarker position={position} zIndex={4}>
      <View style={[styles.frame, { flexDirection: FLEX_DIRECTION_BY_SIDE[side] }]}>
        <View style={styles.emptyHalf} />
        <View style={[styles.stem, isVertical ? styles.verticalStem : styles.horizontalStem]} />
        <View style={styles.label}>
          <AqiBadge {...badgeProps} />
        </View>
      </View>
    </CenteredMarker>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: { width: 190, height: 80, alignItems: 'center' },
    emptyHalf: { flexBasis: '50%' },
    stem: { backgroundColor: colors.text },
    verticalStem: { width: 2, height: 12 },
    horizontalStem: { width: 12, height: 2 },
    label: { padding: 2, borderRadius: 10, backgroundColor: colors.card },
  });
