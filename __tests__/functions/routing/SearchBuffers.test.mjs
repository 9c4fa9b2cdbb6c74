import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SearchBuffers } from '../../../functions/routing/SearchBuffers.js';

const GRAPH = { nodeCount: 2, edgeCount: 1 };
const COST_OPTIONS = { mode: 'walk', preferLit: false };

/** Returns buffers that have memoized a cost of 7 for the edge of GRAPH with COST_OPTIONS. */
function createUsedBuffers() {
  const buffers = new SearchBuffers(GRAPH);
  buffers.getEdgeCosts(GRAPH, COST_OPTIONS)[0] = 7;
  return buffers;
}

test('edge costs are kept while a request with other options is served', () => {
  const buffers = createUsedBuffers();
  buffers.getEdgeCosts(GRAPH, { ...COST_OPTIONS, mode: 'jog' });
  assert.equal(buffers.getEdgeCosts(GRAPH, COST_OPTIONS)[0], 7);
});

test('requests with different options share no edge cost', () => {
  const costOptions = { ...COST_OPTIONS, preferLit: true };
  assert.equal(createUsedBuffers().getEdgeCosts(GRAPH, costOptions)[0], 0);
});

test('requests on different graphs share no edge cost', () => {
  assert.equal(createUsedBuffers().getEdgeCosts({ ...GRAPH }, COST_OPTIONS)[0], 0);
});
