const networkConfig = require('../network/jest.config');

module.exports = { ...networkConfig, testMatch: ['<rootDir>/test/desktop/*.test.ts'] };
