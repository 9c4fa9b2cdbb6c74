// Replaces react-native-health-connect's plugin, which sends the policy link to MainActivity, where
// React Native cannot tell it from a normal launch.
const { writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withMainActivity,
  withStringsXml,
} = require('expo/config-plugins');

const CLASS_NAME = 'PrivacyPolicyActivity';

const createActivitySource = (packageName) => `package ${packageName}

import android.os.Bundle
import androidx.appcompat.app.AlertDialog
import androidx.appcompat.app.AppCompatActivity

class ${CLASS_NAME} : AppCompatActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    AlertDialog.Builder(this)
      .setTitle(R.string.privacy_policy_title)
      .setMessage(R.string.privacy_policy_text)
      .setPositiveButton(android.R.string.ok, null)
      .setOnDismissListener { finish() }
      .show()
  }
}
`;

const createNamedElements = (name) => [{ $: { 'android:name': name } }];

// The link's target up to Android 13.
const ACTIVITY = {
  $: { 'android:name': `.${CLASS_NAME}`, 'android:exported': 'true' },
  'intent-filter': [
    { action: createNamedElements('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') },
  ],
};

// The link's target from Android 14.
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${CLASS_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: createNamedElements('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: createNamedElements('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

function upsertElement(parent, tagName, element) {
  const otherElements = (parent[tagName] ?? []).filter(
    ({ $ }) => $['android:name'] !== element.$['android:name'],
  );
  parent[tagName] = [...otherElements, element];
}

function withActivityDeclaration(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    upsertElement(application, 'activity', ACTIVITY);
    upsertElement(application, 'activity-alias', ACTIVITY_ALIAS);
    return modConfig;
  });
}

function withActivitySource(config) {
  return withMainActivity(config, async (modConfig) => {
    const filePath = path.join(path.dirname(modConfig.modResults.path), `${CLASS_NAME}.kt`);
    await writeFile(filePath, createActivitySource(modConfig.android.package));
    return modConfig;
  });
}

function withPolicyStrings(config, { article: { title, sections }, contact }) {
  const policyText = sections
    .map(({ heading, text }) => `${heading}\n${text}`)
    .join('\n\n')
    .replace('{{contact}}', () => contact);
  return withStringsXml(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Strings.setStringItem(
      [
        { $: { name: 'privacy_policy_title' }, _: title },
        { $: { name: 'privacy_policy_text', formatted: 'false' }, _: policyText },
      ],
      modConfig.modResults,
    );
    return modConfig;
  });
}

/**
 * Shows an article when Health Connect's privacy policy link is tapped. `options` is
 * `{ article: { title, sections }, contact }`.
 */
module.exports = (config, options) =>
  withPolicyStrings(withActivitySource(withActivityDeclaration(config)), options);
