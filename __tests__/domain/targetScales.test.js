import { convertTarget, listPresetRequests, stepTarget } from '../../domain/targetScales';

test.each([
  [3000, 1, 'metric', 3500],
  [3000, -1, 'metric', 2500],
  [3219, -1, 'metric', 3000],
  [500, -1, 'metric', 500],
  [30_000, 1, 'metric', 30_000],
  [3000, 1, 'imperial', 3219],
  [1609, 1, 'imperial', 2414],
  [3219, -1, 'imperial', 2414],
  [500, -1, 'imperial', 500],
  [30_000, 1, 'imperial', 30_000],
])('stepTarget moves %i m by %i %s step to %i m', (targetDistanceM, direction, units, expected) => {
  expect(stepTarget({ targetDistanceM }, units, direction)).toEqual({ targetDistanceM: expected });
});

test.each([
  [1800, 1, 2100],
  [600, -1, 600],
  [12_000, 1, 12_000],
])('stepTarget moves %i s by %i step to %i s', (targetDurationS, direction, expected) => {
  expect(stepTarget({ targetDurationS }, 'metric', direction)).toEqual({
    targetDurationS: expected,
  });
});

test.each([
  ['walk', { targetDistanceM: 3000 }, 'duration', { targetDurationS: 2100 }],
  ['jog', { targetDistanceM: 3000 }, 'duration', { targetDurationS: 1200 }],
  ['jog', { targetDistanceM: 500 }, 'duration', { targetDurationS: 600 }],
  ['jog', { targetDurationS: 12_000 }, 'distance', { targetDistanceM: 30_000 }],
  ['walk', { targetDistanceM: 3219 }, 'distance', { targetDistanceM: 3219 }],
])('convertTarget converts a %s of %j to the %s %j', (mode, target, targetType, expected) => {
  expect(convertTarget({ mode, ...target }, 'metric', targetType)).toStrictEqual({
    mode,
    ...expected,
  });
});

test.each([
  ['metric', [2000, 3000, 5000, 10_000]],
  ['imperial', [1609, 3219, 4828, 9656]],
])('listPresetRequests gives whole %s units', (units, expected) => {
  const requests = listPresetRequests({ targetDistanceM: 3000 }, units);
  expect(requests.map(({ targetDistanceM }) => targetDistanceM)).toEqual(expected);
});
