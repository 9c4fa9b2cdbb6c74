import { Switch } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

export function Toggle({ label, isOn, isDisabled, onChange }) {
  const { colors } = useTheme();
  return (
    <Switch
      // Unlike View, Switch does not map aria-label to its native label.
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ false: colors.inactive, true: colors.accent }}
      thumbColor="#FFFFFF"
    />
  );
}
