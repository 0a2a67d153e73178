const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@iconify-icons',
  '@noble',
  '@open-draft',
  '@scure',
  '@shopify/flash-list',
  'lucide-react-native',
  'rettime',
  'until-async',
];

// A zone west of UTC with daylight saving, so that date errors cannot hide.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/test/utils/native-mocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/utils/setup.ts'],
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  // The first test of a run with an empty cache transforms the whole app.
  testTimeout: 120_000,
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // Metro uses this source too. Babel does not find the worklets in the compiled copy.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
  },
};
