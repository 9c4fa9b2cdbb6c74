import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, GUTTER, TAB_BAR_HEIGHT } from '../../constants/layout';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ICON_BY_TAB = { Plan: 'map', Today: 'sunny', Places: 'location', Settings: 'settings' };
// iOS has no accessibility trait for 'tablist' or 'tab', and Android rejects 'tabbar'.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** The `tabBar` of the bottom tab navigator. */
export function FloatingTabBar({ state, navigation }) {
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const { t } = useTranslation();
  const { bottomOffset } = useTabBarLayout();
  return (
    <View style={[styles.container, { bottom: bottomOffset }]}>
      <View accessibilityRole={TAB_BAR_ROLE} style={styles.bar}>
        <BlurView tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
        <View style={[StyleSheet.absoluteFill, styles.fill]} />
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon
                name={isSelected ? ICON_BY_TAB[name] : `${ICON_BY_TAB[name]}-outline`}
                tone={tone}
              />
              <AppText variant="tag" tone={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: GUTTER,
      right: GUTTER,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    bar: {
      width: '100%',
      maxWidth: 420,
      height: TAB_BAR_HEIGHT,
      flexDirection: 'row',
      padding: 4,
      overflow: 'hidden',
      borderRadius: TAB_BAR_HEIGHT / 2,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    fill: { backgroundColor: colors.tabBar },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: 24 },
    selectedTab: { backgroundColor: colors.accentSurface },
  });
