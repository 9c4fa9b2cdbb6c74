import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_CELL_VALUE, Raster } from '../../../functions/regions/Raster.js';

// One column of 100 cells of value 1, from latitude 0 to 50.
const raster = new Raster({
  metadata: { south: 0, west: 0, latStepDeg: 0.5, lonStepDeg: 1, rowCount: 100, columnCount: 1 },
  arrays: { cells: new Uint8Array(100).fill(MAX_CELL_VALUE) },
});

test('getMean of a sampled box inside a uniform raster is the cell value', () => {
  assert.equal(raster.getMean(25, 0.5, 50, 1), 1);
});

test('getMean of a sampled box counts the half outside the raster as 0', () => {
  assert.equal(raster.getMean(50, 0.5, 100, 1), 0.5);
});
