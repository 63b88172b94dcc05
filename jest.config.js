const expoPreset = require('jest-expo/jest-preset');

// Jest workers inherit this zone. test/time-zones/run.js sets TEST_TIME_ZONE for each process.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'UTC';

const SOURCE_PATTERN = '\\.[jt]sx?$';

const REACT_NATIVE_PROJECT = {
  preset: 'jest-expo',
  // lucide-react-native ships .mjs modules for React Native.
  transform: { '\\.mjs$': expoPreset.transform[SOURCE_PATTERN] },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(lucide-react-native|'),
  ),
};

/** @type {import('jest').Config} */
module.exports = {
  // Babel coverage instrumentation corrupts the serialized widget layouts.
  coverageProvider: 'v8',
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: [
        '<rootDir>/src/**/*.test.ts',
        '<rootDir>/test/{reliability,storage,widget}/**/*.test.ts',
      ],
    },
    {
      ...REACT_NATIVE_PROJECT,
      displayName: 'screens',
      testMatch: ['<rootDir>/test/screens/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    },
    {
      ...REACT_NATIVE_PROJECT,
      displayName: 'adapters',
      testMatch: ['<rootDir>/{src,test/native}/**/*.test.tsx'],
    },
    { displayName: 'time-zones', testMatch: ['<rootDir>/test/time-zones/*.test.ts'] },
    { displayName: 'native', testMatch: ['<rootDir>/test/native/*.test.ts'] },
  ],
};
