import { decode, encode } from '@googlemaps/polyline-codec';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

// The server rounds coordinates to 6 decimals, so the encoding is lossless.
const DECIMAL_COUNT = 6;

const encodePolyline = weakMapMemoize((polyline) => encode(polyline, DECIMAL_COUNT));

function convertPolyline(item, convert) {
  return { ...item, route: { ...item.route, polyline: convert(item.route.polyline) } };
}

function encodeItem(item) {
  return item.route ? convertPolyline(item, encodePolyline) : item;
}

/** A damaged item passes through, so that its schema rejects it alone. */
function decodeItem(item) {
  const isEncoded = typeof item?.route?.polyline === 'string';
  return isEncoded ? convertPolyline(item, (text) => decode(text, DECIMAL_COUNT)) : item;
}

/**
 * Stores the scheduled routes' polylines encoded. As plain JSON, 50 routes of 30 km can take 3 MB,
 * and Android cannot read an AsyncStorage value over 2 MB.
 */
export const polylineTransform = createTransform(
  (items) => items.map(encodeItem),
  (items) => items.map(decodeItem),
  { whitelist: ['items'] },
);
