const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** `*.test.tsx` files render components, once under each phone preset. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    moduleNameMapper,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // A cold run transforms React Native inside the first test of each file.
  testTimeout: 600_000,
  // The default leaves a core idle, which on a two-core machine doubles the run time.
  maxWorkers: Math.min(availableParallelism(), 8),
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper,
      transform: {
        '\\.tsx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
        '\\.(png|jpg|ttf)$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
    },
    createPhoneProject('ios'),
    // Bulk content is the same on both platforms, so it is rendered once.
    { ...createPhoneProject('android'), testPathIgnorePatterns: ['/node_modules/', 'allContent'] },
  ],
};
