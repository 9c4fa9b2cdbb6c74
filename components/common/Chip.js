import { StyleSheet } from 'react-native';

import { AppText, FONT_SCALE_LIMIT } from './AppText';
import { createCardStyle } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';

/** A compact Touchable. `detail` is a second line, and `hasMenu` adds a chevron. */
export function Chip({
  label,
  detail,
  isSelected,
  hasMenu,
  fontScaleLimit = FONT_SCALE_LIMIT,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-selected={isSelected} {...props} style={[styles.target, styles.shrinkable]}>
      <Row gap={4} style={[styles.chip, isSelected && styles.selected]}>
        <Column style={styles.shrinkable}>
          <AppText
            maxFontSizeMultiplier={fontScaleLimit}
            variant="label"
            tone={isSelected ? 'onAccent' : 'text'}
          >
            {label}
          </AppText>
          {Boolean(detail) && (
            <AppText maxFontSizeMultiplier={fontScaleLimit} variant="tag" tone="textSecondary">
              {detail}
            </AppText>
          )}
        </Column>
        {hasMenu && <Icon name="chevron-down" size={14} />}
      </Row>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: 4 },
    chip: { ...createCardStyle(colors), minHeight: 32, paddingHorizontal: 12, paddingVertical: 3 },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
    shrinkable: { flexShrink: 1 },
  });
