import { screen } from '@testing-library/react-native';

import { MORNING_WINDOW } from '../support/builders';
import { createLocalTime } from '../support/fakeClock';
import { renderApp } from '../support/renderApp';
import { createScenario, getAqiCleanerAtNine } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  getHeading,
  getSwitch,
  openRoute,
  openTab,
  pickDateTime,
  pressButton,
} from '../support/userActions';

describe('Schedule sheet', () => {
  async function openScheduleSheet(options) {
    const services = await renderApp({ tier: 'plus', ...options });
    await openRoute('Park loop');
    await pressButton('Schedule');
    return services;
  }

  test('schedules the chosen date and time', async () => {
    await openScheduleSheet();

    await pickDateTime('Date', createLocalTime('00:00', { dayOffset: 1 }));
    await pickDateTime('Start time', createLocalTime('18:30'));
    await pressButton('Schedule route');

    await pressButton('Back');
    await openTab('Today');
    expect(
      getButton('Park loop, Scheduled · Tomorrow, 18:30, Pocitos · Reminder on · Not in calendar'),
    ).toBeOnTheScreen();
  });

  test('a cleaner-later suggestion sets the start time', async () => {
    await openScheduleSheet({ outdoorWindow: MORNING_WINDOW, getAqi: getAqiCleanerAtNine });

    await pressButton(/^Tomorrow, 09:00, Estimated AQI 55/);
    await pressButton('Schedule route');

    expect(getAlert(/^Scheduled tomorrow at 09:00/)).toBeOnTheScreen();
  });

  test('shows the recommendation for the chosen time', async () => {
    await openScheduleSheet({ getAqi: ({ hour }) => (hour === 18 ? 246 : 30) });

    await pickDateTime('Start time', createLocalTime('18:00'));

    expect(screen.getByText('Stay in at 18:00')).toBeOnTheScreen();
  });

  test('suggests no cleaner hour that is unhealthy itself', async () => {
    await openScheduleSheet({
      outdoorWindow: MORNING_WINDOW,
      getAqi: ({ hour }) => (hour === 9 ? 151 : 190),
    });

    expect(screen.queryByRole('button', { name: /09:00/ })).not.toBeOnTheScreen();
  });

  test('refuses a past time', async () => {
    await openScheduleSheet();

    await pickDateTime('Start time', createLocalTime('05:59'));

    expect(getAlert(/That time has passed/)).toBeOnTheScreen();
    expect(getButton('Schedule route')).toBeDisabled();
  });

  test.each([
    ['calendar', 'Add to calendar', /^Calendar access is off/],
    ['notifications', 'Remind me at the start', /^Notifications are off/],
  ])(
    'a denied %s permission disables its toggle but not scheduling',
    async (serviceName, label, reason) => {
      const services = createScenario({ tier: 'plus' });
      services[serviceName].setPermission('denied');
      await openScheduleSheet({ services });
      expect(getSwitch(label)).toHaveProp('disabled', true);
      expect(getSwitch(label)).not.toBeChecked();
      expect(screen.getByText(reason)).toBeOnTheScreen();

      await pressButton('Schedule route');

      expect(getAlert(/^Scheduled at 07:00/)).toBeOnTheScreen();
    },
  );
});

describe('Remind me', () => {
  test('is one tap for a future hour', async () => {
    const { notifications } = await renderApp({ tier: 'plus', outdoorWindow: MORNING_WINDOW });
    await openRoute('Park loop');

    await pressButton('Remind me');

    expect(notifications.getPendingReminders()).toMatchObject([
      { fireAtMs: createLocalTime('07:00').getTime() },
    ]);
  });

  test('opens the Schedule sheet when Now is selected', async () => {
    await renderApp({ tier: 'plus' });
    await openRoute('Park loop');

    await pressButton('Remind me');

    expect(getHeading('Schedule Park loop')).toBeOnTheScreen();
  });
});
