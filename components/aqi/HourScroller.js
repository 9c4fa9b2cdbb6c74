import { useEffect, useRef, useState } from 'react';
// Unlike React Native's, this ScrollView keeps its gesture inside the bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { HOUR_CELL_WIDTH } from './HourCell';

/** Scrolls hour columns horizontally, and brings `selectedIndex` into view when it is hidden. */
export function HourScroller({ selectedIndex, padding = 0, children }) {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width === 0 || selectedIndex < 0) return;
    const cellLeft = padding + selectedIndex * HOUR_CELL_WIDTH;
    const isVisible =
      cellLeft >= offsetRef.current && cellLeft + HOUR_CELL_WIDTH <= offsetRef.current + width;
    const centeredOffset = Math.max(0, cellLeft - (width - HOUR_CELL_WIDTH) / 2);
    if (!isVisible) scrollViewRef.current.scrollTo({ x: centeredOffset });
  }, [padding, selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.x;
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      contentContainerStyle={{ paddingHorizontal: padding }}
    >
      {children}
    </ScrollView>
  );
}
