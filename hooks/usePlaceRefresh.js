import { useEffect, useId } from 'react';
import { useDispatch } from 'react-redux';

import { placeUnwatched, placeWatched } from '../store/resources/watchedPlacesSlice';

/** Adds `place` to the places that `store/refresh.js` keeps current, while the caller is mounted. */
export function usePlaceRefresh(place) {
  const dispatch = useDispatch();
  const watcherId = useId();
  useEffect(() => {
    dispatch(placeWatched({ watcherId, place }));
    return () => dispatch(placeUnwatched(watcherId));
  }, [dispatch, place, watcherId]);
}
