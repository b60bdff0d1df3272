/** Slow tests of the built command as real processes: `*.fault.ts` and `*.package.ts`. */
module.exports = {
  ...require('./jest.config'),
  testMatch: ['**/__tests__/**/*.{fault,package}.ts'],
  testTimeout: 20 * 60_000,
  maxWorkers: 1,
  workerIdleMemoryLimit: undefined,
};
