import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import lz4 from 'lz4js';
import { encodeDataBlob, encodeHeaderBlob } from '../../../dev/benchmarks/build/encodePbf.mjs';
import { getRegionName, listInputFiles } from '../../../scripts/regions/extractFiles.mjs';
import {
  compileTestFiles,
  createTemporaryDirectory,
  requestRoutes,
} from '../../functions/routing/testRegion.mjs';
import { createOsmData, createStreet, createStreetGrid, encodeExtract } from './testExtract.mjs';

const DATA = createOsmData(createStreetGrid(300));
const EXTRACT = encodeExtract(DATA);

const planLoops = async (files) =>
  requestRoutes(await compileTestFiles(files), { targetDistanceM: 1200 });
const expectedLoops = await planLoops({ 'city.osm.pbf': EXTRACT });

function compressLz4(bytes) {
  const output = new Uint8Array(lz4.compressBound(bytes.length));
  return output.subarray(
    0,
    lz4.compressBlock(bytes, output, 0, bytes.length, new Uint32Array(2 ** 16)),
  );
}

/**
 * A zstd frame with one uncompressed block: the magic number, a 128 KB window, the block header.
 */
function wrapInZstdFrame(bytes) {
  const header = Buffer.from([0x28, 0xb5, 0x2f, 0xfd, 0x00, 0x38, 0, 0, 0]);
  header.writeUIntLE((bytes.length << 3) | 1, 6, 3);
  return Buffer.concat([header, bytes]);
}

function addLocations(way) {
  const nodes = way.nodeIds.map((id) => DATA.nodes[id - 1]);
  return {
    ...way,
    latsE6: nodes.map(({ latE6 }) => latE6),
    lonsE6: nodes.map(({ lonE6 }) => lonE6),
  };
}

const negateIds = ({ nodes, ways }) => ({
  nodes: nodes.map((node) => ({ ...node, id: -node.id })),
  ways: ways.map((way) => ({ ...way, id: -way.id, nodeIds: way.nodeIds.map((id) => -id) })),
});

for (const [description, bytes] of [
  ['no compression', encodeExtract(DATA, { codec: { field: 1, compress: (raw) => raw } })],
  ['lz4 compression', encodeExtract(DATA, { codec: { field: 6, compress: compressLz4 } })],
  ['zstd compression', encodeExtract(DATA, { codec: { field: 7, compress: wrapInZstdFrame } })],
  ['locations on its ways and no nodes', encodeExtract({ ways: DATA.ways.map(addLocations) })],
  ['the negative ids of an editor', encodeExtract(negateIds(DATA))],
  [
    'its ways before its unsorted nodes',
    Buffer.concat([
      encodeExtract({ ways: DATA.ways }),
      encodeDataBlob({ nodes: DATA.nodes.toReversed() }),
    ]),
  ],
  ['its contents twice', Buffer.concat([EXTRACT, EXTRACT])],
]) {
  test(`an extract with ${description} gives the same routes`, async () => {
    assert.deepEqual(await planLoops({ 'city.osm.pbf': bytes }), expectedLoops);
  });
}

test('city.osm.pbf and city.pbf are both compiled', async () => {
  const otherExtract = encodeExtract(createOsmData([createStreet('5000,0 7000,0')]));
  const directory = await compileTestFiles({ 'city.osm.pbf': EXTRACT, 'city.pbf': otherExtract });
  assert.deepEqual(await requestRoutes(directory, { targetDistanceM: 1200 }), expectedLoops);
  assert.equal((await requestRoutes(directory, { from: '5000,0', to: '7000,0' })).length, 1);
});

test('an XML file beside its converted copy is ignored', async () => {
  assert.deepEqual(
    await planLoops({ 'city.osm.pbf': EXTRACT, 'city.osm': '<osm/>' }),
    expectedLoops,
  );
});

const HISTORY_PROBLEM = 'is a history file: it has deleted objects or several versions of one.';
for (const [description, fileName, bytes, expectedProblem] of [
  ['an empty file', 'bad.osm.pbf', '', 'is empty.'],
  ['a truncated file', 'bad.osm.pbf', EXTRACT.subarray(0, -10), 'is truncated.'],
  ['a corrupt block', 'bad.osm.pbf', Buffer.from(EXTRACT).fill(0, 150, 200), 'is corrupt'],
  ['a web page', 'bad.osm.pbf', '<html>Not found</html>', 'is not an OpenStreetMap PBF file.'],
  [
    'a file with no ways',
    'bad.osm.pbf',
    encodeHeaderBlob(),
    'contains no network of walkable ways.',
  ],
  [
    'lzma compression',
    'bad.osm.pbf',
    encodeExtract(DATA, { codec: { field: 4, compress: (raw) => raw } }),
    'is not compressed with zlib, lz4 or zstd.',
  ],
  [
    'a history file',
    'bad.osh.pbf',
    encodeExtract(DATA, { requiredFeatures: ['HistoricalInformation'] }),
    HISTORY_PROBLEM,
  ],
  [
    'history under a plain header',
    'bad.osm.pbf',
    encodeExtract({ ...DATA, ways: [DATA.ways[0], ...DATA.ways] }),
    HISTORY_PROBLEM,
  ],
  [
    'an XML file',
    'map.osm',
    '<osm/>',
    'is not in PBF format. Convert it with `osmium cat map.osm -o map.osm.pbf`.',
  ],
  ['a compressed XML file', 'map.osm.bz2', 'BZh', 'is not in PBF format.'],
  ['an archived extract', 'map.osm.pbf.zip', 'PK', 'is an archive.'],
  ['an unfinished download', 'map.osm.pbf.crdownload', 'OSM', 'is an unfinished download.'],
  ['an SRTM file', 'S35W057.hgt', 'heights', 'is not a GeoTIFF.'],
]) {
  test(`${description} fails the build with its name and the cause`, async () => {
    await assert.rejects(
      compileTestFiles({ 'city.osm.pbf': EXTRACT, [fileName]: bytes }),
      ({ message }) => message.includes(`${fileName} ${expectedProblem}`),
    );
  });
}

test('an extract above the size limit is refused without being read', async () => {
  const extractPath = path.join(
    await createTemporaryDirectory({ 'big.osm.pbf': '' }),
    'big.osm.pbf',
  );
  await truncate(extractPath, 520_000_001);
  await assert.rejects(listInputFiles(extractPath), /is 521 MB, above the limit of 520 MB/);
});

test('a directory with no extract is refused', async () => {
  await assert.rejects(compileTestFiles({}), /contains no \.osm\.pbf file/);
});

for (const regionId of [
  'são-paulo',
  'são_paulo-latest',
  'são-paulo-260101',
  'são-paulo-latest.osm (1)',
]) {
  test(`the region ${regionId} is named São Paulo`, () => {
    assert.equal(getRegionName(regionId), 'São Paulo');
  });
}
