const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Lowest first. A folder may import only from those before it.
const ENGINE_LAYERS = [
  'number',
  'expr',
  'algebra',
  'numeric',
  'steps',
  'notation',
  'plot',
  'solvers',
  'calculators',
  'formulas',
  'i18n',
  'platform',
].map((name) => `src/utils/${name}`);
const APP_LAYERS = ['src/utils', 'src/redux', 'src/components', 'src/screens', 'src/navigation'];

const oneWay = (layers) => layers.slice(0, -1).map((target, i) => ({ target, from: layers.slice(i + 1) }));

module.exports = defineConfig([
  { ignores: ['dist*', '.expo', 'test-results'] },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...oneWay(ENGINE_LAYERS), ...oneWay(APP_LAYERS), { target: 'src/components', from: 'src/redux' }] },
      ],
    },
  },
  {
    files: ['src/utils/**'],
    ignores: ['src/utils/i18n/**', 'src/utils/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^[^.]', message: 'The engine runs in bare Node and Hermes, so it imports no packages.' },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'Intl', 'structuredClone'],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'toReversed',
          'toSpliced',
          'groupBy',
          'at',
          'findLast',
          'findLastIndex',
          'replaceAll',
          'hasOwn',
        ].map((property) => ({ property, message: 'Not every Hermes has it.' })),
      ],
    },
  },
  { files: ['*.js', '*.mjs', 'scripts/**', 'tests/**', 'e2e/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/app/**'], languageOptions: { globals: globals.jest } },
]);
