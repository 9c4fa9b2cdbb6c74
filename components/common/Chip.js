import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { createCardStyle } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';

/** A compact button whose label wraps. `hasMenu` adds a chevron. Other props go to the Touchable. */
export function Chip({ label, isSelected, hasMenu, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-selected={isSelected} {...props} style={[styles.target, styles.shrinkable]}>
      <Row gap={4} style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" tone={isSelected ? 'onAccent' : 'text'} style={styles.shrinkable}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={14} />}
      </Row>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: 4 },
    chip: { ...createCardStyle(colors), minHeight: 32, paddingHorizontal: 11, paddingVertical: 4 },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
    shrinkable: { flexShrink: 1 },
  });
