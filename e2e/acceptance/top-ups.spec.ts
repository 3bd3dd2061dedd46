import { readHome, requestTopUp } from '@fuel-card/server/testing/fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { createHolder, getOperator, settleTopUp } from '../harness/api-fixtures.ts';
import { expect, test, type Phone } from '../harness/phone.ts';

let holder;

test.beforeEach(async ({ phone, server }) => {
  holder = await createHolder(server);
  await phone.signIn(holder);
});

async function enterTopUp(phone: Phone, operatorName = 'Kora Money') {
  await phone.pressButton('Top up');
  await phone.page.getByRole('radio', { name: operatorName }).click();
  await phone.getField('Amount to pay').pressSequentially('5000');
}

/** Returns the pending top-up's id. */
async function sendTopUp(phone: Phone) {
  await enterTopUp(phone);
  await phone.pressButton('Continue');
  await phone.pressButton('Pay 5,000 UV');
  await expect(phone.getText('Approve it on your phone')).toBeVisible();
  return (await readHome(holder)).recent[0].id;
}

async function listPushTexts(server) {
  const { pushToken } = await server
    .database('sessions')
    .where({ cardId: holder.cardId })
    .whereNotNull('pushToken')
    .first();
  return (await server.push.listPushes(pushToken)).map(({ title, body }) => `${title} ${body}`);
}

test('check 2: 5,000 at 2% previews a fee of 100 and 4,900 net while typing', async ({ phone }) => {
  await enterTopUp(phone);

  await expect(phone.getByTestId('quote')).toHaveText('Fee (2%)100 UVYou receive4,900 UV');
});

test('check 3: the success callback credits 4,900 and sends a push', async ({ phone, server }) => {
  await settleTopUp(server, await sendTopUp(phone));

  await expect(phone.receipt).toContainText('Credited');
  await phone.pressButton('Done');
  await expect(phone.balance).toHaveText('4,900 UV');
  await expect.poll(() => listPushTexts(server)).toContainEqual(expect.stringContaining('4,900'));
});

test('check 4: a top-up with no callback in 10 minutes fails, and credits nothing', async ({
  phone,
  server,
}) => {
  await sendTopUp(phone);

  await server.advanceClock(10 * 60);

  await expect(phone.receipt).toContainText('Failed');
  await phone.pressButton('Done');
  await expect(phone.balance).toHaveText('0 UV');
  await expect(phone.getButton(/Top-up.*Failed/)).toBeVisible();
});

test("a redirect top-up is approved on the operator's page", async ({ phone, context }) => {
  await enterTopUp(phone, 'Lagune Pay');
  await phone.pressButton('Continue');
  await phone.pressButton('Pay 5,000 UV');

  const operatorPage = context.waitForEvent('page');
  await phone.pressButton('Open Lagune Pay');
  await (await operatorPage).getByRole('button', { name: 'Approve' }).click();

  await expect(phone.receipt).toContainText('+4,950 UV');
});

test('a tapped push opens its target only after the PIN', async ({ phone }) => {
  const { id } = await requireSuccess(requestTopUp(holder, await getOperator(holder), 5000));
  await phone.openApp();
  await expect(phone.getText('Enter your PIN')).toBeVisible();

  await phone.tapPush({ link: `/top-up/${id}` });
  await phone.typePin('258');
  await expect(phone.page).not.toHaveURL(/top-up/);
  await phone.typePin('0');

  await expect(phone.getText('Approve it on your phone')).toBeVisible();
});
