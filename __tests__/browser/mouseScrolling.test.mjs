import assert from 'node:assert/strict';

import { getRouteCards, getStripHours, planFromPocitos } from '../../dev/preview/previewDriver.mjs';
import { testPreview } from './testPreview.mjs';

async function dragMouse(locator, deltaX, deltaY) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 });
  await mouse.up();
}

/** Sums `property` ('scrollLeft' or 'scrollTop') over the ancestors of `locator`. */
function getScrollOffset(locator, property) {
  return locator
    .locator('xpath=ancestor::*')
    .evaluateAll(
      (elements, key) => elements.reduce((sum, element) => sum + element[key], 0),
      property,
    );
}

testPreview('a mouse scrolls Plan', async (page, context) => {
  await planFromPocitos(page);
  const stripHour = getStripHours(page).nth(5);
  const tableCell = page.getByRole('button', { name: / loop, Today, 10:00, / }).first();
  const card = getRouteCards(page).nth(1);

  await context.test('a drag scrolls the strip and selects no hour', async () => {
    await dragMouse(stripHour, -100, 0);
    assert.equal(await getScrollOffset(stripHour, 'scrollLeft'), 100);
    assert.equal(await stripHour.getAttribute('aria-selected'), 'false');
  });

  await context.test('a vertical wheel scrolls the strip', async () => {
    const { x } = await stripHour.boundingBox();
    await page.mouse.wheel(0, 50);
    await page.waitForFunction(
      ([element, startX]) => element.getBoundingClientRect().x !== startX,
      [await stripHour.elementHandle(), x],
    );
    assert.equal(await getScrollOffset(stripHour, 'scrollLeft'), 150);
  });

  await context.test('a drag on a card expands the sheet without a click or a scroll', async () => {
    await dragMouse(card, 0, -220);
    await page.getByRole('button', { name: 'Compare', exact: true }).waitFor({ state: 'hidden' });
    assert.equal(await card.isVisible(), true);
    assert.equal(await getScrollOffset(card, 'scrollTop'), 0);
  });

  await context.test('a drag scrolls the expanded sheet', async () => {
    await dragMouse(card, 0, -100);
    assert.equal(await getScrollOffset(card, 'scrollTop'), 100);
  });

  await context.test('a drag scrolls the table and selects no cell', async () => {
    await dragMouse(tableCell, -100, 0);
    assert.equal(await getScrollOffset(tableCell, 'scrollLeft'), 100);
    assert.equal(await tableCell.getAttribute('aria-selected'), 'false');
  });

  await context.test('a click that moves 3 px selects the hour', async () => {
    await dragMouse(stripHour, 3, 0);
    assert.equal(await stripHour.getAttribute('aria-selected'), 'true');
  });
});
