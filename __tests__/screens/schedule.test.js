import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../constants/time';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { launchApp, quitApp, renderApp, suspendApp } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  openStartPicker,
  openTab,
  pickDateTime,
  pickSearchResult,
  pressButton,
  scheduleRoute,
  setSwitch,
  simulateServiceEvent,
} from '../support/userActions';

async function openToday() {
  await pressButton('Back');
  await openTab('Today');
}

function tapReminder(notifications) {
  notifications.tapReminder(notifications.getFiredReminders()[0].id);
}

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
    expect(getButton(/Done · Today, 06:05/)).toBeOnTheScreen();
  });

  test('expires 1 h after its start', async () => {
    await renderScheduledRoute();
    await openToday();
    await suspendApp(64 * MINUTE_MS);
    expect(getButton(/Scheduled · Today, 06:05/)).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(getButton(/Expired · Today, 06:05/)).toBeOnTheScreen();
  });

  test('loses its reminder and its event when cancelled', async () => {
    const { notifications, calendar } = await renderScheduledRoute();
    await openToday();

    await pressButton('Options for Harbour loop');
    await pressButton('Cancel this route');

    expect(getButton(/Cancelled · Today, 06:05/)).toBeOnTheScreen();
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

    await simulateServiceEvent(() => tapReminder(notifications));

    expect(getHeading('Harbour loop')).toBeOnTheScreen();
    expect(getButton('Air data: Forecast · just updated')).toBeOnTheScreen();
  });

  test('opens above the tabs when its reminder cold-starts the app', async () => {
    const services = await renderScheduledRoute();
    await quitApp({ downtimeMs: 5 * MINUTE_MS });
    tapReminder(services.notifications);

    await launchApp(services);

    expect(getHeading('Harbour loop')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected();
  });

  test('is reported as no longer scheduled when its reminder is tapped after deletion', async () => {
    const { notifications } = await renderScheduledRoute();
    await openToday();
    await advanceTime(5 * MINUTE_MS);
    await pressButton('Options for Harbour loop');
    await pressButton('Delete');

    await simulateServiceEvent(() => tapReminder(notifications));

    expect(getAlert('That route is no longer scheduled.')).toBeOnTheScreen();
  });

  test('moves to a new time from Route Detail', async () => {
    await renderScheduledRoute();

    await pressButton('Change schedule');
    await pickDateTime('Start time', createLocalTime('18:30'));
    await pressButton('Save changes');

    await openToday();
    expect(getButton(/^Harbour loop, Scheduled/)).toHaveAccessibleName(
      'Harbour loop, Scheduled · Today, 18:30, Pocitos · Reminder on · In calendar',
    );
  });

  test('loses its reminder when that is switched off from Today', async () => {
    await renderScheduledRoute();
    await openToday();

    await pressButton('Options for Harbour loop');
    await pressButton('Change schedule');
    await setSwitch('Remind me at the start', false);
    await pressButton('Save changes');

    expect(getButton(/06:05, Pocitos · No reminder · In calendar$/)).toBeOnTheScreen();
  });

  test('says that its event remains after a change with calendar access off', async () => {
    const { calendar } = await renderScheduledRoute();
    calendar.setPermission('denied');
    await suspendApp();

    await pressButton('Change schedule');
    await pressButton('Save changes');

    expect(getAlert(/old calendar event couldn’t be removed/)).toBeOnTheScreen();
  });

  test('warns in its row once the air turns bad', async () => {
    const { api } = await renderScheduledRoute();
    await openToday();

    api.setAqi(246);
    await suspendApp();

    expect(screen.getByLabelText(/^Stay in at 06:05, .*AQI 246/)).toBeOnTheScreen();
  });

  test('says that notifications are off once they are', async () => {
    const { notifications } = await renderScheduledRoute();
    await openToday();

    notifications.setPermission('denied');
    await suspendApp();

    expect(getButton(/Pocitos · Notifications off/)).toBeOnTheScreen();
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

      expect(getButton('Air data: Forecast · just updated')).toBeOnTheScreen();
    });

    test('refreshes on foreground', async () => {
      await openFromToday();

      await suspendApp(3 * MINUTE_MS);

      expect(getButton('Air data: Forecast · just updated')).toBeOnTheScreen();
    });
  });
});
