import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 500;

/**
 * Covers its parent for 500 ms after it mounts or its screen gains focus. Footer buttons share one
 * position, so the second tap of a double tap would otherwise press the next screen's button.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(true);
      };
    }, []),
  );
  // A collapsable view with no content has no native view, and so would not block a touch.
  return (
    isActive && <View collapsable={false} testID="doubleTapGuard" style={StyleSheet.absoluteFill} />
  );
}
