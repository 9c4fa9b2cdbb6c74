import { View } from 'react-native';

import { Icon } from './Icon';
import { useTheme } from '../../hooks/useTheme';

/** An icon on a tinted rounded square. */
export function IconTile({ icon, size = 40 }) {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.3,
    backgroundColor: colors.accentSurface,
  };
  return (
    <View style={style}>
      <Icon name={icon} size={size / 2} tone="accent" />
    </View>
  );
}
