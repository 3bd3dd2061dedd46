import { createHolder } from '../harness/api-fixtures.ts';
import { expect, test } from '../harness/phone.ts';

test('check 12: with location denied, Stations lists by city and shows the permission banner', async ({
  phone,
  page,
  context,
  server,
}) => {
  await context.grantPermissions([]);
  await phone.signIn(await createHolder(server));

  await phone.pressButton('Stations');

  await expect(phone.getText('Allow location to see the nearest ones first.')).toBeVisible();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await expect(page.getByRole('heading')).toContainText(['Abomey', 'Abomey-Calavi']);
  await expect(phone.getByTestId('station-row').first()).toContainText('Abomey Centre');
  await expect(phone.getText(/\d\skm/)).toHaveCount(0);
  await phone.auditScreen('stations-by-city');
});
