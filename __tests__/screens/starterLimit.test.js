import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../constants/time';
import { createPosition, createStarts } from '../support/builders';
import { renderApp, suspendApp } from '../support/renderApp';
import { BUCEO, POCITOS } from '../support/screenScenario';
import {
  dropPin,
  getAlert,
  getButton,
  getHeading,
  getRouteCard,
  openStartPicker,
  openTab,
  pickSearchResult,
  pressButton,
  purchasePlus,
} from '../support/userActions';

const SECOND_POSITION = createPosition({ eastM: 2000 });

async function renderWithLocation(position) {
  const services = await renderApp();
  services.location.setPromptResponse('granted');
  services.location.setPosition(position);
  return services;
}

async function expectActivePlaces({ startName, countText }) {
  expect(getButton(`Start: ${startName}. Change`)).toBeOnTheScreen();
  expect(getRouteCard('Park loop')).toBeOnTheScreen();
  await openTab('Places');
  expect(screen.getByText(countText)).toBeOnTheScreen();
  expect(screen.getByText(startName)).toBeOnTheScreen();
}

async function searchForBuceo() {
  await openStartPicker();
  await pickSearchResult('Buceo');
}

describe.each([
  {
    source: 'the location button of Plan',
    startName: 'First Street',
    chooseStart: () => pressButton('Use my location'),
  },
  {
    source: 'the current location in the picker',
    startName: 'First Street',
    async chooseStart() {
      await openStartPicker();
      await pressButton('Current location');
    },
  },
  { source: 'search', startName: 'Buceo', chooseStart: searchForBuceo },
  {
    source: 'a pin',
    startName: 'First Street',
    async chooseStart() {
      await openStartPicker();
      await dropPin(SECOND_POSITION);
    },
  },
])('a second place from $source', ({ startName, chooseStart }) => {
  test('can replace the active place from the Paywall', async () => {
    await renderWithLocation(SECOND_POSITION);
    await chooseStart();

    await pressButton('Replace today’s place instead');

    await expectActivePlaces({ startName, countText: '1 of 1 active today' });
  });

  test('is activated by a purchase', async () => {
    await renderWithLocation(SECOND_POSITION);
    await chooseStart();

    await purchasePlus();

    await expectActivePlaces({ startName, countText: '2 of 10 active today' });
  });
});

test('closing the Paywall changes nothing and sends no request', async () => {
  const { api } = await renderApp();
  const requestCount = api.getRequests('getRoutes').length;
  await searchForBuceo();
  expect(screen.getByText(/today’s is Pocitos/)).toBeOnTheScreen();

  await pressButton('Close');

  expect(api.getRequests('getRoutes')).toHaveLength(requestCount);
  await expectActivePlaces({ startName: 'Pocitos', countText: '1 of 1 active today' });
});

test('a position within 250 m of the active place moves it without the Paywall', async () => {
  await renderWithLocation(createPosition({ northM: 240 }));

  await pressButton('Use my location');

  expect(getAlert(/^Your start has moved/)).toBeOnTheScreen();
  await expectActivePlaces({ startName: 'First Street', countText: '1 of 1 active today' });
});

test('Replace in Places does not open the Paywall', async () => {
  await renderApp();
  await openTab('Places');

  await pressButton('Replace');
  await pickSearchResult('Buceo');

  await expectActivePlaces({ startName: 'Buceo', countText: '1 of 1 active today' });
});

test('on the next day the place is carried over, and another can be chosen', async () => {
  await renderApp();
  await suspendApp(24 * HOUR_MS);
  await expectActivePlaces({ startName: 'Pocitos', countText: 'One active place a day' });
  expect(screen.getByText('Carried over from your last plan')).toBeOnTheScreen();

  await openTab('Plan');
  await searchForBuceo();

  await expectActivePlaces({ startName: 'Buceo', countText: '1 of 1 active today' });
});

describe('after a lapse', () => {
  async function renderLapsedApp(savedPlaces) {
    const { billing } = await renderApp({ tier: 'plus', savedPlaces, place: null });
    billing.lapseSubscription();
    await suspendApp();
  }

  test.each([
    ['Replace today’s place instead', '1 of 1 active today'],
    ['Subscribe for $2.99 a month', '2 of 10 active today'],
  ])('a saved place in Places is activated through "%s"', async (actionLabel, countText) => {
    await renderLapsedApp([POCITOS, BUCEO]);
    await openTab('Places');

    await pressButton('Buceo');
    await pressButton(actionLabel);

    await expectActivePlaces({ startName: 'Buceo', countText });
  });

  test('a renewal that restores 10 active places explains why an eleventh is refused', async () => {
    await renderLapsedApp(createStarts(10));
    await searchForBuceo();

    await purchasePlus();

    expect(getHeading('10 places are already active')).toBeOnTheScreen();
  });
});
