import { screen, within } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { createPosition } from '../support/builders';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { launchApp, quitApp, renderApp, suspendApp } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getRouteCard,
  listRouteCards,
  pickSearchResult,
  pressButton,
  pressElement,
  pullToRefresh,
  simulateServiceEvent,
} from '../support/userActions';

/** Renders Plan with no place, lets `arrangeApi` change the replies, and then searches for Pocitos. */
async function planFromPocitos(arrangeApi) {
  const services = await renderApp({ place: null });
  arrangeApi(services.api);
  await pressButton('Choose a start');
  await pickSearchResult('Pocitos');
  return services;
}

function hangPlanCalls(api) {
  api.hangCalls('getRoutes');
  api.hangCalls('getAqiGrid');
}

/** Plan has four chips: one on each of the three cards, and one on the strip. */
function expectChips(text) {
  expect(screen.getAllByLabelText(`Air data: ${text}`)).toHaveLength(4);
}

describe('loading and errors', () => {
  test('shows skeletons while loading, and "Air data unavailable" after the 10 s timeout', async () => {
    await planFromPocitos(hangPlanCalls);
    await advanceTime(9 * SECOND_MS);
    expect(screen.getByRole('progressbar', { name: 'Finding routes' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Checking the air' })).toBeOnTheScreen();

    await advanceTime(SECOND_MS);

    expect(getHeading('Air data unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  test('shows routes without a figure when only the air call fails, until Retry', async () => {
    const services = await planFromPocitos((api) => api.failCalls('getAqiGrid'));
    expect(getHeading('Air data unavailable')).toBeOnTheScreen();
    expect(getRouteCard('Park loop')).toHaveAccessibleName(
      /No estimate, 3\.0 km · 36 min, Limited/,
    );
    services.api.restoreCalls('getAqiGrid');

    await pressButton('Retry');

    expect(getRouteCard('Park loop')).toHaveAccessibleName(/Estimated AQI 40, Good/);
  });

  test('shows the hours when only routing fails, and the routes after Retry', async () => {
    const services = await planFromPocitos((api) => api.failCalls('getRoutes'));
    expect(getHeading('Routes didn’t load')).toBeOnTheScreen();
    expect(getButton(/^Now, Estimated AQI \d+/)).toBeOnTheScreen();
    services.api.restoreCalls('getRoutes');

    await pressButton('Retry');

    expect(listRouteCards()).toHaveLength(3);
  });

  test.each([
    ['no-path-nearby', 'No path near this start', 'Choose a start', 'Choose a start'],
    ['no-route', 'No route fits', 'Change options', 'Route options'],
    ['no-coverage', 'No routes here yet', 'See covered cities', 'Cities with routes'],
  ])('words %s as "%s" and offers "%s"', async (reason, title, actionLabel, nextHeading) => {
    const nearestRegion = { name: 'Montevideo', ...createPosition({ eastM: 51_000 }) };
    await planFromPocitos((api) => api.setNotFound({ reason, nearestRegion }));
    expect(getHeading(title)).toBeOnTheScreen();
    expect(getButton(/^Now, Estimated AQI \d+/)).toBeOnTheScreen();

    await pressButton(actionLabel);

    expect(getHeading(nextHeading)).toBeOnTheScreen();
  });

  test('moves Starter to a covered city within 50 km, with no Paywall', async () => {
    const nearestRegion = { name: 'Montevideo', ...createPosition({ eastM: 49_000 }) };
    const services = await planFromPocitos((api) =>
      api.setNotFound({ reason: 'no-coverage', nearestRegion }),
    );
    services.api.restoreCalls('getRoutes');

    await pressButton('Plan in Montevideo');

    expect(getButton('Start: Montevideo. Change')).toBeOnTheScreen();
    expect(listRouteCards()).toHaveLength(3);
  });

  test('a failed request offers the last plan again', async () => {
    const { network } = await renderApp();
    await simulateServiceEvent(() => network.setIsConnected(false));
    await pressButton('Length: 3 km. Change');
    await pressButton('5 km');
    await pressButton('Show routes');

    await pressButton('Back to your last plan');

    expect(listRouteCards()).toHaveLength(3);
  });

  test('keeps the ranking under a warning when over 30 % of segments have no sample', async () => {
    await renderApp({ getAqi: ({ northM }) => (Math.abs(northM) > 400 ? null : 40) });

    expect(getAlert(/^Limited data/)).toBeOnTheScreen();
    expectChips('Limited · <1 min');
  });
});

describe('freshness', () => {
  test('chips turn from recent to forecast when the observation passes 90 min', async () => {
    await renderApp({ observedAt: createLocalTime('04:32').toISOString() });
    await advanceTime(2 * MINUTE_MS);
    expectChips('Recent · 1 h');

    await advanceTime(MINUTE_MS);

    expectChips('Forecast · 3 min');
  });

  test('a chip explains the state, the age and the source', async () => {
    await renderApp({ observedAt: createLocalTime('05:40').toISOString() });

    await pressElement(within(getRouteCard('Park loop')).getByText('Recent · 20 min'));

    expect(getHeading('Recent air data')).toBeOnTheScreen();
    expect(screen.getByText('20 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Test air data')).toBeOnTheScreen();
  });

  test('air data refreshes after 30 min', async () => {
    await renderApp();
    jest.setSystemTime(createLocalTime('06:28'));
    await advanceTime(MINUTE_MS);
    expectChips('Forecast · 29 min');

    await advanceTime(MINUTE_MS);

    expectChips('Forecast · <1 min');
  });

  test('air data refreshes on pull', async () => {
    await renderApp();
    await advanceTime(2 * MINUTE_MS);

    await pullToRefresh();

    expectChips('Forecast · <1 min');
  });

  test('air data refreshes on foreground', async () => {
    await renderApp();
    await advanceTime(2 * MINUTE_MS);

    await suspendApp(5 * MINUTE_MS);

    expectChips('Forecast · <1 min');
  });

  test('chips turn cached while offline, and air data refreshes on reconnect', async () => {
    const { network } = await renderApp();
    await simulateServiceEvent(() => network.setIsConnected(false));
    await advanceTime(5 * MINUTE_MS);
    expectChips('Cached · 5 min');

    await simulateServiceEvent(() => network.setIsConnected(true));

    expectChips('Forecast · <1 min');
  });

  test('a stored plan shows at once as updating, and as cached after the timeout', async () => {
    const services = await renderApp();
    await quitApp({ downtimeMs: HOUR_MS });
    hangPlanCalls(services.api);
    await launchApp(services);
    expectChips('Forecast · Updating');

    await advanceTime(10 * SECOND_MS);

    expectChips('Cached · 1 h');
  });
});
