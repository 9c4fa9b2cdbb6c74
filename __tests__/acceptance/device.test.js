import { screen, within } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { createPosition, MORNING_WINDOW } from '../support/builders';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { launchApp, quitApp, renderApp } from '../support/renderApp';
import { getAqiCleanerAtNine } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  getHeading,
  getRouteCard,
  listRouteCards,
  listRouteTitles,
  openRoute,
  openStartPicker,
  openTab,
  pickSearchResult,
  pressButton,
  scheduleRoute,
  setSlider,
  simulateServiceEvent,
  startGuidedWalk,
} from '../support/userActions';

async function restartOffline({ downtimeMs }) {
  const services = await renderApp();
  await quitApp({ downtimeMs });
  services.network.setIsConnected(false);
  await launchApp(services);
}

test('acceptance 3: activating a second place on Starter opens the Paywall', async () => {
  await renderApp();

  await openStartPicker();
  await pickSearchResult('Buceo');

  expect(getHeading('Plan from a second place today')).toBeOnTheScreen();
  expect(getButton('Subscribe for $2.99 a month')).toBeOnTheScreen();
});

test('acceptance 4: a much greener route with similar AQI and distance ranks first and says why', async () => {
  await renderApp({
    tier: 'plus',
    getAqi: ({ routeName }) => ({ Harbour: 42, Park: 45 })[routeName] ?? 70,
    routeOverrides: {
      Harbour: { distanceM: 3000, greenShare: 0.1 },
      Park: { distanceM: 3200, greenShare: 0.4 },
    },
  });

  expect(listRouteTitles()).toEqual(['Park loop', 'Harbour loop', 'Market loop', 'Station loop']);
  expect(getRouteCard('Harbour loop')).toHaveAccessibleName(/Estimated AQI 42, Good, 3\.0 km/);
  expect(getRouteCard('Park loop')).toHaveAccessibleName(/Estimated AQI 45, Good, 3\.2 km/);
  expect(getRouteCard('Park loop')).toHaveTextContent(/Nearer outdoor places/);
});

test('acceptance 5: a route with AQI 47 is near a target of 40', async () => {
  await renderApp({ tier: 'plus', getAqi: () => 47 });
  await openTab('Settings');
  await setSlider('Target AQI', 40);
  await openTab('Plan');

  await openRoute('Park loop');

  expect(getHeading('Park loop')).toBeOnTheScreen();
  expect(screen.getByText('Near target')).toBeOnTheScreen();
});

test('acceptance 6: offline with a 3 h old cache, routes show as cached after a restart', async () => {
  await restartOffline({ downtimeMs: 3 * HOUR_MS });

  expect(listRouteTitles()).toEqual(['Park loop', 'Harbour loop', 'Market loop']);
  for (const card of listRouteCards()) {
    expect(within(card).getByText('Cached · 3 h old')).toBeOnTheScreen();
  }
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('acceptance 7: offline with a 30 h old cache, the ranking has the limited warning after a restart', async () => {
  await restartOffline({ downtimeMs: 30 * HOUR_MS });

  expect(getAlert(/^Limited data.*more than a day old/)).toBeOnTheScreen();
  expect(listRouteTitles()).toEqual(['Park loop', 'Harbour loop', 'Market loop']);
  for (const card of listRouteCards()) {
    expect(within(card).getByText('Limited · 30 h old')).toBeOnTheScreen();
  }
});

describe('a route scheduled for 06:10 with a reminder and a calendar event', () => {
  async function renderScheduledRoute() {
    const services = await renderApp({ tier: 'plus' });
    await scheduleRoute('Park loop', createLocalTime('06:10'));
    return services;
  }

  test('acceptance 8: the notification fires at the set time and the calendar event exists', async () => {
    const { notifications, calendar } = await renderScheduledRoute();

    await advanceTime(9 * MINUTE_MS);
    expect(notifications.getFiredReminders()).toEqual([]);
    await advanceTime(MINUTE_MS);

    expect(notifications.getFiredReminders()).toMatchObject([{ title: 'Time for your walk' }]);
    expect(calendar.getEvents()).toMatchObject([
      {
        title: 'Walk: Park loop',
        startMs: createLocalTime('06:10').getTime(),
        endMs: createLocalTime('06:46').getTime(),
      },
    ]);
  });

  test('acceptance 8: deleting it removes the reminder and the calendar event', async () => {
    const { notifications, calendar } = await renderScheduledRoute();
    await pressButton('Back');
    await openTab('Today');

    await pressButton('Options for Park loop');
    await pressButton('Delete');

    expect(notifications.getPendingReminders()).toEqual([]);
    expect(calendar.getEvents()).toEqual([]);
    expect(screen.getByText(/^Nothing scheduled/)).toBeOnTheScreen();
  });
});

test('acceptance 9: the recap shows the frozen AQI 38, and the health store has the walked track', async () => {
  const { location, health } = await renderApp({ tier: 'plus', getAqi: () => 38 });
  const track = [0, 80, 160].map((northM) => createPosition({ northM }));
  location.setPromptResponse('granted');
  await startGuidedWalk('Park loop');
  for (const position of track) {
    await simulateServiceEvent(() => location.emitSamples([position]));
    await advanceTime(MINUTE_MS);
  }

  await pressButton('End walk');
  await pressButton('End it now');

  expect(getHeading('Recap')).toBeOnTheScreen();
  expect(screen.getByText('38')).toBeOnTheScreen();
  expect(health.getSavedWalks()).toMatchObject([
    { route: track, start: createLocalTime('06:00'), end: createLocalTime('06:03') },
  ]);
});

test('acceptance 10: the Paywall blocks planning on a desktop without Plus', async () => {
  const { api } = await renderApp({ deviceType: 'desktop', place: null });

  await pressButton('Start planning');
  expect(getHeading('Plan routes on your desktop')).toBeOnTheScreen();
  await pressButton('Close');

  expect(getButton('Start planning')).toBeOnTheScreen();
  expect(api.getRequests()).toEqual([]);
});

test.each([
  ['06:00', 'Today, 09:00'],
  ['07:30', 'Today, 09:00'],
  ['08:10', 'Today, 09:00'],
  ['09:30', 'Now'],
  ['21:00', 'Tomorrow, 09:00'],
])(
  'acceptance 11: opened at %s, the strip highlights "%s" as cleaner',
  async (clockTime, hourName) => {
    jest.setSystemTime(createLocalTime(clockTime));

    await renderApp({ outdoorWindow: MORNING_WINDOW, getAqi: getAqiCleanerAtNine });

    expect(getButton(/, Cleaner hour/)).toHaveAccessibleName(
      `${hourName}, Estimated AQI 55, Moderate, Cleaner hour`,
    );
  },
);
