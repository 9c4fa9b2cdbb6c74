import assert from 'node:assert/strict';
import { test } from 'node:test';

import { launchBrowser, openPreview } from '../../dev/preview/previewDriver.mjs';

/**
 * Defines a test whose `runSteps(page, context)` starts on a new install of the page at `pathname`.
 * Any page error or console error fails it.
 */
export function testPreview(title, runSteps, { pathname = '/preview.html', ...options } = {}) {
  test(title, async (context) => {
    assert.ok(process.env.PREVIEW_URL, 'PREVIEW_URL is not set. Run `npm test -- browser`.');
    const browser = await launchBrowser();
    context.after(() => browser.close());
    const url = new URL(pathname, process.env.PREVIEW_URL).href;
    const { page, errors } = await openPreview(browser, url, options);
    try {
      await runSteps(page, context);
    } finally {
      // An error in the page is the likelier cause of a failed step, so it takes precedence.
      assert.deepEqual(errors, []);
    }
  });
}
