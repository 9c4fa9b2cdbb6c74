import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  computeCorrectOrder,
  computeSaving,
  computeSegmentCorrelation,
} from '../../../dev/checks/streetAir/figures.mjs';

const createTrial = (cardNo2s, baselineNo2) => ({
  cards: cardNo2s.map((no2) => ({ no2 })),
  baselineNo2,
});

test('computeCorrectOrder counts each pair of cards once', () => {
  assert.deepEqual(computeCorrectOrder([createTrial([10, 30, 20])]), {
    value: 2 / 3,
    sampleCount: 3,
  });
});

test('computeCorrectOrder leaves out pairs that differ by under 3 µg/m³', () => {
  assert.deepEqual(computeCorrectOrder([createTrial([12, 10, 15])]), { value: 1, sampleCount: 2 });
});

test('computeSaving compares the first card with the baseline', () => {
  assert.equal(computeSaving([createTrial([15, 5], 20)]).value, 0.25);
});

test('computeSaving leaves out the baseline of a first card with no measurement', () => {
  const trials = [createTrial([15], 20), createTrial([undefined, 5], 60)];
  assert.deepEqual(computeSaving(trials), { value: 0.25, sampleCount: 1 });
});

test("computeSegmentCorrelation is Pearson's r of the measured segments", () => {
  const segments = [
    { estAqi: 31, no2: 10 },
    { estAqi: 32, no2: 30 },
    { estAqi: 33, no2: 20 },
    { estAqi: 90, no2: undefined },
  ];
  assert.equal(computeSegmentCorrelation([{ cards: [{ segments }] }]).value, 0.5);
});
