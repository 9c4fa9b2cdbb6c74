import assert from 'node:assert/strict';
import { test } from 'node:test';

import withVariableCheck from '../../config/plugins/withVariableCheck.js';

/** Runs the plugin's mod as `expo prebuild` does, and resolves to the text of its warnings. */
async function runCheck(context, { projectId = 'demo-breezeway', contact = 'a@example.com' }) {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = projectId;
  process.env.EXPO_PUBLIC_PRIVACY_CONTACT = contact;
  const warn = context.mock.method(console, 'warn', () => {});
  const options = { platform: 'ios', requiredNames: ['EXPO_PUBLIC_FIREBASE_PROJECT_ID'] };
  await withVariableCheck({}, options).mods.ios.dangerous({ modRequest: {} });
  return warn.mock.calls.flatMap((call) => call.arguments).join('\n');
}

test('a build with every variable set has no warning', async (context) => {
  assert.equal(await runCheck(context, {}), '');
});

test('a build without a required variable fails and names it', async (context) => {
  await assert.rejects(runCheck(context, { projectId: ' ' }), {
    message: 'The ios build needs EXPO_PUBLIC_FIREBASE_PROJECT_ID. See .env.example.',
  });
});

test('a build without a privacy contact succeeds, and its warning names the fix', async (context) => {
  const warnings = await runCheck(context, { contact: '' });

  assert.match(warnings, /EXPO_PUBLIC_PRIVACY_CONTACT: Not set.*Set it in \.env/);
});
