import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { TIER_LIMITS } from './tiers';
import { getDistanceM } from '../utils/geo';

const SAME_PLACE_RADIUS_M = 250;

/**
 * Returns the places that are active on `date`, earliest created first, within the tier's limit.
 * `starterPlaceId` is the place last chosen on Starter. It takes priority over places that were
 * left active by a lapsed subscription, whose flags are kept for a renewal.
 */
export function getActivePlaces({ places, starterPlaceId, tier, date }) {
  if (tier === 'starter' && starterPlaceId !== null) {
    return places.filter(
      ({ id, activeDates }) => id === starterPlaceId && activeDates.includes(date),
    );
  }
  const flaggedPlaces = places.filter(
    ({ staysActive, activeDates }) => staysActive || activeDates.includes(date),
  );
  return sortBy(flaggedPlaces, 'createdAt').slice(0, TIER_LIMITS[tier].activePlaceCount);
}

function isAtLimit(activePlaces, tier) {
  return activePlaces.length >= TIER_LIMITS[tier].activePlaceCount;
}

/** Returns the last plan's place when it is not active but could still be chosen, else null. */
export function getCarriedOverPlace({ places, activePlaces, lastPlanPlaceId, tier }) {
  const place = places.find(({ id }) => id === lastPlanPlaceId);
  if (!place || activePlaces.includes(place) || isAtLimit(activePlaces, tier)) return null;
  return place;
}

function findPlaceNear(places, position) {
  const nearest = minBy(places, (place) => getDistanceM(place, position));
  return nearest && getDistanceM(nearest, position) <= SAME_PLACE_RADIUS_M ? nearest : null;
}

/**
 * Decides every activation. `candidate` is a stored place or a new one; a new one within 250 m of
 * a stored place resolves to that place, unless it is an explicit Starter replacement.
 *
 * @returns {{ isAllowed: boolean, place: object, replacedPlaceId: string | null }}
 */
export function decideActivation({ candidate, isReplacement, places, activePlaces, tier }) {
  const storedPlace = places.find(({ id }) => id === candidate.id);
  if (isReplacement && tier === 'starter') {
    const replacedPlace = activePlaces.find(({ id }) => id !== candidate.id);
    const place = storedPlace ?? candidate;
    return { isAllowed: true, place, replacedPlaceId: replacedPlace?.id ?? null };
  }
  const place =
    storedPlace ??
    findPlaceNear(activePlaces, candidate) ??
    findPlaceNear(places, candidate) ??
    candidate;
  const isAllowed = activePlaces.includes(place) || !isAtLimit(activePlaces, tier);
  return { isAllowed, place, replacedPlaceId: null };
}
