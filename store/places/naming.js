import { hasCoordinateName } from '../../locales/placeText';
import { selectRouteSetEntry } from '../resources/slice';
import { searchPlaces } from './search';
import { positionNamed } from './slice';

/** The named streets of a place's first route, in order from the place. */
function selectStreetNames(state, place) {
  const streets = selectRouteSetEntry(state, place).data?.routes[0]?.streets ?? [];
  const streetNames = streets.map(({ name }) => name).filter(Boolean);
  return place.lastRequest.isReversed ? streetNames.reverse() : streetNames;
}

function namePosition(position, streetName) {
  return async (dispatch) => {
    if (!position || !hasCoordinateName(position)) return;
    // A search for a coordinate pair describes its locality.
    const name =
      streetName ?? (await dispatch(searchPlaces(position.name))).places?.[0]?.description;
    if (name) dispatch(positionNamed({ lat: position.lat, lon: position.lon, name }));
  };
}

/** Names a located or pinned place, and its destination, after a street, else the locality. */
export function nameEndpoints(place) {
  return (dispatch, getState) => {
    const streetNames = selectStreetNames(getState(), place);
    return Promise.all([
      dispatch(namePosition(place, streetNames[0])),
      dispatch(namePosition(place.lastRequest.destination, streetNames.at(-1))),
    ]);
  };
}
