import * as fc from 'fast-check';
import range from 'lodash/range';

import {
  advanceProgress,
  getNextInstruction,
  INITIAL_PROGRESS,
  isSampleAccurate,
} from '../../domain/walkProgress';
import { measurePolyline } from '../../utils/polyline';
import { createPosition, createRoute } from '../support/builders';

// Both routes leave northwards. The loop is a clockwise square with 500 m sides.
const LOOP = createRoute({ distanceM: 2000 });
const OUT_AND_BACK = createRoute({ distanceM: 2000, routeType: 'outAndBack' });
const FULL_LOOP = 'N500 E500 S500 W500';
const STEP_M = 5;
const UNIT_VECTORS = { N: [1, 0], E: [0, 1], S: [-1, 0], W: [0, -1], P: [0, 0] };

/**
 * Lists `{ northM, eastM }` every 5 m from the start. In `moves`, "N500" is 500 m northwards and
 * "P500" is a pause for as many samples.
 */
function createTrack(moves) {
  const track = [{ northM: 0, eastM: 0 }];
  for (const move of moves.split(' ')) {
    const [north, east] = UNIT_VECTORS[move[0]];
    for (let movedM = 0; movedM < Number(move.slice(1)); movedM += STEP_M) {
      const { northM, eastM } = track.at(-1);
      track.push({ northM: northM + north * STEP_M, eastM: eastM + east * STEP_M });
    }
  }
  return track;
}

/** Returns the progress and `instruction` per sample. Each axis has uniform noise of ±`noiseM`. */
function replayWalk(
  { polyline, turnCues },
  moves,
  { noiseM = 0, accuracyM = noiseM, seed = 1 } = {},
) {
  const path = measurePolyline(polyline);
  const track = createTrack(moves);
  const noiseArbitrary = fc.nat(2 * noiseM).map((value) => value - noiseM);
  const errorsM = fc.sample(noiseArbitrary, { seed, numRuns: 2 * track.length, unbiased: true });
  let progress = INITIAL_PROGRESS;
  return track.map(({ northM, eastM }) => {
    const position = createPosition({
      northM: northM + errorsM.pop(),
      eastM: eastM + errorsM.pop(),
    });
    progress = advanceProgress(progress, { ...position, accuracyM }, path);
    return { ...progress, instruction: getNextInstruction({ progress, path, turnCues }) };
  });
}

const getFinalState = (...args) => replayWalk(...args).at(-1);
const listInstructionTypes = (...args) => [
  ...new Set(replayWalk(...args).map(({ instruction }) => instruction.type)),
];

describe('on a loop', () => {
  test.each([
    [
      'at the start',
      'P5',
      0,
      { type: 'turn', turnDirection: 'right', streetName: 'Second Street' },
    ],
    ['before a turn', 'N380', 380, { pointIndex: 1, distanceM: expect.closeTo(120, 0) }],
    ['5 m after a turn', 'N500 E5', 505, { pointIndex: 1, distanceM: 0 }],
    ['15 m after a turn', 'N500 E15', 515, { pointIndex: 2 }],
    ['30 m before the end', 'N500 E500 S500 W470', 1970, { type: 'finish' }],
    ['20 m before the end', 'N500 E500 S500 W480', 1980, { type: 'arrived' }],
    ['at the end', FULL_LOOP, 2000, { type: 'arrived' }],
    ['after walking on past the end', `${FULL_LOOP} W200`, 2000, { type: 'arrived' }],
    ['35 m beside the route', 'N200 W35', 200, { type: 'turn' }],
    ['45 m beside the route', 'N200 W45', 200, { type: 'offRoute' }],
    ['after returning to the route', 'N200 W150 N100 E150', 300, { pointIndex: 1 }],
    ['after a shortcut', 'N200 E500 S50', 1350, { pointIndex: 3 }],
    ['after backtracking and resuming', 'N400 S300 N150', 250, { pointIndex: 1 }],
  ])('progress is correct %s', (title, moves, offsetM, instruction) => {
    expect(getFinalState(LOOP, moves)).toMatchObject({
      offsetM: expect.closeTo(offsetM, 0),
      instruction,
    });
  });

  test('setting off in the wrong direction and returning is not an arrival', () => {
    expect(listInstructionTypes(LOOP, 'E100 W100 N200')).toEqual(['turn', 'offRoute']);
  });

  test('a first sample on the last edge leads to the start', () => {
    const path = measurePolyline(LOOP.polyline);
    const progress = advanceProgress(INITIAL_PROGRESS, createPosition({ eastM: 100 }), path);
    expect(getNextInstruction({ progress, path, turnCues: [] })).toEqual({ type: 'goToStart' });
  });

  test('a turn cue at the end does not prevent arrival', () => {
    const route = { ...LOOP, turnCues: [{ pointIndex: 4, turnDirection: 'left' }] };
    expect(getFinalState(route, FULL_LOOP).instruction).toEqual({ type: 'arrived' });
  });

  test('walkedM includes the distance off the route', () => {
    const { walkedM } = getFinalState(LOOP, 'N200 W150 N100 E150');
    expect(Math.abs(walkedM - 600)).toBeLessThan(25);
  });
});

test.each([
  ['on the way out', 'N600', 600, { turnDirection: 'uTurn' }],
  ['on the way back', 'N1000 S400', 1400, { type: 'finish' }],
  ['at the end', 'N1000 S1000', 2000, { type: 'arrived' }],
  ['after 30 m of backtracking', 'N400 S30', 400, { turnDirection: 'uTurn' }],
  ['100 m after turning back early', 'N400 S100', 1700, { type: 'finish' }],
  ['at the start after turning back early', 'N400 S400', 2000, { type: 'arrived' }],
  ['after turning back early and resuming', 'N400 S150 N250', 500, { turnDirection: 'uTurn' }],
])('progress on an out-and-back is correct %s', (title, moves, offsetM, instruction) => {
  expect(getFinalState(OUT_AND_BACK, moves)).toMatchObject({
    offsetM: expect.closeTo(offsetM, 0),
    instruction,
  });
});

describe.each(range(1, 4))('with GPS noise of seed %i', (seed) => {
  const routeCases = [
    ['loop', LOOP, FULL_LOOP],
    ['out-and-back', OUT_AND_BACK, 'N1000 S1000'],
  ];

  // Near a turnaround, a match on the wrong leg doubles the error.
  test.each(routeCases)('offsetM on the %s stays within 70 m at ±10 m', (title, route, moves) => {
    const states = replayWalk(route, moves, { noiseM: 10, seed });
    const errorsM = states.map(({ offsetM }, index) => Math.abs(offsetM - index * STEP_M));
    expect(Math.max(...errorsM)).toBeLessThan(70);
  });

  test.each(routeCases)('walkedM on the %s is within 10 %% at ±10 m', (title, route, moves) => {
    const { walkedM } = getFinalState(route, moves, { noiseM: 10, seed });
    expect(Math.abs(walkedM - 2000)).toBeLessThan(200);
  });

  test('standing still at ±10 m adds no distance', () => {
    expect(getFinalState(LOOP, 'P1500', { noiseM: 10, seed }).walkedM).toBe(0);
  });

  test.each(routeCases)('standing still on the %s at ±40 m keeps the next turn', (title, route) => {
    const options = { noiseM: 40, accuracyM: 30, seed };
    expect(listInstructionTypes(route, 'P750 N300 P750', options)).toEqual(['turn']);
  });
});

test.each([
  [50, true],
  [51, false],
  [null, true],
])('isSampleAccurate with accuracyM %s is %s', (accuracyM, expected) => {
  expect(isSampleAccurate({ accuracyM })).toBe(expected);
});
