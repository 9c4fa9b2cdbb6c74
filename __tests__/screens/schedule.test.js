import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { MORNING_WINDOW } from '../support/builders';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { launchApp, quitApp, renderApp, suspendApp } from '../support/renderApp';
import { createScenario, getAqiCleanerAtNine } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  getHeading,
  getSwitch,
  openRoute,
  openStartPicker,
  openTab,
  pickDateTime,
  pickSearchResult,
  pressButton,
  scheduleRoute,
  simulateServiceEvent,
} from '../support/userActions';

async function openToday() {
  await pressButton('Back');
  await openTab('Today');
}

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

    await openToday();
    expect(getButton('Park loop, Scheduled · Tomorrow, 18:30')).toBeOnTheScreen();
  });

  test('a cleaner-later suggestion sets the start time', async () => {
    await openScheduleSheet({ outdoorWindow: MORNING_WINDOW, getAqi: getAqiCleanerAtNine });

    await pressButton(/^Tomorrow, 09:00, Estimated AQI 55/);
    await pressButton('Schedule route');

    expect(getAlert(/^Scheduled tomorrow at 09:00/)).toBeOnTheScreen();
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
  test('is one tap for a future hour, and a second tap adds no duplicate', async () => {
    const { notifications } = await renderApp({ tier: 'plus', outdoorWindow: MORNING_WINDOW });
    await openRoute('Park loop');

    await pressButton('Remind me');
    await pressButton('Remind me');

    expect(notifications.getPendingReminders()).toMatchObject([
      { fireAtMs: createLocalTime('07:00').getTime() },
    ]);
    expect(getAlert(/already scheduled/)).toBeOnTheScreen();
  });

  test('opens the Schedule sheet when Now is selected', async () => {
    await renderApp({ tier: 'plus' });
    await openRoute('Park loop');

    await pressButton('Remind me');

    expect(getHeading('Schedule Park loop')).toBeOnTheScreen();
  });
});

describe('a route scheduled for 06:05', () => {
  async function renderScheduledRoute() {
    const services = await renderApp({ tier: 'plus' });
    await scheduleRoute('Harbour loop', createLocalTime('06:05'));
    return services;
  }

  test('is done after directions are opened', async () => {
    await renderScheduledRoute();

    await pressButton('Open directions');

    await openToday();
    expect(screen.getByText('Done · Today, 06:05')).toBeOnTheScreen();
  });

  test('expires 1 h after its start', async () => {
    await renderScheduledRoute();
    await openToday();
    await suspendApp(64 * MINUTE_MS);
    expect(screen.getByText('Scheduled · Today, 06:05')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Expired · Today, 06:05')).toBeOnTheScreen();
  });

  test('loses its reminder and its event when cancelled', async () => {
    const { notifications, calendar } = await renderScheduledRoute();
    await openToday();

    await pressButton('Options for Harbour loop');
    await pressButton('Cancel this route');

    expect(screen.getByText('Cancelled · Today, 06:05')).toBeOnTheScreen();
    expect(notifications.getPendingReminders()).toEqual([]);
    expect(calendar.getEvents()).toEqual([]);
  });

  test('is read-only after a lapse, and still opens', async () => {
    const { billing, notifications } = await renderScheduledRoute();
    await openToday();

    billing.lapseSubscription();
    await suspendApp();

    expect(screen.queryByLabelText('Options for Harbour loop')).not.toBeOnTheScreen();
    expect(notifications.getPendingReminders()).toHaveLength(1);
    await pressButton(/^Harbour loop, Scheduled/);
    expect(getHeading('Harbour loop')).toBeOnTheScreen();
  });

  test('opens with fresh air data when its reminder is tapped', async () => {
    const { notifications } = await renderScheduledRoute();
    await openToday();
    await advanceTime(5 * MINUTE_MS);

    await simulateServiceEvent(() => notifications.tapReminder('reminder-1'));

    expect(getHeading('Harbour loop')).toBeOnTheScreen();
    expect(getButton('Air data: Forecast · <1 min')).toBeOnTheScreen();
  });

  test('opens above the tabs when its reminder cold-starts the app', async () => {
    const services = await renderScheduledRoute();
    await quitApp({ downtimeMs: 5 * MINUTE_MS });
    services.notifications.tapReminder('reminder-1');

    await launchApp(services);

    expect(getHeading('Harbour loop')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected();
  });

  test('is reported as no longer scheduled when its reminder is tapped after expiry', async () => {
    const services = await renderScheduledRoute();
    await quitApp({ downtimeMs: 2 * HOUR_MS });
    services.notifications.tapReminder('reminder-1');

    await launchApp(services);

    expect(getAlert('That route is no longer scheduled.')).toBeOnTheScreen();
  });

  describe('open while Plan shows another place', () => {
    async function openFromToday() {
      const services = await renderScheduledRoute();
      await pressButton('Back');
      await openStartPicker();
      await pickSearchResult('Buceo');
      await openTab('Today');
      await pressButton(/^Harbour loop, Scheduled/);
      return services;
    }

    test('refreshes on reconnect', async () => {
      const { network } = await openFromToday();
      await simulateServiceEvent(() => network.setIsConnected(false));
      await advanceTime(MINUTE_MS);

      await simulateServiceEvent(() => network.setIsConnected(true));

      expect(getButton('Air data: Forecast · <1 min')).toBeOnTheScreen();
    });

    test('refreshes on foreground', async () => {
      await openFromToday();

      await suspendApp(3 * MINUTE_MS);

      expect(getButton('Air data: Forecast · <1 min')).toBeOnTheScreen();
    });
  });
});
