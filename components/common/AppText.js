import { StyleSheet, Text } from 'react-native';

import { FONTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

// Android's largest setting. iOS reaches 3.6, at which a pinned footer is taller than the screen.
export const FONT_SCALE_LIMIT = 2;
// Large type grows less, as in both systems' own text styles, so that a word still fits on a line.
const FONT_SCALE_LIMIT_BY_VARIANT = { display: 1.4, title: 1.5, heading: 1.8 };

/** `variant` is a key of `styles` below, and `tone` a key of the theme's colours. */
export function AppText({ variant = 'body', tone = 'text', isCentered, style, ...props }) {
  const { colors } = useTheme();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMIT_BY_VARIANT[variant] ?? FONT_SCALE_LIMIT}
      {...props}
      style={[styles[variant], { color: colors[tone], textAlign }, style]}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
});
