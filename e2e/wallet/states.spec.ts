import { createHolder } from '../harness/api-fixtures.ts';
import { openLink } from '../harness/phone-wallet.ts';
import { expect, SMALL_FRENCH_DARK_PHONE, test } from '../harness/phone.ts';

test.use(SMALL_FRENCH_DARK_PHONE);

test('an empty list says what to do next', async ({ phone, server }) => {
  await phone.signIn(await createHolder(server, { language: 'fr' }));

  for (const [screenName, actionLabel] of Object.entries({
    orders: 'Voir la boutique',
    history: 'Recharger',
  })) {
    await openLink(phone, `/${screenName}`);
    await expect(phone.getButton(actionLabel)).toBeVisible();
    await phone.auditScreen(`empty-${screenName}`);
  }
});

test('offline, a transfer, the shop and a conversion say that a connection is needed', async ({
  phone,
  page,
  server,
}) => {
  await phone.signIn(await createHolder(server, { language: 'fr' }));
  await phone.waitForCachedText('"allowedCountries"');
  await phone.setOffline(true);

  for (const [screenName, title] of Object.entries({
    transfer: 'Transférer',
    shop: 'Boutique',
    points: 'Points',
  })) {
    await openLink(phone, `/${screenName}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(phone.getText('Connexion requise')).toBeVisible();
    await phone.auditScreen(`offline-${screenName}`);
  }
});
