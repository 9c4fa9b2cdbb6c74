// A press often puts another control under the finger. For a moment after each press, a guard
// covers the pressed position, so that the second tap of a double tap reaches no control at all.
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/layout';

// Just over Android's double-tap timeout of 300 ms. A later tap is a press of its own.
const GUARD_DURATION_MS = 350;
// Even from the edge of a control, the guard does not reach the centre of an adjacent one.
const GUARD_SIZE = MIN_TARGET_SIZE;

// Two contexts, so that a press does not render every Touchable again.
const PressPositionContext = createContext(null);
const SetPressPositionContext = createContext(() => {});

/** Covers the last press. A `Modal` is a window of its own, and so renders its own guard. */
export function DoubleTapGuard() {
  const position = useContext(PressPositionContext);
  if (!position) return null;
  // A collapsable view with no content has no native view, and so would not block a touch.
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        collapsable={false}
        testID="doubleTapGuard"
        style={[
          styles.guard,
          { left: position.pageX - GUARD_SIZE / 2, top: position.pageY - GUARD_SIZE / 2 },
        ]}
      />
    </View>
  );
}

/** Its parent must fill the window, since press positions are relative to the window. */
export function DoubleTapProvider({ children }) {
  const [position, setPosition] = useState(null);
  useEffect(() => {
    if (!position) return undefined;
    const timer = setTimeout(() => setPosition(null), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [position]);
  return (
    <SetPressPositionContext value={setPosition}>
      <PressPositionContext value={position}>
        {children}
        <DoubleTapGuard />
      </PressPositionContext>
    </SetPressPositionContext>
  );
}

/** Returns the function that guards the position of a press event. */
export function useDoubleTapGuard() {
  const setPosition = useContext(SetPressPositionContext);
  return function guardPress(event) {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no position.
    if (pageX && pageY) setPosition({ pageX, pageY });
  };
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  guard: { position: 'absolute', width: GUARD_SIZE, height: GUARD_SIZE },
});
