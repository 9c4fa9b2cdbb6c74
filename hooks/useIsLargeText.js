import { useWindowDimensions } from 'react-native';

// From this scale, a word no longer fits beside a row's value on a 360 pt screen.
const MIN_LARGE_FONT_SCALE = 1.3;

/** True when the system text size needs a layout that gives text the whole width. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
