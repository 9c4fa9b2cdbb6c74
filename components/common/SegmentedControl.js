import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';

/** `options` is `{ value, label }[]`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" tone={isSelected ? 'onAccent' : 'text'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { borderRadius: 14, backgroundColor: colors.surface },
    segment: {
      flex: 1,
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      borderRadius: 14,
      borderWidth: 3,
      borderColor: colors.surface,
    },
    selected: { backgroundColor: colors.accent },
  });
