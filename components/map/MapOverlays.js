import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNativeComponents } from '../../contexts/NativeComponentsContext';
import { useStyles } from '../../hooks/useTheme';
import { toMapCoordinate, toMapCoordinates } from '../../utils/geo';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function RouteLine({ polyline, color, width, zIndex, onPress }) {
  const { Polyline } = useNativeComponents();
  const coordinates = useMemo(() => toMapCoordinates(polyline), [polyline]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      tappable={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

/** Centres its children on a `{ lat, lon }` position. */
export function CenteredMarker({ position, zIndex, onPress, children }) {
  const { Marker } = useNativeComponents();
  return (
    <Marker
      coordinate={toMapCoordinate(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

export function StartMarker({ position }) {
  const styles = useStyles(createStyles);
  return (
    <CenteredMarker position={position} zIndex={10}>
      <View style={styles.start} />
    </CenteredMarker>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    start: {
      width: 18,
      height: 18,
      borderRadius: 9,
      borderWidth: 5,
      borderColor: colors.text,
      backgroundColor: colors.card,
    },
  });
