import { decideActivation, getActivePlaces, getCarriedOverPlace } from '../../domain/activePlaces';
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
