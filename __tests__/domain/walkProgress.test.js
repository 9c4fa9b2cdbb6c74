import {
  FULL_LOOP,
  getFinalState,
  listInstructionTypes,
  LOOP,
  ONE_WAY,
  OUT_AND_BACK,
  replayWalk,
  REVERSED_LOOP,
  STEP_M,
} from './walkReplay';
import { isSampleAccurate } from '../../domain/walkProgress';

test.each([
  ['at the start', 'P5', 0],
  ['on the second side', 'N500 E15', 515],
  ['35 m beside the route', 'N200 W35', 200],
  ['after returning to the route', 'N200 W150 N100 E150', 300],
  ['after a shortcut', 'N200 E500 S50', 1350],
  ['after backtracking and resuming', 'N400 S300 N150', 250],
])('offsetM on a loop %s (%s) is %i', (title, moves, offsetM) => {
  expect(getFinalState(LOOP, moves)).toMatchObject({
    offsetM: expect.closeTo(offsetM, 0),
    isReversed: false,
    isOffRoute: false,
  });
});

test.each([
  ['on the way out', 'N600', 600],
  ['on the way back', 'N1000 S400', 1400],
  ['after turning back early and resuming', 'N400 S150 N250', 500],
])('offsetM on an out-and-back %s (%s) is %i', (title, moves, offsetM) => {
  expect(getFinalState(OUT_AND_BACK, moves).offsetM).toBeCloseTo(offsetM, 0);
});

test.each([
  [true, 'the whole loop', LOOP, FULL_LOOP],
  [true, 'the loop the other way round', LOOP, REVERSED_LOOP],
  [true, 'the loop to 20 m before its end', LOOP, 'N500 E500 S500 W480'],
  [false, 'the loop to 30 m before its end', LOOP, 'N500 E500 S500 W470'],
  [true, 'the loop and on past its end', LOOP, `${FULL_LOOP} W200`],
  [true, 'a shortcut of 70 % of the loop', LOOP, 'N200 E500 S200 W500'],
  [false, 'a shortcut of 60 % of the loop', LOOP, 'N100 E500 S100 W500'],
  [false, '150 m of the loop and back', LOOP, 'N150 S150'],
  [false, '400 m of the loop and back, twice', LOOP, 'N400 S400 N400 S400'],
  [false, '150 m the other way round and back', LOOP, 'E150 W150'],
  [true, '150 m and back, then the whole loop', LOOP, `N150 S150 ${FULL_LOOP}`],
  [true, '150 m and back, then the other way round', LOOP, `N150 S150 ${REVERSED_LOOP}`],
  [true, 'the whole out-and-back', OUT_AND_BACK, 'N1000 S1000'],
  [true, 'the out-and-back with a turn 100 m early', OUT_AND_BACK, 'N900 S900'],
  [false, '150 m of the out-and-back and back', OUT_AND_BACK, 'N150 S150'],
  [true, 'the whole one-way route', ONE_WAY, 'N2000'],
  [false, 'most of the one-way route and back', ONE_WAY, 'N1500 S1500'],
])('hasArrived is %s after %s', (expected, title, route, moves) => {
  expect(getFinalState(route, moves).hasArrived).toBe(expected);
});

test('the walk to the start does not count towards the finish', () => {
  const options = { origin: { eastM: -1500 } };
  expect(getFinalState(LOOP, 'E1500 N150 S150', options).hasArrived).toBe(false);
});

test('walkedM includes the distance off the route', () => {
  const { walkedM } = getFinalState(LOOP, 'N200 W150 N100 E150');
  expect(Math.abs(walkedM - 600)).toBeLessThan(25);
});

describe.each([1, 2, 3])('with GPS noise of seed %i', (seed) => {
  const routeCases = [
    ['loop', LOOP, FULL_LOOP],
    ['out-and-back', OUT_AND_BACK, 'N1000 S1000'],
  ];

  test('offsetM on the loop stays within 40 m at ±10 m', () => {
    const states = replayWalk(LOOP, FULL_LOOP, { noiseM: 10, seed });
    const errorsM = states.map(({ offsetM }, index) => Math.abs(offsetM - index * STEP_M));
    expect(Math.max(...errorsM)).toBeLessThan(40);
  });

  test.each(routeCases)('walkedM on the %s is within 10 %% at ±10 m', (title, route, moves) => {
    const { walkedM } = getFinalState(route, moves, { noiseM: 10, seed });
    expect(Math.abs(walkedM - 2000)).toBeLessThan(200);
  });

  test('standing still at ±10 m does not change the hypotheses', () => {
    const states = replayWalk(LOOP, 'P500', { origin: { northM: 300 }, noiseM: 10, seed });
    expect(states.at(-1).match).toBe(states[0].match);
  });

  test('standing still at ±10 m adds no distance', () => {
    expect(getFinalState(LOOP, 'P1500', { noiseM: 10, seed }).walkedM).toBe(0);
  });

  test.each(routeCases)('standing still on the %s at ±30 m keeps the next turn', (title, route) => {
    const options = { noiseM: 30, seed };
    expect(listInstructionTypes(route, 'P750 N300 P750', options)).toEqual(['depart', 'turn']);
  });
});

test.each([
  [50, true],
  [51, false],
  [null, true],
])('isSampleAccurate with accuracyM %s is %s', (accuracyM, expected) => {
  expect(isSampleAccurate({ accuracyM })).toBe(expected);
});
