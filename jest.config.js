const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@quidone',
  '@shopify',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch, otherPlatform) {
  // Metro sets `supportsReactCompiler` from `experiments.reactCompiler`, and jest-expo does not.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // With a cold cache, the first screen test also compiles the whole app.
  testTimeout: 240_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{js,ts,tsx}'], 'android'),
    createProject(
      'android',
      ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}', '<rootDir>/**/*.android.test.{ts,tsx}'],
      'ios',
    ),
  ],
};
