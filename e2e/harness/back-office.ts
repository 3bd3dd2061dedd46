import { generateTotpCode } from '@fuel-card/server/access/staff-totp';
import { expect, type Locator, type Page } from '@playwright/test';

/** Opens `path` in the session of a member from `createStaff`, without the sign-in form. */
export async function openBackOffice(page: Page, backOfficeUrl: string, staff, path = '/') {
  await page.goto(new URL('/health', backOfficeUrl).href);
  await page.evaluate((token) => localStorage.setItem('back-office.token', token), staff.token);
  await page.goto(`${backOfficeUrl}#${path}`);
}

/** Fills the inputs whose labels are the keys of `values`. */
export async function fillForm(scope: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    const labelPattern = new RegExp(`^${RegExp.escape(label)}\\s?\\*?$`);
    await scope.getByLabel(labelPattern).and(scope.locator('input, textarea')).fill(value);
  }
}

export async function submitSignIn(page: Page, server, { email, password, totpSecret }) {
  const code = generateTotpCode(totpSecret, server.clock.now());
  await fillForm(page, { 'Email address': email, Password: password, '6-digit code': code });
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function openMenuEntry(page: Page, name: string) {
  await page
    .getByRole('navigation', { name: 'Menu' })
    .getByRole('link', { name, exact: true })
    .click();
}

export async function expectPageTitle(page: Page, title: string) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}
