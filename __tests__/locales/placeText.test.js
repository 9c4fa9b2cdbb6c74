import { initLocalization } from '../../locales/initLocalization';
import { formatCoordinateName, formatPlaceName } from '../../locales/placeText';
import { START } from '../support/builders';

initLocalization();

test('formatCoordinateName keeps 3 decimals', () => {
  expect(formatCoordinateName(START)).toBe('-34.910, -56.150');
});

test.each([
  ['-34.910, -56.150', 'Your spot'],
  ['41.92000, -87.65000', 'Your spot'],
  ['Km 18.5, 2.0 north', 'Km 18.5, 2.0 north'],
])('formatPlaceName shows "%s" as "%s"', (name, expected) => {
  expect(formatPlaceName({ name })).toBe(expected);
});
