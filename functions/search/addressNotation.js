/** The start of a postal code: "9494", "114 55" or "00-950". */
const POSTAL_DIGITS = String.raw`(?:\d{4}|\d{3} \d{2}\b|\d{2}-\d{3}\b)`;
const WORD_START = String.raw`(?<![\p{L}\p{M}\p{N}])`;
const UNIT_LABELS = 'ap|apto?|apartment|apartamento|suite|ste|unit|flat|piso|floor';

/**
 * Captures the country or state code before a postal code. With a hyphen ("FL-9494") it can be
 * anywhere; without one ("WA 98101", "FL9494") it starts the text, or follows a comma or a number.
 */
const AREA_CODE_PATTERN = new RegExp(
  String.raw`(?:${WORD_START}([a-z]{1,3}) ?- ?|(?<=^|, ?|\d )([a-z]{1,2}) ?)(?=${POSTAL_DIGITS})`,
  'giu',
);

/** `[pattern, replacement]`, in the order in which they apply. */
const REWRITE_RULES = [
  [String.raw`\s*[\n;]\s*`, ', '],
  [String.raw`\s+`, ' '],
  [String.raw`\p{Pd}`, '-'],
  // A unit within a building: "apto. 301", "Suite 2B", "Apt B", "Pine St #4".
  [String.raw`${WORD_START}(?:${UNIT_LABELS})(?:\.? ?#?\d{1,4}[a-z]?|\.? [a-z])(?=[ ,]|$)`, ''],
  [String.raw`(?<=^\d.*)# ?\w+`, ''],
  // The label of a house number or a postal code: "Nº 1234", "C.P. 11300".
  [String.raw`${WORD_START}(?:n\.?[°º]|nro|nr|no|c\.?p|plz|cep|zip(?: code)?)[.: ]*(?=\d)`, ''],
  // "Fl 4" is a floor, but "FL 9494" is not; "s/n" marks a house without a number.
  [String.raw`\bfl\.? \d{1,2}\b|\bs/n\b`, ''],
  // A thousands separator: "11.300".
  [String.raw`(?<=\b\d{1,2})\.(?=\d{3}\b)`, ''],
  // A house number without a space before it: "Hauptstraße11".
  [String.raw`(?<=\p{L}{4})(?=\d)`, ' '],
  // The extension of a ZIP+4 code.
  [String.raw`(?<=\b\d{5})-\d{4}\b`, ''],
  // The letters of a Dutch postal code: ", 1012 LG".
  [String.raw`(?<=, ?(?:NL-)?\d{4}) (?=[a-z]{2}(?: |,|$))`, ''],
  // A comma between a street and its house number: "12, rue Cler", "Gran Vía, 12".
  [String.raw`(?<=^\d+[a-z]?),|,(?= ?\d+[a-z]? ?(?:,|$))`, ' '],
].map(([pattern, replacement]) => [new RegExp(pattern, 'giu'), replacement]);

/**
 * Removes the parts of a written address that no map names.
 * @returns {{ text: string, areaCodes: string[] }} `areaCodes` preceded a postal code.
 */
export function simplifyAddress(address) {
  const text = REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    address.trim(),
  );
  return {
    text: text.replace(AREA_CODE_PATTERN, ','),
    areaCodes: [...text.matchAll(AREA_CODE_PATTERN)].map(([, hyphenatedCode, plainCode]) =>
      (hyphenatedCode ?? plainCode).toLowerCase(),
    ),
  };
}
