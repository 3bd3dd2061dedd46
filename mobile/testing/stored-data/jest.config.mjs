import { createPhoneProject } from '../jest-project.mjs';

// The app runs in Node only under jest-expo, so the recorder is a jest file.
export default {
  ...createPhoneProject('android'),
  rootDir: '../..',
  roots: ['<rootDir>/testing'],
  testMatch: ['**/stored-data/record.tsx'],
  testTimeout: 120_000,
};
