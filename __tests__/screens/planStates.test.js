import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { createPosition } from '../support/builders';
import { advanceTime } from '../support/fakeClock';
import { hangPlanCalls, planFromPocitos } from '../support/planScenario';
import { renderApp } from '../support/renderApp';
import { createScenario } from '../support/screenScenario';
import {
  getButton,
  getHeading,
  getRouteCard,
  listRouteCards,
  pressButton,
  simulateServiceEvent,
} from '../support/userActions';

describe('while both calls hang', () => {
  beforeEach(() => planFromPocitos(hangPlanCalls));

  test('skeletons show for 9 s', async () => {
    await advanceTime(9 * SECOND_MS);

    expect(screen.getByRole('progressbar', { name: 'Finding routes' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Checking the air' })).toBeOnTheScreen();
  });

  test('"Air data unavailable" shows after 10 s', async () => {
    await advanceTime(10 * SECOND_MS);

    expect(getHeading('Air data unavailable')).toBeOnTheScreen();
  });
});

describe('when only the air call fails', () => {
  let api;
  beforeEach(async () => {
    ({ api } = await planFromPocitos(({ failCalls }) => failCalls('getAqiGrid')));
  });

  test('routes show without a figure', () => {
    expect(getRouteCard('Park loop')).toHaveAccessibleName(
      /No estimate, 3\.0 km · 36 min, Limited/,
    );
  });

  test('the message names the server, not the connection', () => {
    expect(screen.getByText(/^Our server didn’t send any/)).not.toHaveTextContent(/connection/);
  });

  test('the cards stay during the automatic retry', async () => {
    const retries = api.deferCalls('getAqiGrid');

    await advanceTime(3 * MINUTE_MS);

    expect(retries).toHaveLength(1);
    expect(getButton('Retry')).toBeBusy();
    expect(listRouteCards()).toHaveLength(3);
  });

  test('Retry adds the figures', async () => {
    api.restoreCalls('getAqiGrid');

    await pressButton('Retry');

    expect(getRouteCard('Park loop')).toHaveAccessibleName(/Estimated AQI 40, Good/);
  });
});

describe('when only routing fails', () => {
  let api;
  beforeEach(async () => {
    ({ api } = await planFromPocitos(({ failCalls }) => failCalls('getRoutes')));
  });

  test('the hours and their data state still show', () => {
    expect(getButton(/^Now, Estimated AQI \d+/)).toBeOnTheScreen();
    expect(getButton('Air data: Forecast · just updated')).toBeOnTheScreen();
  });

  test('Retry adds the routes', async () => {
    api.restoreCalls('getRoutes');

    await pressButton('Retry');

    expect(listRouteCards()).toHaveLength(3);
  });
});

test('offline with no cache, the message names the connection', async () => {
  const services = createScenario();
  services.network.setIsConnected(false);

  await renderApp({ services });

  expect(screen.getByText(/^You’re offline.*Check your connection/)).toBeOnTheScreen();
});

test('a failed request offers the last plan again', async () => {
  const { network } = await renderApp();
  await simulateServiceEvent(() => network.setIsConnected(false));
  await pressButton('Other routes');

  await pressButton('Back to your last plan');

  expect(listRouteCards()).toHaveLength(3);
});

test.each([
  ['no-path-nearby', 'No path near this start', 'Choose a start', 'Choose a start'],
  ['no-route', 'No route fits', 'Change options', 'Route options'],
  ['no-coverage', 'No routes here yet', 'See covered cities', 'Cities with routes'],
])('%s reads "%s" and offers "%s"', async (reason, title, actionLabel, nextHeading) => {
  const nearestRegion = { name: 'Montevideo', ...createPosition({ eastM: 51_000 }) };
  await planFromPocitos((api) => api.setNotFound({ reason, nearestRegion }));
  expect(getHeading(title)).toBeOnTheScreen();

  await pressButton(actionLabel);

  expect(getHeading(nextHeading)).toBeOnTheScreen();
});

describe('outside route coverage', () => {
  const nearestRegion = { name: 'Montevideo', ...createPosition({ eastM: 49_000 }) };
  let api;
  beforeEach(async () => {
    ({ api } = await planFromPocitos(({ setAqi, setNotFound }) => {
      setAqi(166);
      setNotFound({ reason: 'no-coverage', nearestRegion });
    }));
  });

  test('Plan shows the air now with its pollutant, and the recommendation', () => {
    expect(
      screen.getByLabelText('Air now, Estimated AQI 166, Unhealthy, Mainly fine particles (PM2.5)'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Keep it short and easy')).toBeOnTheScreen();
  });

  test('Plan has no route controls', () => {
    expect(
      screen.queryByRole('button', { name: /^(Route options|Other routes|Compare)/ }),
    ).toBeNull();
  });

  test('Starter can move to a covered city within 50 km, with no Paywall', async () => {
    api.restoreCalls('getRoutes');

    await pressButton('Plan in Montevideo');

    expect(getButton('Start: Montevideo. Change')).toBeOnTheScreen();
    expect(listRouteCards()).toHaveLength(3);
  });
});
