import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { MORNING_WINDOW } from '../support/builders';
import { advanceTime, createLocalTime } from '../support/fakeClock';
import { renderApp } from '../support/renderApp';
import { createScenario, getAqiCleanerAtNine } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  getHeading,
  getSwitch,
  listRouteCards,
  openRoute,
  openTab,
  pressButton,
  purchasePlus,
  selectOption,
  setSwitch,
} from '../support/userActions';

describe('outcomes', () => {
  async function openPaywall(arrangeBilling) {
    const { billing } = await renderApp({ place: null });
    arrangeBilling?.(billing);
    await openTab('Settings');
    await pressButton('Upgrade to Plus');
    return billing;
  }

  test.each([
    ['Monthly', 'Active until 13 Feb 2027'],
    ['Yearly', 'Active until 13 Jan 2028'],
  ])('buying %s closes the Paywall and starts Plus', async (planName, status) => {
    await openPaywall();

    await selectOption(planName);
    await purchasePlus();

    expect(
      getAlert(`Welcome to Plus. Your ${planName.toLowerCase()} plan has started.`),
    ).toBeOnTheScreen();
    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', /haven’t been charged/],
    ['failed', /couldn’t finish that/],
    ['pending', /waiting for approval/],
  ])('a %s purchase says so and leaves Starter', async (outcome, message) => {
    await openPaywall((billing) => billing.setNextOutcome(outcome));

    await purchasePlus();

    expect(getAlert(message)).toBeOnTheScreen();
    await pressButton('Close');
    expect(screen.getByText('Breezeway Starter')).toBeOnTheScreen();
  });

  test('a slow purchase stays busy past 10 s and then completes', async () => {
    await openPaywall((billing) => billing.setNextOutcome('slow'));
    await purchasePlus();
    await advanceTime(11 * SECOND_MS);
    expect(getButton(/^Subscribe/)).toBeBusy();
    expect(getButton('Restore purchases')).toBeDisabled();

    await advanceTime(SECOND_MS);

    expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
  });

  test('restoring a subscription closes the Paywall', async () => {
    await openPaywall((billing) => billing.setTier('plus'));

    await pressButton('Restore purchases');

    expect(getAlert('Plus is restored.')).toBeOnTheScreen();
    expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
  });

  test('a lapsed subscription leaves nothing to restore', async () => {
    await openPaywall((billing) => billing.lapseSubscription());

    await pressButton('Restore purchases');

    expect(getAlert(/no active Plus subscription/)).toBeOnTheScreen();
    expect(getButton(/^Subscribe/)).toBeEnabled();
  });

  test('an unreachable store says so until Retry succeeds', async () => {
    const { setIsReachable } = await openPaywall((billing) => billing.setIsReachable(false));
    expect(getHeading('The store didn’t answer')).toBeOnTheScreen();
    setIsReachable(true);

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('states the renewal terms', async () => {
    await openPaywall();
    expect(screen.getByText(/^Renews automatically.*Cancel in your store/)).toBeOnTheScreen();
  });

  test('links to the terms of use', async () => {
    await openPaywall();

    await pressButton('Terms of use');

    expect(getHeading('Plus subscriptions')).toBeOnTheScreen();
  });
});

describe('resuming the action after a purchase', () => {
  const renderMorningPlan = () =>
    renderApp({ outdoorWindow: MORNING_WINDOW, getAqi: getAqiCleanerAtNine });

  async function purchasePlusFromAction(actionLabel, headline) {
    await pressButton(actionLabel);
    expect(getHeading(headline)).toBeOnTheScreen();
    await purchasePlus();
  }

  test('the locked route becomes a fourth card', async () => {
    await renderMorningPlan();

    await purchasePlusFromAction('One more route to compare', 'Compare a fourth route');

    expect(listRouteCards()).toHaveLength(4);
  });

  test('the locked cleaner-later hour is selected', async () => {
    await renderMorningPlan();

    await purchasePlusFromAction(
      /^Cleaner-later hours/,
      'See cleaner hours around your routine, two days ahead',
    );

    expect(screen.getByText('Leaving at 09:00 · Route 1')).toBeOnTheScreen();
  });

  test.each([
    ['Schedule', 'Schedule this route', 'Schedule Park loop'],
    ['Remind me', 'Get a reminder for this route', 'We’ll remind you at 07:00.'],
    ['Start guided walk', 'Take a guided walk', 'Turn on “Watch paired” to start a guided walk.'],
  ])('"%s" on Route Detail continues', async (actionLabel, headline, expectedText) => {
    await renderMorningPlan();
    await openRoute('Park loop');

    await purchasePlusFromAction(actionLabel, headline);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a Plus toggle in Settings turns on', async () => {
    await renderApp({ place: null });
    await openTab('Settings');
    await setSwitch('Add to calendar', true);

    await purchasePlus();

    expect(getSwitch('Add to calendar')).toBeChecked();
  });

  test('a desktop can start planning', async () => {
    await renderApp({ deviceType: 'desktop', place: null });

    await purchasePlusFromAction('Start planning', 'Plan routes on your desktop');

    expect(getButton('Choose a start')).toBeOnTheScreen();
  });
});

test('Plus that expires while the app is open drops the fourth card without a Paywall', async () => {
  const services = createScenario();
  const expiresAt = createLocalTime('06:02').toISOString();
  jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue({ tier: 'plus', expiresAt });
  await renderApp({ services });
  expect(listRouteCards()).toHaveLength(4);

  await advanceTime(2 * MINUTE_MS);

  expect(listRouteCards()).toHaveLength(3);
});
