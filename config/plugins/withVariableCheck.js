const { WarningAggregator, withDangerousMod } = require('expo/config-plugins');

const isUnset = (name) => !process.env[name]?.trim();

/**
 * Fails `expo prebuild` for `platform` when one of `requiredNames` is unset, since that build would
 * crash at launch. A build without a privacy contact works, so that is only a warning. Commands that
 * generate no native project skip this kind of mod.
 */
module.exports = (config, { platform, requiredNames }) =>
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      const missingNames = requiredNames.filter(isUnset);
      if (missingNames.length > 0) {
        throw new Error(
          `The ${platform} build needs ${missingNames.join(', ')}. See .env.example.`,
        );
      }
      if (isUnset('EXPO_PUBLIC_PRIVACY_CONTACT')) {
        WarningAggregator.addWarningForPlatform(
          platform,
          'EXPO_PUBLIC_PRIVACY_CONTACT',
          'Not set, so the Privacy article refers users to the store listing. ' +
            'Set it in .env to an email or web address before a store release.',
        );
      }
      return modConfig;
    },
  ]);
