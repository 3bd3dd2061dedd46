import { createPhoneProject } from './mobile/testing/jest-project.mjs';

const NODE_ROOTS = ['domain', 'client', 'server', 'terminal/src', 'dev/src', 'tools/src'];

export default {
  testTimeout: 60_000,
  // Even on two cores, since tests also wait for timers and the disk. No more than three, since a
  // test server holds up to 17 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
  // A worker writes NODE_COMPILE_CACHE as it exits, which can take more than the default 500 ms.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      displayName: 'node',
      roots: NODE_ROOTS.map((path) => `<rootDir>/${path}`),
      testMatch: ['**/*.test.ts'],
      testEnvironment: '<rootDir>/server/testing/worker-environment.js',
      setupFiles: ['<rootDir>/server/testing/share-modules.ts'],
      extensionsToTreatAsEsm: ['.ts'],
      transform: { '\\.ts$': '<rootDir>/server/testing/strip-types.js' },
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
