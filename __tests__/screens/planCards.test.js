import { screen } from '@testing-library/react-native';

import { createProfile } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getRouteCard, pickSearchResult, pressButton, selectOption } from '../support/userActions';

const createMainRoadLevels = (mainRoadM) =>
  createProfile(3000, (startM) => (startM < mainRoadM ? 1 : 0));

describe('"Best choice"', () => {
  test.each([
    [200, 1],
    [201, 0],
  ])('at AQI %i is on %i cards', async (aqi, expected) => {
    await renderApp({ getAqi: () => aqi });

    expect(screen.queryAllByText('Best choice')).toHaveLength(expected);
  });

  test('goes when the selected route’s advice is to stay in', async () => {
    await renderApp({ getAqi: ({ routeName }) => (routeName === 'Park' ? 199 : 202) });

    await pressButton('Show Harbour loop on the map');

    expect(screen.queryByText('Best choice')).toBeNull();
  });

  test('and the target fit are not claimed from limited data', async () => {
    await renderApp({ getAqi: ({ northM }) => (Math.abs(northM) > 400 ? null : 20) });

    expect(screen.queryByText(/Best choice|Meets target/)).toBeNull();
  });

  test('gives way to a warning on a route that may be closed', async () => {
    const gate = {
      pointIndex: 1,
      name: null,
      openingHours: 'dawn-dusk',
      openIntervalsByMonth: null,
    };
    await renderApp({ routeOverrides: { Park: { accessRestrictions: [gate] } } });

    expect(getRouteCard('Park loop')).toHaveTextContent(/Part may be closed at this hour/);
    expect(screen.queryByText('Best choice')).toBeNull();
  });
});

test('equal air is said once for the screen', async () => {
  await renderApp({ getAqi: () => 40 });

  expect(screen.getAllByText(/same air/)).toHaveLength(1);
});

test.each([
  [
    'minutes beside main roads',
    { trafficLevels: createMainRoadLevels(500) },
    /6 min by main roads/,
  ],
  ['climb', { ascentM: 40 }, /3\.0 km · 36 min · ↗ 40 m/],
])('a card gives its route’s %s', async (title, overrides, expected) => {
  await renderApp({ routeOverrides: { Park: overrides } });

  expect(getRouteCard('Park loop')).toHaveTextContent(expected);
});

test('a card to a destination says what its detour saves', async () => {
  const { api } = await renderApp();
  api.setDirectRoute({
    distanceM: 2750,
    durationS: 1980,
    trafficLevels: createMainRoadLevels(1000),
  });
  await pressButton(/^Route options/);
  await selectOption('Point to point');
  await pressButton('Destination');

  await pickSearchResult('Buceo');

  expect(getRouteCard('Via Park')).toHaveTextContent(
    /A 3 min detour that saves 11 min by main roads/,
  );
});

test('a start far from the user is mentioned', async () => {
  await renderApp({ routeOverrides: { Park: { startOffsetM: 425 } } });

  expect(screen.getByText('Routes begin 430 m from your start')).toBeOnTheScreen();
});

describe('a route with unlit paths', () => {
  const renderUnlitPark = () => renderApp({ routeOverrides: { Park: { unlitShare: 0.5 } } });

  test('has no warning in daylight', async () => {
    await renderUnlitPark();

    expect(screen.queryByText(/unlit|better-lit/)).toBeNull();
  });

  test('says so after dark', async () => {
    await renderUnlitPark();

    await pressButton(/^Today, 22:00, /);

    expect(getRouteCard('Park loop')).toHaveTextContent(/1\.5 km may be unlit/);
  });

  test('after dark offers one tap that plans with preferLit', async () => {
    const { api } = await renderUnlitPark();
    await pressButton(/^Today, 22:00, /);

    await pressButton('After dark: find better-lit routes');

    expect(api.getRequests('getRoutes').at(-1).preferLit).toBe(true);
  });
});
