import { decode, encode } from '@googlemaps/polyline-codec';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

// The server rounds coordinates to 6 decimals, so the encoding is lossless.
const DECIMAL_COUNT = 6;

const encodePolyline = weakMapMemoize((polyline) => encode(polyline, DECIMAL_COUNT));

function mapPolylines(items, convertPolyline) {
  return items.map(({ route, ...item }) => ({
    ...item,
    route: route && { ...route, polyline: convertPolyline(route.polyline) },
  }));
}

/**
 * Stores the scheduled routes' polylines encoded. As plain JSON, 50 routes of 30 km can take 3 MB,
 * and Android cannot read an AsyncStorage value over 2 MB.
 */
export const polylineTransform = createTransform(
  (items) => mapPolylines(items, encodePolyline),
  (items) => mapPolylines(items, (text) => decode(text, DECIMAL_COUNT)),
  { whitelist: ['items'] },
);
