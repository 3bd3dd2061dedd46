import { createStaff } from '@fuel-card/server/testing/staff-fixtures';
import { expectAccessible } from '../harness/accessibility.ts';
import { expectPageTitle, openBackOffice, openMenuEntry } from '../harness/back-office.ts';
import { saveScreenshot } from '../harness/screenshots.ts';
import { expect, test } from '../harness/test.ts';

const VIEWPORT = { width: 320, height: 720 };
const PAGE_TITLES = [
  'Stations',
  'Opérateurs',
  'Articles',
  'Points et plafonds',
  'Personnel',
  'Journal',
];

test.use({ viewport: VIEWPORT, locale: 'fr-FR', colorScheme: 'dark' });

test(
  'the pages are accessible and fit 320 points, in French and in the dark theme',
  { tag: '@extended' },
  async ({ page, server, backOfficeUrl }) => {
    await openBackOffice(page, backOfficeUrl, await createStaff(server), '/terminals');
    for (const title of PAGE_TITLES) {
      await page.getByRole('button', { name: 'Menu' }).click();
      await openMenuEntry(page, title);
      await expectPageTitle(page, title);
      await expect(page.getByRole('status', { name: 'Chargement' })).toHaveCount(0);
      await expect(page.locator('html')).toHaveJSProperty('scrollWidth', VIEWPORT.width);
      await saveScreenshot(page, `back-office-narrow-${title}`);
      await expectAccessible(page);
    }
  },
);
