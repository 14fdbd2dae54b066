const { transform, transformIgnorePatterns } = require('../linux/jest.config');

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/network/*.test.ts'],
  transform,
  transformIgnorePatterns,
  // Jest's own network namespace is the phone, so one test runs at a time.
  maxWorkers: 1,
  testTimeout: 60_000,
  verbose: true,
};
