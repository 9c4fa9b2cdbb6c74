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
  [
    { type: 'depart', compassDirection: 'northEast', streetName: 'Rambla' },
    'Head north-east on Rambla',
  ],
  [{ type: 'depart', compassDirection: 'west', streetName: null }, 'Head west'],
  [
    {
      type: 'depart',
      compassDirection: 'west',
      earlyTurn: { turnDirection: 'left', streetName: 'Rambla' },
    },
    'Head west, then turn left onto Rambla',
  ],
  [{ type: 'start', distanceM: 80 }, 'Back at the start in 80 m'],
  [{ type: 'finish', distanceM: 1200 }, 'Finish in 1.2 km'],
  [{ type: 'arrived' }, 'You’ve reached the finish'],
])('formatInstructionWithDistance of %j is "%s"', (instruction, expected) => {
  expect(formatInstructionWithDistance(instruction, formatter)).toBe(expected);
});
