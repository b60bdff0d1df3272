/** The server's and the shared rules' tests. PGlite needs `node --experimental-vm-modules`. */
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/backend/src', '<rootDir>/shared/src'],
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These come only as ES modules, which Jest 29 cannot `require`.
  transformIgnorePatterns: [
    '/node_modules/(?!(openid-client|oauth4webapi|jose|oauth2-mock-server|is-plain-obj)/)',
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
