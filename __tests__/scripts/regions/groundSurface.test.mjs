import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeBuildings } from '../../../scripts/regions/elevation/groundSurface.mjs';

const CELLS_PER_SIDE = 41;
const MIDDLE = 20;
const STEP_DEG = 1 / 3600;

/** A plain at 100 m with a trench five cells wide, and a roof `roofM` high on every other cell. */
function getTrenchFloorM({ depthM, roofM }) {
  const elevationsM = Float32Array.from({ length: CELLS_PER_SIDE ** 2 }, (value, index) => {
    const isInTrench = Math.abs((index % CELLS_PER_SIDE) - MIDDLE) <= 2;
    return 100 - (isInTrench ? depthM : 0) + (index % 2) * roofM;
  });
  const grid = {
    elevationsM,
    columnCount: CELLS_PER_SIDE,
    rowCount: CELLS_PER_SIDE,
    originLat: 0,
    lonStepDeg: STEP_DEG,
    latStepDeg: -STEP_DEG,
  };
  return Math.round(removeBuildings(grid).elevationsM[MIDDLE * CELLS_PER_SIDE + MIDDLE]);
}

test('a dip in open ground keeps its depth', () => {
  assert.equal(getTrenchFloorM({ depthM: 5, roofM: 0 }), 95);
});

test('a dip among towers is mostly levelled', () => {
  assert.equal(getTrenchFloorM({ depthM: 5, roofM: 40 }), 98);
});

test('a valley in rough mountains keeps its depth', () => {
  assert.equal(getTrenchFloorM({ depthM: 80, roofM: 40 }), 20);
});
