// The expected dates in the tests are local dates in this time zone.
process.env.TZ = 'Asia/Tokyo';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  '@?firebase',
  'd3-(path|shape)',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?(dist|functions/lib)'],
};

/** Component and screen tests (`.test.tsx`) run once for each platform. */
function createPlatformProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }], '\\.mjs$': 'babel-jest' },
    testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,config,scripts,functions}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedConfig,
      displayName: 'emulator',
      // Every package that these tests import has a CommonJS build.
      transformIgnorePatterns: ['/node_modules/'],
      testMatch: ['<rootDir>/tests/{rules,integration}/**/*.test.ts'],
    },
  ],
};
