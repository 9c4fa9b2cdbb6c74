import assert from 'node:assert/strict';

import { testPreview } from './testPreview.mjs';

testPreview(
  'the root URL redirects to the app in phone.html',
  async (page) => {
    await page.frameLocator('iframe').getByRole('button', { name: 'I understand' }).waitFor();
    assert.equal(new URL(page.url()).pathname, '/phone.html');
  },
  { pathname: '/' },
);
