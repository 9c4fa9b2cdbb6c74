import { parseDistanceM, parseDurationS } from '../../domain/quantityInput';

test.each([
  ['25', 25_000],
  ['7,5', 7500],
  ['7.5', 7500],
  [',5', 500],
  ['5.', 5000],
  ['21,097', 21_097],
  [' 7,5\u00a0KM ', 7500],
  ['10k', 10_000],
  ['800 m', 800],
  ['1,500 m', 1500],
  ['1.500 metres', 1500],
  ['1 mile', 1609.344],
  ['７．５', 7500],
  ['٧٫٥', 7500],
])('parseDistanceM reads "%s" in metric units as %d m', (text, expected) => {
  expect(parseDistanceM(text, 'metric')).toBeCloseTo(expected);
});

test.each([
  ['2', 3218.688],
  ['0,5', 804.672],
  ['5 km', 5000],
])('parseDistanceM reads "%s" in imperial units as %d m', (text, expected) => {
  expect(parseDistanceM(text, 'imperial')).toBeCloseTo(expected);
});

test.each(['', ',', '-3', '1e3', '1.2.3', '3-5', '5 laps', 'five'])(
  'parseDistanceM returns null for "%s"',
  (text) => {
    expect(parseDistanceM(text, 'metric')).toBeNull();
  },
);

test.each([
  ['45', 2700],
  ['45 min', 2700],
  ['1,5 h', 5400],
  ['1h30', 5400],
  ['1 h 30 min', 5400],
  ['1:30', 5400],
  ['1:75', null],
  ['5 km', null],
  ['', null],
])('parseDurationS reads "%s" as %s', (text, expected) => {
  expect(parseDurationS(text)).toBe(expected);
});
