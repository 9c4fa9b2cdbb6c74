import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '../constants/layout';

const GAP = 8;

/** Returns the tab bar's distance from the bottom edge, and the height that content must clear. */
export function useTabBarLayout() {
  const insets = useSafeAreaInsets();
  // The iOS inset has room to spare above the home indicator; Android's is filled by its buttons.
  const bottomOffset = Math.max(GAP, insets.bottom + (Platform.OS === 'ios' ? -GAP : GAP));
  return { bottomOffset, occupiedHeight: bottomOffset + TAB_BAR_HEIGHT };
}
