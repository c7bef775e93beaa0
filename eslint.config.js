const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_DIRECTORIES = [
  'assets',
  'components',
  'domain',
  'hooks',
  'navigation',
  'screens',
  'services',
  'store',
];
const APP_FILES = ['App.js', 'index.js', ...APP_DIRECTORIES.map((name) => `${name}/**/*.{js,jsx}`)];

// Imports run one way: screens → components, hooks → store → domain.
const FORBIDDEN_IMPORTS = {
  domain: ['store', 'hooks', 'components', 'screens', 'navigation', 'services'],
  store: ['hooks', 'components', 'screens', 'navigation', 'services'],
  hooks: ['screens', 'navigation', 'services'],
  components: ['screens', 'navigation', 'services'],
  screens: ['navigation', 'services'],
  navigation: ['services'],
  services: ['store', 'hooks', 'components', 'screens', 'navigation'],
  'map-page': ['store', 'hooks', 'components', 'screens', 'navigation', 'services'],
  'App.js': ['services'],
  'index.js': [],
};

// Metro does not remove unused exports, so these package roots would add every icon or font.
const WHOLE_PACKAGE_IMPORTS = [
  '@fortawesome/free-solid-svg-icons',
  '@expo-google-fonts/manrope',
  '@expo-google-fonts/barlow-condensed',
  'date-fns',
  'date-fns/locale',
];

module.exports = defineConfig([
  globalIgnores(['**/build/', '**/.venv/', '**/.expo/', 'dev/.data/', 'dist/', '**/*.d.ts']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // Metro turns a missing export into undefined, without an error.
      'import/named': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty': 'error',
      // These rules parse every imported package. The bundlers report the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, sources]) => ({
            target,
            from: [...sources, 'dev', 'tests'],
          })),
        },
      ],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: WHOLE_PACKAGE_IMPORTS }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes does not have it.' },
        { object: 'Intl', property: 'ListFormat', message: 'Hermes does not have it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser-only code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: WHOLE_PACKAGE_IMPORTS, patterns: ['react*', '@react*', '@reduxjs/*', 'expo*'] },
      ],
    },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'e2e/**', 'benchmarks/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**', 'benchmarks/**'], languageOptions: { globals: globals.jest } },
]);
