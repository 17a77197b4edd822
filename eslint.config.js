const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');
const { readdirSync } = require('node:fs');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Imports run downwards through these rows, never up.
const LAYERS = [
  ['dev'],
  ['app'],
  ['boot'],
  ['features'],
  ['db', 'device', 'components'],
  ['hooks'],
  ['utils', 'constants'],
];

// The same among the features, so that they form no circle.
const FEATURES = [
  'dashboard',
  'settings',
  'camera-check',
  'history',
  'playback',
  'export',
  'destinations',
  'map',
  'guidance',
  'regions',
  'routing',
  'speed-limits',
  'recording',
  'storage',
  'timeline',
  'telemetry',
  'preferences',
];

const unplaced = readdirSync(`${__dirname}/src/features`, { withFileTypes: true }).find(
  (entry) => entry.isDirectory() && !FEATURES.includes(entry.name),
);
if (unplaced) throw new Error(`Give src/features/${unplaced.name} its place in FEATURES`);

const upwardImports = (rows) =>
  rows.slice(1).map((row, index) => ({
    target: row.map((folder) => `src/${folder}`),
    from: rows.slice(0, index + 1).flatMap((above) => above.map((folder) => `src/${folder}`)),
  }));

const apart = (one, other) => [
  { target: one, from: other },
  { target: other, from: one },
];

module.exports = defineConfig([
  {
    ignores: ['**/node_modules', '.cache', '.expo', 'dist', 'ios', 'android', 'drizzle', 'public'],
  },
  expo,
  prettier,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,#test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // These parse every imported package; the type checker covers them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImports(LAYERS),
            ...upwardImports(FEATURES.map((name) => [`features/${name}`])),
            ...apart('src/features/recording', 'src/features/guidance'),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromAsync'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.tsx', 'src/**/use-*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'AssignmentExpression[left.type=/Pattern$/]',
          message:
            'The React Compiler can build this into code that throws, and Jest does not run it.',
        },
      ],
    },
  },
  { files: ['*.js', 'plugins/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
