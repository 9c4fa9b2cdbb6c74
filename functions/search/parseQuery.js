import { formatOrdinal, groupNumerals } from '../regions/gazetteer/numerals.js';
import { tokenizeText } from '../regions/gazetteer/tokenize.js';
import { simplifyAddress } from './addressNotation.js';
import { addRoles, findNameSegment, hasKind } from './termRoles.js';
import { listSynonyms, STOP_WORDS, STREET_TYPES } from './vocabulary.js';

/** The terms that a name contains are tracked in one 16-bit mask. */
const MAX_TERM_COUNT = 16;
/** "Walla Walla" and "New York, New York" need two; more only add work. */
const MAX_REPEAT_COUNT = 2;
/** As in "m l k way". Each one-letter prefix costs a scan of a large part of the index. */
const MAX_INITIAL_COUNT = 3;
const MIN_SELECTIVE_LENGTH = 3;
const NUMBER_PATTERN = /^\d+(?:[a-z]|bis)?$/;
/** Letters and digits together, as in the postal codes "SW1A 2AA" and "1012LG". */
const POSTAL_CODE_PATTERN = /^(?=.*\d)[a-z\d]{2,8}$/;

/**
 * @typedef {object} QueryTerm
 * @property {string} text
 * @property {'word' | 'number' | 'postalCode' | 'areaCode' | 'streetType' | 'stopWord'} kind
 * @property {string[]} alternatives Match only whole tokens. Includes `text`.
 * @property {boolean} isPrefix Whether it matches every token that starts with `text`.
 * @property {boolean} isRequired Whether a result must match it.
 * @property {boolean} isInNameSegment False if a comma separates it from the place's name.
 * @property {'generic' | 'name' | 'houseNumber' | 'area'} role What its position suggests. The terms
 *   of "av artigas 1234 salto" have these four roles, in order.
 *
 * @typedef {object} Query
 * @property {QueryTerm[]} terms Longest first, so that a short prefix cannot take the token that a
 *   longer term needs.
 * @property {string[]} houseNumbers The numbers of the name segment, in typed order.
 * @property {boolean} hasArea Whether any term has the role 'area'.
 * @property {boolean} isNameTermRequired Whether the query has the form "<address>, <area>".
 * @property {boolean} isStreetTypeOnly Whether the name is only a street type, such as "rambla".
 */

function getTermKind(text) {
  if (NUMBER_PATTERN.test(text)) return 'number';
  if (POSTAL_CODE_PATTERN.test(text)) return 'postalCode';
  if (STREET_TYPES.has(text)) return 'streetType';
  return STOP_WORDS.has(text) ? 'stopWord' : 'word';
}

function createTerm({ tokens, numeral }) {
  const [text] = tokens;
  if (!numeral) return { text, kind: getTermKind(text), alternatives: listSynonyms(text) };
  // "12a" is a house number or an ordinal.
  if (NUMBER_PATTERN.test(text)) return { text, kind: 'number', alternatives: [text, numeral] };

  const value = parseInt(numeral, 10);
  const spelling = tokens.join('');
  return {
    text: spelling,
    kind: 'word',
    alternatives: [spelling, String(value), formatOrdinal(value)],
  };
}

export const isSelectiveWord = ({ text, kind }) =>
  kind === 'word' && text.length >= MIN_SELECTIVE_LENGTH;

const isAddress = (terms) => hasKind(terms, 'number', 'streetType');

/**
 * Sets `isPrefix` and `isRequired`. Without a selective word, a query such as "de la s" matches
 * most of the world, so it is read strictly: only a number may be ignored, and a letter among other
 * letters is no prefix.
 */
function addMatchRules(terms) {
  const isSelective = terms.some(isSelectiveWord);
  const isNumeric = !hasKind(terms, 'word', 'streetType', 'stopWord', 'postalCode');
  const isRequiredByKind = {
    word: true,
    streetType: !isSelective,
    stopWord: !isSelective && !hasKind(terms, 'streetType'),
    postalCode: !isSelective,
    number: isNumeric,
    areaCode: false,
  };
  const letterCount = terms.filter(({ text }) => text.length === 1).length;
  const areLettersPrefixes =
    letterCount === 1 || (letterCount <= MAX_INITIAL_COUNT && letterCount < terms.length);
  return terms.map((term) => ({
    ...term,
    isPrefix: term.kind !== 'areaCode' && (term.text.length > 1 || areLettersPrefixes),
    isRequired: isRequiredByKind[term.kind],
  }));
}

const compareLongestFirst = ({ text: left }, { text: right }) =>
  right.length - left.length || Number(left > right) - Number(left < right);

function createQuery(typedTerms, isNameTermRequired = false) {
  const terms = addMatchRules(
    typedTerms
      .toSorted(compareLongestFirst)
      .filter(
        ({ text }, index, sortedTerms) => text !== sortedTerms[index - MAX_REPEAT_COUNT]?.text,
      )
      .slice(0, MAX_TERM_COUNT),
  );
  const nameTerms = terms.filter(({ role, kind }) => role === 'name' && kind !== 'stopWord');
  return {
    terms,
    houseNumbers: typedTerms
      .filter(({ kind, isInNameSegment }) => kind === 'number' && isInNameSegment)
      .map(({ text }) => text),
    hasArea: terms.some(({ role }) => role === 'area'),
    isNameTermRequired,
    isStreetTypeOnly: nameTerms.length === 1 && hasKind(nameTerms, 'streetType'),
  };
}

/** @returns {Query} */
export function parseQuery(typedText) {
  const { text, areaCodes } = simplifyAddress(typedText);
  const segments = text
    .split(',')
    .map((segment) => groupNumerals(tokenizeText(segment)).map(createTerm))
    .filter((terms) => terms.length > 0);
  const nameSegment = findNameSegment(segments);

  const areaCodeTerms = areaCodes.map((code) => ({
    text: code,
    kind: 'areaCode',
    alternatives: [code],
  }));

  const terms = addRoles([...segments.flat(), ...areaCodeTerms], nameSegment);
  const startsWithAddress = nameSegment === segments[0] && isAddress(nameSegment);
  return createQuery(terms, startsWithAddress && segments.length > 1);
}

/**
 * Returns the parts of `query` to search for when the whole has no match, the best first: its words
 * without its numbers, and its name or its area alone.
 * @returns {Query[]}
 */
export function listSubqueries(query, { isCorner }) {
  const { terms, isNameTermRequired } = query;
  const words = terms.filter(({ kind }) => kind !== 'number' && kind !== 'postalCode');
  const nameQuery = createQuery(terms.filter(({ isInNameSegment }) => isInNameSegment));
  const areaQuery = createQuery(words.filter(({ isInNameSegment }) => !isInNameSegment));
  return [
    createQuery(words, isNameTermRequired),
    // For an address in an uncovered city, that city is a better answer than a street elsewhere.
    ...(isCorner || isAddress(nameQuery.terms) ? [areaQuery, nameQuery] : [nameQuery, areaQuery]),
  ].filter((subquery) => subquery.terms.length > 0 && subquery.terms.length < terms.length);
}
