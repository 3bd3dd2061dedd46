import { availableParallelism } from 'node:os';

export default {
  testTimeout: 60_000,
  // A test server holds up to 17 connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(3, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      roots: ['domain', 'client', 'server', 'dev/src'].map((path) => `<rootDir>/${path}`),
      testMatch: ['**/*.test.ts'],
      extensionsToTreatAsEsm: ['.ts'],
      transform: { '\\.ts$': '<rootDir>/server/testing/strip-types.js' },
    },
  ],
};
