import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { searchPlaces } from '../store/places/search';

const DEBOUNCE_MS = 200;

/**
 * Searches as the user types, near the optional `position`. `places` keeps the results of
 * `resultQuery` while the next ones load; it is undefined before the first reply and null after a
 * failure.
 */
export function usePlaceSearch(text, position) {
  const dispatch = useDispatch();
  const query = text.trim();
  const [attemptCount, setAttemptCount] = useState(0);
  const [reply, setReply] = useState({});
  // A new `position` starts no search, since that would reorder the results under the finger.
  const sendSearch = useEffectEvent(() => dispatch(searchPlaces(query, position)));

  useEffect(() => {
    let isCurrent = true;
    async function runSearch() {
      const result = await sendSearch();
      if (isCurrent) setReply({ query, attemptCount, ...result });
    }
    const timer = setTimeout(runSearch, query === '' ? 0 : DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [attemptCount, query]);

  const isLoading = reply.query !== query || reply.attemptCount !== attemptCount;
  return {
    places: reply.places,
    failureCause: reply.failureCause,
    resultQuery: reply.query,
    isLoading,
    // The results of an empty query are suggestions, not matches.
    bestMatch: (query !== '' && !isLoading && reply.places?.[0]) || null,
    retrySearch: () => setAttemptCount(attemptCount + 1),
  };
}
