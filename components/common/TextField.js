import { StyleSheet, TextInput } from 'react-native';

import { FONT_SCALE_LIMIT } from './AppText';
import { Banner } from './Banner';
import { createCardStyle } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { FONTS } from '../../constants/theme';
import { useStyles, useTheme } from '../../hooks/useTheme';

/** A text input with its `error` below it. Other props go to the TextInput. */
export function TextField({ label, icon, accessory, error, ...props }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Column gap={8}>
      <Row gap={10} style={styles.field}>
        {icon && <Icon name={icon} />}
        <TextInput
          {...props}
          aria-label={label}
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          style={styles.input}
        />
        {accessory}
      </Row>
      {error && <Banner icon="alert-circle" message={error} />}
    </Column>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: {
      ...createCardStyle(colors),
      borderWidth: 1,
      borderColor: colors.inactive,
      paddingLeft: 14,
      paddingRight: 4,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: 16,
    },
  });
