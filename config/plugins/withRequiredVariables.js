const { withDangerousMod } = require('expo/config-plugins');

/**
 * Fails `expo prebuild` for `platform` when one of `variableNames` is unset, since that build would
 * crash at launch. Commands that generate no native project skip this kind of mod.
 */
module.exports = (config, { platform, variableNames }) =>
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      const missingNames = variableNames.filter((name) => !process.env[name]?.trim());
      if (missingNames.length > 0) {
        throw new Error(
          `The ${platform} build needs ${missingNames.join(', ')}. See .env.example.`,
        );
      }
      return modConfig;
    },
  ]);
