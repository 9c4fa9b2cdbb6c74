import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'd3-array';
import { ArcFlag, getForwardArc, reverseArc } from '../../../functions/regions/StreetGraph.js';
import { getTileBounds, getTileId, listTileIds } from '../../../functions/regions/tileGrid.js';
import { findNearestSnap, loadWholeGraph } from '../../scripts/regions/graphQueries.mjs';
import {
  compileTestFiles,
  compileTestRegions,
  createOsmData,
  createStreet,
  createStreetGrid,
  encodeExtract,
} from '../routing/testRegion.mjs';

// Tile boundaries run along x = 0 and y = 0.
const compileGraph = async (elements) =>
  loadWholeGraph(await compileTestRegions({ town: elements }));
const areConnected = (graph, from, to) =>
  findNearestSnap(graph, from).component === findNearestSnap(graph, to).component;

test('a tile includes its south-west corner', () => {
  assert.deepEqual(getTileBounds(getTileId({ lat: -34.9, lon: -56.2 })), {
    south: -34.9,
    west: -56.2,
    north: -34.8,
    east: -56.1,
  });
});

test('a box that passes the pole and the antimeridian lists only tiles that exist', () => {
  assert.deepEqual(listTileIds([179.95, 89.95, 180.2, 90.2]), [3600 * 1800 - 1]);
});

test('each way across the boundaries is stored exactly once', async () => {
  const graph = await compileGraph(createStreetGrid(500));
  assert.equal(Math.round(sum(graph.edgeLengthsM) / 100) * 100, 22_000);
});

test('a network is routable although its part in each tile is under 1 km', async () => {
  const graph = await compileGraph([createStreet('-600,200 600,200')]);
  assert.equal(areConnected(graph, '-600,200', '600,200'), true);
});

test('a network of under 1 km across a boundary is not routable', async () => {
  const graph = await compileGraph([
    createStreet('-100,200 700,200'),
    createStreet('0,3000 2000,3000'),
  ]);
  assert.equal(findNearestSnap(graph, '-100,200'), undefined);
});

test('two streets that meet only in a distant tile are one component', async () => {
  const graph = await compileGraph([createStreet('1000,1000 20000,1000 20000,3000 1000,3000')]);
  assert.equal(areConnected(graph, '1000,1000', '1000,3000'), true);
});

test('two nodes at one position on a boundary stay apart', async () => {
  const data = createOsmData([
    createStreet('-900,1500 0,2000 900,2500'),
    createStreet('-900,2500 0,2001 900,1500'),
  ]);
  data.nodes[4].latE6 = data.nodes[1].latE6;
  const graph = await loadWholeGraph(
    await compileTestFiles({ 'town.osm.pbf': encodeExtract(data) }),
  );
  assert.equal(areConnected(graph, '-900,1500', '900,1500'), false);
});

test('two sides of a street along a boundary are parallel edges', async () => {
  const graph = await compileGraph([
    createStreet('100,10 1300,10'),
    createStreet('100,-10 1300,-10'),
  ]);
  const [north, south] = ['700,10', '700,-10'].map((point) => findNearestSnap(graph, point).edge);
  const [start, end] = graph.edgeParallelOffsets.subarray(north);
  assert.deepEqual([...graph.parallelEdges.subarray(start, end)], [south]);
});

for (const [description, branch, expected] of [
  ['a cul-de-sac across a boundary is a dead end', '300,1000 -300,1000', true],
  ['a long loop through the adjacent tile is no dead end', '300,1000 -3000,1000', false],
]) {
  test(description, async () => {
    const graph = await compileGraph([
      createStreet('300,1000 600,1000 600,2000 300,2000 300,1000'),
      createStreet(branch),
      createStreet('-3000,1000 -3000,2000'),
      createStreet('-3000,2000 300,2000'),
    ]);
    const arc = getForwardArc(findNearestSnap(graph, '250,1000').edge);
    assert.equal(
      Boolean((graph.arcFlags[arc] | graph.arcFlags[reverseArc(arc)]) & ArcFlag.DEAD_END),
      expected,
    );
  });
}
