const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/build'],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testEnvironment: 'node',
    },
    {
      ...sharedOptions,
      displayName: 'app',
      testMatch: ['<rootDir>/test/**/*.test.jsx'],
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      transform: { '\\.[jt]sx?$': 'babel-jest' },
      setupFiles: ['@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.js'],
    },
  ],
};
