import { Children, Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useNativeComponents } from '../../contexts/NativeComponentsContext';
import { useMapRemountCount } from '../../hooks/useMapRemountCount';
import { useTheme } from '../../hooks/useTheme';
import { selectPermissions } from '../../store/device/slice';

/** Withholds `mapPadding` until the map is ready, because an earlier change crashes on Android. */
function PaddedMap({ mapPadding, onMapReady, ...props }) {
  const { MapView } = useNativeComponents();
  const [isReady, setIsReady] = useState(false);

  function handleMapReady() {
    setIsReady(true);
    onMapReady?.();
  }

  return (
    <MapView {...props} mapPadding={isReady ? mapPadding : undefined} onMapReady={handleMapReady} />
  );
}

/**
 * A north-up MapView that fills its parent. Other props go to the MapView.
 *
 * All overlays remount when any child's key changes. On Android, inserting an overlay before
 * another makes that one impossible to remove, and a marker is a bitmap of its content, so a
 * marker's key must change with that content.
 */
export function ThemedMap({ label, children, ...props }) {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const permissions = useSelector(selectPermissions);
  const overlayKey = Children.toArray(children)
    .map(({ key }) => key)
    .join();
  const remountCount = useMapRemountCount(overlayKey);
  return (
    <PaddedMap
      // Google Maps reads `userInterfaceStyle` only when it mounts.
      key={`${colorScheme}:${remountCount}`}
      userInterfaceStyle={colorScheme}
      accessibilityLabel={label}
      showsUserLocation={permissions.location === 'granted'}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      // Otherwise a tap on a point of interest does not reach `onPress` on Android.
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={StyleSheet.absoluteFill}
      {...props}
    >
      <Fragment key={overlayKey}>{children}</Fragment>
    </PaddedMap>
  );
}
