import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from '../harness/accessibility.ts';
import { fillForm } from '../harness/back-office.ts';
import { saveScreenshot } from '../harness/screenshots.ts';
import { expect } from '../harness/test.ts';

export function getRow(page: Page, text: string) {
  return page.getByRole('row').filter({ hasText: text });
}

export async function openDialog(scope: Locator, buttonName: string) {
  await scope.getByRole('button', { name: buttonName, exact: true }).click();
  return scope.page().getByRole('dialog');
}

export async function submitDialog(dialog: Locator, buttonName: string) {
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(dialog).toBeHidden();
}

export async function requestApproval(dialog: Locator, reference: string) {
  await fillForm(dialog, { Reason: 'Checked with the <b>operator</b>', Reference: reference });
  await submitDialog(dialog, 'Request approval');
}

/** On the Approvals page, as a second person. */
export async function grantApproval(page: Page, reference: string) {
  await submitDialog(await openDialog(getRow(page, reference), 'Approve'), 'Approve');
  await expect(page.getByText(reference)).toBeHidden();
}

export async function inspectPage(page: Page, name: string) {
  // axe would measure the contrast of text that is still fading.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await saveScreenshot(page, `books-${name}`, { fullPage: true });
  await expectAccessible(page, ['.MuiSnackbar-root']);
}
