import { StyleSheet } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { GUTTER } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';

/** The menu's launcher on a touch screen. It is narrower than the gutter, so it covers no control. */
export function EdgeTab({ onToggle }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label="Developer menu" onPress={onToggle} style={styles.tab}>
      <Icon name="build" size={10} tone="background" />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tab: {
      position: 'absolute',
      top: '40%',
      right: 0,
      width: GUTTER - 1,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderTopLeftRadius: 8,
      borderBottomLeftRadius: 8,
      backgroundColor: colors.textSecondary,
    },
  });
