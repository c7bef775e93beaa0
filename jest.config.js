const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@fortawesome',
  '@reduxjs',
  'd3-',
  'cheap-ruler',
  'immer',
  'internmap',
  'p-limit',
  'quick-lru',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

// Neither UTC nor the range's zone: a time formatted in the device's zone fails the tests.
process.env.TZ = 'Europe/Paris';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  // The preset transforms .js files only.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  testTimeout: 120_000,
};
