import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { formatInstructionWithDistance } from '../../locales/walkText';

const formatter = createFormatter({ units: 'metric', uses24HourClock: true });

beforeAll(initLocalization);

test.each([
  [
    { type: 'turn', turnDirection: 'slightLeft', streetName: null, distanceM: 40 },
    'Bear left in 40 m',
  ],
  [
    { type: 'turn', turnDirection: 'uTurn', streetName: 'Rambla', distanceM: 40 },
    'Turn around in 40 m',
  ],
  [{ type: 'finish', distanceM: 1200 }, 'Finish in 1.2 km'],
  [{ type: 'arrived' }, 'You’ve reached the finish'],
])('formatInstructionWithDistance of %j is "%s"', (instruction, expected) => {
  expect(formatInstructionWithDistance(instruction, formatter)).toBe(expected);
});
