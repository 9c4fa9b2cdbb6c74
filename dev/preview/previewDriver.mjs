// Drives the browser preview in Chromium, for the browser tests and the screenshots.
import { chromium } from 'playwright-core';

import { findChromium } from '../tooling/prerequisites.mjs';

const DAY_MS = 86_400_000;
const ACTION_TIMEOUT_MS = 60_000;
// 07:30 in Montevideo. The simulated air has a rush hour then, so a cleaner hour always follows.
const START_TIME_OF_DAY_MS = Date.parse('1970-01-01T07:30-03:00');

// These also keep Chromium's own services off the network.
const CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export function launchBrowser() {
  return chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGS });
}

/** Adds `offsetMs` to a grid's `fetchedAt`, so that a page clock that is ahead adds no data age. */
async function shiftForecastTime(route, offsetMs) {
  const response = await route.fetch();
  const json = await response.json();
  if (json.result) {
    json.result.fetchedAt = new Date(Date.parse(json.result.fetchedAt) + offsetMs).toISOString();
  }
  await route.fulfill({ response, json });
}

/**
 * Opens `url` as a new install on a 390 × 844 phone in Montevideo. The page's clock starts at the
 * next 07:30 there, from which the server's 48 h forecast always covers another 24 h.
 *
 * @returns {Promise<{ page, errors: string[] }>} `errors` collects page errors and console errors.
 */
export async function openPreview(browser, url, contextOptions) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Montevideo',
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  const dayIndex = Math.ceil((Date.now() - START_TIME_OF_DAY_MS) / DAY_MS);
  const startMs = dayIndex * DAY_MS + START_TIME_OF_DAY_MS;
  await page.clock.setSystemTime(startMs);
  const offsetMs = startMs - Date.now();
  // A request that is pending when the browser closes rejects, and must not end the process.
  await page.route('**/getAqiGrid', (route) =>
    shiftForecastTime(route, offsetMs).catch((error) => errors.push(error.stack)),
  );
  // Without Metro's sockets, a file that is saved during a run does not reload the page.
  await page.routeWebSocket(/./, () => {});
  await page.goto(url);
  return { page, errors };
}

/** Clicks the control whose accessible name equals the string, or matches the RegExp, `name`. */
export function clickControl(scope, name, role = 'button') {
  return scope.getByRole(role, { name, exact: true }).click();
}

export function getRouteCards(page) {
  return page.getByRole('link', { name: /^Route \d/ });
}

/** The cells of the strip. Those of the routes × hours table have no category in their name. */
export function getStripHours(page) {
  return page.getByRole('button', { name: /^(Now|Today|Tomorrow), .*Estimated AQI \d+/ });
}

/** Waits until Plan's sheet has slid in. An earlier click would scroll the sheet's container. */
export async function waitForRouteCards(page) {
  const card = await getRouteCards(page).first().elementHandle();
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().bottom < window.innerHeight,
    card,
  );
  await card.waitForElementState('stable');
}

/** Types `placeName` in lower case into the place picker, and chooses the first result so named. */
export async function chooseSearchResult(page, placeName) {
  await page.getByRole('textbox').pressSequentially(placeName.toLowerCase());
  const results = page.getByRole('button', { name: new RegExp(`^${placeName},`) });
  await results.first().click();
}

/** Accepts the disclaimer, denies the location prompt, searches for Pocitos and awaits its plan. */
export async function planFromPocitos(page) {
  await clickControl(page, 'I understand');
  await clickControl(page, 'Use my location');
  await chooseSearchResult(page, 'Pocitos');
  await waitForRouteCards(page);
}

/** Opens the developer menu, selects each `{ [group title]: option label }`, and closes it. */
export async function selectMenuOptions(page, labelByTitle) {
  await page.keyboard.press('Control+m');
  for (const [title, label] of Object.entries(labelByTitle)) {
    const group = page.getByRole('radiogroup', { name: title });
    await clickControl(group, label, 'radio');
    await group.getByRole('radio', { name: label, exact: true, checked: true }).waitFor();
  }
  await page.keyboard.press('Control+m');
}
