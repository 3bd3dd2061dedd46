import { readHome, requestTopUp } from '@fuel-card/server/testing/fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { expectAccessible } from '../harness/accessibility.ts';
import { createHolder, getOperator } from '../harness/api-fixtures.ts';
import { saveScreenshot } from '../harness/screenshots.ts';
import { expect, test } from '../harness/test.ts';

test("approving on the stand-in's checkout page credits the card", async ({ page, server }) => {
  const holder = await createHolder(server);
  const operator = await getOperator(holder, 'redirect');
  const { id } = await requireSuccess(requestTopUp(holder, operator, 5_000));
  const { nextAction } = await requireSuccess(holder.get(`/top-ups/${id}?wait=25`));

  await page.goto(nextAction.url);
  await expectAccessible(page);
  await saveScreenshot(page, 'checkout-page');
  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByRole('status')).toContainText('Payment approved');
  expect((await readHome(holder)).balanceUv).toBe(4_950);
});
