import { View } from 'react-native';

/** Lays children out vertically. `isFlexible` makes it fill the remaining space. */
export function Column({ gap, align, isFlexible, style, ...props }) {
  return <View {...props} style={[{ gap, alignItems: align }, isFlexible && { flex: 1 }, style]} />;
}

/** Lays children out horizontally, centred vertically by default. */
export function Row({ align = 'center', justify, canWrap, style, ...props }) {
  const flexWrap = canWrap ? 'wrap' : 'nowrap';
  const rowStyle = { flexDirection: 'row', justifyContent: justify, flexWrap };
  return <Column {...props} align={align} style={[rowStyle, style]} />;
}
