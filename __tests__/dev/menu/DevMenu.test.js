import { screen, within } from '@testing-library/react-native';

import { SECOND_MS } from '../../../constants/time';
import { DevMenu } from '../../../dev/menu/DevMenu';
import { EdgeTab } from '../../../dev/menu/EdgeTab';
import { createMenuServices } from '../../../dev/menu/menuServices';
import { MORNING_WINDOW } from '../../support/builders';
import { advanceTime } from '../../support/fakeClock';
import { launchApp, quitApp, renderApp } from '../../support/renderApp';
import { createScenario } from '../../support/screenScenario';
import {
  getButton,
  getRouteCard,
  listRouteCards,
  openTab,
  pressButton,
  pressElement,
  setSwitch,
  startGuidedWalk,
} from '../../support/userActions';

function renderAppWithMenu(options = {}) {
  const services = createMenuServices(options.services ?? createScenario(options));
  return renderApp({
    services,
    outdoorWindow: MORNING_WINDOW,
    renderSibling: (store) => <DevMenu store={store} services={services} Launcher={EdgeTab} />,
  });
}

async function selectMenuOption(title, label) {
  await pressButton('Developer menu');
  await pressElement(within(screen.getByLabelText(title)).getByRole('radio', { name: label }));
  await pressButton('Close');
}

test('Plus adds the fourth route', async () => {
  await renderAppWithMenu();
  await selectMenuOption('Tier', 'Plus');
  expect(listRouteCards()).toHaveLength(4);
});

test('a lapse removes the fourth route', async () => {
  await renderAppWithMenu({ tier: 'plus' });
  await selectMenuOption('Tier', 'Lapsed');
  expect(listRouteCards()).toHaveLength(3);
});

test('the tier does not change without a Billing reply', async () => {
  const { billing } = await renderAppWithMenu();
  billing.setIsReachable(false);
  await selectMenuOption('Tier', 'Plus');
  expect(listRouteCards()).toHaveLength(3);
});

test('the next purchase has the selected outcome', async () => {
  const { billing } = await renderAppWithMenu();
  await selectMenuOption('Next purchase or restore', 'Pending');
  await expect(billing.purchase('plus.monthly')).rejects.toMatchObject({ code: 'pending' });
});

test.each([
  ['3 h', /Cached · 3 h/],
  ['30 h', /Limited · 30 h/],
])('a data age of %s shows on the cards as %s', async (label, expectedChip) => {
  await renderAppWithMenu();
  await selectMenuOption('Age of stored data', label);
  expect(getRouteCard(/^Route 1/)).toHaveTextContent(expectedChip);
});

test('a data age also applies to the daily summaries', async () => {
  await renderAppWithMenu();
  await selectMenuOption('Age of stored data', '30 h');
  await openTab('Today');
  expect(getButton('Air data: Limited · 30 h old')).toBeOnTheScreen();
});

test('a data age is written to storage', async () => {
  const services = await renderAppWithMenu();
  await selectMenuOption('Age of stored data', '3 h');
  await quitApp();
  await launchApp(services);
  expect(getRouteCard(/^Route 1/)).toHaveTextContent(/Cached · 3 h/);
});

test('Fresh goes online and replaces old data', async () => {
  await renderAppWithMenu();
  await selectMenuOption('Age of stored data', '30 h');
  await selectMenuOption('Age of stored data', 'Fresh');
  expect(getRouteCard(/^Route 1/)).toHaveTextContent(/Forecast · just updated/);
});

test('a simulated air scenario is sent with a new grid request', async () => {
  const services = createScenario();
  const getAqiGrid = jest.spyOn(services.api, 'getAqiGrid');
  await renderAppWithMenu({ services });
  await selectMenuOption('Simulated air', 'Smoke');
  expect(getAqiGrid.mock.lastCall[0].scenario.name).toBe('smoke');
});

test('Offline marks the plan as cached', async () => {
  await renderAppWithMenu();
  await pressButton('Developer menu');
  await setSwitch('Offline', true);
  await pressButton('Close');
  expect(getRouteCard(/^Route 1/)).toHaveTextContent(/Cached/);
});

test('Desktop blocks planning for Starter', async () => {
  await renderAppWithMenu();
  await selectMenuOption('Device type', 'Desktop');
  expect(getButton('Start planning')).toBeOnTheScreen();
});

test('the 12 h clock applies to the hour strip', async () => {
  await renderAppWithMenu();
  await selectMenuOption('Clock', '12 h');
  expect(getButton(/^Today, 3:00\sPM.*Estimated AQI/)).toBeOnTheScreen();
});

test('Run starts the background task', async () => {
  const { backgroundTask } = await renderAppWithMenu();
  const handleRefresh = jest.fn();
  backgroundTask.defineRefreshTask(handleRefresh);
  await pressButton('Developer menu');
  await pressButton('Run');
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

describe('during a guided walk', () => {
  beforeEach(async () => {
    await renderAppWithMenu({ tier: 'plus' });
    await selectMenuOption('Location permission', 'Granted');
    await startGuidedWalk(/^Route 1/);
  });

  test('a replay at 60× finishes 3 km within 37 s', async () => {
    await selectMenuOption('Location replay', '60×');
    await advanceTime(37 * SECOND_MS);
    expect(screen.getByText('You’ve reached the finish')).toBeOnTheScreen();
  });

  test('a denied health permission leaves the walk unsaved', async () => {
    await selectMenuOption('Health permission', 'Denied');
    await selectMenuOption('Location replay', '60×');
    await advanceTime(2 * SECOND_MS);
    await pressButton('End walk');
    await pressButton('End it now');
    expect(screen.getByText(/not saved, because Health access is off/)).toBeOnTheScreen();
  });
});
