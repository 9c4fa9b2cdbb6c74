import { Pressable } from 'react-native';

/** A Pressable that has the button role by default and dims while pressed. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
    />
  );
}
