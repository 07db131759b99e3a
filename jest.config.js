const preset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'heroui-native',
  'uniwind',
  '@gorhom',
  'immer',
  'react-redux',
  '@reduxjs',
  'react-error-boundary',
  'd3-',
  'internmap',
  'plist',
  'modern-tar',
];

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['./test/setup.js'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 120000,
  // A pending animation timer would otherwise crash Jest at exit.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/empty.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/@react-native/babel-preset/',
  ],
};
