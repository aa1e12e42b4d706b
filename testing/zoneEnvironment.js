// A test's own `process.env` is a copy, so setting TZ there moves no clock. This lends it the real one.
const { TestEnvironment } = require('jest-environment-node');

const HOME_ZONE = process.env.TZ;

function setTimeZone(zone) {
  if (zone === undefined) delete process.env.TZ;
  else process.env.TZ = zone;
}

module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(HOME_ZONE);
    await super.teardown();
  }
};
