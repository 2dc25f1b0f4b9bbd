process.env.TZ = 'America/Chicago';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@testing/(.*)$': '<rootDir>/testing/$1' };
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  'gifted-charts-core',
  '@exodus',
  '@shopify',
  'react-error-boundary',
];
const transformIgnorePatterns = [`/node_modules/(?!${UNTRANSPILED.join('|')})`];

const rulesIn = (timeZone) => ({
  displayName: timeZone,
  testEnvironment: '<rootDir>/testing/jest/timeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
  testMatch: ['<rootDir>/{src,plugins}/**/*.test.ts'],
  moduleNameMapper,
  transformIgnorePatterns,
});

const screensOn = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/testing/jest/nativeStandIns.js', '<rootDir>/testing/jest/listLayout.js'],
  moduleNameMapper,
  transformIgnorePatterns,
});

module.exports = {
  // The first screen test of a run also compiles React Native.
  testTimeout: 180_000,
  projects: [rulesIn('America/Chicago'), rulesIn('Pacific/Auckland'), screensOn('ios'), screensOn('android')],
};
