const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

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

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((folder) => `src/${folder}`),
  from: LAYERS.slice(0, index + 1).flatMap((row) => row.map((folder) => `src/${folder}`)),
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
        { zones: [...upwardImports, ...apart('src/features/recording', 'src/features/guidance')] },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  { files: ['*.js', 'plugins/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
