const { availableParallelism } = require('node:os');

const ESM_ONLY = [
  'supercluster',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'thumbhash',
  'p-timeout',
  'p-limit',
  'yocto-queue',
  'd3-.*',
  'delaunator',
  'robust-predicates',
  'until-async',
  'rettime',
  '@open-draft',
];
const NATIVE = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
  'firebase',
  '@firebase',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.local', '<rootDir>/(dev/)?functions/lib'],
};

function node(displayName, testMatch) {
  return {
    ...shared,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.(tsx?|m?js)$': '<rootDir>/test/support/esbuild-transform.js' },
    transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${ESM_ONLY.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

function phone(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: { '\\.mjs$': '<rootDir>/test/support/esbuild-transform.js' },
    transformIgnorePatterns: [`node_modules/(?!(${[...NATIVE, ...ESM_ONLY].join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.tsx'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Never in the main process, which the timers of a whole rendered app would keep from ending.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      ...node('logic', ['<rootDir>/**/*.test.ts']),
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/'],
    },
    node('server', ['<rootDir>/test/**/*.test.ts']),
    phone('ios'),
    phone('android'),
  ],
};
