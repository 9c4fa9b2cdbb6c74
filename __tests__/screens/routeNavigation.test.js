import { screen, within } from '@testing-library/react-native';

import { createPosition, START } from '../support/builders';
import { openParkLoop } from '../support/planScenario';
import { renderApp } from '../support/renderApp';
import { createScenario } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  openRoute,
  pressButton,
  simulateServiceEvent,
} from '../support/userActions';

let services;
beforeEach(() => {
  services = createScenario();
});

describe('directions', () => {
  async function getOpenedUrl(buttonName = 'Open directions') {
    await openParkLoop({ services });
    await pressButton(buttonName);
    return decodeURIComponent(services.device.getOpenedUrls()[0]);
  }

  test('carry the corners of a loop to Apple Maps', async () => {
    expect(await getOpenedUrl()).toMatch(
      /^https:\/\/maps\.apple\.com\/directions\?source=[^&]+(&waypoint=[^&]+){3}&destination=/,
    );
  });

  test('before iOS 18.4 lead to the farthest point, and say so', async () => {
    services.device.setOsVersion('17.5');

    expect(await getOpenedUrl()).toBe(
      'https://maps.apple.com/?saddr=-34.90995,-56.14995&daddr=-34.90319,-56.14174&dirflg=w',
    );
    expect(screen.getByText(/takes you to the farthest point/)).toBeOnTheScreen();
  });

  test('can go to Google Maps where it is installed', async () => {
    services.device.setIsGoogleMapsInstalled(true);

    expect(await getOpenedUrl('Google Maps')).toMatch(/^https:\/\/www\.google\.com\/maps\/dir\//);
  });

  test('have no origin when the user is at the start', async () => {
    services.location.setPermission('granted');
    services.location.setPosition(START);

    expect(await getOpenedUrl()).toMatch(/directions\?waypoint=/);
  });
});

describe('the full-screen map', () => {
  async function openMap() {
    await openParkLoop({ services });
    await pressButton('Open the map full screen');
  }

  test('points Starter’s marker in the direction of travel', async () => {
    services.location.setPermission('granted');
    await openMap();

    await simulateServiceEvent(() =>
      services.location.emitSamples([{ ...createPosition({ northM: 200 }), courseDeg: 92 }]),
    );

    const arrow = within(screen.getByTestId('userMarker')).UNSAFE_getByProps({ tone: 'onAccent' });
    expect(arrow.props.style).toEqual({ transform: [{ rotate: '90deg' }] });
  });

  test('asks for the location only on "Follow me"', async () => {
    services.location.setPromptResponse('granted');
    await openMap();
    expect(screen.queryByTestId('userMarker')).toBeNull();

    await pressButton('Follow me');

    expect(screen.getByTestId('userMarker')).toBeOnTheScreen();
    expect(getButton('Whole route')).toBeOnTheScreen();
  });

  test('stops watching the position when it closes', async () => {
    services.location.setPermission('granted');
    await openMap();

    await pressButton('Close');

    expect(services.location.getIsWatching()).toBe(false);
  });
});

test('Share GPX shares the route with its name as escaped text', async () => {
  const { sharing } = await renderApp({
    routeOverrides: { Park: { name: '<A & B> {{name}} 🌳' } },
  });
  await openRoute('<A & B> {{name}} 🌳 loop');

  await pressButton('Share GPX');

  expect(sharing.getSharedFiles()).toMatchObject([
    { contents: expect.stringContaining('<name>&lt;A &amp; B&gt; {{name}} 🌳 loop</name>') },
  ]);
});

test.each([
  ['Open directions', 'device', 'openUrl', /maps app didn’t open/],
  ['Share GPX', 'sharing', 'shareFile', /couldn’t be shared/],
])('%s reports a failure', async (actionLabel, serviceName, methodName, message) => {
  await openParkLoop({ services });
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('No handler.'));

  await pressButton(actionLabel);

  expect(getAlert(message)).toBeOnTheScreen();
});
