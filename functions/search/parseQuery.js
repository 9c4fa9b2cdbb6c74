import { formatOrdinal, groupNumerals } from '../regions/gazetteer/numerals.js';
import { tokenizeText } from '../regions/gazetteer/tokenize.js';
import { simplifyAddress } from './addressNotation.js';
import { findNameSegment, hasKind, listTermsWithRoles } from './termRoles.js';
import { listSynonyms, STOP_WORDS, STREET_TYPES } from './vocabulary.js';

/** The terms that a name contains are tracked in one 16-bit mask. */
const MAX_TERM_COUNT = 16;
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
 * @property {number} segmentIndex 0 unless a comma separates it from the place's name.
 * @property {'generic' | 'name' | 'houseNumber' | 'area'} role What its position suggests. The terms
 *   of "av artigas 1234 salto" have these four roles, in order.
 *
 * @typedef {object} Query
 * @property {QueryTerm[]} terms In typed order, but with the segment of the name first.
 * @property {boolean} hasArea Whether a word has the role 'area'.
 * @property {boolean} isNameTermRequired Whether the query has the form "<address>, <area>".
 * @property {boolean} isSingleWord Whether it has one term apart from stop words.
 * @property {boolean} isStreetTypeOnly Whether the name is only a street type, such as "rambla".
 */

function getWordKind(text) {
  if (POSTAL_CODE_PATTERN.test(text)) return 'postalCode';
  if (STREET_TYPES.has(text)) return 'streetType';
  return STOP_WORDS.has(text) ? 'stopWord' : 'word';
}

function createTerm({ tokens, numeral }) {
  const text = tokens.join('');
  if (NUMBER_PATTERN.test(text)) {
    // "24 and mission" means 24th Street, and "12a" is a house number or an ordinal.
    return { text, kind: 'number', alternatives: [text, formatOrdinal(parseInt(text, 10))] };
  }
  if (!numeral) return { text, kind: getWordKind(text), alternatives: listSynonyms(text) };
  const value = parseInt(numeral, 10);
  return { text, kind: 'word', alternatives: [text, String(value), formatOrdinal(value)] };
}

export const isSelectiveWord = ({ text, kind }) =>
  kind === 'word' && text.length >= MIN_SELECTIVE_LENGTH;

/** Without a selective word, a query such as "de la s" would match most of the world. */
function isRequiredTerm({ kind }, terms) {
  if (kind === 'word') return true;
  if (kind === 'areaCode' || terms.some(isSelectiveWord)) return false;
  if (kind === 'number') return !hasKind(terms, 'word', 'streetType', 'stopWord', 'postalCode');
  return kind !== 'stopWord' || !hasKind(terms, 'streetType');
}

function isPrefixTerm({ text, kind, role }, terms) {
  if (kind === 'areaCode') return false;
  // A number can start a postal code, but "calle 1" does not mean Calle 12.
  if (kind === 'number') {
    return text.length >= MIN_SELECTIVE_LENGTH && (role === 'area' || terms.length === 1);
  }
  if (text.length > 1 || terms.length === 1) return true;
  const initialCount = terms.filter((term) => term.text.length === 1).length;
  return initialCount <= MAX_INITIAL_COUNT && initialCount < terms.length;
}

/**
 * Returns the query of all or some of the terms that were typed.
 * @returns {Query}
 */
export function createQuery(terms, isNameTermRequired = false) {
  const nameTerms = terms.filter(({ role, kind }) => role === 'name' && kind !== 'stopWord');
  return {
    terms: terms.map((term) => ({
      ...term,
      isPrefix: isPrefixTerm(term, terms),
      isRequired: isRequiredTerm(term, terms),
    })),
    hasArea: terms.some(({ role, kind }) => role === 'area' && kind === 'word'),
    isNameTermRequired,
    isSingleWord: terms.filter(({ kind }) => kind !== 'stopWord').length === 1,
    isStreetTypeOnly: nameTerms.length === 1 && hasKind(nameTerms, 'streetType'),
  };
}

export const isAddress = (terms) => hasKind(terms, 'number', 'streetType');

/** @returns {Query} */
export function parseQuery(typedText) {
  const { text, areaCodes } = simplifyAddress(typedText);
  const segments = text
    .split(',')
    .map((segment) => groupNumerals(tokenizeText(segment)).map(createTerm))
    .filter((terms) => terms.length > 0);
  const nameSegment = findNameSegment(segments);
  const terms = listTermsWithRoles([
    nameSegment,
    ...segments.filter((segment) => segment !== nameSegment),
    areaCodes.map((code) => ({ text: code, kind: 'areaCode', alternatives: [code] })),
  ]);
  const startsWithAddress = nameSegment === segments[0] && isAddress(nameSegment);
  return createQuery(terms.slice(0, MAX_TERM_COUNT), startsWithAddress && segments.length > 1);
}
