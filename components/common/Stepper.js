import { StyleSheet, TextInput } from 'react-native';

import { IconButton } from './Button';
import { Row } from './Stack';
import { COMPACT_FONT_SCALE_LIMIT } from '../../constants/layout';
import { FONTS } from '../../constants/theme';
import { useStyles, useTheme } from '../../hooks/useTheme';

/** Shows `children` between two buttons. `decrement` and `increment` are their IconButton props. */
export function Stepper({ decrement, increment, children }) {
  return (
    <Row justify="space-between">
      <IconButton icon="remove" variant="secondary" isRepeatable {...decrement} />
      <Row gap={8}>{children}</Row>
      <IconButton icon="add" variant="secondary" isRepeatable {...increment} />
    </Row>
  );
}

/** A stepper's value, which can be typed over. Other props go to the TextInput. */
export function StepperInput({ label, width, ...props }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <TextInput
      {...props}
      aria-label={label}
      selectTextOnFocus
      // On iOS this adds a Done button to keypads that have no return key.
      returnKeyType="done"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      cursorColor={colors.accent}
      style={[styles.input, { width }]}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    input: {
      minHeight: 50,
      padding: 0,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.inactive,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.text,
      fontFamily: FONTS.bold,
      fontSize: 28,
      textAlign: 'center',
    },
  });
