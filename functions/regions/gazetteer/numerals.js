import * as englishGb from 'n2words/en-GB';
import * as englishUs from 'n2words/en-US';
import * as spanish from 'n2words/es-ES';
import * as french from 'n2words/fr-FR';
import * as portuguese from 'n2words/pt-PT';

import { tokenizeText } from './tokenize.js';

const MAX_SPELLED_NUMBER = 299;
/** As in "deux cent quatre vingt dix neuf". */
const MAX_SPELLING_TOKEN_COUNT = 6;
/** An ordinal in digits, as tokenized: "21st", "1º", "3ra", "2ème". */
const DIGIT_ORDINAL_PATTERN = /^\d{1,3}(?:st|nd|rd|th|[rdtmvn]?[oa]|er[aeo]?|e(?:me)?)$/;
const ORDINAL_SUFFIXES = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

/** Ordinals of every language are indexed in their English form, such as "21st". */
export const formatOrdinal = (value) => `${value}${ORDINAL_SUFFIXES[ordinalRules.select(value)]}`;

/** Maps spelled numbers, as tokens joined by spaces, to their numerals. */
const numeralsBySpelling = new Map();
const firstTokens = new Set();

function addSpelling(text, numeral) {
  const tokens = tokenizeText(text);
  numeralsBySpelling.set(tokens.join(' '), numeral).set(tokens.join(''), numeral);
  firstTokens.add(tokens[0]).add(tokens.join(''));
}

for (let value = 1; value <= MAX_SPELLED_NUMBER; value++) {
  const ordinal = formatOrdinal(value);
  for (const language of [englishUs, englishGb, spanish, french, portuguese]) {
    addSpelling(language.toCardinal(value), String(value));
    addSpelling(language.toOrdinal(value), ordinal);
  }
  addSpelling(spanish.toOrdinal(value, { gender: 'feminine' }), ordinal);
  for (const hundred of ['$1hundred and ', 'hundred and ', 'hundred ']) {
    addSpelling(englishUs.toOrdinal(value).replace(/^(one )hundred /, hundred), ordinal);
  }
}
for (const ending of ['o', 'a']) {
  addSpelling(`undécim${ending}`, '11th');
  addSpelling(`duodécim${ending}`, '12th');
}

function readGroup(tokens, start) {
  const token = tokens[start];
  if (DIGIT_ORDINAL_PATTERN.test(token)) {
    return { tokens: [token], numeral: formatOrdinal(parseInt(token, 10)) };
  }
  const maxTokenCount = firstTokens.has(token) ? MAX_SPELLING_TOKEN_COUNT : 0;
  for (let tokenCount = maxTokenCount; tokenCount > 0; tokenCount--) {
    const spellingTokens = tokens.slice(start, start + tokenCount);
    const numeral = numeralsBySpelling.get(spellingTokens.join(' '));
    if (numeral) return { tokens: spellingTokens, numeral };
  }
  return { tokens: [token], numeral: null };
}

/**
 * Groups the tokens of each spelled number or ordinal, and gives its numeral: "twenty first" and
 * "21º" are "21st", and "treinta y tres" is "33". Any other token is a group with a null numeral.
 * @returns {{ tokens: string[], numeral: string | null }[]}
 */
export function groupNumerals(tokens) {
  const groups = [];
  for (let start = 0; start < tokens.length; start += groups.at(-1).tokens.length) {
    groups.push(readGroup(tokens, start));
  }
  return groups;
}
