import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../constants/time';
import { consumeDiagnostics } from '../support/failOnDiagnostics';
import { advanceTime } from '../support/fakeClock';
import { launchApp, quitApp, renderApp } from '../support/renderApp';
import { createScenario, POCITOS } from '../support/screenScenario';
import {
  dropPin,
  getAlert,
  getButton,
  getHeading,
  listRouteCards,
  pressButton,
} from '../support/userActions';

describe('onboarding', () => {
  async function acceptDisclaimer() {
    const services = createScenario();
    await launchApp(services);
    expect(getAlert(/may differ from official guidance/)).toBeOnTheScreen();
    await pressButton('I understand');
    return services;
  }

  test('with location granted, leads to a 3 km walking loop from the position', async () => {
    const { location, api } = await acceptDisclaimer();
    location.setPromptResponse('granted');

    await pressButton('Use my location');

    expect(getButton('Start: First Street. Change')).toBeOnTheScreen();
    expect(listRouteCards()).toHaveLength(3);
    expect(api.getRequests('getRoutes')).toMatchObject([
      { mode: 'walk', loop: true, targetDistanceM: 3000 },
    ]);
  });

  test('with location denied, a dropped pin leads to routes', async () => {
    await acceptDisclaimer();

    await pressButton('Use my location');
    await dropPin(POCITOS);

    expect(listRouteCards()).toHaveLength(3);
  });

  test('a position request that never returns leads to the place picker', async () => {
    const { location } = await acceptDisclaimer();
    location.setPromptResponse('granted');
    location.setPosition(null);

    await pressButton('Use my location');
    await advanceTime(10 * SECOND_MS);

    expect(getHeading('Choose a start')).toBeOnTheScreen();
    expect(getAlert(/couldn’t find your location/)).toBeOnTheScreen();
  });

  test('is not shown again after a restart', async () => {
    const services = await acceptDisclaimer();
    await pressButton('Choose a place instead');
    await quitApp();

    await launchApp(services);

    expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected();
  });
});

test('the error boundary offers a restart after a render error', async () => {
  function MapView() {
    throw new Error('MapView failed to render.');
  }
  const { device } = await renderApp({ components: { MapView } });
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  await pressButton('Restart Breezeway');

  expect(device.getRestartCount()).toBe(1);
  expect(consumeDiagnostics()).toEqual([expect.stringContaining('MapView failed to render.')]);
});

describe('storage failures', () => {
  test('a failed read shows a notice, and the next launch finds the data intact', async () => {
    const services = await renderApp();
    await quitApp();
    services.storage.setUnreadableKeyPrefix('persist:');
    await launchApp(services);
    expect(getHeading('Your saved data didn’t open')).toBeOnTheScreen();

    await pressButton('Retry');
    expect(services.device.getRestartCount()).toBe(1);
    await quitApp();
    services.storage.setUnreadableKeyPrefix(null);
    await launchApp(services);

    expect(getButton('Start: Pocitos. Change')).toBeOnTheScreen();
  });

  test('corrupt data is erased only after a confirmation', async () => {
    const services = createScenario();
    await services.storage.setItem('persist:root', '{"places":');
    await launchApp(services);
    await pressButton('Start over');
    expect(await services.storage.getItem('persist:root')).toBe('{"places":');

    await pressButton('Erase and restart');
    await quitApp();
    await launchApp(services);

    expect(getButton('I understand')).toBeOnTheScreen();
  });

  test.each([
    ['user data', 0, /latest changes aren’t saved yet/],
    ['the cache', 5000, /couldn’t be kept for offline use/],
  ])(
    'a disk too full for %s is reported, and the plan still shows',
    async (kind, capacity, message) => {
      const services = createScenario();
      services.storage.setCapacity(capacity);

      await renderApp({ services });
      await advanceTime(SECOND_MS);

      expect(getAlert(message)).toBeOnTheScreen();
      expect(listRouteCards()).toHaveLength(3);
    },
  );
});
