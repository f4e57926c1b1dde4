module.exports = {
  roots: ['<rootDir>/test/e2e'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testTimeout: 180_000,
  maxWorkers: 2,
  transformIgnorePatterns: ['/node_modules/(?!expo/)'],
  globalSetup: '<rootDir>/test/e2e/global-setup.ts',
};
