import { tokenizeText } from './tokenize.js';
import { listSynonyms, STOP_WORDS, STREET_TYPES } from './vocabulary.js';

/** The terms that a name contains are tracked in one 16-bit mask. */
const MAX_TERM_COUNT = 16;
/** "Walla Walla" and "New York, New York" need two; more only add work. */
const MAX_REPEAT_COUNT = 2;
/** As in "m l k way". Each one-letter prefix costs a scan of a large part of the index. */
const MAX_INITIAL_COUNT = 3;
const MIN_SELECTIVE_LENGTH = 3;
const NUMBER_PATTERN = /^\d+(?:[a-z]|bis)?$/;
const CORRECTABLE_PATTERN = /^[a-z]{5,16}$/;
const MAX_CORRECTED_TERM_COUNT = 2;
const CROSS_STREET = /(?:&| (?:and|y|esq\.?|esquina) )[^,]*/i;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/**
 * @typedef {object} QueryTerm
 * @property {string} text
 * @property {boolean} isPrefix Whether it matches every token that starts with `text`.
 * @property {boolean} isRequired Whether a result must match it.
 * @property {string[]} alternatives Match only whole tokens. Includes `text`.
 * @property {'word' | 'number' | 'streetType' | 'stopWord'} kind
 */

function getTermKind(text) {
  if (NUMBER_PATTERN.test(text)) return 'number';
  if (STREET_TYPES.has(text)) return 'streetType';
  return STOP_WORDS.has(text) ? 'stopWord' : 'word';
}

/**
 * Returns the longest MAX_TERM_COUNT terms of `query`, longest first. The order does not depend on
 * the order of the words, and it keeps a short prefix from taking a token that a longer term needs.
 * @returns {QueryTerm[]}
 */
function parseQueryTerms(query) {
  const tokens = tokenizeText(query)
    .sort()
    .filter((token, index, sortedTokens) => token !== sortedTokens[index - MAX_REPEAT_COUNT])
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_TERM_COUNT);

  // Without a selective word, a query such as "de la s" matches most of the world, so it is read
  // strictly: only a house number may be ignored, and a letter among other letters is no prefix.
  const isSelective = tokens.some(
    (text) => text.length >= MIN_SELECTIVE_LENGTH && getTermKind(text) === 'word',
  );
  const letterCount = tokens.filter((text) => text.length === 1).length;
  const areLettersPrefixes =
    letterCount === 1 || (letterCount <= MAX_INITIAL_COUNT && letterCount < tokens.length);
  const isNumeric = tokens.every((text) => getTermKind(text) === 'number');
  return tokens.map((text) => {
    const kind = getTermKind(text);
    const isRequired = isSelective ? kind === 'word' : kind !== 'number' || isNumeric;
    const isPrefix = text.length > 1 || areLettersPrefixes;
    return { text, kind, isPrefix, isRequired, alternatives: listSynonyms(text) };
  });
}

/** Returns every string one deletion, transposition, substitution or insertion from `text`. */
function listSingleEdits(text) {
  const edits = new Set();
  for (let index = 1; index <= text.length; index++) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  return [...edits];
}

/** Returns `terms` with the longest ones also matching a typo after their first letter. */
function addTypoAlternatives(terms) {
  return terms.map((term, index) =>
    index < MAX_CORRECTED_TERM_COUNT && CORRECTABLE_PATTERN.test(term.text)
      ? { ...term, alternatives: [...term.alternatives, ...listSingleEdits(term.text)] }
      : term,
  );
}

/**
 * Yields the readings of `query`, strictest first: as typed, with typos, without a cross street,
 * and each side of its first comma alone.
 * @returns {Generator<QueryTerm[]>}
 */
export function* generateTermLists(query) {
  const terms = parseQueryTerms(query);
  yield terms;
  if (terms.some(({ text }) => CORRECTABLE_PATTERN.test(text))) yield addTypoAlternatives(terms);
  if (CROSS_STREET.test(query)) yield parseQueryTerms(query.replace(CROSS_STREET, ''));

  const commaIndex = query.indexOf(',');
  if (commaIndex === -1 || terms.every(({ kind }) => kind === 'number')) return;
  const nameTerms = parseQueryTerms(query.slice(0, commaIndex));
  const areaTerms = parseQueryTerms(query.slice(commaIndex));
  // For an address in an uncovered city, that city is a better answer than a street elsewhere.
  const isAddress = nameTerms.some(({ kind }) => kind === 'number' || kind === 'streetType');
  yield* isAddress ? [areaTerms, nameTerms] : [nameTerms, areaTerms];
}
