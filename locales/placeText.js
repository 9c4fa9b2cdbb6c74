import { t } from 'i18next';

/** The stored name of a located or pinned position until its street or locality is known. */
export function formatCoordinateName({ lat, lon }) {
  return `${lat.toFixed(3)}, ${lon.toFixed(3)}`;
}

export function hasCoordinateName({ name }) {
  return /^-?\d+\.\d+, -?\d+\.\d+$/.test(name);
}

/** Plan shows "Your spot" in place of coordinates. */
export function formatPlaceName(position) {
  return hasCoordinateName(position) ? t('places.unnamed') : position.name;
}
