// Parses typed distances and durations. A comma or a point separates the decimals.
import { METERS_PER_DISTANCE_UNIT } from '../constants/units';

const NUMBER = String.raw`(\d+[.,]?\d*|[.,]\d+)`;
const MINUTE_UNIT = String.raw`(?:m|mins?|minutes?|['’])`;
const DISTANCE_PATTERN = new RegExp(String.raw`^${NUMBER} ?(?:([a-z]+)\.?)?$`);
const MINUTES_PATTERN = new RegExp(`^${NUMBER} ?${MINUTE_UNIT}?$`);
const HOURS_PATTERN = new RegExp(
  `^${NUMBER} ?(?::|h|hrs?|hours?) ?(?:([0-5]?[0-9]) ?${MINUTE_UNIT}?)?$`,
);
const KILOMETERS_PATTERN = /^(k|kms?|kilomet(re|er)s?)$/;
const MILES_PATTERN = /^(mi|miles?)$/;
const METERS_PATTERN = /^(m|met(re|er)s?)$/;

/** Converts the digits and separators of East Asian, Arabic and Persian keypads to ASCII. */
export function normalizeNumberText(text) {
  return (
    text
      .normalize('NFKC')
      // Both ranges of digits begin at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
      .replace(/[٫。]/g, '.')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

function parseDecimal(text) {
  return Number(text.replace(',', '.'));
}

/** Parses "7,5", "10k", "3.1 mi" or "1,500 m", else returns null. A bare number is in `units`. */
export function parseDistanceM(text, units) {
  const [, number, unit] = normalizeNumberText(text).match(DISTANCE_PATTERN) ?? [];
  if (!number) return null;
  if (!unit) return parseDecimal(number) * METERS_PER_DISTANCE_UNIT[units];
  if (KILOMETERS_PATTERN.test(unit)) return parseDecimal(number) * METERS_PER_DISTANCE_UNIT.metric;
  if (MILES_PATTERN.test(unit)) return parseDecimal(number) * METERS_PER_DISTANCE_UNIT.imperial;
  // In metres, a separator before exactly three digits groups thousands.
  return METERS_PATTERN.test(unit) ? parseDecimal(number.replace(/[.,](?=\d{3}$)/, '')) : null;
}

/** Parses "45", "45 min", "1,5 h", "1h30" or "1:30", else returns null. */
export function parseDurationS(text) {
  const normalizedText = normalizeNumberText(text);
  const [, minutes] = normalizedText.match(MINUTES_PATTERN) ?? [];
  if (minutes) return parseDecimal(minutes) * 60;
  const [, hours, extraMinutes = '0'] = normalizedText.match(HOURS_PATTERN) ?? [];
  return hours ? parseDecimal(hours) * 3600 + Number(extraMinutes) * 60 : null;
}
