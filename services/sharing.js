import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// 60 code points of at most 4 bytes each fit the file systems' limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

/** `fileName` can hold a user's text, which must not be read as a path or as URL syntax. */
function sanitizeFileName(fileName) {
  const characters = [...fileName.replace(/[\s/\\?%#*:|"<>[\]{}^`]+/g, '-')];
  // Truncating at the start keeps the extension.
  return characters.slice(-MAX_FILE_NAME_LENGTH).join('');
}

export function createSharing() {
  return {
    async shareFile({ fileName, contents, mimeType, uti }) {
      const file = new File(Paths.cache, sanitizeFileName(fileName));
      file.create({ overwrite: true });
      file.write(contents);
      await shareAsync(file.uri, { mimeType, UTI: uti });
    },
  };
}
