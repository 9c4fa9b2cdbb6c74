import { t } from 'i18next';

/** Names a position after a street, or by its coordinates when `streetName` is undefined. */
export function formatPositionName({ lat, lon }, streetName) {
  if (streetName) return t('places.nearStreet', { street: streetName });
  return `${lat.toFixed(3)}, ${lon.toFixed(3)}`;
}

/** A place from the location or a pin has no name until its plan has loaded. */
export function formatPlaceName(place) {
  return place.name ?? t('places.unnamed');
}
