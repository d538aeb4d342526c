// These packages publish ES modules, Flow or TypeScript.
const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  'nativewind',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: [
    '<rootDir>/src/test-utils/setupJest.ts',
    '<rootDir>/src/test-utils/simulateLayout.ts',
    '<rootDir>/src/test-utils/failOnWarnings.ts',
  ],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // The first test of a screen includes Babel's transform of the modules that it loads lazily.
  testTimeout: 60_000,
};
