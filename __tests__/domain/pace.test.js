import { getPaceRangeS, parsePace, toPaceFields, toPaceS } from '../../domain/pace';

test.each([
  ['metric', { minutes: '6', seconds: '40' }],
  ['imperial', { minutes: '10', seconds: '44' }],
])('2.5 m/s in %s units is %j', (units, expected) => {
  expect(toPaceFields(toPaceS(2.5, units))).toEqual(expected);
});

test.each([
  ['metric', { min: 167, max: 2000 }],
  ['imperial', { min: 269, max: 3218 }],
])('the %s range of paces stays within 0.5 to 6 m/s', (units, expected) => {
  expect(getPaceRangeS(units)).toEqual(expected);
});

test.each([
  ['5', '30', { paceS: 330, error: null }],
  ['5', '', { paceS: 300, error: null }],
  ['', '30', { paceS: null, error: 'invalid' }],
  ['5', '60', { paceS: null, error: 'invalid' }],
  ['2', '46', { paceS: null, error: 'outOfRange' }],
  ['33', '21', { paceS: null, error: 'outOfRange' }],
])('parsePace reads "%s" minutes and "%s" seconds as %j', (minutes, seconds, expected) => {
  expect(parsePace({ minutes, seconds }, 'metric')).toEqual(expected);
});
