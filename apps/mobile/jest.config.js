// These packages ship ES modules or Flow, which Jest's CommonJS runtime cannot load unchanged.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'emoji-regex',
  '(geo)?kdbush',
  'tinyqueue',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testEnvironment: '<rootDir>/test/setup/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/setup/setup-runtime.js'],
    resolver: 'react-native-reanimated/jest/resolver',
    // The preset skips .mjs files, and Babel takes many seconds over the city list.
    transform: {
      '\\.(mjs|generated\\.js)$': ['@swc/jest', { module: { type: 'commonjs' }, sourceMaps: true }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  ...require('../../jest.shared.cjs'),
  globalSetup: '../server/test/global-setup.mjs',
  globalTeardown: '../server/test/global-teardown.mjs',
  projects: ['ios', 'android'].map(buildProject),
};
