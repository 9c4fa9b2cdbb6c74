import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useNativeComponents } from '../../contexts/NativeComponentsContext';
import { useTheme } from '../../hooks/useTheme';
import { selectPermissions } from '../../store/device/slice';

/** A north-up MapView that fills its parent. Other props go to the MapView. */
export function ThemedMap({ label, ...props }) {
  const { MapView } = useNativeComponents();
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const permissions = useSelector(selectPermissions);
  return (
    <MapView
      // Google Maps reads `userInterfaceStyle` only when it mounts.
      key={colorScheme}
      userInterfaceStyle={colorScheme}
      accessibilityLabel={label}
      showsUserLocation={permissions.location === 'granted'}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
