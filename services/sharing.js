import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function createSharing() {
  return {
    /** `fileName` must hold no path or URL syntax, as `createGpxFileName` guarantees. */
    async shareFile({ fileName, contents, mimeType, uti }) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(contents);
      await shareAsync(file.uri, { mimeType, UTI: uti });
    },
  };
}
