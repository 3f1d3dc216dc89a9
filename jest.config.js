const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nanoid',
  'standard-navigation',
];

const SHARED_CONFIG = {
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

module.exports = {
  projects: ['ios', 'android'].map(platform => ({
    ...SHARED_CONFIG,
    preset: `jest-expo/${platform}`,
  })),
  // The default is one less than the number of cores, which leaves half of a two-core machine idle.
  maxWorkers: '100%',
  // The first test of a file also waits for Babel to transform React Native's lazy imports.
  testTimeout: 60_000,
};
