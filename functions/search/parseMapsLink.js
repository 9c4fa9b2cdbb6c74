import { unescape } from 'node:querystring';

import { parseCoordinates } from './parseCoordinates.js';

/** A URL or a `geo:` URI, alone or inside other text. A typed pair can have a space in it. */
const LINK_PATTERN =
  /\b(?:geo:|[a-z-]+:\/\/|(?:\w+\.)?(?:google|apple|openstreetmap|osm|bing|waze)\.[a-z.]+[/?#])(?:, (?=-?\d)|\S)+/i;
const TRAILING_PUNCTUATION = /[.,;!)>"]{1,3}$/;

const LAT = String.raw`(?<lat>-?\d+(?:\.\d+)?)`;
const LON = String.raw`(?<lon>-?\d+(?:\.\d+)?)`;
// These two match the last occurrence: Google lists earlier places, and a route's start, before it.
const GOOGLE_PIN_PATTERN = new RegExp(`^.*!3d${LAT}!4d${LON}`);
const GOOGLE_WAYPOINT_PATTERN = new RegExp(`^.*!2m2!1d${LON}!2d${LAT}`);
const GOOGLE_PATH_PATTERN = /\/maps\/(?:place|search|dir(?:\/[^/@]*)*)\/(?!data=)([^/@?]+)/;
const GOOGLE_VIEW_PATTERN = new RegExp(`/@${LAT},${LON}`);
const OSM_VIEW_PATTERN = new RegExp(String.raw`#(?:map=)?[\d.]+/${LAT}/${LON}`);
/** Unlike the `ll` of other services, Yandex's has the longitude first. */
const YANDEX_VIEW_PATTERN = new RegExp(String.raw`yandex\..*[?&]ll=${LON}(?:,|%2C)${LAT}`, 'i');
/** "geo:0,0?q=…" has no position of its own. */
const GEO_URI_PATTERN = new RegExp(String.raw`^geo:(?!0,0\?)${LAT},${LON}`, 'i');

const OSM_SHORT_CODE = {
  pattern: /(?:osm|openstreetmap)\.org\/go\/([\w~]{1,10})/,
  digits: 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~',
};
const WAZE_GEOHASH = {
  pattern: /waze\.com\/ul\/h([\db-hjkmnp-z]{1,12})/,
  digits: '0123456789bcdefghjkmnpqrstuvwxyz',
};

/** These give the link that a consent page or a redirector leads to. */
const REDIRECT_PARAMETERS = ['continue', 'link', 'url', 'u', 'q'];
/** These give the marked place or the destination, as coordinates or as text. */
const PLACE_PARAMETERS = ['coordinate', 'destination', 'daddr', 'address', 'q', 'query', 'name'];
/** These give only coordinates: of a destination, and then of the view. */
const POSITION_PARAMETERS = ['route', 'to', 'll', 'latlng', 'center', 'viewpoint', 'cp'];

export const hasLink = (text) => LINK_PATTERN.test(text);

/** Reads "loc:1,2 (Home)", "ll.1,2", "Home@1,2", "1~2", or the end of "start;end". */
const parsePositionValue = (value) =>
  parseCoordinates(value.replace(/^loc:|^ll\.|^.*[@;]|\(.*/g, '').replace('~', ','));

const parsePair = (lat, lon) => (lat && lon ? parseCoordinates(`${lat}, ${lon}`) : null);

function matchPosition(link, pattern) {
  const { lat, lon } = link.match(pattern)?.groups ?? {};
  return parsePair(lat, lon);
}

/** The bits of a Morton code halve the ranges of longitude and latitude in turn. */
function matchMortonCode(link, { pattern, digits }) {
  const code = link.match(pattern)?.[1];
  if (!code) return null;
  const bits = [...code].flatMap((digit) => [
    ...digits.indexOf(digit).toString(2).padStart(Math.log2(digits.length), '0'),
  ]);
  const [lonFraction, latFraction] = [0, 1].map((axis) => {
    const axisBits = bits.filter((_, index) => index % 2 === axis);
    return parseInt(axisBits.join(''), 2) / 2 ** axisBits.length;
  });
  return { lat: 180 * latFraction - 90, lon: 360 * lonFraction - 180 };
}

/**
 * Reads a link of Google Maps, Apple Maps, OpenStreetMap or a similar service, or a `geo:` URI.
 * Nothing is fetched, so a shortened link has no position.
 *
 * Returns null if `text` contains no link, and else:
 * - `position`: its marker, else the centre of its view, else null;
 * - `text`: the name of its place, else the text around it;
 * - `biasPosition`: where it searches for that name, or null.
 */
export function parseMapsLink(text) {
  const link = text.match(LINK_PATTERN)?.[0].replace(TRAILING_PUNCTUATION, '');
  if (!link) return null;

  const parameters = new URLSearchParams(link.match(/\?([^#]*)/)?.[1]);
  const listValues = (names) => names.flatMap((name) => parameters.get(name) ?? []);
  const targetLink = listValues(REDIRECT_PARAMETERS).find(hasLink);
  if (targetLink) return parseMapsLink(targetLink);

  const pathSegment = link.match(GOOGLE_PATH_PATTERN)?.[1] ?? '';
  const placeValues = [...listValues(PLACE_PARAMETERS), unescape(pathSegment.replaceAll('+', ' '))];
  const placeName = placeValues.find(Boolean);
  const biasPosition = parseCoordinates(parameters.get('sll') ?? '');

  const position = [
    matchPosition(link, GOOGLE_PIN_PATTERN),
    parsePair(parameters.get('mlat'), parameters.get('mlon')),
    ...placeValues.map(parsePositionValue),
    matchPosition(link, GOOGLE_WAYPOINT_PATTERN),
    matchPosition(link, GEO_URI_PATTERN),
    matchPosition(link, YANDEX_VIEW_PATTERN),
    ...listValues(POSITION_PARAMETERS).map(parsePositionValue),
    parsePair(parameters.get('lat'), parameters.get('lon')),
    matchPosition(link, GOOGLE_VIEW_PATTERN),
    matchPosition(link, OSM_VIEW_PATTERN),
    matchMortonCode(link, OSM_SHORT_CODE),
    matchMortonCode(link, WAZE_GEOHASH),
    placeName ? null : biasPosition,
  ].find(Boolean);
  return {
    position: position ?? null,
    text: placeName ?? text.replace(LINK_PATTERN, '').trim(),
    biasPosition,
  };
}
