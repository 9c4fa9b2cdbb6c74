import assert from 'node:assert/strict';
import { readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { buildPreviewBasemap } from '../../../dev/preview/buildBasemap.mjs';
import { createTemporaryDirectory } from '../../../dev/tooling/temporaryDirectory.mjs';
import { getTileId } from '../../../functions/regions/tileGrid.js';
import { DEFAULT_EXTRACT_DIRECTORY } from '../../../scripts/regions/extractFiles.mjs';

test('the basemap reads a plain .pbf extract and skips a hidden file beside it', async (context) => {
  const extractDirectory = await createTemporaryDirectory((cleanup) => context.after(cleanup));
  const outputDirectory = path.join(extractDirectory, 'basemap');
  await symlink(
    path.join(DEFAULT_EXTRACT_DIRECTORY, 'montevideo.osm.pbf'),
    path.join(extractDirectory, 'city.pbf'),
  );
  await writeFile(path.join(extractDirectory, '._city.osm.pbf'), 'macOS file metadata');

  await buildPreviewBasemap({ extractDirectory, outputDirectory, log: () => {} });

  const tilePath = path.join(outputDirectory, `${getTileId({ lat: -34.91, lon: -56.15 })}.json`);
  const { labels } = JSON.parse(await readFile(tilePath, 'utf8'));
  assert.ok(labels.some(({ name }) => name === 'Pocitos'));
});
