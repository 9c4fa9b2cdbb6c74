import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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

test('shareFile replaces path and URL syntax in fileName', async () => {
  const file = await shareGpx({ fileName: 'Home/Work 100% #2?.gpx' });

  expect(file.name).toBe('Home-Work-100-2-.gpx');
});

test('shareFile truncates a long fileName and keeps its extension', async () => {
  const file = await shareGpx({ fileName: `${'a'.repeat(300)}.gpx` });

  expect(file.name).toMatch(/^a{56}\.gpx$/);
});
