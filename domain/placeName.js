export const MAX_PLACE_NAME_LENGTH = 60;

/**
 * Normalizes a typed name to NFC; control characters and runs of white space become one space.
 *
 * @returns {{ name: string, error: 'empty' | 'tooLong' | null }}
 */
export function parsePlaceName(text) {
  const name = text
    .normalize()
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
  const hasVisibleCharacter = /[^\p{Cf} ]/u.test(name);
  if (!hasVisibleCharacter) return { name, error: 'empty' };
  return { name, error: Array.from(name).length > MAX_PLACE_NAME_LENGTH ? 'tooLong' : null };
}
