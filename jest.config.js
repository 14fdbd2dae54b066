const { readFileSync, statfsSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const process = require('node:process');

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
const INJECTED_GLOBALS = [
  'Array',
  'BigInt',
  'Error',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Set',
  'String',
  'Uint8Array',
  'WeakMap',
];

// Sucrase only rewrites types, JSX and imports, in a tenth of Babel's time.
const SUCRASE_OPTIONS = { jsxRuntime: 'automatic', production: true };
const SUCRASE = ['@sucrase/jest-plugin', SUCRASE_OPTIONS];
// Under a phone preset, these files have no Flow syntax, worklet, codegen spec or Expo constant.
const FILES_WITHOUT_BABEL = [
  `^${__dirname}/(agent|dev|shared|test)/`,
  `/node_modules/(${ES_MODULE_PACKAGES.join('|')})/`,
  '/node_modules/(@react-navigation|@shopify|react-error-boundary|standard-navigation)/',
  '/node_modules/react-native-(reanimated|worklets)/',
  '/node_modules/react-native-svg/src/(?!fabric/)',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/node_modules/expo/virtual/(?=streams)',
];

const REUSED_TLS_IDENTITIES = '<rootDir>/test/support/agent/reusedTlsIdentities.ts';

const RAM_DISK_PATH = '/dev/shm';
const MIN_RAM_DISK_BYTES = 2 ** 30;

function hasRamDisk() {
  if (process.platform !== 'linux') return false;
  const mounts = readFileSync('/proc/mounts', 'utf8').split('\n');
  const mount = mounts.findLast((line) => line.includes(` ${RAM_DISK_PATH} `));
  // Some tests run a script from the temporary directory.
  if (!mount || mount.includes('noexec')) return false;
  const { bavail, bsize } = statfsSync(RAM_DISK_PATH);
  return bavail * bsize >= MIN_RAM_DISK_BYTES;
}

// Each simulated box creates and deletes about 200 files, which can take 300 ms on a disk.
if (hasRamDisk()) process.env.TMPDIR ??= RAM_DISK_PATH;

function matchOtherPackages(packagePatterns) {
  return [`/node_modules/(?!${packagePatterns.join('|')})`];
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '/test/desktop/',
    '/test/linux/',
    '/test/network/',
    '/mobile/src/platform/native/',
  ],
  transform: { '\\.(ts|m?js)$': SUCRASE },
  transformIgnorePatterns: matchOtherPackages(ES_MODULE_PACKAGES),
  setupFilesAfterEnv: [REUSED_TLS_IDENTITIES],
  sandboxInjectedGlobals: INJECTED_GLOBALS,
};

function createPhoneProject(platformName, testPatterns) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    babelrc: false,
    configFile: false,
    browserslistConfigFile: false,
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform: platformName },
  };
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    testMatch: [...testPatterns, '<rootDir>/mobile/src/platform/native/**/*.test.{ts,tsx}'],
    transform: {
      [`(${FILES_WITHOUT_BABEL.join('|')}).*\\.[jt]sx?$`]: SUCRASE,
      [`^${__dirname}/mobile/src/.*\\.tsx?$`]: [
        '<rootDir>/test/support/jest/appTransformer.js',
        { babelOptions, sucraseOptions: SUCRASE_OPTIONS },
      ],
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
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
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts', REUSED_TLS_IDENTITIES],
    globals: { __DEV__: true },
    sandboxInjectedGlobals: [...INJECTED_GLOBALS, '__DEV__'],
    transformIgnorePatterns: matchOtherPackages([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core to the main process, which is almost idle.
  maxWorkers: Math.min(availableParallelism(), 8),
  testSequencer: '<rootDir>/test/support/jest/sequencer.js',
  projects: [
    nodeProject,
    createPhoneProject('ios', ['<rootDir>/{mobile,test}/**/*.test.tsx']),
    createPhoneProject('android', [
      '<rootDir>/mobile/index.test.tsx',
      '<rootDir>/test/acceptance/bothPlatforms.test.tsx',
    ]),
  ],
};
