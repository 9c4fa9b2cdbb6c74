import { formatPositionName } from '../../locales/placeText';
import { START } from '../support/builders';

test('formatPositionName uses coordinates without a street name', () => {
  expect(formatPositionName(START)).toBe('-34.910, -56.150');
});
