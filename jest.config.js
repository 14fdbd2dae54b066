const { availableParallelism } = require('node:os');

// Packages that ship ES modules or untranspiled React Native source.
const ES_MODULE_PACKAGES = ['@noble', 'p-limit', 'p-timeout', 'pbf', 'uqr', 'uuid', 'yocto-queue'];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'react-error-boundary',
];

// Jest's sandbox makes each lookup of a global slow; these are the ones that hot code uses.
const INJECTED_GLOBALS = ['Array', 'BigInt', 'Math', 'Object'];

function matchOtherPackages(packagePatterns) {
  return [`/node_modules/(?!${packagePatterns.join('|')})`];
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '/test/linux/',
    '/test/network/',
    '/mobile/src/platform/native/',
  ],
  transform: {
    '\\.(ts|m?js)$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: matchOtherPackages(ES_MODULE_PACKAGES),
  sandboxInjectedGlobals: INJECTED_GLOBALS,
};

function createPhoneProject(platformName, acceptanceTests) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    testMatch: [
      ...acceptanceTests,
      '<rootDir>/mobile/**/*.test.tsx',
      '<rootDir>/mobile/src/platform/native/**/*.test.ts',
    ],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          // Metro handles `import()` itself; the agent, which these tests run too, needs this.
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'jest', platform: platformName },
        },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro uses these entries. The worklets of the CommonJS builds do not compile.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler/jest-utils$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpReactNative.ts',
      '<rootDir>/test/support/agent/reusedTlsIdentities.ts',
    ],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transformIgnorePatterns: matchOtherPackages([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  };
}

module.exports = {
  testTimeout: 60_000,
  // A test that renders the app waits on real timers for about 40% of its time.
  maxWorkers: Math.min(availableParallelism() + 1, 8),
  // Each suite that renders the app retains up to 80 MB, so a worker restarts above this size.
  workerIdleMemoryLimit: '800MB',
  projects: [
    nodeProject,
    createPhoneProject('ios', ['<rootDir>/test/**/*.test.tsx']),
    createPhoneProject('android', ['<rootDir>/test/acceptance/bothPlatforms.test.tsx']),
  ],
};
