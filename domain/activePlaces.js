import minBy from 'lodash/minBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { getDestinationError, removeDestination } from './routeRequest';
import { TIER_LIMITS } from './tiers';
import { getDistanceM } from '../utils/geo';

/** About the error of a phone's position. */
const SAME_POSITION_RADIUS_M = 30;
/** From a search result, such as the centre of a neighbourhood or park, to a door or gate in it. */
const NEARBY_RADIUS_M = 250;

export function isSamePosition(first, second) {
  return getDistanceM(first, second) <= SAME_POSITION_RADIUS_M;
}

function isNearby(first, second) {
  return getDistanceM(first, second) <= NEARBY_RADIUS_M;
}

export function toNamedPosition(place) {
  return pick(place, ['name', 'lat', 'lon']);
}

/** True when the user has turned `place` on for `date`. The tier's limit can still exclude it. */
export function isPlaceEnabled({ staysActive, activeDates }, date) {
  return staysActive || activeDates.includes(date);
}

/**
 * Returns the places that are active on `date`, earliest created first, within the tier's limit.
 * `starterPlaceId` is the place last chosen on Starter. It takes priority over places that a
 * lapsed subscription left enabled. After a renewal, the last plan's place takes priority.
 */
export function getActivePlaces({ places, starterPlaceId, lastPlanPlaceId, tier, date }) {
  const enabledPlaces = sortBy(places, 'createdAt').filter((place) => isPlaceEnabled(place, date));
  const { activePlaceCount } = TIER_LIMITS[tier];
  if (tier === 'plus') {
    const placesByPriority = sortBy(enabledPlaces, ({ id }) => id !== lastPlanPlaceId);
    return enabledPlaces.filter((place) => placesByPriority.indexOf(place) < activePlaceCount);
  }
  if (starterPlaceId === null) return enabledPlaces.slice(0, activePlaceCount);
  return places.filter(
    ({ id, activeDates }) => id === starterPlaceId && activeDates.includes(date),
  );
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

/** Returns the stored place with the id of `start`, else the nearest within 30 m, else null. */
export function findSamePlace(places, start) {
  const storedPlace = places.find(({ id }) => id === start.id);
  if (storedPlace) return storedPlace;
  const nearestPlace = minBy(places, (place) => getDistanceM(place, start));
  return nearestPlace && isSamePosition(nearestPlace, start) ? nearestPlace : null;
}

/** Returns `place` with its request reversed if `start` is at that request's destination. */
function reverseFromStart(place, start) {
  const { destination } = place.lastRequest;
  if (!destination || !isNearby(destination, start)) return null;
  if (getDistanceM(place, start) < getDistanceM(destination, start)) return null;
  const movedDestination = { ...destination, lat: start.lat, lon: start.lon };
  const canMove = !isSamePosition(destination, start) && !getDestinationError(place, start);
  return {
    ...place,
    lastRequest: {
      ...place.lastRequest,
      destination: canMove ? movedDestination : destination,
      isReversed: true,
    },
  };
}

function movePlace(place, start) {
  const { destination } = place.lastRequest;
  const isDestinationInvalid = destination && getDestinationError(start, destination);
  const lastRequest = isDestinationInvalid
    ? removeDestination(place.lastRequest)
    : place.lastRequest;
  return { ...place, ...toNamedPosition(start), lastRequest };
}

function resolveStart({ start, isReplacement, planPlace, places, activePlaces, tier }) {
  const samePlace = findSamePlace(places, start);
  const reversedPlace = planPlace && !isReplacement && reverseFromStart(planPlace, start);
  // On Plus, a destination that is a stored place has a plan of its own.
  if (reversedPlace && (tier === 'starter' || !samePlace)) {
    return { resolution: 'reversed', place: reversedPlace };
  }
  if (samePlace) return { resolution: 'existing', place: samePlace };

  // A saved place keeps its position through a lapse, so a nearby start replaces it instead.
  const [activePlace] = activePlaces;
  if (tier === 'starter' && activePlace && !activePlace.saved && isNearby(activePlace, start)) {
    return { resolution: 'moved', place: movePlace(activePlace, start) };
  }
  return { resolution: 'new', place: start };
}

/**
 * Decides every activation: which place `start` is, and whether the tier's limit allows it.
 *
 * @param {object} options
 * @param {object} options.start A stored Place or a new one.
 * @param {boolean} options.isReplacement Starter's active place may be replaced.
 * @param {object} [options.planPlace] The place whose request a start at its destination reverses.
 * @returns {{
 *   isAllowed: boolean,
 *   resolution: 'existing' | 'reversed' | 'moved' | 'new',
 *   place: object,
 *   replacedPlaceId: string | null,
 * }}
 */
export function decideActivation(options) {
  const { isReplacement, activePlaces, tier } = options;
  const { resolution, place } = resolveStart(options);
  const otherPlaces = activePlaces.filter(({ id }) => id !== place.id);
  if (!isAtLimit(otherPlaces, tier)) {
    return { isAllowed: true, resolution, place, replacedPlaceId: null };
  }
  const [otherPlace] = otherPlaces;
  const isAllowed = tier === 'starter' && (isReplacement || isNearby(otherPlace, place));
  return { isAllowed, resolution, place, replacedPlaceId: isAllowed ? otherPlace.id : null };
}
