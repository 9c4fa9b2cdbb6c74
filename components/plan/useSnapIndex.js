import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Returns `[snapIndex, animatedIndex]`: the bottom sheet's nearest snap index, and the value to pass
 * to the sheet. Its `onChange` is not enough, because a drag that ends at the top does not call it.
 */
export function useSnapIndex(initialIndex) {
  const [snapIndex, setSnapIndex] = useState(initialIndex);
  const animatedIndex = useSharedValue(initialIndex);
  useAnimatedReaction(
    () => Math.round(animatedIndex.get()),
    (index, previousIndex) => {
      if (index >= 0 && index !== previousIndex) scheduleOnRN(setSnapIndex, index);
    },
  );
  return [snapIndex, animatedIndex];
}
