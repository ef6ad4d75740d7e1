/** Packages that ship untranspiled or ESM-only code. */
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@notifee',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupJest.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
