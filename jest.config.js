const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const DEVICE_TESTS = '<rootDir>/src/infrastructure/device/';
const [untransformedPackages, ...otherPatterns] = transformIgnorePatterns;

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // country-coder, @exodus/bytes and ensure-string are published as ES modules only.
  transformIgnorePatterns: [
    '/node_modules/sql.js/',
    untransformedPackages.replace('(?!(', '(?!(@rapideditor|@exodus|ensure-string|'),
    ...otherPatterns,
  ],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', `${DEVICE_TESTS}**/*.test.ts`],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/test/setup-native-mocks.ts', '<rootDir>/test/setup-text-decoding.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [DEVICE_TESTS, '<rootDir>/test/e2e/'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
