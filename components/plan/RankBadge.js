import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

/** A route's rank, shown alike on the map, its card and its table row. */
export function RankBadge({ rank, isSelected }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.badge, isSelected && styles.selected]}>
      <AppText variant="tag" tone={isSelected ? 'onAccent' : 'text'} allowFontScaling={false}>
        {rank}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    badge: {
      width: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 9,
      borderWidth: 1,
      borderColor: colors.inactive,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
