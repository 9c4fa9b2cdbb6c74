import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { ThemedMap } from '../map/ThemedMap';

const PIN_SIZE = 44;

/** A map that moves under a fixed pin. `region` is a react-native-maps region centred on the pin. */
export function PinMap({ region, onRegionChange }) {
  const { t } = useTranslation();
  const mapRef = useRef(null);

  function centerOnTap({ nativeEvent }) {
    const tappedRegion = { ...region, ...nativeEvent.coordinate };
    onRegionChange(tappedRegion);
    mapRef.current.animateToRegion(tappedRegion);
  }

  return (
    <Column isFlexible>
      <ThemedMap
        ref={mapRef}
        label={t('picker.pinMapLabel')}
        initialRegion={region}
        onPress={centerOnTap}
        onRegionChangeComplete={(movedRegion) => onRegionChange(movedRegion)}
      />
      <View style={[StyleSheet.absoluteFill, styles.pinLayer]}>
        <Icon name="location" size={PIN_SIZE} tone="accent" />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The bottom padding puts the pin's tip, not its middle, on the centre of the map.
  pinLayer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE,
    pointerEvents: 'none',
  },
});
