import assert from 'node:assert/strict';

import {
  clickControl,
  getRouteCards,
  planFromPocitos,
  selectMenuOptions,
} from '../../dev/preview/previewDriver.mjs';
import { testPreview } from './testPreview.mjs';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

testPreview('the launcher shows only in a window that is wider than a phone', async (page) => {
  await page.getByRole('button', { name: 'I understand' }).waitFor();
  assert.equal(await page.getByRole('button', { name: 'Developer menu' }).count(), 0);

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await clickControl(page, 'Developer menu');
  assert.match(await page.getByRole('dialog').innerText(), /^Developer menu/);
});

testPreview(
  'the menu of phone.html widens the frame for a tablet',
  async (page) => {
    const frame = page.frameLocator('iframe');
    await frame.getByRole('button', { name: 'I understand' }).waitFor();
    await clickControl(page, /^Developer menu/);
    await clickControl(frame, 'Tablet', 'radio');

    const tabletFrame = page.locator('iframe[data-device-type="tablet"]');
    assert.equal(await tabletFrame.evaluate((element) => element.clientWidth), 820);
  },
  { pathname: '/phone.html', viewport: DESKTOP_VIEWPORT },
);

testPreview('Plus from the menu survives a reload', async (page) => {
  await planFromPocitos(page);
  await selectMenuOptions(page, { Tier: 'Plus' });

  await page.reload();
  // The stored plan shows before Billing replies; the refreshed one shows after.
  await getRouteCards(page).filter({ hasNotText: 'Updating' }).first().waitFor();

  assert.equal(await getRouteCards(page).count(), 4);
});
