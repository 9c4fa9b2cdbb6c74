import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { useStyles } from '../../hooks/useTheme';

/** A notice that screen readers announce. It is never red or yellow, since those colours mean AQI. */
export function Banner({ message, icon = 'warning', style }) {
  const styles = useStyles(createStyles);
  return (
    <Row accessible role="alert" gap={10} style={[styles.banner, style]}>
      <Icon name={icon} size={18} tone="text" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    banner: {
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.inactive,
      backgroundColor: colors.card,
    },
    message: { flex: 1 },
  });
