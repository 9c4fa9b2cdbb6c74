import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { createRoute, MORNING_WINDOW } from '../support/builders';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { renderApp, suspendApp } from '../support/renderApp';
import { createScenario } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  getHeading,
  openRoute,
  openTab,
  pressButton,
  scheduleRoute,
  simulateServiceEvent,
  startGuidedWalk,
} from '../support/userActions';

async function renderPlusApp(options) {
  const services = await renderApp({ tier: 'plus', ...options });
  services.location.setPromptResponse('granted');
  return services;
}

describe('with AQI 246 now and a clean hour selected', () => {
  const options = { outdoorWindow: MORNING_WINDOW, getAqi: ({ hour }) => (hour === 6 ? 246 : 30) };

  test('the recommendation for now shows before tracking starts', async () => {
    const { location } = await renderPlusApp(options);

    await startGuidedWalk('Park loop');

    expect(screen.getByText('Stay in')).toBeOnTheScreen();
    expect(location.getIsTracking()).toBe(false);
  });

  test('Start anyway freezes the AQI of now', async () => {
    await renderPlusApp(options);
    await startGuidedWalk('Park loop');

    await pressButton('Start anyway');

    expect(screen.getByLabelText(/when you set off, Estimated AQI 246/)).toBeOnTheScreen();
  });
});

describe('with data that is 38 h old', () => {
  beforeEach(async () => {
    const services = createScenario({ tier: 'plus' });
    services.api.setAqi(24, { fetchedAt: new Date(Date.now() - 38 * HOUR_MS).toISOString() });
    await renderPlusApp({ services });
    await startGuidedWalk('Park loop');
    await pressButton('Start anyway');
  });

  test('the walk shows the limited state', () => {
    expect(screen.getByText('Limited · 38 h old · May be wrong')).toBeOnTheScreen();
  });

  test('the recap shows the limited state', async () => {
    await pressButton('End walk');
    await pressButton('End it now');

    expect(getHeading('Recap')).toBeOnTheScreen();
    expect(screen.getByText('Limited · 38 h old · May be wrong')).toBeOnTheScreen();
  });
});

test('a scheduled route that the server no longer returns is eligible after a refresh', async () => {
  const { api } = await renderPlusApp();
  await scheduleRoute('Park loop', createLocalTime('18:00'));
  await pressButton('Back');
  await openTab('Today');
  api.setRoutes([createRoute({ id: 'other' })]);
  await suspendApp(12 * HOUR_MS);

  await pressButton(/^Park loop, Scheduled/);

  expect(getButton(/^Start guided walk/)).toBeEnabled();
});

test('a denied location permission refuses the walk and says why', async () => {
  await renderApp({ tier: 'plus' });

  await startGuidedWalk('Park loop');

  expect(getAlert(/needs your location/)).toBeOnTheScreen();
  expect(getButton('Start guided walk')).toBeEnabled();
});

test('a 15 km route is not eligible, and says why', async () => {
  await renderPlusApp({ routeOverrides: { Park: { distanceM: 15_000 } } });

  await openRoute('Park loop');

  expect(getButton(/^Start guided walk, Only for routes under 15 km/)).toBeDisabled();
});

test('a route fetched over 6 h ago is not eligible, and says why', async () => {
  const { network } = await renderPlusApp();
  await openRoute('Park loop');
  await simulateServiceEvent(() => network.setIsConnected(false));

  await suspendApp(6 * HOUR_MS + MINUTE_MS);

  expect(getButton(/^Start guided walk, This route is over 6 hours old/)).toBeDisabled();
});

test('a route opened from a reminder during a walk leads back to that walk', async () => {
  const { notifications } = await renderPlusApp();
  await scheduleRoute('Harbour loop', createLocalTime('06:01'));
  await pressButton('Back');
  await startGuidedWalk('Park loop');
  await advanceTime(MINUTE_MS);
  await simulateServiceEvent(() =>
    notifications.tapReminder(notifications.getFiredReminders()[0].id),
  );

  await pressButton('Start guided walk');

  expect(getHeading('Park loop')).toBeOnTheScreen();
  expect(getAlert(/before you start another/)).toBeOnTheScreen();
});
