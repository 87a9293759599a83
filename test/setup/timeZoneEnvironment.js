const { TestEnvironment } = require('jest-environment-node');

const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A test's `process.env` is a copy, so only its environment can change the time zone of `Date`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = SYSTEM_TIME_ZONE;
  }
};
