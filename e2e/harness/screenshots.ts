import { join } from 'node:path';
import type { Page, PageScreenshotOptions } from '@playwright/test';

/** Saves `name`.png in `SCREENSHOT_DIRECTORY`, for review by eye. Does nothing if that is unset. */
export async function saveScreenshot(page: Page, name: string, options?: PageScreenshotOptions) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  await page.screenshot({
    path: join(directory, `${name}.png`),
    animations: 'disabled',
    ...options,
  });
}
