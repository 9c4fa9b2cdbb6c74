import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getLastKnownPosition } from '../store/device/thunks';
import { selectPlanPlace } from '../store/plan/selectors';

/**
 * Returns the position that a picker searches around: Plan's place, else the phone's last known
 * position, else null. It shows no permission prompt.
 */
export function useSearchCenter() {
  const dispatch = useDispatch();
  const planPlace = useSelector(selectPlanPlace);
  const [userPosition, setUserPosition] = useState(null);
  const hasPlanPlace = planPlace !== null;
  useEffect(() => {
    if (!hasPlanPlace) dispatch(getLastKnownPosition()).then(setUserPosition);
  }, [dispatch, hasPlanPlace]);
  return planPlace ?? userPosition;
}
