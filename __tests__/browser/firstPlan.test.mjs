import assert from 'node:assert/strict';

import {
  chooseSearchResult,
  clickControl,
  getRouteCards,
  getStripHours,
  waitForRouteCards,
} from '../../dev/preview/previewDriver.mjs';
import { testPreview } from './testPreview.mjs';

const CARD_PATTERNS = [
  / (loop|out and back)$/m,
  /^AQI\n\d+$/m,
  /^(Good|Moderate)$/m,
  /^(2\.9|3\.0|3\.1) km · 3[4-8] min/m,
  /main roads$/m,
  /^(Meets|Near|Above) target$/m,
  /^(Recent|Forecast) · /m,
];
const GOOD_AND_MODERATE_COLORS = ['#52D078', '#F7CE3E'];

/** True when the top and bottom edges of `locator` are in the viewport, unclipped and uncovered. */
function isFullyVisible(locator) {
  return locator.evaluate((element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    return [top + 1, bottom - 1].every((y) =>
      element.contains(element.ownerDocument.elementFromPoint(left + width / 2, y)),
    );
  });
}

testPreview('a new user plans a first walk in Pocitos', async (page, context) => {
  const cards = getRouteCards(page);

  await context.test('the first screen has the disclaimer', async () => {
    assert.match(await page.getByRole('alert').innerText(), /is an estimate/);
    await clickControl(page, 'I understand');
  });

  await context.test('denying location leads to the search', async () => {
    await clickControl(page, 'Use my location');
    const currentLocation = page.getByRole('button', { name: /^Current location, / });
    assert.match(await currentLocation.innerText(), /Location is off/);
  });

  await context.test('choosing Pocitos gives three ranked routes', async () => {
    await chooseSearchResult(page, 'Pocitos');
    await waitForRouteCards(page);
    const ranks = await cards.evaluateAll((links) =>
      links.map((link) => link.ariaLabel.split(',')[0]),
    );
    assert.deepEqual(ranks, ['Route 1', 'Route 2', 'Route 3']);
  });

  await context.test(
    'each card is a 3 km route with AQI, category, fit and freshness',
    async () => {
      for (const index of [0, 1, 2]) {
        const text = await cards.nth(index).innerText();
        for (const pattern of CARD_PATTERNS) assert.match(text, pattern);
      }
    },
  );

  await context.test('each card has a reason of its own', async () => {
    assert.equal(new Set(await cards.getByTestId('reason').allInnerTexts()).size, 3);
  });

  await context.test('the advice, three cards and the hours need no scrolling', async () => {
    await page
      .getByRole('alert')
      .filter({ hasText: 'Location is off' })
      .waitFor({ state: 'hidden' });
    const locators = [
      page.getByLabel(/^Air now, /),
      page.getByText(/^Good to go/),
      ...(await cards.all()),
      page.getByLabel(/^Chart of the next 24 hours/),
      getStripHours(page).first(),
    ];
    assert.deepEqual(await Promise.all(locators.map(isFullyVisible)), Array(7).fill(true));
  });

  await context.test('the strip has 24 hours', async () => {
    assert.equal(await getStripHours(page).count(), 24);
  });

  await context.test('the strip marks the hour that the advice names as cleaner', async () => {
    const [, time] = (await page.getByText(/Cleaner at /).innerText()).match(
      /Cleaner at (\d\d:\d\d)/,
    );
    const hour = getStripHours(page).and(page.getByLabel(`Today, ${time}`));
    assert.match(await hour.getAttribute('aria-label'), /Cleaner hour/);
  });

  await context.test('a card opens Route Detail with a polyline in AQI colours', async () => {
    await cards
      .first()
      .getByText(/ (loop|out and back)$/)
      .click();
    // The wider polylines are outlines beneath the coloured ones.
    const polylines = page
      .getByLabel('Map of the route, coloured')
      .locator('polyline[stroke-width="5"]');
    await polylines.first().waitFor();
    const colors = await polylines.evaluateAll((lines) =>
      lines.map((line) => line.getAttribute('stroke')),
    );
    assert.notEqual(colors.length, 0);
    assert.deepEqual(
      colors.filter((color) => !GOOD_AND_MODERATE_COLORS.includes(color)),
      [],
    );
  });

  await context.test('Compare scrolls the whole table into view', async () => {
    await clickControl(page, 'Back');
    await clickControl(page, 'Compare');
    const lastRow = await page.getByRole('button', { name: /Best in the daytime/ }).elementHandle();
    const { y: panelTop } = await page.getByText(/^Leaving now/).boundingBox();
    await page.waitForFunction(
      ([element, maxBottom]) => element.getBoundingClientRect().bottom < maxBottom,
      [lastRow, panelTop],
    );
    await lastRow.waitForElementState('stable');
    assert.equal(await isFullyVisible(lastRow), true);
  });

  await context.test('Places shows Pocitos as the one active place', async () => {
    await clickControl(page, 'Places', 'tab');
    assert.equal(await page.getByText(/^\d+ of \d+ active/).innerText(), '1 of 1 active today');
    const place = page.getByText('Active today', { exact: true }).locator('..');
    assert.equal(await place.innerText(), 'Pocitos\nActive today');
  });
});
