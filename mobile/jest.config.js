/** Packages that are published as ES modules or with untranspiled syntax. */
const TRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify|nativewind|d3-|internmap|nanoid';

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/../dev'],
    testMatch,
    testPathIgnorePatterns: ['/dev/server/'],
    testEnvironment: '<rootDir>/testing/environment.mjs',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setUpTests.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The React Native build of axios needs XMLHttpRequest, which Node lacks.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/__tests__/**/*.test.ts?(x)', '!**/*.android.test.*']),
    createProject('android', ['**/__tests__/**/*.(acceptance|android).test.ts?(x)']),
  ],
  testTimeout: 120_000,
  maxWorkers: '75%',
};
