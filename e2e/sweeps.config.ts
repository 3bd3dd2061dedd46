import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config.ts';

// A sweep audits screens that other tests open, in another language, theme or width.
export default defineConfig(testConfig, { grep: testConfig.grepInvert, grepInvert: [] });
