import { Pressable } from 'react-native';

import { useDoubleTapGuard } from './DoubleTapGuard';

/**
 * A Pressable that has the button role by default and dims while pressed. A double tap counts as
 * one press, unless the control `isRepeatable`, as a stepper's buttons are.
 */
export function Touchable({ isRepeatable, onPress, style, ...props }) {
  const guardPress = useDoubleTapGuard();

  function handlePress(event) {
    if (!isRepeatable) guardPress(event);
    onPress(event);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      // Without this handler VoiceOver sends a touch, which a guard could block.
      onAccessibilityTap={props.disabled ? undefined : onPress}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
    />
  );
}
