const { TestEnvironment } = require('jest-environment-node');

// Tests see only a copy of process.env, so the zone has to be set out here.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    const outerZone = process.env.TZ;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
    this.outerZone = outerZone;
  }

  async teardown() {
    process.env.TZ = this.outerZone;
    await super.teardown();
  }
};
