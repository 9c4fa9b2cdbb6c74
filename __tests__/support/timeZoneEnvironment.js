const { testEnvironment } = require('jest-expo/ios/jest-preset');

const PresetEnvironment = require(testEnvironment);

/**
 * Runs a test file in America/Montevideo and adds the global `setProcessTimeZone(timeZone)`. A test
 * cannot set `TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone = 'America/Montevideo') => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone();
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
