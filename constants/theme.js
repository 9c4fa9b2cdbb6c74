export const FONTS = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    background: '#0F1115',
    card: '#181B20',
    surface: '#20242B',
    border: '#2C313A',
    text: '#FFFFFF',
    textSecondary: '#9A9AA0',
    accent: '#4DB8FF',
    accentSurface: '#14293A',
    onAccent: '#04213A',
    inactive: '#6F7785',
    tabBar: 'rgba(32, 36, 43, 0.92)',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    shadow: 'rgba(0, 0, 0, 0.4)',
  },
};

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    background: '#F2F2F7',
    card: '#FFFFFF',
    surface: '#E9E9F0',
    border: '#D9D9DE',
    text: '#1C1C1E',
    textSecondary: '#636368',
    accent: '#0868BE',
    accentSurface: '#E1EFFC',
    onAccent: '#FFFFFF',
    inactive: '#878D99',
    tabBar: 'rgba(255, 255, 255, 0.92)',
    backdrop: 'rgba(0, 0, 0, 0.4)',
    shadow: 'rgba(0, 0, 0, 0.12)',
  },
};

/** Per AQI category, a fill in the EPA's hue and a text colour with 4.5:1 contrast on it. */
const AQI_COLORS = {
  good: { fill: '#52D078', text: '#0F1115' },
  moderate: { fill: '#F7CE3E', text: '#0F1115' },
  unhealthyForSensitiveGroups: { fill: '#FF8F2E', text: '#0F1115' },
  unhealthy: { fill: '#D92D2D', text: '#FFFFFF' },
  veryUnhealthy: { fill: '#8F3F97', text: '#FFFFFF' },
  hazardous: { fill: '#7E0023', text: '#FFFFFF' },
};

/** Returns `{ fill, text }` for a category; a null category is neutral. */
export function getAqiColors(category, colors) {
  return AQI_COLORS[category] ?? { fill: colors.surface, text: colors.textSecondary };
}
