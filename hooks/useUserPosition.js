import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectPermissions } from '../store/device/slice';
import { subscribeToPosition } from '../store/device/thunks';

/** Returns the latest location sample, or null without one. It never asks for the permission. */
export function useUserPosition() {
  const dispatch = useDispatch();
  const isGranted = useSelector(selectPermissions).location === 'granted';
  const [sample, setSample] = useState(null);
  useEffect(
    () => (isGranted ? dispatch(subscribeToPosition(setSample)) : undefined),
    [dispatch, isGranted],
  );
  return isGranted ? sample : null;
}
