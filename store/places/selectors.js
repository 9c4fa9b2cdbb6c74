import { getActivePlaces, getCarriedOverPlace, isPlaceEnabled } from '../../domain/activePlaces';
import { getLocalDate } from '../../utils/time';
import { createLruSelector, createStructuredLruSelector } from '../createLruSelector';
import { selectLastPlanPlaceId, selectPlaces, selectStarterPlaceId } from './slice';
import { selectNowMs } from '../device/slice';
import { selectTier } from '../entitlement/selectors';

export const selectLocalDate = createLruSelector([selectNowMs], getLocalDate);

export const selectActivePlaces = createStructuredLruSelector(
  {
    places: selectPlaces,
    starterPlaceId: selectStarterPlaceId,
    lastPlanPlaceId: selectLastPlanPlaceId,
    tier: selectTier,
    date: selectLocalDate,
  },
  getActivePlaces,
);

export const selectCarriedOverPlace = createStructuredLruSelector(
  {
    places: selectPlaces,
    activePlaces: selectActivePlaces,
    lastPlanPlaceId: selectLastPlanPlaceId,
    tier: selectTier,
  },
  getCarriedOverPlace,
);

/** The places that Plan and Today run on: the active ones and the carried-over one. */
export const selectCurrentPlaces = createLruSelector(
  [selectActivePlaces, selectCarriedOverPlace],
  (activePlaces, carriedOverPlace) =>
    carriedOverPlace ? [...activePlaces, carriedOverPlace] : activePlaces,
);

/** Returns a key under `places.status` in the locales, or null for a place that is not listed. */
function getPlaceStatus(place, { activePlaces, carriedOverPlace, date, tier }) {
  if (activePlaces.includes(place)) {
    return tier === 'plus' && place.staysActive ? 'staysActive' : 'active';
  }
  if (place === carriedOverPlace) return 'carriedOver';
  if (tier === 'plus' && isPlaceEnabled(place, date)) return 'overLimit';
  if (place.saved) return 'inactive';
  return tier === 'plus' && place.deactivatedDate === date ? 'inactiveUnsaved' : null;
}

/** One `{ place, isActive, status }` per place that Places and the picker list. */
export const selectPlaceViews = createStructuredLruSelector(
  {
    places: selectPlaces,
    activePlaces: selectActivePlaces,
    carriedOverPlace: selectCarriedOverPlace,
    date: selectLocalDate,
    tier: selectTier,
  },
  ({ places, ...context }) =>
    places
      .map((place) => ({
        place,
        isActive: context.activePlaces.includes(place),
        status: getPlaceStatus(place, context),
      }))
      .filter(({ status }) => status !== null),
);
