import { act, screen, within } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';

import { createEmulatorApi } from '../../dev/emulatorApi';
import { flushUpdates } from '../support/fakeClock';
import { launchApp, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';
import {
  enterSearchText,
  listRouteCards,
  openTab,
  pressButton,
  pressElement,
} from '../support/userActions';

function createEmulatorServices() {
  const port = process.env.FUNCTIONS_EMULATOR_PORT;
  if (!port) throw new Error('FUNCTIONS_EMULATOR_PORT is not set. Run `npm test -- app`.');
  const api = mapValues(createEmulatorApi({ host: '127.0.0.1', port }), (call) => jest.fn(call));
  return { ...createTestServices(), api };
}

async function waitForReplies(api) {
  const replies = Object.values(api).flatMap(({ mock }) => mock.results.map(({ value }) => value));
  await act(() => Promise.all(replies));
  await flushUpdates();
}

// The emulator's grids follow the real clock. Timers stay fake, so a slow machine causes no timeout.
beforeEach(() => {
  jest.setSystemTime(jest.getRealSystemTime());
});

test('acceptance 1: with location denied on a fresh install, a searched place loads routes and is the one place', async () => {
  const services = createEmulatorServices();
  services.location.setPromptResponse('denied');
  await launchApp(services);

  await pressButton('I understand');
  await pressButton('Use my location');
  await waitForReplies(services.api);
  await enterSearchText('pocitos');
  await waitForReplies(services.api);
  await pressElement(screen.getAllByRole('button', { name: 'Pocitos' })[0]);
  await waitForReplies(services.api);

  expect(listRouteCards()).toHaveLength(3);
  await openTab('Places');
  expect(screen.getByText('1 of 1 active today')).toBeOnTheScreen();
  expect(screen.getByText('Pocitos')).toBeOnTheScreen();
});

test('acceptance 2: Starter gets 3 cards, each with AQI, category, distance, freshness and reason', async () => {
  const { api } = await renderApp({ services: createEmulatorServices() });
  await waitForReplies(api);

  expect(listRouteCards()).toHaveLength(3);
  for (const card of listRouteCards()) {
    const { getByRole, getByTestId, getByText } = within(card);
    expect(card).toHaveTextContent(/AQI\d+/);
    expect(getByText(/^(Good|Moderate|Unhealthy.*|Very Unhealthy|Hazardous)$/)).toBeOnTheScreen();
    expect(getByText(/^(2\.[89]|3\.[0-2]) km · \d+ min/)).toBeOnTheScreen();
    expect(getByRole('button', { name: /^Air data: (Recent|Forecast) · / })).toBeOnTheScreen();
    expect(getByTestId('reason')).toHaveTextContent(/^\w.* \w/);
  }
});
