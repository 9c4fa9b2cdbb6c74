import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, MIN_TARGET_SIZE } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Opens Plan's sheet to the routes × hours table, or lowers it to show the map again. */
export function SheetToggle({ isExpanded, onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const label = t(isExpanded ? 'plan.collapseSheet' : 'plan.expandSheet');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.toggle}>
      <Icon name={isExpanded ? 'map-outline' : 'grid-outline'} size={16} tone="accent" />
      <AppText variant="tag" tone="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toggle: {
      minWidth: 62,
      minHeight: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
      paddingHorizontal: 6,
      borderRadius: 12,
      backgroundColor: colors.accentSurface,
    },
  });
