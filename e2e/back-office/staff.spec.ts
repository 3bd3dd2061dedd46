import { createStaff } from '@fuel-card/server/testing/staff-fixtures';
import { expectAccessible } from '../harness/accessibility.ts';
import {
  expectPageTitle,
  fillForm,
  openBackOffice,
  openMenuEntry,
  submitSignIn,
} from '../harness/back-office.ts';
import { saveScreenshot } from '../harness/screenshots.ts';
import { expect, test } from '../harness/test.ts';

test('signing in leads to the page that was asked for', async ({ page, server, backOfficeUrl }) => {
  await page.goto(`${backOfficeUrl}#/operators`);
  await submitSignIn(page, server, await createStaff(server));
  await expectPageTitle(page, 'Operators');
});

test('a refused sign-in says what to do', async ({ page, server, backOfficeUrl }) => {
  await page.goto(backOfficeUrl);
  await submitSignIn(page, server, {
    ...(await createStaff(server)),
    password: 'a wrong password',
  });
  await expect(page.getByRole('alert')).toContainText('Wrong address, password or code');
  await expectAccessible(page);
  await saveScreenshot(page, 'back-office-sign-in');
});

test('signing out ends the session on the server', async ({ page, server, backOfficeUrl }) => {
  const admin = await createStaff(server);
  await openBackOffice(page, backOfficeUrl, admin, '/members');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expectPageTitle(page, 'Sign in');
  expect((await admin.get('/staff/session')).status).toBe(401);
});

test('a revoked session returns to the sign-in page', async ({ page, server, backOfficeUrl }) => {
  const admin = await createStaff(server);
  await openBackOffice(page, backOfficeUrl, admin, '/operators');
  await expect(page.getByRole('table')).toBeVisible();
  await admin.send('DELETE', '/staff/session');
  await openMenuEntry(page, 'Points and ceilings');
  await expectPageTitle(page, 'Sign in');
});

test('a role sees only its own pages', async ({ page, server, backOfficeUrl }) => {
  await openBackOffice(page, backOfficeUrl, await createStaff(server, 'support'), '/members');
  await expectPageTitle(page, 'Restricted page');
  await expect(page.getByRole('link', { name: 'Orders' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Staff' })).toBeHidden();
});

test("an invitation's link opens the colleague's enrolment", async ({
  page,
  server,
  backOfficeUrl,
}) => {
  await openBackOffice(page, backOfficeUrl, await createStaff(server), '/members');
  await page.getByRole('button', { name: 'Invite a colleague' }).click();
  await fillForm(page.getByRole('dialog'), {
    'Full name': 'Afi Soglo',
    'Email address': 'Afi@Example.com',
  });
  await page.getByRole('radio', { name: 'Finance' }).check();
  await saveScreenshot(page, 'back-office-invite');
  await page.getByRole('button', { name: 'Create the link' }).click();
  await page.goto(await page.getByRole('code').innerText());
  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue('afi@example.com');
});
