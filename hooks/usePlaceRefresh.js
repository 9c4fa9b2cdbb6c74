import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useForegroundEffect } from './useForegroundEffect';
import { selectIsOffline } from '../store/device/slice';
import { selectIsRefreshDue } from '../store/plan/selectors';
import { loadPlanResources } from '../store/resources/thunks';

/**
 * Reloads the routes and the grid of `place` when they are due, on foreground and on reconnect.
 * `useAppLifecycle` does this only for the place that Plan shows.
 */
export function usePlaceRefresh(place) {
  const dispatch = useDispatch();
  const isRefreshDue = useSelector((state) => selectIsRefreshDue(state, place));
  const isOffline = useSelector(selectIsOffline);
  const wasOfflineRef = useRef(isOffline);

  useEffect(() => {
    const hasReconnected = wasOfflineRef.current && !isOffline;
    wasOfflineRef.current = isOffline;
    if (isRefreshDue || hasReconnected) dispatch(loadPlanResources(place));
  }, [dispatch, isOffline, isRefreshDue, place]);

  useForegroundEffect(() => dispatch(loadPlanResources(place)));
}
