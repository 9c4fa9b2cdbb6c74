import { t } from 'i18next';

import { createFormatter } from '../../locales/formatter';
import { initLocalization } from '../../locales/initLocalization';
import { formatRouteTitle } from '../../locales/routeText';
import { formatInstructionWithDistance } from '../../locales/walkText';
import { createRoute } from '../support/builders';

const formatter = createFormatter({ units: 'metric', uses24HourClock: true });

beforeAll(initLocalization);

describe.each([
  '🏃‍♀️ Rodó',
  '<b>A & B</b>',
  '{{name}} {{time}} {{- distance}}',
  '$t(common.back) $& $1',
])('the name %s stays plain text', (name) => {
  test('in a route title', () => {
    expect(formatRouteTitle(createRoute({ name }))).toBe(`${name} loop`);
  });

  test('in a notice', () => {
    expect(t('notices.placeSaved', { name })).toBe(`${name} is saved.`);
  });

  test('beside other interpolated values', () => {
    expect(t('plan.tableBest.daytime', { title: name, time: 'at 09:00', aqi: 55 })).toContain(
      `${name} at 09:00`,
    );
  });

  test('through two interpolations', () => {
    const turn = { type: 'turn', turnDirection: 'left', streetName: name, distanceM: 50 };
    expect(formatInstructionWithDistance(turn, formatter)).toBe(`Turn left onto ${name} in 50 m`);
  });
});
