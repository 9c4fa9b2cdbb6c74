import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../../constants/layout';
import { getAqiColors } from '../../constants/theme';
import { getAqiCategory } from '../../domain/aqi';
import { useTheme } from '../../hooks/useTheme';
import { formatAqi } from '../../locales/aqiText';
import { AppText } from '../common/AppText';

const TEXT_VARIANT_BY_SIZE = { small: 'label', medium: 'heading', large: 'display' };

/**
 * An AQI value on its category's colour, or on a neutral one if it `isUncertain`, so that limited
 * data does not look like clean air. `size` is 'small', 'medium' or 'large'.
 */
export function AqiBadge({ estAqi, isUncertain, size = 'small', caption }) {
  const { colors } = useTheme();
  const { fill, text } = getAqiColors(isUncertain ? null : getAqiCategory(estAqi), colors);
  const textProps = { style: { color: text }, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: fill }]}>
      {caption && (
        <AppText variant="tag" {...textProps}>
          {caption}
        </AppText>
      )}
      <AppText variant={TEXT_VARIANT_BY_SIZE[size]} {...textProps}>
        {formatAqi(estAqi)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  small: {
    flexDirection: 'row',
    gap: 4,
    minWidth: 36,
    height: 24,
    paddingHorizontal: 4,
    borderRadius: 8,
  },
  medium: { flexDirection: 'row', gap: 4, height: 26, paddingHorizontal: 8, borderRadius: 9 },
  large: { minWidth: 72, height: 72, paddingHorizontal: 8, borderRadius: 18 },
});
