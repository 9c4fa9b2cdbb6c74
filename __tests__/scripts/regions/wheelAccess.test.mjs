import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findRoutesAcross, formatTags, isLinkUsed, LINK, NO_ROUTE } from './linkScenario.mjs';
import { createNode, createStreet, createWay } from './testExtract.mjs';

const WITH_PRAM = { avoidStairs: true };
const createPath = (tags) => createWay(LINK, { highway: 'path', ...tags });

for (const tags of [
  { surface: 'sand' },
  { surface: 'gravel;mud' },
  { smoothness: 'impassable' },
  { smoothness: 'very_bad' },
  { wheelchair: 'no' },
  { stroller: 'no' },
  { ford: 'yes' },
  { step_count: '4' },
  { surface: 'Dirt/Sand' },
  { flat_steps: 'yes' },
  { 'mtb:scale': '2+' },
  { width: '0.3 m' },
]) {
  test(`avoidStairs excludes a path with ${formatTags(tags)}`, async () => {
    await assert.rejects(findRoutesAcross([createPath(tags)], WITH_PRAM), NO_ROUTE);
  });
}

for (const tags of [
  { surface: 'compacted' },
  { smoothness: 'bad' },
  { 'mtb:scale': '1' },
  { width: '0' },
  { width: '0.5' },
  { surface: 'sand', wheelchair: 'yes' },
]) {
  test(`avoidStairs allows a path with ${formatTags(tags)}`, async () => {
    assert.equal(await isLinkUsed([createPath(tags)], WITH_PRAM), true);
  });
}

for (const tags of [
  { barrier: 'stile' },
  { barrier: 'kissing_gate' },
  { barrier: 'turnstile' },
  { barrier: 'cycle_barrier', wheelchair: 'no' },
  { ford: 'stepping_stones' },
  { highway: 'steps' },
  { highway: 'elevator', wheelchair: 'no' },
  { stile: 'squeezer' },
  { obstacle: 'fallen_tree' },
  { barrier: 'gate', 'maxwidth:physical': '0.4' },
]) {
  test(`avoidStairs does not pass a node with ${formatTags(tags)}`, async () => {
    await assert.rejects(
      findRoutesAcross([createPath(), createNode('150,0', tags)], WITH_PRAM),
      NO_ROUTE,
    );
  });
}

test('a sandy path is walkable without avoidStairs', async () => {
  assert.equal(await isLinkUsed([createPath({ surface: 'sand' })]), true);
});

test('a stile where a path leaves a street does not close the street to a pram', async () => {
  const elements = [
    createStreet(LINK),
    createWay('150,0 150,200', { highway: 'path' }),
    createNode('150,0', { barrier: 'stile' }),
  ];
  assert.equal(await isLinkUsed(elements, WITH_PRAM), true);
});

test('a bus stop with wheelchair=no does not close its street to a pram', async () => {
  const busStop = createNode('150,0', { highway: 'bus_stop', wheelchair: 'no' });
  assert.equal(await isLinkUsed([createStreet(LINK), busStop], WITH_PRAM), true);
});
