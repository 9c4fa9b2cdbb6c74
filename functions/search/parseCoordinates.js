const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE = `([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER})(?: ?'(?: ?(${NUMBER})(?: ?")?)?)?)?)?`;
const SEPARATOR = '(?: ?[,;/] ?| |(?<=[NSEW])|(?=[NSEW]))';
const createPairPattern = (component) =>
  new RegExp(`^(?<first>${component})${SEPARATOR}(?<second>${component})$`);
const PAIR_PATTERNS = [
  createPairPattern(`${ANGLE}(?: ?[NSEW])?`),
  createPairPattern(`[NSEW] ?${ANGLE}`),
  // No address has numbers with four decimals, so such a pair counts inside other text too.
  /(?<first>-?\d+\.\d{4,}), ?(?<second>-?\d+\.\d{4,})(?![\d °]*[NSEW]\b)/,
];
const ANGLE_PATTERN = new RegExp(ANGLE);
const DECIMAL_COMMA = /(\d+),(\d+)/g;
const SUBDIVISION_COUNT = 60;

function normalizeNotation(text) {
  const normalizedText = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/GEO:|(?:LAT(?:ITUDE)?|LONGITUDE|LONG?|LNG) ?[:=]?|[()[\]\p{Cf}]/gu, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const hasDecimalCommas =
    !normalizedText.includes('.') && normalizedText.match(DECIMAL_COMMA)?.length === 2;
  return hasDecimalCommas ? normalizedText.replace(DECIMAL_COMMA, '$1.$2') : normalizedText;
}

function getAxis(component) {
  if (/[NS]/.test(component)) return 'lat';
  return /[EW]/.test(component) ? 'lon' : 'unknown';
}

/** Returns signed degrees, or NaN if the minutes or the seconds are 60 or more. */
function parseComponent(component) {
  const [, sign, ...parts] = component.match(ANGLE_PATTERN);
  const [degrees, minutes, seconds] = parts.map((part) => Number(part ?? 0));
  if (Math.max(minutes, seconds) >= SUBDIVISION_COUNT) return NaN;
  const magnitude = degrees + (minutes + seconds / SUBDIVISION_COUNT) / SUBDIVISION_COUNT;
  return sign === '-' || /[SW]/.test(component) ? -magnitude : magnitude;
}

/**
 * Returns the `{ lat, lon }` that `text` states in decimal degrees or in degrees, minutes and
 * seconds, or null. The latitude comes first unless hemisphere letters or labels say otherwise.
 */
export function parseCoordinates(text) {
  const normalizedText = normalizeNotation(text);
  const match = PAIR_PATTERNS.map((pattern) => normalizedText.match(pattern)).find(Boolean);
  if (!match) return null;

  const { first, second } = match.groups;
  const axes = [first, second].map(getAxis).join();
  // Either both components have a hemisphere letter or neither has: "12 E 45" is an address.
  if (!['lat,lon', 'lon,lat', 'unknown,unknown'].includes(axes)) return null;

  const isLonFirst = axes === 'lon,lat' || /^\W*(?:lon|lng)/i.test(text);
  const [latComponent, lonComponent] = isLonFirst ? [second, first] : [first, second];
  const lat = parseComponent(latComponent);
  const lon = parseComponent(lonComponent);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
