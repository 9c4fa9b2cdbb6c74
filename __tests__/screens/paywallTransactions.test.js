import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../constants/time';
import { advanceTime } from '../support/fakeClock';
import { renderApp, suspendApp } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  openTab,
  pressButton,
  purchasePlus,
  selectOption,
  simulateServiceEvent,
} from '../support/userActions';

let services;

async function openSettings(tier = 'starter') {
  services = await renderApp({ place: null, tier });
  await openTab('Settings');
}

async function startYearlyPurchase(arrangeBilling) {
  await openSettings();
  arrangeBilling(services.billing);
  await pressButton('Upgrade to Plus');
  await selectOption('Yearly');
  await purchasePlus();
}

describe('after Close during a purchase', () => {
  test('the reopened Paywall is still busy with that plan', async () => {
    await startYearlyPurchase((billing) => billing.setNextOutcome('slow'));
    await pressButton('Close');

    await pressButton('Upgrade to Plus');
    await selectOption('Monthly');

    expect(getButton('Subscribe for $19.99 a year')).toBeBusy();
  });

  test('its success names the plan that was bought', async () => {
    await startYearlyPurchase((billing) => billing.setNextOutcome('slow'));
    await pressButton('Close');

    await advanceTime(12 * SECOND_MS);

    expect(getAlert(/Your yearly plan has started/)).toBeOnTheScreen();
  });

  test('its failure is shown', async () => {
    let rejectPurchase;
    const purchase = new Promise((resolve, reject) => {
      rejectPurchase = reject;
    });
    await startYearlyPurchase((billing) =>
      jest.spyOn(billing, 'purchase').mockReturnValue(purchase),
    );
    await pressButton('Close');

    await simulateServiceEvent(() => rejectPurchase(new Error('The card was declined.')));

    expect(getAlert(/couldn’t finish that/)).toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  beforeEach(() => startYearlyPurchase((billing) => billing.setNextOutcome('pending')));

  test('disables Subscribe', () => {
    expect(getButton(/^Subscribe/)).toBeDisabled();
  });

  test('can be dismissed, which enables Subscribe', async () => {
    await pressButton('Declined? Start again');
    expect(getButton(/^Subscribe/)).toBeEnabled();
  });

  test('closes the Paywall with a message once it is approved', async () => {
    services.billing.approvePendingPurchase();

    await advanceTime(5 * SECOND_MS);

    expect(getAlert(/^Your purchase was approved/)).toBeOnTheScreen();
    expect(screen.getByText('Active until 13 Jan 2028')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  function setIsOnline(isOnline) {
    services.billing.setIsReachable(isOnline);
    return simulateServiceEvent(() => services.network.setIsConnected(isOnline));
  }

  beforeEach(async () => {
    await openSettings();
    await setIsOnline(false);
    await pressButton('Upgrade to Plus');
  });

  test('the Paywall gives that as the reason for having no plans', () => {
    expect(getHeading('You’re offline')).toBeOnTheScreen();
  });

  test('the plans appear on reconnecting', async () => {
    await setIsOnline(true);
    expect(getButton(/^Subscribe/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test.each([
    ['an expired Plus', (billing) => billing.lapseSubscription()],
    ['Starter', (billing) => billing.setTier('starter')],
  ])('says that Plus has ended when the store replies with %s', async (_, endSubscription) => {
    await openSettings('plus');

    endSubscription(services.billing);
    await suspendApp();

    expect(screen.getByText(/^Plus ended on 13 Jan 2027/)).toBeOnTheScreen();
  });

  test('opens the store’s page for managing the subscription', async () => {
    await openSettings('plus');

    await pressButton(/^Manage subscription/);

    expect(services.device.getOpenedUrls()).toEqual([
      'https://apps.apple.com/account/subscriptions',
    ]);
  });
});
