import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import {
  enterText,
  getAlert,
  getButton,
  getHeading,
  openTab,
  pickSearchResult,
  pressButton,
  selectOption,
  setSwitch,
  simulateServiceEvent,
} from '../support/userActions';

let api;
let network;
beforeEach(async () => {
  ({ api, network } = await renderApp());
});

const openRouteOptions = () => pressButton(/^Route options: /);
const getLastRouteParams = () => api.getRequests('getRoutes').at(-1);

async function openDestinationPicker() {
  await openRouteOptions();
  await selectOption('Jog');
  await selectOption('Point to point');
  await pressButton(/^Destination/);
}

test('Show routes plans the chosen activity and duration', async () => {
  await openRouteOptions();
  await selectOption('Jog');
  await selectOption('Duration');
  await pressButton('45 min');

  await pressButton('Show routes');

  expect(getLastRouteParams()).toMatchObject({ mode: 'jog', targetDurationS: 2700 });
  expect(getButton('Route options: Jog · 45 min · Loop')).toBeOnTheScreen();
});

test.each([
  ['Avoid stairs', 'avoidStairs', 'No stairs'],
  ['Avoid hills', 'avoidHills', 'Fewer hills'],
  ['Prefer lit streets', 'preferLit', 'Lit'],
])('"%s" under More options sets %s', async (label, paramName, summary) => {
  await openRouteOptions();
  await pressButton(/^More options/);
  await setSwitch(label, true);

  await pressButton('Show routes');

  expect(getLastRouteParams()[paramName]).toBe(true);
  expect(getButton(`Route options: Walk · 3 km · Loop · ${summary}`)).toBeOnTheScreen();
});

describe('a typed distance', () => {
  async function typeDistance(text) {
    await openRouteOptions();
    await enterText('Distance in kilometres', text);
  }

  test('is planned with a decimal comma', async () => {
    await typeDistance('21,1');
    await pressButton('Show routes');
    expect(getLastRouteParams().targetDistanceM).toBe(21_100);
  });

  test('is the value that the stepper continues from', async () => {
    await typeDistance('21,1');
    await pressButton('Longer');
    expect(screen.getByLabelText('Distance in kilometres')).toHaveDisplayValue('21.5');
  });

  test('cannot be planned when it is out of range', async () => {
    await typeDistance('42');
    expect(getAlert('Choose between 0.5 and 30 km.')).toBeOnTheScreen();
    expect(getButton('Show routes')).toBeDisabled();
  });
});

describe('backing out of the destination picker', () => {
  beforeEach(async () => {
    await openDestinationPicker();
    await pressButton('Back');
  });

  test('leaves the plan a loop', async () => {
    await pressButton('Close');
    expect(getButton('Route options: Walk · 3 km · Loop')).toBeOnTheScreen();
  });

  test('returns to the options that were being edited', () => {
    expect(screen.getByRole('radio', { name: 'Jog' })).toBeChecked();
  });
});

describe('picking a destination', () => {
  beforeEach(async () => {
    await openDestinationPicker();
    await pickSearchResult('Buceo');
  });

  test('plans to it with the edited options, and closes the sheet', () => {
    expect(getButton('Route options: Jog · To Buceo')).toBeOnTheScreen();
    expect(screen.queryByText('Show routes')).not.toBeOnTheScreen();
  });

  test('offers the way back', async () => {
    await pressButton('Way back');
    expect(getButton('Start: Buceo. Change')).toBeOnTheScreen();
    expect(getButton('Route options: Jog · Back to Pocitos')).toBeOnTheScreen();
  });

  test('lists it as recent in the picker', async () => {
    await openDestinationPicker();
    expect(screen.getByLabelText('Buceo')).toBeOnTheScreen();
  });
});

describe('Other routes', () => {
  test('asks for the next variation', async () => {
    await pressButton('Other routes');
    expect(getLastRouteParams().variationIndex).toBe(1);
  });

  test('can be undone from Route options', async () => {
    await pressButton('Other routes');
    await openRouteOptions();
    await pressButton('Back to the first routes');
    expect(getLastRouteParams().variationIndex).toBe(0);
  });

  test.each([
    [/^You’re offline/, () => network.setIsConnected(false)],
    [/^Breezeway’s server didn’t answer/, () => api.failCalls('getRoutes')],
  ])('gives the cause %s when it fails', async (message, arrangeFailure) => {
    await simulateServiceEvent(arrangeFailure);
    await pressButton('Other routes');
    expect(getHeading('Routes didn’t load')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('the pace in Settings', () => {
  async function enterWalkingPace(minutes, seconds) {
    await openTab('Settings');
    await pressButton('Walking pace, 12:00 per km');
    await enterText('Minutes', minutes);
    await enterText('Seconds', seconds);
  }

  test('plans again at the new speed', async () => {
    await enterWalkingPace('8', '20');
    await pressButton('Save');
    expect(getLastRouteParams().speedMps).toBe(2);
  });

  test('cannot be saved when it is out of range', async () => {
    await enterWalkingPace('1', '00');
    expect(getAlert('Choose a pace between 2:47 and 33:20.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});
