const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{js,ts,tsx}', 'testing/**'];
const layers = (...names) => names.map((name) => `./src/${name}`);
const features = readdirSync('./src/features');

const importDirection = [
  { target: layers('domain'), from: layers('app', 'providers', 'features', 'state', 'shared') },
  { target: layers('shared'), from: layers('app', 'providers', 'features', 'state') },
  { target: layers('state'), from: layers('app', 'providers', 'features') },
  { target: layers('features'), from: layers('app', 'providers') },
  { target: layers('providers'), from: layers('app', 'features') },
  ...features.map((name) => ({
    target: layers('app', ...features.filter((other) => other !== name).map((other) => `features/${other}`)),
    from: `./src/features/${name}`,
    except: ['./index.ts'],
    message: 'Use another feature through its index.ts.',
  })),
];

// Node has these and Hermes does not, so Jest would hide the crash.
const missingInHermes = ['toSorted', 'formatToParts'].map((property) => ({
  property,
  message: 'Hermes lacks it.',
}));

const localDateUses = [
  'MemberExpression[property.name=/^(get|set)(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
  'MemberExpression[property.name=/^toLocale(Date|Time)String$/]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
].map((selector) => ({ selector, message: 'Hermes ignores a zone’s history. Use domain/calendar.ts.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', '.expo', 'test-results'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['*.js', 'plugins/**', 'testing/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TESTS,
    languageOptions: {
      globals: Object.fromEntries(
        ['jest', 'describe', 'test', 'expect', 'beforeEach', 'afterEach'].map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importDirection }],
      'no-restricted-properties': ['error', ...missingInHermes, { object: 'crypto', property: 'randomUUID' }],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]', message: 'Colours belong in tokens.json.' },
        ...localDateUses,
        { selector: 'Property[key.name="notation"]', message: 'Hermes on iOS lacks compact notation.' },
      ],
      'no-restricted-imports': [
        'error',
        'lodash',
        '@expo/vector-icons',
        '@expo-google-fonts/inter',
        {
          name: 'react-native',
          importNames: ['Pressable'],
          message: 'Use Tappable, which guards against double taps.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['lodash'], patterns: ['react*', 'expo*', '@react*', 'zustand'] },
      ],
    },
  },
]);
