import { availableParallelism } from 'node:os';
import { createPhoneProject } from './mobile/testing/jest-project.mjs';

const NODE_ROOTS = ['domain', 'client', 'server', 'terminal/src', 'dev/src', 'tools/src'];

export default {
  testTimeout: 60_000,
  // A test server holds up to 17 connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(3, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      roots: NODE_ROOTS.map((path) => `<rootDir>/${path}`),
      testMatch: ['**/*.test.ts'],
      extensionsToTreatAsEsm: ['.ts'],
      transform: { '\\.ts$': '<rootDir>/server/testing/strip-types.js' },
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
