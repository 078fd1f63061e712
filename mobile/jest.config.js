const { readdirSync } = require('node:fs');
const path = require('node:path');

const STAND_INS = path.join(__dirname, 'test/support/standIns');

/** Each file in that folder replaces the package that it is named after. */
const standIns = readdirSync(STAND_INS, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => [`^${file.replace(/\.tsx?$/, '').replaceAll(path.sep, '/')}$`, path.join(STAND_INS, file)]);

const UNCOMPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|standard-navigation|@shopify|supercluster|kdbush';

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.css$': ['<rootDir>/test/support/phoneStyles.js', { platform }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    ...Object.fromEntries(standIns),
    '^@contract/(.*)$': '<rootDir>/../contract/$1',
    '^zod$': require.resolve('zod'),
  },
  // Babel's helpers, for the contract's files.
  modulePaths: ['<rootDir>/node_modules'],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
