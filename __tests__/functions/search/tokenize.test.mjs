import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tokenizeText } from '../../../functions/regions/gazetteer/tokenize.js';

const CASES = [
  ['folds case and accents', 'Parque RODÓ', ['parque', 'rodo']],
  ['folds a decomposed accent', 'Rodo\u0301', ['rodo']],
  ['folds letters that have no decomposition', 'Łódź Straße', ['lodz', 'strasse']],
  ['folds full-width letters', 'Ｔｏｋｙｏ', ['tokyo']],
  ['splits at punctuation', 'Haight-Ashbury,SF', ['haight', 'ashbury', 'sf']],
  ['drops straight and curly apostrophes', "O'Farrell’s", ['ofarrells']],
  ['joins an initialism', 'Washington D.C.', ['washington', 'dc']],
  ['splits an abbreviation from the next word', 'St.Kilda', ['st', 'kilda']],
  ['drops emoji', '🏃‍♀️park❤️', ['park']],
  ['drops invisible characters', '\ufeffPoci\u00adtos\u200b', ['pocitos']],
  ['keeps other scripts', 'Москва 東京 दिल्ली', ['москва', '東京', 'दिल्ली']],
];

for (const [behaviour, text, expectedTokens] of CASES) {
  test(`tokenizeText ${behaviour}`, () => {
    assert.deepEqual(tokenizeText(text), expectedTokens);
  });
}
