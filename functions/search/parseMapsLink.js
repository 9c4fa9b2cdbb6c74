import { unescape } from 'node:querystring';

import { parseCoordinates } from './parseCoordinates.js';

/** A URL or a `geo:` URI, alone or inside other text. A typed pair can have a space in it. */
const LINK_PATTERN =
  /(?<![\w.-])(?:geo:|[a-z-]+:\/\/|(?:\w+\.)?(?:google|apple|openstreetmap|osm|bing|waze)\.[a-z.]+[/?#])(?:, (?=-?\d)|\S)+/i;
const TRAILING_PUNCTUATION = /[.,;)>"]{1,3}$/;

const LAT = String.raw`(?<lat>-?\d+(?:\.\d+)?)`;
const LON = String.raw`(?<lon>-?\d+(?:\.\d+)?)`;
// These two match the last occurrence: Google lists earlier places, and a route's start, before it.
const GOOGLE_PIN_PATTERN = new RegExp(`^.*!3d${LAT}!4d${LON}`);
const GOOGLE_WAYPOINT_PATTERN = new RegExp(`^.*!2m2!1d${LON}!2d${LAT}`);
const GOOGLE_PATH_PATTERN = /\/maps\/(?:place|search|dir(?:\/[^/@]*)*)\/(?!data=)([^/@?]+)/;
const GOOGLE_VIEW_PATTERN = new RegExp(`/@${LAT},${LON}`);
const OSM_VIEW_PATTERN = new RegExp(String.raw`#(?:map=)?[\d.]+/${LAT}/${LON}`);
const OSM_SHORT_LINK_PATTERN = /(?:osm|openstreetmap)\.org\/go\/([\w~]{1,10})/;
const OSM_SHORT_LINK_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~';
/** "geo:0,0?q=…" has no position of its own. */
const GEO_URI_PATTERN = new RegExp(String.raw`^geo:(?!0,0\?)${LAT},${LON}`, 'i');

/** These name the marked place, as coordinates or as text. */
const PLACE_PARAMETERS = ['coordinate', 'destination', 'daddr', 'route', 'address', 'q', 'query'];
const VIEW_PARAMETERS = ['ll', 'center', 'sll', 'viewpoint', 'cp'];

export const hasLink = (text) => LINK_PATTERN.test(text);

/** Reads "loc:-34.9,-56.1 (Home)", "Home@-34.9,-56.1", "-34.9~-56.1", or the end of "start;end". */
const parsePositionValue = (value) =>
  parseCoordinates(value.replace(/^loc:|^.*[@;]|\(.*/g, '').replace('~', ','));

const parsePair = (lat, lon) => (lat && lon ? parseCoordinates(`${lat}, ${lon}`) : null);

function matchPosition(link, pattern) {
  const { lat, lon } = link.match(pattern)?.groups ?? {};
  return parsePair(lat, lon);
}

/** The code's bits halve the ranges of longitude and latitude in turn, six to a character. */
function decodeOsmShortLink(link) {
  const code = link.match(OSM_SHORT_LINK_PATTERN)?.[1];
  if (!code) return null;
  const bits = [...code].flatMap((digit) => [
    ...OSM_SHORT_LINK_DIGITS.indexOf(digit).toString(2).padStart(6, '0'),
  ]);
  const [lonFraction, latFraction] = [0, 1].map((axis) => {
    const axisBits = bits.filter((_, index) => index % 2 === axis);
    return parseInt(axisBits.join(''), 2) / 2 ** axisBits.length;
  });
  return { lat: 180 * latFraction - 90, lon: 360 * lonFraction - 180 };
}

/**
 * Reads a link of Google Maps, Apple Maps, OpenStreetMap or a similar service, or a `geo:` URI.
 * Nothing is fetched, so a link that only redirects has no position.
 *
 * @returns {{ position: { lat, lon } | null, text: string } | null} The link's marker, else the
 *   centre of its view, and the text that names its place. Null if `text` contains no link.
 */
export function parseMapsLink(text) {
  const link = text.match(LINK_PATTERN)?.[0].replace(TRAILING_PUNCTUATION, '');
  if (!link) return null;

  const parameters = new URLSearchParams(link.match(/\?([^#]*)/)?.[1]);
  const listValues = (names) => names.flatMap((name) => parameters.getAll(name));
  const pathSegment = link.match(GOOGLE_PATH_PATTERN)?.[1] ?? '';
  const placeValues = [...listValues(PLACE_PARAMETERS), unescape(pathSegment.replaceAll('+', ' '))];

  const positions = [
    matchPosition(link, GOOGLE_PIN_PATTERN),
    parsePair(parameters.get('mlat'), parameters.get('mlon')),
    ...placeValues.map(parsePositionValue),
    matchPosition(link, GOOGLE_WAYPOINT_PATTERN),
    matchPosition(link, GEO_URI_PATTERN),
    ...listValues(VIEW_PARAMETERS).map(parsePositionValue),
    parsePair(parameters.get('lat'), parameters.get('lon')),
    matchPosition(link, GOOGLE_VIEW_PATTERN),
    matchPosition(link, OSM_VIEW_PATTERN),
    decodeOsmShortLink(link),
  ];
  return {
    position: positions.find(Boolean) ?? null,
    text: placeValues.find(Boolean) ?? text.replace(LINK_PATTERN, '').trim(),
  };
}
