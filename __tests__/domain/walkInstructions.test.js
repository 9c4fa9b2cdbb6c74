import {
  FULL_LOOP,
  getFinalState,
  listInstructionTypes,
  LOOP,
  ONE_WAY,
  OUT_AND_BACK,
  REVERSED_LOOP,
} from './walkReplay';
import { createPosition } from '../support/builders';

const getInstruction = (...replayArguments) => getFinalState(...replayArguments).instruction;
const DEPARTURE = {
  type: 'depart',
  compassDirection: 'north',
  streetName: 'First Street',
  earlyTurn: null,
};

test.each([
  ['at the start', 'P5', DEPARTURE],
  [
    'before a turn',
    'N380',
    { turnDirection: 'right', streetName: 'Second Street', distanceM: expect.closeTo(120, 0) },
  ],
  ['5 m after a turn', 'N500 E5', { pointIndex: 1, distanceM: 0 }],
  ['15 m after a turn', 'N500 E15', { pointIndex: 2 }],
  ['45 m beside the route', 'N200 W45', { type: 'offRoute' }],
  [
    'after the last turn',
    'N500 E500 S500 W400',
    { type: 'finish', distanceM: expect.closeTo(100, 0) },
  ],
  ['at the end', FULL_LOOP, { type: 'arrived' }],
])('the instruction on a loop %s', (title, moves, expected) => {
  expect(getInstruction(LOOP, moves)).toMatchObject(expected);
});

test('a walk that begins away from the route leads to the start', () => {
  expect(getInstruction(LOOP, 'P5', { origin: { eastM: -200 } })).toEqual({ type: 'goToStart' });
});

test('a walk that begins halfway says which way the route runs there', () => {
  expect(getInstruction(LOOP, 'P5', { origin: { northM: 300, eastM: 500 } })).toMatchObject({
    type: 'depart',
    compassDirection: 'south',
    streetName: 'Third Street',
  });
});

test('joining the route from afar says which way it runs there', () => {
  const options = { origin: { northM: 300, eastM: -200 } };
  expect(listInstructionTypes(LOOP, 'E200', options).slice(0, 2)).toEqual(['goToStart', 'depart']);
});

test('the departure includes a turn within 60 m', () => {
  const { earlyTurn } = getInstruction(LOOP, 'P5', { origin: { northM: 450 } });
  expect(earlyTurn).toMatchObject({ turnDirection: 'right', streetName: 'Second Street' });
});

describe('a loop walked the other way round', () => {
  test('is never off the route, and ends at the finish', () => {
    expect(listInstructionTypes(LOOP, REVERSED_LOOP)).toEqual([
      'depart',
      'turn',
      'finish',
      'arrived',
    ]);
  });

  test('has the mirrored turn onto the street ahead', () => {
    expect(getInstruction(LOOP, 'E380')).toMatchObject({
      turnDirection: 'left',
      streetName: 'Third Street',
      distanceM: expect.closeTo(120, 0),
    });
  });

  test('is recognised after a first street that both directions share', () => {
    const polyline = [
      [0, 0],
      [200, 0],
      [600, 0],
      [600, 400],
      [200, 400],
      [200, 0],
      [0, 0],
    ]
      .map(([northM, eastM]) => createPosition({ northM, eastM }))
      .map(({ lat, lon }) => [lat, lon]);
    const route = { ...LOOP, polyline, turnCues: [] };
    expect(getFinalState(route, 'N200 E60').directionNotice).toBe('reversedLoop');
  });
});

describe.each([
  ['a loop', LOOP],
  ['an out-and-back', OUT_AND_BACK],
  ['a one-way route', ONE_WAY],
])('going back 150 m on %s', (title, route) => {
  test('counts down to the start', () => {
    expect(getInstruction(route, 'N150 S70')).toEqual({
      type: 'start',
      distanceM: expect.closeTo(80, 0),
    });
  });

  test('ends with the direction in which to set off again', () => {
    expect(getInstruction(route, 'N150 S150')).toEqual(DEPARTURE);
  });
});

test.each([
  [null, 'the planned direction', LOOP, 'N200'],
  ['reversedLoop', 'the other way round', LOOP, 'E200'],
  ['returning', 'the way back to the start', LOOP, 'N200 S100'],
  [null, 'the way home after a late turn', OUT_AND_BACK, 'N900 S200'],
  [null, 'the finish of a reversed loop', LOOP, REVERSED_LOOP],
])('the direction notice is %s for %s', (expected, title, route, moves) => {
  expect(getFinalState(route, moves).directionNotice).toBe(expected);
});
