import { getAqiCategory, getTargetFit } from '../../domain/aqi';

test.each([
  [0, 'good'],
  [50, 'good'],
  [51, 'moderate'],
  [100, 'moderate'],
  [101, 'unhealthyForSensitiveGroups'],
  [150, 'unhealthyForSensitiveGroups'],
  [151, 'unhealthy'],
  [200, 'unhealthy'],
  [201, 'veryUnhealthy'],
  [300, 'veryUnhealthy'],
  [301, 'hazardous'],
  [900, 'hazardous'],
  [null, null],
])('getAqiCategory maps estAqi %s to %s', (estAqi, expected) => {
  expect(getAqiCategory(estAqi)).toBe(expected);
});

test.each([
  [40, 40, 'meets'],
  [41, 40, 'near'],
  [47, 40, 'near'],
  [50, 40, 'near'],
  [51, 40, 'above'],
  [0, 0, 'meets'],
  [null, 40, null],
])('getTargetFit maps estAqi %s with targetAqi %s to %s', (estAqi, targetAqi, expected) => {
  expect(getTargetFit({ estAqi, targetAqi })).toBe(expected);
});
