import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createGpxFileName } from '../../domain/gpx';
import { createSharing } from '../../services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Returns the file that reached the share sheet, in jest-expo's in-memory file system. */
async function shareGpx({ fileName = 'route.gpx', contents = '<gpx/>' } = {}) {
  await createSharing().shareFile({
    fileName,
    contents,
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
  });
  return new File(shareAsync.mock.lastCall[0]);
}

test('shareFile shares a cache file with its MIME type and UTI', async () => {
  await shareGpx();

  expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'route.gpx').uri, {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});

test('shareFile replaces the contents of an earlier file with the same name', async () => {
  await shareGpx({ contents: '<gpx>first route</gpx>' });

  const file = await shareGpx({ contents: '<gpx>second</gpx>' });

  expect(await file.text()).toBe('<gpx>second</gpx>');
});

test.each([
  ['path and URL syntax', 'Home/Work 100% #2?', 'breezeway-home-work-100-2.gpx'],
  ['300 characters', 'a'.repeat(300), `breezeway-${'a'.repeat(50)}.gpx`],
])('a route title with %s gives a safe file name', async (_, title, expectedName) => {
  const file = await shareGpx({ fileName: createGpxFileName(title) });

  expect(file.name).toBe(expectedName);
});
