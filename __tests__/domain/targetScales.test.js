import { convertTarget, parseTarget, stepTarget } from '../../domain/targetScales';

const createPreferences = (units = 'metric') => ({ units, speedMpsByMode: { walk: 1, jog: 2.5 } });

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
  expect(stepTarget({ targetDistanceM }, createPreferences(units), direction)).toEqual({
    targetDistanceM: expected,
  });
});

test.each([
  [1800, 1, 2100],
  [300, -1, 300],
  [12_000, 1, 12_000],
])('stepTarget moves %i s by %i step to %i s', (targetDurationS, direction, expected) => {
  const request = stepTarget({ mode: 'jog', targetDurationS }, createPreferences(), direction);
  expect(request.targetDurationS).toBe(expected);
});

test.each([
  ['walk', { targetDistanceM: 3000 }, 'duration', { targetDurationS: 3000 }],
  ['jog', { targetDistanceM: 3000 }, 'duration', { targetDurationS: 1200 }],
  ['jog', { targetDistanceM: 500 }, 'duration', { targetDurationS: 300 }],
  ['jog', { targetDurationS: 12_000 }, 'distance', { targetDistanceM: 30_000 }],
  ['walk', { targetDistanceM: 3219 }, 'distance', { targetDistanceM: 3219 }],
])('convertTarget converts a %s of %j to the %s %j', (mode, target, targetType, expected) => {
  expect(convertTarget({ mode, ...target }, createPreferences(), targetType)).toStrictEqual({
    mode,
    ...expected,
  });
});

test.each([
  ['30', 'metric', 30_000, null],
  ['0,5', 'metric', 500, null],
  ['13.1', 'imperial', 21_082, null],
  ['30 km', 'imperial', 30_000, null],
  ['30.004', 'metric', 3000, 'outOfRange'],
  ['0.499', 'metric', 3000, 'outOfRange'],
  ['19', 'imperial', 3000, 'outOfRange'],
  ['far', 'metric', 3000, 'invalid'],
])('parseTarget reads "%s" in %s units as %i m, with error %s', (text, units, expectedM, error) => {
  expect(parseTarget({ targetDistanceM: 3000 }, createPreferences(units), text)).toEqual({
    request: { targetDistanceM: expectedM },
    error,
  });
});

test.each([
  ['jog', '200', null],
  ['jog', '201', 'outOfRange'],
  ['walk', '201', null],
  ['walk', '8', 'outOfRange'],
])('parseTarget gives a %s of "%s" minutes the error %s', (mode, text, error) => {
  expect(parseTarget({ mode, targetDurationS: 1800 }, createPreferences(), text).error).toBe(error);
});
