// Retakes the README's screenshots from the preview that `npm run dev` serves.
// Usage: node dev/captureScreenshots.mjs [--url <preview address>] [--output <directory>]
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import UPNG from 'upng-js';

import {
  chooseSearchResult,
  clickControl,
  getRouteCards,
  launchBrowser,
  openPreview,
  planFromPocitos,
  selectMenuOptions,
} from './preview/previewDriver.mjs';
import { ROOT_DIRECTORY } from './tooling/project.mjs';
import { runCommand } from './tooling/runCommand.mjs';

const ANIMATION_DURATION_MS = 1500;
const PALETTE_COLOR_COUNT = 256;

function convertToPalettePng(pngBuffer) {
  const image = UPNG.decode(pngBuffer);
  return Buffer.from(
    UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, PALETTE_COLOR_COUNT),
  );
}

/** Plans from Pocitos with a window from 08:00 to 09:00. */
async function preparePlan(page) {
  await planFromPocitos(page);
  await clickControl(page, 'Today', 'tab');
  await clickControl(page, 'Set your usual time');
  await page.locator('input[type="time"]').first().fill('08:00');
  await page.locator('input[type="time"]').last().fill('09:00');
  await clickControl(page, 'Save');
  await clickControl(page, 'Back');
  await clickControl(page, 'Plan', 'tab');
  await page.getByText('Window saved.').waitFor({ state: 'hidden' });
}

async function openRouteAtCleanerHour(page) {
  await clickControl(page, /Cleaner (today )?at /);
  await getRouteCards(page).last().getByText('AQI', { exact: true }).click();
}

async function openTodayWithTwoPlaces(page) {
  await selectMenuOptions(page, { Tier: 'Plus' });
  await clickControl(page, /^Start:/);
  await chooseSearchResult(page, 'Prado');
  await clickControl(page, 'Today', 'tab');
  await page
    .getByRole('link', { name: /^Best route/ })
    .nth(1)
    .waitFor();
}

const SCREENSHOTS = [
  { name: 'plan', colorScheme: 'dark' },
  {
    name: 'smoke',
    colorScheme: 'light',
    openScreen: (page) =>
      selectMenuOptions(page, { 'Simulated air': 'Smoke', 'Smoke stage': 'At its worst' }),
  },
  { name: 'route-detail', colorScheme: 'dark', openScreen: openRouteAtCleanerHour },
  { name: 'today', colorScheme: 'light', openScreen: openTodayWithTwoPlaces },
];

await runCommand(async (addCleanup) => {
  const { values } = parseArgs({
    options: {
      url: { type: 'string', default: 'http://localhost:8081/preview.html' },
      output: { type: 'string', default: path.join(ROOT_DIRECTORY, 'docs', 'images') },
    },
  });
  await mkdir(values.output, { recursive: true });
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  for (const { name, colorScheme, openScreen } of SCREENSHOTS) {
    const contextOptions = { colorScheme, deviceScaleFactor: 2 };
    const { page, errors } = await openPreview(browser, values.url, contextOptions);
    await preparePlan(page);
    await openScreen?.(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (errors.length > 0) throw new Error(`The preview reported errors:\n${errors.join('\n')}`);

    const outputPath = path.join(values.output, `${name}.png`);
    await writeFile(outputPath, convertToPalettePng(await page.screenshot()));
    await page.close();
    console.log(`Wrote ${outputPath}`);
  }
});
