import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useStyles, useTheme } from '../../hooks/useTheme';

/** `variant` is 'primary', 'secondary' or 'plain'. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const tone = variant === 'primary' ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {!isBusy && icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText
        variant={variant === 'primary' ? 'bodyStrong' : 'label'}
        tone={tone}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** `variant` is 'plain', 'secondary', or 'floating' for use over a map. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  isBusy = false,
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const tone = variant === 'plain' ? 'text' : 'accent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles[variant], styles.iconButton, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
    </Touchable>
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
    floating: { backgroundColor: colors.card, boxShadow: `0 2px 8px ${colors.shadow}` },
    disabled: { opacity: 0.4 },
    label: { flexShrink: 1 },
  });
