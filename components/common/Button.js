import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { createFloatingStyle } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useStyles, useTheme } from '../../hooks/useTheme';

function BaseButton({
  label,
  icon,
  iconSize,
  tone,
  isBusy = false,
  isDisabled = false,
  isRepeatable,
  onPress,
  style,
  children,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[style, isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {!isBusy && icon && <Icon name={icon} size={iconSize} tone={tone} />}
      {children}
    </Touchable>
  );
}

/**
 * Takes `label`, `icon`, `isBusy`, `isDisabled`, `isRepeatable` and a 'primary', 'secondary' or
 * 'plain' `variant`.
 */
export function Button({ variant = 'primary', ...props }) {
  const styles = useStyles(createStyles);
  const isPrimary = variant === 'primary';
  const tone = isPrimary ? 'onAccent' : 'accent';
  return (
    <BaseButton {...props} iconSize={18} tone={tone} style={[styles.button, styles[variant]]}>
      <AppText
        variant={isPrimary ? 'bodyStrong' : 'label'}
        tone={tone}
        isCentered
        style={styles.label}
      >
        {props.label}
      </AppText>
    </BaseButton>
  );
}

/** A `Button` that shows only its icon. `variant` is 'plain', 'secondary', or 'floating' on a map. */
export function IconButton({ variant = 'plain', ...props }) {
  const styles = useStyles(createStyles);
  const tone = variant === 'plain' ? 'text' : 'accent';
  return (
    <BaseButton {...props} iconSize={22} tone={tone} style={[styles[variant], styles.iconButton]} />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: MIN_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: 18,
      paddingVertical: 4,
      borderRadius: 25,
    },
    iconButton: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: MIN_TARGET_SIZE / 2,
    },
    primary: { minHeight: 50, backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.accentSurface },
    plain: { paddingHorizontal: 8 },
    floating: createFloatingStyle(colors),
    disabled: { opacity: 0.4 },
    label: { flexShrink: 1 },
  });
