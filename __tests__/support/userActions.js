import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { advanceTime, flushUpdates } from './fakeClock';

const SEARCH_DELAY_MS = 250;

async function sendEvent(element, eventName, ...eventArguments) {
  // The handler's own promise is not awaited, because it can last until the Paywall closes.
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
  await flushUpdates();
}

/** Runs `emitEvent`, which makes a fake service call into the app. */
export async function simulateServiceEvent(emitEvent) {
  await act(async () => emitEvent());
  await flushUpdates();
}

export function pressElement(element) {
  return sendEvent(element, 'press');
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getAlert(name) {
  return screen.getByRole('alert', { name });
}

export function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function setSwitch(name, isOn) {
  return sendEvent(getSwitch(name), 'valueChange', isOn);
}

export function setSlider(label, value) {
  return sendEvent(screen.getByLabelText(label), 'slidingComplete', value);
}

export function enterText(label, text) {
  return sendEvent(screen.getByLabelText(label), 'changeText', text);
}

export function submitText(label) {
  return sendEvent(screen.getByLabelText(label), 'submitEditing');
}

export function pickDateTime(label, date) {
  return sendEvent(screen.getByLabelText(label), 'valueChange', { nativeEvent: {} }, date);
}

/** Pulls to refresh on the screen that was opened last. */
export function pullToRefresh() {
  return sendEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}

export function listRouteCards() {
  return screen.queryAllByRole('link', { name: /^Route \d, / });
}

/** Returns the titles of Plan's cards, in rank order. */
export function listRouteTitles() {
  return listRouteCards().map((card) => card.props.accessibilityLabel.split(', ')[1]);
}

export function getRouteCard(title) {
  return screen.getByRole('link', { name: title });
}

export function openRoute(title) {
  return pressElement(getRouteCard(title));
}

export function openStartPicker() {
  return pressButton(/^Start: /);
}

/** Types into the open place picker, and waits for the search to run. */
export async function enterSearchText(text) {
  await enterText('Search for a place', text);
  await advanceTime(SEARCH_DELAY_MS);
}

export async function pickSearchResult(name) {
  await enterSearchText(name);
  await pressButton(new RegExp(`^${name}, Uruguay`));
}

/** Drops a pin at a `{ lat, lon }` position from the open place picker. */
export async function dropPin({ lat, lon }) {
  await pressButton('Drop a pin on the map');
  await sendEvent(screen.getByLabelText(/put the pin/), 'press', {
    nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
  });
  await pressButton('Use this spot');
}

/** Buys the selected plan on the open Paywall. */
export function purchasePlus() {
  return pressButton(/^Subscribe for /);
}

/** Opens a route from Plan, pairs the watch and starts a guided walk. */
export async function startGuidedWalk(title) {
  await openRoute(title);
  await setSwitch('Watch paired', true);
  await pressButton('Start guided walk');
}

/** Opens a route from Plan, and schedules it with a reminder and a calendar event. */
export async function scheduleRoute(title, startTime) {
  await openRoute(title);
  await pressButton('Schedule');
  await pickDateTime('Start time', startTime);
  await setSwitch('Remind me at the start', true);
  await setSwitch('Add to calendar', true);
  await pressButton('Schedule route');
}
