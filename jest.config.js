const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  '@noble',
  '@shopify/flash-list',
  'eventsource-parser',
  'gifted-charts-core',
  'sonner-native',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/build'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
  ),
};

function createPlatformProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  };
}

/** `*.test.ts` runs under plain Node; `*.test.tsx` runs under both phone presets. */
module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
