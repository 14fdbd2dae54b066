import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.cases.tsx'];
const PLAYWRIGHT_FILES = ['**/*.spec.ts'];

/** Matches a workspace by package name, and `dev` and `test` by relative path as well. */
function matchWorkspaces(...workspaceNames) {
  return {
    regex: `^@armrest/(${['dev', 'test', ...workspaceNames].join('|')})|^(\\.\\./)+(dev|test)/|/(agent|mobile|shared)/src/`,
    message: 'mobile and agent import @armrest/shared, never each other, dev or test.',
  };
}

function matchLayers(...directoryNames) {
  return {
    regex: `^(\\.\\./)+(${directoryNames.join('|')})/`,
    message: 'Imports go one way: screens → hooks → runtime → store → services → platform, utils.',
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const OUTSIDE_MOBILE = matchWorkspaces('agent');
const REACT = { regex: '^(react|react-native)$', message: 'This layer is plain TypeScript.' };
const UI_LAYERS = ['screens', 'navigation', 'components', 'platform/native'];
const STATE_LAYERS = ['hooks', 'runtime', 'store'];

// Each of the agent's directories may import only the layers before its own, so none forms a cycle.
// '*' stands for the directories that are not listed, which do not import each other.
const AGENT_LAYERS = [
  'host',
  'state',
  'http',
  'commands',
  'processes',
  'services',
  'session',
  'audio',
  'steam',
  'launchers',
  'telemetry',
  'display',
  'discovery',
  'pairing',
  'control',
  'cec',
  '*',
  'setup',
  'cli',
];
const AGENT_DIRECTORIES = readdirSync(`${import.meta.dirname}/agent/src`).filter(
  (name) => !name.includes('.') && name !== 'cli' && name !== 'testing',
);

function getLayerIndex(directoryName) {
  return AGENT_LAYERS.indexOf(AGENT_LAYERS.includes(directoryName) ? directoryName : '*');
}

function restrictAgentImports(directoryName) {
  const higherNames = AGENT_DIRECTORIES.filter(
    (name) => name !== directoryName && getLayerIndex(name) >= getLayerIndex(directoryName),
  );
  const higherLayers = {
    regex: `^(\\.\\./)+(${[...higherNames, 'capabilities', 'startAgent', 'cli'].join('|')})(/|$)`,
    message: `${directoryName} may import only the directories before it in AGENT_LAYERS.`,
  };
  const files = [`agent/src/${directoryName}/**`];
  return {
    ...restrictImports(files, [matchWorkspaces('mobile'), higherLayers]),
    ignores: TEST_FILES,
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'output', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: [...TEST_FILES, ...PLAYWRIGHT_FILES],
    extends: [tseslint.configs.disableTypeChecked],
  },
  { files: TEST_FILES, extends: [jest.configs['flat/recommended']] },
  {
    // A `require` inside `describe` limits the hooks of a cases file to its own tests.
    files: ['test/acceptance/*.test.tsx'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.cases$'] }] },
  },
  { files: ['{mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [i18next.configs['flat/recommended']],
  },
  {
    files: ['{mobile,shared}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted: use [...items].sort().' },
      ],
    },
  },
  restrictImports(['shared/**'], [matchWorkspaces('agent', 'mobile')]),
  restrictImports(['agent/**'], [matchWorkspaces('mobile')]),
  AGENT_DIRECTORIES.map(restrictAgentImports),
  restrictImports(['mobile/**'], [OUTSIDE_MOBILE]),
  restrictImports(
    ['mobile/src/{screens,navigation}/**'],
    [OUTSIDE_MOBILE, matchLayers('database', 'platform/native')],
  ),
  // A screen's own hooks may read the database, as those in `hooks/` may.
  restrictImports(
    ['mobile/src/screens/**/use*.ts'],
    [OUTSIDE_MOBILE, matchLayers('platform/native')],
  ),
  restrictImports(
    ['mobile/src/components/**'],
    [OUTSIDE_MOBILE, matchLayers('screens', 'database', 'platform/native')],
  ),
  restrictImports(['mobile/src/hooks/**'], [OUTSIDE_MOBILE, matchLayers(...UI_LAYERS)]),
  restrictImports(
    ['mobile/src/runtime/**'],
    [OUTSIDE_MOBILE, REACT, matchLayers(...UI_LAYERS, 'hooks')],
  ),
  restrictImports(
    ['mobile/src/store/**'],
    [OUTSIDE_MOBILE, REACT, matchLayers(...UI_LAYERS, 'hooks', 'runtime')],
  ),
  restrictImports(
    ['mobile/src/{services,database}/**'],
    [OUTSIDE_MOBILE, REACT, matchLayers(...UI_LAYERS, ...STATE_LAYERS)],
  ),
  restrictImports(
    ['mobile/src/utils/**'],
    [OUTSIDE_MOBILE, matchLayers(...UI_LAYERS, ...STATE_LAYERS, 'services', 'database')],
  ),
  restrictImports(
    ['mobile/src/platform/**'],
    [
      OUTSIDE_MOBILE,
      matchLayers('screens', 'navigation', 'components', ...STATE_LAYERS, 'services', 'database'),
    ],
  ),
);
