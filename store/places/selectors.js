import { decideActivation, getActivePlaces, getCarriedOverPlace } from '../../domain/activePlaces';
import { getLocalDate } from '../../utils/time';
import { createLruSelector } from '../createLruSelector';
import { selectLastPlanPlaceId, selectPlaces, selectStarterPlaceId } from './slice';
import { selectNowMs } from '../device/slice';
import { selectTier } from '../entitlement/selectors';

export const selectLocalDate = createLruSelector([selectNowMs], getLocalDate);

export const selectActivePlaces = createLruSelector(
  [selectPlaces, selectStarterPlaceId, selectTier, selectLocalDate],
  (places, starterPlaceId, tier, date) => getActivePlaces({ places, starterPlaceId, tier, date }),
);

export const selectCarriedOverPlace = createLruSelector(
  [selectPlaces, selectActivePlaces, selectLastPlanPlaceId, selectTier],
  (places, activePlaces, lastPlanPlaceId, tier) =>
    getCarriedOverPlace({ places, activePlaces, lastPlanPlaceId, tier }),
);

/** The places that Plan and Today run on: the active ones and the carried-over one. */
export const selectCurrentPlaces = createLruSelector(
  [selectActivePlaces, selectCarriedOverPlace],
  (activePlaces, carriedOverPlace) =>
    carriedOverPlace ? [...activePlaces, carriedOverPlace] : activePlaces,
);

/** Applies `decideActivation` to the current state. */
export function selectActivationDecision(state, { candidate, isReplacement = false }) {
  return decideActivation({
    candidate,
    isReplacement,
    places: selectPlaces(state),
    activePlaces: selectActivePlaces(state),
    tier: selectTier(state),
  });
}

function getPlaceStatus(place, { isActive, isCarriedOver }) {
  if (isActive) return place.staysActive ? 'staysActive' : 'active';
  return isCarriedOver ? 'carriedOver' : 'inactive';
}

/** One `{ place, isActive, status }` per place that is saved, active or carried over. */
export const selectPlaceViews = createLruSelector(
  [selectPlaces, selectActivePlaces, selectCarriedOverPlace],
  (places, activePlaces, carriedOverPlace) =>
    places
      .map((place) => {
        const isActive = activePlaces.includes(place);
        const isCarriedOver = place === carriedOverPlace;
        return { place, isActive, status: getPlaceStatus(place, { isActive, isCarriedOver }) };
      })
      .filter(({ place, status }) => place.saved || status !== 'inactive'),
);
