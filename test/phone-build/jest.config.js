// Apart from the other suites, because bundling takes minutes: npm test -- phone
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/phone-build'],
  testMatch: ['**/*.check.ts'],
  testTimeout: 20 * 60_000,
  maxWorkers: 1,
};
