const { TestEnvironment } = require('jest-environment-node');

/** Sets the process time zone. A test cannot do this itself, because it sees only a copy of process.env. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    constructor(config, context) {
        process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
        super(config, context);
    }
};
