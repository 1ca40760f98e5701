// Jest runs the core in plain Node and the app against the phone's modules.
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@core/(.*)$': '<rootDir>/core/$1' };
const shipsEsm = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'dinero.js',
  'csv-stringify',
  'uuid',
  'preact',
  'image-dimensions',
];
const transformIgnorePatterns = [`/node_modules/(?!${shipsEsm.join('|')})`];

module.exports = {
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/core/**/*.test.ts?(x)'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
      setupFiles: ['<rootDir>/jest.setup.js'],
      moduleNameMapper: {
        ...moduleNameMapper,
        // Its phone build is .mjs, which the preset does not transform.
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
      },
      transformIgnorePatterns,
    },
  ],
};
