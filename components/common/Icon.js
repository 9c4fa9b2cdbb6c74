import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../hooks/useTheme';

/** A decorative Ionicon, hidden from screen readers. `tone` is a key of the theme's colours. */
export function Icon({ name, size = 20, tone = 'textSecondary', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
}
