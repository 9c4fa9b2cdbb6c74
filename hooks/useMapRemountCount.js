import { useIsFocused } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useReducer, useRef } from 'react';
import { AppState, Platform } from 'react-native';

import { useForegroundEffect } from './useForegroundEffect';

/**
 * Returns a count for the MapView's key. On Android, react-native-maps keeps stale overlays after
 * its screen was covered, or after `overlayKey` changed with the app in the background. In both
 * cases the count increments when the map is visible again.
 */
export function useMapRemountCount(overlayKey) {
  const isFocused = useIsFocused();
  const [remountCount, incrementRemountCount] = useReducer((count) => count + 1, 0);
  const isStaleRef = useRef(false);

  const remountIfStale = useCallback(() => {
    const isVisible = isFocused && AppState.currentState !== 'background';
    if (isVisible && isStaleRef.current) incrementRemountCount();
    isStaleRef.current = Platform.OS === 'android' && !isVisible;
  }, [isFocused]);

  useLayoutEffect(remountIfStale, [overlayKey, remountIfStale]);
  useForegroundEffect(remountIfStale);
  return remountCount;
}
