const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

const noDev = {regex: '(^|/)(dev|e2e|bench)(/|$)', message: 'Release code never imports dev/.'};
const onlyCore = {
  regex: '^@hayamimi/(?!core$)|\\.\\./(core|server|console|src)/',
  message: 'The app, the server and the console share code only through @hayamimi/core.',
};

const missingInHermes = 'Hermes, the engine on phones, does not have this.';

module.exports = [
  {ignores: ['**/dist', '**/build', '**/test-results', 'android', 'ios', 'screenshots']},
  // The project has no Flow, and that plugin does not run on ESLint 9.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      curly: 'error',
      'no-void': 'off',
    },
  },
  {
    files: ['index.js', 'App.tsx', '{src,core/src,server/src,console/src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {'no-restricted-imports': ['error', {patterns: [noDev, onlyCore]}]},
  },
  {
    files: ['App.tsx', '{src,core/src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'TextDecoder', 'structuredClone'].map(name => ({
          name,
          message: missingInHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: missingInHermes},
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: missingInHermes,
        })),
      ],
    },
  },
];
