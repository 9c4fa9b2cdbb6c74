import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../constants/time';
import { createStarts } from '../support/builders';
import { advanceTime } from '../support/fakeClock';
import { renderApp } from '../support/renderApp';
import { BUCEO, POCITOS } from '../support/screenScenario';
import {
  enterSearchText,
  enterText,
  getAlert,
  getButton,
  getHeading,
  getSwitch,
  openRoute,
  openStartPicker,
  openTab,
  pickSearchResult,
  pressButton,
  setSwitch,
  simulateServiceEvent,
  submitText,
} from '../support/userActions';

describe('place picker', () => {
  async function openPicker() {
    const services = await renderApp({ place: null });
    await pressButton('Choose a start');
    return services;
  }

  test('lists the covered cities while the field is blank', async () => {
    await openPicker();

    await enterSearchText('   ');

    expect(getHeading('Cities with routes')).toBeOnTheScreen();
    expect(getButton('Pocitos, Uruguay')).toBeOnTheScreen();
  });

  test('the Search key on a blank field chooses nothing', async () => {
    await openPicker();
    await enterSearchText(' ');

    await submitText('Search for a place');

    expect(getHeading('Cities with routes')).toBeOnTheScreen();
  });

  test('the Search key chooses the first match', async () => {
    await openPicker();
    await enterSearchText('buceo');

    await submitText('Search for a place');

    expect(getButton('Start: Buceo. Change')).toBeOnTheScreen();
  });

  test('searches around Plan’s place, rounded to 2 decimals', async () => {
    const { api } = await renderApp({ place: { name: 'Home', lat: -34.9123, lon: -56.1567 } });
    await openStartPicker();

    await enterSearchText('buceo');

    expect(api.getRequests('searchPlace').at(-1)).toEqual({
      q: 'buceo',
      biasPosition: { lat: -34.91, lon: -56.16 },
    });
  });

  test.each([
    ['text', 'a'.repeat(201), 'That’s too long to search for'],
    ['link', `https://maps.example/${'a'.repeat(300)}`, 'Nothing found'],
  ])('answers a %s of over 200 characters', async (_, text, heading) => {
    await openPicker();

    await enterSearchText(text);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('says that a shortened link holds no position', async () => {
    await openPicker();

    await enterSearchText('https://maps.example/abc');

    expect(screen.getByText(/^This link doesn’t say where the place is/)).toBeOnTheScreen();
  });

  test('marks a result without routes as "Air only"', async () => {
    await openPicker();

    await enterSearchText('atl');

    expect(getButton('Atlántida, Uruguay, Air only')).toBeOnTheScreen();
  });

  test('quotes a query without results as plain text', async () => {
    await openPicker();

    await enterSearchText('<b> & {{query}} $t(tabs.Plan) 🌳');

    expect(
      screen.getByText('“<b> & {{query}} $t(tabs.Plan) 🌳”', { exact: false }),
    ).toBeOnTheScreen();
  });

  test('offers Retry when the search fails', async () => {
    const { api } = await openPicker();
    api.failCalls('searchPlace');
    await enterSearchText('buceo');
    expect(getHeading('Search isn’t available')).toBeOnTheScreen();
    api.restoreCalls('searchPlace');

    await pressButton('Retry');
    await advanceTime(SECOND_MS);

    expect(getButton('Buceo, Uruguay')).toBeOnTheScreen();
  });

  test('ignores a late reply to an earlier query', async () => {
    const { api } = await openPicker();
    const searchCalls = api.deferCalls('searchPlace');
    await enterSearchText('pocitos');
    await enterSearchText('buceo');

    await simulateServiceEvent(searchCalls[1].resolve);
    await simulateServiceEvent(searchCalls[0].resolve);

    expect(getButton('Buceo, Uruguay')).toBeOnTheScreen();
  });

  test('times out a position request that never returns', async () => {
    const { location } = await openPicker();
    location.setPromptResponse('granted');
    location.setPosition(null);
    await pressButton('Current location');
    expect(getButton('Finding you…')).toBeDisabled();

    await advanceTime(10 * SECOND_MS);

    expect(getAlert(/couldn’t find your location/)).toBeOnTheScreen();
    expect(getButton('Current location')).toBeEnabled();
  });

  test('offers the system settings when location is denied', async () => {
    const { device } = await openPicker();
    await pressButton('Current location');
    expect(getAlert(/^Location is off/)).toBeOnTheScreen();

    await pressButton('Open phone settings');

    expect(device.getSettingsOpenCount()).toBe(1);
  });
});

describe('saved places', () => {
  async function openPlaces(savedPlaces) {
    const services = await renderApp({ tier: 'plus', savedPlaces, place: null });
    await openTab('Places');
    return services;
  }

  async function renamePocitos(name) {
    await pressButton('Edit Pocitos');
    await enterText('Name', name);
    await pressButton('Rename');
  }

  test('adds a place to the empty list', async () => {
    await openPlaces([]);
    expect(getHeading('Where do you start?')).toBeOnTheScreen();

    await pressButton('Add a place');
    await pickSearchResult('Buceo');

    expect(getSwitch('Buceo active')).toBeChecked();
    expect(screen.getByText('1 of 10 active today')).toBeOnTheScreen();
  });

  test('toggles a place off and on', async () => {
    await openPlaces([POCITOS, BUCEO]);

    await setSwitch('Buceo active', false);
    expect(screen.getByText('1 of 10 active today')).toBeOnTheScreen();
    await setSwitch('Buceo active', true);

    expect(screen.getByText('2 of 10 active today')).toBeOnTheScreen();
  });

  test('deleting the only place leaves Plan asking for a start', async () => {
    await openPlaces([POCITOS]);

    await pressButton('Edit Pocitos');
    await pressButton('Delete place');
    await pressButton('Delete');

    expect(getHeading('Where do you start?')).toBeOnTheScreen();
    await openTab('Plan');
    expect(getHeading('Where do you start?')).toBeOnTheScreen();
  });

  test('an eleventh active place gets an explanation that sells nothing', async () => {
    await openPlaces(createStarts(10));

    await pressButton('Add a place');
    await pickSearchResult('Buceo');

    expect(getHeading('10 places are already active')).toBeOnTheScreen();
    expect(getAlert('Buceo is saved, but it isn’t active yet.')).toBeOnTheScreen();
    expect(screen.queryByText(/Subscribe/)).not.toBeOnTheScreen();
    await pressButton('Manage places');
    expect(getSwitch('Buceo active')).not.toBeChecked();
  });

  test.each([
    ['an empty', '  ', 'Give this place a name.'],
    ['a very long', 'a'.repeat(500), 'Use 60 characters or fewer.'],
  ])('refuses %s name and keeps both the text and the old name', async (kind, name, message) => {
    await openPlaces([POCITOS]);

    await renamePocitos(name);

    expect(getAlert(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
    expect(getSwitch('Pocitos active')).toBeOnTheScreen();
  });

  test('a name with emoji, markup and placeholders stays plain text', async () => {
    const name = '🏡 <b>A & B</b> {{name}} {{size}} $t(tabs.Plan) $&';
    const { calendar } = await openPlaces([POCITOS]);

    await renamePocitos(name);

    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(getButton(`Edit ${name}`)).toBeOnTheScreen();
    await openTab('Plan');
    expect(getButton(`Start: ${name}. Change`)).toBeOnTheScreen();
    await openRoute('Park loop');
    await pressButton('Schedule');
    await setSwitch('Add to calendar', true);
    await pressButton('Schedule route');
    expect(calendar.getEvents()[0].notes).toContain(`3.0 km · 36 min from ${name}.`);
  });
});
