import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileTestFiles, compileTestRegions } from '../../functions/routing/testRegion.mjs';
import { findNearestSnap, loadWholeGraph } from './graphQueries.mjs';
import {
  createOsmData,
  createStreet,
  createWay,
  encodeElevationModel,
  encodeExtract,
} from './testExtract.mjs';

//  -800,0 ---- -400,0 ==== 0,0 ==== 400,0 ---- 800,0     ==== has the tags under test
const POINTS = ['-800,0', '-400,0', '0,0', '400,0', '800,0'];

const getSlopeM = (x) => 100 + x / 20;
const replaceMiddle = (halfWidthM, elevationM) => (x) =>
  Math.abs(x) < halfWidthM ? elevationM : getSlopeM(x);
const EVEN_SLOPE_M = [60, 80, 100, 120, 140];

function compileStreet(modelFiles, middleTags) {
  const elements = [
    createStreet('-800,0 -400,0'),
    createWay('-400,0 0,0', { highway: 'residential', ...middleTags }),
    createWay('0,0 400,0', { highway: 'residential', ...middleTags }),
    createStreet('400,0 800,0'),
  ];
  return compileTestFiles({
    'town.osm.pbf': encodeExtract(createOsmData(elements)),
    ...modelFiles,
  });
}

async function listElevationsM(modelFiles, middleTags) {
  const graph = await loadWholeGraph(await compileStreet(modelFiles, middleTags));
  return POINTS.map((point) => findNearestSnap(graph, point)).map(({ edge, offsetM }) =>
    Math.round(graph.getElevationM(edge, offsetM)),
  );
}

const createModel = (getElevationM, metadata) => ({
  'terrain.tif': encodeElevationModel(getElevationM, metadata),
});

test('a street follows the slope of the model', async () => {
  assert.deepEqual(await listElevationsM(createModel(getSlopeM)), EVEN_SLOPE_M);
});

test('a street follows the model down into a valley', async () => {
  assert.deepEqual(
    await listElevationsM(createModel(replaceMiddle(250, 10))),
    [60, 80, 10, 120, 140],
  );
});

test('a street follows the model over a hill', async () => {
  assert.deepEqual(
    await listElevationsM(createModel(replaceMiddle(150, 200))),
    [60, 80, 200, 120, 140],
  );
});

test('a bridge of two ways does not descend into the valley', async () => {
  assert.deepEqual(
    await listElevationsM(createModel(replaceMiddle(250, 10)), { bridge: 'viaduct' }),
    EVEN_SLOPE_M,
  );
});

test('a bridge exactly as long as its gorge stays level at both ends', async () => {
  const gorge = createModel((x) => (Math.abs(x) < 400 ? 10 : 90));
  assert.deepEqual(await listElevationsM(gorge, { bridge: 'yes' }), [90, 90, 90, 90, 90]);
});

test('a tunnel does not climb the hill above it', async () => {
  assert.deepEqual(
    await listElevationsM(createModel(replaceMiddle(300, 300)), { tunnel: 'yes' }),
    EVEN_SLOPE_M,
  );
});

test('a street does not climb a tower in the model', async () => {
  assert.deepEqual(
    await listElevationsM(createModel((x) => (Math.abs(x) < 45 ? 180 : 20))),
    [20, 20, 20, 20, 20],
  );
});

for (const [description, value, metadata] of [
  ['the declared no-data value', 0, { GDAL_NODATA: '0' }],
  ['a fractional no-data value', -99.9, { GDAL_NODATA: '-99.9' }],
  ['an undeclared -32768', -32768],
  ['NaN', NaN],
]) {
  test(`a street keeps its slope across cells of ${description}`, async () => {
    assert.deepEqual(
      await listElevationsM(createModel(replaceMiddle(250, value), metadata)),
      EVEN_SLOPE_M,
    );
  });
}

test('a street far beyond the edge of the model has no elevation', async () => {
  const elevationsM = await listElevationsM(createModel((x) => (x < -300 ? getSlopeM(x) : NaN)));
  assert.deepEqual([elevationsM[0], elevationsM.at(-1)], [60, NaN]);
});

test('two models each cover their part of a street', async () => {
  const modelFiles = {
    'west.tif': encodeElevationModel((x) => (x < 200 ? getSlopeM(x) : NaN)),
    'east.TIFF': encodeElevationModel((x) => (x > 200 ? getSlopeM(x) : NaN)),
  };
  assert.deepEqual(await listElevationsM(modelFiles), EVEN_SLOPE_M);
});

test('the values of a pixel-is-point model lie half a cell further west', async () => {
  const elevationsM = await listElevationsM(
    createModel((x) => 1000 + x / 11, { GTRasterTypeGeoKey: 2 }),
  );
  assert.equal(elevationsM[2], 1001);
});

test('the metadata file that GDAL writes beside a model is ignored', async () => {
  const files = { ...createModel(getSlopeM), 'terrain.tif.aux.xml': '<PAMDataset/>' };
  assert.deepEqual(await listElevationsM(files), EVEN_SLOPE_M);
});

test('without a model no way has an elevation', async () => {
  assert.deepEqual(await listElevationsM({}), Array(5).fill(NaN));
});

for (const [description, bytes, expectedProblem] of [
  ['that is not a TIFF', Buffer.from('<html>Not found</html>'), /cannot be read as a GeoTIFF/],
  ['of 8-bit cells', encodeElevationModel(getSlopeM, { BitsPerSample: [8] }), /hillshade/],
  ['that is truncated', encodeElevationModel(getSlopeM).subarray(0, 5000), /it is truncated/],
  [
    'in metres',
    encodeElevationModel(getSlopeM, { GTModelTypeGeoKey: 1 }),
    /gdalwarp -t_srs EPSG:4326/,
  ],
]) {
  test(`a model ${description} fails the build with its name and the cause`, async () => {
    await assert.rejects(
      compileStreet({ 'terrain.tif': bytes }),
      new RegExp(`terrain\\.tif .*${expectedProblem.source}`),
    );
  });
}

async function readMiddleElevationM(elements, getElevationM) {
  const graph = await loadWholeGraph(
    await compileTestRegions({ bay: elements }, { getElevationM }),
  );
  const { edge, offsetM } = findNearestSnap(graph, '100,0');
  return graph.getElevationM(edge, offsetM);
}

test('a long bridge across a tile boundary takes its height from its distant ends', async () => {
  const spans = ['-2000,0 -1000,0', '-1000,0 1000,0', '1000,0 2000,0'];
  const elements = [
    createStreet('-2500,0 -2000,0'),
    ...spans.map((points) => createWay(points, { highway: 'footway', bridge: 'yes' })),
    createStreet('2000,0 2500,0'),
  ];
  assert.equal(await readMiddleElevationM(elements, (x) => (Math.abs(x) < 1800 ? 0 : 60)), 60);
});

const BRIDGE = { highway: 'footway', bridge: 'yes' };
const APPROACHES = [createStreet('-800,0 -400,0'), createStreet('400,0 800,0')];

for (const [description, elements] of [
  [
    'a bridge with steps down from its middle',
    [
      ...APPROACHES,
      createWay('-400,0 0,0 400,0', BRIDGE),
      createWay('0,0 0,50', { highway: 'steps' }),
    ],
  ],
  [
    'a bridge of two branches',
    [...APPROACHES, createWay('-400,0 400,0', BRIDGE), createWay('-400,0 0,30 400,0', BRIDGE)],
  ],
  [
    'a pier that is joined from its side',
    [createStreet('400,0 400,900'), createWay('-100,0 400,0 450,0', BRIDGE)],
  ],
]) {
  test(`${description} stays at the height of the shore`, async () => {
    assert.equal(await readMiddleElevationM(elements, (x) => (Math.abs(x) < 250 ? 0 : 60)), 60);
  });
}
