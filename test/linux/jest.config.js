const { projects } = require('../../jest.config');

const { transform, transformIgnorePatterns } = projects.find(
  ({ displayName }) => displayName === 'node',
);

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/linux/*.test.ts'],
  transform,
  transformIgnorePatterns,
  globalSetup: '<rootDir>/test/linux/guest/globalSetup.ts',
  globalTeardown: '<rootDir>/test/linux/guest/globalTeardown.ts',
  // Every file uses the one guest.
  maxWorkers: 1,
  testSequencer: '<rootDir>/test/linux/guest/nameSequencer.js',
  testTimeout: 10 * 60_000,
  verbose: true,
};
