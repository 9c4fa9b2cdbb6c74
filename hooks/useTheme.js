import memoize from 'lodash/memoize';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

const getMemoizedFactory = memoize((createStyles) => memoize(createStyles));

/** Returns `{ isDark, colors }` for the system's colour scheme. */
export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Calls a module-level `createStyles(colors)` once per theme. */
export function useStyles(createStyles) {
  return getMemoizedFactory(createStyles)(useTheme().colors);
}
