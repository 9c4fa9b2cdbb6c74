import { roundPosition } from '../../utils/geo';
import { callApi } from '../resources/thunks';

/** The limits of `searchPlace`, in characters. */
export const MAX_QUERY_LENGTH = 200;
const MAX_LINK_QUERY_LENGTH = 2000;
/** About 1 km, which is as much as a search needs to know. */
const BIAS_DECIMAL_COUNT = 2;

export const containsLink = (query) => /https?:\/\//i.test(query);

/**
 * Resolves to `{ places, failureCause }`. After a failure, `places` is null and the cause is
 * 'tooLong', 'offline' or 'server'. An empty `query` lists the covered regions. Places near the
 * optional `position` come first.
 */
export function searchPlaces(query, position) {
  return async (dispatch) => {
    const maxLength = containsLink(query) ? MAX_LINK_QUERY_LENGTH : MAX_QUERY_LENGTH;
    if (query.length > maxLength) return { places: null, failureCause: 'tooLong' };
    const bias = position && { biasPosition: roundPosition(position, BIAS_DECIMAL_COUNT) };
    const { data, failureCause } = await dispatch(
      callApi('searchPlaces', (api) => api.searchPlace({ q: query, ...bias })),
    );
    return { places: data?.places ?? null, failureCause };
  };
}
