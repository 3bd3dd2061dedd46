import { createStaff } from '@fuel-card/server/testing/staff-fixtures';
import type { Locator, Page } from '@playwright/test';
import { inspectPage, submitDialog } from '../back-office/books-steps.ts';
import { expectPageTitle, fillForm, openBackOffice } from '../harness/back-office.ts';
import { expect, test as phoneTest } from '../harness/phone.ts';

export { expect };

function createBackOfficeDriver(page: Page, { server, backOfficeUrl }) {
  const backOffice = {
    page,
    main: page.getByRole('main'),
    auditPage: (name: string) => inspectPage(page, `support-${name}`),

    async openPage(path: string, role = 'support') {
      await openBackOffice(page, backOfficeUrl, await createStaff(server, role), path);
    },

    async openHolder(searchText: string, fullName: string) {
      await backOffice.openPage('/holders');
      await fillForm(page, { 'Phone number or name': searchText });
      await page.getByRole('button', { name: 'Search' }).click();
      const link = page.getByRole('link', { name: fullName });
      await expect(link).toBeVisible();
      expect(page.url()).toBe(`${backOfficeUrl}#/holders`);
      await link.click();
      await expectPageTitle(page, fullName);
    },

    async submitIdentityCheck(dialog: Locator, buttonName: string) {
      await dialog.getByRole('radio', { name: 'An identity document' }).check();
      await fillForm(dialog, { Reason: 'Seen at the desk' });
      await submitDialog(dialog, buttonName);
    },
  };
  return backOffice;
}

/** Adds `backOffice`, a staff member's browser, beside the holder's `phone`. */
export const test = phoneTest.extend<{ backOffice: ReturnType<typeof createBackOfficeDriver> }>({
  async backOffice({ browser, server, backOfficeUrl }, use) {
    const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
    await use(createBackOfficeDriver(await context.newPage(), { server, backOfficeUrl }));
    await context.close();
  },
});
