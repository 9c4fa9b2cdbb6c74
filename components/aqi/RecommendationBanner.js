import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS } from '../../constants/layout';
import { getAqiColors } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { joinLabel } from '../../locales/formatter';
import { formatActivityRecommendation } from '../../locales/recommendationText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';

const ICON_BY_CODE = {
  unrestricted: 'checkmark',
  reduceEffort: 'alert',
  stayIndoors: 'home',
  unknown: 'help',
};
// Appended to a `#RRGGBB` colour.
const TINT_ALPHA = '33';

/** `stayIndoors` is filled with its category's colour, and the other codes are tinted with it. */
function getBannerColors({ code, peakCategory }, colors) {
  if (code === 'unknown') {
    const { surface, inactive, text, background } = colors;
    return { fill: surface, border: inactive, text, iconFill: text, icon: background };
  }
  const { fill, text } = getAqiColors(peakCategory, colors);
  return code === 'stayIndoors'
    ? { fill, border: fill, text, iconFill: text, icon: fill }
    : { fill: fill + TINT_ALPHA, border: fill, text: colors.text, iconFill: fill, icon: text };
}

/**
 * Shows a result of `getActivityRecommendation`. With `onSelectHour`, it is a button whenever it
 * suggests another hour, and passes that hour.
 */
export function RecommendationBanner({ recommendation, onSelectHour }) {
  const { isCurrentHourLeading, currentHour, suggestedHour } = recommendation;
  const { code, peakCategory } = isCurrentHourLeading ? currentHour : recommendation;
  const bannerColors = getBannerColors({ code, peakCategory }, useTheme().colors);
  const { title, detail } = formatActivityRecommendation(recommendation, useFormatter());
  const isPressable = Boolean(onSelectHour && suggestedHour) && !isCurrentHourLeading;
  const Container = isPressable ? Touchable : View;
  const textStyle = { color: bannerColors.text };
  return (
    <Container
      accessible
      aria-label={joinLabel(title, detail)}
      {...(isPressable && { onPress: () => onSelectHour(suggestedHour) })}
      style={[
        styles.banner,
        { backgroundColor: bannerColors.fill, borderColor: bannerColors.border },
      ]}
    >
      <View style={[styles.icon, { backgroundColor: bannerColors.iconFill }]}>
        <Icon name={ICON_BY_CODE[code]} size={18} style={{ color: bannerColors.icon }} />
      </View>
      <Column isFlexible>
        <AppText variant={code === 'stayIndoors' ? 'title' : 'heading'} style={textStyle}>
          {title}
        </AppText>
        <AppText variant="caption" style={textStyle}>
          {detail}
        </AppText>
      </Column>
      {isPressable && <Icon name="chevron-forward" size={16} style={textStyle} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  icon: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
});
