export const MAX_PLACE_NAME_LENGTH = 60;

/**
 * Normalizes a typed name: control characters and runs of white space become one space.
 *
 * @returns {{ name: string, error: 'empty' | 'tooLong' | null }}
 */
export function parsePlaceName(text) {
  const name = text.replace(/[\p{Cc}\s]+/gu, ' ').trim();
  if (name === '') return { name, error: 'empty' };
  return { name, error: Array.from(name).length > MAX_PLACE_NAME_LENGTH ? 'tooLong' : null };
}
