import { createWindow } from './fixtures';
import {
  getEffectiveTargetAqi,
  getEffectiveWindows,
  getTier,
  isPlanningBlocked,
} from '../../domain/tiers';

test.each([
  ['plus', '2027-01-07T10:00:00.001Z', 'plus'],
  ['plus', '2027-01-07T10:00:00.000Z', 'starter'],
  ['plus', null, 'starter'],
  ['starter', '2028-01-01T00:00:00.000Z', 'starter'],
])('getTier at 10:00 of %s with expiresAt %s is %s', (tier, expiresAt, expected) => {
  expect(getTier({ tier, expiresAt }, Date.parse('2027-01-07T10:00Z'))).toBe(expected);
});

test.each([
  ['starter', 50],
  ['plus', 0],
])('a stored targetAqi of 0 on %s is effectively %i', (tier, expected) => {
  expect(getEffectiveTargetAqi(0, tier)).toBe(expected);
});

test.each([
  ['starter', [null]],
  ['plus', [0, null]],
])('the effective windows on %s have weekdays %j', (tier, expected) => {
  const windows = [createWindow('09:00', '10:00', { weekday: 0 }), createWindow('07:00', '08:00')];
  expect(getEffectiveWindows(windows, tier).map(({ weekday }) => weekday)).toEqual(expected);
});

test.each([
  ['desktop', 'starter', true],
  ['desktop', 'plus', false],
  ['tablet', 'starter', false],
  ['phone', 'starter', false],
])('isPlanningBlocked on a %s with %s is %s', (deviceType, tier, expected) => {
  expect(isPlanningBlocked(deviceType, tier)).toBe(expected);
});
