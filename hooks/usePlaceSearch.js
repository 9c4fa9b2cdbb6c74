import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { searchPlaces } from '../store/resources/thunks';

const DEBOUNCE_MS = 200;

/**
 * Searches as the user types. `places` keeps the previous results while the next ones load; it is
 * undefined before the first reply and null after a failure.
 */
export function usePlaceSearch(text) {
  const dispatch = useDispatch();
  const query = text.trim();
  const [attemptCount, setAttemptCount] = useState(0);
  const [reply, setReply] = useState({});

  useEffect(() => {
    let isCurrent = true;
    async function runSearch() {
      const places = await dispatch(searchPlaces(query));
      if (isCurrent) setReply({ query, attemptCount, places });
    }
    const timer = setTimeout(runSearch, query === '' ? 0 : DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [attemptCount, dispatch, query]);

  return {
    places: reply.places,
    resultQuery: reply.query,
    isLoading: reply.query !== query || reply.attemptCount !== attemptCount,
    retrySearch: () => setAttemptCount(attemptCount + 1),
  };
}
