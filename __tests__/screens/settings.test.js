import { screen } from '@testing-library/react-native';

import { MORNING_WINDOW } from '../support/builders';
import { createLocalTime } from '../support/fakeClock';
import { renderApp, suspendApp } from '../support/renderApp';
import { createScenario, POCITOS } from '../support/screenScenario';
import {
  getAlert,
  getButton,
  getHeading,
  getSwitch,
  openRoute,
  openTab,
  pickDateTime,
  pressButton,
  purchasePlus,
  selectOption,
  setSwitch,
} from '../support/userActions';

async function openSettings(options) {
  const services = await renderApp({ place: null, ...options });
  await openTab('Settings');
  return services;
}

describe('outdoor windows', () => {
  async function openWindows(options) {
    await openSettings({ outdoorWindow: MORNING_WINDOW, ...options });
    await pressButton('Outdoor window');
  }

  async function keepOnlyMondayWindow() {
    await openWindows({ tier: 'plus' });
    await pressButton('Monday');
    await pressButton('Save');
    await pressButton('Every day');
    await pressButton('Remove window');
  }

  test('refuses a window that ends when it starts', async () => {
    await openWindows();
    await pressButton('Every day');

    await pickDateTime('End', createLocalTime('07:00'));

    expect(getAlert(/can’t end when it starts/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
    expect(getButton('Every day, 07:00–08:00')).toBeOnTheScreen();
  });

  test('saves a window across midnight', async () => {
    await openWindows();
    await pressButton('Every day');

    await pickDateTime('Start', createLocalTime('23:00'));
    await pickDateTime('End', createLocalTime('00:30'));
    expect(screen.getByText('Ends the next day.')).toBeOnTheScreen();
    await pressButton('Save');

    expect(getButton('Every day, 23:00–00:30')).toBeOnTheScreen();
  });

  test('keeps an end that was chosen before the start', async () => {
    await openWindows();
    await pressButton('Every day');

    await pickDateTime('End', createLocalTime('19:00'));
    await pickDateTime('Start', createLocalTime('18:00'));
    await pressButton('Save');

    expect(getButton('Every day, 18:00–19:00')).toBeOnTheScreen();
  });

  test('a weekday does not offer the every-day window when there is none', async () => {
    await keepOnlyMondayWindow();

    await pressButton('Monday');

    expect(screen.queryByText('Use the every-day window')).not.toBeOnTheScreen();
  });

  test('weekday windows open the Paywall on Starter', async () => {
    await openWindows();

    await pressButton('A different window for each day');

    expect(getHeading('Set a different window for each day')).toBeOnTheScreen();
  });

  test('Plus turns one weekday off and leaves the others', async () => {
    await openWindows({ tier: 'plus' });

    await pressButton('Sunday');
    await setSwitch('I go out on this day', false);
    await pressButton('Save');

    expect(getButton('Sunday, Set for this day, Off')).toBeOnTheScreen();
    expect(getButton('Monday, 07:00–08:00')).toBeOnTheScreen();
  });

  test('turning a weekday off and on again keeps the times that were entered', async () => {
    await openWindows({ tier: 'plus' });
    await pressButton('Monday');
    await pickDateTime('End', createLocalTime('09:30'));

    await setSwitch('I go out on this day', false);
    await setSwitch('I go out on this day', true);
    await pressButton('Save');

    expect(getButton('Monday, Set for this day, 07:00–09:30')).toBeOnTheScreen();
  });

  test('editing a weekday after the shared window is removed changes only that weekday', async () => {
    await keepOnlyMondayWindow();

    await pressButton('Monday');
    await pickDateTime('End', createLocalTime('09:30'));
    await pressButton('Save');

    expect(getButton('Monday, Set for this day, 07:00–09:30')).toBeOnTheScreen();
    expect(getButton('Every day, Not set')).toBeOnTheScreen();
  });
});

describe('units', () => {
  const METRIC_DISTANCE = /\d k?m\b/;

  function expectNoMetricDistance() {
    expect(screen.queryAllByText(METRIC_DISTANCE)).toHaveLength(0);
    expect(screen.queryAllByLabelText(METRIC_DISTANCE)).toHaveLength(0);
  }

  test('miles replace kilometres on every screen', async () => {
    const { location } = await openSettings({
      tier: 'plus',
      place: POCITOS,
      outdoorWindow: MORNING_WINDOW,
      getAqi: ({ northM }) => (northM > 400 ? 80 : 30),
    });
    location.setPromptResponse('granted');

    await selectOption('Miles');

    await openTab('Today');
    expect(screen.getByText('1.9 mi · 36 min')).toBeOnTheScreen();
    await openTab('Plan');
    await pressButton('Route options: Walk · 1.86 mi · Loop');
    expectNoMetricDistance();
    await pressButton('Close');
    await openRoute('Park loop');
    expect(screen.getByText(/^1\.9 mi · 36 min/)).toBeOnTheScreen();
    expectNoMetricDistance();
    await setSwitch('Watch paired', true);
    await pressButton('Start guided walk');
    expect(screen.getByText('0.00 mi')).toBeOnTheScreen();
    expectNoMetricDistance();
  });

  test('units and the clock default from the device', async () => {
    const services = createScenario();
    services.device.setLocalePreferences({ units: 'imperial', uses24HourClock: false });

    await openSettings({ services, outdoorWindow: MORNING_WINDOW });

    expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
    expect(getButton('Outdoor window, 7:00 AM–8:00 AM')).toBeOnTheScreen();
  });
});

test('Target AQI is fixed at 50 on Starter, and adjustable after a purchase', async () => {
  await openSettings();
  await pressButton('Target AQI, 50, Plus');
  expect(getHeading('Set your own Target AQI')).toBeOnTheScreen();
  await purchasePlus();

  await pressButton('Lower Target AQI');

  expect(screen.getByText('49')).toBeOnTheScreen();
});

test.each([
  ['health', 'Save walks to Health', 'Health access is off'],
  ['calendar', 'Add to calendar', 'Calendar access is off'],
  ['notifications', 'Watch paired', 'Notifications are off'],
])(
  'a denied %s prompt disables "%s" until it is granted in the system settings',
  async (serviceName, label, reason) => {
    const services = await openSettings({ tier: 'plus' });
    services[serviceName].setPromptResponse('denied');
    await setSwitch(label, true);
    expect(getSwitch(label)).not.toBeChecked();
    expect(getSwitch(label)).toHaveProp('disabled', true);

    await pressButton(new RegExp(`^${label}, ${reason}`));
    expect(services.device.getSettingsOpenCount()).toBe(1);
    services[serviceName].setPermission('granted');
    await suspendApp();

    expect(getSwitch(label)).not.toHaveProp('disabled', true);
  },
);

test('Restore purchases restores Plus', async () => {
  const { billing } = await openSettings();
  billing.setTier('plus');

  await pressButton('Restore purchases');

  expect(screen.getByText('Active until 13 Feb 2027')).toBeOnTheScreen();
});

test('About estimates says how an estimate is made and what it cannot know', async () => {
  await openSettings();

  await pressButton('About estimates');

  expect(getHeading('How an estimate is made')).toBeOnTheScreen();
  expect(getHeading('What it can’t know')).toBeOnTheScreen();
});
