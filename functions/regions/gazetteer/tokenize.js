/** Letters that Unicode normalization does not reduce to the letters that people type for them. */
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const APOSTROPHE = /['`´‘’ʻʼ]/g;
const ACCENT_OR_INVISIBLE = /[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu;
const INITIALISM_DOT = /(?<=(?<!\p{L})\p{L})\.(?=\p{L}(?!\p{L}))/gu;
const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{Mn}\p{Mc}]*/gu;

/**
 * Splits `text` into lowercase tokens without accents or punctuation. Names and queries pass
 * through this one function, so a change here needs a new version of GAZETTEER_FORMAT.
 */
export function tokenizeText(text) {
  const normalizedText = text
    .replace(APOSTROPHE, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_INVISIBLE, '')
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(INITIALISM_DOT, '');
  return normalizedText.match(TOKEN) ?? [];
}

/** Returns a string that is equal for names that differ only in case, accents or punctuation. */
export const getNameKey = (name) => tokenizeText(name).join(' ');
