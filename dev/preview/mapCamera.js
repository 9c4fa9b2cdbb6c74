import { zoomIdentity } from 'd3-zoom';

import { getBounds } from './basemap';
import { projectCoordinate, unprojectPoint } from './projection.mjs';

/** The lowest and highest zoom, in CSS pixels per world unit. */
export const SCALE_EXTENT = [0.00002, 3];

/** Returns the pixel rectangle that remains of `size` inside all of `paddings`. */
export function getViewport(size, ...paddings) {
  const sumPadding = (edge) => paddings.reduce((sum, padding) => sum + (padding?.[edge] ?? 0), 0);
  const [left, top] = [sumPadding('left'), sumPadding('top')];
  const width = Math.max(1, size.width - left - sumPadding('right'));
  const height = Math.max(1, size.height - top - sumPadding('bottom'));
  return { left, top, width, height };
}

/** Returns the d3-zoom transform that fits `coordinates` into `viewport`. */
export function getFitTransform(coordinates, { left, top, width, height }) {
  const [[minX, maxX], [minY, maxY]] = getBounds(coordinates.map(projectCoordinate));
  return zoomIdentity
    .translate(left + width / 2, top + height / 2)
    .scale(Math.min(width / (maxX - minX), height / (maxY - minY), SCALE_EXTENT[1]))
    .translate(-(minX + maxX) / 2, -(minY + maxY) / 2);
}

export function getRegionCorners({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return [-0.5, 0.5].map((offset) => ({
    latitude: latitude + offset * latitudeDelta,
    longitude: longitude + offset * longitudeDelta,
  }));
}

export function getVisibleRegion(transform, { left, top, width, height }) {
  const [northWest, center, southEast] = [0, 0.5, 1].map((share) =>
    unprojectPoint(transform.invert([left + share * width, top + share * height])),
  );
  return {
    ...center,
    latitudeDelta: northWest.latitude - southEast.latitude,
    longitudeDelta: southEast.longitude - northWest.longitude,
  };
}
